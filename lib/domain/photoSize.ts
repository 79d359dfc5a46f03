export interface Size {
  width: number;
  height: number;
}

/** The size at which to keep a picture. It is never larger than the original. */
export type Fit = (original: Size) => Size;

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
