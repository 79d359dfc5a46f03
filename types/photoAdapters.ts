import type { Coordinates } from './basics';

/** The photo folder. Names are bare file names. */
export interface PhotoFiles {
  list(): Promise<string[]>;
  /** Null when the file is absent, as it is until sync brings it. */
  read(fileName: string): Promise<Uint8Array | null>;
  /** An address that an image can show, good for this run only. Null when the file is absent. */
  uri(fileName: string): Promise<string | null>;
  /** All or nothing. Call it inside `withPhotoFiles`, which leaves no file without a row. */
  write(fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is absent. */
  remove(fileName: string): Promise<void>;
  /** A JPEG data URI at most `longSide` pixels long, for the settlement book. Null when the file is absent. */
  scaledDataUri(fileName: string, longSide: number): Promise<string | null>;
}

export type PhotoSource = 'camera' | 'library';

/** Gives a chosen picture as a JPEG of the stored size. Throws a `Refusal` when it is not a picture. */
export type PickedPhoto = () => Promise<Uint8Array>;

export interface PhotoPicker {
  /** Empty when the user backs out. Call it only after the app's own sheet has closed. */
  pick(source: PhotoSource, limit: number): Promise<PickedPhoto[] | 'denied'>;
  /** What was chosen while Android had the app closed to free memory. */
  recover(): Promise<PickedPhoto[]>;
}

export type LocationPermission = 'granted' | 'denied' | 'unasked';

export interface LocationAdapter {
  permission(): Promise<LocationPermission>;
  /** Shows the system's question, where the system still allows one. */
  ask(): Promise<LocationPermission>;
  /** Where the phone is. It has no time limit of its own, and fails when there is no fix. */
  current(): Promise<Coordinates>;
  /** A fix that the system already has, if it is recent enough. */
  lastKnown(maxAgeMs: number): Promise<Coordinates | null>;
}
