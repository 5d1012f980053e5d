import Svg, { Rect } from 'react-native-svg';

import type { CaregiverPhone } from '@/api/types';
import { useTheme } from '@/styles/theme';

import { isBatteryLow } from './phoneStatus';

const FULL_LEVEL_WIDTH = 16;

export function BatteryIcon({ phone }: { phone: CaregiverPhone }) {
  const { colors } = useTheme();
  const color = isBatteryLow(phone) ? colors.danger : colors.primary;
  const levelWidth = (FULL_LEVEL_WIDTH * (phone.batteryPct ?? 0)) / 100;
  return (
    <Svg aria-hidden width={26} height={14}>
      <Rect
        x={1}
        y={1}
        width={21}
        height={12}
        rx={3.5}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
      />
      <Rect x={3.5} y={3.5} width={levelWidth} height={7} rx={1.5} fill={color} />
      <Rect x={23.5} y={4.5} width={2} height={5} rx={1} fill={color} />
    </Svg>
  );
}
