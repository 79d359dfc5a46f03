import { View } from 'react-native';
import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { useBackup } from '@/lib/hooks/sync/useBackup';
import { ActionRow } from './ActionRow';
import { RestoreSheet } from './RestoreSheet';
import { styles } from './style';

const INTERRUPTED = 'The last restore was interrupted, so nothing was restored. Restore the file again.';

export function BackupRows() {
  const { saving, restoring, sheet, stage, cancel, wasInterrupted, forgetting, outcome, error } = useBackup();
  return (
    <>
      <ActionRow
        title="Back up to a file"
        detail="Every trip and photo, in one zip."
        icon="archive-outline"
        action={saving}
        disabled={restoring.isBusy}
      />
      <ActionRow
        title="Restore from a file"
        detail="A backup or a shared trip. Asks before it changes anything here."
        icon="folder-open-outline"
        action={restoring}
        disabled={saving.isBusy}
      />
      {wasInterrupted && (
        <View style={styles.notice}>
          <Notice tone="warning" message={INTERRUPTED}>
            <Button kind="quiet" label="Dismiss" onPress={forgetting.run} />
          </Notice>
        </View>
      )}
      {(error || outcome) && (
        <View style={styles.notice} aria-live="polite">
          <Notice tone="bad" message={error} />
          <Notice
            {...outcome}
            message={outcome?.message}
            icon={outcome?.tone === 'good' ? 'checkmark-circle-outline' : undefined}
          />
        </View>
      )}
      {sheet.phase !== 'closed' && <RestoreSheet control={sheet} stage={stage} onCancel={cancel} />}
    </>
  );
}
