import { HUNDRED, SCALES, SMALL_NUMBERS } from '@/lib/constants/vocabulary/numbers';
import { lazy, listOf } from '../text/phrases';

const numberWords = lazy(
  () => new Set([...Object.values(SMALL_NUMBERS), ...Object.values(SCALES), HUNDRED].flatMap(listOf)),
);

const wordFor = (value: number) => listOf(SMALL_NUMBERS[value] ?? '')[0] ?? '';

const twinWords = lazy(() => {
  const pairs = [3, 4, 5, 6, 7, 8, 9].flatMap((digit) => [
    [String(10 + digit), String(10 * digit)],
    [wordFor(10 + digit), wordFor(10 * digit)],
  ]);
  return new Map(
    pairs.flatMap(([teen = '', ten = '']) => [
      [teen, ten],
      [ten, teen],
    ]),
  );
});

/** A word, or two digits that are said together: those of 15, 115, 4.15, 15,000 and 15000. */
const SAID_TOGETHER = /\p{L}+|\d\d(?=(?:000)*(?!\d))/gu;
const GOES_ON = /^[ -](?:one|two|three|four|five|six|seven|eight|nine)\b/i;

export const isNumberWord = (text: string): boolean =>
  /\d/.test(text) ||
  text
    .toLowerCase()
    .split(/\P{L}+/u)
    .some((word) => numberWords().has(word));

/** The text with one teen as its ten, or one ten as its teen: "sixteen" is easily heard as "sixty". */
export const twinsOf = (text: string): string[] =>
  [...text.matchAll(SAID_TOGETHER)].flatMap(({ 0: said, index }) => {
    const twin = twinWords().get(said.toLowerCase());
    const after = text.slice(index + said.length);
    return twin && !GOES_ON.test(after) ? [text.slice(0, index) + twin + after] : [];
  });
