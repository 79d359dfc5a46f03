import { DAY_WORDS, TIME_WORDS } from '@/lib/constants/vocabulary/days';
import { addDays } from '@/lib/domain/days';
import type { ExpenseReading } from '@/types/parse';
import { isWhole, smallAt } from '../money/numerals';
import { spokenNumberAt } from '../money/priceTalk';
import type { Sentence } from '../text/sentence';
import type { DayReading } from './day';

const LONGEST_STAY = 366;

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** "At 8 am" and "at 19:30", as HH:mm. A bare "at 8" could be either end of the day. */
export function readTime(sentence: Sentence): string | null {
  if (!sentence.mayHave(TIME_WORDS.at) || sentence.mayHave(DAY_WORDS.booked)) return null;
  for (const at of sentence.findAll(TIME_WORDS.at)) {
    const clock = spokenNumberAt(sentence, at.end);
    if (!clock) continue;
    const [hour, minute] = [Math.floor(clock.value.toNumber()), clock.value.mod(1).times(100).toNumber()];
    const isLate = sentence.next(TIME_WORDS.afterNoon, clock.end) > 0;
    const isMarked = isLate || sentence.next(TIME_WORDS.beforeNoon, clock.end) > 0;
    if (minute >= 60 || !Number.isInteger(minute)) continue;
    if (isMarked && hour <= 12) return `${twoDigits((hour % 12) + (isLate ? 12 : 0))}:${twoDigits(minute)}`;
    if (clock.form === 'clock' && hour > 12 && hour < 24) return `${hour}:${twoDigits(minute)}`;
  }
  return null;
}

/** "For five nights" spreads the cost from its day, or from the day that it is booked for. */
export function readSpread(sentence: Sentence, { day, bookedFor: from = day }: DayReading): ExpenseReading['spread'] {
  if (!sentence.mayHave(TIME_WORDS.nights)) return null;
  const [nights] = sentence.scan((index) => {
    const count = smallAt(sentence, index);
    return count && isWhole(count.value) && sentence.next(TIME_WORDS.nights, count.end) ? count : null;
  });
  const count = nights?.value.toNumber() ?? 0;
  return count > 1 && count <= LONGEST_STAY ? { from, to: addDays(from, count - 1) } : null;
}
