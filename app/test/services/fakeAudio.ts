import type { Audio } from '@/services/audio';

export function createFakeAudio() {
  return {} satisfies Audio;
}
