import { DAY_WORDS, NAMED_DAYS } from '@/lib/constants/vocabulary/days';
import { addDays, countDays } from '@/lib/domain/days';
import type { Day } from '@/types/basics';
import { currencyWordAt } from '../money/currencyWords';
import { isYear, numeralAt } from '../money/numerals';
import { centsAt } from '../money/priceTalk';
import { findQuantities } from '../money/quantities';
import type { Roster } from '../people/names';
import { ANY_CORRECTION } from '../text/corrections';
import { type Match } from '../text/phrases';
import type { Sentence } from '../text/sentence';
import type { Span } from '../text/tokens';
import { isBookedFor } from './bookings';
import { endsPhrase, LONGEST_AGO, months, ordinals, spansAgo, type DayMention } from './dayWords';

/** A date that comes round again within this many days may be the one to come. */
const SOON = { withMonth: 60, withoutMonth: 14 };
/** Within this many, a date with its month is the one to come. */
const IMMINENT = 21;

/** The "20", "20th" or "twentieth" of a date. */
function dayOfMonthAt(sentence: Sentence, start: number): Match<number> | null {
  const spelled = sentence.match(ordinals(), start);
  if (spelled) return spelled;
  const number = numeralAt(sentence, start);
  if (!number || number.form !== 'plain' || !/^([1-9]|[12]\d|3[01])$/.test(number.value.toFixed())) return null;
  const end = number.end + (sentence.gap(number.end) === 'none' ? sentence.at(DAY_WORDS.ordinal, number.end) : 0);
  const isMoney =
    currencyWordAt(sentence, start - 1)?.end === start ||
    (end === number.end && sentence.tokens[end]?.kind === 'word' && currencyWordAt(sentence, end));
  return isMoney || sentence.match(spansAgo(), end) ? null : { start, end, value: number.value.toNumber() };
}

/** How many days back, or with a `step` of 1 ahead, the nearest such date is. With no month it may be in any. */
export function daysTo(month: number | undefined, dayOfMonth: number, today: Day, step: 1 | -1): number {
  const [year = 0, thisMonth = 0] = today.split('-').map(Number);
  for (let months = 0; months <= 12; months++) {
    const date = new Date(Date.UTC(year, thisMonth - 1 + months * step, dayOfMonth));
    const isSuch = date.getUTCDate() === dayOfMonth && (!month || date.getUTCMonth() + 1 === month);
    const days = isSuch ? (countDays(today, date.toISOString().slice(0, 10)) - 1) * step : -1;
    if (days >= 0) return Math.abs(days);
  }
  return LONGEST_AGO + 1;
}

/** In "May 25 50 euros" and "May 25, no, 26 euros" the 25 is still a price. */
const hasOtherPrice = ({ sentence, context }: Roster, { end }: Span): boolean =>
  !centsAt(sentence, end) &&
  !sentence.at(ANY_CORRECTION, end) &&
  findQuantities(sentence, context).some(({ currency }) => currency);

/** "June 8th", "8th of June" or "on the 8th", but not "on the 8th floor". */
export function dateAt(roster: Roster, start: number): DayMention | null {
  const { sentence, context } = roster;
  const leading = sentence.match(months(), start);
  const day = dayOfMonthAt(sentence, leading ? leading.end + sentence.at(DAY_WORDS.the, leading.end) : start);
  const month = leading ?? (day && sentence.match(months(), day.end + sentence.at(DAY_WORDS.of, day.end)));
  if (!day) return null;
  const end = Math.max(day.end, month?.end ?? 0);
  const isIntroduced = sentence.before(DAY_WORDS.on, start) > 0;
  const isOrdinal = sentence.before(DAY_WORDS.ordinal, day.end) > 0;
  // On a trip with a May, "lunch for May 25" is hers, unless the price is another number.
  const isDate = month
    ? sentence.runsOn(Math.max(day.start, month.start)) &&
      (isIntroduced || isOrdinal || !roster.nameAt(month.start)?.isExact || hasOtherPrice(roster, day))
    : isIntroduced && isOrdinal && (endsPhrase(sentence, end) || !sentence.at(DAY_WORDS.counted, end));
  if (!isDate || sentence.next(NAMED_DAYS.places, end)) return null;
  const [ago, ahead] = [
    daysTo(month?.value, day.value, context.today, -1),
    daysTo(month?.value, day.value, context.today, 1),
  ];
  // Any other year is more likely the price.
  const year = addDays(context.today, -ago).slice(0, 4);
  if (month && sentence.word(end) === year && hasOtherPrice(roster, day)) return { start, end: end + 1, value: ago };
  const isImminent = month && ahead > 0 && (ahead <= IMMINENT || isYear(sentence, end));
  if (isImminent || isBookedFor(roster, start, end)) return { start, end, value: null, ahead };
  const mayBeAhead = ahead > 0 && ahead <= (month ? SOON.withMonth : SOON.withoutMonth);
  const namesAThing =
    (!month && !endsPhrase(sentence, end)) ||
    (!isIntroduced && sentence.runsOn(end) && !endsPhrase(sentence, end) && !sentence.keyword(end));
  return {
    start,
    end,
    value: ago,
    doubt: ago > LONGEST_AGO ? 'vague' : mayBeAhead || namesAThing ? 'rival' : undefined,
  };
}
