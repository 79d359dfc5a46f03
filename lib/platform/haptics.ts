export type Haptics = object;

export const haptics: Haptics = {};
