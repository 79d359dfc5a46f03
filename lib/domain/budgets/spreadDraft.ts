import * as z from 'zod/mini';
import { LIMITS } from '@/lib/constants/limits';
import { addDays, countDays } from '@/lib/domain/days';
import { plainDigits } from '@/lib/domain/money/plainDigits';
import type { Day } from '@/types/basics';
import type { Spread } from '@/types/expense';

export interface SpreadDraft {
  from: Day;
  /** As typed. */
  days: string;
}

export const spreadDraftOf = ({ from, to }: Spread): SpreadDraft => ({ from, days: String(countDays(from, to)) });

/** Null unless the days are a whole number within the limit. */
export function readSpread({ from, days }: SpreadDraft): Spread | null {
  const count = Number(plainDigits(days).match(/^\s*\d+\s*$/)?.[0]);
  return count >= 1 && count <= LIMITS.spreadDays ? { from, to: addDays(from, count - 1) } : null;
}

export const spreadDraftField = z.custom<SpreadDraft | null>(
  (draft) => draft === null || readSpread(draft as SpreadDraft) !== null,
  `Enter a number from 1 to ${LIMITS.spreadDays}.`,
);
