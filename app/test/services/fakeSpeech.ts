import type { Speech } from '@/services/speech';

export function createFakeSpeech() {
  return {} satisfies Speech;
}
