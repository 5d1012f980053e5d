import type { Audio } from '../audio';

export const nativeAudio: Audio = {};
