import type { Maps } from '../maps';

export const nativeMaps: Maps = {};
