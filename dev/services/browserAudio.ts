import { useEffect, useState } from 'react';

import type { Audio as AudioService, Recorder } from '@/services/audio';

import { WavRecorder } from './WavRecorder';

export const browserAudio: AudioService = {
  useRecorder,

  playClip({ uri, headers }, { onProgress, onEnd, onError }) {
    const controller = new AbortController();
    const { signal } = controller;
    const element = new Audio();
    element.addEventListener('timeupdate', () => onProgress(element.currentTime), { signal });
    element.addEventListener('ended', onEnd, { signal });

    // An audio element cannot send the bearer header itself.
    async function downloadAndPlay() {
      const response = await fetch(uri, { headers, signal });
      element.src = URL.createObjectURL(await response.blob());
      await element.play();
    }
    downloadAndPlay().catch(() => {
      if (!signal.aborted) onError();
    });

    return () => {
      controller.abort();
      element.pause();
      URL.revokeObjectURL(element.src);
    };
  },
};

function useRecorder(): Recorder {
  const [recorder] = useState(() => new WavRecorder());
  useEffect(() => () => recorder.releaseMicrophone(), [recorder]);
  return recorder;
}
