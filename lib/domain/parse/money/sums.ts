import type Big from 'big.js';
import { ARTICLES } from '@/lib/constants/vocabulary/grammar';
import { SUMS } from '@/lib/constants/vocabulary/numbers';
import type { Sentence } from '../text/sentence';
import { numeralAt } from './numerals';
import type { Prices } from './prices';
import type { Quantity } from './quantities';

/** Arithmetic that the speaker left undone. It works out the total from the values of the prices. */
export type Sum = (first: Big, others: Big[], sharers: number) => Big;

/** Where the words after a price resume, past its payment method. */
function after(sentence: Sentence, { end }: Quantity): number {
  let index = end;
  while (sentence.role(index) === 'payment' || sentence.role(index) === 'price') index++;
  return index;
}

function multiplication(sentence: Sentence, price: Quantity, { counts }: Prices): Sum | null {
  const next = after(sentence, price);
  const each = sentence.isInName(next) ? 0 : sentence.at(SUMS.each, next);
  const isTimed =
    sentence.at(SUMS.times, next) > 0 ||
    (sentence.before(SUMS.times, price.start) > 0 && counts.some(({ end }) => end === price.start - 1));
  const isUnitPrice =
    counts.some(({ start, value }) => start < price.start && value.gt(1)) &&
    sentence.before(SUMS.unitPriceBefore, price.start) > 0;
  const isCountedAfter = counts.some(({ start, end }) => start === next && sentence.at(SUMS.times, end));
  const eachElsewhere = sentence
    .findAll('each, apiece, per')
    .some(
      ({ end }) => sentence.word(end) !== 'other' && sentence.word(end) !== 'cent' && sentence.word(end) !== 'diem',
    );
  if (sentence.findAll(SUMS.twice).length > 0) return (first) => first.times(2);
  if (!each && !isTimed && !isUnitPrice && !isCountedAfter && !eachElsewhere) return null;
  if (each) sentence.claim({ start: next, end: next + each + (sentence.word(next) === 'per' ? 1 : 0) }, 'price');
  return (first, others, sharers) => {
    if (counts.length > 0) return counts.reduce((total, { value }) => total.times(value), first);
    return first.times(isTimed && others[0] ? others[0] : Math.max(1, sharers));
  };
}

function percentage(sentence: Sentence, price: Quantity): Sum | null {
  const sign = sentence.findAll(SUMS.percent)[0];
  const rate = sign && numeralAt(sentence, sign.start - 1);
  if (!sign || !rate) return null;
  const lead = sentence.skipBack(ARTICLES, rate.start);
  const isLess = sentence.at(SUMS.minus, sign.end) > 0 || sentence.before(SUMS.minus, lead) > 0;
  if (rate.start < price.start && !isLess) return null;
  if (sentence.before('including, includes, incl', lead)) return null;
  return (first) => first.plus(first.times(rate.value).div(isLess ? -100 : 100));
}

function addition(sentence: Sentence, price: Quantity, { prices }: Prices): Sum | null {
  const second = prices[1];
  const between = (phrases: string) =>
    sentence
      .findAll(phrases)
      .some(
        ({ start }) => start >= price.end && !sentence.isInName(start) && (second || start === after(sentence, price)),
      );
  if (between(SUMS.minus)) return (first, others) => others.reduce((total, other) => total.minus(other), first);
  const addsTip = second && sentence.findAll('tip, tax, service, fee').some(({ start }) => start >= price.end);
  const addsLater = sentence.findAll('plus, +').some(({ start }) => start >= price.end);
  if (between(SUMS.plus) || addsTip || addsLater)
    return (first, others) => others.reduce((total, other) => total.plus(other), first);
  return null;
}

export function findSum(sentence: Sentence, found: Prices): Sum | null {
  const [price] = found.prices;
  if (!price) return null;
  const isShare =
    sentence.before(SUMS.divided, sentence.skipBack(ARTICLES, price.start)) ||
    sentence.at('divided by', after(sentence, price));
  return (
    multiplication(sentence, price, found) ??
    percentage(sentence, price) ??
    addition(sentence, price, found) ??
    (isShare ? (first) => first : null)
  );
}
