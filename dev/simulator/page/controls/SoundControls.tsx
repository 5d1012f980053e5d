import { Asset } from 'expo-asset';
import { useState } from 'react';

import type { SettingsResponse } from '@/api/types';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { RINGTONE_ASSETS } from '@/utils/ringtones';

import { Caption, ControlCard } from './ControlCard';
import { useCallState, usePhoneState } from '../simulatorContext';
import { useSpeechLog } from '../speech';

const MAX_VOLUME = 10;

export function SoundControls({ settings }: { settings: SettingsResponse }) {
  const { entries } = useSpeechLog();
  return (
    <ControlCard title="Sound" icon="volume-up">
      {/* The key makes a caregiver's new volume replace the one set with the buttons. */}
      <Ringer key={settings.ringVolume} settings={settings} />
      <Column role="log" aria-label="Spoken aloud" gap="sm">
        {entries.length === 0 && <Caption>What the phone says aloud is listed here.</Caption>}
        {entries.map(({ id, text }) => (
          <Row key={id} gap="sm">
            <Icon name="record-voice-over" color="textMuted" size={18} />
            <Text>“{text}”</Text>
          </Row>
        ))}
      </Column>
    </ControlCard>
  );
}

/** The phone's volume buttons, and the ringtone whose volume they set. */
function Ringer({ settings }: { settings: SettingsResponse }) {
  const { isPlayingSound } = usePhoneState();
  const { call } = useCallState();
  const [buttonVolume, setButtonVolume] = useState(settings.ringVolume);
  const areButtonsOff = settings.featuresOff.includes('volumeButtons');
  const volume = areButtonsOff ? settings.ringVolume : buttonVolume;
  const isRinging = call ? call.phase === 'ringing' : isPlayingSound;

  function applyVolume(audio: HTMLAudioElement | null) {
    if (audio) audio.volume = isPlayingSound ? 1 : volume / MAX_VOLUME;
  }

  return (
    <Row gap="sm">
      <Column grow>
        <Text variant="label">{`Ring volume ${volume} of ${MAX_VOLUME}`}</Text>
        {areButtonsOff && <Caption>The volume buttons are switched off in Settings.</Caption>}
      </Column>
      <IconButton
        variant="tinted"
        icon="remove"
        accessibilityLabel="Volume down"
        disabled={areButtonsOff || volume === 0}
        onPress={() => setButtonVolume(volume - 1)}
      />
      <IconButton
        variant="tinted"
        icon="add"
        accessibilityLabel="Volume up"
        disabled={areButtonsOff || volume === MAX_VOLUME}
        onPress={() => setButtonVolume(volume + 1)}
      />
      {isRinging && (
        <audio
          ref={applyVolume}
          aria-label="Ringtone"
          autoPlay
          loop
          src={Asset.fromModule(RINGTONE_ASSETS[settings.ringtone]).uri}
        />
      )}
    </Row>
  );
}
