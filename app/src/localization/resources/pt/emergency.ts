import type * as en from '../en';

export const emergency: typeof en.emergency = {};
