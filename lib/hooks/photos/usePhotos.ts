import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/lib/hooks/shared/useServices';
import { LOOSE_FILES } from '@/lib/storage/queries/photos';
import type { Id } from '@/types/basics';

/** Read again when a file arrives too, so that a placeholder gives way to its picture. */
export function usePhotos(expenseId: Id) {
  const { photos } = useServices();
  return useQuery({
    queryKey: ['photos', expenseId],
    queryFn: () => photos.shown(expenseId),
    meta: { reads: ['photos', LOOSE_FILES] },
    throwOnError: true,
  }).data;
}
