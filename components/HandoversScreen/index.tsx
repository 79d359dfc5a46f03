import { Button } from '@/components/Shared/Button';
import { Section } from '@/components/Shared/Card';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Loading } from '@/components/Shared/Loading';
import { Screen } from '@/components/Shared/Screen';
import { peopleOf } from '@/lib/domain/settlement/wording';
import { useHandovers, useSettlement } from '@/lib/hooks/people/queries';
import type { HandoverSubject } from '@/lib/hooks/people/useHandoverForm';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Trip } from '@/types/trip';
import { HandoverRow } from './HandoverRow';
import { HandoversExportButton } from './HandoversExport';
import { HandoverSheet } from './HandoverSheet';

export function HandoversScreen({ trip }: { trip: Trip }) {
  const settlement = useSettlement(trip.id);
  const handovers = useHandovers(trip.id);
  const editing = useSheet<HandoverSubject>();
  const people = settlement ? peopleOf(settlement) : [];
  const likelyKind = settlement?.hasBalances && !settlement.fund ? 'repayment' : 'contribution';
  return (
    <Screen
      title="Money handed over"
      actions={<HandoversExportButton tripId={trip.id} />}
      footer={<Button label="Record money" icon="add" onPress={() => editing.open({ kind: likelyKind })} />}
    >
      {!settlement || !handovers ? (
        <Loading />
      ) : handovers.length === 0 ? (
        <EmptyState
          icon="wallet-outline"
          title="Nothing handed over yet"
          message="Record a repayment, money put into a team fund, or a gift to it. None of these counts as spending."
        />
      ) : (
        <Section title="Handed over">
          {handovers.map((handover) => (
            <HandoverRow
              key={handover.id}
              handover={handover}
              people={people}
              names={trip}
              onPress={() => editing.open(handover)}
            />
          ))}
        </Section>
      )}
      {editing.subject && <HandoverSheet control={editing} trip={trip} people={people} subject={editing.subject} />}
    </Screen>
  );
}
