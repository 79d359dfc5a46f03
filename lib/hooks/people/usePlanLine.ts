import { useRef } from 'react';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { Id } from '@/types/basics';
import type { PlanLine } from '@/types/settlement';
import { useHandoverUndo } from './useHandoverUndo';

const DOUBLE_TAP_MS = 500;

/** Marks an open line as paid, and a paid one as unpaid. */
export function usePlanLine(tripId: Id, line: PlanLine) {
  const { handovers } = useServices();
  const { offerToRestore } = useHandoverUndo();
  const lastTap = useRef(0);
  return useAction(async () => {
    // The line has turned by the time a double tap ends, which would turn it back.
    if (Math.abs(Date.now() - lastTap.current) < DOUBLE_TAP_MS) return;
    lastTap.current = Date.now();
    if (line.handoverId === null) await handovers.markPaid(tripId, line);
    else offerToRestore('Marked as unpaid.', await handovers.remove(line.handoverId));
  });
}
