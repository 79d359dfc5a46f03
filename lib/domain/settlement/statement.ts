import type { Id } from '@/types/basics';
import type { Shares } from '@/types/people';
import type { PersonAccount, Settlement, StatementLine } from '@/types/settlement';
import { apportion } from './apportion';
import { splitAmong } from './shares';
import { fromFine, toFine, unitOf } from './units';

export type StatementExpense = Omit<StatementLine, 'sharerCount' | 'isShared' | 'part'> & { shares: Shares };

/** Each expense with the person's part of it, rounded so that the parts add up to their share in the table. */
export function statementLines(
  { homeCurrency, accounts }: Settlement,
  account: PersonAccount,
  expenses: StatementExpense[],
): StatementLine[] {
  const known = new Set<Id>(accounts.map(({ person }) => person.id));
  const { id } = account.person;
  const sharersOf = (shares: Shares) => Object.keys(shares).filter((sharer) => known.has(sharer));
  const exact = expenses.map(({ convertedAmount, shares }) => {
    const parts = splitAmong(toFine(convertedAmount ?? '0'), shares, sharersOf(shares));
    return parts.find(([sharer]) => sharer === id)?.[1] ?? 0n;
  });
  const parts = apportion(exact, toFine(account.share), unitOf(homeCurrency));
  return expenses.map(({ shares, ...expense }, index) => ({
    ...expense,
    sharerCount: sharersOf(shares).length,
    isShared: id in shares,
    part: expense.convertedAmount === null ? null : fromFine(parts[index] ?? 0n),
  }));
}
