import type { ComponentProps } from 'react';

import { Text } from '@/components/Text';
import { callColors } from '@/styles/callColors';

interface CallTextProps extends ComponentProps<typeof Text> {
  color?: 'text' | 'textMuted';
}

/** Centred text on a call's dark background. */
export function CallText({ color = 'text', style, ...props }: CallTextProps) {
  return <Text {...props} isCentered style={[{ color: callColors[color] }, style]} />;
}
