/** On iOS all the pictures pass through memory as one string, so a book has a limit and a budget of pixels. */
export const MOST_BOOK_PHOTOS = 600;

const SHARPEST_SIDE = 1200;
const PHOTOS_AT_SHARPEST = 200;

/** The long side of each receipt in pixels: about 300 to the inch as printed, and 180 in the fullest book. */
export const receiptSide = (photoCount: number): number =>
  Math.round(SHARPEST_SIDE * Math.min(1, Math.sqrt(PHOTOS_AT_SHARPEST / photoCount)));
