import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { FilePicker } from '@/types/sync';

export const filePicker: FilePicker = {
  async pick() {
    // Any type, because mail and messaging apps relabel a zip. The picker gives a copy in the cache.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close() {
        handle.close();
        file.delete();
      },
    };
  },
};
