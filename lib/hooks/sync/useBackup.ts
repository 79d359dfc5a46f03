import { useState } from 'react';
import { describeRestored } from '@/lib/domain/sync/describe';
import { countOf } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/useAction';
import { useServices } from '@/lib/hooks/useServices';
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
      if (photosLeftOut === 0) return;
      const message = `The backup lacks ${countOf(photosLeftOut, 'photo')} that this device has not received yet.`;
      setOutcome({ message, tone: 'warning' });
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

  return { saving, ...restore, outcome, error: { saving, restoring: restore.restoring }[latest].error };
}
