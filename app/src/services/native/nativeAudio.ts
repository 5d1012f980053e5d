import {
  createAudioPlayer,
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useEffect } from 'react';

import type { Audio, Recorder } from '../audio';
import { setKeepAwake } from './keepAwake';

const SILENCE_DB = -160;

// This preset is AAC in an .m4a file on both platforms. A minute takes about 0.5 MB.
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

export const nativeAudio: Audio = {
  useRecorder,

  playClip(source, { onProgress, onEnd, onError }) {
    let isStopped = false;
    const player = createAudioPlayer(source, { updateInterval: 100 });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) onError();
      else if (status.didJustFinish) onEnd();
      else onProgress(status.currentTime);
    });
    configureSession({ allowsRecording: false })
      .then(() => {
        if (!isStopped) player.play();
      })
      .catch(onError);

    return () => {
      isStopped = true;
      subscription.remove();
      player.pause();
      // `remove` only unregisters the player; `release` frees the native one.
      player.remove();
      player.release();
    };
  },
};

function useRecorder(): Recorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  useEffect(() => () => void endRecordingSession(), []);

  return {
    async startRecording() {
      await configureSession({ allowsRecording: true });
      // Without options, iOS would overwrite the file of the previous clip.
      await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
      recorder.record();
      // The screen timeout can be shorter than a clip, and a locked screen ends the recording.
      setKeepAwake('recording', true);
    },
    async stopRecording() {
      await recorder.stop();
      await endRecordingSession();
      return recorder.uri;
    },
    getStatus() {
      const { durationMillis, metering } = recorder.getStatus();
      return { durationSec: durationMillis / 1000, levelDb: metering ?? SILENCE_DB };
    },
  };
}

function endRecordingSession(): Promise<void> {
  setKeepAwake('recording', false);
  return configureSession({ allowsRecording: false });
}

function configureSession({ allowsRecording }: { allowsRecording: boolean }): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}
