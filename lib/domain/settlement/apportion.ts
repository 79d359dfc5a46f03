import { addUp, descending, roundToUnit, type ExactAmount } from './units';

// Division cuts each share short in its last decimal. Dropping that noise lets equal shares tie.
const NOISE = 1_000_000n;

const negated = (amounts: ExactAmount[]) => amounts.map((amount) => -amount);

/**
 * Rounds each amount down or up to a whole unit so that they add up to `total`: the largest remainders go up,
 * and the earlier of two equal ones. `leanings` are added to the remainders, to offset earlier rounding.
 * A total below zero is rounded as its mirror image, so −1.00 among three is −0.34, −0.33, −0.33.
 */
export function apportion(
  exact: ExactAmount[],
  total: ExactAmount,
  unit: ExactAmount,
  leanings: ExactAmount[] = [],
): ExactAmount[] {
  if (total < 0n) return negated(apportion(negated(exact), -total, unit, negated(leanings)));
  const parts = exact.map((amount, index) => {
    const steady = roundToUnit(amount, NOISE);
    const remainder = ((steady % unit) + unit) % unit;
    const claim = roundToUnit(remainder + (leanings[index] ?? 0n), NOISE);
    return { index, rounded: steady - remainder, remainder, claim };
  });
  const spare = Number((total - addUp(parts.map(({ rounded }) => rounded))) / unit);
  const raised = parts
    .filter(({ remainder }) => remainder > 0n)
    .sort((one, other) => descending(one.claim, other.claim) || one.index - other.index)
    .slice(0, spare);
  for (const part of raised) part.rounded += unit;
  return parts.map(({ rounded }) => rounded);
}
