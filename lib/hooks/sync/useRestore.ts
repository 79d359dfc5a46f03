import { useRef, useState } from 'react';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Id } from '@/types/basics';
import type { IdentityQuestion, Restored, RestoreProgress, RestoreReview } from '@/types/sync';

export type RestoreStage =
  | RestoreProgress
  | (RestoreReview & { step: 'choosing'; answer(picked: Set<string>): void })
  | (IdentityQuestion & { step: 'identifying'; answer(personId: Id | null): void });

const PERCENT = 100;

/** A restore from the picking of its file to its end, in one sheet. */
export function useRestore({ onStart, onRestored }: { onStart?(): void; onRestored(restored: Restored): void }) {
  const { backup } = useServices();
  const sheet = useSheet();
  const [stage, setStage] = useState<RestoreStage>({ step: 'checking', done: 0 });
  const isCancelled = useRef(false);

  const restoring = useAction(
    async () => {
      onStart?.();
      isCancelled.current = false;
      let shown: RestoreProgress | undefined;
      try {
        const restored = await backup.restore({
          isCancelled: () => isCancelled.current,
          choose: (review) => new Promise((answer) => setStage({ ...review, step: 'choosing', answer })),
          identify: (question) => new Promise((answer) => setStage({ ...question, step: 'identifying', answer })),
          onProgress({ step, done: exact }) {
            const done = Math.floor(exact * PERCENT) / PERCENT;
            if (!shown) sheet.open();
            if (shown?.step !== step || shown.done !== done) setStage((shown = { step, done }));
          },
        });
        if (restored) onRestored(restored);
      } finally {
        if (shown) sheet.close();
      }
    },
    { failure: 'The file could not be taken in. Try it again.', isInline: true },
  );

  function cancel() {
    isCancelled.current = true;
    if (stage.step === 'choosing') stage.answer(new Set());
    if (stage.step === 'identifying') stage.answer(null);
  }

  return { restoring, sheet, stage, cancel };
}
