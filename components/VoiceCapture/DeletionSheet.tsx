import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { useDeletion } from '@/lib/hooks/voice/useDeletion';
import type { Recorded } from '@/types/entry';
import type { Trip } from '@/types/trip';
import { RecordedChoices } from './RecordedChoices';

/** The usual confirmation, after asking which entry is meant if that is not clear. */
export function DeletionSheet({
  trip,
  control,
  choices,
}: {
  trip: Trip;
  control: AnySheetControl;
  choices: Recorded[];
}) {
  const { chosen, choose, question, remove } = useDeletion(trip, choices);
  if (!question && choices.length === 1) return null;
  return (
    <ConfirmSheet
      title="Delete which one?"
      {...question}
      control={control}
      confirmLabel="Delete"
      isWaiting={!question}
      onConfirm={remove}
    >
      {choices.length > 1 && <RecordedChoices trip={trip} choices={choices} chosenId={chosen?.id} onChoose={choose} />}
    </ConfirmSheet>
  );
}
