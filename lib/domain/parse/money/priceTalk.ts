import { BUYING_VERBS } from '@/lib/constants/vocabulary/grammar';
import { LARGEST_PARTY, MARKS, SPOKEN_ZERO, SUMS, USUAL_CENTS } from '@/lib/constants/vocabulary/numbers';
import type { Sentence } from '../text/sentence';
import { currencyWordAt } from './currencyWords';
import { countsSomething, inDoubt, isWhole, isYear, numeralAt, smallAt, type Doubt, type Numeral } from './numerals';

/** In words before the number. */
const VERB_REACH = 8;
/** Nobody says the cents of a larger price without its currency. */
const LARGEST_WITH_CENTS = 9999;

/** The second half of a price: "fifty", "oh five", "05". */
export function centsAt(sentence: Sentence, start: number): Numeral | null {
  const zero = sentence.at(SPOKEN_ZERO, start);
  const cents = sentence.isInName(start) ? null : numeralAt(sentence, start + zero);
  if (!cents || cents.form !== 'plain' || !isWhole(cents.value) || cents.value.gte(zero ? 10 : 100)) return null;
  const hasTwoDigits = zero > 0 || (cents.isSpelled ? cents.value.gte(10) : sentence.word(start).length === 2);
  return hasTwoDigits ? { ...cents, start } : null;
}

/** "1 500" and "1 250 000,50". */
function spacedThousands(sentence: Sentence, first: Numeral): Numeral | null {
  if (first.isSpelled || !/^[1-9]\d{0,2}$/.test(sentence.word(first.start)) || first.end > first.start + 1) return null;
  let { value, end } = first;
  while (isWhole(value) && sentence.gap(end) === 'space' && /^\d{3}([.,]\d\d?)?$/.test(sentence.word(end))) {
    if (!sentence.isFree(end) || (!sentence.word(end).startsWith('0') && countsSomething(sentence, end + 1))) break;
    value = value.times(1000).plus(sentence.word(end++).replace(',', '.'));
  }
  if (end === first.end) return null;
  // "Chicken 65 240" is a name and a price, where "12 500" and "12 000" are round sums.
  const last = value.mod(1000);
  const mayBeTwo = end === first.end + 1 && first.value.gte(10) && last.gte(100) && !last.eq(500);
  return { ...first, value, end, doubt: mayBeTwo ? inDoubt(last) : null };
}

/** What else two numbers side by side may be, when they do not sound like one price. */
function doubtOfPair(sentence: Sentence, units: Numeral, cents: Numeral): Doubt | null {
  // "One thousand two fifty".
  const last = units.value.mod(1000);
  if (units.value.gte(1000)) return inDoubt(units.value.minus(last).plus(last.times(100)).plus(cents.value));
  if (!cents.isSpelled && units.value.mod(100).eq(0) && units.value.gt(0))
    return inDoubt(units.value.plus(cents.value));
  if (USUAL_CENTS.includes(cents.value.toNumber()) && sentence.gap(cents.start) !== 'hyphen') return null;
  if (units.value.eq(cents.value)) return inDoubt(units.value);
  // Dictation joins the digits of a price, so it leaves odd ones apart mostly when they are two numbers.
  const isOdd = units.value.gte(10) && !cents.value.mod(5).eq(0);
  const isApart = !cents.isSpelled && (units.isSpelled || isOdd || sentence.gap(cents.start) === 'hyphen');
  return isApart ? inDoubt(cents.value, units.value) : null;
}

/** "Twelve fifty", and "one twenty five fifty". */
function pair(sentence: Sentence, units: Numeral): Numeral | null {
  const cents = units.value.lte(LARGEST_WITH_CENTS) ? centsAt(sentence, units.end) : null;
  if (!cents || countsSomething(sentence, cents.end)) return null;
  // "Two 20 euro tickets".
  const currency = currencyWordAt(sentence, cents.end);
  if (currency && !sentence.isPlural(currency.end - 1) && countsSomething(sentence, currency.end)) {
    return {
      ...units,
      value: units.value.times(cents.value),
      end: cents.end,
      doubt: inDoubt(units.value.plus(cents.value.div(100))),
    };
  }
  const hundreds = { ...units, value: units.value.times(100).plus(cents.value), end: cents.end };
  const third =
    units.isSpelled && units.value.lt(10) && sentence.gap(cents.end) === 'space' && pair(sentence, hundreds);
  if (third) return { ...third, doubt: inDoubt() };
  return { ...hundreds, value: hundreds.value.div(100), form: 'pair', doubt: doubtOfPair(sentence, units, cents) };
}

