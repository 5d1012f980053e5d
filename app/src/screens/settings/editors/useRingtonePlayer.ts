import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';

import type { Ringtone } from '@/api/types';
import { RINGTONE_ASSETS } from '@/utils/ringtones';

/** Returns a function that plays a ringtone once, in place of the one that is playing. */
export function useRingtonePlayer(): (ringtone: Ringtone) => void {
  const player = useAudioPlayer();

  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true });
  }, []);

  return (ringtone) => {
    player.replace(RINGTONE_ASSETS[ringtone]);
    player.play();
  };
}
