import {
  DAY_WORDS,
  MONTHS,
  NAMED_DAYS,
  ORDINALS,
  RELATIVE_DAYS,
  SPANS_AGO,
  VAGUE_DAYS,
  WEEKDAYS,
} from '@/lib/constants/vocabulary/days';
import { ARTICLES, CONJUNCTIONS, CORRECTIONS } from '@/lib/constants/vocabulary/grammar';
import { MARKS } from '@/lib/constants/vocabulary/numbers';
import { PEOPLE_WORDS } from '@/lib/constants/vocabulary/people';
import { addDays, countDays, weekdayOf } from '@/lib/domain/days';
import type { Day } from '@/types/basics';
import { currencyWordAt } from '../money/currencyWords';
import { articleAt, isYear, numeralAt, numeralOf, smallAt } from '../money/numerals';
import { centsAt } from '../money/priceTalk';
import { findQuantities, homophones } from '../money/quantities';
import type { Roster } from '../people/names';
import { ANY_CORRECTION } from '../text/corrections';
import { listOf, numberTable, type Match } from '../text/phrases';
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

const BOOKING_REACH = 5;
const LONGEST_AGO = 366;
/** A date that comes round again within this many days may be the one to come. */
const SOON = { withMonth: 60, withoutMonth: 14 };
/** Within this many, a date with its month is the one to come. */
const IMMINENT = 21;

