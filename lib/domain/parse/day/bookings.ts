import { DAY_WORDS } from '@/lib/constants/vocabulary/days';
import { ARTICLES } from '@/lib/constants/vocabulary/grammar';
import { MARKS } from '@/lib/constants/vocabulary/numbers';
import { PEOPLE_WORDS } from '@/lib/constants/vocabulary/people';
import type { Roster } from '../people/names';
import { ANY_DAY, isPossessive, weekdays } from './dayWords';

const BOOKING_REACH = 5;
const TEAM = [PEOPLE_WORDS.everyone, PEOPLE_WORDS.group].join();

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
export function isBookedFor(roster: Roster, start: number, end: number): boolean {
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
