import { View } from 'react-native';
import { CashTile } from '@/components/CashScreen/CashTile';
import { UnconvertedNote } from '@/components/Rates/UnconvertedNote';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Glow, Stat } from '@/components/Shared/Headline';
import { formatWholeTotal } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import { useFilteredTotal } from '@/lib/hooks/expenses/queries';
import { useLedgerFigures } from '@/lib/hooks/expenses/useLedgerFigures';
import type { Selection } from '@/lib/hooks/expenses/useSelection';
import type { ExpenseFilter } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { FilterChips } from './FilterChips';
import { useStyles } from './style';

interface Props {
  trip: Trip;
  filter: ExpenseFilter;
  selection: Selection;
  onFilter: (filter: ExpenseFilter) => void;
}

/** What stands above the rows and scrolls away with them: the lesser figures, the cash and the filters. */
export function LedgerTop({ trip, selection, ...chips }: Props) {
  const styles = useStyles();
  const figures = useLedgerFigures(trip);
  const filtered = useFilteredTotal(trip.id, chips.filter);
  if (!figures) return null;
  const { total, tile } = figures;
  return (
    <View style={styles.top}>
      <View style={styles.glow}>
        <Glow />
      </View>
      <View style={styles.facts}>
        {tile && <Stat isSlim {...tile} />}
        <CashTile trip={trip} isOnlyTile={!tile} />
      </View>
      <UnconvertedNote trip={trip} total={total} />
      {(total.count > 0 || chips.filter.by !== 'all') && <FilterChips trip={trip} {...chips} />}
      {filtered && (
        <View style={styles.listTools}>
          <AppText variant="caption" style={styles.listSummary}>
            {`${countOf(filtered.count, 'expense')} · ${formatWholeTotal(filtered, trip.homeCurrency)}`}
          </AppText>
          {filtered.count > 0 && !selection.ids && (
            <Button kind="quiet" label="Select all" onPress={selection.selectAll} />
          )}
        </View>
      )}
    </View>
  );
}
