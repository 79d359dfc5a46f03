import type { CurrencyCode, Id } from '@/types/basics';
import type { Holding } from '@/types/cash';
import { FUND } from '@/types/people';
import type { Transfer } from './payments';
import { splitAmong } from './shares';
import { addTo, type Spending, type Sums } from './spending';
import { addUp, toExact, type ExactAmount } from './units';

/**
 * What the fund really spent, known once it has no foreign money left: all that it was handed, less what it handed
 * back and what it holds in the home currency. Null until then.
 */
export function realSpending(byCurrency: Holding[], transfers: Transfer[], home: CurrencyCode): ExactAmount | null {
  if (byCurrency.some(({ currency, left }) => currency !== home && left !== '0')) return null;
  const handed = transfers.map(({ fromId, toId, amount }) => (toId === FUND ? amount : fromId === FUND ? -amount : 0n));
  return addUp(handed) - addUp(byCurrency.map(({ left }) => toExact(left)));
}

export const listedSpending = ({ paid, unassigned }: Spending): ExactAmount =>
  (paid.get(FUND) ?? 0n) + unassigned.paidByFund;

/** With what the fund really spent, the difference borne in equal parts. */
export function withDifferenceOn(bearerIds: Id[], spending: Spending, real: ExactAmount | null): Spending {
  const difference = real === null ? 0n : real - listedSpending(spending);
  if (difference === 0n || bearerIds.length === 0) return spending;
  const fund = new Map(spending.shares.fund);
  for (const [id, part] of splitAmong(difference, {}, bearerIds)) addTo(fund, id, part);
  return { ...spending, shares: { ...spending.shares, fund }, paid: addTo(new Map(spending.paid), FUND, difference) };
}

/**
 * The fund's expenses, each converted and rounded by itself, can add up to a little more or less than it really
 * spent. Those who shared them bear the difference, so that an empty purse reads zero. Where the fund only changed
 * money, or got back more than it spent, the whole team does.
 */
export function withRealSpending(teamIds: Id[], spending: Spending, real: ExactAmount | null): Spending {
  const listed = listedSpending(spending);
  if (real === null || real <= 0n || listed <= 0n || listed === real) return withDifferenceOn(teamIds, spending, real);
  const scaled = (amount: ExactAmount) => (amount * real) / listed;
  const paidByFund = scaled(spending.unassigned.paidByFund);
  const fund: Sums = new Map([...spending.shares.fund].map(([id, share]) => [id, scaled(share)]));
  return {
    ...spending,
    shares: { ...spending.shares, fund },
    paid: new Map(spending.paid).set(FUND, real - paidByFund),
    unassigned: { ...spending.unassigned, paidByFund },
  };
}
