import Big from 'big.js';
import { ALTERNATIVES } from '@/lib/constants/vocabulary/clauses';
import { CONJUNCTIONS } from '@/lib/constants/vocabulary/grammar';
import { PEOPLE_WORDS } from '@/lib/constants/vocabulary/people';
import { sumOf } from '@/lib/domain/money/decimal';
import type { CurrencyCode } from '@/types/basics';
import type { ExpenseReading, ParseContext, ParseResult } from '@/types/parse';
import { readExpense, type ExpenseSentence } from './expense';
import { defaultCurrency, withDefaultCurrency } from './money/currency';
import { Roster } from './people/names';
import { doubted, isAsked, sure, unique } from './reading';
import { Sentence } from './text/sentence';
import type { Span } from './text/tokens';

type Clause = ParseResult['several'][number];

const MOST_EXPENSES = 12;

/** Where the clause of the next price starts. An item stands on the same side of each price. */
function cutBetween(roster: Roster, { start, end }: Span, isItemFirst: boolean): number {
  const { sentence } = roster;
  const places = Array.from({ length: end - start + 1 }, (_, offset) => start + offset);
  const breaks = places.filter(
    (at) => !sentence.runsOn(at) || (sentence.role(at) !== 'people' && sentence.at(CONJUNCTIONS, at)),
  );
  if (!isItemFirst) return breaks[breaks.length - 1] ?? end;
  const isNaming = (at: number) => (sentence.isFree(at) || sentence.role(at) === 'aside') && !sentence.isGlue(at);
  const item = places.find((at) => at < end && at >= (breaks.find((each) => each < end) ?? 0) && isNaming(at));
  return (
    breaks.filter((at) => at <= (item ?? end)).pop() ??
    item ??
    places.find((at) => sentence.role(at) !== 'payment') ??
    end
  );
}

function clausesAround(roster: Roster, prices: Span[]): Sentence[] {
  const { sentence } = roster;
  const isItemFirst = sentence.hasContent({ start: 0, end: prices[0]?.start ?? 0 });
  const cuts = prices
    .slice(1)
    .map(({ start: end }, index) =>
      cutBetween(roster, { start: Math.min(end, prices[index]?.end ?? 0), end }, isItemFirst),
    );
  return [0, ...cuts].map((start, index) => new Sentence(sentence.tokens.slice(start, cuts[index])));
}

/** What a clause leaves unsaid is what the sentence says once: "pizza 14 and salad 9 euros, card". */
function completed(own: Clause, all: Clause[], usual: CurrencyCode): Clause {
  const from = (field: ExpenseReading['spoken'][number]) =>
    [own, ...all].find(({ spoken }) => spoken.includes(field)) ?? own;
  const { item, isItemUnclear, category } = from('item');
  const { day, date } = from('date');
  const { currency } = from('currency');
  const { payer, asksWhatIPaidMeans } = from('payer');
  const { sharedBy } = from('sharedBy');
  // "Taxi 12 and a museum ticket 8 for Ana" may or may not mean her for both.
  const people = { sharedBy: sharedBy === own.sharedBy ? sharedBy : doubted(sharedBy), payer, asksWhatIPaidMeans };
  return {
    ...own,
    ...people,
    // "Visa 30 dollars and taxi 300", where the taxi took baht.
    currency: currency === own.currency || currency.value === usual ? currency : doubted(currency, usual),
    payment: from('payment').payment,
    item,
    isItemUnclear,
    category,
    day,
    date,
  };
}

/** "Ben had 30", "30 for Ben", "mine was 50". */
function eaterIn(clause: Sentence, context: ParseContext) {
  const roster = new Roster(new Sentence(clause), context);
  const names = roster.sentence.scan((index) => roster.nameAt(index) ?? roster.ownerAt(index));
  if (names.length === 0 && clause.mayHave(PEOPLE_WORDS.mine)) return context.mePersonId;
  return names.length === 1 && names[0]?.ids.length === 1 ? names[0].ids[0] : null;
}

const addsUp = (total: ExpenseReading, parts: ExpenseReading[]) =>
  parts.length > 1 && new Big(total.amount.value ?? 0).eq(sumOf(parts.map(({ amount }) => amount.value ?? '0')));

/** A sentence with several prices: expenses of their own, or a total with who paid or had each part. */
export function readSeveral(
  sentence: Sentence,
  { reading: whole, prices }: ExpenseSentence,
  context: ParseContext,
): Partial<ParseResult> | null {
  if (prices.length < 2 || prices.length > MOST_EXPENSES) return null;
  const clauses = clausesAround(new Roster(sentence, context), prices);
  // "Eight fifty" depends on the currency, which another clause may give.
  const said = whole.spoken.includes('currency') && whole.currency.value;
  const readings = clauses.map((clause) => ({
    ...readExpense(clause, said ? withDefaultCurrency(context, said) : context).reading,
    transcript: clause.textOf({ start: clause.at(CONJUNCTIONS, 0), end: clause.length }),
  }));
  const [first, ...rest] = readings.map((own) => completed(own, readings, defaultCurrency(whole.day, context)));
  const isOneExpense =
    clauses.slice(1).some((clause) => clause.at(ALTERNATIVES, 0)) ||
    readings.some(({ amount, isItemUnclear }) => amount.value === null || isItemUnclear);
  const currencies = unique(readings.flatMap(({ currency }) => currency.value ?? []));
  if (!first || isOneExpense)
    return currencies.length > 1 ? { currency: doubted(whole.currency, ...currencies) } : null;
  const isTotal = addsUp(first, rest) && readings.slice(1).every(({ category }) => isAsked(category));
  if (!isTotal) return { ...first, amount: doubted(first.amount, ...whole.amount.options), several: [first, ...rest] };

  const total = { ...first, ...readings[0], payment: first.payment };
  if (readings.slice(1).every(({ spoken }) => spoken.includes('payer') || spoken.includes('payment'))) {
    const several = rest.map((part) => ({ ...part, item: total.item, category: total.category }));
    return { ...total, amount: doubted(total.amount), payment: whole.payment, payer: whole.payer, several };
  }
  const eaters = clauses.slice(1).flatMap((clause) => eaterIn(clause, context) ?? []);
  if (new Set(eaters).size < rest.length) return { item: total.item, category: total.category };
  const parts = Object.fromEntries(eaters.map((id, index) => [id, rest[index]?.amount.value ?? '0']));
  return { ...total, payer: first.payer, sharedBy: sure(eaters), parts };
}
