import { describePhotosLeftOut } from '@/lib/domain/sync/describe';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';
import type { Id } from '@/types/basics';

export function useShareTrip(tripId: Id) {
  const { backup } = useServices();
  const toast = useToast();
  return useAction(
    async () => {
      toast({ message: 'Making the file…' });
      const { photosLeftOut } = await backup.shareTrip(tripId);
      toast(photosLeftOut > 0 ? { message: describePhotosLeftOut(photosLeftOut), isError: true } : null);
    },
    { failure: 'The file could not be made.' },
  );
}
