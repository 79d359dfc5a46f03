import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';
import type { Id } from '@/types/basics';
import type { Handover } from '@/types/people';

/** Says what was done to money handed over, with the way to take it back. */
export function useHandoverUndo() {
  const { handovers } = useServices();
  const toast = useToast();
  const undo = useAction((job: () => Promise<void>) => job(), { failure: 'That could not be undone.' });
  const offer = (message: string, job: () => Promise<void>) =>
    toast({ message, action: { label: 'Undo', onPress: () => void undo.run(job) } });

  return {
    offerToRemove: (message: string, ids: Id[]) => offer(message, () => handovers.discard(ids)),
    offerToRestore: (message: string, handover: Handover) => offer(message, () => handovers.restore(handover)),
  };
}
