import { ARTICLES } from '@/lib/constants/vocabulary/grammar';
import { DOUBTS, LARGEST_PARTY, MARKS, SUMS, WORDLIKE_FIGURES } from '@/lib/constants/vocabulary/numbers';
import { ANY_CORRECTION } from '../text/corrections';
import type { Sentence } from '../text/sentence';
import { countsSomething, isWhole, isYear, questioned } from './numerals';
import type { Quantity } from './quantities';

export interface SortedNumbers {
  /** Every number that is, or may be, a price. */
  prices: Quantity[];
  /** How many of the item: "3 tickets", "for 4 nights". */
  counts: Quantity[];
}

type NumberRole = 'price' | 'count' | 'name';

/** Dictation drops plural endings, so up to this many "2 coffee" is a count. */
const FEW = 10;
/** How many numbers on each side are weighed, so that a sentence of hundreds takes linear time. */
const NEIGHBOURS = 4;
const LAST_HOUR = 24;
const LAST_MINUTE = 59;
/** Of a gate, a line or a size. */
const LARGEST_LABEL = 999;

const isFew = ({ value }: Quantity) => isWhole(value) && value.lte(FEW);
const isTheWordOne = ({ value, isSpelled }: Quantity) => isSpelled && value.eq(1);

/** "At 7", "7:30 pm". */
function isTime(sentence: Sentence, { start, end, value, form }: Quantity): boolean {
  const fitsAClock = value.round(0, 0).lte(LAST_HOUR) && (form !== 'plain' || value.mod(1).times(100).lte(LAST_MINUTE));
  return fitsAClock && (sentence.next(MARKS.timeAfter, end) > 0 || sentence.directlyAfter(MARKS.timeBefore, start));
}

/** "A4", "3-day", "9/11 museum". */
function isPartOfAWord(sentence: Sentence, { start, end, form }: Quantity): boolean {
  const touches = (gapAt: number, word: number) =>
    ['none', 'hyphen'].includes(sentence.gap(gapAt)) && sentence.isContent(word) && !sentence.at(SUMS.times, word);
  return touches(start, start - 1) || touches(end, end) || (form === 'code' && sentence.continuesAt(end));
}

/** "Gate 5" and "size 42", but not "zip line 40". */
const isLabel = (sentence: Sentence, { start, value }: Quantity) =>
  isWhole(value) &&
  !sentence.isInName(start - 1) &&
  (sentence.directlyAfter(MARKS.codeBefore, start) ||
    (value.lte(LARGEST_LABEL) && sentence.directlyAfter(MARKS.labelBefore, start)));

/** "Plus 5", "5 tip", "5 each", the 15 of "15 or 16". */
function isInASum(sentence: Sentence, { start, end }: Quantity, others: Quantity[]): boolean {
  const opensARange = sentence.at(DOUBTS.range, end) > 0 && others.some((other) => other.start === end + 1);
  const isOperand = sentence.before(SUMS.plus, start) > 0 || sentence.before(SUMS.minus, start) > 0;
  return opensARange || isOperand || sentence.at(SUMS.each, end) > 0 || sentence.next(SUMS.extras, end) > 0;
}

/** "Dinner for 4", but not "3 beers for 12". */
function isParty(sentence: Sentence, { start, value }: Quantity, others: Quantity[]): boolean {
  const isPrice = (other: Quantity) =>
    other.currency || (other.value.gt(value) && !countsSomething(sentence, other.end));
  const isOwnPurchase = sentence
    .findAll(SUMS.another)
    .some((and) => and.end < start && others.some(({ end }) => end <= and.start));
  return (
    sentence.before(MARKS.partyBefore, start) > 0 && value.lte(LARGEST_PARTY) && others.some(isPrice) && !isOwnPurchase
  );
}

/** Followed by a thing, and placed as a count is. */
function isCount(sentence: Sentence, number: Quantity, others: Quantity[]): boolean {
  const { start, end, value } = number;
  const carrier = others.find(({ currency }) => currency);
  if (!sentence.continuesAt(end)) return false;
  const followsAThing = sentence.runsOn(start) && sentence.isContent(start - 1);
  if (countsSomething(sentence, end)) {
    // "Pizza 14 drinks 9" is two prices, where "2 beers 3 cokes" is two counts.
    const continuesAList = others.some((other) => other.end === start - 1 && !other.currency);
    // Dictation spells a small count and writes a price in figures: "Starbucks two lattes 9.50".
    const isSpelledCount = number.isSpelled && isFew(number) && others.some((other) => !other.isSpelled);
    return !followsAThing || continuesAList || isSpelledCount || (carrier !== undefined && value.lt(carrier.value));
  }
  if (followsAThing) return false;
  if (value.eq(1)) return true;
  if (carrier) return start < carrier.start && (isFew(number) || value.lt(carrier.value));
  return isFew(number) && others.every((other) => other.start > start && !sentence.continuesAt(other.end));
}

/** "Bus 42 2 euros" and "iPhone 15 case 20 euros", but not "pizza 14 salad 9 euros". */
function endsAName(sentence: Sentence, { start, end, isSpelled }: Quantity, carrier: Quantity): boolean {
  if (!sentence.runsOn(start) || !sentence.isContent(start - 1)) return false;
  if (sentence.before(MARKS.numberedThings, start)) return true;
  const [before, after] = [sentence.keyword(start - 1)?.value, sentence.keyword(end)?.value];
  const listsPurchases = before?.range === 'meal' || (before?.strength === 'head' && after?.strength === 'head');
  return (
    start < carrier.start &&
    (carrier.start === end ? !(isSpelled && carrier.isSpelled) : sentence.continuesAt(end)) &&
    !listsPurchases
  );
}

