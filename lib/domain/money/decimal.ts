import Big from 'big.js';
import { currencyOf } from '@/lib/constants/currencies';
import { LIMITS } from '@/lib/constants/limits';
import type { CurrencyCode, Decimal } from '@/types/basics';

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
