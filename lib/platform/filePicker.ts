export type FilePicker = object;

export const filePicker: FilePicker = {};
