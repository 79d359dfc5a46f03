/** The photo folder. Names are bare file names. */
export interface PhotoFiles {
  list(): Promise<string[]>;
  /** Null when the file is absent, as it is until sync brings it. */
  read(fileName: string): Promise<Uint8Array | null>;
  /** All or nothing. */
  write(fileName: string, bytes: Uint8Array): Promise<void>;
  remove(fileName: string): Promise<void>;
  /** A JPEG data URI at most `longSide` pixels long, for the settlement book. Null when the file is absent. */
  scaledDataUri(fileName: string, longSide: number): Promise<string | null>;
}