/** A number with no currency and no mark, in a sentence that has other numbers. When in doubt it is a price. */
function roleAmong(sentence: Sentence, number: Quantity, others: Quantity[]): NumberRole {
  const { start, end, value, form } = number;
  const carrier = others.find(({ currency }) => currency);
  if (form === 'code' || (form === 'clock' && (carrier || sentence.continuesAt(end)))) return 'name';
  // "Taxi 2 the airport 35 euros".
  if (carrier && sentence.at(WORDLIKE_FIGURES, start) && sentence.next(ARTICLES, end)) return 'name';
  if (carrier && isYear(sentence, start)) return 'name';
  if (!isWhole(value) || isInASum(sentence, number, others) || sentence.at(ANY_CORRECTION, end)) return 'price';
  const isFactor =
    sentence.before(SUMS.times, start) > 0 && !others.some((other) => other.end === start - 1 && !other.currency);
  if (
    isFactor ||
    sentence.at(SUMS.times, end) ||
    isParty(sentence, number, others) ||
    isCount(sentence, number, others)
  )
    return 'count';
  return isTheWordOne(number) || (carrier && endsAName(sentence, number, carrier)) ? 'name' : 'price';
}

/** The only number is the price, but a question when it reads as a count too: "2 coffee", "dinner for 4". */
function asOnlyNumber(sentence: Sentence, number: Quantity): Quantity {
  const { start, end, value, form } = number;
  const mayBeNoPrice =
    isTheWordOne(number) ||
    isLabel(sentence, number) ||
    sentence.before(SUMS.times, start) > 0 ||
    (sentence.directlyAfter(MARKS.nameBefore, start) && sentence.continuesAt(end)) ||
    (isWhole(value) && countsSomething(sentence, end)) ||
    (isFew(number) && sentence.before(MARKS.partyBefore, start) > 0) ||
    ((isFew(number) || form === 'clock') && sentence.continuesAt(end));
  return mayBeNoPrice ? questioned(number) : number;
}

/** "2 pounds of apples" and "bus N7" are no prices when the sentence has a surer one. */
function withoutFalseCurrencies(sentence: Sentence, quantities: Quantity[]): Quantity[] {
  const isShaky = ({ currency, end }: Quantity) => {
    const isMeasure = sentence.continuesAt(end) || sentence.next(MARKS.measureAfter, end) > 0;
    const isWeak = currency?.certainty === 'guess' || (currency?.certainty === 'everyday' && isMeasure);
    return isWeak && !sentence.at(ANY_CORRECTION, end) && !sentence.at(SUMS.another, end);
  };
  const hasSurePrice = quantities.some((quantity) => quantity.currency && !isShaky(quantity));
  const isWeight = ({ end, value }: Quantity, next: Quantity | undefined) =>
    sentence.next(MARKS.measureAfter, end) > 0 && next?.value.gt(value);
  return quantities.filter((it, index) => !isShaky(it) || !(hasSurePrice || isWeight(it, quantities[index + 1])));
}

/** The role that the words around a number plainly give it. */
function markedRole(sentence: Sentence, number: Quantity, isOnly: boolean): NumberRole | null {
  const { start, end, currency } = number;
  if (!isOnly && sentence.before(MARKS.includedBefore, start) && !sentence.before(SUMS.plus, start)) return 'name';
  if (currency) return null;
  if (sentence.at(SUMS.percent, end)) return 'name';
  if (sentence.next(MARKS.unitAfter, end) && !(isOnly && sentence.isInName(end))) return 'count';
  if (isOnly && isFew(number) && !sentence.isContent(start - 1) && countsSomething(sentence, end)) return 'count';
  return isTime(sentence, number) || isPartOfAWord(sentence, number) || (!isOnly && isLabel(sentence, number))
    ? 'name'
    : null;
}

export function sortNumbers(sentence: Sentence, found: Quantity[]): SortedNumbers {
  if (found.length === 1 && found[0]?.currency) return { prices: found, counts: [] };
  const numbers = withoutFalseCurrencies(sentence, found);
  const roles = new Map(numbers.map((number) => [number, markedRole(sentence, number, found.length === 1)]));
  const open = numbers.filter((number) => roles.get(number) === null);
  open.forEach((number, index) => {
    const others = open
      .slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1)
      .filter((other) => other !== number);
    roles.set(number, number.currency || others.length === 0 ? 'price' : roleAmong(sentence, number, others));
  });
  const counts = numbers.filter((number) => roles.get(number) === 'count');
  const countStarts = new Set(counts.map(({ start }) => start));
  // A number that is corrected into a count was a count: "2, no, 3 coffees".
  const isRecounted = ({ end, currency }: Quantity) =>
    !currency && sentence.at(ANY_CORRECTION, end) > 0 && countStarts.has(sentence.skip(ANY_CORRECTION, end));
  const prices = open.filter((number) => roles.get(number) === 'price' && !isRecounted(number));
  return {
    prices: prices.map((price) => (open.length === 1 && !price.currency ? asOnlyNumber(sentence, price) : price)),
    counts,
  };
}
