import { MARKS, SUMS } from '@/lib/constants/vocabulary/numbers';
import { ANY_CORRECTION } from '../text/corrections';
import type { Sentence } from '../text/sentence';
import { countsSomething, isWhole } from './numerals';
import type { Quantity } from './quantities';

export interface SortedNumbers {
  /** Every number that is, or may be, a price. */
  prices: Quantity[];
  /** How many of the item: "3 tickets", "for 4 nights". */
  counts: Quantity[];
}

type NumberRole = 'price' | 'count' | 'name';

const LARGEST_COUNT_OF_A_SINGULAR = 10;
const LARGEST_PARTY = 30;

/** Marked as a time, a label or a part of a word. */
function isName(sentence: Sentence, { start, end, value, form }: Quantity): boolean {
  const touches = (index: number, neighbour: number) =>
    ['none', 'hyphen'].includes(sentence.gap(index)) &&
    sentence.isContent(neighbour) &&
    !sentence.at(SUMS.times, neighbour);
  const isHour = value.lt(25) && (isWhole(value) || form !== 'plain' || value.mod(1).lt(0.6));
  const runsOn = sentence.gap(start) !== 'pause';
  return (
    touches(start, start - 1) ||
    touches(end, end) ||
    (form === 'code' && sentence.continuesAt(end)) ||
    (isHour && (sentence.next(MARKS.timeAfter, end) > 0 || (runsOn && sentence.before(MARKS.timeBefore, start) > 0))) ||
    (runsOn &&
      isWhole(value) &&
      value.lt(1000) &&
      sentence.before(MARKS.labelBefore, start) > 0 &&
      !endsAName(sentence, start))
  );
}

/** The label word closes the name of a thing, so the number is its price: "zip line 40", "beach day 25". */
const endsAName = (sentence: Sentence, start: number) => sentence.isInName(start - 1);

/** A number with no currency, in a sentence that has another number. */
function roleBeside(sentence: Sentence, number: Quantity, others: Quantity[]): NumberRole {
  const { start, end, value, form } = number;
  const carrier = others.find(({ currency }) => currency);
  const follows = (index: number) => others.some((other) => other.start === index);
  if (form === 'code' || (form === 'clock' && (carrier || sentence.continuesAt(end)))) return 'name';
  if (!isWhole(value)) return 'price';
  const isArithmetic =
    sentence.before(SUMS.plus, start) || sentence.at(SUMS.each, end) || sentence.before(SUMS.minus, start);
  if (isArithmetic || (sentence.at(SUMS.range, end) && follows(end + 1))) return 'price';
  if (
    sentence.at(SUMS.times, end) ||
    (sentence.before(SUMS.times, start) && !others.some((other) => other.start === start - 2))
  )
    return 'count';
  if (
    sentence.before(MARKS.partyBefore, start) &&
    value.lte(LARGEST_PARTY) &&
    others.some((other) => other.currency || other.value.gt(value)) &&
    !isForAThing(sentence, number, others)
  )
    return 'count';
  const followsThing = sentence.gap(start) !== 'pause' && sentence.isContent(start - 1);
  if (sentence.continuesAt(end) && !sentence.at(ANY_CORRECTION, end)) {
    const isPlural = countsSomething(sentence, end);
    if (!followsThing)
      return isPlural ||
        value.lte(LARGEST_COUNT_OF_A_SINGULAR) ||
        (carrier && start < carrier.start && value.lt(carrier.value))
        ? 'count'
        : 'price';
    if (carrier && isPlural && value.lt(carrier.value)) return 'count';
  }
  if (number.isSpelled && value.eq(1) && !sentence.at(ANY_CORRECTION, end)) return 'name';
  if (!carrier || !followsThing || sentence.at(ANY_CORRECTION, end)) return 'price';
  if (sentence.before(MARKS.numberedThings, start)) return 'name';
  // "iPhone 15 case", unlike "pizza 14 salad 9 euros" or a number left over after the price.
  const leadsToPrice = start < carrier.start && (sentence.continuesAt(end) || carrier.start === end);
  return leadsToPrice && sentence.keyword(start - 1)?.value.range !== 'meal' && !listsPrices(sentence, number)
    ? 'name'
    : 'price';
}

