import { countryOn } from '@/lib/domain/country';
import { moveToDay } from '@/lib/domain/days';
import { decimalsProblem, readAmount } from '@/lib/domain/money/readAmount';
import { isAsked } from '@/lib/domain/parse/reading';
import { defaultSharing, equalShares } from '@/lib/domain/presence';
import { refundOf } from '@/lib/domain/refunds';
import type { Id, Money } from '@/types/basics';
import type { Answers, Entry, EntryProblems } from '@/types/entry';
import type { Expense, ExpenseInput } from '@/types/expense';
import type { Category } from '@/types/lists';
import { FUND, type Person } from '@/types/people';
import type { Trip } from '@/types/trip';

/** The prices that Save would store. None while the amount or the currency is wanting. */
export function readPrices(answers: Answers): { prices: Money[]; problems: EntryProblems } {
  const { currency, typedAmount, prices } = answers;
  if (answers.keepsAllPrices) {
    const problem = prices.map((price) => decimalsProblem(price.amount, price.currency)).find(Boolean);
    return problem ? { prices: [], problems: { amount: problem } } : { prices, problems: {} };
  }
  if (currency === null) return { prices: [], problems: { currency: 'Choose a currency.' } };
  const { amount, problem } = readAmount(typedAmount, currency);
  if (amount === undefined) return { prices: [], problems: { amount: problem } };
  return { prices: [{ amount, currency }], problems: {} };
}

export const problemsOf = (answers: Answers): EntryProblems => ({
  ...readPrices(answers).problems,
  ...(answers.paymentMethodId === null && { payment: 'Choose how it was paid.' }),
  ...(answers.categoryId === null && { category: 'Choose a category.' }),
});

export interface Surroundings {
  trip: Trip;
  people: Person[];
  categories: Category[];
}

/** One expense a price, or none while the entry has problems. `refunded` gives what a refund left unsaid. */
export function expensesOf(
  entry: Entry,
  { trip, people, categories }: Surroundings,
  refunded?: Expense,
): ExpenseInput[] {
  const { heard, answers } = entry;
  const { paymentMethodId, sharedBy, payerId } = answers;
  const category = categories.find(({ id }) => id === answers.categoryId);
  if (!category || paymentMethodId === null) return [];
  const namedPayer = payerId !== null || isAsked(heard.payer) ? payerId : undefined;
  const usual = refunded ? refundOf(refunded) : defaultSharing(trip, people, heard.day, namedPayer);
  const namesSharers = sharedBy !== null || isAsked(heard.sharedBy);
  // Where the sheet asked and showed nobody chosen, that is the answer.
  const rest = {
    country: countryOn(heard.day, entry.moment, entry.country),
    ...usual,
    ...answers.meaning,
    ...moveToDay(entry.moment, heard.day),
    item: refunded?.item ?? heard.item ?? category.name,
    note: heard.note,
    categoryId: category.id,
    paymentMethodId,
    lat: null,
    lng: null,
    placeName: null,
    payerId: namedPayer === undefined ? usual.payerId : namedPayer,
    ...(namesSharers && { shares: equalShares(sharedBy ?? []), splitMode: 'equal' as const }),
  };
  return readPrices(answers).prices.map((price) => ({ ...rest, ...price }));
}

export const expenseIdOf = (entry: Entry, index: number): Id => (index === 0 ? entry.id : `${entry.id}.${index}`);

/** The answers that the trip remembers, so that they are asked once. */
export function habitsOf({ heard, answers }: Entry, trip: Trip): Partial<Trip> {
  const { payerId, paymentMethodId, makesPaymentUsual } = answers;
  const meaning = payerId === FUND ? 'fund' : payerId !== null && payerId === trip.mePersonId ? 'me' : null;
  return {
    ...(makesPaymentUsual && { usualPaymentMethodId: paymentMethodId }),
    ...(heard.asksWhatIPaidMeans && meaning && { iPaidMeans: meaning }),
  };
}
