import type { FlashListRef } from '@shopify/flash-list';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { ExpensePage } from '@/lib/storage/queries/expenses';
import type { Day, Id } from '@/types/basics';
import type { Expense, ExpenseFilter, ListedExpense, Total } from '@/types/expense';
import { expensePagesKey, useExpensePages } from './queries/expenses';
import { useCategories } from './queries/lists';
import { usePageInsets } from './usePageInsets';
import { useServices } from './useServices';

export type ListLine =
  { type: 'day'; key: Day; total: Total | undefined } | { type: 'expense'; key: Id; expense: ListedExpense };

// The talk button with the card after a save.
const DOCK_AND_CARD = 340;
const DAY_HEADING = 40;

/** Scrolls no further from the top than it takes to show a line in the clear. */
function reveal(list: FlashListRef<ListLine>, index: number, header: number, tabBar: number) {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const top = list.getFirstItemOffset() + y;
  const clearOfDock = top + height + DOCK_AND_CARD + tabBar - list.getWindowSize().height;
  list.scrollToOffset({ offset: Math.max(0, Math.min(clearOfDock, top - header - DAY_HEADING)), animated: false });
}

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
  const { header, tabBar } = usePageInsets();
  const client = useQueryClient();
  const { data, hasNextPage, fetchNextPage } = useExpensePages(tripId, filter);
  const lines = useMemo(() => data && toLines(data.pages), [data]);
  const listRef = useRef<FlashListRef<ListLine>>(null);
  const addedId = useRef<Id>(null);

  const categories = useCategories();
  const isFilterGone = filter.by === 'category' && categories?.every(({ id }) => id !== filter.categoryId);
  const dropFilter = useEffectEvent(clearFilter);
  useEffect(() => {
    if (isFilterGone) dropFilter();
  }, [isFilterGone]);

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
    // After the list has measured its new lines.
    requestAnimationFrame(() => listRef.current && reveal(listRef.current, index, header, tabBar));
  }, [lines, header, tabBar]);

  function loadMore() {
    if (!hasNextPage) return;
    addedId.current = null;
    void fetchNextPage({ cancelRefetch: false });
  }

  return { lines, listRef, loadMore };
}
