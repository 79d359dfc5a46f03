export interface Printout {
  /** A whole page that loads nothing from outside itself. */
  html: string;
  fileName: string;
}

/** Makes a PDF and offers it to the user. Call it only after the app's own sheet has closed. */
export interface Printer {
  print(printout: Printout): Promise<void>;
}
