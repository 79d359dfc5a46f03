export type SpeechDoor = object;

export const speech: SpeechDoor = {};
