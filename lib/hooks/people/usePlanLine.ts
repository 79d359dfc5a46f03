import type { Id } from '@/types/basics';
import type { PlanLine } from '@/types/settlement';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useHandoverUndo } from './useHandoverUndo';

/** Marks an open line as paid, and a paid one as unpaid. */
export function usePlanLine(tripId: Id, line: PlanLine) {
  const { handovers } = useServices();
  const { offerToRemove, offerToRestore } = useHandoverUndo();
  return useAction(async () => {
    if (line.handoverId === null) offerToRemove('Marked as paid.', [(await handovers.markPaid(tripId, line)).id]);
    else offerToRestore('Marked as unpaid.', await handovers.remove(line.handoverId));
  });
}
