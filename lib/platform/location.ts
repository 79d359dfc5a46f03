export type LocationDoor = object;

export const location: LocationDoor = {};
