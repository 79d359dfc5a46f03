import type { ComponentProps } from 'react';
import { IconButton } from '@/components/Shared/Button';
import { useLedgerFigures } from '@/lib/hooks/expenses/useLedgerFigures';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { Trip } from '@/types/trip';
import { FoldingFigure } from './FoldingFigure';

interface Props extends Pick<ComponentProps<typeof FoldingFigure>, 'folded' | 'onLayout'> {
  trip: Trip;
  /** Undefined while selecting. */
  onSelect: (() => void) | undefined;
}

/** What stays in view however far the list scrolls: the leading figure, and the ways into selecting and search. */
export function LedgerLead({ trip, onSelect, ...folding }: Props) {
  const navigation = useAppNavigation();
  const figures = useLedgerFigures(trip);
  if (!figures) return null;
  const hasRows = figures.total.count > 0;
  const search = () => navigation.navigate('Search', { tripId: trip.id });
  return (
    <FoldingFigure
      {...figures.lead}
      {...folding}
      left={
        hasRows &&
        onSelect && <IconButton kind="quiet" label="Select" icon="checkmark-circle-outline" onPress={onSelect} />
      }
      right={hasRows && <IconButton kind="quiet" label="Search" icon="search" onPress={search} />}
    />
  );
}
