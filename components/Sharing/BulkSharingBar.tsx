import { Button, ButtonRow } from '@/components/Shared/Button';
import { OptionSheet } from '@/components/Shared/OptionField';
import { countOf } from '@/lib/domain/text';
import { usePeople } from '@/lib/hooks/people/usePeople';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useBulkSharing } from '@/lib/hooks/sharing/useBulkSharing';
import type { Id } from '@/types/basics';
import type { Trip } from '@/types/trip';
import { BulkSharersSheet } from './BulkSharersSheet';
import { usePayerOptions } from './PayerPicker';

export function BulkSharingBar({ trip, expenseIds, onDone }: { trip: Trip; expenseIds: Id[]; onDone: () => void }) {
  const people = usePeople(trip.id);
  const payers = usePayerOptions(trip);
  const sharersSheet = useSheet();
  const payerSheet = useSheet();
  const { setSharers, setPayer } = useBulkSharing(trip.id, expenseIds, onDone);
  if (!people?.length) return null;
  const disabled = expenseIds.length === 0 || setSharers.isBusy || setPayer.isBusy;
  const chosen = countOf(expenseIds.length, 'expense');
  return (
    <>
      <ButtonRow>
        <Button label="Set sharers" disabled={disabled} isBusy={setSharers.isBusy} onPress={sharersSheet.open} />
        <Button kind="plain" label="Set payer" disabled={disabled} isBusy={setPayer.isBusy} onPress={payerSheet.open} />
      </ButtonRow>
      <BulkSharersSheet
        control={sharersSheet}
        title={`Who shared ${chosen}?`}
        people={people}
        onChoose={setSharers.run}
      />
      <OptionSheet control={payerSheet} title={`Who paid for ${chosen}?`} options={payers} onChange={setPayer.run} />
    </>
  );
}
