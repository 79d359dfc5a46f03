import { refuseNonPicture, type Fit } from '@/lib/domain/pictures';

/** For the browser's adapters: a picture drawn upright and scaled. Fails when the file is not a picture. */
export async function scaledCanvas(picture: Blob, fit: Fit): Promise<HTMLCanvasElement> {
  const bitmap = await createImageBitmap(picture).catch(refuseNonPicture);
  const canvas = Object.assign(document.createElement('canvas'), fit(bitmap));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw the picture.');
  // JPEG has no transparency, and would turn it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas;
}