const withoutPossessive = (word: string) => word.replace(/'s$/, '');
const relativeDays = numberTable(RELATIVE_DAYS, withoutPossessive);
const weekdays = numberTable(WEEKDAYS, withoutPossessive);
const DAY_NAMES = [...Object.values(RELATIVE_DAYS), ...Object.values(WEEKDAYS)].flatMap(listOf);
const vagueDays = numberTable(VAGUE_DAYS);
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
const RETHINKING = [ANY_CORRECTION, CORRECTIONS.restart, CONJUNCTIONS].join();
const TEAM = [PEOPLE_WORDS.everyone, PEOPLE_WORDS.group].join();
const spansAgo = numberTable(SPANS_AGO);
const months = numberTable(MONTHS);
const ordinals = numberTable(Object.fromEntries(listOf(ORDINALS).map((word, index) => [index + 1, word])));

export const isPossessive = (sentence: Sentence, index: number) => sentence.word(index).endsWith("'s");
const endsPhrase = (sentence: Sentence, end: number) => !sentence.continuesAt(end) || smallAt(sentence, end) !== null;

/** "Tickets for the show on Friday" and "booked for 8 pm Friday", but not "tickets for everyone on Friday". */
function followsABooking(roster: Roster, end: number): boolean {
  const { sentence } = roster;
  for (let index = end - 1; index >= Math.max(0, end - BOOKING_REACH); index--) {
    const isOtherNumber = sentence.tokens[index]?.kind !== 'word' && !sentence.at(MARKS.timeAfter, index + 1);
    if (isOtherNumber || sentence.at(TEAM, index) || roster.nameAt(index)?.isExact) break;
    if (sentence.at(DAY_WORDS.for, index))
      return [index, index - 1, sentence.skipBack(ARTICLES, index - 1)].some((at) =>
        sentence.before(DAY_WORDS.booking, at),
      );
  }
  return false;
}

/** "Booked for Monday", "leaving on Friday", "Friday to Sunday", "hotel from Friday". */
function isBookedFor(roster: Roster, start: number, end: number): boolean {
  const { sentence } = roster;
  const lead = start - sentence.before(DAY_WORDS.leadIn, start);
  const opensARange = sentence.next(DAY_WORDS.until, end) > 0 && sentence.at(ANY_DAY, end + 1) > 0;
  const opensAStay =
    sentence.at(DAY_WORDS.from, lead) > 0 && sentence.keyword(lead - 1)?.value.categoryId === 'lodging';
  const isAhead = sentence.before(DAY_WORDS.bookedFor, lead) > 0 || sentence.next(DAY_WORDS.weekAfter, end) > 0;
  const isObject = sentence.before(DAY_WORDS.the, start) > 0 || isPossessive(sentence, start);
  const isBooked = isObject && sentence.before(DAY_WORDS.booked, sentence.skipBack(DAY_WORDS.the, start)) > 0;
  // "For Friday, Saturday and Sunday".
  const listed = sentence.match(weekdays(), start - sentence.before(DAY_WORDS.and, start) - 1);
  if (listed && !sentence.at(DAY_WORDS.wordlike, listed.start)) return isBookedFor(roster, listed.start, listed.end);
  return isAhead || isBooked || opensARange || opensAStay || followsABooking(roster, lead);
}

function relativeAt(sentence: Sentence, start: number): DayMention | null {
  const named = sentence.match(relativeDays(), start);
  if (named) {
    const countsFromAnother = sentence.before(DAY_WORDS.before, named.end) > 0;
    if (countsFromAnother && !sentence.before(DAY_WORDS.yesterday, sentence.skipBack(RETHINKING, start))) return null;
    const isBooked = sentence.before(DAY_WORDS.for, start) > 0 && sentence.at(DAY_WORDS.bookable, start) > 0;
    const isFinal =
      sentence.at(DAY_WORDS.last, start) > 0 &&
      (sentence.directlyAfter(DAY_WORDS.finalBefore, start) || sentence.next(DAY_WORDS.finalAfter, named.end) > 0);
    return isBooked || isFinal ? { ...named, value: null } : named;
  }
  const misheard = sentence.match(homophones(), start);
  const count =
    smallAt(sentence, start) ??
    articleAt(sentence, start) ??
    (misheard && numeralOf(start, misheard.end, misheard.value, true));
  // In "taxi twenty two days ago" the twenty is the price.
  if (count?.isSpelled && count.value.gt(20) && sentence.gap(start + 1) === 'space') return null;
  const span = count && sentence.match(spansAgo(), count.end);
  const ago = count && span ? Math.round(count.value.toNumber() * span.value) : Infinity;
  if (!span || ago > LONGEST_AGO) return null;
  const isRough = span.value > 7 || sentence.word(start - 1) === 'or';
  return { start, end: span.end, value: ago, doubt: isRough ? 'vague' : undefined };
}

/** "Sunday school" and "Black Friday", but not "Sunday taxi". */
function isPartOfAName(roster: Roster, start: number, end: number): boolean {
  const { sentence } = roster;
  if (sentence.isInName(start) || sentence.directlyAfter(NAMED_DAYS.after, start)) return true;
  if (sentence.next(NAMED_DAYS.places, end)) return true;
  if (sentence.before(DAY_WORDS.on, start)) return false;
  if (sentence.isProperName(end) && sentence.isUnknown(end) && !currencyWordAt(sentence, end) && !roster.nameAt(end))
    return true;
  if (!sentence.at(NAMED_DAYS.weekdays, start)) return false;
  return sentence.next(NAMED_DAYS.things, end) > 0;
}

function weekdayAt(roster: Roster, start: number): DayMention | null {
  const { sentence } = roster;
  const { today } = roster.context;
  const weekday = sentence.match(weekdays(), start)?.value;
  if (weekday === undefined || (!sentence.before(DAY_WORDS.wordlikeLeadIn, start) && roster.nameAt(start)?.isExact))
    return null;
  const end = start + 1 + sentence.next(DAY_WORDS.partOfDay, start + 1);
  const isSetApart = sentence.before(DAY_WORDS.wordlikeLeadIn, start) > 0 && endsPhrase(sentence, end);
  if (sentence.at(DAY_WORDS.wordlike, start) && !isSetApart) return null;
  // In "Monday June 1st" the date decides.
  const date = dateAt(roster, end);
  if (date) return { ...date, start, value: isBookedFor(roster, start, date.end) ? null : date.value };
  const ago = (weekdayOf(today) - weekday + 7) % 7;
  const last = sentence.before(DAY_WORDS.last, start);
  if (last) return { start: start - last, end, value: ago || 7 };
  const daysIntoWeek = (weekdayOf(today) + 6) % 7;
  const isAhead = sentence.before(DAY_WORDS.thisWeek, start) > 0 && ago > daysIntoWeek;
  if (isPartOfAName(roster, start, end)) return { start, end, value: null };
  if (isAhead || isBookedFor(roster, start, end)) return { start, end, value: null, ahead: (7 - ago) % 7 };
  const weekBefore = sentence.next(DAY_WORDS.weekBefore, end);
  const mayBeName =
    end === start + 1 &&
    !weekBefore &&
    !sentence.before(DAY_WORDS.on, start) &&
    sentence.isUnknown(end) &&
    !endsPhrase(sentence, end) &&
    !roster.nameAt(end) &&
    !isPossessive(sentence, start);
  return {
    start,
    end: end + weekBefore,
    value: weekBefore && ago <= daysIntoWeek ? ago + 7 : ago,
    doubt: mayBeName ? 'rival' : undefined,
  };
}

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
function daysTo(month: number | undefined, dayOfMonth: number, today: Day, step: 1 | -1): number {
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
function dateAt(roster: Roster, start: number): DayMention | null {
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

/** "Last week", "the other day", "back in August". */
function vagueAt(roster: Roster, start: number): DayMention | null {
  const { sentence, context } = roster;
  const lead = sentence.at(DAY_WORDS.inMonth, start);
  const month = lead && !roster.nameAt(start + lead)?.isExact ? sentence.match(months(), start + lead) : null;
  const vague = month ?? sentence.match(vagueDays(), start);
  if (!vague || (month && dateAt(roster, month.start))) return null;
  const { end } = vague;
  if (isBookedFor(roster, start, end)) return { start, end, value: null };
  const value = month ? daysTo(month.value, 1, context.today, -1) : vague.value;
  return { start, end, value, doubt: 'vague' };
}

function tomorrowAt(sentence: Sentence, start: number): DayMention | null {
  const length = sentence.at(DAY_WORDS.tomorrow, start);
  return length ? { start, end: start + length, value: null, ahead: 1 } : null;
}

/** "A week ago Monday" counts back from that Monday. */
function fromWeekday(roster: Roster, weeks: DayMention | null): DayMention | null {
  const weekday = weeks?.value && weeks.value % 7 === 0 ? weekdayAt(roster, weeks.end) : null;
  return weeks?.value && weekday?.value ? { ...weeks, end: weekday.end, value: weeks.value + weekday.value } : weeks;
}

export const dayAt = (roster: Roster, index: number): DayMention | null =>
  vagueAt(roster, index) ??
  fromWeekday(roster, relativeAt(roster.sentence, index)) ??
  weekdayAt(roster, index) ??
  dateAt(roster, index) ??
  tomorrowAt(roster.sentence, index);
