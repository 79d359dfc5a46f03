import { DeletePhotoSheet } from '@/components/Photos/DeletePhotoSheet';
import { IconButton } from '@/components/Shared/Button';
import { Loading } from '@/components/Shared/Loading';
import { Screen } from '@/components/Shared/Screen';
import { usePhotoViewer } from '@/lib/hooks/photos/usePhotoViewer';
import type { Id } from '@/types/basics';
import { Pages } from './Pages';

export function PhotoViewer({ expenseId, photoId }: { expenseId: Id; photoId: Id }) {
  const { photos, expense, index, show, deletion } = usePhotoViewer(expenseId, photoId);
  const photo = photos?.[index];
  return (
    <Screen
      title={photo ? `Photo ${index + 1} of ${photos.length}` : 'Photo'}
      scrolls={false}
      actions={
        photo && (
          <IconButton kind="danger" label="Delete photo" icon="trash-outline" onPress={() => deletion.open(photo.id)} />
        )
      }
    >
      {photo && expense ? <Pages expense={expense} photos={photos} photo={photo} onTurn={show} /> : <Loading />}
      <DeletePhotoSheet control={deletion} />
    </Screen>
  );
}
