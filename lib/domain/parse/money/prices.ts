import type Big from 'big.js';
import { BUYING_VERBS } from '@/lib/constants/vocabulary/grammar';
import { DOUBTS, MARKS, ONE } from '@/lib/constants/vocabulary/numbers';
import type { ParseContext } from '@/types/parse';
import { afterCorrections } from '../text/corrections';
import type { Sentence } from '../text/sentence';
import { currencyWordAt, type CurrencyWord } from './currencyWords';
import { findCurrency } from './looseCurrency';
import { sortNumbers, type SortedNumbers } from './numberRoles';
import { isWhole, questioned } from './numerals';
import { findQuantities, homophones, type Quantity } from './quantities';

export interface Prices extends SortedNumbers {
  currency: CurrencyWord | null;
  /** Money that is no price: "including 5 euros tip". */
  asides?: Quantity[];
  /** Those that the speaker took back. */
  retracted?: Quantity[];
}

/** "Twenty for euros" is one number. */
function joinHomophones(quantities: Quantity[]): Quantity[] {
  const joined: Quantity[] = [];
  for (const ones of quantities) {
    const tens = joined[joined.length - 1];
    const isTail =
      tens?.end === ones.start && !tens.currency && tens.value.mod(10).eq(0) && ones.doubt && ones.value.lt(10);
    if (isTail) joined.pop();
    joined.push(
      isTail ? questioned({ ...ones, start: tens.start, value: tens.value.plus(ones.value) }, tens.value) : ones,
    );
  }
  return joined;
}

/** "To fifty", "for a hundred" and "thirty ate" may each have lost a digit to dictation. */
function withLostDigit(sentence: Sentence, price: Quantity): Quantity {
  const { start, end, value, currency } = price;
  const last = !currency && sentence.isFree(end) && sentence.runsOn(end) ? sentence.match(homophones(), end) : null;
  if (
    last &&
    value.mod(10).eq(0) &&
    !sentence.isFree(last.end) &&
    sentence.role(last.end) !== 'day' &&
    sentence.role(last.end) !== 'people'
  )
    return questioned(price, value.plus(last.value));
  const digit = sentence.isFree(start - 1) && sentence.runsOn(start) ? sentence.match(homophones(), start - 1) : null;
  if (!digit || currency?.start === start) return price;
  // Dictation would have written "450" had it heard a digit before a figure.
  const isBare = price.isSpelled && !currencyWordAt(sentence, start - 2) && !sentence.mayHave(BUYING_VERBS);
  if (sentence.at(DOUBTS.unfinished, isBare ? start + sentence.at(ONE, start) : start))
    return questioned(price, value.times(digit.value));
  const isGrammar =
    sentence.before(DOUBTS.priceLeadIn, start) > (isBare ? 1 : 0) || sentence.keyword(start - 1) !== undefined;
  return !isGrammar && isWhole(value) && value.gte(10) && value.lt(100)
    ? questioned(price, value.div(100).plus(digit.value))
    : price;
}

/** "It pounds twenty five" and "cafour hundred" each had a number first. */
function hasLostItsStart(sentence: Sentence, { start, currency, value, isSpelled }: Quantity): boolean {
  if (!isSpelled || start === 0 || !sentence.runsOn(start) || sentence.keyword(start - 1)) return false;
  if (currency?.start === start) return sentence.isPlural(currency.end - 1) && value.lt(100);
  return (
    sentence.at(DOUBTS.unfinished, start) > 0 && sentence.isUnknown(start - 1) && !sentence.isCapitalised(start - 1)
  );
}

/** A minus, a vague word or the rest of a number beside a price makes it a question. */
function withQualifiers(sentence: Sentence, price: Quantity): Quantity {
  const { start, end, currency } = price;
  const hasMinusSign =
    sentence.gap(start) === 'dash' || (sentence.tokens[start]?.kind === 'sign' && sentence.gap(start + 1) === 'hyphen');
  // "1e3", and "2 pounds of apples".
  const mayBeNoPrice =
    hasLostItsStart(sentence, price) ||
    (sentence.gap(start) === 'none' && sentence.gap(start - 1) === 'none') ||
    (currency?.certainty === 'everyday' && sentence.next(MARKS.measureAfter, end) > 0);
  const before =
    sentence.runsOn(start) && !sentence.isInName(start - 1) && sentence.before(DOUBTS.priceLeadIn, start) < 2
      ? sentence.before(DOUBTS.unsureBefore, start)
      : 0;
  const after = sentence.isFree(end)
    ? sentence.next(DOUBTS.unsureAfter, end) || sentence.next(DOUBTS.unfinished, end)
    : 0;
  return hasMinusSign || mayBeNoPrice || before || after
    ? questioned({ ...price, start: start - before, end: end + after })
    : price;
}

/** The price if only a part was said again: "50 thousand, no, 60", "two hundred, no, three", "3.50, no, 80". */
function partlyCorrected({ value: old, isSpelled }: Quantity, part: Big): Big | null {
  if (old.gte(1000) && old.mod(1000).eq(0)) return part.lt(old.div(100)) ? part.times(1000) : null;
  if (!isWhole(part) || part.gte(100)) return null;
  if (old.mod(100).eq(0)) return part.lt(old.div(20)) ? part.times(100) : null;
  if (!isWhole(old)) return part.gte(10) && part.gt(old.times(2)) ? old.round(0, 0).plus(part.div(100)) : null;
  return isSpelled && old.gt(100) ? old.minus(old.mod(100)).plus(part) : null;
}

/** "15 euros, no, 16" keeps its currency. In "240 for 2 nights, no, 3" the nearer number may be the corrected one. */
function corrected(old: Quantity, price: Quantity, numbers: Quantity[]): Quantity {
  const kept = { ...price, currency: price.currency ?? old.currency };
  const hasNearer = !price.currency && numbers.some(({ start, end }) => start >= old.end && end <= price.start);
  if (hasNearer) return questioned({ ...kept, value: old.value, form: old.form }, price.value);
  const rival = partlyCorrected(old, price.value);
  return rival ? questioned(kept, rival) : kept;
}

/** Finds the prices that stand after corrections, and claims their words. */
export function findPrices(sentence: Sentence, context: ParseContext): Prices {
  const quantities = joinHomophones(findQuantities(sentence, context));
  const { prices: candidates, counts } = sortNumbers(sentence, quantities);
  const said = candidates.map((price) => withQualifiers(sentence, withLostDigit(sentence, price)));
  for (const quantity of quantities) if (quantity.currency) sentence.claim(quantity, 'detail');
  for (const price of said) sentence.claim(price, 'price');
  const prices = afterCorrections(sentence, said, (old, price) => corrected(old, price, quantities));
  const currency = findCurrency(sentence, prices, context);
  const retracted = said.filter(({ start }) => !prices.some((price) => price.start === start));
  return {
    prices,
    counts,
    currency,
    retracted,
    asides: quantities.filter(({ start }) => sentence.role(start) === 'detail'),
  };
}
