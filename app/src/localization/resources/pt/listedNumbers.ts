import type * as en from '../en';

export const listedNumbers: typeof en.listedNumbers = {};
