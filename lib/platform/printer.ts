export type Printer = object;

export const printer: Printer = {};
