export type PhotoPicker = object;

export const photoPicker: PhotoPicker = {};