/** "Two fifty thousand". */
function hundredsOfThousands(sentence: Sentence, first: Numeral): Numeral | null {
  const tens = first.isSpelled && first.value.lt(10) ? smallAt(sentence, first.end) : null;
  const rest = tens?.isSpelled && tens.value.gte(10) ? numeralAt(sentence, first.end) : null;
  if (!tens || !rest?.value.div(tens.value).round(0, 0).eq(1000)) return null;
  return { ...first, value: first.value.times(100_000).plus(rest.value), end: rest.end };
}

/** "One five euros". */
function digitByDigit(sentence: Sentence, first: Numeral): Numeral | null {
  const isDigit = ({ isSpelled, value }: Numeral) => isSpelled && value.lt(10);
  const second = isDigit(first) ? numeralAt(sentence, first.end) : null;
  if (!second || !isDigit(second) || !isWhole(second.value) || !currencyWordAt(sentence, second.end)) return null;
  return { ...first, value: first.value.times(10).plus(second.value), end: second.end, doubt: inDoubt(second.value) };
}

function hasVerbBefore(sentence: Sentence, end: number): boolean {
  for (let index = Math.max(0, end - VERB_REACH); index < end; index++)
    if (sentence.at(BUYING_VERBS, index)) return true;
  return false;
}

/** The number belongs to what precedes it, or is a year: "gate 5", "times 2", "BA249". */
function isSpokenFor(sentence: Sentence, start: number): boolean {
  const isGlued =
    sentence.gap(start) === 'none' && sentence.isContent(start - 1) && !currencyWordAt(sentence, start - 1);
  const isMarked = [MARKS.labelBefore, MARKS.codeBefore, SUMS.times].some((marks) => sentence.before(marks, start));
  return isGlued || isMarked || isYear(sentence, start);
}

/** Whether two numbers side by side are one price, when what precedes them could own the first: "dinner for 2 45". */
function bondOf(sentence: Sentence, first: Numeral, joined: Numeral): 'one' | 'two' | 'unclear' {
  const second = numeralAt(sentence, first.end);
  if (!second || sentence.word(first.end).startsWith('0')) return 'one';
  if (isSpokenFor(sentence, first.start)) return 'two';
  if (sentence.directlyAfter(MARKS.numberedThings, first.start)) {
    if (first.isSpelled && second.isSpelled) return 'one';
    return first.value.gte(100) && currencyWordAt(sentence, second.end) ? 'two' : 'unclear';
  }
  const isTime = sentence.before(MARKS.timeBefore, first.start) > 0;
  if (first.value.gt(LARGEST_PARTY) || (!isTime && !sentence.before(MARKS.partyBefore, first.start))) return 'one';
  if (first.isSpelled && !second.isSpelled) return 'two';
  const soundsLikePrice =
    joined.form !== 'pair' || USUAL_CENTS.includes(second.value.toNumber()) || (isTime && second.value.mod(15).eq(0));
  if (!isTime && hasVerbBefore(sentence, first.start))
    return soundsLikePrice && joined.form === 'pair' ? 'one' : 'unclear';
  return soundsLikePrice || first.value.eq(1) || (first.isSpelled && !isTime) ? 'unclear' : 'two';
}

/** A number together with the one that follows it, where the two are said as one price. */
export function spokenNumberAt(sentence: Sentence, start: number): Numeral | null {
  const first = sentence.isInName(start) ? null : numeralAt(sentence, start);
  if (!first || first.form !== 'plain' || !isWhole(first.value) || !sentence.runsOn(first.end)) return first;
  if (!smallAt(sentence, first.end + sentence.at(SPOKEN_ZERO, first.end))) return first;
  const joined =
    spacedThousands(sentence, first) ??
    pair(sentence, first) ??
    hundredsOfThousands(sentence, first) ??
    digitByDigit(sentence, first);
  if (!joined) return first;
  if (sentence.next(MARKS.timeAfter, joined.end)) return { ...joined, doubt: inDoubt(first.value) };
  const bond = bondOf(sentence, first, joined);
  if (bond === 'two') return first;
  const second = numeralAt(sentence, first.end);
  return bond === 'unclear' && second ? { ...joined, doubt: inDoubt(second.value) } : joined;
}
