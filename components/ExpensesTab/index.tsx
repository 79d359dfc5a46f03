import { useState } from 'react';
import { View } from 'react-native';
import { VoiceCapture } from '@/components/VoiceCapture';
import { useSelection } from '@/lib/hooks/expenses/useSelection';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { useSize } from '@/lib/hooks/shared/useSize';
import { useMotion } from '@/lib/platform/motion';
import type { ExpenseFilter } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { FOLD, LEAD_HEIGHT } from './FoldingFigure';
import { LedgerLead } from './LedgerLead';
import { LedgerList } from './LedgerList';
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
  const selection = useSelection(trip.id, filter);
  const folded = useMotion(0);
  const [lead, measureLead] = useSize();
  const leadBottom = insets.header + (lead?.height ?? LEAD_HEIGHT);
  const [covered, setCovered] = useState(insets.tabBar);

  return (
    <View style={styles.fill}>
      <LedgerLead
        trip={trip}
        folded={folded}
        onLayout={measureLead}
        onSelect={selection.ids ? undefined : selection.start}
      />
      <LedgerList
        trip={trip}
        filter={filter}
        selection={selection}
        top={<LedgerTop trip={trip} filter={filter} selection={selection} onFilter={onFilter} />}
        covered={{ top: leadBottom, bottom: covered }}
        onClearFilter={() => onFilter(ALL)}
        onScrolled={(offset) => folded.moveTo(Math.min(1, Math.max(0, offset / FOLD)))}
      />
      {selection.ids && <SelectionBar trip={trip} selection={selection} onCover={setCovered} />}
      <VoiceCapture trip={trip} isAway={!!selection.ids} ceiling={leadBottom + ROOM_FOR_A_ROW} onCover={setCovered} />
    </View>
  );
}
