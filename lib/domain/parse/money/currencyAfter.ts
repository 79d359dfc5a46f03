import { distance } from 'fastest-levenshtein';
import { currencyOf } from '@/lib/constants/currencies';
import { LOCAL_MONEY, NICKNAMES, UNITLESS } from '@/lib/constants/vocabulary/currencies';
import { ARTICLES } from '@/lib/constants/vocabulary/grammar';
import { MARKS } from '@/lib/constants/vocabulary/numbers';
import type { ParseContext } from '@/types/parse';
import { listOf } from '../text/phrases';
import type { Sentence } from '../text/sentence';
import { qualifierTable, unitOf } from './currencyTable';
import {
  currencyWordAt,
  exactly,
  guessed,
  isOnTrip,
  tripCurrencies,
  withQualifierAt,
  type CurrencyWord,
} from './currencyWords';
import { LONGEST_ABBREVIATION, smallAt } from './numerals';

/** With this many letters, a name is still itself when one is wrong. */
const LONG_NAME = 5;

/** A word's consonants, with those that sound alike made one. */
const skeletonOf = (word: string): string =>
  word
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/qu|[cq]/g, 'k')
    .replace(/(?!^)[aeiouyhw]/g, '')
    .replace(/(.)\1+/g, '$1');

function soundsAlike(said: string, unit: string, isKnownWord: boolean): boolean {
  const [a, b] = [skeletonOf(said), skeletonOf(unit)];
  if (a === b) return true;
  return (
    !isKnownWord &&
    ((b.length >= LONG_NAME && distance(a, b) <= 1) ||
      (said.length > LONGEST_ABBREVIATION && distance(said, unit) <= 1))
  );
}

/** One or two words that trail the price and sound like a currency of the trip: "25 cat sales". */
function misheardAt(sentence: Sentence, start: number, context: ParseContext): CurrencyWord | null {
  if (!sentence.isContent(start) || sentence.at(MARKS.unitAfter, start)) return null;
  const end = sentence.continuesAt(start + 1) ? start + 2 : start + 1;
  const isKnownWord = sentence.keyword(start) !== undefined;
  if (sentence.continuesAt(end) || (isKnownWord && !sentence.hasContent({ start: 0, end: start - 1 }))) return null;
  const said = sentence.word(start) + (end > start + 1 ? sentence.word(start + 1) : '');
  const soundsLike = tripCurrencies(context).filter((code) => {
    const { singular, plural } = currencyOf(code);
    const names = [
      unitOf(singular),
      unitOf(plural),
      ...listOf(NICKNAMES[code] ?? '').filter(({ length }) => length >= LONG_NAME),
    ];
    return names.some((name) => soundsAlike(said, name, isKnownWord));
  });
  return soundsLike.length > 0 ? guessed(soundsLike, { start, end }) : null;
}

export function localMoneyAt(
  sentence: Sentence,
  start: number,
  { localCurrencies }: ParseContext,
): CurrencyWord | null {
  const length = sentence.at(LOCAL_MONEY, start);
  return length ? exactly(localCurrencies.slice(0, 1), { start, end: start + length }) : null;
}

/** "20 Canadian", with no unit. */
export function unitlessAt(sentence: Sentence, start: number): CurrencyWord | null {
  const qualifier = sentence.isFree(start) && !sentence.keyword(start) ? sentence.match(qualifierTable(), start) : null;
  if (!qualifier || sentence.continuesAt(qualifier.end) || sentence.at(MARKS.unitAfter, start)) return null;
  const usual = sentence.at(UNITLESS, start) ? qualifier.value[0] : undefined;
  return guessed(qualifier.value, qualifier, usual);
}

/** Whether a word that may be a currency is better read as itself: "40 km", "20 all in", "2 gyros". */
function isOrdinaryUse(sentence: Sentence, word: CurrencyWord, context: ParseContext): boolean {
  const { start, end, certainty } = word;
  if (certainty === 'firm') return false;
  if (sentence.at(MARKS.unitAfter, start) && !isOnTrip(word, context)) return true;
  if (certainty !== 'guess') return false;
  if (sentence.isGlue(start))
    return !isOnTrip(word, context) || sentence.continuesAt(end) || sentence.at(ARTICLES, end) > 0;
  return (
    sentence.keyword(start) !== undefined &&
    !sentence.hasContent({ start: 0, end: start - 1 }) &&
    sentence.runsOn(end) &&
    sentence.tokens[end]?.kind === 'figure'
  );
}

/** In "dinner 45 real nice place" and "ramen 900 one bowl" the word may open a remark instead. */
function contestedIfRemark(sentence: Sentence, word: CurrencyWord, context: ParseContext): CurrencyWord {
  const { start, end, certainty, codes, soundsLike } = word;
  if (certainty === 'firm' || !sentence.continuesAt(end) || sentence.isPlural(end - 1)) return word;
  const usual = context.usedCurrencies[0] ?? context.homeCurrency;
  const isExpected = certainty === 'guess' ? soundsLike.includes(usual) : isOnTrip(word, context);
  if (isExpected || smallAt(sentence, end) || !sentence.hasContent({ start: 0, end: start - 1 })) return word;
  return { ...word, codes: [usual, ...codes, ...soundsLike], isContested: true };
}

/** "Taxi, 200, bot, cash". */
const isLoneMishearing = (sentence: Sentence, { start, end, certainty }: CurrencyWord): boolean =>
  certainty === 'guess' &&
  sentence.isUnknown(start) &&
  !smallAt(sentence, start) &&
  !sentence.continuesAt(end) &&
  sentence.hasContent({ start: 0, end: start - 1 });

/** What names the currency directly after a number. */
export function currencyAfter(sentence: Sentence, start: number, context: ParseContext): CurrencyWord | null {
  const word = currencyWordAt(sentence, start);
  if (!sentence.runsOn(start))
    return word && (word.certainty === 'firm' || isLoneMishearing(sentence, word)) ? word : null;
  if (!word)
    return (
      localMoneyAt(sentence, start, context) ?? unitlessAt(sentence, start) ?? misheardAt(sentence, start, context)
    );
  if (isOrdinaryUse(sentence, word, context)) return null;
  return withQualifierAt(sentence, word, word.end) ?? contestedIfRemark(sentence, word, context);
}
