import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '@/lib/hooks/shared/useServices';
import { searchExpenses } from '@/lib/services/search/searchService';
import { listedExpenses } from '@/lib/storage/queries/search';
import type { Id } from '@/types/basics';
import type { ListedExpense } from '@/types/expense';

/** Little more than a screenful, since it is read at every key. */
const PAGE_SIZE = 20;

/** A heading stands for the day and trip of the expense below it. */
export interface FoundLine {
  type: 'heading' | 'expense';
  expense: ListedExpense;
}

const toLines = (expenses: ListedExpense[]) =>
  expenses.flatMap((expense, index): FoundLine[] => {
    const before = expenses[index - 1];
    const row = { type: 'expense', expense } as const;
    return before?.day === expense.day && before.tripId === expense.tripId
      ? [row]
      : [{ type: 'heading', expense }, row];
  });

/** What a query finds, a page at a time. The last answer stays until the next has come. */
export function useSearch(query: string, tripId: Id | undefined) {
  const { repository } = useServices();
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['search', tripId, query],
    async queryFn({ pageParam: from }) {
      const { ids, totals } = await searchExpenses(repository, query, tripId);
      const expenses = await repository.read((ledger) => listedExpenses(ledger, ids.slice(from, from + PAGE_SIZE)));
      return { query, tripId, count: ids.length, totals, expenses };
    },
    initialPageParam: 0,
    getNextPageParam: ({ count }, _, from) => (from + PAGE_SIZE < count ? from + PAGE_SIZE : null),
    meta: { reads: ['expenses', 'photos', 'people', 'trips'] },
    subscribed: useIsFocused(),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return useMemo(
    () =>
      data?.pages[0] && {
        ...data.pages[0],
        lines: toLines(data.pages.flatMap(({ expenses }) => expenses)),
        loadMore: () => hasNextPage && void fetchNextPage({ cancelRefetch: false }),
      },
    [data, hasNextPage, fetchNextPage],
  );
}

export type SearchAnswer = NonNullable<ReturnType<typeof useSearch>>;
