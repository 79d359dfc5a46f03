import type { Decimal, Id } from '@/types/basics';
import type { Shares } from '@/types/people';
import { addUp, scaledBy, type Fine } from './units';

const WEIGHT_DIGITS = 30;

const scaledWeight = (weight: Decimal = '0') => scaledBy(weight, WEIGHT_DIGITS);

/** Divides an amount by the sharers' weights, unrounded. The one definition of a share. */
export function splitAmong(amount: Fine, shares: Shares, sharerIds = Object.keys(shares)): [Id, Fine][] {
  const [first] = sharerIds;
  if (first === undefined) return [];
  if (sharerIds.every((id) => shares[id] === shares[first])) {
    const part = amount / BigInt(sharerIds.length);
    return sharerIds.map((id) => [id, part]);
  }
  const weights = sharerIds.map((id) => scaledWeight(shares[id]));
  const whole = addUp(weights);
  return sharerIds.map((id, index) => [id, (amount * (weights[index] ?? 0n)) / whole]);
}
