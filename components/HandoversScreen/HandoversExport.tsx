import { IconButton } from '@/components/Shared/Button';
import { ListRow } from '@/components/Shared/ListRow';
import { useHandoversExport } from '@/lib/hooks/csv/useHandoversExport';
import type { Id } from '@/types/basics';

export function HandoversExportButton({ tripId }: { tripId: Id }) {
  const exporting = useHandoversExport(tripId);
  return exporting && <IconButton label="Export as CSV" icon="share-outline" onPress={exporting.run} />;
}

export function HandoversExportRow({ tripId }: { tripId: Id }) {
  const exporting = useHandoversExport(tripId);
  return (
    exporting && (
      <ListRow
        title="Export money handed over"
        detail="With exchanges, as a second file"
        icon="swap-horizontal"
        disabled={exporting.isBusy}
        onPress={exporting.run}
      />
    )
  );
}
