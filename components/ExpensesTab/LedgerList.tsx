import { useCallback, type ReactElement } from 'react';
import { LocationOffer } from '@/components/Place/LocationOffer';
import { EmptyState } from '@/components/Shared/EmptyState';
import { List } from '@/components/Shared/List';
import { Examples } from '@/components/VoiceCapture/Examples';
import { SIZE } from '@/lib/constants/theme';
import { useExpenseList, type ListLine } from '@/lib/hooks/expenses/useExpenseList';
import { useLedgerScroll } from '@/lib/hooks/expenses/useLedgerScroll';
import type { Selection } from '@/lib/hooks/expenses/useSelection';
import { useCategories, usePaymentMethods } from '@/lib/hooks/lists/queries';
import { useAllPeople } from '@/lib/hooks/people/usePeople';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { Id } from '@/types/basics';
import type { ExpenseFilter } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { DayHeading } from './DayHeading';
import { FOLD } from './FoldingFigure';
import { LedgerRow } from './LedgerRow';

interface Props {
  trip: Trip;
  filter: ExpenseFilter;
  selection: Selection;
  top: ReactElement;
  /** How much of the list lies under the unfolded figure, and under the dock. */
  covered: { top: number; bottom: number };
  onClearFilter: () => void;
  onScrolled: (offset: number) => void;
}

const keyOf = ({ key }: ListLine) => key;
const typeOf = ({ type }: ListLine) => type;

export function LedgerList({ trip, filter, selection, top, covered, onClearFilter, onScrolled }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const categories = useCategories();
  const methods = usePaymentMethods();
  const people = useAllPeople(trip.id);
  const { lines, loadMore } = useExpenseList(trip.id, filter, onClearFilter);
  const { listRef, onScroll } = useLedgerScroll(trip.id, lines, { ...covered, top: covered.top - FOLD }, onScrolled);
  const open = useCallback(
    (expenseId: Id) => navigation.navigate('Expense', { tripId: trip.id, expenseId }),
    [navigation, trip.id],
  );

  const { ids: checked, toggle } = selection;
  const renderLine = useCallback(
    ({ item: line }: { item: ListLine }) =>
      line.type === 'day' ? (
        <DayHeading day={line.key} today={today} total={line.total} home={trip.homeCurrency} />
      ) : (
        <LedgerRow
          trip={trip}
          expense={line.expense}
          people={people}
          category={categories?.find(({ id }) => id === line.expense.categoryId)}
          methodName={methods?.find(({ id }) => id === line.expense.paymentMethodId)?.name}
          isChecked={checked?.has(line.key)}
          onPress={checked ? toggle : open}
          onLongPress={toggle}
        />
      ),
    [categories, checked, methods, open, people, today, toggle, trip],
  );

  const empty =
    filter.by === 'all' ? (
      <Examples trip={trip} />
    ) : (
      <EmptyState icon="checkmark-done-outline" title="Nothing here" message="No expense matches this filter." />
    );

  return (
    <List
      ref={listRef}
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      getItemType={typeOf}
      onScroll={onScroll}
      scrollEventThrottle={16}
      onEndReached={loadMore}
      onEndReachedThreshold={0.8}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={top}
      ListFooterComponent={lines?.length ? LocationOffer : null}
      ListEmptyComponent={lines && empty}
      contentContainerStyle={{
        paddingTop: covered.top,
        paddingBottom: covered.bottom + SIZE.gap,
        paddingHorizontal: SIZE.gutter,
      }}
    />
  );
}
