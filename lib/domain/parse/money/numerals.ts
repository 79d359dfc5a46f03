import Big from 'big.js';
import * as words from '@/lib/constants/vocabulary/numbers';
import { readNumber } from '@/lib/domain/money/readAmount';
import { numberTable } from '../text/phrases';
import type { Sentence } from '../text/sentence';
import type { Span } from '../text/tokens';
import { subunitTable } from './currencyTable';
import { currencyWordAt } from './currencyWords';

export interface Numeral extends Span {
  value: Big;
  /**
   * The forms whose value depends on the currency. A `pair` ("twelve fifty") and a `clock` ("12:50") hold 12.5,
   * `dotted` ("1.500") holds 1.5 and `grouped` ("1,500") holds 1500.
   * A `mil` ("5 mil") holds millions. A `code` ("9/11") has no value to trust.
   */
  form: 'plain' | 'pair' | 'clock' | 'dotted' | 'grouped' | 'mil' | 'code';
  isSpelled: boolean;
  /** Null when the value is sure. */
  doubt: Doubt | null;
}

/** The number must be asked for. `rivals` are what else it could mean, and there may be none. */
export interface Doubt {
  rivals: Big[];
}

export const inDoubt = (...rivals: Big[]): Doubt => ({ rivals });

/** Asked for, with any rivals that it had and these. */
export const questioned = <Read extends Numeral>(number: Read, ...rivals: Big[]): Read => ({
  ...number,
  doubt: inDoubt(...(number.doubt?.rivals ?? []), ...rivals),
});

/** In words: "2 large iced coffees". */
const LONGEST_COUNTED = 3;
const MOST_DECIMALS = 3;
/** In letters: "mil", "Rs". */
export const LONGEST_ABBREVIATION = 3;
const LAKH = 100_000;

const FIRST_WORDS = [
  ...Object.values(words.SMALL_NUMBERS),
  ...Object.values(words.FRACTIONS),
  words.ONE,
  words.HUNDRED,
  words.BARE_SCALES,
  words.POINT,
].join();

const smallNumbers = numberTable(words.SMALL_NUMBERS);
const scales = numberTable(words.SCALES);
const fractions = numberTable(words.FRACTIONS);

export function numeralOf(
  start: number,
  end: number,
  value: Big.BigSource,
  isSpelled: boolean,
  form: Numeral['form'] = 'plain',
): Numeral {
  return { start, end, value: new Big(value), form, isSpelled, doubt: null };
}

/** `c` holds the digits and `e` the place of the first. */
export const isWhole = (value: Big): boolean => value.c.length <= value.e + 1;

/** Reads as a year, and is too odd for a price: a 2019 Rioja. */
export const isYear = (sentence: Sentence, index: number): boolean => /^20(?!00)[0-3]\d$/.test(sentence.word(index));

const joins = (sentence: Sentence, index: number) => sentence.isFree(index) && sentence.runsOn(index);

/** Followed by what it counts: "3 nights", "12 bottles", "2 iced coffees". */
export function countsSomething(sentence: Sentence, end: number): boolean {
  if (sentence.next(words.MARKS.unitAfter, end))
    return (currencyWordAt(sentence, end)?.certainty ?? 'guess') === 'guess';
  if (currencyWordAt(sentence, end) || sentence.match(subunitTable(), end)) return false;
  for (let index = end; index < end + LONGEST_COUNTED && sentence.continuesAt(index); index++) {
    if (sentence.match(smallNumbers(), index) || currencyWordAt(sentence, index)?.certainty === 'firm') return false;
    if (sentence.isPlural(index)) return true;
  }
  return false;
}

function figureAt(sentence: Sentence, start: number): Numeral | null {
  const token = sentence.tokens[start];
  if (token?.kind !== 'figure') return null;
  const { word: figure } = token;
  const end = start + 1;
  if (/^\d+(\.\d\d?)?$/.test(figure)) return numeralOf(start, end, figure, false);
  if (/^[1-9]\d{0,2},\d{3}$/.test(figure)) return numeralOf(start, end, figure.replace(',', ''), false, 'grouped');
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(figure)) return numeralOf(start, end, figure, false, 'dotted');
  if (/^\d+:\d\d$/.test(figure)) return numeralOf(start, end, figure.replace(':', '.'), false, 'clock');
  const { amount } = readNumber(figure, { mark: '.', allowZero: true });
  return amount === undefined
    ? questioned(numeralOf(start, end, 0, false, 'code'))
    : numeralOf(start, end, amount, false);
}

/** A figure, or the words for 0 to 99. */
export function smallAt(sentence: Sentence, start: number): Numeral | null {
  if (!sentence.isFree(start)) return null;
  const first = sentence.match(smallNumbers(), start);
  if (!first) return figureAt(sentence, start);
  const second = first.value >= 20 && joins(sentence, first.end) ? sentence.match(smallNumbers(), first.end) : null;
  const ones = second && second.value > 0 && second.value < 10 && !sentence.isInName(second.start) ? second : null;
  return numeralOf(start, (ones ?? first).end, first.value + (ones?.value ?? 0), true);
}

const plus = (numeral: Numeral, value: Big.BigSource, end: number): Numeral => ({
  ...numeral,
  value: numeral.value.plus(value),
  end,
});

/** "And a half", of whatever `unit` is. */
export function withFraction(sentence: Sentence, numeral: Numeral, unit = 1): Numeral {
  const and = sentence.next(words.AND, numeral.end);
  const fraction = joins(sentence, numeral.end) ? sentence.match(fractions(), numeral.end + and) : null;
  const isSaid = fraction && (and > 0 || sentence.tokens[fraction.start]?.kind !== 'word');
  return isSaid ? plus(numeral, fraction.value * unit, fraction.end) : numeral;
}

