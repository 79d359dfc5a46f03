import Big from 'big.js';
import { currencyOf } from '@/lib/constants/currencies';
import { LIMITS } from '@/lib/constants/limits';
import type { CurrencyCode, Decimal } from '@/types/basics';
import type { Conversion } from '@/types/rates';

const FIRST_TOO_LARGE = new Big(10).pow(LIMITS.wholeDigits);

export const sumOf = (amounts: Decimal[]): Decimal =>
  amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed();

/** Halves go away from zero. */
export const roundTo = (amount: Big.BigSource, digits: number): Decimal =>
  new Big(amount).round(digits, Big.roundHalfUp).toFixed();

export const isTooLarge = (amount: Decimal): boolean => new Big(amount).abs().gte(FIRST_TOO_LARGE);

export const decimalsOf = (amount: Decimal): number => new Big(amount).toFixed().split('.')[1]?.length ?? 0;

/** Two decimals, or three in a currency that has three, so that an amount in it never changes. */
export const storedDigits = (home: CurrencyCode): number => Math.max(2, currencyOf(home).digits);

export const convertAt = (amount: Decimal, rate: Decimal, home: CurrencyCode): Decimal =>
  roundTo(new Big(amount).times(rate), storedDigits(home));

export const inRealUnits = (amount: Big.BigSource, currency: CurrencyCode): Decimal =>
  roundTo(amount, currencyOf(currency).digits);

/** The decimals to show: the currency's usual ones, or the cents of one that seldom has any, as in 1,234.56 COP. */
export function digitsFor(amount: Decimal, currency: CurrencyCode): number {
  const { digits, mostDigits } = currencyOf(currency);
  return mostDigits > digits && decimalsOf(amount) > digits ? mostDigits : digits;
}

/**
 * An entry's one figure at home, of which every total, budget and share is made. What a rate gave is rounded to the
 * currency's real unit, such as a whole yen. What the user typed stays as it is. `shownAmountOf` is the same in SQL.
 */
export function shownAmount({ convertedAmount, homeCurrency, rateStatus, rateSource }: Conversion): Decimal | null {
  if (convertedAmount === null || rateStatus === 'same' || rateSource === 'charged') return convertedAmount;
  return inRealUnits(convertedAmount, homeCurrency);
}
