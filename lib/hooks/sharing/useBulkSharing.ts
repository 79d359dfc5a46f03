import { Refusal } from '@/lib/domain/errors';
import { countOf } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';
import type { BulkOutcome } from '@/lib/services/sharing/sharingService';
import type { Id } from '@/types/basics';

export function useBulkSharing(tripId: Id, expenseIds: Id[], onDone: () => void) {
  const { sharing } = useServices();
  const toast = useToast();
  const undoing = useAction((outcome: BulkOutcome) => outcome.undo(), { failure: 'That could not be undone.' });

  function announce(what: string, outcome: BulkOutcome & { repriced?: number }) {
    const repricing = outcome.repriced ? `. ${outcome.repriced} in cash will take this payer’s exchange rate.` : '';
    const passedOver = expenseIds.length - outcome.count;
    toast({
      message: `${what} set for ${countOf(outcome.count, 'expense')}${passedOver > 0 ? `, ${passedOver} left unchanged` : ''}${repricing}`,
      action: { label: 'Undo', onPress: () => void undoing.run(outcome) },
    });
    onDone();
  }

  return {
    setSharers: useAction(async (sharers: Id[] | 'everyone') => {
      const outcome = await sharing.setSharers(tripId, expenseIds, sharers);
      if (outcome.count === 0 && sharers === 'everyone') {
        throw new Refusal('Nobody was on the trip on those days. Choose the people instead.');
      }
      announce('Sharers', outcome);
    }),
    setPayer: useAction(async (payerId: Id | null) =>
      announce('Payer', await sharing.setPayer(tripId, expenseIds, payerId)),
    ),
  };
}
