import type { Audio } from '@/services/audio';

export function createFakeAudio() {
  const recorder = {
    startRecording: jest.fn(async () => undefined),
    stopRecording: jest.fn(async (): Promise<string | null> => 'file:///clip.m4a'),
    getStatus: jest.fn(() => ({ durationSec: 6, levelDb: -20 })),
  };
  const stopPlayback = jest.fn();
  return {
    recorder,
    stopPlayback,
    useRecorder: () => recorder,
    playClip: jest.fn((..._args: Parameters<Audio['playClip']>) => stopPlayback),
  };
}
