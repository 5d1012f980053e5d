import type * as en from '../en';

export const activity: typeof en.activity = {};
