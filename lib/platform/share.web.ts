import type { ShareAdapter } from '@/types/adapters';

const DOWNLOAD_START_MS = 60_000;

export const share: ShareAdapter = {
  async shareFile({ name, mimeType, content }) {
    const pieces: BlobPart[] = [];
    if (typeof content === 'function') await content((piece) => pieces.push(new Blob([piece as BlobPart])));
    else pieces.push(content as BlobPart);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  },
  async shareText(text) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};
