import type { LocalMedia } from '@/services/videoCalling';
import { callColors } from '@/styles/callColors';

import { createBrowserLocalMedia } from '../../services/browserLocalMedia';

const FRAME = { width: 360, height: 640, intervalMs: 200 };

/** Opens the computer's camera, or draws a test picture if none is free. */
export async function openSimulatorMedia(): Promise<LocalMedia> {
  const { mediaDevices } = navigator;
  const camera = await mediaDevices.getUserMedia({ audio: true, video: true }).catch(() => null);
  if (camera) return createBrowserLocalMedia(camera);

  const microphone = await mediaDevices.getUserMedia({ audio: true }).catch(() => null);
  return createCanvasMedia(microphone?.getTracks() ?? []);
}

function createCanvasMedia(audioTracks: MediaStreamTrack[]): LocalMedia {
  const canvas = document.createElement('canvas');
  canvas.width = FRAME.width;
  canvas.height = FRAME.height;
  drawFrame(canvas);
  // Unlike `requestAnimationFrame`, an interval also runs in a background tab.
  const timer = setInterval(() => drawFrame(canvas), FRAME.intervalMs);
  const tracks = [...audioTracks, ...canvas.captureStream().getTracks()];
  const media = createBrowserLocalMedia(new MediaStream(tracks));
  return {
    ...media,
    release() {
      clearInterval(timer);
      media.release();
    },
  };
}

function drawFrame(canvas: HTMLCanvasElement): void {
  const context = canvas.getContext('2d');
  if (!context) return;
  context.fillStyle = callColors.glow;
  context.fillRect(0, 0, FRAME.width, FRAME.height);
  context.fillStyle = callColors.text;
  context.textAlign = 'center';
  context.font = '24px sans-serif';
  context.fillText('Simulated camera', FRAME.width / 2, FRAME.height / 2 - 20);
  context.fillText(new Date().toLocaleTimeString(), FRAME.width / 2, FRAME.height / 2 + 20);
}
