import { apportion } from './apportion';
import type { Balance } from './payments';
import { aboveZero, addUp, lesserOf, type ExactAmount } from './units';

/**
 * What the fund paid for nobody is in no share, yet the money is gone. Unused gifts bear it first. The rest is held
 * back from those who would get money back, in proportion, so that the fund never promises more than it has.
 */
export function bearUnassigned(spent: ExactAmount, unusedGifts: ExactAmount, balances: Balance[], unit: ExactAmount) {
  const fromGifts = lesserOf(aboveZero(spent), aboveZero(unusedGifts));
  const claims = balances.map(({ amount }) => aboveZero(amount));
  const claimed = addUp(claims);
  const held = lesserOf(aboveZero(spent) - fromGifts, claimed);
  const exact = claims.map((claim) => (held === 0n ? 0n : (claim * held) / claimed));
  return { giftsLeft: unusedGifts - fromGifts, heldBack: apportion(exact, held, unit) };
}
