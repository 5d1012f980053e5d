import type * as en from '../en';

export const contactImport: typeof en.contactImport = {};
