import Big from 'big.js';
import { currencyOf } from '@/lib/constants/currencies';
import { LIMITS } from '@/lib/constants/limits';
import type { CurrencyCode, Decimal } from '@/types/basics';
import { decimalsOf, isTooLarge, sumOf } from './decimal';
import { deviceDecimalMark, figureIn, formatNumber, type DecimalMark } from './format';
import { plainDigits } from './plainDigits';

export type AmountReading = { amount: Decimal; problem?: undefined } | { amount?: undefined; problem: string };

interface ReadOptions {
  allowZero?: boolean;
  mark?: DecimalMark;
}

const LONGEST_INPUT = 60;
const MOST_TERMS = 50;
const NOT_A_NUMBER = 'Enter a number, such as 12.50.';
const TOO_LARGE = `That is too large: ${LIMITS.wholeDigits} digits at most.`;

/** Unlike a point or a comma, it never groups thousands. */
const ARABIC_DECIMAL_MARK = '\u066b';

/** With the Arabic thousands mark and comma. */
const SEPARATORS: Record<string, string> = {
  '’': "'",
  '\u066c': "'",
  '\u060c': ',',
  '。': '.',
  [ARABIC_DECIMAL_MARK]: '.',
};

/** Thousands, or the Indian pairs before the last three. */
const isGrouped = (groups: string[]) => /^[1-9](\d{0,2}( \d{3})*|\d?( \d\d)+ \d{3})$/.test(groups.join(' '));

function readFigure(figure: string, mark: DecimalMark): Decimal | null {
  if (!/^[\d.,' ]*\d[.,]?$/.test(figure)) return null;
  const groups = figure.split(/\D/);
  const separators: string[] = figure.match(/\D/g) ?? [];
  const last = separators[separators.length - 1];
  const couldBeThousands = separators.length === 1 && isGrouped(groups);
  const isDecimalMark =
    (last === '.' || last === ',') &&
    separators.indexOf(last) === separators.length - 1 &&
    (!couldBeThousands || last === mark);
  const fraction = isDecimalMark ? groups.pop() : '';
  const groupMarks = new Set(isDecimalMark ? separators.slice(0, -1) : separators);
  if (groupMarks.size > 1 || (groups.length > 1 && !isGrouped(groups))) return null;
  return new Big(`0${groups.join('')}.${fraction}0`).toFixed();
}

/** Reads a typed figure of any precision, such as a rate or a weight. "1.500" follows the phone's decimal mark. */
export function readNumber(typed: string, { allowZero, mark = deviceDecimalMark() }: ReadOptions = {}): AmountReading {
  const text = plainDigits(typed)
    .replace(/\s+/g, ' ')
    .replace(/[^\d ]/g, (sign) => SEPARATORS[sign] ?? sign)
    .trim();
  if (text === '') return { problem: 'Enter an amount.' };
  if (text.length > LONGEST_INPUT) return { problem: /^[\d., ]+$/.test(text) ? TOO_LARGE : NOT_A_NUMBER };
  const amount = readFigure(text.replace(/^[-−–+] ?/, ''), typed.includes(ARABIC_DECIMAL_MARK) ? '.' : mark);
  if (amount === null) return { problem: NOT_A_NUMBER };
  if (/^[-−–]/.test(text)) return { problem: 'The amount cannot be negative.' };
  if (amount === '0' && !allowZero) return { problem: 'The amount must be more than zero.' };
  return isTooLarge(amount) ? { problem: TOO_LARGE } : { amount };
}

export function decimalsProblem(amount: Decimal, currency: CurrencyCode): string | null {
  const { mostDigits } = currencyOf(currency);
  if (decimalsOf(amount) <= mostDigits) return null;
  return mostDigits === 0 ? `${currency} has no decimals.` : `${currency} has ${mostDigits} decimals at most.`;
}

function readTerm(typed: string, currency: CurrencyCode, options: ReadOptions): AmountReading {
  const { symbol, localSymbol, digits } = currencyOf(currency);
  const figure = [currency, symbol, localSymbol].reduce<string>(
    (text, sign) => (sign ? text.replace(sign.normalize('NFKC').toUpperCase(), '') : text),
    plainDigits(typed).toUpperCase(),
  );
  const otherSign = /\d/.test(figure) && figure.match(/[$£¥\u0e3f\u20a0-\u20cf]|\b[A-Z]{3}\b/)?.[0];
  if (otherSign && (otherSign.length === 1 || currencyOf(otherSign).name !== otherSign)) {
    return { problem: `This amount is in ${currency}. Change the currency, or leave out “${otherSign}”.` };
  }
  // Where decimals are rare or none, "1.500" can only be fifteen hundred, whatever the phone's locale.
  const mark = digits > 0 ? options.mark : figure.includes('.') ? ',' : '.';
  const reading = readNumber(figure, { ...options, mark });
  if (reading.amount === undefined) return reading;
  const problem = decimalsProblem(reading.amount, currency);
  return problem ? { problem } : reading;
}

const termsOf = (typed: string) => plainDigits(typed).trim().replace(/^\+/, '').split('+');

/** The one reader for typed money: a figure, or a sum of them. It may carry its own currency's sign, not another's. */
export function readAmount(typed: string, currency: CurrencyCode, options: ReadOptions = {}): AmountReading {
  const terms = termsOf(typed);
  if (terms.length === 1) return readTerm(typed, currency, options);
  if (terms.length > MOST_TERMS) return { problem: `Add up ${MOST_TERMS} figures at most.` };
  if (terms.some((term) => term.trim() === '')) return { problem: 'Finish the sum, or take away the spare “+”.' };
  const amounts: Decimal[] = [];
  for (const term of terms) {
    const reading = readTerm(term, currency, { ...options, allowZero: true });
    if (reading.amount === undefined) return reading;
    amounts.push(reading.amount);
  }
  return readNumber(sumOf(amounts), { ...options, mark: '.' });
}

/** What a field shows while it is not being edited: a sum's result, and grouped digits. Anything else is as typed. */
export function restingAmount(typed: string, currency: CurrencyCode): string {
  const { amount } = readAmount(typed, currency, { allowZero: true });
  if (amount === undefined || (termsOf(typed).length === 1 && new Big(amount).lt(1000))) return typed;
  return amount.includes('.') ? figureIn(currency, amount) : formatNumber(amount);
}
