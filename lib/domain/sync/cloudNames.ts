/**
 * A file in iCloud is written once and never changed, under a name that ends in a random part. So no file has
 * two writers, even when one phone has been restored from another's backup.
 */
export interface CloudName {
  type: 'snapshot' | 'jpg';
  /** What the file is about: a snapshot's subject, or a photo's id. */
  subject: string;
  /** The fingerprint of a snapshot's records: files with the same one say the same. Empty for a photo. */
  state: string;
  /** The fingerprint of the file's bytes. */
  check: string;
}

/** A CRC-32 and a length. */
export const fingerprint = (crc: number, length: number): string => `${(crc >>> 0).toString(16)}-${length}`;

export const lengthOf = (print: string): number => Number(print.split('-')[1]);

export const formatCloudName = ({ type, subject, state, check }: CloudName, random: string): string =>
  `${[subject, state, check, random].join('~')}.${type}`;

const PATTERN = /^(\w[\w.-]{0,99})~([0-9a-f]{1,8}-\d{1,12})?~([0-9a-f]{1,8}-\d{1,12})~\w{1,40}\.(snapshot|jpg)$/;

/** Null for a file that is not this app's. */
export function parseCloudName(name: string): CloudName | null {
  const [, subject, state = '', check, type] = PATTERN.exec(name) ?? [];
  return subject && check ? { type: type as CloudName['type'], subject, state, check } : null;
}
