import { withDaysInTransit } from '@/lib/domain/entry/defaultCurrency';
import type { Surroundings } from '@/lib/domain/entry/expenses';
import { currentPeople } from '@/lib/domain/presence';
import { recentChoices } from '@/lib/storage/queries/expenses';
import { categoriesWithFormer } from '@/lib/storage/queries/lists';
import { requireTrip, tripHasFund } from '@/lib/storage/queries/trips';
import { lastCurrencyByDay } from '@/lib/storage/queries/voice';
import type { Reader } from '@/lib/storage/reader';
import type { CurrencyCode, Id, Moment } from '@/types/basics';
import type { ParseContext } from '@/types/parse';

export interface Whereabouts {
  country: string | null;
  localCurrencies: CurrencyCode[];
}

export type TripContext = Omit<ParseContext, 'learnedCategories'> & Surroundings;

/** What the trip already answers. No query here grows with the number of expenses. */
export async function readContext(ledger: Reader, tripId: Id, now: Moment, here: Whereabouts): Promise<TripContext> {
  const trip = await requireTrip(ledger, tripId);
  const [recent, currencyByDay, categories, paymentMethods, people, hasFund] = await Promise.all([
    recentChoices(ledger, tripId, now.occurredAt),
    lastCurrencyByDay(ledger, tripId, now.day),
    categoriesWithFormer(ledger),
    ledger.list('paymentMethods'),
    ledger.list('people', tripId).then(currentPeople),
    tripHasFund(ledger, tripId),
  ]);
  const existing = (id: Id | null, list: { id: Id }[]) => list.find((each) => each.id === id)?.id ?? null;
  return {
    ...recent,
    trip,
    today: now.day,
    homeCurrency: trip.homeCurrency,
    currencyByDay: withDaysInTransit(currencyByDay, here.localCurrencies, now.day),
    localCurrencies: here.localCurrencies,
    moved: recent.usedCurrencies.length === 0 || (here.country !== null && here.country !== trip.currencySettledIn),
    categories,
    paymentMethods,
    usualPaymentMethodId: existing(trip.usualPaymentMethodId, paymentMethods),
    people,
    mePersonId: existing(trip.mePersonId, people),
    tripStart: trip.startDate,
    hasFund,
    fundName: trip.fundName,
    settlesBy: trip.settlesBy,
    iPaidMeans: trip.iPaidMeans,
  };
}
