import { useCallback } from 'react';
import { View } from 'react-native';
import { LocationOffer } from '@/components/Place/LocationOffer';
import { EmptyState } from '@/components/Shared/EmptyState';
import { List } from '@/components/Shared/List';
import { BulkSharingBar } from '@/components/Sharing/BulkSharingBar';
import { VoiceCapture } from '@/components/VoiceCapture';
import { Examples } from '@/components/VoiceCapture/Examples';
import { SIZE } from '@/lib/constants/theme';
import { useCategories, usePaymentMethods } from '@/lib/hooks/queries/lists';
import { usePeople } from '@/lib/hooks/queries/people';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import { useExpenseList, type ListLine } from '@/lib/hooks/useExpenseList';
import { usePageInsets } from '@/lib/hooks/usePageInsets';
import { useSelection } from '@/lib/hooks/useSelection';
import { useToday } from '@/lib/hooks/useToday';
import type { Id } from '@/types/basics';
import type { ExpenseFilter } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { DayHeading } from './DayHeading';
import { ExpenseRow } from './ExpenseRow';
import { LedgerTop } from './LedgerTop';
import { useStyles } from './style';

const ALL: ExpenseFilter = { by: 'all' };

// The last row scrolls clear of the talk button and the sentence field.
const DOCK_CLEARANCE = 180;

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
  const { lines, listRef, loadMore } = useExpenseList(trip.id, filter, () => onFilter(ALL));
  const open = useCallback(
    (expenseId: Id) => navigation.navigate('Expense', { tripId: trip.id, expenseId }),
    [navigation, trip.id],
  );

  const renderLine = ({ item: line }: { item: ListLine }) =>
    line.type === 'day' ? (
      <DayHeading day={line.key} today={today} total={line.total} home={trip.homeCurrency} />
    ) : (
      <ExpenseRow
        trip={trip}
        expense={line.expense}
        category={categories?.find(({ id }) => id === line.expense.categoryId)}
        methodName={methods?.find(({ id }) => id === line.expense.paymentMethodId)?.name}
        isChecked={selection.ids?.has(line.key)}
        onPress={selection.ids ? selection.toggle : open}
        onLongPress={hasPeople ? selection.toggle : undefined}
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
      <List
        ref={listRef}
        data={lines}
        renderItem={renderLine}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        onEndReached={loadMore}
        onEndReachedThreshold={0.8}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <LedgerTop
            trip={trip}
            today={today}
            filter={filter}
            hasPeople={hasPeople}
            selection={selection}
            onFilter={(next) => {
              selection.stop();
              onFilter(next);
            }}
          />
        }
        ListFooterComponent={lines?.length ? <LocationOffer /> : null}
        ListEmptyComponent={lines && empty}
        contentContainerStyle={{
          paddingTop: insets.header + SIZE.gap,
          paddingBottom: insets.tabBar + DOCK_CLEARANCE,
          paddingHorizontal: SIZE.gutter,
        }}
      />
      {selection.ids ? (
        <View style={[styles.bulkBar, { bottom: insets.tabBar + SIZE.gap }]}>
          <BulkSharingBar trip={trip} expenseIds={[...selection.ids]} onDone={selection.stop} />
        </View>
      ) : (
        <View style={styles.overlay}>
          <VoiceCapture trip={trip} />
        </View>
      )}
    </View>
  );
}
