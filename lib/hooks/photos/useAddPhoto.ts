import { Linking } from 'react-native';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';
import type { Id } from '@/types/basics';
import type { PhotoSource } from '@/types/photoAdapters';

/** The work and its messages outlive the component, which may be gone when the camera closes. */
export function useAddPhoto(expenseId: Id, { confirms = false } = {}) {
  const { photos } = useServices();
  const toast = useToast();
  return useAction(
    async (source: PhotoSource) => {
      const outcome = await photos.add(expenseId, source);
      if (outcome === 'denied') {
        toast({
          message: 'The camera is turned off for this app. Allow it, or choose a photo from the library.',
          isError: true,
          action: { label: 'Allow', onPress: () => void Linking.openSettings() },
        });
      } else if (outcome > 0 && confirms) {
        toast({ message: 'Photo added' });
      }
    },
    { failure: 'No photo was added.' },
  );
}
