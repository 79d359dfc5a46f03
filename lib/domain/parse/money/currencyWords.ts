import { EVERYDAY_WORDS, PLACE_LEAD_IN, UNITLESS, WORDLIKE_CODES } from '@/lib/constants/vocabulary/currencies';
import type { CurrencyCode } from '@/types/basics';
import type { ParseContext } from '@/types/parse';
import { unique } from '../reading';
import type { Sentence } from '../text/sentence';
import type { Span } from '../text/tokens';
import { currencyTable, qualifierTable, type CurrencyMeaning } from './currencyTable';

export interface CurrencyWord extends Span, CurrencyMeaning {
  /** Firm is always money. Everyday ("pound") is money by a price. A guess ("bot", "Q") yields to any other price. */
  certainty: 'firm' | 'everyday' | 'guess';
  /** The sentence names two currencies for one price. */
  isContested?: boolean;
  isSign?: boolean;
}

export const tripCurrencies = ({ usedCurrencies, localCurrencies, homeCurrency }: ParseContext): CurrencyCode[] =>
  unique([...usedCurrencies, ...localCurrencies, homeCurrency]);

export const isOnTrip = ({ codes, soundsLike }: CurrencyMeaning, context: ParseContext): boolean =>
  tripCurrencies(context).some((code) => codes.includes(code) || soundsLike.includes(code));

export const exactly = (
  codes: CurrencyCode[],
  span: Span,
  certainty: CurrencyWord['certainty'] = 'firm',
): CurrencyWord => ({
  start: span.start,
  end: span.end,
  codes,
  soundsLike: [],
  certainty,
});

function unitAt(sentence: Sentence, start: number): CurrencyWord | null {
  const match = sentence.match(currencyTable(), start);
  if (!match) return null;
  const { end, value } = match;
  const found = { ...value, start, end, isSign: sentence.tokens[start]?.kind === 'sign' };
  if (value.codes.length === 0) return { ...found, certainty: 'guess' };
  if (end - start > 1) return { ...found, certainty: 'firm' };
  const { text = '', word = '' } = sentence.tokens[start] ?? {};
  const isWordlike = /^[a-z]$/.test(word) || (sentence.at(WORDLIKE_CODES, start) > 0 && text !== value.codes[0]);
  if (isWordlike) return { ...found, codes: [], soundsLike: [...value.codes, ...value.soundsLike], certainty: 'guess' };
  return { ...found, certainty: sentence.at(EVERYDAY_WORDS, start) ? 'everyday' : 'firm' };
}

const narrowed = (unit: CurrencyWord, to: CurrencyCode[]) =>
  to.filter((code) => unit.codes.includes(code) || unit.soundsLike.includes(code));

/** The "US" of "20 dollars US" or "$20 US", but not the "Canadian" of "$20 Canadian whisky". */
export function withQualifierAt(sentence: Sentence, unit: CurrencyWord, index: number): CurrencyWord | null {
  const qualifier = sentence.isFree(index) ? sentence.match(qualifierTable(), index) : null;
  if (!qualifier || sentence.isInName(index)) return null;
  const codes = narrowed(unit, qualifier.value);
  if (codes.length === 0) return null;
  const span = { start: unit.start, end: qualifier.end };
  if (!sentence.continuesAt(qualifier.end)) return exactly(codes, span);
  return { ...unit, codes: unique([...codes, ...unit.codes]), end: index, isContested: true };
}

/** A currency's name, code or sign, with its country if that is said. */
export function currencyWordAt(sentence: Sentence, start: number): CurrencyWord | null {
  if (!sentence.isFree(start)) return null;
  const qualifier = sentence.match(qualifierTable(), start);
  const qualified = qualifier && unitAt(sentence, qualifier.end);
  const plain = unitAt(sentence, start);
  // In "flight to Australia $500" the country belongs to the item.
  const isPlace =
    sentence.before(PLACE_LEAD_IN, start) > 0 ||
    (qualifier && sentence.tokens[qualifier.end]?.kind === 'sign' && !sentence.at(UNITLESS, start));
  if (qualifier && qualified && !isPlace && qualified.end > (plain?.end ?? 0)) {
    const span = { start, end: qualified.end };
    const codes = narrowed(qualified, qualifier.value);
    if (codes.length > 0) return exactly(codes, span);
    if (qualified.certainty === 'firm' && sentence.tokens[qualifier.end]?.kind === 'word') {
      return { ...exactly([...qualifier.value, ...qualified.codes], span), isContested: true };
    }
  }
  if (!plain || (sentence.keyword(start)?.end ?? 0) > plain.end) return null;
  return plain;
}
