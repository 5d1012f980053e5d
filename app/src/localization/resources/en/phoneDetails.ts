export const phoneDetails = {};
