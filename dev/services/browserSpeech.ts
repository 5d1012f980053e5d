import type { Speech } from '@/services/speech';

export const browserSpeech: Speech = {};
