import { Directory, File, Paths } from 'expo-file-system';
import { withLongSide } from '@/lib/domain/pictures';
import type { PhotoFiles } from '@/types/photoAdapters';
import { withScaledJpeg } from './scaledJpeg';

const folder = () => new Directory(Paths.document, 'photos');

function stored(fileName: string): File | null {
  const file = new File(folder(), fileName);
  return file.exists ? file : null;
}

export const photoFiles: PhotoFiles = {
  list: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  read: async (fileName) => stored(fileName)?.bytes() ?? null,
  uri: async (fileName) => stored(fileName)?.uri ?? null,
  remove: async (fileName) => stored(fileName)?.delete(),

  async write(fileName, bytes) {
    folder().create({ idempotent: true });
    // Written aside and then moved, so that a crash or a full disk never leaves half a picture.
    const draft = new File(Paths.cache, `${fileName}.part`);
    try {
      draft.create({ overwrite: true });
      draft.write(bytes);
      draft.moveSync(new File(folder(), fileName), { overwrite: true });
    } catch (error) {
      if (draft.exists) draft.delete();
      throw error;
    }
  },

  async scaledDataUri(fileName, longSide) {
    const file = stored(fileName);
    if (!file) return null;
    return `data:image/jpeg;base64,${await withScaledJpeg(file.uri, withLongSide(longSide), (jpeg) => jpeg.base64())}`;
  },
};
