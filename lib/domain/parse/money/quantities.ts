import { NOTE_CURRENCIES } from '@/lib/constants/vocabulary/currencies';
import { PREPOSITIONS } from '@/lib/constants/vocabulary/grammar';
import { SOUNDS_LIKE_ONE } from '@/lib/constants/vocabulary/mishearings';
import { AND, HOMOPHONES, MARKS, NOTES } from '@/lib/constants/vocabulary/numbers';
import type { ParseContext } from '@/types/parse';
import { unique } from '../reading';
import { numberTable } from '../text/phrases';
import type { Sentence } from '../text/sentence';
import { subunitTable } from './currencyTable';
import { currencyAfter } from './currencyAfter';
import {
  currencyWordAt,
  exactly,
  guessed,
  isOnTrip,
  tripCurrencies,
  withQualifierAt,
  type CurrencyWord,
} from './currencyWords';
import {
  articleAt,
  countsSomething,
  inDoubt,
  isWhole,
  LONGEST_ABBREVIATION,
  numeralAt,
  numeralOf,
  withFraction,
  type Numeral,
} from './numerals';
import { centsAt, spokenNumberAt } from './priceTalk';

/** A number, with the currency that is said beside it. */
export interface Quantity extends Numeral {
  currency: CurrencyWord | null;
}

const notes = numberTable(NOTES);
export const homophones = numberTable(HOMOPHONES);

function quantityOf(
  numeral: Numeral,
  currency: CurrencyWord | null,
  start = numeral.start,
  end = numeral.end,
): Quantity {
  const { value, form, isSpelled, doubt } = numeral;
  return { start, end, value, form, isSpelled, doubt, currency };
}

function subunitAt(sentence: Sentence, index: number): (CurrencyWord & { per: number }) | null {
  const match = sentence.isFree(index) && sentence.runsOn(index) ? sentence.match(subunitTable(), index) : null;
  return match && !sentence.isInName(index) ? { ...exactly(match.value.codes, match), per: match.value.per } : null;
}

/** The rest of "12 euros 50", "four dollars and five cents" or "a dollar and a half". */
function withSmallChange(sentence: Sentence, price: Quantity): Quantity {
  if (!sentence.isFree(price.end) || !isWhole(price.value) || price.form === 'pair') return price;
  const halved = withFraction(sentence, price);
  if (halved.end > price.end) return { ...price, ...halved };
  const start = price.end + sentence.at(AND, price.end);
  const cents = centsAt(sentence, start);
  const change = cents ?? (sentence.isInName(start) ? null : numeralAt(sentence, start));
  if (!change) return price;
  const subunit = subunitAt(sentence, change.end);
  const sum = { ...price, form: 'plain' as const, value: price.value.plus(change.value.div(subunit?.per ?? 100)) };
  if (subunit) return { ...sum, end: subunit.end };
  const isSeparate =
    !sentence.runsOn(start) || countsSomething(sentence, change.end) || currencyWordAt(sentence, change.end);
  if (!cents || isSeparate || sentence.next(MARKS.timeAfter, change.end)) return price;
  // "40 euros 10 tip" and "40 euros and 10 for the driver" may be two sums.
  const isUnclear = start > price.end || sentence.continuesAt(change.end) || price.currency?.certainty === 'guess';
  return {
    ...sum,
    end: change.end,
    doubt: isUnclear ? inDoubt(price.value, price.value.plus(change.value)) : price.doubt,
  };
}

/** "Five thousand one", where the last word is the currency. Written as 5001, it is a question. */
function withoutMisheardEnd(sentence: Sentence, numeral: Numeral, context: ParseContext): Quantity | null {
  const { start, end, value } = numeral;
  if (
    value.toNumber() % (numeral.isSpelled ? 10 : 100) !== 1 ||
    value.lt(100) ||
    !tripCurrencies(context).includes(SOUNDS_LIKE_ONE)
  )
    return null;
  const currency = end > start + 1 ? currencyWordAt(sentence, end - 1) : null;
  return { ...numeral, value: value.minus(1), doubt: currency ? null : inDoubt(value), currency };
}

/** A sign before the number and a word after it: "$20 US", "$500 pesos". */
function agreed(sentence: Sentence, before: CurrencyWord, after: CurrencyWord): CurrencyWord {
  const shared = after.codes.filter((code) => before.codes.includes(code));
  if (shared.length > 0) return { ...after, codes: shared, certainty: 'firm' };
  if ((before.isSign && before.usual === 'USD') || before.certainty !== 'firm') return after;
  return { ...after, codes: unique([...after.codes, ...before.codes]), isContested: true };
}

function startsAnotherPrice(sentence: Sentence, word: CurrencyWord): boolean {
  const isSignOrCode = sentence.tokens[word.start]?.kind === 'sign' || sentence.gap(word.end) === 'none';
  return (
    isSignOrCode &&
    sentence.gap(word.start) !== 'none' &&
    sentence.tokens[word.end]?.kind === 'figure' &&
    sentence.runsOn(word.end)
  );
}

