import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

import { callColors } from '@/styles/callColors';

/** Covers its parent. */
export function CallBackdrop({ children }: PropsWithChildren) {
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: callColors.background }]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id="callGlow" cx="50%" cy="38%" fx="50%" fy="38%" r="55%">
            <Stop offset="0" stopColor={callColors.glow} />
            <Stop offset="1" stopColor={callColors.background} />
          </RadialGradient>
        </Defs>
        <Rect x="-30%" width="160%" height="100%" fill="url(#callGlow)" />
      </Svg>
      {children}
    </View>
  );
}
