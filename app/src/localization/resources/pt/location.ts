import type * as en from '../en';

export const location: typeof en.location = {};
