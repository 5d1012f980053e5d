import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HandsetFrame } from '@/components/HandsetFrame';
import { SeniorButton } from '@/screens/preview/SeniorButton';
import { SeniorIcon, SeniorText } from '@/screens/preview/SeniorText';
import {
  DEFAULT_DISPLAY_SETTINGS,
  DisplaySettingsContext,
  HANDSET_SIZE,
} from '@/styles/seniorTheme';

import { CallScreen } from './CallScreen';
import { HandsetScreen } from './HandsetScreen';
import { IdleScreen } from './IdleScreen';
import { PairingScreen } from './PairingScreen';
import { ReminderSound } from './ReminderSound';
import type { Occurrence } from '../../core/ReminderScheduler';
import { VideoCallOverlay } from '../../video/VideoCallOverlay';
import { useCallState, usePhoneState, useSimulator } from '../simulatorContext';

export function Handset() {
  const { phone, reminders } = useSimulator();
  const { config } = usePhoneState();
  const { occurrences } = useStore(reminders.store);
  const occurrence = config?.settings.featuresOff.includes('reminders')
    ? undefined
    : occurrences.at(0);
  return (
    <HandsetFrame style={styles.frame}>
      <View role="region" aria-label="Phone screen" style={styles.screen}>
        <DisplaySettingsContext value={config?.settings ?? DEFAULT_DISPLAY_SETTINGS}>
          <CurrentScreen occurrence={occurrence} />
          {occurrence && <ReminderSound key={occurrence.shownAt} reminder={occurrence.reminder} />}
          <VideoCallOverlay phone={phone} />
        </DisplaySettingsContext>
      </View>
    </HandsetFrame>
  );
}

function CurrentScreen({ occurrence }: { occurrence?: Occurrence }) {
  const { config, isPlayingSound } = usePhoneState();
  const { call } = useCallState();
  // The senior sees nothing of an incoming call until the server has let it through.
  const isCallHidden = call?.direction === 'in' && call.phase === 'screening';
  if (call && !isCallHidden) return <CallScreen call={call} />;
  if (!config) return <PairingScreen />;
  if (isPlayingSound) return <PlaySoundScreen />;
  return <IdleScreen config={config} occurrence={occurrence} />;
}

function PlaySoundScreen() {
  const { phone } = useSimulator();
  const stopSound = () => phone.store.setState({ isPlayingSound: false });
  return (
    <HandsetScreen
      actions={
        <SeniorButton tone="positive" icon="volume-off" label="Stop ringing" onPress={stopSound} />
      }
    >
      <SeniorIcon name="notifications-active" color="onNeutral" size={72} />
      <SeniorText variant="figure">Here is your phone</SeniorText>
    </HandsetScreen>
  );
}

const styles = StyleSheet.create({
  frame: { ...HANDSET_SIZE, maxWidth: '100%', marginHorizontal: 'auto' },
  screen: { flex: 1 },
});
