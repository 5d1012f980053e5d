import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Text, type TextProps } from 'react-native';

import type { IconName } from '@/components/Icon';
import { useSeniorTheme, type SeniorColorName } from '@/styles/seniorTheme';
import { typography, type TextVariant } from '@/styles/typography';

interface SeniorTextProps extends Omit<TextProps, 'style'> {
  variant?: TextVariant;
  color?: SeniorColorName;
}

/** Its size follows the managed phone's `largeText`, not the caregiver's font scale. */
export function SeniorText({ variant = 'header', color = 'text', ...props }: SeniorTextProps) {
  const { colors, textScale } = useSeniorTheme();
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  return (
    <Text
      {...props}
      allowFontScaling={false}
      style={{
        fontFamily,
        fontSize: Math.round(fontSize * textScale),
        lineHeight: Math.round(lineHeight * textScale),
        color: colors[color],
        textAlign: 'center',
        flexShrink: 1,
        maxWidth: '100%',
      }}
    />
  );
}

interface SeniorIconProps {
  name: IconName;
  color?: SeniorColorName;
  size?: number;
}

export function SeniorIcon({ name, color = 'text', size = 22 }: SeniorIconProps) {
  const { colors } = useSeniorTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
