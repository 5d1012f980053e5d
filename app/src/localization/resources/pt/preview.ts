import type * as en from '../en';

export const preview: typeof en.preview = {};
