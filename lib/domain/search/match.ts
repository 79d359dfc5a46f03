import { currencyOf } from '@/lib/constants/currencies';
import { plainDigits } from '@/lib/domain/money/plainDigits';
import { readNumber } from '@/lib/domain/money/readAmount';
import { foldText } from '@/lib/domain/text';
import type { CurrencyCode, Money } from '@/types/basics';
import type { Searchable } from '@/types/search';

/** Letters whose stroke Unicode does not count as an accent, and the quotes that a phone's keyboard curls. */
// prettier-ignore
const PLAIN: Record<string, string> = {
  ø: 'o', ł: 'l', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ς: 'σ',
  '‘': "'", '’': "'", ʻ: "'", '“': '"', '”': '"',
};

const foldRun = (run: string) => foldText(plainDigits(run)).replace(/./g, (letter) => PLAIN[letter] ?? letter);

/** A trip's whole text passes through here, so only what is beyond ASCII takes the slow way. */
export const searchForm = (text: string): string =>
  text
    .replace(/[^\S ]/g, ' ')
    .replace(/[^ -~]+/g, foldRun)
    .toLowerCase();

/** "1.500" may be either, whatever the phone's own mark. */
const readingsOf = (word: string) =>
  (['.', ','] as const).flatMap((mark) => readNumber(word, { mark, allowZero: true }).amount ?? []);

function namesOf(currency: CurrencyCode): string[] {
  const { name, symbol, localSymbol } = currencyOf(currency);
  const words = name.split(' ').flatMap((word) => [word, `${word}s`]);
  return [currency, symbol ?? '', localSymbol ?? '', ...words].map(searchForm);
}

type Test = (entry: Searchable, figure: Money) => boolean;

function numberTest(word: string): Test {
  const readings = readingsOf(word);
  // "12" finds 12.50 too, but "12.00" does not.
  const wholes = /[.,]\d\d?$/.test(word) ? [] : readings.map((amount) => `${amount}.`);
  // The spoken words hold the amount, and 15 must not find 150 there.
  const alone = new RegExp(`(^|[^\\d.,]|\\D[.,])${word.replace(/[^\w ]/g, '\\$&')}(?!\\d|[.,]\\d{3})`);
  return ({ written, spoken }, { amount }) =>
    readings.includes(amount) ||
    wholes.some((whole) => amount.startsWith(whole)) ||
    written.includes(word) ||
    (spoken.includes(word) && alone.test(spoken));
}

function wordTest(word: string, mayBeCurrency: boolean): Test {
  const isNamed: Record<CurrencyCode, boolean> = {};
  return ({ written, spoken }, { currency }) =>
    written.includes(word) ||
    spoken.includes(word) ||
    (mayBeCurrency && (isNamed[currency] ??= namesOf(currency).includes(word)));
}

/** Every word has to be somewhere in the expense. Beside a number, a word may name its currency. */
export function matcherFor(query: string): (entry: Searchable) => boolean {
  const words = searchForm(query)
    // A refund is found by its figure, with or without the minus.
    .replace(/(^| )[-−](?=[\d\p{Sc}])/gu, '$1')
    .split(/(\p{Sc})/u)
    .map((part) => part.trim())
    // "1 500" is one number.
    .flatMap((part) => (readingsOf(part).length > 0 ? part : part.split(' ')))
    .filter(Boolean);
  const numbers = new Set(words.filter((word) => readingsOf(word).length > 0));
  const tests = [...new Set(words)].map((word) =>
    numbers.has(word) ? numberTest(word) : wordTest(word, numbers.size > 0),
  );
  return (entry) => tests.length > 0 && entry.figures.some((figure) => tests.every((test) => test(entry, figure)));
}
