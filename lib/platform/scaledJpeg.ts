import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, refuseNonPicture, type Fit } from '@/lib/domain/pictures';

/** Makes an upright, scaled JPEG of a picture, and deletes it again once `read` has finished with it. */
export async function withScaledJpeg<Result>(uri: string, fit: Fit, read: (jpeg: File) => Promise<Result>) {
  const context = ImageManipulator.manipulate(uri);
  // Bitmaps live outside the engine's heap, so its collector is in no hurry to free them.
  const inUse: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync().catch(refuseNonPicture);
    inUse.push(original);
    const scaled = await context.resize(fit(original)).renderAsync();
    inUse.push(scaled);
    const jpeg = new File((await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri);
    return await read(jpeg).finally(() => jpeg.delete());
  } finally {
    inUse.forEach((each) => each.release());
  }
}
