import { countOf } from '@/lib/domain/text';
import type { Size } from '@/types/geometry';
import { PIN_SIZE, type Pin } from './pins';
import { stopAmount } from './stops';
import { clamp, type Point } from './viewport';

/** In pixels, with its centre as the point. */
type Box = Point & Size;

/** The words beside a pin. */
export interface Caption extends Box {
  pin: Pin;
  title: string;
  amount: string | null;
  /** -1 left of its pin, 1 right of it, and 0 above or below. */
  side: -1 | 0 | 1;
}

const WIDEST_TITLE = 88;
const LINE_HEIGHT = 14;
const PADDING = { across: 18, down: 6 };
// A pin is drawn smaller than the area that takes its taps.
const PIN_FACE = PIN_SIZE - 6;

const SIDES = [
  [0, 1],
  [0, -1],
  [1, 0],
  [-1, 0],
] as const;

/** Roughly, and on the generous side. */
const widthOf = (text: string) =>
  [...text].reduce((sum, sign) => sum + (/[A-Zmw]/.test(sign) ? 9 : sign < '\u0400' ? 6.5 : 11), 0);

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 - 1 && Math.abs(a.y - b.y) < (a.height + b.height) / 2 - 1;

const isWithin = ({ x, y, width, height }: Box, frame: Size) =>
  x >= width / 2 && x <= frame.width - width / 2 && y >= height / 2 && y <= frame.height - height / 2;

/** Above and below, a box slides along to stay in the frame. */
const boxesAround = (at: Point, { width, height }: Size, frame: Size) =>
  SIDES.map(([side, down]) => ({
    ...{ side, width, height },
    x: side === 0 ? clamp(at.x, width / 2, frame.width - width / 2) : at.x + (side * (PIN_FACE + width)) / 2,
    y: at.y + (down * (PIN_FACE + height)) / 2,
  }));

/** Each pin's words on the first side where they cover nothing. A pin with no such side goes without. */
export function placeCaptions(shown: { pin: Pin; at: Point }[], frame: Size): Caption[] {
  const taken: Box[] = shown.map(({ at }) => ({ ...at, width: PIN_FACE, height: PIN_FACE }));
  return shown.flatMap(({ pin, at }) => {
    if (!isWithin({ ...at, width: 0, height: 0 }, frame)) return [];
    const { stops } = pin;
    const amount = stops.length === 1 ? stopAmount(stops[0]) : null;
    const title = amount ? stops[0].item : countOf(stops.length, 'expense');
    const height = LINE_HEIGHT * (amount ? 2 : 1) + PADDING.down;
    // An item is cut short, but money never is.
    const least = widthOf(amount ?? title);
    const box = [Math.max(least, Math.min(WIDEST_TITLE, widthOf(title))), least]
      .flatMap((width) => boxesAround(at, { width: width + PADDING.across, height }, frame))
      .find((each) => isWithin(each, frame) && !taken.some((other) => overlap(each, other)));
    if (!box) return [];
    taken.push(box);
    return { ...box, pin, amount, title };
  });
}

/** How many a shared pin holds, where no caption says so. */
export const uncaptionedCount = (pin: Pin, captions: Caption[]): number | null =>
  pin.stops.length > 1 && !captions.some((caption) => caption.pin === pin) ? pin.stops.length : null;
