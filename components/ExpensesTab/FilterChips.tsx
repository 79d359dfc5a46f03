import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { SIZE } from '@/lib/constants/theme';
import { countryName } from '@/lib/domain/country';
import { formatDayRange } from '@/lib/domain/days';
import { formatWholeTotal } from '@/lib/domain/money/format';
import { useSpreadPart } from '@/lib/hooks/budgets/queries';
import { useCategories, usePaymentMethods } from '@/lib/hooks/lists/queries';
import { usePeople } from '@/lib/hooks/people/usePeople';
import type { ExpenseFilter, Period } from '@/types/expense';
import type { Trip } from '@/types/trip';

interface Props {
  trip: Trip;
  filter: ExpenseFilter;
  onFilter: (filter: ExpenseFilter) => void;
}

const LABELS = {
  all: 'All',
  noPhoto: 'No photo',
  rateMissing: 'Rate missing',
  unassigned: 'Unassigned',
  noPayer: 'No payer',
};

const ALL: ExpenseFilter = { by: 'all' };
const FOR_EVERYONE: ExpenseFilter[] = [{ by: 'noPhoto' }, { by: 'rateMissing' }];
const FOR_TEAMS: ExpenseFilter[] = [{ by: 'unassigned' }, { by: 'noPayer' }];

const keyOf = (filter: ExpenseFilter) => (filter.by === 'category' ? filter.categoryId : filter.by);

const periodName = ({ from, to }: Period) =>
  from === null ? 'Prepaid' : to === null ? 'After the trip' : formatDayRange(from, to);

/** The rows show whole amounts, which would not add up to the figure that led here. */
function SpreadPart({ trip, period }: { trip: Trip; period: Period }) {
  const part = useSpreadPart(trip, period);
  if (!part) return null;
  const figure = formatWholeTotal(part, trip.homeCurrency);
  return (
    <AppText
      variant="caption"
      style={styles.note}
    >{`${figure} counts here. The rest is spread over other days.`}</AppText>
  );
}

// Memoised, because the figures beside it change with every save.
export const FilterChips = memo(function FilterChips({ trip, filter, onFilter }: Props) {
  const hasPeople = !!usePeople(trip.id)?.length;
  const categories = useCategories() ?? [];
  const methods = usePaymentMethods() ?? [];
  const selected = keyOf(filter);
  // A filter set from another screen moves up beside All, where it can be seen.
  const [order, setOrder] = useState({ selected, tapped: selected, first: selected, moves: 0 });
  if (order.selected !== selected) {
    const moved = selected !== order.tapped && { tapped: selected, first: selected, moves: order.moves + 1 };
    setOrder({ ...order, selected, ...moved });
  }

  function labelOf(choice: ExpenseFilter): string {
    if (choice.by === 'category') return categories.find(({ id }) => id === choice.categoryId)?.name ?? 'Category';
    if (choice.by === 'method') return methods.find(({ id }) => id === choice.paymentMethodId)?.name ?? 'Payment';
    if (choice.by === 'country') return choice.country ? countryName(choice.country) : 'Unknown country';
    return choice.by === 'days' ? periodName(choice) : LABELS[choice.by];
  }

  const usual = [
    ...FOR_EVERYONE,
    ...(hasPeople ? FOR_TEAMS : []),
    ...categories.map(({ id }): ExpenseFilter => ({ by: 'category', categoryId: id })),
  ];
  const first = [filter, ...usual].find((choice) => keyOf(choice) === order.first) ?? ALL;
  const choices = new Map([ALL, first, ...usual].map((choice) => [keyOf(choice), choice]));
  return (
    <>
      <ChipRow key={order.moves} scrolls inset={SIZE.gutter}>
        {[...choices].map(([key, choice]) => (
          <Chip
            key={key}
            label={labelOf(choice)}
            isSelected={key === selected}
            onPress={() => {
              setOrder({ ...order, tapped: key });
              onFilter(choice);
            }}
          />
        ))}
      </ChipRow>
      {filter.by === 'days' && <SpreadPart trip={trip} period={filter} />}
    </>
  );
});

const styles = StyleSheet.create({ note: { paddingHorizontal: 8 } });
