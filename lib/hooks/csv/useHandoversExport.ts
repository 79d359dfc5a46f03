import { useAction } from '@/lib/hooks/shared/useAction';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { useServices } from '@/lib/hooks/shared/useServices';
import { hasHandoversCsv } from '@/lib/storage/queries/settlement';
import type { Id } from '@/types/basics';

/** Null while the file would be empty. */
export function useHandoversExport(tripId: Id) {
  const { csv } = useServices();
  const { data: hasRows } = useLedgerQuery({
    key: ['hasHandoversCsv', tripId],
    reads: ['trips', 'handovers', 'exchanges'],
    read: (ledger) => hasHandoversCsv(ledger, tripId),
  });
  const exporting = useAction(() => csv.exportHandovers(tripId), { failure: 'The file could not be made.' });
  return hasRows ? exporting : null;
}
