import type { Speech } from '@/services/speech';

export const browserSpeech: Speech = {
  speakText(text, languageTag, { onEnd, onError }) {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = languageTag;
    utterance.onend = onEnd;
    utterance.onerror = onError;
    speechSynthesis.speak(utterance);
    return () => {
      // A cancelled utterance reports an error.
      utterance.onerror = null;
      speechSynthesis.cancel();
    };
  },
};
