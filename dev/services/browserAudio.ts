import type { Audio } from '@/services/audio';

export const browserAudio: Audio = {};
