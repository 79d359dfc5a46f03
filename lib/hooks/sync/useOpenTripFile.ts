import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Restored } from '@/types/sync';
import { useRestore } from './useRestore';

/** A restore that is started outside Settings, and so ends in a sheet: what came in, or (null) why nothing did. */
export function useOpenTripFile() {
  const outcome = useSheet<Restored | null>();
  const restore = useRestore({ onRestored: outcome.open });

  async function open() {
    if (!restore.restoring.isBusy && !(await restore.restoring.run())) outcome.open(null);
  }

  return { ...restore, outcome, open };
}

export type TripFileOpening = ReturnType<typeof useOpenTripFile>;