/** The "for" follows a count, so it leads to the price: "3 beers for 12". */
const isForAThing = (sentence: Sentence, { start }: Quantity, others: Quantity[]) =>
  others.every((other) => !other.currency && other.start < start && countsSomething(sentence, other.end));

const listsPrices = (sentence: Sentence, { start, end }: Quantity) =>
  sentence.keyword(start - 1)?.value.strength === 'head' &&
  sentence.keyword(end)?.value.categoryId === sentence.keyword(start - 1)?.value.categoryId &&
  sentence.keyword(end)?.value.categoryId !== 'shopping';

/** The only number is the price, though it is asked for when it reads as a count too: "2 coffee", "dinner for 4". */
function alone(sentence: Sentence, number: Quantity): Quantity {
  const { start, end, value } = number;
  const isSmall = isWhole(value) && value.lte(LARGEST_COUNT_OF_A_SINGULAR);
  const mayCount =
    (isWhole(value) && countsSomething(sentence, end)) ||
    (isSmall && (sentence.continuesAt(end) || sentence.before(MARKS.partyBefore, start) > 0)) ||
    (number.form === 'clock' && sentence.continuesAt(end)) ||
    (number.isSpelled && value.eq(1));
  return mayCount ? { ...number, rivals: number.rivals ?? [] } : number;
}

/** "2 pounds of apples" and "bus N7" hold no currency when the sentence has a surer one. */
function withoutFalseCurrencies(sentence: Sentence, quantities: Quantity[]): Quantity[] {
  const isShaky = ({ currency, end }: Quantity) =>
    currency?.certainty === 'guess' ||
    (currency?.certainty === 'everyday' &&
      (sentence.continuesAt(end) || sentence.next('of', end) > 0) &&
      !sentence.at(ANY_CORRECTION, end));
  if (quantities.every((quantity) => !quantity.currency || isShaky(quantity))) return quantities;
  return quantities.filter(
    (quantity) =>
      !isShaky(quantity) ||
      sentence.at(ANY_CORRECTION, quantity.end) ||
      sentence.at(SUMS.plus, quantity.end) ||
      sentence.next('and', quantity.end),
  );
}

export function sortNumbers(sentence: Sentence, found: Quantity[]): SortedNumbers {
  const counts: Quantity[] = [];
  const open = withoutFalseCurrencies(sentence, found).filter((number) => {
    if (
      sentence.before(MARKS.includedBefore, number.start) &&
      found.length > 1 &&
      !sentence.before(SUMS.plus, number.start)
    )
      return false;
    if (number.currency) return true;
    if (sentence.next(MARKS.unitAfter, number.end) && !(sentence.isInName(number.end) && found.length === 1)) {
      if (!sentence.at(SUMS.percent, number.end)) counts.push(number);
      return false;
    }
    const isFewOfAThing =
      number.value.lte(LARGEST_COUNT_OF_A_SINGULAR) && isWhole(number.value) && !sentence.isContent(number.start - 1);
    if (found.length === 1 && isFewOfAThing && countsSomething(sentence, number.end)) return false;
    return !isName(sentence, number);
  });
  const prices = open.filter((number, index) => {
    if (number.currency || open.length === 1) return true;
    // A sentence of hundreds of numbers must not take quadratic time.
    const neighbours = open.slice(Math.max(0, index - 4), index + 5).filter((other) => other !== number);
    const role = roleBeside(sentence, number, neighbours);
    if (role === 'count') counts.push(number);
    return role === 'price';
  });
  // A number corrected into a count was a count: "2, no, 3 coffees".
  const isRecounted = ({ end, currency }: Quantity) =>
    !currency && counts.some(({ start }) => start > end && start === sentence.skip(ANY_CORRECTION, end));
  const [only] = prices;
  return {
    prices:
      only && open.length === 1 && !only.currency
        ? [alone(sentence, only)]
        : prices.filter((price) => !isRecounted(price)),
    counts,
  };
}
