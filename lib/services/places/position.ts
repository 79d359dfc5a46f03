import { roundCoordinates } from '@/lib/domain/places/coordinates';
import type { Coordinates } from '@/types/basics';
import type { Clock } from '@/types/adapters';
import type { LocationAdapter } from '@/types/photoAdapters';

export const POSITION_TIME_LIMIT_MS = 15_000;

const FRESH_MS = 30_000;
const STILL_USEFUL_MS = 5 * 60_000;

export const nowInMs = (clock: Clock): number => Date.parse(clock.now().occurredAt);

function withinTimeLimit<Result>(work: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, POSITION_TIME_LIMIT_MS, null);
    void work.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}

/** Where the phone is, or null. It never asks for permission and never fails. */
export async function findPosition(location: LocationAdapter, clock: Clock): Promise<Coordinates | null> {
  const askedAt = nowInMs(clock);
  try {
    if ((await location.permission()) !== 'granted') return null;
    const position =
      (await location.lastKnown(FRESH_MS)) ??
      (await withinTimeLimit(location.current())) ??
      (await location.lastKnown(STILL_USEFUL_MS));
    // A phone put in a pocket stops the timer, and may answer when it wakes in another town.
    const isLate = nowInMs(clock) - askedAt > 4 * POSITION_TIME_LIMIT_MS;
    return position && !isLate ? roundCoordinates(position) : null;
  } catch {
    return null;
  }
}
