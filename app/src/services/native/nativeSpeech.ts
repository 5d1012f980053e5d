import type { Speech } from '../speech';

export const nativeSpeech: Speech = {};
