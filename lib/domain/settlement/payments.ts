import type { Id } from '@/types/basics';
import { FUND } from '@/types/people';
import { descending, lesserOf, type ExactAmount } from './units';

export interface Transfer {
  fromId: Id;
  toId: Id;
  amount: ExactAmount;
}

export interface Balance {
  id: Id;
  amount: ExactAmount;
}

/** The search doubles with each balance. */
const MOST_SEARCHED = 16;

/** Money goes into the fund first, so that it can pay out. */
export const paymentsThroughFund = (balances: Balance[]): Transfer[] => [
  ...balances
    .filter(({ amount }) => amount < 0n)
    .map(({ id, amount }) => ({ fromId: id, toId: FUND, amount: -amount })),
  ...balances.filter(({ amount }) => amount > 0n).map(({ id, amount }) => ({ fromId: FUND, toId: id, amount })),
];

/** The largest debt goes to the largest claim, which takes one payment fewer than there are balances, at most. */
function settleGreedily(balances: Balance[]): Transfer[] {
  const open = balances.map((balance) => ({ ...balance }));
  const payments: Transfer[] = [];
  for (;;) {
    open.sort((one, other) => descending(one.amount, other.amount));
    const creditor = open[0];
    const debtor = open.find(({ amount }) => amount === open[open.length - 1]?.amount);
    if (!creditor || !debtor || creditor.amount <= 0n || debtor.amount >= 0n) return payments;
    const amount = lesserOf(creditor.amount, -debtor.amount);
    payments.push({ fromId: debtor.id, toId: creditor.id, amount });
    creditor.amount -= amount;
    debtor.amount += amount;
  }
}

/** The sum of every subset, at the index whose bits name its members. */
const subsetSums = (balances: Balance[]) =>
  balances.reduce((sums, { amount }) => sums.concat(sums.map((sum) => sum + amount)), [0n]);

/** Every subset that cancels, as bits, in rising order. Found by matching the sums of two halves. */
function cancellingSubsets(balances: Balance[]): number[] {
  const half = balances.length >> 1;
  const lowsBySum = new Map<string, number[]>();
  subsetSums(balances.slice(0, half)).forEach((sum, low) => {
    lowsBySum.set(String(sum), [...(lowsBySum.get(String(sum)) ?? []), low]);
  });
  return subsetSums(balances.slice(half)).flatMap((sum, high) =>
    (lowsBySum.get(String(-sum)) ?? []).map((low) => (high << half) | low),
  );
}

/** As many groups as possible that each cancel: every further group saves a payment. */
function mostGroups(balances: Balance[]): Balance[][] {
  const splits: { members: number; groups: number[] }[] = [];
  for (const members of cancellingSubsets(balances)) {
    let best = { members: 0, groups: [] as number[] };
    for (const part of splits) {
      if ((part.members & members) === part.members && part.groups.length > best.groups.length) best = part;
    }
    splits.push({ members, groups: members === 0 ? [] : [...best.groups, members ^ best.members] });
  }
  return (splits.pop()?.groups ?? []).map((group) => balances.filter((_, index) => group & (1 << index)));
}

/** Settles balances that cancel: in the fewest payments up to 16 open balances, greedily above. */
export function fewestPayments(balances: Balance[]): Transfer[] {
  // Some shortest plan always pairs two opposite balances, and pairing them keeps the search small.
  const pairs: Balance[][] = [];
  const rest: Balance[] = [];
  for (const balance of balances.filter(({ amount }) => amount !== 0n)) {
    const opposite = rest.findIndex(({ amount }) => amount === -balance.amount);
    if (opposite < 0) rest.push(balance);
    else pairs.push([balance, ...rest.splice(opposite, 1)]);
  }
  const position = (id: Id) => balances.findIndex((balance) => balance.id === id);
  return [...pairs, ...(rest.length > MOST_SEARCHED ? [rest] : mostGroups(rest))]
    .flatMap(settleGreedily)
    .sort((one, other) => position(one.fromId) - position(other.fromId) || position(one.toId) - position(other.toId));
}
