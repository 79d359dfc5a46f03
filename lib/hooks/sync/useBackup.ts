import { useState } from 'react';
import { describeRestored } from '@/lib/domain/sync/describe';
import { countOf } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/useAction';
import { useServices } from '@/lib/hooks/useServices';
import { useSheet } from '@/lib/hooks/useSheet';

interface Question {
  tripNames: string[];
  answer: (bringsBack: boolean) => void;
}

export function useBackup() {
  const { backup } = useServices();
  const question = useSheet<Question>();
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

  const restoring = useAction(
    async () => {
      setLatest('restoring');
      setOutcome(null);
      const restored = await backup.restore(
        (tripNames) => new Promise((answer) => question.open({ tripNames, answer })),
      );
      if (restored) setOutcome({ message: describeRestored(restored), tone: 'good' });
    },
    { failure: 'The restore did not finish. Restoring the same file again completes it.', isInline: true },
  );

  function answer(bringsBack: boolean) {
    question.subject?.answer(bringsBack);
    question.close();
  }

  return { saving, restoring, question, answer, outcome, error: { saving, restoring }[latest].error };
}
