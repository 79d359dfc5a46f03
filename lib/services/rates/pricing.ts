import { cashRatesOf } from '@/lib/domain/rates/cashRates';
import { convert, isCash, refuseTooLarge, type KnownRates } from '@/lib/domain/rates/conversion';
import { dayRate, type DayRate } from '@/lib/domain/rates/dayRate';
import { cachedTables, nearestTable } from '@/lib/storage/queries/ratesCache';
import type { Reader } from '@/lib/storage/reader';
import type { CurrencyCode, Day } from '@/types/basics';
import type { Conversion, Priced, Spending } from '@/types/rates';
import type { Trip } from '@/types/trip';

export interface PriceRequest {
  trip: Trip;
  entry: Spending;
  /** The entry as stored, when this is an edit. */
  previous?: Priced;
}

/** Reads only as much as these entries need, which in the home currency is nothing. */
export async function knownRates(ledger: Reader, trip: Trip, entries: Spending[]): Promise<KnownRates> {
  const home = trip.homeCurrency;
  const foreign = entries.filter(({ currency }) => currency !== home);
  const days = foreign.map(({ day }) => day);
  return {
    home,
    cash: cashRatesOf(foreign.some(isCash) ? await ledger.list('exchanges', trip.id) : [], home),
    tables: await cachedTables(ledger, days, [home, ...foreign.map(({ currency }) => currency)]),
  };
}

/** What an entry is worth at home, from what the device already knows. It never waits for the network. */
export const priceEntry = async (ledger: Reader, { trip, entry, previous }: PriceRequest): Promise<Conversion> =>
  refuseTooLarge(convert(entry, await knownRates(ledger, trip, [entry]), previous));

/** The rate on the nearest cached day. It is for showing, and never enters a total. */
export async function estimateRate(
  ledger: Reader,
  currency: CurrencyCode,
  home: CurrencyCode,
  day: Day,
): Promise<DayRate | null> {
  return dayRate((await nearestTable(ledger, day, [currency, home]))?.quotes, currency, home);
}
