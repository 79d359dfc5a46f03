import { IconButton } from '@/components/Shared/Button';
import { useAddPhoto } from '@/lib/hooks/photos/useAddPhoto';
import type { Expense } from '@/types/expense';

export function CameraButton({ expense, kind }: { expense: Expense; kind?: 'quiet' }) {
  // The strip may be out of sight, or on another screen.
  const add = useAddPhoto(expense.id, { confirms: true });
  return (
    <IconButton
      kind={kind}
      label="Photograph receipt"
      icon="camera-outline"
      aria-busy={add.isBusy}
      onPress={() => add.run('camera')}
    />
  );
}
