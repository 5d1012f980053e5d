import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { callControlColors } from '@/styles/callColors';
import { radius, spacing } from '@/styles/metrics';

import { CallText } from './CallText';

interface CallControlProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: 'neutral' | 'danger' | 'primary';
  /** Makes the control a switch. */
  isOn?: boolean;
  disabled?: boolean;
}

export function CallControl({
  icon,
  label,
  onPress,
  tone = 'neutral',
  isOn,
  disabled,
}: CallControlProps) {
  const colors = callControlColors[isOn ? 'selected' : tone];
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.control}
    >
      <View style={[styles.circle, { backgroundColor: colors.background }]}>
        <MaterialIcons aria-hidden name={icon} size={28} color={colors.icon} />
      </View>
      <CallText variant="detailBold">{label}</CallText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.sm, maxWidth: '48%' },
  circle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
