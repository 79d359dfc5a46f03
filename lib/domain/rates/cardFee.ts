import Big from 'big.js';
import { formatNumber } from '@/lib/domain/money/format';
import type { Decimal } from '@/types/basics';
import type { Conversion } from '@/types/rates';
import { rateOf } from './rate';

const percentOf = (fee: Decimal | null) => new Big(fee ?? 0).plus(100);

/** A rate with a card's percentage in it, in place of the `former` one. So amount × rate stays the converted amount. */
export const withFee = (rate: Decimal, fee: Decimal | null, former: Decimal | null = null): Decimal =>
  fee === former ? rate : rateOf(percentOf(fee).times(rate), percentOf(former));

/** The fee that is in an entry's rate. An own rate and a cash rate have none. */
export const feeInRate = ({ rateSource, cardFee }: Conversion): Decimal | null =>
  rateSource === 'provider' ? cardFee : null;

export const formatFee = (fee: Decimal): string => `${formatNumber(fee)}%`;
