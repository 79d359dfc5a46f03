import Big from 'big.js';
import { digitsFor, sumOf } from '@/lib/domain/money/decimal';
import { formatMoney, formatNumber } from '@/lib/domain/money/format';
import type { Decimal, Id, Money } from '@/types/basics';
import type { Shares, Sharing } from '@/types/people';

export type Split = Pick<Sharing, 'shares' | 'splitMode'>;

/** Stands in a form for a part that is empty or unreadable. The store refuses it, so it can never be saved. */
export const UNFILLED = '0';

/** Those who stay keep their parts. */
export function withSharers({ shares, splitMode }: Split, personIds: Id[]): Split {
  const newPart = splitMode === 'amounts' ? UNFILLED : '1';
  return {
    shares: Object.fromEntries(personIds.map((id) => [id, shares[id] ?? newPart])),
    splitMode: personIds.length === 0 ? 'equal' : splitMode,
  };
}

export const toggled = (ids: Id[], id: Id): Id[] =>
  ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];

export const isSharedByExactly = (shares: Shares, personIds: Id[]): boolean =>
  personIds.length > 0 && Object.keys(shares).length === personIds.length && personIds.every((id) => id in shares);

/** Negative when the parts come to more than the amount. */
export const leftToAssign = (shares: Shares, amount: Decimal): Decimal =>
  new Big(amount).minus(sumOf(Object.values(shares))).toFixed();

/** Shares what is left among the sharers who have no part yet. Null when there is none, or too little for each. */
export function withRestSpread(shares: Shares, { amount, currency }: Money): Shares | null {
  const open = Object.keys(shares).filter((id) => shares[id] === UNFILLED);
  const left = leftToAssign(shares, amount);
  const scale = 10 ** digitsFor(left, currency);
  const units = new Big(left).times(scale);
  if (open.length === 0 || units.lt(open.length)) return null;
  const spare = units.mod(open.length);
  const each = units.minus(spare).div(open.length);
  const parts = open.map((id, index) => [
    id,
    each
      .plus(spare.gt(index) ? 1 : 0)
      .div(scale)
      .toFixed(),
  ]);
  return { ...shares, ...Object.fromEntries(parts) };
}

export const inMode = (shares: Shares, splitMode: Split['splitMode']): Split =>
  withSharers({ shares: {}, splitMode }, Object.keys(shares));

export const percentOf = (part: Decimal, whole: Decimal): string =>
  `${formatNumber(new Big(part).times(100).div(whole).round(1).toFixed())}%`;

/** Why a form's split cannot be saved, or null. */
export function splitProblem({ shares, splitMode }: Split, { amount, currency }: Money): string | null {
  const parts = Object.values(shares);
  if (parts.includes(UNFILLED)) {
    return `Give each sharer a ${splitMode === 'amounts' ? 'part' : 'weight'} above zero, or untick them.`;
  }
  if (splitMode !== 'amounts' || leftToAssign(shares, amount) === '0') return null;
  return `The parts add up to ${formatMoney(sumOf(parts), currency)}, not ${formatMoney(amount, currency)}.`;
}
