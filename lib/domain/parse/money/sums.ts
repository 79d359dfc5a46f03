import type Big from 'big.js';
import { ARTICLES, type Phrases } from '@/lib/constants/vocabulary/grammar';
import { MARKS, SUMS } from '@/lib/constants/vocabulary/numbers';
import type { Sentence } from '../text/sentence';
import { numeralAt } from './numerals';
import type { Prices } from './prices';
import type { Quantity } from './quantities';

/** Arithmetic that the speaker left undone. It works out the total from the values of the prices. */
export type Sum = (first: Big, others: Big[], sharers: number) => Big;

const ANY_SUM = Object.values(SUMS).join();

/** Where the words after a price resume, past its payment method. */
function after(sentence: Sentence, { end }: Quantity): number {
  let index = end;
  while (sentence.role(index) === 'payment' || sentence.role(index) === 'price') index++;
  return index;
}

const outsideNames = (sentence: Sentence, phrases: Phrases) =>
  sentence.findAll(phrases).filter(({ start }) => !sentence.isInName(start));

/** "3 tickets 12 euros each", "3 nights at 40", "2 times 350". */
function multiplication(sentence: Sentence, price: Quantity, { counts }: Prices): Sum | null {
  const next = after(sentence, price);
  const countsBefore = counts.filter(({ start, value }) => start < price.start && value.gt(1));
  // "4 beers 5 euros a beer".
  const isPerThing =
    countsBefore.length > 0 && sentence.next(SUMS.perThing, next) > 0 && sentence.continuesAt(next + 1);
  const each =
    sentence.isInName(next) || !sentence.isFree(next) ? 0 : sentence.at(SUMS.each, next) || (isPerThing ? 2 : 0);
  const hasSign =
    sentence.at(SUMS.times, next) > 0 ||
    counts.some(({ start, end }) => sentence.at(SUMS.times, end) > 0 && (start === next || end === price.start - 1));
  const isUnitPrice =
    countsBefore.length > 0 &&
    sentence.before(SUMS.unitPriceBefore, price.start) > 0 &&
    !sentence.before(SUMS.totalBefore, price.start);
  if (!each && !hasSign && !isUnitPrice && outsideNames(sentence, SUMS.eachAnywhere).length === 0) return null;
  sentence.claim({ start: next, end: next + each }, 'price');
  return (first, [factor], sharers) => {
    if (counts.length > 0) return counts.reduce((total, { value }) => total.times(value), first);
    return first.times(hasSign && factor ? factor : Math.max(1, sharers));
  };
}

/** "Plus 10%", "20% off". */
function percentage(sentence: Sentence, price: Quantity): Sum | null {
  const [sign] = sentence.findAll(SUMS.percent);
  const rate = sign && numeralAt(sentence, sign.start - 1);
  if (!sign || !rate) return null;
  const lead = sentence.skipBack(ARTICLES, rate.start);
  const isLess = sentence.at(SUMS.minus, sign.end) > 0 || sentence.before(SUMS.minus, lead) > 0;
  const isIncluded =
    sentence.before(MARKS.includedBefore, lead) > 0 ||
    sentence.at(MARKS.includedAfter, sentence.skip(SUMS.extras, sign.end)) > 0;
  if (isIncluded || (rate.start < price.start && !isLess)) return null;
  return (first) => first.plus(first.times(rate.value).div(isLess ? -100 : 100));
}

/** "40 euros plus 5 tip", "40 euros and a tip", "20 less 5". */
function addition(sentence: Sentence, price: Quantity, { prices }: Prices): Sum | null {
  const follows = (phrases: Phrases) => outsideNames(sentence, phrases).filter(({ start }) => start >= price.end);
  const applies = (phrases: Phrases) =>
    follows(phrases).some(({ start }) => prices.length > 1 || start === after(sentence, price));
  if (applies(SUMS.minus)) return (first, others) => others.reduce((total, other) => total.minus(other), first);
  const extras = follows(SUMS.extras);
  if (!applies(SUMS.plus) && !(extras.length > 0 && (prices.length > 1 || follows(SUMS.plus).length > 0))) return null;
  for (const words of [...extras, ...follows(SUMS.plus)]) sentence.claim(words, 'price');
  return (first, others) => others.reduce((total, other) => total.plus(other), first);
}

export function findSum(sentence: Sentence, found: Prices): Sum | null {
  const [price] = found.prices;
  if (!price || !sentence.mayHave(ANY_SUM)) return null;
  return multiplication(sentence, price, found) ?? percentage(sentence, price) ?? addition(sentence, price, found);
}
