export const alertChannels = {};
