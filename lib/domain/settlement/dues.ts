import type { CurrencyCode, Id, Money } from '@/types/basics';
import { FUND, OUTSIDE, type Person, type Sharing } from '@/types/people';
import type { ExpenseGroup } from './spending';
import { aboveZero, lesserOf, type ExactAmount } from './units';

/** Their own, or else the trip's. Someone removed owes none. */
export const duesOf = ({ dues, isRemoved }: Person, usual: Money | null): Money | null =>
  isRemoved ? null : (dues ?? usual);

/** Set in a former home currency. They have no day and so no rate, and only the user can say what they are now. */
export const isOutdated = (dues: Money | null | undefined, home: CurrencyCode): boolean =>
  !!dues && dues.currency !== home && dues.amount !== '0';

/** What someone bought for themselves alone is no cost of the team, marked or not. */
export const isOwnPurchase = ({ payerId, shares }: Pick<Sharing, 'payerId' | 'shares'>): boolean =>
  payerId !== null && payerId in shares && Object.keys(shares).length === 1;

/** By dues, its sharers bear it and not the fund. */
export const isBorneBySharers = (expense: Pick<Sharing, 'payerId' | 'shares' | 'isPersonal'>): boolean =>
  expense.isPersonal === true || isOwnPurchase(expense);

const SENDER_ALONE = { [OUTSIDE]: '1' };

/**
 * The expenses as they are borne by dues: the team's as if the sender alone shared them, and the personal ones by
 * their sharers. `all` holds the personal ones too, since the running sums do not tell them apart.
 */
export function borneByDues(all: ExpenseGroup[], personal: ExpenseGroup[], known: Set<Id>): ExpenseGroup[] {
  const isShared = ({ shares }: ExpenseGroup) => Object.keys(shares).some((id) => known.has(id));
  // The fund's money is gone whether or not anyone shares what it bought.
  const asTeams = (group: ExpenseGroup) =>
    group.payerId === FUND || (isShared(group) && !isOwnPurchase(group)) ? { ...group, shares: SENDER_ALONE } : group;
  const takenBack = ({ count, amount, ...group }: ExpenseGroup) => ({
    ...group,
    count: -count,
    amount: amount === null ? null : -amount,
  });
  return [...all.map(asTeams), ...personal.flatMap((group) => [takenBack(asTeams(group)), group])];
}

/** Whatever they put into the fund counts. So does what the fund owes them, which the plan sets against it. */
export const unpaidDues = (dues: ExactAmount, putIn: ExactAmount, balance: ExactAmount): ExactAmount =>
  aboveZero(lesserOf(dues - putIn, -balance));
