export type Maps = object;
