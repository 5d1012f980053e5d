import type * as en from '../en';

export const auditLog: typeof en.auditLog = {};
