import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { useEffect } from 'react';

import type { Ringtone } from '@/api/types';
import { RINGTONE_ASSETS } from '@/utils/ringtones';

/** Returns a function that plays a ringtone once, in place of the one that is playing. */
export function useRingtonePlayer(): (ringtone: Ringtone) => void {
  // All are loaded in advance: replacing a source that is still loading aborts it with an error.
  const players: Record<Ringtone, AudioPlayer> = {
    classic: useAudioPlayer(RINGTONE_ASSETS.classic),
    chimes: useAudioPlayer(RINGTONE_ASSETS.chimes),
    marimba: useAudioPlayer(RINGTONE_ASSETS.marimba),
    lowPitch: useAudioPlayer(RINGTONE_ASSETS.lowPitch),
  };

  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true });
  }, []);

  return (ringtone) => {
    Object.values(players).forEach((player) => player.pause());
    void players[ringtone].seekTo(0);
    players[ringtone].play();
  };
}
