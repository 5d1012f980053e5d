import type { Maps } from '@/services/maps';

export const browserMaps: Maps = {};
