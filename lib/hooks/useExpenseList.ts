import type { FlashListRef } from '@shopify/flash-list';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { ExpensePage } from '@/lib/storage/queries/expenses';
import type { Day, Id } from '@/types/basics';
import type { Expense, ExpenseFilter, ListedExpense, Total } from '@/types/expense';
import { expensePagesKey, useExpensePages } from './queries/expenses';
import { useServices } from './useServices';

export type ListLine =
  { type: 'day'; key: Day; total: Total | undefined } | { type: 'expense'; key: Id; expense: ListedExpense };

// The first day heading and the first expense show without scrolling.
const TOP_LINES = 2;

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

/** The ledger's lines, a page at a time. A new expense is brought into view, whatever the filter was. */
export function useExpenseList(tripId: Id, filter: ExpenseFilter, clearFilter: () => void) {
  const { expenses } = useServices();
  const client = useQueryClient();
  const { data, hasNextPage, fetchNextPage } = useExpensePages(tripId, filter);
  const lines = useMemo(() => data && toLines(data.pages), [data]);
  const listRef = useRef<FlashListRef<ListLine>>(null);
  const addedId = useRef<Id>(null);

  const showAdded = useEffectEvent((expense: Expense) => {
    if (expense.tripId !== tripId) return;
    addedId.current = expense.id;
    if (filter.by !== 'all') clearFilter();
    // Else every page that was scrolled through would be read again before the new row shows.
    const queryKey = expensePagesKey(tripId);
    const cached = client.getQueriesData<InfiniteData<ExpensePage>>({ queryKey });
    if (cached.some(([, list]) => list && list.pages.length > 1)) void client.resetQueries({ queryKey });
  });
  useEffect(() => expenses.onAdded((expense) => showAdded(expense)), [expenses]);

  useEffect(() => {
    const index = addedId.current ? (lines?.findIndex(({ key }) => key === addedId.current) ?? -1) : -1;
    if (index < 0) return;
    addedId.current = null;
    if (index < TOP_LINES) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    else void listRef.current?.scrollToIndex({ index, viewPosition: 0.4, animated: true });
  }, [lines]);

  function loadMore() {
    if (!hasNextPage) return;
    addedId.current = null;
    void fetchNextPage({ cancelRefetch: false });
  }

  return { lines, listRef, loadMore };
}
