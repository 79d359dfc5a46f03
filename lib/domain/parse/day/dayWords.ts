import {
  DAY_WORDS,
  MONTHS,
  ORDINALS,
  RELATIVE_DAYS,
  SPANS_AGO,
  VAGUE_DAYS,
  WEEKDAYS,
} from '@/lib/constants/vocabulary/days';
import { smallAt } from '../money/numerals';
import { listOf, numberTable } from '../text/phrases';
import type { Sentence } from '../text/sentence';
import type { Span } from '../text/tokens';

export interface DayMention extends Span {
  /** Days ago, or null for a day that is only part of the item. */
  value: number | null;
  /** Days until the one that a booking is for. */
  ahead?: number;
  /** A `vague` day is only near the right one. A `rival` is the right one unless today is. */
  doubt?: 'vague' | 'rival';
}

export const LONGEST_AGO = 366;
const withoutPossessive = (word: string) => word.replace(/'s$/, '');
export const relativeDays = numberTable(RELATIVE_DAYS, withoutPossessive);
export const weekdays = numberTable(WEEKDAYS, withoutPossessive);
const DAY_NAMES = [...Object.values(RELATIVE_DAYS), ...Object.values(WEEKDAYS)].flatMap(listOf);
export const vagueDays = numberTable(VAGUE_DAYS);
export const ANY_DAY = [
  ...Object.values(VAGUE_DAYS),
  DAY_WORDS.tomorrow,
  ORDINALS,
  ...DAY_NAMES,
  ...DAY_NAMES.map((name) => `${name}'s`),
  ...Object.values(SPANS_AGO),
  ...Object.values(MONTHS),
  DAY_WORDS.ordinal,
].join();
export const spansAgo = numberTable(SPANS_AGO);
export const months = numberTable(MONTHS);
export const ordinals = numberTable(Object.fromEntries(listOf(ORDINALS).map((word, index) => [index + 1, word])));

export const isPossessive = (sentence: Sentence, index: number) => sentence.word(index).endsWith("'s");
export const endsPhrase = (sentence: Sentence, end: number) =>
  !sentence.continuesAt(end) || smallAt(sentence, end) !== null;
