import type { Id } from '@/types/basics';
import { FUND, type Shares } from '@/types/people';
import { splitAmong } from './shares';
import type { ExactAmount } from './units';

/** Expenses that have the same payer and the same shares. */
export interface ExpenseGroup {
  payerId: Id | null;
  shares: Shares;
  count: number;
  /** Their sum in the home currency, or null for those without a rate. */
  amount: ExactAmount | null;
}

type Payer = 'person' | 'fund' | 'nobody';

/** Unrounded sums by person id, or by `FUND`. */
export type Sums = Map<Id, ExactAmount>;

export const addTo = (sums: Sums, id: Id, amount: ExactAmount) => sums.set(id, (sums.get(id) ?? 0n) + amount);

/** A trip's expenses, added up without rounding. */
export interface Spending {
  /** Each person's shares, apart by who paid. */
  shares: Record<Payer, Sums>;
  /** For expenses that can be settled. */
  paid: Sums;
  unassigned: { amount: ExactAmount; count: number; paidByFund: ExactAmount };
  unsettled: { amount: ExactAmount; count: number };
  lacking: { unassigned: number; noPayer: number; rateMissing: number };
}

export const noSpending = (): Spending => ({
  shares: { person: new Map(), fund: new Map(), nobody: new Map() },
  paid: new Map(),
  unassigned: { amount: 0n, count: 0, paidByFund: 0n },
  unsettled: { amount: 0n, count: 0 },
  lacking: { unassigned: 0, noPayer: 0, rateMissing: 0 },
});

/** Someone who is not `known` counts as neither payer nor sharer. */
export function addSpending(spending: Spending, groups: ExpenseGroup[], known: Set<Id>): void {
  const { lacking, unassigned, unsettled } = spending;
  for (const { payerId, shares, count, amount } of groups) {
    const sharerIds = Object.keys(shares).filter((id) => known.has(id));
    const isShared = sharerIds.length > 0;
    const payer = payerId === FUND ? 'fund' : payerId !== null && known.has(payerId) ? 'person' : 'nobody';
    if (payer === 'nobody') lacking.noPayer += count;
    if (!isShared) lacking.unassigned += count;
    if (amount === null) {
      lacking.rateMissing += count;
      unsettled.count += count;
      continue;
    }
    for (const [id, part] of splitAmong(amount, shares, sharerIds)) addTo(spending.shares[payer], id, part);
    if (!isShared) {
      unassigned.amount += amount;
      unassigned.count += count;
      if (payer === 'fund') unassigned.paidByFund += amount;
    }
    if (payerId !== null && payer !== 'nobody' && isShared) {
      addTo(spending.paid, payerId, amount);
    } else {
      unsettled.amount += amount;
      unsettled.count += count;
    }
  }
}
