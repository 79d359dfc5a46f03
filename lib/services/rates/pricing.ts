import type { Reader } from '@/lib/storage/reader';
import type { Day, Id, Money } from '@/types/basics';
import type { Conversion, Priced } from '@/types/rates';
import type { Trip } from '@/types/trip';

export interface PriceRequest {
  trip: Trip;
  /** Money handed over has no payment method, and counts as cash. */
  entry: Money & { day: Day; paymentMethodId?: Id };
  /** The entry as stored, when this is an edit. */
  previous?: Priced;
  today: Day;
}

/** What an entry is worth at home, from what the device already knows. It never waits for the network. */
export async function priceEntry(_ledger: Reader, { trip, entry }: PriceRequest): Promise<Conversion> {
  const isHome = entry.currency === trip.homeCurrency;
  return {
    homeCurrency: trip.homeCurrency,
    rate: isHome ? '1' : null,
    rateDate: null,
    convertedAmount: isHome ? entry.amount : null,
    rateStatus: isHome ? 'same' : 'missing',
    rateSource: null,
    rateProvisional: false,
    rateProblem: null,
  };
}
