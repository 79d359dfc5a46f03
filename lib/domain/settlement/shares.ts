import type { Decimal, Id } from '@/types/basics';
import type { Shares } from '@/types/people';
import { addUp, type ExactAmount } from './units';

const decimalsIn = (weight: Decimal) => (weight.includes('.') ? weight.length - weight.indexOf('.') - 1 : 0);

/** Whole numbers in the same proportions. */
function wholeWeights(weights: Decimal[]): bigint[] {
  const digits = Math.max(...weights.map(decimalsIn));
  return weights.map((weight) => BigInt(weight.replace('.', '') + '0'.repeat(digits - decimalsIn(weight))));
}

export const isEven = (shares: Shares, sharerIds: Id[]): boolean =>
  sharerIds.every((id) => shares[id] === shares[sharerIds[0] ?? id]);

/** Divides an amount by the sharers' weights, unrounded. */
export function splitAmong(amount: ExactAmount, shares: Shares, sharerIds = Object.keys(shares)): [Id, ExactAmount][] {
  if (sharerIds.length === 0) return [];
  if (isEven(shares, sharerIds)) {
    const part = amount / BigInt(sharerIds.length);
    return sharerIds.map((id) => [id, part]);
  }
  const weights = wholeWeights(sharerIds.map((id) => shares[id] ?? '0'));
  const whole = addUp(weights);
  return sharerIds.map((id, index) => [id, (amount * (weights[index] ?? 0n)) / whole]);
}
