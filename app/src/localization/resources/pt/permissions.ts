import type * as en from '../en';

export const permissions: typeof en.permissions = {};
