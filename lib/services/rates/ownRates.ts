import { Refusal } from '@/lib/domain/errors';
import { convert, convertAtOwnRate, hasOwnRate } from '@/lib/domain/rates/conversion';
import type { Core } from '@/lib/services/core';
import {
  entriesById,
  PRICED_KINDS,
  unconvertedIds,
  updateConversions,
  type PricedKind,
} from '@/lib/storage/queries/rates';
import { requireTrip } from '@/lib/storage/queries/trips';
import { writeInChunks } from '@/lib/storage/repository';
import type { CurrencyCode, Decimal, Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { OwnRate } from '@/types/rates';
import { knownRates } from './pricing';

export type EntryIds = Partial<Record<PricedKind, Id[]>>;

export interface RatePair {
  currency: CurrencyCode;
  homeCurrency: CurrencyCode;
}

const CHANGED_MEANWHILE = 'This has been changed meanwhile. Check it and try again.';

export const createOwnRates = ({ repository }: Core) => ({
  /** `seen` is the expense as the user saw it: a rate typed for one pair of currencies must not land on another. */
  setOwnRate: (seen: Expense, own: OwnRate): Promise<void> =>
    repository.write(async (ledger) => {
      const expense = await ledger.get('expenses', seen.id);
      if (!expense) throw new Refusal('This expense has been deleted.');
      const { homeCurrency } = await requireTrip(ledger, expense.tripId);
      if (expense.currency === homeCurrency) throw new Refusal('This expense is already in the home currency.');
      if (homeCurrency !== seen.homeCurrency || expense.currency !== seen.currency)
        throw new Refusal(CHANGED_MEANWHILE);
      await ledger.update('expenses', [{ ...convertAtOwnRate(expense, homeCurrency, own), id: expense.id }]);
    }),

  /** Gives a typed rate to all that is unconverted in one currency. Returns what it changed, for Undo. */
  async setRateOfUnconverted(tripId: Id, { currency, homeCurrency }: RatePair, rate: Decimal): Promise<EntryIds> {
    const changed: EntryIds = {};
    for (const kind of PRICED_KINDS) {
      const ids = await repository.read((ledger) => unconvertedIds(ledger, kind, tripId, currency));
      await writeInChunks(repository, ids, async (ledger, chunk) => {
        if ((await requireTrip(ledger, tripId)).homeCurrency !== homeCurrency) throw new Refusal(CHANGED_MEANWHILE);
        const patches = (await entriesById(ledger, kind, chunk))
          .filter((entry) => entry.convertedAmount === null && entry.currency === currency)
          .map((entry) => ({ ...convertAtOwnRate(entry, homeCurrency, { source: 'typed', rate }), id: entry.id }));
        await updateConversions(ledger, kind, patches);
        (changed[kind] ??= []).push(...patches.map(({ id }) => id));
      });
    }
    return changed;
  },

  /** Back to the trip's cash rate or the rate of the day. */
  async clearOwnRates(tripId: Id, ids: EntryIds): Promise<void> {
    for (const kind of PRICED_KINDS) {
      await writeInChunks(repository, ids[kind] ?? [], async (ledger, chunk) => {
        const entries = (await entriesById(ledger, kind, chunk)).filter(hasOwnRate);
        const known = await knownRates(ledger, await requireTrip(ledger, tripId), entries);
        await updateConversions(
          ledger,
          kind,
          entries.map((entry) => ({ ...convert(entry, known), id: entry.id })),
        );
      });
    }
  },
});
