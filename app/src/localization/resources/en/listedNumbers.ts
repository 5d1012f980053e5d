export const listedNumbers = {};
