import type { Coordinates } from '@/types/basics';

// Six decimals are about ten centimetres. Adding zero turns −0 into 0.
const round = (degrees: number) => Number(degrees.toFixed(6)) + 0;

export const roundCoordinates = ({ lat, lng }: Coordinates): Coordinates => ({ lat: round(lat), lng: round(lng) });

export const coordinatesOf = ({ lat, lng }: { lat: number | null; lng: number | null }): Coordinates | null =>
  lat === null || lng === null ? null : { lat, lng };

export const formatCoordinates = ({ lat, lng }: Coordinates): string => `${lat}, ${lng}`;

const degrees = (letters: string) => String.raw`([+-]?\d{1,3}(?:[.,]\d+)?) ?°? ?([${letters}])?`;
const PAIR = new RegExp(`^${degrees('NS')}(?: ?[,;] ?| )${degrees('EW')}$`, 'i');

function signed(digits = '', letter = ''): number {
  const value = Number(digits.replace(',', '.'));
  return /[SW]/i.test(letter) ? -Math.abs(value) : value;
}

/** Reads "38.71, -9.14", "38,71 -9,14" or "38.71° N, 9.14° W". Null when it is not exactly one place. */
export function readCoordinates(text: string): Coordinates | null {
  const tidy = text
    .replace(/[−–]/g, '-')
    .replace(/[()\s]+/g, ' ')
    .trim();
  // "38,71" may be half a pair, and "1,2,3" splits two ways.
  if (/^[+-]?\d+,\d+$|^[+-]?\d+,\d+,\d+$/.test(tidy)) return null;
  const match = PAIR.exec(tidy);
  if (!match) return null;
  const [lat, lng] = [signed(match[1], match[2]), signed(match[3], match[4])];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? roundCoordinates({ lat, lng }) : null;
}
