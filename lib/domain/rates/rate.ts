import Big from 'big.js';
import type { Decimal } from '@/types/basics';

const RATE_DIGITS = 12;

// Cut far past the last digit kept, so that the one rounding that follows is exact.
const Exact = Big();
Exact.DP = 48;
Exact.RM = Big.roundDown;

/** `worth` ÷ `units`, to 12 significant digits. */
export const rateOf = (worth: Big.BigSource, units: Big.BigSource): Decimal =>
  new Exact(worth).div(units).prec(RATE_DIGITS, Big.roundHalfUp).toFixed();

/** Far beyond any pair of real currencies, and within what a rate's column holds. */
export const isPlausibleRate = (rate: Decimal): boolean => new Big(rate).gte('1e-18') && new Big(rate).lte('1e18');
