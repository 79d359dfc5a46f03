import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { SheetControl } from '@/lib/hooks/shared/useSheet';
import type { Id } from '@/types/basics';

export function DeletePhotoSheet({ control }: { control: SheetControl<Id> }) {
  const { photos } = useServices();
  return (
    <ConfirmSheet
      control={control}
      title="Delete this photo?"
      message="The expense stays. This cannot be undone."
      confirmLabel="Delete"
      onConfirm={async () => control.subject && photos.remove(control.subject)}
    />
  );
}
