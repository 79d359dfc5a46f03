import { convertWith, hasOwnRate, isRepriced } from '@/lib/domain/rates/conversion';
import { rateInForce, type TypedMoney } from '@/lib/domain/rates/givenRate';
import type { Expense } from '@/types/expense';
import type { Conversion, GivenRate, Spending } from '@/types/rates';
import type { Trip } from '@/types/trip';
import { useEstimatedRate, useKnownRates } from './queries';
import { useDayFetch } from './useDayFetch';

export type TypedEntry = Omit<Spending, 'amount'> & TypedMoney;

/** The conversion that saving the form would store, by the rule that the save itself uses. */
export function useConversion(trip: Trip, typed: TypedEntry, ownRate: GivenRate | null, saved: Expense | undefined) {
  const own = rateInForce(ownRate, typed, trip.homeCurrency);
  // Without an amount there is still a rate to show.
  const entry = { ...typed, amount: typed.amount ?? own?.amount ?? '1' };
  const known = useKnownRates(trip, entry);
  const isAsSaved = saved && typed.amount !== null && !own && !hasOwnRate(saved) && !isRepriced(entry, saved);
  const stored = isAsSaved ? saved : undefined;
  const preview = known && convertWith(own, entry, known, saved);
  const isWaiting = !stored && typed.amount !== null && preview?.rateStatus === 'pending';
  const problem = useDayFetch(entry.day, isWaiting);
  const conversion: Conversion | undefined =
    stored ?? (isWaiting && problem ? { ...preview, rateStatus: 'missing', rateProblem: problem } : preview);
  const estimate = useEstimatedRate(entry.currency, trip.homeCurrency, entry.day, conversion?.rate === null);
  return { conversion, estimate };
}
