import { alsoAsking, withAnswers } from '@/lib/domain/entry/answers';
import { asRefundOf, asUnlinked, refundMatches } from '@/lib/domain/entry/refunds';
import { findRecorded } from '@/lib/storage/queries/recorded';
import { expensesToRefund } from '@/lib/storage/queries/voice';
import type { Reader } from '@/lib/storage/reader';
import type { Instant } from '@/types/basics';
import type { Entry, Recorded } from '@/types/entry';
import type { Reference } from '@/types/parse';

/** For this long, "that" is the last entry with no question. */
const FRESH_MS = 10 * 60_000;

export const isFresh = (since: Instant, { moment }: Entry): boolean =>
  Date.parse(moment.occurredAt) - Date.parse(since) <= FRESH_MS;

/** It says nothing of its entry but "that". */
export const isThat = ({ words, amount, day, personIds, isVague }: Reference): boolean =>
  words.length + personIds.length === 0 && amount === null && day === null && !isVague;

/** The entries that a change or a deletion may mean, and the one that it does, if that is clear. */
export async function findTargets(ledger: Reader, entry: Entry): Promise<{ matches: Recorded[]; target?: Recorded }> {
  const { reference } = entry.heard;
  if (!reference) return { matches: [] };
  const { matches, isExact } = await findRecorded(ledger, entry.tripId, reference);
  const [first] = matches;
  if (!first) {
    // The amount by which a correction names its entry may be the misheard one.
    const others =
      entry.heard.change &&
      reference.amount &&
      (await findRecorded(ledger, entry.tripId, { ...reference, amount: null }));
    return { matches: others ? others.matches : [] };
  }
  if (isThat(reference)) return { matches, target: isFresh(first.createdAt, entry) ? first : undefined };
  const isTheirs = reference.personIds.length === 0 || ('handovers' in first && reference.words.length > 0);
  const isClear = isExact && isTheirs && !reference.isVague && (matches.length === 1 || reference.isLatest);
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
