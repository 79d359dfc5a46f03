import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareAdapter } from '@/types/adapters';

export const share: ShareAdapter = {
  async shareFile({ name, mimeType, uti, content }) {
    // Left in the cache for the system to clear: on Android the other app reads it after this call returns.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    if (typeof content === 'function') await content((piece) => file.write(piece, { append: true }));
    else file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti, dialogTitle: name });
  },
  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
};
