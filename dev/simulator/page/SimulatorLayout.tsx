import { Image } from 'expo-image';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { radius, sizes, spacing } from '@/styles/metrics';
import { joinDetails } from '@/utils/text';
import logo from '@assets/logo.png';

import { BatteryControls } from './controls/BatteryControls';
import { CallControls } from './controls/CallControls';
import { ConnectionControls } from './controls/ConnectionControls';
import { LocationControls } from './controls/LocationControls';
import { OutboxCard } from './controls/OutboxCard';
import { ReminderControls } from './controls/ReminderControls';
import { SoundControls } from './controls/SoundControls';
import { useResetDevice } from './deviceQueries';
import { Handset } from './handset/Handset';
import { useCallState, usePhoneState, useSimulator } from './simulatorContext';

const SIDE_BY_SIDE_MIN_WIDTH = 760;

export function SimulatorLayout() {
  const { config } = usePhoneState();
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <PageHeader />
      <Column gap="xl" style={isSideBySide && styles.sideBySide}>
        <div style={{ position: isSideBySide ? 'sticky' : 'static', top: spacing.lg }}>
          <Handset />
        </div>
        <Row wrap gap="lg" align="flex-start" grow={isSideBySide}>
          <Column gap="lg" style={styles.controlColumn}>
            {config && <CallControls config={config} />}
            {config && <ReminderControls config={config} />}
            {config && <SoundControls settings={config.settings} />}
            <OutboxCard />
          </Column>
          <Column gap="lg" style={styles.controlColumn}>
            <BatteryControls />
            <ConnectionControls />
            <LocationControls />
          </Column>
        </Row>
      </Column>
    </ScrollView>
  );
}

function PageHeader() {
  const { config } = usePhoneState();
  const { call } = useCallState();
  const { reports } = useStore(useSimulator().reports.store);
  const resetDevice = useResetDevice();
  return (
    <Row wrap gap="md">
      <Image source={logo} accessibilityLabel="Kinline" style={styles.logo} />
      <Column style={styles.title}>
        <Text role="heading" variant="figure">
          Phone simulator
        </Text>
        <Text variant="detail" color="textMuted">
          {config ? joinDetails(`${config.seniorName}'s phone`, config.timeZone) : 'Not paired yet'}
        </Text>
      </Column>
      <Button
        variant="outlined"
        icon="add"
        label="New phone"
        // Erasing the device would lose its unreported calls.
        disabled={call !== null || reports.length > 0}
        onPress={resetDevice}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: 1240,
    alignSelf: 'center',
    padding: spacing.lg,
    gap: spacing.lg,
  },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  controlColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  logo: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.control },
  title: { flexGrow: 1, flexBasis: 180 },
});
