import type { ShareDoor } from '@/types/doors';

const DOWNLOAD_START_MS = 60_000;

export const share: ShareDoor = {
  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  },
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
