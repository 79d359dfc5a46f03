import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { storedSize } from '@/lib/domain/pictures';
import type { PhotoPicker, PickedPhoto } from '@/types/photoAdapters';
import { withScaledJpeg } from './scaledJpeg';

const photosIn = ({ assets }: ImagePickerResult): PickedPhoto[] =>
  (assets ?? []).map(({ uri }) => async () => {
    // The picker's own copy, in the cache, would outlive a deleted receipt.
    const copy = new File(uri);
    try {
      return await withScaledJpeg(uri, storedSize, (jpeg) => jpeg.bytes());
    } finally {
      if (copy.exists) copy.delete();
    }
  });

export const photoPicker: PhotoPicker = {
  async pick(source, limit) {
    // The system's own library picker needs no permission.
    if (source === 'library') {
      return photosIn(
        await launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
          orderedSelection: true,
        }),
      );
    }
    if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
    return photosIn(await launchCameraAsync({ mediaTypes: ['images'] }));
  },

  async recover() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? photosIn(result) : [];
  },
};
