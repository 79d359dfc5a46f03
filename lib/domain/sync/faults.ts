import { Refusal } from '@/lib/domain/errors';
import type { FileFault } from '@/types/sync';

const MEGABYTE = 1_000_000;

export const SYNC_LIMITS = {
  /** A snapshot as stored, or a photo. */
  fileBytes: 30 * MEGABYTE,
  /** The records of one snapshot, or of one whole backup, unpacked. */
  textBytes: 150 * MEGABYTE,
  backupBytes: 2000 * MEGABYTE,
  /** What a zip holds without its 64-bit extension. */
  backupFiles: 65_000,
} as const;

export const megabytes = (bytes: number): string => `${(bytes / MEGABYTE).toLocaleString()} MB`;

const MESSAGES: Record<FileFault, string> = {
  damaged: 'This file is damaged or incomplete. Try another copy of it.',
  foreign: 'This file is not a Voice Ledger backup or shared trip.',
  newer: 'This file was made by a newer version of the app. Update the app, then try again.',
  tooLarge:
    `This file is too large. A backup holds up to ${megabytes(SYNC_LIMITS.backupBytes)}, ` +
    `with ${megabytes(SYNC_LIMITS.textBytes)} of records and ${megabytes(SYNC_LIMITS.fileBytes)} a photo.`,
};

/** A file that cannot be used. It is thrown before anything has changed. */
export class BadFile extends Refusal {
  constructor(readonly fault: FileFault) {
    super(MESSAGES[fault]);
  }
}

/** Whatever else goes wrong in decoding bytes means that they are not what they should be. */
export function decodeOr<Result>(fault: FileFault, decode: () => Result): Result {
  try {
    return decode();
  } catch (error) {
    throw error instanceof BadFile ? error : new BadFile(fault);
  }
}
