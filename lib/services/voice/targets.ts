import { alsoAsking, withAnswers } from '@/lib/domain/entry/answers';
import { asRefundOf, asUnlinked, refundMatches } from '@/lib/domain/entry/refunds';
import { findRecorded } from '@/lib/storage/queries/recorded';
import { expensesToRefund } from '@/lib/storage/queries/voice';
import type { Reader } from '@/lib/storage/reader';
import type { Entry, Recorded } from '@/types/entry';

/** For this long, "that" is the last entry with no question. */
const FRESH_MS = 10 * 60_000;

/** The entries that a change or a deletion may mean, and the one that it does, if that is clear. */
export async function findTargets(
  ledger: Reader,
  { tripId, heard, moment }: Entry,
): Promise<{ matches: Recorded[]; target?: Recorded }> {
  const { reference } = heard;
  if (!reference) return { matches: [] };
  const { matches, isExact } = await findRecorded(ledger, tripId, reference);
  const [first] = matches;
  const isThat = reference.words.length === 0 && reference.amount === null && reference.day === null;
  const isFresh = first && Date.parse(moment.occurredAt) - Date.parse(first.createdAt) <= FRESH_MS;
  const isClear = isThat ? isFresh : isExact && (matches.length === 1 || reference.isLatest);
  return { matches, target: isClear ? first : undefined };
}

/** Ties a refund to the one expense that it names, and asks when others may fit. */
export async function withRefunded(ledger: Reader, entry: Entry): Promise<Entry> {
  const { matches, isExact } = refundMatches(entry.heard, await expensesToRefund(ledger, entry.tripId));
  const [first] = matches;
  if (!first) return asUnlinked(entry);
  return isExact && matches.length === 1 ? asRefundOf(entry, first) : alsoAsking(entry, ['target']);
}

export const withTarget = (entry: Entry, targetId: string | null | undefined): Entry =>
  targetId ? withAnswers(entry, { targetId }) : alsoAsking(entry, ['target']);
