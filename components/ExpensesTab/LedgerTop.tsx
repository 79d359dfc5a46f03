import { View } from 'react-native';
import { CashTile } from '@/components/CashScreen/CashTile';
import { UnconvertedNote } from '@/components/Rates/UnconvertedNote';
import { AppText } from '@/components/Shared/AppText';
import { Button, IconButton } from '@/components/Shared/Button';
import { Headline, Stat } from '@/components/Shared/Headline';
import { formatMoney, formatWholeTotal } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import { useDayTotal, useFilteredTotal, useTripTotal } from '@/lib/hooks/queries/expenses';
import type { Selection } from '@/lib/hooks/useSelection';
import type { Day } from '@/types/basics';
import type { ExpenseFilter } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { FilterChips } from './FilterChips';
import { useStyles } from './style';

interface Props {
  trip: Trip;
  today: Day;
  filter: ExpenseFilter;
  hasPeople: boolean;
  selection: Selection;
  onFilter: (filter: ExpenseFilter) => void;
}

/** What stands above the list: the trip's total, its cash, the filters, and the way into selecting. */
export function LedgerTop({ trip, today, selection, ...chips }: Props) {
  const styles = useStyles();
  const home = trip.homeCurrency;
  const total = useTripTotal(trip.id);
  const todays = useDayTotal(trip.id, today);
  const filtered = useFilteredTotal(trip.id, chips.filter);
  if (!total) return null;
  const canSelect = chips.hasPeople && (filtered ?? total).count > 0;
  const headline = { label: 'Total spent', value: formatMoney(total.converted, home) };
  if (total.count === 0 && chips.filter.by === 'all')
    return (
      <Headline {...headline}>
        <CashTile trip={trip} isAlone />
      </Headline>
    );
  return (
    <View style={styles.top}>
      <Headline {...headline}>
        <Stat
          label="Spent today"
          value={formatMoney(todays?.converted ?? '0', home)}
          detail={todays?.unconvertedCount ? `${todays.unconvertedCount} more without a rate` : null}
        />
        <CashTile trip={trip} />
      </Headline>
      <UnconvertedNote trip={trip} total={total} />
      <View style={styles.filters}>
        <FilterChips {...chips} />
        {canSelect && !selection.ids && (
          <IconButton label="Select" icon="checkmark-done-outline" onPress={selection.start} style={styles.select} />
        )}
      </View>
      {(filtered || selection.ids) && (
        <View style={styles.listTools}>
          <AppText variant="caption" style={styles.listSummary}>
            {filtered && `${countOf(filtered.count, 'expense')} · ${formatWholeTotal(filtered, home)}`}
          </AppText>
          {canSelect && <Button kind="quiet" label="Select all" onPress={selection.selectAll} />}
          {selection.ids && <Button kind="quiet" label="Stop selecting" onPress={selection.stop} />}
        </View>
      )}
    </View>
  );
}
