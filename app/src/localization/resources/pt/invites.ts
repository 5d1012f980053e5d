import type * as en from '../en';

export const invites: typeof en.invites = {};
