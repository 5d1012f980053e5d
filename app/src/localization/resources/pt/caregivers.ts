import type * as en from '../en';

export const caregivers: typeof en.caregivers = {};
