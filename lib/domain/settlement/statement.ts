import type { Id } from '@/types/basics';
import type { Shares } from '@/types/people';
import type { PersonAccount, Settlement, StatementLine } from '@/types/settlement';
import { apportion } from './apportion';
import { isBorneBySharers } from './dues';
import { isEven, splitAmong } from './shares';
import { fromExact, toExact } from './units';

export type StatementExpense = Omit<StatementLine, 'sharerCount' | 'isShared' | 'isEven' | 'part'> & { shares: Shares };

/** Each expense with the person's part of it, rounded so that the parts add up to their share in the table. */
export function statementLines(
  { unit, accounts, settlesBy }: Settlement,
  account: PersonAccount,
  expenses: StatementExpense[],
): StatementLine[] {
  const known = new Set<Id>(accounts.map(({ person }) => person.id));
  const { id } = account.person;
  const split = expenses.map(({ shares, ...expense }) => {
    const sharerIds = Object.keys(shares).filter((sharer) => known.has(sharer));
    const isShared = id in shares;
    const parts = isShared ? splitAmong(toExact(expense.convertedAmount ?? '0'), shares, sharerIds) : [];
    const isPersonal = settlesBy === 'dues' && isBorneBySharers({ ...expense, shares });
    return {
      line: { ...expense, isPersonal, sharerCount: sharerIds.length, isShared, isEven: isEven(shares, sharerIds) },
      exact: parts.find(([sharer]) => sharer === id)?.[1] ?? 0n,
    };
  });
  const parts = apportion(
    split.map(({ exact }) => exact),
    toExact(account.share),
    toExact(unit),
  );
  return split.map(({ line }, index) => ({
    ...line,
    part: line.convertedAmount === null ? null : fromExact(parts[index] ?? 0n),
  }));
}
