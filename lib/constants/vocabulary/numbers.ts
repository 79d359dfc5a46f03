import type { Phrases } from './grammar';

export const SMALL_NUMBERS: Record<number, Phrases> = {
  0: 'zero, nought, naught',
  1: 'one',
  2: 'two',
  3: 'three',
  4: 'four',
  5: 'five',
  6: 'six',
  7: 'seven',
  8: 'eight',
  9: 'nine',
  10: 'ten',
  11: 'eleven',
  12: 'twelve',
  13: 'thirteen',
  14: 'fourteen',
  15: 'fifteen',
  16: 'sixteen',
  17: 'seventeen',
  18: 'eighteen',
  19: 'nineteen',
  20: 'twenty',
  30: 'thirty',
  40: 'forty, fourty',
  50: 'fifty',
  60: 'sixty',
  70: 'seventy',
  80: 'eighty',
  90: 'ninety',
};

export const HUNDRED: Phrases = 'hundred';

export const SCALES: Record<number, Phrases> = {
  1_000: 'thousand, thousands, k, grand, thou, ribu',
  100_000: 'lakh, lakhs, lac, lacs',
  1_000_000: 'million, millions, mil, mill, mio, m, juta',
  10_000_000: 'crore, crores',
  1_000_000_000: 'billion',
};

/** A scale only when it touches its figure. */
export const SUFFIX_SCALES: Phrases = 'm';
/** A million in English slang, and a thousand in the countries of these currencies. */
export const MIL = {
  word: 'mil',
  currencies: 'ARS BOB BRL CLP COP CRC CUP DOP GTQ HNL MXN NIO PEN PYG UYU VES'.split(' '),
};
/** A number even with no "a" before it. */
export const BARE_SCALES: Phrases = 'thousand';

export const FRACTIONS: Record<number, Phrases> = {
  0.25: 'a quarter of a, quarter of a, a quarter, quarter',
  0.5: 'half a, half an, half of a, a half, half, ½, 1/2',
  0.75: 'three quarters of a, three quarters',
};

/** Banknotes by nickname. */
export const NOTES: Record<number, Phrases> = { 5: 'a fiver, fiver', 10: 'a tenner, tenner' };

/** What dictation writes when it takes a number for a word. */
export const HOMOPHONES: Record<number, Phrases> = {
  1: 'won, juan',
  2: 'to, too',
  3: 'tree, free',
  4: 'for, fore',
  5: 'fife, hive',
  6: 'sex, sicks, sick',
  8: 'ate',
  9: 'nein',
  10: 'tin, tan',
  40: 'fort, forte',
};

/** What dictation may write for "to" and "for". */
export const WORDLIKE_FIGURES: Phrases = '2, 4';

export const ONE: Phrases = 'a, an';
export const AND: Phrases = 'and, &';
export const POINT: Phrases = 'point, dot, comma';
export const SPOKEN_ZERO: Phrases = 'oh, o, zero, naught, nought';

/** Words that show a number to be no price. */
export const MARKS = {
  unitAfter: `people, person, persons, pax, adult, adults, kid, kids, child, children, guests, students, passenger, passengers, of us, of them, of,
    night, nights, day, days, week, weeks, month, months, year, years, hour, hours, hr, hrs, minute, minutes, min, mins,
    ticket, tickets, pass, passes, seat, seats, bed, beds, room, rooms, ride, rides, trip, trips, way, ways, stop, stops,
    piece, pieces, pc, pcs, pack, packs, packet, packets, box, boxes, bag, bags, sack, sacks, bottle, bottles, can, cans,
    cup, cups, glass, glasses, pint, pints, pair, pairs, set, sets, load, loads, roll, rolls, sheet, sheets, slice, slices,
    scoop, scoops, plate, plates, bowl, bowls, portion, portions, round, rounds, dozen, course, star, stars, seater,
    kilo, kilos, kg, kgs, gram, grams, g, lb, lbs, oz, ounce, ounces, ton, tons, liter, liters, litre, litres, l, ml, cl,
    gallon, gallons, km, kilometers, kilometres, mile, miles, meter, meters, metre, metres, foot, feet, inch, cm, mm,
    gb, gig, gigs, gigabyte, gigabytes, mb, cc, watt, volt, percent, per cent, %, st, nd, rd, th, more, extra, large, small`,
  timeAfter: `am, pm, o'clock, oclock, in the morning, in the evening, in the afternoon, at night`,
  timeBefore: 'at, at about, at around, until, till, before, after, since, past, quarter to',
  labelBefore: `line, route, gate, platform, terminal, track, zone, size, floor, level, exit, highway, pier, day,
    district, sector, ward, chapter, grade, table, seat, pump, spf, factor, aged, age, party of, group of, team of, family of, pack of, box of,
    set of, table for, class of`,
  /** Before a label of any length. */
  codeBefore: 'number, #, ending in, ending, ending with, code, reference',
  /** May have a number for a name, or cost that much: "bus 42". */
  numberedThings: 'bus, tram, trolleybus, trolley, room, flight, locker, cabin, apartment, dorm, stall',
  /** "The 42 bus". */
  nameBefore: 'the',
  partyBefore: 'for',
  measureAfter: 'of, bag of, bags of, sack of, sacks of, box of',
  includedAfter: 'included, inclusive',
  includedBefore: 'including, includes, included, incl, inclusive of, of which, including a, includes a, including the',
};

/** Up to this many, "for 12" may be a number of people. */
export const LARGEST_PARTY = 30;

/** The endings that prices have, as against a party of two who spent 45. */
export const USUAL_CENTS = [50, 90, 95, 99];

export const SUMS = {
  each: `each, ea, each way, apiece, a piece, per, per person, per night, per day, per head, pp, the hour, a pint, a glass, a cup, a slice, a ride,
    a head, a person, a night, a day, a week, a month, an hour, a pop, a ticket, a kilo,
    a liter, a litre, a gallon, a pound, a bottle, a bag, a box, a plate, a seat, a room, a bed, a pair, every, for each,
    / night, / person, / day, nightly, daily`,
  perThing: 'a, an',
  eachAnywhere: 'each, apiece, per person, per night, per day, per head',
  unitPriceBefore: 'at, @, of',
  totalBefore: 'total of, sum of, cost of, price of, bill of',
  times: 'times, x, ×, *, multiplied by',
  plus: 'plus, +, on top, and then another, and another, not including, excluding, before tax, before tip, and tip, and a tip',
  minus: 'minus, less, off, discount, take away, voucher, coupon, change',
  percent: '%, percent, per cent',
  /** Charges that come on top of a price, or off it. */
  extras: 'tip, tax, service, service charge, fee, surcharge, vat, change, deposit',
  /** Leads to another price. */
  another: 'and, plus, +',
};

/** Words beside a price that make it a question. */
export const DOUBTS = {
  unsureBefore: `minus, negative, couple, couple of, few, several, between, under, over, almost, nearly, less than, more than,
    at least, point`,
  unsureAfter:
    'something, odd, and something, and change, and a bit, or something, cheaper, dearer, more than, less than, short, too much, too many',
  /** Part of a number that was not heard whole. */
  unfinished: 'hundred, thousand, million, point',
  /** Here "to" and "for" are no misheard digits. */
  priceLeadIn: 'for, came to, comes to, up to, out to, it to, that to, handed over, sent over',
  range: 'or, to',
};
