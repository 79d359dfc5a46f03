import Big from 'big.js';
import { CURRENCY_LEAD_IN, LOCAL_MONEY } from '@/lib/constants/vocabulary/currencies';
import { CORRECTIONS } from '@/lib/constants/vocabulary/grammar';
import { HUNDRED, MARKS, SUMS } from '@/lib/constants/vocabulary/numbers';
import type { ParseContext } from '@/types/parse';
import { unique } from '../reading';
import { correctionBefore, standing } from '../text/corrections';
import type { Sentence } from '../text/sentence';
import { currencyWordAt, exactly, type CurrencyWord } from './currencyWords';
import { sortNumbers, type SortedNumbers } from './numberRoles';
import { findQuantities, homophones, type Quantity } from './quantities';

export interface Prices extends SortedNumbers {
  /** The currency of the first price, wherever in the sentence it was said. */
  currency: CurrencyWord | null;
}

/** A currency said apart from any number: "in euros", "no, dollars". */
function looseCurrencyAt(sentence: Sentence, start: number, context: ParseContext): CurrencyWord | null {
  const local = sentence.at(LOCAL_MONEY, start);
  if (local) return exactly(context.localCurrencies.slice(0, 1), { start, end: start + local });
  const word = sentence.isInName(start) ? null : currencyWordAt(sentence, start);
  if (!word || word.certainty === 'guess' || sentence.gap(start) === 'hyphen') return null;
  const isIntroduced = sentence.before(CURRENCY_LEAD_IN, start) > 0;
  if (word.certainty === 'firm')
    return isIntroduced || !sentence.continuesAt(word.end) || sentence.isPlural(word.end - 1) ? word : null;
  const followsMoney =
    ['price', 'payment'].includes(sentence.role(start - 1) ?? '') || correctionBefore(sentence, start);
  const isPlace = sentence.isCapitalised(start);
  return !sentence.continuesAt(word.end) && ((isIntroduced && !isPlace) || followsMoney) ? word : null;
}

function currencyOfFirst(sentence: Sentence, prices: Quantity[], context: ParseContext): CurrencyWord | null {
  const loose = sentence.scan((index) => looseCurrencyAt(sentence, index, context));
  for (const word of loose) sentence.claim(word, 'price');
  const attached = prices.find(({ currency }) => currency);
  const own = attached?.currency ? [{ ...attached.currency, start: attached.start, end: attached.end }] : [];
  const [first, ...others] = standing(
    sentence,
    [...own, ...loose].sort((a, b) => a.start - b.start),
  );
  return others.reduce<CurrencyWord | null>((known, word) => {
    const shared = word.codes.filter((code) => known?.codes.includes(code) || known?.soundsLike.includes(code));
    if (shared.length > 0) return { ...word, codes: shared };
    return { ...word, codes: unique([...(known?.codes ?? []), ...word.codes]), isContested: true };
  }, first ?? null);
}

/** "To fifty", "for hundred" and "twenty for euros" may each have lost a digit to dictation. */
function lostDigit(sentence: Sentence, { start, end, value, currency }: Quantity): Big | null {
  const before =
    sentence.isFree(start - 1) && sentence.gap(start) !== 'pause' ? sentence.match(homophones(), start - 1) : null;
  if (!before || currency?.start === start) return null;
  if (sentence.at(HUNDRED, start) || sentence.word(start) === 'thousand') return value.times(before.value);
  const isGrammar =
    sentence.before(MARKS.partyBefore, start) ||
    sentence.before('came to, comes to, up to, out to', start) ||
    sentence.keyword(start - 1);
  return !isGrammar && value.gte(10) && value.lt(100) && end > start ? value.div(100).plus(before.value) : null;
}

