import type * as en from '../en';

export const calls: typeof en.calls = {};
