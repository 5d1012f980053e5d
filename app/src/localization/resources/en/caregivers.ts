export const caregivers = {};
