import { useEffect, useState } from 'react';
import { clamp } from '@/lib/domain/places/viewport';
import { useExpense } from '@/lib/hooks/expenses/queries';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Id } from '@/types/basics';
import { usePhotos } from './usePhotos';

export function usePhotoViewer(expenseId: Id, firstId: Id) {
  const navigation = useAppNavigation();
  const photos = usePhotos(expenseId);
  const expense = useExpense(expenseId);
  const deletion = useSheet<Id>();
  const [shown, setShown] = useState({ id: firstId, index: 0 });

  // When the photo on show is deleted, here or by sync, its neighbour takes its place.
  const found = photos?.findIndex(({ id }) => id === shown.id) ?? -1;
  if (found >= 0 && found !== shown.index) setShown({ id: shown.id, index: found });
  const index = found >= 0 ? found : clamp(shown.index, 0, (photos?.length ?? 1) - 1);

  const isFinished = photos?.length === 0 && deletion.phase === 'closed';
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  function show(next: number) {
    const photo = photos?.[next];
    if (photo) setShown({ id: photo.id, index: next });
  }

  return { photos, expense, index, show, deletion };
}
