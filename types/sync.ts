import type { Id, Instant } from './basics';
import type { Person } from './people';
import type { Trip } from './trip';

/** Why iCloud cannot move a file. */
export type TransferProblem = { kind: 'full' | 'offline' } | { kind: 'failed'; reason: string };

export interface CloudEntry {
  name: string;
  /** Null until the file is on this device. */
  size: number | null;
  isUploaded: boolean;
  problem: TransferProblem | null;
}

export interface CloudListing {
  entries: CloudEntry[];
  /** False while the system is still finding out what iCloud holds. */
  isComplete: boolean;
}

/** One account's iCloud folder. Names are bare file names. Every call fails once the account has changed. */
export interface AccountFolder {
  /** Stands for the account, and says nothing about it. */
  account: string;
  list(): Promise<CloudListing>;
  /** Asks for the file, without waiting for it. */
  download(name: string): Promise<void>;
  read(name: string): Promise<Uint8Array>;
  /** Writes on this device, offline too. The system uploads when it can. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing when the file is absent. */
  remove(name: string): Promise<void>;
}

export interface CloudFolder {
  /** False on Android, in a browser and in a build without iCloud. */
  isSupported: boolean;
  /** Null when signed out. The folder's `account` is `knownAccount` for as long as that one is signed in. */
  open(knownAccount: string | null): Promise<AccountFolder | null>;
}

/** Read in pieces, since a backup can be larger than the memory. */
export interface PickedFile {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface FilePicker {
  /** Null when the user backs out. */
  pick(): Promise<PickedFile | null>;
}

export type FileFault = 'damaged' | 'tooLarge' | 'foreign' | 'newer';

export interface SetAsideFile {
  name: string;
  fault: FileFault;
}

export type SyncStatus =
  | { state: 'deviceOnly' | 'checking' | 'signedOut' | 'accountChanged' }
  | {
      state: 'upToDate' | 'searching' | 'empty' | 'waiting' | 'receiving' | 'setAside' | TransferProblem['kind'];
      /** When everything was last up to date. */
      syncedAt: Instant | null;
      changesWaiting: number;
      photosWaiting: number;
      /** Snapshots and photos that have yet to reach this device. */
      filesComing: number;
      setAside: SetAsideFile[];
      /** Why it failed. */
      reason: string | null;
    };

/** Something that a restore does only if the user picks it. */
export interface RestoreChoice {
  key: string;
  recordId: Id;
  action: 'add' | 'bringBack' | 'change' | 'delete';
  title: string;
  detail: string;
  /** Ticked to begin with. */
  isSuggested?: boolean;
}

export interface RestoreCounts {
  trips: number;
  expenses: number;
  photos: number;
  /** These four count only in trips that were here already. */
  people: number;
  budgets: number;
  exchanges: number;
  handovers: number;
}

export interface RestoreReview {
  /** What this device has never had, and gets whatever is picked. */
  additions: RestoreCounts;
  choices: RestoreChoice[];
  isSharedTrip: boolean;
}

/** Which of a shared trip's people holds this phone. */
export interface IdentityQuestion {
  tripName: string;
  people: Person[];
}

export interface RestoreProgress {
  step: 'checking' | 'restoring' | 'merging';
  /** 0 to 1. */
  done: number;
}

/** The user's side of a restore. */
export interface RestoreGuide {
  /** Gives the keys of the choices that they pick. Not called when there are none. */
  choose(review: RestoreReview): Promise<Set<string>>;
  /** Null when they are none of them. */
  identify(question: IdentityQuestion): Promise<Id | null>;
  onProgress(progress: RestoreProgress): void;
  isCancelled(): boolean;
}

/** What a restore added, and what else it did or left. */
export interface Restored extends RestoreCounts {
  /** The trip as it now is, when the file was a shared one. */
  sharedTrip: Trip | null;
  /** Sentences that wait for an answer. */
  questions: number;
  changed: number;
  deleted: number;
  declined: number;
}
