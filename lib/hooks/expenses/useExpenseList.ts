import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useCategories } from '@/lib/hooks/lists/queries';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { ExpensePage } from '@/lib/storage/queries/expenses';
import type { Day, Id } from '@/types/basics';
import type { Expense, ExpenseFilter, ListedExpense, Total } from '@/types/expense';
import { expensePagesKey, useExpensePages } from './queries';

export type ListLine =
  { type: 'day'; key: Day; total: Total | undefined } | { type: 'expense'; key: Id; expense: ListedExpense };

function toLines(pages: ExpensePage[]): ListLine[] {
  const lines: ListLine[] = [];
  let day: Day | undefined;
  for (const { expenses, dayTotals } of pages) {
    for (const expense of expenses) {
      if (expense.day !== day) lines.push({ type: 'day', key: expense.day, total: dayTotals[expense.day] });
      lines.push({ type: 'expense', key: expense.id, expense });
      day = expense.day;
    }
  }
  return lines;
}

/** The ledger's lines, a page at a time. A new expense is among them, whatever the filter was. */
export function useExpenseList(tripId: Id, filter: ExpenseFilter, clearFilter: () => void) {
  const { expenses } = useServices();
  const client = useQueryClient();
  const { data, hasNextPage, fetchNextPage } = useExpensePages(tripId, filter);
  const lines = useMemo(() => data && toLines(data.pages), [data]);

  const categories = useCategories();
  const isFilterGone = filter.by === 'category' && categories?.every(({ id }) => id !== filter.categoryId);
  const dropFilter = useEffectEvent(clearFilter);
  useEffect(() => {
    if (isFilterGone) dropFilter();
  }, [isFilterGone]);

  const showAdded = useEffectEvent((expense: Expense) => {
    if (expense.tripId !== tripId) return;
    if (filter.by !== 'all') clearFilter();
    // Else every page that was scrolled through would be read again before the new row shows.
    const queryKey = expensePagesKey(tripId);
    const cached = client.getQueriesData<InfiniteData<ExpensePage>>({ queryKey });
    if (cached.some(([, list]) => list && list.pages.length > 1)) void client.resetQueries({ queryKey });
  });
  useEffect(() => expenses.onAdded((expense) => showAdded(expense)), [expenses]);

  return { lines, loadMore: () => hasNextPage && void fetchNextPage({ cancelRefetch: false }) };
}
