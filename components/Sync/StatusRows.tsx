import { View } from 'react-native';
import type { Tone } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { ListRow } from '@/components/Shared/ListRow';
import { Notice } from '@/components/Shared/Notice';
import { describeSetAside, describeStatus } from '@/lib/domain/sync/describe';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useSyncStatus } from '@/lib/hooks/sync/useSyncStatus';
import type { SyncStatus } from '@/types/sync';
import { ActionRow } from './ActionRow';
import { styles } from './style';

const LOOKS: Record<SyncStatus['state'], { name: IconName; tone: Tone }> = {
  deviceOnly: { name: 'phone-portrait-outline', tone: 'secondary' },
  checking: { name: 'cloud-outline', tone: 'secondary' },
  searching: { name: 'cloud-outline', tone: 'secondary' },
  empty: { name: 'cloud-outline', tone: 'secondary' },
  upToDate: { name: 'cloud-done-outline', tone: 'good' },
  waiting: { name: 'cloud-upload-outline', tone: 'accentText' },
  receiving: { name: 'cloud-download-outline', tone: 'accentText' },
  offline: { name: 'cloud-offline-outline', tone: 'warning' },
  signedOut: { name: 'cloud-offline-outline', tone: 'warning' },
  accountChanged: { name: 'person-circle-outline', tone: 'warning' },
  setAside: { name: 'cloud-outline', tone: 'warning' },
  full: { name: 'alert-circle-outline', tone: 'bad' },
  failed: { name: 'alert-circle-outline', tone: 'bad' },
};

export function StatusRows() {
  const { status, now, setAside, hasUnreadable, syncing, acceptAccount, removeUnreadable } = useSyncStatus();
  const accountQuestion = useSheet();
  const removal = useSheet();
  if (!status) return null;
  return (
    <>
      <ListRow {...describeStatus(status, now)} leading={<Icon {...LOOKS[status.state]} />} />
      {setAside.length > 0 && (
        <View style={styles.notice}>
          <Notice tone="warning" message={describeSetAside(setAside)}>
            {hasUnreadable && <Button kind="quiet" label="Remove from iCloud" onPress={() => removal.open()} />}
          </Notice>
        </View>
      )}
      {status.state === 'accountChanged' ? (
        <ListRow title="Sync with this account" icon="sync-outline" onPress={() => accountQuestion.open()} />
      ) : (
        status.state !== 'deviceOnly' && <ActionRow title="Sync now" icon="sync-outline" action={syncing} />
      )}
      <ConfirmSheet
        control={accountQuestion}
        title="Sync with this account?"
        message="Every trip and photo on this device will be copied to the iCloud account that is signed in now, and that account’s trips will be added here. If the account is someone else’s, choose Not now."
        confirmLabel="Merge and sync"
        cancelLabel="Not now"
        onDone={acceptAccount}
      />
      <ConfirmSheet
        control={removal}
        title="Remove the unreadable files?"
        message="Nothing on this device changes. If another of your devices still has what was in them, it sends that again."
        confirmLabel="Remove"
        onDone={removeUnreadable}
      />
    </>
  );
}
