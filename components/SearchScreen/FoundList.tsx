import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ComponentProps } from 'react';
import { Platform } from 'react-native';
import { LedgerRow } from '@/components/ExpensesTab/LedgerRow';
import { AppText } from '@/components/Shared/AppText';
import { SectionHeading } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { List } from '@/components/Shared/List';
import { SIZE } from '@/lib/constants/theme';
import { formatDayFrom } from '@/lib/domain/days';
import { useCategories, usePaymentMethods } from '@/lib/hooks/lists/queries';
import type { FoundLine, SearchAnswer } from '@/lib/hooks/search/useSearch';
import { useAllPeople } from '@/lib/hooks/people/usePeople';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { Trip } from '@/types/trip';
import { FoundSum } from './FoundSum';
import { useStyles } from './style';

const FoundRow = (props: Omit<ComponentProps<typeof LedgerRow>, 'people'>) => (
  <LedgerRow {...props} people={useAllPeople(props.trip.id)} />
);

// Memoised, so that a key draws the rows once: when its answer comes.
export const FoundList = memo(function FoundList({ answer, trips }: { answer: SearchAnswer; trips: Trip[] }) {
  const { query, tripId, count, totals, lines, loadMore } = answer;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { homeBar } = usePageInsets();
  const today = useToday();
  const categories = useCategories();
  const methods = usePaymentMethods();
  const list = useRef<FlashListRef<FoundLine>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query, tripId]);

  function renderLine({ item: { type, expense } }: { item: FoundLine }) {
    const trip = trips.find(({ id }) => id === expense.tripId);
    if (!trip) return null;
    return type === 'heading' ? (
      <SectionHeading title={formatDayFrom(expense.day, today)} style={styles.heading}>
        {!tripId && <AppText variant="caption">{trip.name}</AppText>}
      </SectionHeading>
    ) : (
      <FoundRow
        trip={trip}
        expense={expense}
        category={categories?.find(({ id }) => id === expense.categoryId)}
        methodName={methods?.find(({ id }) => id === expense.paymentMethodId)?.name}
        onPress={(expenseId) => navigation.navigate('Expense', { tripId: trip.id, expenseId })}
      />
    );
  }

  const empty = query ? (
    <EmptyState icon="search" title="Nothing found" message="Try fewer words, or only the start of one." />
  ) : (
    <EmptyState
      icon="search"
      title="Find an expense"
      message="Type an item, a note, a place, a person, an amount or something you said."
    />
  );

  return (
    <List
      ref={list}
      data={lines}
      renderItem={renderLine}
      keyExtractor={({ type, expense }) => type + expense.id}
      getItemType={({ type }) => type}
      // Every key draws the rows anew, so few are drawn ahead.
      drawDistance={120}
      onEndReached={loadMore}
      onEndReachedThreshold={0.4}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, even the one back to the top for a new query.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      ListHeaderComponent={count > 0 ? <FoundSum count={count} totals={totals} /> : null}
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingHorizontal: SIZE.gutter, paddingBottom: homeBar + SIZE.gutter }}
    />
  );
});
