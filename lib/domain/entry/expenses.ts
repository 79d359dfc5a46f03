import { countryOn } from '@/lib/domain/country';
import { addDays, countDays, momentOn, moveToDay } from '@/lib/domain/days';
import { refundOf } from '@/lib/domain/expenses/refunds';
import { isAsked } from '@/lib/domain/parse/reading';
import { defaultSharing, equalShares } from '@/lib/domain/presence';
import { followDay } from '@/lib/domain/sharing/everyone';
import { isSharedByExactly, leftToAssign, type Split } from '@/lib/domain/sharing/split';
import type { Day, Id, Moment } from '@/types/basics';
import type { Answers, Entry } from '@/types/entry';
import type { Expense, ExpenseInput } from '@/types/expense';
import type { Category } from '@/types/lists';
import type { ExpenseReading } from '@/types/parse';
import { FUND, type Person } from '@/types/people';
import type { Trip } from '@/types/trip';
import { answersOfEach, withAnswers } from './answers';
import { priceOf } from './problems';

export interface Surroundings {
  trip: Trip;
  people: Person[];
  categories: Category[];
}

/** A spoken time counts once it has passed. */
function momentOf(said: Moment, day: Day, time: string | null): Moment {
  const spoken = time && momentOn(day, time, said.utcOffset);
  return spoken && spoken.occurredAt <= said.occurredAt ? spoken : moveToDay(said, day);
}

/** Nights that start on the day paid move with it. Paid before the trip, they are nights still to come. */
function spreadOf({ spread, day: heardDay }: ExpenseReading, day: Day, trip: Trip): Expense['spread'] {
  if (spread?.from !== heardDay) return spread;
  return day < trip.startDate ? null : { from: day, to: addDays(day, countDays(spread.from, spread.to) - 1) };
}

/** Spoken parts hold for the people they were said of, and are exact while they add up. */
function splitOf({ parts }: ExpenseReading, answers: Answers): Split {
  const sharers = answers.sharedBy ?? [];
  if (!parts || !isSharedByExactly(parts, sharers)) return { shares: equalShares(sharers), splitMode: 'equal' };
  return {
    shares: parts,
    splitMode: leftToAssign(parts, priceOf(answers)?.amount ?? '0') === '0' ? 'amounts' : 'weights',
  };
}

/** What Save would store, with a blank for each answer that is wanting. `refunded` gives what a refund left unsaid. */
export function expensesOf(
  entry: Entry,
  { trip, people, categories }: Surroundings,
  refunded?: Expense,
): ExpenseInput[] {
  const kind = entry.heard.intent.value === 'refund' ? 'refund' : 'expense';
  return answersOfEach(entry).map(({ heard, answers }) => {
    const { sharedBy, payerId } = answers;
    const day = answers.day ?? heard.day;
    const namedPayer = payerId !== null || isAsked(heard.payer) ? payerId : undefined;
    const usual = refunded ? refundOf(refunded) : defaultSharing(trip, people, day, namedPayer);
    return {
      country: countryOn(day, entry.moment, entry.country),
      ...usual,
      kind,
      ...(heard.isPersonal && { isPersonal: true }),
      ...momentOf(entry.moment, day, heard.time),
      spread: spreadOf(heard, day, trip),
      item: refunded?.item ?? answers.item ?? categories.find(({ id }) => id === answers.categoryId)?.name ?? '',
      note: heard.note,
      ...(priceOf(answers) ?? { amount: '', currency: answers.currency ?? trip.homeCurrency }),
      categoryId: answers.categoryId ?? '',
      paymentMethodId: answers.paymentMethodId ?? '',
      lat: null,
      lng: null,
      placeName: null,
      payerId: namedPayer === undefined ? usual.payerId : namedPayer,
      // Where the sheet asked and showed nobody chosen, that is the answer.
      ...((sharedBy !== null || isAsked(heard.sharedBy)) && splitOf(heard, answers)),
    };
  });
}

/** Sharers who were everyone on the day heard become everyone on the day chosen. */
export function withDay(entry: Entry, day: Day, { trip, people }: Surroundings): Entry {
  const { sharedBy, day: before } = entry.answers;
  const sharing = { payerId: null, shares: equalShares(sharedBy ?? []), splitMode: 'equal' } as const;
  const { shares } = followDay(sharing, trip, people, before ?? entry.heard.day, day);
  return withAnswers(entry, { day, sharedBy: sharedBy && Object.keys(shares) });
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
