import { createStore, del, get, keys, set } from 'idb-keyval';
import { JPEG_QUALITY, withLongSide } from '@/lib/domain/pictures';
import type { PhotoFiles } from '@/types/photoAdapters';
import { scaledCanvas } from './scaledCanvas';

const folder = createStore('photos', 'files');
const addresses = new Map<string, string>();

const stored = (fileName: string) => get<Blob>(fileName, folder);

export const photoFiles: PhotoFiles = {
  list: () => keys<string>(folder),
  write: (fileName, bytes) => set(fileName, new Blob([bytes as BlobPart], { type: 'image/jpeg' }), folder),

  async read(fileName) {
    const blob = await stored(fileName);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },

  async uri(fileName) {
    const blob = await stored(fileName);
    if (blob && !addresses.has(fileName)) addresses.set(fileName, URL.createObjectURL(blob));
    return addresses.get(fileName) ?? null;
  },

  async remove(fileName) {
    await del(fileName, folder);
    URL.revokeObjectURL(addresses.get(fileName) ?? '');
    addresses.delete(fileName);
  },

  async scaledDataUri(fileName, longSide) {
    const blob = await stored(fileName);
    return blob ? (await scaledCanvas(blob, withLongSide(longSide))).toDataURL('image/jpeg', JPEG_QUALITY) : null;
  },
};
