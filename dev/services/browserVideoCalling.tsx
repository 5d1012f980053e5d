import { useEffect, useRef } from 'react';

import type { VideoCalling, VideoViewProps } from '@/services/videoCalling';

import { createBrowserLocalMedia } from './browserLocalMedia';

const RINGBACK = { frequencyHz: 425, gain: 0.05, toneSec: 1, periodMs: 4_000 };

export const browserVideoCalling: VideoCalling = {
  VideoView: BrowserVideoView,

  async openLocalMedia({ hasVideo }) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: hasVideo });
    return createBrowserLocalMedia(stream);
  },

  startRingback() {
    const context = new AudioContext();
    const volume = new GainNode(context, { gain: RINGBACK.gain });
    volume.connect(context.destination);

    function playTone() {
      const oscillator = new OscillatorNode(context, { frequency: RINGBACK.frequencyHz });
      oscillator.connect(volume);
      oscillator.start();
      oscillator.stop(context.currentTime + RINGBACK.toneSec);
    }

    playTone();
    const timer = setInterval(playTone, RINGBACK.periodMs);
    return () => {
      clearInterval(timer);
      void context.close();
    };
  },

  // A computer has no earpiece, and a browser keeps the screen awake while a video plays.
  enterCallMode: () => () => undefined,
  setSpeakerOn: () => undefined,
};

function BrowserVideoView({ stream, label, isSelfView, isMirrored }: VideoViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream as MediaStream;
  }, [stream]);

  return (
    <video
      ref={videoRef}
      aria-label={label}
      autoPlay
      playsInline
      muted={isSelfView}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
