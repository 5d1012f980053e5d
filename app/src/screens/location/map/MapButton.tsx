import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { radius } from '@/styles/metrics';
import { useTheme } from '@/styles/theme';

interface MapButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

/** Floats over a map. It has a border because a shadow does not show on the dark basemap. */
export function MapButton(props: MapButtonProps) {
  const { colors, scheme } = useTheme();
  const borderColor = scheme === 'dark' ? colors.inputBorder : colors.divider;
  return (
    <View style={{ borderWidth: 1, borderColor, borderRadius: radius.pill }}>
      <IconButton {...props} variant="floating" />
    </View>
  );
}
