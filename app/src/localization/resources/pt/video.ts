import type * as en from '../en';

export const video: typeof en.video = {};