/** Whatever stands by a price and could change it makes it a question. */
function withDoubts(sentence: Sentence, price: Quantity): Quantity {
  const { start, end, rivals } = price;
  const lost = lostDigit(sentence, price);
  if (lost) return { ...price, rivals: [...(rivals ?? []), lost] };
  const isDoubtful =
    sentence.gap(start) === 'dash' ||
    (sentence.gap(start + 1) === 'hyphen' && sentence.tokens[start]?.kind === 'sign') ||
    sentence.before(SUMS.negative, start) ||
    (sentence.gap(start) !== 'pause' && !sentence.isInName(start - 1) && sentence.before(SUMS.vagueBefore, start)) ||
    sentence.next(SUMS.vagueAfter, end) ||
    (sentence.isFree(end) && sentence.gap(end) !== 'pause' && sentence.at(`${HUNDRED}, thousand, million, point`, end));
  return isDoubtful ? { ...price, rivals: rivals ?? [] } : price;
}

/** "15 euros, no, 16" keeps its currency, and "50 thousand, no, 60" may keep its thousands. */
function corrected(old: Quantity, price: Quantity): Quantity {
  const dropsScale = old.value.gte(1000) && old.value.mod(1000).eq(0) && price.value.lt(old.value.div(100));
  const rivals = dropsScale ? [price.value.times(1000)] : price.rivals;
  return { ...price, rivals, currency: price.currency ?? old.currency };
}

/** "Twenty for euros" is one number. */
function joinHomophones(quantities: Quantity[]): Quantity[] {
  return quantities.flatMap((quantity, index) => {
    const isTail = (head?: Quantity, tail?: Quantity) =>
      head &&
      tail &&
      head.end === tail.start &&
      !head.currency &&
      head.value.mod(10).eq(0) &&
      tail.rivals &&
      tail.value.lt(10);
    const previous = quantities[index - 1];
    if (isTail(quantity, quantities[index + 1])) return [];
    return previous && isTail(previous, quantity)
      ? [{ ...quantity, start: previous.start, value: previous.value.plus(quantity.value), rivals: [previous.value] }]
      : [quantity];
  });
}

/** Finds the prices that stand after corrections, and claims their words. */
export function findPrices(sentence: Sentence, context: ParseContext): Prices {
  const quantities = joinHomophones(findQuantities(sentence, context));
  const sorted = sortNumbers(sentence, quantities);
  const doubted = sorted.prices.map((price) => withDoubts(sentence, price));
  for (const quantity of quantities) if (quantity.currency) sentence.claim(quantity, 'detail');
  for (const price of doubted) sentence.claim(price, 'price');
  const prices = standing(sentence, doubted, corrected).filter((price, index, all) => {
    const last = all[index - 1];
    const isRepeated =
      last?.value.eq(price.value) &&
      last.form === price.form &&
      sentence.skip('yes, yeah, yep, that is, that was, so', last.end) === price.start;
    return !isRepeated || (price.currency && price.currency.codes[0] !== last?.currency?.codes[0]);
  });
  const currency = currencyOfFirst(sentence, prices, context);
  const isWithdrawn = sentence.findAll(CORRECTIONS.withdrawal).some(({ start }) => !sentence.isInName(start));
  return {
    prices: isWithdrawn
      ? prices.map((price) => ({ rivals: [new Big(0)], ...price, ...(!price.rivals && { rivals: [] }) }))
      : prices,
    counts: sorted.counts,
    currency,
  };
}

/** With no currency found: a sign that is left over, or the "blorp" of "taxi 200 blorp cash". */
export function hasStrayWord(sentence: Sentence, { prices: [price], currency }: Prices): boolean {
  if (!price || currency) return false;
  const isStranded =
    sentence.gap(price.end) !== 'pause' &&
    sentence.isUnknown(price.end) &&
    !(sentence.continuesAt(price.end + 1) && (sentence.keyword(price.end + 1) || sentence.continuesAt(price.end + 2)));
  const hasStraySign = sentence.tokens.some(({ text }, index) => sentence.isFree(index) && /\p{Sc}/u.test(text));
  return hasStraySign || (isStranded && sentence.hasContent({ start: 0, end: price.start }));
}
