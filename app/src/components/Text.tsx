import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/styles/colors';
import { useTheme } from '@/styles/theme';
import { typography, type TextVariant } from '@/styles/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color], flexShrink: 1, maxWidth: '100%' },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
