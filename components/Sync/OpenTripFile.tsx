import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { Sheet } from '@/components/Shared/Sheet';
import { describeRestored } from '@/lib/domain/sync/describe';
import { useOpenTripFile, type TripFileOpening } from '@/lib/hooks/sync/useOpenTripFile';
import { RestoreSheet } from './RestoreSheet';

export function OpeningSheets({ opening: { restoring, sheet, stage, cancel, outcome } }: { opening: TripFileOpening }) {
  if (sheet.phase !== 'closed') return <RestoreSheet control={sheet} stage={stage} onCancel={cancel} />;
  const restored = outcome.subject;
  if (!restored && !restoring.error) return null;
  return (
    <Sheet
      control={outcome}
      title={restored ? 'What came in' : 'Nothing was changed'}
      footer={<Button label="Done" onPress={() => outcome.close()} />}
    >
      {restored ? <AppText>{describeRestored(restored)}</AppText> : <Notice tone="bad" message={restoring.error} />}
    </Sheet>
  );
}

/** Keep it mounted when the first trip arrives, since it then says what came in. */
export function OpenTripFileButton() {
  const opening = useOpenTripFile();
  return (
    <>
      <Button kind="quiet" label="Open a shared trip" icon="folder-open-outline" onPress={opening.open} />
      <OpeningSheets opening={opening} />
    </>
  );
}
