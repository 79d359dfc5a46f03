import { CheckRow, ListRow } from '@/components/Shared/ListRow';
import { OptionSheet } from '@/components/Shared/OptionField';
import { usePeople } from '@/lib/hooks/queries/people';
import { useAction } from '@/lib/hooks/useAction';
import { useServices } from '@/lib/hooks/useServices';
import { useSheet } from '@/lib/hooks/useSheet';
import type { Id } from '@/types/basics';
import type { Trip } from '@/types/trip';
import { usePayerOptions } from './PayerPicker';

export function TripSharingDefaults({ trip }: { trip: Trip }) {
  const { trips } = useServices();
  const people = usePeople(trip.id);
  const payers = usePayerOptions(trip);
  const payerSheet = useSheet();
  // An action each, since one that is still running turns the next tap away.
  const shareWithAll = useAction((shareWithEveryone: boolean) => trips.edit(trip.id, { shareWithEveryone }));
  const setPayer = useAction((usualPayerId: Id | null) => trips.edit(trip.id, { usualPayerId }));
  if (!people?.length) return null;
  return (
    <>
      <CheckRow
        icon="people-outline"
        title="Share new expenses with everyone"
        detail="Unless you name the people"
        isChecked={trip.shareWithEveryone}
        onChange={shareWithAll.run}
      />
      <ListRow
        icon="wallet-outline"
        title="Usual payer"
        value={payers.find(({ id }) => id === trip.usualPayerId)?.name}
        onPress={payerSheet.open}
      />
      <OptionSheet
        control={payerSheet}
        title="Usual payer"
        options={payers}
        value={trip.usualPayerId}
        onChange={setPayer.run}
      />
    </>
  );
}
