import type { Phrases } from './grammar';

/** By how many days ago. */
export const RELATIVE_DAYS: Record<number, Phrases> = {
  0: 'today, earlier today, earlier, just now, this morning, this afternoon, this evening, tonight',
  1: 'yesterday, last night, late last night, last evening, yday, yesterdays, last nite',
  2: 'the day before yesterday, day before yesterday, the night before last, night before last, a couple of days ago, a couple days ago, couple of days ago, the day before, the night before',
};

/** What follows a number, by its length in days. */
export const SPANS_AGO: Record<number, Phrases> = {
  1: 'day ago, days ago, night ago, nights ago, days back, day back, days earlier',
  7: 'week ago, weeks ago, week back, weeks back',
  30: 'month ago, months ago, month back, months back',
};

/** A past with no certain day, by roughly how many days ago. */
export const VAGUE_DAYS: Record<number, Phrases> = {
  3: `the other day, the other night, the other morning, the other evening, the other afternoon, a few days ago, few days ago,
    a few days back, few days back, a few nights ago, a few nights back, some days ago, some days back, several days ago, days ago,
    recently, earlier this week, earlier in the week, sometime this week, last weekend, over the weekend, at the weekend,
    on the weekend, this past weekend, the day we arrived, the day i arrived, the day we landed, the day i landed, the day we got here,
    the night we arrived, on the first day, on our first day, on my first day, on our first night, on the first night, earlier in the trip,
    at the start of the trip, at the beginning of the trip, at the start of the week, at the beginning of the week`,
  7: `last week, last week's, sometime last week, early last week, late last week, the other week, a while ago, a while back,
    some time ago, some time back, sometime back, earlier this month, before the trip, before we left, before i left, before we came,
    before i came, before we flew, before i flew, at the start of the month, at the beginning of the month`,
  14: `a couple of weeks ago, a couple weeks ago, couple of weeks ago, a couple of weeks back, a couple weeks back, a few weeks ago,
    few weeks ago, a few weeks back, some weeks ago, several weeks ago, weeks ago, a fortnight ago, the week before last`,
  30: `last month, ages ago, months ago, a few months ago, a few months back, a couple of months ago, a couple months ago, a long time ago,
    earlier this year, last year, last spring, last summer, last autumn, last fall, last winter, in the spring, at christmas, at easter,
    around christmas, around easter, before christmas, before easter`,
};

export const TIME_WORDS = {
  at: 'at, at about, at around',
  beforeNoon: "am, in the morning, this morning, o'clock in the morning, o'clock this morning",
  afterNoon:
    "pm, in the afternoon, in the evening, this afternoon, this evening, tonight, last night, o'clock last night",
  nights: 'night, nights, more nights, extra nights',
};

export const WEEKDAYS: Record<number, Phrases> = {
  0: 'sunday, sun',
  1: 'monday, mon',
  2: 'tuesday, tues, tue',
  3: 'wednesday, weds, wed',
  4: 'thursday, thurs, thur, thu',
  5: 'friday, fri',
  6: 'saturday, sat',
};

/** A weekday that is part of a name: Sunday offering, Black Friday, and the sundae that dictation misspells. */
export const NAMED_DAYS = {
  weekdays: 'friday, saturday, sunday',
  things:
    'school, service, mass, prayers, roast, special, market, offering, brunch, paper, newspaper, flea market, farmers market, clothes',
  places: 'island, street, avenue, road, square, bridge, park, plaza, beach, bay, mosque, night market, walking street',
  after: 'at, ruby, tgi, black, good, cyber, easter, palm, ash, taco, ice cream, fudge, chocolate, caramel',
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

/** The days of a month, in order. */
export const ORDINALS: Phrases = `first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth,
  thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth, twenty first, twenty second,
  twenty third, twenty fourth, twenty fifth, twenty sixth, twenty seventh, twenty eighth, twenty ninth,
  thirtieth, thirty first`;

export const DAY_WORDS = {
  partOfDay: 'arvo, morning, afternoon, evening, night, lunchtime',
  on: 'on, on the',
  /** Weekdays only after a lead-in, and not in "spent 8 on sun cream". */
  wordlike: 'sun, mon, wed, thu, sat',
  wordlikeLeadIn: 'on, last',
  /** Ends a day that counts from another: "not yesterday, the day before". */
  before: 'before',
  yesterday: 'yesterday, last night',
  /** Before a day of any kind that is only compared with, or booked for. */
  otherDay:
    'as, than, same as on, than on, unlike, just like, since, booked for, reserved for, booking for, reservation for',
  tomorrow: "tomorrow, tomorrow's",
  inMonth:
    'in, back in, last, in early, in late, in mid, early, late, mid, sometime in, the end of, end of, the start of, the beginning of, the middle of',
  hedgeBefore: 'about, around, maybe, probably, roughly, like, sometime, i think, i think it was, over, almost, nearly',
  hedgeAfter: 'or so, i think, maybe, or thereabouts',
  /** Before the day on which the money went. */
  paid: 'paid, booked, bought, purchased, prepaid, charged, ordered, reserved, paying, booking, settled',
  paidObject: 'for, it, them, that, just, only, up, online',
  from: 'from',
  leadIn: "on, on the, back on, from, is from, it's from",
  for: 'for',
  the: 'the',
  and: 'and, or, &',
  until: 'to, until, till, through',
  weekAfter: 'next week',
  /** After "for", these are what was booked, not when it was paid. */
  bookable: 'today, tonight',
  /** Around "last night", these make it the final one. */
  finalBefore: 'the, our, my',
  finalAfter: 'of',
  last: 'last, on last, this past, from last',
  thisWeek: 'this',
  weekBefore: 'last week',
  ordinal: 'st, nd, rd, th',
  of: 'of',
  /** An ordinal before one of these is no date. */
  counted: 'floor, level, deck, row, day, night, try, hole, bus, train, ferry, flight',
  /** Before the day that a booking is for. */
  bookedFor: `for, for the, for this, next, coming, until, till, through, to, every, due, by, starting, starts, leaving, leaves,
    departing, departs, arriving, arrives, returning, check in, checking in, check out, checking out, valid, leave, depart,
    going, it's, is, closed`,

  /** With one of these earlier, "the Friday ferry" and "Friday's concert" are bookings. */
  booked: 'booked, reserved, prepaid',
  /** With one of these earlier, "for the show on Friday" is a booking too. */
  booking: 'booked, booking, book, reserved, reservation, deposit, ticket, tickets, seats, prepaid, advance',
};
