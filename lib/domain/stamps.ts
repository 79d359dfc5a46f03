/**
 * The logical time of a write. Stamps compare as strings: a count that follows the wall clock but never
 * goes back, then a random tag that breaks ties between devices.
 */
export type Stamp = string;

/** Older than every write: the stamp of a seeded row. */
export const SEED_STAMP: Stamp = '';

/** Later than a seeded row, and older than every write. */
export const OLDEST_STAMP: Stamp = '0000000000-0';

const COUNT_WIDTH = 10;

export const stampAt = (count: number, tag: string): Stamp => `${count.toString(36).padStart(COUNT_WIDTH, '0')}-${tag}`;

export const countOfStamp = (stamp: Stamp): number => parseInt(stamp.slice(0, COUNT_WIDTH), 36) || 0;

/** A background write extends the user's last stamp, so that any other edit by a user still beats it. */
export const backgroundStamp = (current: Stamp, now: Stamp): Stamp => `${current.split('+')[0]}+${now}`;

/** For stamps from elsewhere. A leading digit leaves the count thousands of years of room to rise. */
export const STAMP_PATTERN = /^(\d[0-9a-z]{9}-[\w.-]{1,20})?(\+\d[0-9a-z]{9}-[\w.-]{1,20})?$/;
