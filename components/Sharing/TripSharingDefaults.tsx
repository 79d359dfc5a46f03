import { FundTermsRow } from '@/components/FundScreen/FundTerms';
import { CheckRow, ListRow } from '@/components/Shared/ListRow';
import { OptionSheet } from '@/components/Shared/OptionField';
import { usePeople } from '@/lib/hooks/queries/people';
import { useHasFund } from '@/lib/hooks/queries/trips';
import { useAction } from '@/lib/hooks/useAction';
import { useServices } from '@/lib/hooks/useServices';
import { useSheet } from '@/lib/hooks/useSheet';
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
