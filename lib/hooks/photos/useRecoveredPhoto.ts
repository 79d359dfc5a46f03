import { useEffect } from 'react';
import { messageOf } from '@/lib/domain/errors';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';

/** For the launch screen: says what became of a photo that was being taken when the app was closed. */
export function useRecoveredPhoto() {
  const { photos } = useServices();
  const toast = useToast();
  useEffect(() => {
    photos.recover().then(
      (count) => count > 0 && toast({ message: 'Your photo was added to its expense' }),
      (error: unknown) => toast({ message: `Your last photo was not added. ${messageOf(error)}`, isError: true }),
    );
  }, [photos, toast]);
}
