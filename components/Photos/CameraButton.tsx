import { IconButton } from '@/components/Shared/Button';
import { useAddPhoto } from '@/lib/hooks/photos/useAddPhoto';
import type { Expense } from '@/types/expense';

export function CameraButton({ expense }: { expense: Expense }) {
  const add = useAddPhoto(expense.id);
  return (
    <IconButton
      label="Photograph receipt"
      icon="camera-outline"
      aria-busy={add.isBusy}
      onPress={() => add.run('camera')}
    />
  );
}
