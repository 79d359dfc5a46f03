import type { Id } from '@/types/basics';
import type { PlanLine } from '@/types/settlement';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useHandoverUndo } from './useHandoverUndo';

/** Marks an open line as paid, and a paid one as unpaid. */
export function usePlanLine(tripId: Id, line: PlanLine) {
  const { handovers } = useServices();
  const { offerToRestore } = useHandoverUndo();
  return useAction(async () => {
    if (line.handoverId === null) await handovers.markPaid(tripId, line);
    else offerToRestore('Marked as unpaid.', await handovers.remove(line.handoverId));
  });
}
