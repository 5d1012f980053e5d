import type { Ringtone } from '@/api/types';
import chimes from '@assets/ringtones/chimes.wav';
import classic from '@assets/ringtones/classic.wav';
import lowPitch from '@assets/ringtones/low_pitch.wav';
import marimba from '@assets/ringtones/marimba.wav';

export const RINGTONE_ASSETS: Record<Ringtone, number> = { classic, chimes, marimba, lowPitch };
