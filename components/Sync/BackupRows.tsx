import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button, ButtonRow } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { Sheet } from '@/components/Shared/Sheet';
import { joinWithAnd } from '@/lib/domain/text';
import { useBackup } from '@/lib/hooks/sync/useBackup';
import { ActionRow } from './ActionRow';
import { styles } from './style';

export function BackupRows() {
  const { saving, restoring, question, answer, outcome, error } = useBackup();
  const tripNames = question.subject?.tripNames ?? [];
  const isOne = tripNames.length === 1;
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
        detail="Merges a backup with what is here."
        icon="folder-open-outline"
        action={restoring}
        disabled={saving.isBusy}
      />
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
      <Sheet
        control={question}
        title={isOne ? 'Bring back a deleted trip?' : 'Bring back deleted trips?'}
        onDismiss={() => answer(false)}
        footer={
          <ButtonRow>
            <Button kind="plain" label="Leave deleted" onPress={() => answer(false)} />
            <Button label="Bring back" onPress={() => answer(true)} />
          </ButtonRow>
        }
      >
        <AppText tone="secondary">
          This backup holds {joinWithAnd(tripNames.map((name) => `“${name}”`))}, which you have deleted since. The rest
          of the backup is restored either way.
        </AppText>
      </Sheet>
    </>
  );
}