function priced(sentence: Sentence, numeral: Numeral, before: CurrencyWord | null, context: ParseContext): Quantity {
  const start = before?.start ?? numeral.start;
  const subunit = subunitAt(sentence, numeral.end);
  if (subunit) {
    const value = numeral.form === 'pair' ? numeral.value : numeral.value.div(subunit.per);
    const doubt = before || !isWhole(numeral.value) ? inDoubt(numeral.value) : numeral.doubt;
    return { ...numeral, start, end: subunit.end, value, doubt, form: 'plain', currency: before ?? subunit };
  }
  const found = currencyAfter(sentence, numeral.end, context);
  const isItemWord =
    found && before && found.certainty !== 'firm' && (found.certainty === 'guess' || sentence.continuesAt(found.end));
  const after = found && !isItemWord && !startsAnotherPrice(sentence, found) ? found : null;
  if (after) {
    const currency = before ? agreed(sentence, before, after) : after;
    const first = before?.certainty === 'firm' ? start : numeral.start;
    return withSmallChange(sentence, quantityOf(numeral, currency, first, after.end));
  }
  if (!before) return withoutMisheardEnd(sentence, numeral, context) ?? quantityOf(numeral, null);
  const qualified = withQualifierAt(sentence, before, numeral.end);
  return withSmallChange(sentence, quantityOf(numeral, qualified ?? before, start, qualified?.end));
}

/** "USD 25", "€15", "Rs. 500", "R120". */
function currencyFirstAt(sentence: Sentence, start: number, context: ParseContext): Quantity | null {
  const word =
    sentence.isInName(start) && sentence.keyword(start)?.start !== start ? null : currencyWordAt(sentence, start);
  if (!word) return null;
  const isAbbreviation =
    sentence.word(start).length <= LONGEST_ABBREVIATION && sentence.tokens[word.end]?.lead.startsWith('.');
  const numeral = sentence.runsOn(word.end) || isAbbreviation ? spokenNumberAt(sentence, word.end) : null;
  if (!numeral || sentence.gap(start) === 'hyphen') return null;
  const isGlued = sentence.gap(word.end) === 'none';
  if (word.certainty === 'firm' || (word.certainty === 'everyday' && (isGlued || isOnTrip(word, context)))) {
    return priced(sentence, numeral, word, context);
  }
  const isShort =
    sentence.word(start).length <= LONGEST_ABBREVIATION && !sentence.isGlue(start) && !sentence.keyword(start);
  const isPlace = sentence.isCapitalised(start) && sentence.before(PREPOSITIONS, start) > 0;
  const isSign = (word.certainty === 'everyday' && !isPlace) || (isShort && (isGlued || isOnTrip(word, context)));
  if (!isSign || numeralAt(sentence, start) || currencyAfter(sentence, numeral.end, context)) return null;
  return priced(sentence, numeral, guessed([...word.codes, ...word.soundsLike], word), context);
}

/** "A dollar fifty", "half a euro", "a fiver", and "for euros", where dictation wrote a word for the number. */
function numberlessAt(sentence: Sentence, start: number, context: ParseContext): Quantity | null {
  const note = sentence.match(notes(), start);
  if (note) return quantityOf(numeralOf(start, note.end, note.value, true), exactly(NOTE_CURRENCIES, note));
  const homophone = sentence.match(homophones(), start);
  const numeral = homophone ? numeralOf(start, homophone.end, homophone.value, true) : articleAt(sentence, start);
  const word = numeral && sentence.runsOn(numeral.end) ? currencyWordAt(sentence, numeral.end) : null;
  if (!numeral || !word || word.certainty === 'guess' || word.isSign) return null;
  // In "for USD 15" the number is still to come, where "for euros fifty" may be 4.50.
  const cents = homophone && !sentence.isPlural(word.end - 1) ? null : centsAt(sentence, word.end);
  if (!cents && spokenNumberAt(sentence, word.end)) return null;
  const doubt = homophone && inDoubt(...(cents ? [cents.value] : []));
  const price = priced(sentence, { ...numeral, doubt }, null, context);
  const leadsOn = sentence.continuesAt(price.end) || sentence.next(MARKS.measureAfter, price.end) > 0;
  if (!leadsOn) return price;
  // "A pound of coffee" is no price, and "a euro adapter" is one only if nothing else is.
  if (word.certainty === 'everyday' && price.end === word.end) return null;
  return homophone || price.end > word.end
    ? price
    : { ...price, doubt: inDoubt(), currency: { ...word, certainty: 'guess' } };
}

export function findQuantities(sentence: Sentence, context: ParseContext): Quantity[] {
  return sentence.scan((index) => {
    const numeral = spokenNumberAt(sentence, index);
    if (numeral) return priced(sentence, numeral, null, context);
    return currencyFirstAt(sentence, index, context) ?? numberlessAt(sentence, index, context);
  });
}
