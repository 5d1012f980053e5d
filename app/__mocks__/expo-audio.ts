// The real module throws on import without its native part.
const player = { replace: jest.fn(), play: jest.fn() };

export const useAudioPlayer = jest.fn(() => player);
export const setAudioModeAsync = jest.fn(() => Promise.resolve());
