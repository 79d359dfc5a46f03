import type { CurrencyCode } from '@/types/basics';
import type { Holding } from '@/types/cash';
import { FUND } from '@/types/people';
import type { Transfer } from './payments';
import type { Spending, Sums } from './spending';
import { addUp, toFine, type Fine } from './units';

/**
 * What the fund really spent, known once it has no foreign money left: all that it was handed, less what it handed
 * back and what it holds in the home currency. Null until then.
 */
export function realSpending(byCurrency: Holding[], transfers: Transfer[], home: CurrencyCode): Fine | null {
  if (byCurrency.some(({ currency, left }) => currency !== home && left !== '0')) return null;
  const handed = transfers.map(({ fromId, toId, amount }) => (toId === FUND ? amount : fromId === FUND ? -amount : 0n));
  return addUp(handed) - addUp(byCurrency.map(({ left }) => toFine(left)));
}

export const listedSpending = ({ paid, unassigned }: Spending): Fine => (paid.get(FUND) ?? 0n) + unassigned.paidByFund;

/**
 * The fund's expenses, each converted and rounded by itself, can add up to a little more or less than it really
 * spent. Those who shared them bear the difference, so that an empty envelope reads zero.
 */
export function withRealSpending(spending: Spending, real: Fine | null): Spending {
  const listed = listedSpending(spending);
  if (real === null || real <= 0n || listed <= 0n || listed === real) return spending;
  const scaled = (amount: Fine) => (amount * real) / listed;
  const paidByFund = scaled(spending.unassigned.paidByFund);
  const fund: Sums = new Map([...spending.shares.fund].map(([id, share]) => [id, scaled(share)]));
  return {
    ...spending,
    shares: { ...spending.shares, fund },
    paid: new Map(spending.paid).set(FUND, real - paidByFund),
    unassigned: { ...spending.unassigned, paidByFund },
  };
}
