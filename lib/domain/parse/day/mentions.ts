import { DAY_WORDS, NAMED_DAYS } from '@/lib/constants/vocabulary/days';
import { CONJUNCTIONS, CORRECTIONS } from '@/lib/constants/vocabulary/grammar';
import { weekdayOf } from '@/lib/domain/days';
import { currencyWordAt } from '../money/currencyWords';
import { articleAt, numeralOf, smallAt } from '../money/numerals';
import { homophones } from '../money/quantities';
import type { Roster } from '../people/names';
import { ANY_CORRECTION } from '../text/corrections';
import type { Sentence } from '../text/sentence';
import { isBookedFor } from './bookings';
import { dateAt, daysTo } from './dates';
import {
  endsPhrase,
  isPossessive,
  LONGEST_AGO,
  months,
  relativeDays,
  spansAgo,
  vagueDays,
  weekdays,
  type DayMention,
} from './dayWords';

const RETHINKING = [ANY_CORRECTION, CORRECTIONS.restart, CONJUNCTIONS].join();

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
