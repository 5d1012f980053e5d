import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { usePermission } from '@/queries/permissions';
import { useServices } from '@/services';

export const MAX_CLIP_SEC = 60;
// Stopping takes a moment, and the clip must not end up over the server's limit.
const STOP_MARGIN_SEC = 0.5;
const MIN_CLIP_SEC = 0.5;
const POLL_INTERVAL_MS = 100;
const SILENT_LEVELS_DB = Array<number>(32).fill(-Infinity);

type Phase = 'idle' | 'starting' | 'recording' | 'stopping';
type Failure = 'permissionRefused' | 'empty' | 'unavailable';

/** Records one clip at a time. It also stops at the limit, and when the screen is out of view. */
export function useClipRecorder(onRecorded: (uri: string) => void) {
  const { audio } = useServices();
  const recorder = audio.useRecorder();
  const microphone = usePermission('microphone');
  const isFocused = useIsFocused();
  const [phase, setPhase] = useState<Phase>('idle');
  const [failure, setFailure] = useState<Failure | null>(null);
  const [durationSec, setDurationSec] = useState(0);
  const [levelsDb, setLevelsDb] = useState(SILENT_LEVELS_DB);

  async function startRecording() {
    setFailure(null);
    setDurationSec(0);
    setLevelsDb(SILENT_LEVELS_DB);
    setPhase('starting');
    try {
      if (!(await microphone.requestPermission())) return failRecording('permissionRefused');
      await recorder.startRecording();
      setPhase('recording');
    } catch {
      failRecording('unavailable');
    }
  }

  async function stopRecording() {
    setPhase('stopping');
    try {
      const isTooShort = recorder.getStatus().durationSec < MIN_CLIP_SEC;
      const uri = await recorder.stopRecording();
      if (uri === null || isTooShort) return failRecording('empty');
      onRecorded(uri);
      setPhase('idle');
    } catch {
      failRecording('unavailable');
    }
  }

  function failRecording(cause: Failure) {
    setFailure(cause);
    setPhase('idle');
  }

  const pollRecorder = useEffectEvent((stopPolling: () => void) => {
    const status = recorder.getStatus();
    setDurationSec(status.durationSec);
    setLevelsDb((levels) => [...levels.slice(1), status.levelDb]);
    const isVisible = isFocused && AppState.currentState !== 'background';
    if (isVisible && status.durationSec < MAX_CLIP_SEC - STOP_MARGIN_SEC) return;
    stopPolling();
    void stopRecording();
  });

  useEffect(() => {
    if (phase !== 'recording') return;
    const timer = setInterval(() => pollRecorder(stopPolling), POLL_INTERVAL_MS);
    // Timers do not fire in the background.
    const subscription = AppState.addEventListener('change', () => pollRecorder(stopPolling));
    function stopPolling() {
      clearInterval(timer);
      subscription.remove();
    }
    return stopPolling;
  }, [phase]);

  return { phase, failure, durationSec, levelsDb, startRecording, stopRecording };
}
