import { convert, isRepriced } from '@/lib/domain/rates/conversion';
import type { Decimal } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { Conversion, Spending } from '@/types/rates';
import type { Trip } from '@/types/trip';
import { useEstimatedRate, useKnownRates } from './queries';
import { useDayFetch } from './useDayFetch';

/** A form's money as it stands. The amount is null while it is empty or invalid. */
export type TypedEntry = Omit<Required<Spending>, 'amount'> & { amount: Decimal | null };

/** The conversion that saving the form would store, by the rule that the save itself uses. */
export function useConversion(trip: Trip, typed: TypedEntry, saved: Expense | undefined) {
  // Without an amount there is still a rate to show.
  const entry = { ...typed, amount: typed.amount ?? '1' };
  const known = useKnownRates(trip, entry);
  const stored = saved && typed.amount !== null && !isRepriced(entry, saved) ? saved : undefined;
  const preview = known && convert(entry, known, saved);
  const isWaiting = !stored && typed.amount !== null && preview?.rateStatus === 'pending';
  const problem = useDayFetch(entry.day, isWaiting);
  const conversion: Conversion | undefined =
    stored ?? (isWaiting && problem ? { ...preview, rateStatus: 'missing', rateProblem: problem } : preview);
  const estimate = useEstimatedRate(entry.currency, trip.homeCurrency, entry.day, conversion?.rate === null);
  return { conversion, estimate, stored };
}
