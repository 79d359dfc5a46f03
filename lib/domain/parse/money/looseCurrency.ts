import { CATEGORY_GRAMMAR } from '@/lib/constants/vocabulary/categories';
import { CURRENCY_LEAD_IN, QUALIFIER_PRONOUN } from '@/lib/constants/vocabulary/currencies';
import type { ParseContext } from '@/types/parse';
import { unique } from '../reading';
import { correctionBefore, afterCorrections } from '../text/corrections';
import type { Sentence } from '../text/sentence';
import { localMoneyAt, unitlessAt } from './currencyAfter';
import { currencyWordAt, type CurrencyWord } from './currencyWords';
import type { Quantity } from './quantities';

const followsMoney = (sentence: Sentence, start: number) =>
  sentence.role(start - 1) === 'price' || sentence.role(start - 1) === 'payment';

/** "20 dollars in US" and "no, Canadian" may name the currency, or a place. */
function looseCountryAt(sentence: Sentence, start: number): CurrencyWord | null {
  const word = unitlessAt(sentence, start);
  if (!word?.usual || sentence.tokens[start]?.text === QUALIFIER_PRONOUN) return null;
  const lead = correctionBefore(sentence, start)?.start ?? start - sentence.before(CURRENCY_LEAD_IN, start);
  return followsMoney(sentence, lead) ? { ...word, codes: [word.usual], isContested: true } : null;
}

/** A currency said apart from any number: "in euros", "no, dollars". */
function looseCurrencyAt(sentence: Sentence, start: number): CurrencyWord | null {
  const word = sentence.isInName(start) || sentence.gap(start) === 'hyphen' ? null : currencyWordAt(sentence, start);
  // "Mark it as food" has no marks in it.
  if (!word || word.certainty === 'guess' || sentence.at(CATEGORY_GRAMMAR.filing, start)) return null;
  // "80 Solomon dollars" are somebody's, and the vocabulary does not know whose.
  if (
    word.codes.length > 1 &&
    sentence.role(start - 2) === 'price' &&
    sentence.isUnknown(start - 1) &&
    sentence.runsOn(start)
  )
    return { ...word, isContested: true };
  const isIntroduced = sentence.before(CURRENCY_LEAD_IN, start) > 0;
  const describesAThing = sentence.continuesAt(word.end);
  if (word.certainty === 'firm')
    return isIntroduced || !describesAThing || sentence.isPlural(word.end - 1) ? word : null;
  const isAllThereIs = !sentence.hasContent({ start: 0, end: start }) && word.end === sentence.length;
  const isPlaced = isAllThereIs || followsMoney(sentence, start) || correctionBefore(sentence, start) !== null;
  // "In Cordoba" is a place.
  return !describesAThing && (isPlaced || (isIntroduced && !sentence.isCapitalised(start))) ? word : null;
}

/** "$20, in Canadian dollars" narrows the currency, and "20 euros, in dollars" contests it. */
function combined(known: CurrencyWord, word: CurrencyWord): CurrencyWord {
  const shared = word.codes.filter((code) => known.codes.includes(code) || known.soundsLike.includes(code));
  if (shared.length > 0) return { ...word, codes: shared, isContested: known.isContested || word.isContested };
  return { ...word, codes: unique([...known.codes, ...word.codes]), isContested: true };
}

/** The currency of the first price, wherever in the sentence it is said. */
export function findCurrency(sentence: Sentence, prices: Quantity[], context: ParseContext): CurrencyWord | null {
  const words = sentence.scan(
    (index) =>
      localMoneyAt(sentence, index, context) ?? looseCurrencyAt(sentence, index) ?? looseCountryAt(sentence, index),
  );
  for (const word of words) sentence.claim(word, 'price');
  const price = prices.find(({ currency }) => currency);
  if (words.length === 0) return price?.currency ?? null;
  if (price?.currency) words.push({ ...price.currency, start: price.start, end: price.end });
  const said = afterCorrections(
    sentence,
    words.sort((a, b) => a.start - b.start),
  );
  return said.length > 0 ? said.reduce(combined) : null;
}

/** A sign that nothing explains, or the "blorp" of "taxi 200 blorp cash". */
export function hasStrayWord(
  sentence: Sentence,
  { prices, currency }: { prices: Quantity[]; currency: CurrencyWord | null },
): boolean {
  if (currency || !prices[0]) return false;
  const { start, end } = prices[0];
  const isShort = !sentence.continuesAt(end + 1) || (sentence.isUnknown(end + 1) && !sentence.continuesAt(end + 2));
  const isStranded =
    sentence.runsOn(end) && sentence.isUnknown(end) && isShort && sentence.hasContent({ start: 0, end: start });
  return isStranded || sentence.tokens.some(({ text }, index) => sentence.isFree(index) && /\p{Sc}/u.test(text));
}
