import type * as en from '../en';

export const alertChannels: typeof en.alertChannels = {};
