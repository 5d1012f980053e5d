import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { ColorName } from '@/styles/colors';
import { useTheme } from '@/styles/theme';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color = 'text', size = 22 }: IconProps) {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
