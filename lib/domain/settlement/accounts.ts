import type { Id } from '@/types/basics';
import { FUND, OUTSIDE } from '@/types/people';
import { apportion } from './apportion';
import type { Transfer } from './payments';
import { addTo, type Spending, type Sums } from './spending';
import { aboveZero, addUp, lesserOf, roundToUnit, type ExactAmount } from './units';

export type Account = Record<
  'share' | 'owed' | 'paid' | 'handedOver' | 'received' | 'covered' | 'balance',
  ExactAmount
>;

interface Books {
  personIds: Id[];
  spending: Spending;
  /** What the balances go by: `spending` itself, the same with what the fund really spent, or as dues have it. */
  borne: Spending;
  transfers: Transfer[];
  /** The trip's total, unrounded. */
  total: ExactAmount;
  unit: ExactAmount;
  /** Gifts then cover nobody's share. */
  byDues: boolean;
}

const sumAt = (id: Id, ...sums: Sums[]) => addUp(sums.map((each) => each.get(id) ?? 0n));

const sumAll = (sums: Sums) => addUp([...sums.values()]);

/**
 * The table, rounded once. Each figure is within a unit of the exact one, each column adds up, and a balance is
 * the sum of its row as shown. `FUND` and `OUTSIDE` have accounts too.
 */
export function roundAccounts({ personIds, spending, borne, transfers, total, unit, byDues }: Books) {
  const ids = [...personIds, FUND, OUTSIDE];
  const { person, fund, nobody } = borne.shares;
  const sumsOf = (amounts: ExactAmount[]): Sums => new Map(ids.map((id, index) => [id, amounts[index] ?? 0n]));

  const exactShares = ids.map((id) => sumAt(id, ...Object.values(spending.shares)));
  const shares = apportion([...exactShares, spending.unassigned.amount], roundToUnit(total, unit), unit);
  const unassigned = shares.pop() ?? 0n;

  // Each column leans against the rounding of those before it, so that a balance stays close to the exact one.
  const drift: Sums = new Map();
  function column(
    sign: 1n | -1n,
    exactOf: (id: Id) => ExactAmount,
    columnTotal: ExactAmount,
    given?: ExactAmount[],
  ): Sums {
    const leanings = ids.map((id) => -sign * sumAt(id, drift));
    const rounded = sumsOf(given ?? apportion(ids.map(exactOf), columnTotal, unit, leanings));
    for (const id of ids) addTo(drift, id, sign * (sumAt(id, rounded) - exactOf(id)));
    return rounded;
  }

  const [given, taken]: [Sums, Sums] = [new Map(), new Map()];
  for (const { fromId, toId, amount } of transfers) {
    addTo(given, fromId, amount);
    addTo(taken, toId, amount);
  }
  const moved = roundToUnit(sumAll(given), unit);
  const settleable = roundToUnit(sumAll(borne.paid), unit);
  const owesShare = nobody.size === 0 && borne === spending;
  const exactOwed = (id: Id) => sumAt(id, person, fund);
  // Rounded the way the shares were, so that a difference of one cent moves one person's figure and no more.
  const asShares = exactShares.map((exact, index) => (shares[index] ?? 0n) - exact);
  const roundedOwed = owesShare ? shares : apportion(ids.map(exactOwed), settleable, unit, asShares);
  const owed = column(-1n, exactOwed, settleable, roundedOwed);
  const paid = column(1n, (id) => sumAt(id, borne.paid), sumAll(owed));
  const handedOver = column(1n, (id) => sumAt(id, given), moved);
  const received = column(-1n, (id) => sumAt(id, taken), moved);

  const fundPaid = sumAt(FUND, borne.paid);
  const giftsKept = aboveZero(sumAt(OUTSIDE, handedOver) - sumAt(OUTSIDE, received));
  // Refunds can pass what the fund paid, and then there is nothing to cover.
  const giftsUsed = fundPaid > 0n && !byDues ? lesserOf(giftsKept, sumAt(FUND, paid)) : 0n;
  const covered = column(1n, (id) => (giftsUsed === 0n ? 0n : (sumAt(id, fund) * giftsUsed) / fundPaid), giftsUsed);

  const share = sumsOf(shares);
  const accountOf = (id: Id): Account => ({
    share: sumAt(id, share),
    owed: sumAt(id, owed),
    paid: sumAt(id, paid),
    handedOver: sumAt(id, handedOver),
    received: sumAt(id, received),
    covered: sumAt(id, covered),
    balance: sumAt(id, paid, handedOver, covered) - sumAt(id, received, owed),
  });
  return { accountOf, unassigned, giftsUsed: sumAll(covered) };
}
