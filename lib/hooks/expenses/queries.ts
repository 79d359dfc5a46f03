import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, replaceEqualDeep, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { useServices } from '@/lib/hooks/shared/useServices';
import { spentOn } from '@/lib/storage/queries/days';
import {
  expensePage,
  filteredTotal,
  recentChoices,
  type ExpenseCursor,
  type ExpensePage,
} from '@/lib/storage/queries/expenses';
import { refundedExpense } from '@/lib/storage/queries/refunds';
import { tripTotal } from '@/lib/storage/queries/totals';
import type { Day, Id } from '@/types/basics';
import type { ExpenseFilter } from '@/types/expense';

// The first page is read again after every save, so it is short. It must still fill two screens, or the list would
// fetch a second page while at rest, which every save would drop and fetch again.
const FIRST_PAGE_SIZE = 30;
const PAGE_SIZE = 40;

type Pages = InfiniteData<ExpensePage>;

/** React Query matches rows by position, so one new expense would make every row look changed and draw again. */
function keepUnchangedRows(before: Pages | undefined, after: Pages): Pages {
  // The placeholder passes through here at each render, and a new object would start another.
  if (before && replaceEqualDeep(before, after) === before) return before;
  const known = new Map(before?.pages.flatMap(({ expenses }) => expenses.map((each) => [each.id, each])));
  const pages = after.pages.map((page, index) => ({
    ...page,
    expenses: page.expenses.map((each) => replaceEqualDeep(known.get(each.id), each)),
    dayTotals: replaceEqualDeep(before?.pages[index]?.dayTotals, page.dayTotals),
  }));
  return { ...after, pages };
}

export const expensePagesKey = (tripId: Id) => ['expensePages', tripId];

export function useExpensePages(tripId: Id, filter: ExpenseFilter) {
  const { repository } = useServices();
  return useInfiniteQuery({
    queryKey: [...expensePagesKey(tripId), filter],
    queryFn: ({ pageParam: after }) =>
      repository.read((ledger) =>
        expensePage(ledger, tripId, filter, { after, size: after ? PAGE_SIZE : FIRST_PAGE_SIZE }),
      ),
    initialPageParam: null as ExpenseCursor | null,
    getNextPageParam: (page) => page.next,
    structuralSharing: (before, after) => keepUnchangedRows(before as Pages | undefined, after as Pages),
    meta: { reads: ['expenses', 'photos'], isUrgent: true },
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
    read: (ledger) => spentOn(ledger, tripId, day),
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

/** Null without an id, or once that expense is deleted. */
export const useRefunded = (expenseId: Id | null) =>
  useLedgerQuery({
    key: ['refunded', expenseId],
    reads: ['expenses'],
    read: async (ledger) => (expenseId === null ? null : refundedExpense(ledger, expenseId)),
  }).data;
