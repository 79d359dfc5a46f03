import { JPEG_QUALITY, storedSize } from '@/lib/domain/pictures';
import type { PhotoPicker } from '@/types/photoAdapters';
import { scaledCanvas } from './scaledCanvas';

async function toJpeg(file: File): Promise<Uint8Array> {
  const canvas = await scaledCanvas(file, storedSize);
  const jpeg = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  if (!jpeg) throw new Error('This browser cannot encode the picture.');
  return new Uint8Array(await jpeg.arrayBuffer());
}

export const photoPicker: PhotoPicker = {
  pick: (source, limit) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
      if (source === 'camera') input.setAttribute('capture', 'environment');
      else input.multiple = limit > 1;
      input.onchange = input.oncancel = () => {
        resolve(Array.from(input.files ?? [], (file) => () => toJpeg(file)));
        input.remove();
      };
      // Safari sends no events from an input that is outside the page.
      document.body.append(input);
      input.click();
    }),

  recover: async () => [],
};
