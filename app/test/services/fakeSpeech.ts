import type { Speech } from '@/services/speech';

export function createFakeSpeech() {
  return {
    speakText: jest.fn((..._args: Parameters<Speech['speakText']>) => jest.fn()),
  } satisfies Speech;
}
