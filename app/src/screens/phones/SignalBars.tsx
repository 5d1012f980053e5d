import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/styles/theme';

const BAR_HEIGHTS = [6, 10, 14, 18];

export function SignalBars({ barCount }: { barCount: number | null }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={21} height={18}>
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={index * 5.5}
          y={18 - height}
          width={4}
          height={height}
          rx={1}
          fill={index < (barCount ?? 0) ? colors.primary : colors.divider}
        />
      ))}
    </Svg>
  );
}
