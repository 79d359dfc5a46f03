import { currencyOf } from '@/lib/constants/currencies';
import {
  EVERYDAY_WORDS,
  MAY_LEAD_TO_PLACE,
  PLACE_LEAD_IN,
  QUALIFIER_PRONOUN,
  UNITLESS,
  WORDLIKE_CODES,
} from '@/lib/constants/vocabulary/currencies';
import { DOUBTS } from '@/lib/constants/vocabulary/numbers';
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
  isContested: boolean;
  isSign: boolean;
}

export const tripCurrencies = ({ usedCurrencies, localCurrencies, homeCurrency }: ParseContext): CurrencyCode[] =>
  unique([...usedCurrencies, ...localCurrencies, homeCurrency]);

export const isOnTrip = ({ codes, soundsLike }: CurrencyMeaning, context: ParseContext): boolean =>
  tripCurrencies(context).some((code) => codes.includes(code) || soundsLike.includes(code));

function wordOf(
  { start, end }: Span,
  { codes, soundsLike, usual }: CurrencyMeaning,
  certainty: CurrencyWord['certainty'],
  isSign = false,
): CurrencyWord {
  return { start, end, codes, soundsLike, usual, certainty, isSign, isContested: false };
}

export const exactly = (codes: CurrencyCode[], span: Span): CurrencyWord =>
  wordOf(span, { codes, soundsLike: [] }, 'firm');

/** The span may be a mishearing of these currencies, or an ordinary word. */
export const guessed = (soundsLike: CurrencyCode[], span: Span, usual?: CurrencyCode): CurrencyWord =>
  wordOf(span, { codes: [], soundsLike, usual }, 'guess');

function unitAt(sentence: Sentence, start: number): CurrencyWord | null {
  const match = sentence.match(currencyTable(), start);
  const token = sentence.tokens[start];
  if (!match || !token) return null;
  const { codes, soundsLike } = match.value;
  const isOneWord = match.end === start + 1;
  if (isOneWord && codes.includes(token.text)) return exactly([token.text], match);
  const isWordlike = isOneWord && (/^[a-z]$/.test(token.word) || sentence.at(WORDLIKE_CODES, start) > 0);
  if (codes.length === 0 || isWordlike) return guessed([...codes, ...soundsLike], match);
  const certainty = isOneWord && sentence.at(EVERYDAY_WORDS, start) ? 'everyday' : 'firm';
  return wordOf(match, match.value, certainty, token.kind === 'sign');
}

const narrowed = (unit: CurrencyWord, to: CurrencyCode[]) =>
  to.filter((code) => unit.codes.includes(code) || unit.soundsLike.includes(code));

/** The "US" of "20 dollars US" or "$20 US", but not the "Canadian" of "$20 Canadian whisky". */
export function withQualifierAt(sentence: Sentence, unit: CurrencyWord, index: number): CurrencyWord | null {
  const qualifier = sentence.isFree(index) ? sentence.match(qualifierTable(), index) : null;
  if (!qualifier || sentence.isInName(index)) return null;
  const codes = narrowed(unit, qualifier.value);
  const span = { start: unit.start, end: qualifier.end };
  if (codes.length === 0) {
    // "$200 Mexican".
    const written = qualifier.value.filter((code) => currencyOf(code).localSymbol === sentence.word(unit.start));
    return written.length > 0 ? { ...unit, codes: [...written, ...unit.codes], end: index, isContested: true } : null;
  }
  if (!sentence.continuesAt(qualifier.end)) return exactly(codes, span);
  return { ...unit, codes: unique([...codes, ...unit.codes]), end: index, isContested: true };
}

/** "Kenyan shillings", "US $". "Mexican dollars" is a question. */
function qualifiedAt(sentence: Sentence, start: number): CurrencyWord | null {
  const qualifier = sentence.match(qualifierTable(), start);
  const unit = qualifier && unitAt(sentence, qualifier.end);
  if (!qualifier || !unit) return null;
  // In "flight to Australia $500" the country belongs to the item.
  const isPlace = sentence.before(PLACE_LEAD_IN, start) > 0 && !sentence.before(DOUBTS.priceLeadIn, start);
  // "It cost us $50".
  const isPronoun = sentence.tokens[start]?.text === QUALIFIER_PRONOUN && start > 0 && !sentence.keyword(start - 1);
  if (isPlace || (unit.isSign && (isPronoun || !sentence.at(UNITLESS, start)))) return null;
  const span = { start, end: unit.end };
  const codes = narrowed(unit, qualifier.value);
  // In "tour in New Zealand $200" it may.
  const mayBePlace = unit.isSign && sentence.directlyAfter(MAY_LEAD_TO_PLACE, start);
  if (codes.length > 0 && !mayBePlace) return exactly(codes, span);
  return unit.certainty === 'firm'
    ? { ...exactly([...qualifier.value, ...unit.codes], span), isContested: true }
    : null;
}

/** A currency's name, code or sign, with its country if that is said. */
export function currencyWordAt(sentence: Sentence, start: number): CurrencyWord | null {
  if (!sentence.isFree(start)) return null;
  const plain = unitAt(sentence, start);
  const qualified = qualifiedAt(sentence, start);
  if (qualified && qualified.end > (plain?.end ?? 0)) return qualified;
  return plain && (sentence.keyword(start)?.end ?? 0) <= plain.end ? plain : null;
}
