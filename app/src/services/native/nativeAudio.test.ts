import { renderHook, waitFor } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { nativeAudio } from './nativeAudio';

const SOURCE = { uri: 'https://api.test/media/clip', headers: { Authorization: 'Bearer token' } };

const mockRecorder = {
  uri: 'file:///clip.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  getStatus: () => ({ durationMillis: 1500 }),
};
const mockPlayer = {
  addListener: jest.fn((_event: string, _listener: (status: Partial<AudioStatus>) => void) => ({
    remove: jest.fn(),
  })),
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
};
const listener = { onProgress: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(async () => undefined),
  useAudioRecorder: () => mockRecorder,
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

test('each recording is prepared as a new metered .m4a file', async () => {
  const { result } = renderHook(() => nativeAudio.useRecorder());

  await result.current.startRecording();

  expect(mockRecorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({ extension: '.m4a', isMeteringEnabled: true }),
  );
  expect(await result.current.stopRecording()).toBe('file:///clip.m4a');
});

test('starting a recording keeps the screen on', async () => {
  const { result } = renderHook(() => nativeAudio.useRecorder());

  await result.current.startRecording();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('recording');
});

test('stopping a recording lets the screen turn off', async () => {
  const { result } = renderHook(() => nativeAudio.useRecorder());
  await result.current.startRecording();

  await result.current.stopRecording();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('recording');
});

test('a status without metering is silent', () => {
  const { result } = renderHook(() => nativeAudio.useRecorder());

  expect(result.current.getStatus()).toEqual({ durationSec: 1.5, levelDb: -160 });
});

test('unmounting ends the recording session', async () => {
  const { result, unmount } = renderHook(() => nativeAudio.useRecorder());
  await result.current.startRecording();

  unmount();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

test('a clip is played with its headers', async () => {
  nativeAudio.playClip(SOURCE, listener);

  await waitFor(() => expect(mockPlayer.play).toHaveBeenCalled());
  expect(createAudioPlayer).toHaveBeenCalledWith(SOURCE, expect.anything());
});

test.each([
  [{ didJustFinish: true }, 'onEnd'],
  [{ error: 'Source error' }, 'onError'],
] as const)('the player status %j calls %s', (status, callbackName) => {
  nativeAudio.playClip(SOURCE, listener);

  mockPlayer.addListener.mock.lastCall?.[1](status);

  expect(listener[callbackName]).toHaveBeenCalled();
});

test('a player that is stopped before it starts is released and never plays', async () => {
  const stopPlayback = nativeAudio.playClip(SOURCE, listener);

  stopPlayback();

  await waitFor(() => expect(mockPlayer.release).toHaveBeenCalled());
  expect(mockPlayer.play).not.toHaveBeenCalled();
});
