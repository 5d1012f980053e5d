import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column } from '@/components/Stack';
import { EmergencyButton } from '@/screens/preview/EmergencyButton';
import { sizes, spacing } from '@/styles/metrics';
import { useSeniorTheme } from '@/styles/seniorTheme';

import { useCallState, useSimulator } from '../simulatorContext';

/** The layout of every screen but the home screen. Each keeps the Emergency button. */
export function HandsetScreen({ actions, children }: PropsWithChildren<{ actions?: ReactNode }>) {
  const { calls } = useSimulator();
  const { call } = useCallState();
  const { colors, targetGap } = useSeniorTheme();
  return (
    <Column grow style={[styles.screen, { gap: targetGap, backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {actions}
      {/* The slot stays empty in an emergency dial, so that a double tap cannot end it. */}
      <Column style={styles.emergencySlot}>
        {call?.outcome !== 'emergency' && <EmergencyButton onPress={() => calls.dialEmergency()} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  screen: { padding: spacing.md },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  emergencySlot: { minHeight: sizes.button },
});