/** "Point five", "point two five", "point fifty". */
function withDecimals(sentence: Sentence, numeral: Numeral): Numeral {
  const isJoined = numeral.end === numeral.start || sentence.runsOn(numeral.end);
  if (!isJoined || !sentence.at(words.POINT, numeral.end) || !isWhole(numeral.value))
    return withFraction(sentence, numeral);
  let digits = '';
  let end = numeral.end + 1;
  while (joins(sentence, end) && digits.length < MOST_DECIMALS) {
    const part = smallAt(sentence, end);
    if (part ? !isWhole(part.value) : !sentence.at(words.SPOKEN_ZERO, end)) break;
    digits += !part ? '0' : part.isSpelled ? part.value.toFixed() : sentence.word(end).replace(/\D/g, '');
    end = part?.end ?? end + 1;
  }
  return digits === '' ? numeral : plus(numeral, `0.${digits}`, end);
}

function scaleAt(sentence: Sentence, index: number) {
  const isApart = sentence.at(words.SUFFIX_SCALES, index) > 0 && sentence.gap(index) !== 'none';
  return joins(sentence, index) && !isApart ? sentence.match(scales(), index) : null;
}

/** The "a", "half a" or nothing that stands for a number before a scale word. */
function impliedAt(sentence: Sentence, start: number): Numeral | null {
  const fraction = sentence.match(fractions(), start);
  const end = fraction?.end ?? start + sentence.at(words.ONE, start);
  const isScaleWord = sentence.word(end).length > LONGEST_ABBREVIATION && sentence.match(scales(), end) !== null;
  const isBareSlang = end === start && !sentence.at(words.BARE_SCALES, end);
  // "Point five", though not in "meeting point 5".
  const isBelowOne =
    sentence.at(words.POINT, start) && !sentence.isInName(start) && smallAt(sentence, start + 1)?.isSpelled;
  if (isBelowOne) return numeralOf(start, start, 0, true);
  const leadsToScale = sentence.at(words.HUNDRED, end) || (isScaleWord && !isBareSlang && !sentence.isInName(end));
  return leadsToScale ? numeralOf(start, end, fraction?.value ?? 1, true) : null;
}

/** What stands before a scale word: "two and a half", "fifteen hundred", "a hundred and twenty". */
function groupAt(sentence: Sentence, start: number): Numeral | null {
  const small = smallAt(sentence, start) ?? impliedAt(sentence, start);
  if (!small) return null;
  const head = withDecimals(sentence, small);
  if (!(head.end === start ? sentence.at(words.HUNDRED, start) : sentence.next(words.HUNDRED, head.end))) return head;
  const hundreds = { ...head, value: head.value.times(100), end: head.end + 1 };
  const restStart = hundreds.end + sentence.next(words.AND, hundreds.end);
  const rest = joins(sentence, restStart) ? smallAt(sentence, restStart) : null;
  const belongs = rest?.value.lt(100) && !sentence.isInName(restStart) && !countsSomething(sentence, rest.end);
  return withDecimals(sentence, rest && belongs ? plus(hundreds, rest.value, rest.end) : hundreds);
}

/** The part after a scale word, which is smaller than that scale. */
function restAfter(sentence: Sentence, head: Numeral, scale: number): Numeral {
  const and = sentence.at(words.AND, head.end);
  const start = head.end + and;
  const rest = sentence.isInName(start) ? null : numeralAt(sentence, start, scale);
  if (!rest || rest.value.gte(scale) || countsSomething(sentence, rest.end)) return head;
  if (!rest.isSpelled && (!sentence.runsOn(start) || rest.value.lt(10) || sentence.gap(head.end - 1) === 'none'))
    return head;
  const whole = {
    ...plus(head, rest.value, rest.end),
    doubt: rest.doubt && inDoubt(...rest.doubt.rivals.map((rival) => head.value.plus(rival))),
  };
  // "One million two hundred" leaves its thousands unsaid.
  if (!and && rest.value.gte(10) && rest.value.lt(scale / 1000))
    return { ...whole, doubt: inDoubt(head.value.plus(rest.value.times(1000))) };
  // In much of the world "two thousand five" is 2,500.
  const isShorthand = !and && rest.value.lt(10) && rest.end === start + 1 && scale !== LAKH;
  return isShorthand ? { ...whole, doubt: inDoubt(head.value.plus(rest.value.times(scale / 10))) } : whole;
}

/** One number, in digits, words or both. Its scale words are all under `below`. */
export function numeralAt(sentence: Sentence, start: number, below = Infinity): Numeral | null {
  const mayBeNumber = sentence.tokens[start]?.kind === 'figure' || sentence.at(FIRST_WORDS, start) > 0;
  const group = mayBeNumber && sentence.isFree(start) ? groupAt(sentence, start) : null;
  if (!group) return null;
  const scale = group.end === start ? sentence.match(scales(), start) : scaleAt(sentence, group.end);
  if (!scale) return group;
  if (scale.value >= below) return null;
  const form = sentence.at(words.MIL.word, scale.start) ? 'mil' : 'plain';
  const scaled: Numeral = { ...group, value: group.value.times(scale.value), end: scale.end, form };
  const extended = withDecimals(sentence, scaled);
  if (sentence.next(words.POINT, scaled.end)) return extended;
  return extended.end > scaled.end
    ? withFraction(sentence, scaled, scale.value)
    : restAfter(sentence, scaled, scale.value);
}

/** The "half a" or "a" before a currency word. */
export function articleAt(sentence: Sentence, start: number): Numeral | null {
  const fraction = sentence.match(fractions(), start);
  const end = fraction?.end ?? start + sentence.at(words.ONE, start);
  return end > start ? numeralOf(start, end, fraction?.value ?? 1, true) : null;
}
