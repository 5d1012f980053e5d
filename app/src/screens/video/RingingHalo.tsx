import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { callColors } from '@/styles/callColors';
import { radius } from '@/styles/metrics';

const RING_WIDTH = 20;
const PULSE_DURATION_MS = 1_200;
const CONTRACTED_SCALE = 0.88;

/** Two rings around a portrait. They pulse while ringing, unless the system reduces motion. */
export function RingingHalo({ isRinging, children }: PropsWithChildren<{ isRinging: boolean }>) {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const contraction = withTiming(CONTRACTED_SCALE, { duration: PULSE_DURATION_MS });
    scale.set(isRinging ? withRepeat(contraction, -1, true) : withTiming(1));
  }, [isRinging, scale]);

  return (
    <View style={styles.halo}>
      <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
        <View style={[StyleSheet.absoluteFill, styles.ring]} />
        <View style={[StyleSheet.absoluteFill, styles.ring, styles.innerRing]} />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: 2 * RING_WIDTH },
  ring: { borderRadius: radius.pill, backgroundColor: callColors.ring, opacity: 0.08 },
  innerRing: { margin: RING_WIDTH },
});
