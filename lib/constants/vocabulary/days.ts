import type { Phrases } from './grammar';

/** By how many days ago. */
export const RELATIVE_DAYS: Record<number, Phrases> = {
  0: 'today, earlier today, earlier, just now, this morning, this afternoon, this evening, tonight',
  1: 'yesterday, last night, late last night, last evening, yday',
  2: 'the day before yesterday, day before yesterday, the night before last, night before last, a couple of days ago, a couple days ago, couple of days ago',
};

/** What follows a number, by its length in days. */
export const SPANS_AGO: Record<number, Phrases> = {
  1: 'day ago, days ago, night ago, nights ago, days back, day back, days earlier',
  7: 'week ago, weeks ago, week back, weeks back',
};

/** Sunday first. */
export const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

/** A weekday that is part of a name: Sunday offering, Black Friday, and the sundae that dictation misspells. */
export const NAMED_DAYS = {
  weekdays: 'friday, saturday, sunday',
  things: 'market, offering, brunch, paper, newspaper, flea market, farmers market, clothes',
  after: 'black, good, cyber, easter, palm, ash, taco, ice cream, fudge, chocolate, caramel',
};

export const MONTHS: Record<number, Phrases> = {
  1: 'january, jan',
  2: 'february, feb',
  3: 'march',
  4: 'april, apr',
  5: 'may',
  6: 'june',
  7: 'july',
  8: 'august, aug',
  9: 'september, sept, sep',
  10: 'october, oct',
  11: 'november, nov',
  12: 'december, dec',
};

export const DAY_WORDS = {
  partOfDay: 'morning, afternoon, evening, night, lunchtime',
  on: 'on, on the',
  /** Before a day that is only compared with. */
  comparison: 'as, than, same as on, than on, unlike, just like, since',
  from: 'from',
  leadIn: 'on, on the, back on, from',
  for: 'for',
  the: 'the',
  until: 'to, until, till, through',
  weekAfter: 'next week',
  /** After "for", these are what was booked, not when it was paid. */
  bookable: 'today, tonight, last night',
  /** Around "last night", these make it the final one. */
  finalBefore: 'the, our, my',
  finalAfter: 'of',
  last: 'last, on last, this past, from last',
  thisWeek: 'this',
  weekBefore: 'last week',
  ordinal: 'st, nd, rd, th',
  of: 'of',
  /** Before the day that a booking is for. */
  bookedFor: `for, for the, for this, next, coming, until, till, through, to, every, due, by, starting, starts, leaving, leaves,
    departing, departs, arriving, arrives, returning, check in, checking in, check out, checking out, valid, leave, depart,
    going, it's, is, closed`,

  /** With one of these earlier, "the Friday ferry" and "Friday's concert" are bookings. */
  booked: 'booked, reserved, prepaid',
  /** With one of these earlier, "for the show on Friday" is a booking too. */
  booking: 'booked, booking, book, reserved, reservation, deposit, ticket, tickets, seats, prepaid, advance',
};
