import type { Moment } from './basics';

export interface Clock {
  /** The time and the offset from UTC where the phone is now. */
  now(): Moment;
  /** The IANA zone, such as Asia/Bangkok. */
  timeZone(): string;
}

/** Small values that belong to this device alone and are never synced. */
export interface SettingsStore {
  get<Value>(key: string): Promise<Value | null>;
  set(key: string, value: unknown): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Apple's name for the same type. */
  uti: string;
  /** A function writes the file piece by piece, for one that is too large to hold in memory. */
  content: string | Uint8Array | ((append: (piece: Uint8Array) => void) => Promise<void>);
}

/** The system's share sheet. Call it only after the app's own sheet has closed. */
export interface ShareAdapter {
  shareFile(file: OutgoingFile): Promise<void>;
  /** A browser with no share sheet copies the text instead. */
  shareText(text: string): Promise<'shared' | 'copied'>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  /** Calls back when the connection returns and when the app comes to the foreground. Returns the way to stop. */
  onChanceToRetry(listener: () => void): () => void;
}

export interface StorageAdapter {
  /** Resolves once this copy of the app alone uses the data. A second browser tab waits here, and is told so. */
  claim(onWaiting: () => void): Promise<void>;
  /** False where the platform may clear the app's data without being asked. */
  isDurable(): Promise<boolean>;
}
