import { useEffect, useState } from 'react';

import type { PlaybackListener, StopPlayback } from '@/services/audio';

type StartPlayback = (listener: PlaybackListener) => StopPlayback;

/** Tracks one sound at a time, and stops it on unmount. */
export function usePlayback() {
  const [request, setRequest] = useState<{ start: StartPlayback } | null>(null);
  const [positionSec, setPositionSec] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    const stopPlayback = request?.start({
      onProgress: setPositionSec,
      onEnd: () => setRequest(null),
      onError() {
        setHasFailed(true);
        setRequest(null);
      },
    });
    return stopPlayback;
  }, [request]);

  function togglePlayback(start: StartPlayback) {
    setHasFailed(false);
    setPositionSec(0);
    setRequest(request ? null : { start });
  }

  const isPlaying = request !== null;
  return { isPlaying, positionSec: isPlaying ? positionSec : 0, hasFailed, togglePlayback };
}
