import { FundTermsRow } from '@/components/FundScreen/FundTerms';
import { CheckRow, ListRow } from '@/components/Shared/ListRow';
import { OptionSheet } from '@/components/Shared/OptionField';
import { usePeople } from '@/lib/hooks/people/usePeople';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useHasFund } from '@/lib/hooks/trips/queries';
import type { Trip } from '@/types/trip';
import { usePayerOptions } from './PayerPicker';

export function TripSharingDefaults({ trip }: { trip: Trip }) {
  const { trips } = useServices();
  const people = usePeople(trip.id);
  const payers = usePayerOptions(trip);
  const hasFund = useHasFund(trip.id);
  const payerSheet = useSheet();
  const edit = useAction((changes: Partial<Trip>) => trips.edit(trip.id, changes), { isRepeatable: true });
  if (!people?.length) return null;
  return (
    <>
      <CheckRow
        icon="people-outline"
        title="Share new expenses with everyone"
        detail="Unless you name the people"
        isChecked={trip.shareWithEveryone}
        onChange={(shareWithEveryone) => edit.run({ shareWithEveryone })}
      />
      <ListRow
        icon="wallet-outline"
        title="Usual payer"
        value={payers.find(({ id }) => id === trip.usualPayerId)?.name}
        onPress={payerSheet.open}
      />
      {hasFund && <FundTermsRow trip={trip} />}
      <OptionSheet
        control={payerSheet}
        title="Usual payer"
        options={payers}
        value={trip.usualPayerId}
        onChange={(usualPayerId) => edit.run({ usualPayerId })}
      />
    </>
  );
}
