import type { Size } from '@/types/geometry';
import { Refusal } from './errors';

/** The size at which to keep a picture. It is never larger than the original. */
export type Fit = (original: Size) => Size;

/** For a failure to open a picture. One after that is the device's fault, such as a full disk. */
export function refuseNonPicture(cause: unknown): never {
  throw new Refusal('That file is not an image that can be read.', { cause });
}

export const JPEG_QUALITY = 0.8;

const STORED_PIXELS = 4_000_000;

function shrink({ width, height }: Size, factor: number): Size {
  const scaled = (side: number) => Math.max(1, Math.round(side * Math.min(1, factor)));
  return { width: scaled(width), height: scaled(height) };
}

/** Limits the area and not a side, so that a long, narrow receipt stays readable. */
export const storedSize: Fit = (size) => shrink(size, Math.sqrt(STORED_PIXELS / (size.width * size.height)));

export const withLongSide =
  (longSide: number): Fit =>
  (size) =>
    shrink(size, longSide / Math.max(size.width, size.height));
