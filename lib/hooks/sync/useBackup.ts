import { useState } from 'react';
import { describePhotosLeftOut, describeRestored } from '@/lib/domain/sync/describe';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { useServices } from '@/lib/hooks/shared/useServices';
import { isRestoreUnfinished } from '@/lib/storage/queries/syncState';
import { useRestore } from './useRestore';

export function useBackup() {
  const { backup } = useServices();
  const [outcome, setOutcome] = useState<{ message: string; tone: 'good' | 'warning' } | null>(null);
  const [latest, setLatest] = useState<'saving' | 'restoring'>('saving');

  const saving = useAction(
    async () => {
      setLatest('saving');
      setOutcome(null);
      const { photosLeftOut } = await backup.save();
      if (photosLeftOut > 0) setOutcome({ message: describePhotosLeftOut(photosLeftOut), tone: 'warning' });
    },
    { failure: 'The backup could not be made.', isInline: true },
  );

  const restore = useRestore({
    onStart() {
      setLatest('restoring');
      setOutcome(null);
    },
    onRestored: (restored) => setOutcome({ message: describeRestored(restored), tone: 'good' }),
  });

  const { data: isUnfinished } = useLedgerQuery({
    key: ['unfinishedRestore'],
    reads: ['unfinishedRestore'],
    read: isRestoreUnfinished,
  });
  const forgetting = useAction(backup.forgetInterruption);
  const wasInterrupted = !!isUnfinished && !restore.restoring.isBusy;

  return {
    saving,
    ...restore,
    wasInterrupted,
    forgetting,
    outcome,
    error: { saving, restoring: restore.restoring }[latest].error,
  };
}
