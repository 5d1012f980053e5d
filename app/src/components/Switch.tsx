import { selectionAsync } from 'expo-haptics';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '@/styles/metrics';
import { createThemedStyles } from '@/styles/theme';

import { RowContent, type RowContentProps } from './ListRow';
import { Touchable, type DisabledProps } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchValueProps extends DisabledProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch without a row around it. */
export function Switch(props: SwitchValueProps & { accessibilityLabel: string }) {
  return (
    <SwitchTarget {...props}>
      <SwitchTrack isOn={props.value} />
    </SwitchTarget>
  );
}

/** The whole row is the switch, which makes a large target and one stop for screen readers. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  requiresConnection,
  ...content
}: SwitchValueProps & RowContentProps) {
  return (
    <SwitchTarget
      value={value}
      onChange={onChange}
      disabled={disabled}
      requiresConnection={requiresConnection}
    >
      <RowContent {...content} trailing={<SwitchTrack isOn={value} />} />
    </SwitchTarget>
  );
}

function SwitchTarget({
  value,
  onChange,
  accessibilityLabel,
  ...props
}: PropsWithChildren<SwitchValueProps & { accessibilityLabel?: string }>) {
  const styles = useStyles();
  function toggleValue() {
    void selectionAsync();
    onChange(!value);
  }
  return (
    <Touchable
      {...props}
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={value}
      onPress={toggleValue}
      style={styles.target}
    />
  );
}

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.surface },
}));
