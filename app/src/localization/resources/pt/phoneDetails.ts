import type * as en from '../en';

export const phoneDetails: typeof en.phoneDetails = {};
