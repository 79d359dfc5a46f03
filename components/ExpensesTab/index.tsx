import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { LocationOffer } from '@/components/Place/LocationOffer';
import { EmptyState } from '@/components/Shared/EmptyState';
import { List } from '@/components/Shared/List';
import { VoiceCapture } from '@/components/VoiceCapture';
import { Examples } from '@/components/VoiceCapture/Examples';
import { SIZE } from '@/lib/constants/theme';
import { useExpenseList, type ListLine } from '@/lib/hooks/expenses/useExpenseList';
import { useLedgerScroll } from '@/lib/hooks/expenses/useLedgerScroll';
import { useSelection } from '@/lib/hooks/expenses/useSelection';
import { useCategories, usePaymentMethods } from '@/lib/hooks/lists/queries';
import { usePeople } from '@/lib/hooks/people/usePeople';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { useSize } from '@/lib/hooks/shared/useSize';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { Id } from '@/types/basics';
import type { ExpenseFilter } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { DayHeading } from './DayHeading';
import { FOLD, LEAD_HEIGHT } from './FoldingFigure';
import { LedgerLead } from './LedgerLead';
import { LedgerRow } from './LedgerRow';
import { LedgerTop } from './LedgerTop';
import { SelectionBar } from './SelectionBar';
import { useStyles } from './style';

const ALL: ExpenseFilter = { by: 'all' };

/** Enough with large text too, once the figure has folded. */
const ROOM_FOR_A_ROW = 92;

interface Props {
  trip: Trip;
  filter?: ExpenseFilter;
  onFilter: (filter: ExpenseFilter) => void;
}

export function ExpensesTab({ trip, filter = ALL, onFilter }: Props) {
  const styles = useStyles();
  const insets = usePageInsets();
  const navigation = useAppNavigation();
  const today = useToday();
  const categories = useCategories();
  const methods = usePaymentMethods();
  const hasPeople = !!usePeople(trip.id)?.length;
  const selection = useSelection(trip.id, filter);
  const { lines, loadMore } = useExpenseList(trip.id, filter, () => onFilter(ALL));
  const [lead, measureLead] = useSize();
  const leadBottom = insets.header + (lead?.height ?? LEAD_HEIGHT);
  const [covered, setCovered] = useState(insets.tabBar);
  const edges = { top: leadBottom - FOLD, bottom: covered };
  const { listRef, folded, onScroll } = useLedgerScroll(trip.id, lines, edges, FOLD);
  const open = useCallback(
    (expenseId: Id) => navigation.navigate('Expense', { tripId: trip.id, expenseId }),
    [navigation, trip.id],
  );

  const renderLine = ({ item: line }: { item: ListLine }) =>
    line.type === 'day' ? (
      <DayHeading day={line.key} today={today} total={line.total} home={trip.homeCurrency} />
    ) : (
      <LedgerRow
        trip={trip}
        expense={line.expense}
        category={categories?.find(({ id }) => id === line.expense.categoryId)}
        methodName={methods?.find(({ id }) => id === line.expense.paymentMethodId)?.name}
        isChecked={selection.ids?.has(line.key)}
        onPress={selection.ids ? selection.toggle : open}
        onLongPress={selection.toggle}
      />
    );

  const empty =
    filter.by === 'all' ? (
      <Examples trip={trip} />
    ) : (
      <EmptyState icon="checkmark-done-outline" title="Nothing here" message="No expense matches this filter." />
    );

  return (
    <View style={styles.fill}>
      <LedgerLead
        trip={trip}
        folded={folded}
        onLayout={measureLead}
        onSelect={selection.ids ? undefined : selection.start}
      />
      <List
        ref={listRef}
        data={lines}
        renderItem={renderLine}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        onScroll={onScroll}
        scrollEventThrottle={16}
        onEndReached={loadMore}
        onEndReachedThreshold={0.8}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <LedgerTop trip={trip} filter={filter} hasPeople={hasPeople} selection={selection} onFilter={onFilter} />
        }
        ListFooterComponent={lines?.length ? <LocationOffer /> : null}
        ListEmptyComponent={lines && empty}
        contentContainerStyle={{
          paddingTop: leadBottom,
          paddingBottom: covered + SIZE.gap,
          paddingHorizontal: SIZE.gutter,
        }}
      />
      {selection.ids && <SelectionBar trip={trip} selection={selection} onCover={setCovered} />}
      <VoiceCapture trip={trip} isAway={!!selection.ids} ceiling={leadBottom + ROOM_FOR_A_ROW} onCover={setCovered} />
    </View>
  );
}
