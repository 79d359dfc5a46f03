import Big from 'big.js';
import { currencyOf } from '@/lib/constants/currencies';
import type { CurrencyCode, Decimal } from '@/types/basics';

/** Money as a whole number with 12 decimals beyond the stored three, so that shares add up unrounded. */
export type ExactAmount = bigint;

const EXACT_DIGITS = 15;

export const EXACT_PER_THOUSANDTH = BigInt(1e12);

export const toExact = (amount: Decimal): ExactAmount => BigInt(new Big(amount).times(`1e${EXACT_DIGITS}`).toFixed(0));

export const fromExact = (amount: ExactAmount): Decimal => new Big(`${amount}e-${EXACT_DIGITS}`).toFixed();

/** The currency's smallest real unit: a cent, a whole yen. Sums typed with cents where that is rare make it a cent. */
export function unitOf(currency: CurrencyCode, sums: ExactAmount[]): ExactAmount {
  const { digits, mostDigits } = currencyOf(currency);
  const usual = toExact(`1e-${digits}`);
  return sums.every((sum) => sum % usual === 0n) ? usual : toExact(`1e-${mostDigits}`);
}

export const addUp = (amounts: bigint[]): bigint => amounts.reduce((sum, amount) => sum + amount, 0n);

export const lesserOf = (one: bigint, other: bigint): bigint => (one < other ? one : other);

export const aboveZero = (amount: bigint): bigint => (amount > 0n ? amount : 0n);

export const descending = (one: bigint, other: bigint): number => Number(other > one) - Number(other < one);

/** Halves go away from zero. */
export const roundToUnit = (amount: ExactAmount, unit: ExactAmount): ExactAmount =>
  ((amount + (amount < 0n ? -unit : unit) / 2n) / unit) * unit;
