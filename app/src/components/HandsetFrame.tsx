import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { illustrationColors } from '@/styles/colors';
import { createThemedStyles } from '@/styles/theme';

/** The outline of a phone, drawn around `children`. */
export function HandsetFrame({
  style,
  children,
}: PropsWithChildren<{ style: StyleProp<ViewStyle> }>) {
  const styles = useStyles();
  return <View style={[styles.frame, style]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 7,
    borderRadius: 30,
    borderColor: illustrationColors.bezel,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.inputBorder}55, 0 14px 24px -12px ${colors.scrim}`,
  },
}));
