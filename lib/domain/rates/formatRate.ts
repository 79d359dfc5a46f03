import Big from 'big.js';
import { convertAt, inRealUnits, roundTo } from '@/lib/domain/money/decimal';
import { formatMoney, formatNumber } from '@/lib/domain/money/format';
import type { CurrencyCode, Decimal } from '@/types/basics';
import type { ExchangeInput } from '@/types/rates';
import { rateOf } from './rate';

const SHOWN_DIGITS = 5;

/** One `unit` buys `figure` of `other`. */
export interface ReadableRate {
  unit: CurrencyCode;
  figure: Decimal;
  other: CurrencyCode;
}

/** A rate (home units for one local unit) turned so that its figure is 1 or more, as a money changer's board has it. */
export function readableRate(rate: Decimal, currency: CurrencyCode, home: CurrencyCode): ReadableRate {
  const isTurned = new Big(rate).lt(1);
  const exact = new Big(isTurned ? rateOf(1, rate) : rate);
  const figure = roundTo(exact, Math.max(0, SHOWN_DIGITS - 1 - exact.e));
  return isTurned ? { unit: home, figure, other: currency } : { unit: currency, figure, other: home };
}

/** "1 EUR = 29,001 VND". */
export function formatRate(rate: Decimal, currency: CurrencyCode, home: CurrencyCode): string {
  const { unit, figure, other } = readableRate(rate, currency, home);
  return `1 ${unit} = ${formatNumber(figure)} ${other}`;
}

export const formatExchangeRate = ({ gaveAmount, gaveCurrency, gotAmount, gotCurrency }: ExchangeInput): string =>
  formatRate(rateOf(gaveAmount, gotAmount), gotCurrency, gaveCurrency);

export const formatAtRate = (amount: Decimal, rate: Decimal, home: CurrencyCode): string =>
  formatMoney(inRealUnits(convertAt(amount, rate, home), home), home);

/** "≈ €17.80". */
export const formatEstimate = (amount: Decimal, rate: Decimal, home: CurrencyCode): string =>
  `≈\u00a0${formatAtRate(amount, rate, home)}`;
