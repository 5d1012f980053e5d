import type * as en from '../en';

export const alerts: typeof en.alerts = {};
