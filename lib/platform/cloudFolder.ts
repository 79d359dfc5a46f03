export type CloudFolder = object;

export const cloudFolder: CloudFolder = {};
