import type * as en from '../en';

export const geofences: typeof en.geofences = {};
