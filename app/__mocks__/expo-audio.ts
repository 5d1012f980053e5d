// The real module throws on import without its native part.
const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };

export const useAudioPlayer = jest.fn(() => player);
export const setAudioModeAsync = jest.fn(() => Promise.resolve());
