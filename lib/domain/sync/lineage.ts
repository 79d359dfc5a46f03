import type { Id } from '@/types/basics';

// A deleted id is never used again. What takes its place gets an id that every device works out alike.

const SUCCESSOR = /-r(\d+)$/;

const generationOf = (id: Id) => Number(SUCCESSOR.exec(id)?.[1] ?? 0);

/** A trip and the "Recovered" trips that follow it share this, and so share one snapshot. */
export const originOf = (id: Id): Id => id.replace(SUCCESSOR, '');

export const successorOf = (id: Id): Id => `${originOf(id)}-r${generationOf(id) + 1}`;

/** Added to every id of a deleted trip that a backup brings back, for the first time, the second, and so on. */
export const copySuffix = (tripId: Id, copy: number): string => `b${generationOf(tripId)}x${copy}`;

const COPY_SUFFIXES = /b\d+x\d+/g;

/** The id by which someone else's phone knows a record of a trip that was brought back here. */
export const uncopied = (id: Id): Id => id.replace(COPY_SUFFIXES, '');

/** The same for the trip itself, which may also be a "Recovered" one. */
export const sharedTripId = (tripId: Id): Id => uncopied(tripId).replace(/-r\d+/g, '');

/** What a trip here adds to the ids that are new to it, since their own may have been deleted with its forerunner. */
export const localSuffix = (tripId: Id): string =>
  (tripId.match(COPY_SUFFIXES) ?? []).join('') + (generationOf(tripId) > 0 ? copySuffix(tripId, 0) : '');
