import type { Day, Moment } from '@/types/basics';
import type { Priced, RateTable } from '@/types/rates';
import { hasPassed } from './dayRate';

/** A day whose rates something is waiting for, with what is cached of it. */
export interface Need {
  day: Day;
  reason: 'pending' | 'missing' | 'provisional';
  table: RateTable | undefined;
}

const DAY_MS = 86_400_000;

const FIRST_DELAY_MS = 5_000;
const LONGEST_DELAY_MS = 10 * 60_000;

/** How long to wait before asking again, after this many retries. */
export const retryDelay = (retries: number): number => Math.min(FIRST_DELAY_MS * 3 ** retries, LONGEST_DELAY_MS);

export function needOf(entry: Priced, table: RateTable | undefined): Need | null {
  const { day, rateStatus } = entry;
  if (entry.rateProvisional) return { day, reason: 'provisional', table };
  if (rateStatus === 'ok' || rateStatus === 'same' || entry.rateProblem === 'tooLarge') return null;
  return { day, reason: rateStatus, table };
}

/** Whether a request now could tell anything new. */
export function isWorthAsking({ day, reason, table }: Need, now: Moment): boolean {
  if (reason === 'provisional' && !hasPassed(day, now)) return false;
  // A currency that a finished day lacks seldom turns up later, and roaming data is dear.
  const isFresh = table?.isFinal && Math.abs(Date.parse(now.occurredAt) - Date.parse(table.fetchedAt)) < DAY_MS;
  return reason === 'pending' || !isFresh;
}
