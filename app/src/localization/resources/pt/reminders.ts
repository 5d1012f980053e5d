import type * as en from '../en';

export const reminders: typeof en.reminders = {};
