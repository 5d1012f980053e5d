import type { PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  /** Lets the content, such as a photo, reach the rounded edges. */
  isEdgeToEdge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ onPress, isEdgeToEdge, style, children }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, isEdgeToEdge ? styles.edgeToEdge : styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  edgeToEdge: { overflow: 'hidden' },
}));
