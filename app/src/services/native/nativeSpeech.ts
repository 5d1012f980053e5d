import { speak, stop } from 'expo-speech';

import type { Speech } from '../speech';

export const nativeSpeech: Speech = {
  speakText(text, languageTag, { onEnd, onError }) {
    // The app's own audio session obeys the iOS silent switch.
    speak(text, {
      language: languageTag,
      useApplicationAudioSession: false,
      onDone: onEnd,
      onError,
    });
    return () => void stop();
  },
};
