import Big from 'big.js';
import { describeSpread, addDays, countDays, formatDayFrom, moveToDay } from '@/lib/domain/days';
import { Refusal } from '@/lib/domain/errors';
import { formatMoney } from '@/lib/domain/money/format';
import { describeGiven, fateOf, givenRateOf } from '@/lib/domain/rates/givenRate';
import { partyName } from '@/lib/domain/settlement/parties';
import { sharersInFull } from '@/lib/domain/sharing/describe';
import { everyoneIds, followDay } from '@/lib/domain/sharing/everyone';
import { splitProblem, withSharers } from '@/lib/domain/sharing/split';
import { equalShares } from '@/lib/domain/presence';
import type { Day, Decimal, Money } from '@/types/basics';
import type { Entry } from '@/types/entry';
import type { Expense, ExpenseChanges } from '@/types/expense';
import { FUND, type Sharing } from '@/types/people';
import type { Surroundings } from './expenses';
import { priceOf } from './problems';
import { nameIn, type Names } from './summary';

/** The amount as a change leaves it. A step must be in the old amount's own currency. */
export function changedMoney({ heard, answers }: Entry, old: Money): Money {
  const currency =
    (heard.spoken.includes('currency') || answers.currency !== heard.currency.value ? answers.currency : null) ??
    old.currency;
  const said = heard.spoken.includes('amount') ? priceOf(answers)?.amount : undefined;
  const step = heard.change?.step ?? 'to';
  if (said === undefined || step === 'to') return { amount: said ?? old.amount, currency };
  if (currency !== old.currency) throw new Refusal(`That one is in ${old.currency}. Say the difference in it too.`);
  const amount: Decimal = new Big(old.amount).plus(step === 'up' ? said : `-${said}`).toFixed();
  if (new Big(amount).lte(0)) throw new Refusal(`That would leave nothing of ${formatMoney(old.amount, currency)}.`);
  return { amount, currency };
}

function changedSharing(
  { heard, answers }: Entry,
  expense: Expense,
  day: Day,
  { trip, people }: Surroundings,
): Sharing {
  const payerId = heard.spoken.includes('payer') ? answers.payerId : expense.payerId;
  const [named, before] = [answers.sharedBy ?? [], Object.keys(expense.shares)];
  const { shares, splitMode } = expense;
  if (!heard.spoken.includes('sharedBy')) {
    // What the fund pays is everyone's unless someone is named.
    const isTeams = payerId === FUND && payerId !== expense.payerId && before.length === 0;
    const kept = { payerId, splitMode, shares: isTeams ? equalShares(everyoneIds(trip, people, day)) : shares };
    return followDay(kept, trip, people, expense.day, day);
  }
  const leaving = heard.change?.leaving;
  if (!leaving) {
    // "Everyone" is everyone on the expense's day, and not on the day of saying so.
    return followDay({ payerId, shares: equalShares(named), splitMode: 'equal' }, trip, people, heard.day, day);
  }
  const others = before.filter((id) => !named.includes(id) && !leaving.includes(id));
  return { payerId, ...withSharers(expense, [...others, ...named]) };
}

/** What a sentence changes in an expense. It refuses where only the expense's form can ask what else must change. */
export function changesOf(entry: Entry, expense: Expense, surroundings: Surroundings): ExpenseChanges {
  const { spoken, spread } = entry.heard;
  const { item, categoryId, paymentMethodId } = entry.answers;
  const day = (spoken.includes('date') && entry.answers.day) || expense.day;
  const from = expense.spread?.from ?? day;
  const money = changedMoney(entry, expense);
  const sharing = changedSharing(entry, expense, day, surroundings);
  const given = givenRateOf(expense);
  if (given && fateOf(given, money, expense.homeCurrency) !== 'holds') {
    throw new Refusal(`${describeGiven(given)}. Open the expense to change both.`);
  }
  const problem = splitProblem(sharing, money);
  if (problem) throw new Refusal('It is split in exact parts. Open the expense to change them too.');
  return {
    ...money,
    ...sharing,
    ...(day !== expense.day && moveToDay(expense, day)),
    ...(spoken.includes('spread') &&
      spread && { spread: { from, to: addDays(from, countDays(spread.from, spread.to) - 1) } }),
    ...(spoken.includes('item') && item && { item }),
    ...(spoken.includes('category') && categoryId && { categoryId }),
    ...(spoken.includes('payment') && paymentMethodId && { paymentMethodId }),
  };
}

function facetsOf(expense: Expense, { trip, people, categories, paymentMethods, today }: Names) {
  return [
    expense.item,
    formatMoney(expense.amount, expense.currency, trip.homeCurrency),
    nameIn(categories, expense.categoryId),
    nameIn(paymentMethods, expense.paymentMethodId),
    formatDayFrom(expense.day, today),
    describeSpread(expense.spread),
    expense.payerId ? `${partyName(expense.payerId, people)} paid` : 'No payer',
    sharersInFull(expense.shares, people) + (expense.splitMode === 'equal' ? '' : ', unevenly'),
  ];
}

/** "€15.00 → €16.00 · Card → Cash". Empty when the two read alike. */
export const describeDifferences = (before: unknown[], after: unknown[]): string =>
  before.flatMap((old, index) => (old === after[index] ? [] : `${old} → ${after[index]}`)).join(' · ');

export const describeChange = (before: Expense, after: Expense, names: Names): string =>
  describeDifferences(facetsOf(before, names), facetsOf(after, names));
