import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from '@/styles/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
