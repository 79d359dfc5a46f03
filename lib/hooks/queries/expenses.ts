import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { expensePage, filteredTotal, recentChoices, type ExpenseCursor } from '@/lib/storage/queries/expenses';
import { totalsByDay, tripTotal, EMPTY_TOTAL } from '@/lib/storage/queries/totals';
import type { Day, Id } from '@/types/basics';
import type { ExpenseFilter } from '@/types/expense';
import { useLedgerQuery } from '../useLedgerQuery';
import { useServices } from '../useServices';

const PAGE_SIZE = 40;

export const expensePagesKey = (tripId: Id) => ['expensePages', tripId];

export function useExpensePages(tripId: Id, filter: ExpenseFilter) {
  const { repository } = useServices();
  return useInfiniteQuery({
    queryKey: [...expensePagesKey(tripId), filter],
    queryFn: ({ pageParam: after }) =>
      repository.read((ledger) => expensePage(ledger, tripId, filter, { after, size: PAGE_SIZE })),
    initialPageParam: null as ExpenseCursor | null,
    getNextPageParam: (page) => page.next,
    meta: { reads: ['expenses', 'photos'] },
    subscribed: useIsFocused(),
    // In a browser, rows under another screen measure zero. Dropped before they measure again, none would return.
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
}

/** Null once the expense is deleted. */
export const useExpense = (expenseId: Id) =>
  useLedgerQuery({
    key: ['expense', expenseId],
    reads: ['expenses'],
    read: (ledger) => ledger.get('expenses', expenseId),
  }).data;

export const useTripTotal = (tripId: Id) =>
  useLedgerQuery({ key: ['tripTotal', tripId], reads: ['expenses'], read: (ledger) => tripTotal(ledger, tripId) }).data;

export const useDayTotal = (tripId: Id, day: Day) =>
  useLedgerQuery({
    key: ['dayTotal', tripId, day],
    reads: ['expenses'],
    read: async (ledger) => (await totalsByDay(ledger, tripId, day, day))[day] ?? EMPTY_TOTAL,
  }).data;

export const useFilteredTotal = (tripId: Id, filter: ExpenseFilter) =>
  useLedgerQuery({
    key: ['filteredTotal', tripId, filter],
    reads: ['expenses', 'photos'],
    read: (ledger) => filteredTotal(ledger, tripId, filter),
    enabled: filter.by !== 'all',
  }).data;

export function useRecentChoices(tripId: Id) {
  const { clock } = useServices();
  return useLedgerQuery({
    key: ['recentChoices', tripId],
    reads: ['expenses'],
    read: (ledger) => recentChoices(ledger, tripId, clock.now().occurredAt),
  });
}
