import { Refusal } from '@/lib/domain/errors';
import { convertAtOwnRate, convertWith, hasOwnRate } from '@/lib/domain/rates/conversion';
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
import { CHANGED_MEANWHILE, knownRates } from './pricing';

export type EntryIds = Partial<Record<PricedKind, Id[]>>;

export interface RatePair {
  currency: CurrencyCode;
  homeCurrency: CurrencyCode;
}

export const createOwnRates = ({ repository }: Core) => ({
  /** Gives a typed rate to all that is unconverted in one currency. Returns what it changed, for Undo. */
  async setRateOfUnconverted(tripId: Id, { currency, homeCurrency }: RatePair, rate: Decimal): Promise<EntryIds> {
    const changed: EntryIds = {};
    for (const kind of PRICED_KINDS) {
      const ids = await repository.read((ledger) => unconvertedIds(ledger, kind, tripId, currency));
      await writeInChunks(repository, ids, async (ledger, chunk) => {
        if ((await requireTrip(ledger, tripId)).homeCurrency !== homeCurrency) throw new Refusal(CHANGED_MEANWHILE);
        const patches = (await entriesById(ledger, kind, chunk))
          .filter((entry) => entry.convertedAmount === null && entry.currency === currency)
          .map((entry) => ({
            ...convertAtOwnRate(entry, homeCurrency, { source: 'typed', rate }),
            cardFee: entry.cardFee,
            id: entry.id,
          }));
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
          entries.map((entry) => ({ ...convertWith(null, entry, known, entry), id: entry.id })),
        );
      });
    }
  },
});
