import type { Phrases } from './grammar';

/** Other names for the seeded categories, by id, for when one is given as such. */
export const CATEGORY_NAMES: Record<string, Phrases> = {
  food: 'food, food and drink, food and drinks',
  transport: 'transport, transportation',
  lodging: 'lodging, accommodation, accommodations',
  shopping: 'shopping',
  activities: 'activities, activity, entertainment',
  other: 'other, others, misc, miscellaneous',
};

export const CATEGORY_GRAMMAR = {
  leadIn: `category, category is, the category is, under, under category, as, categorize as, categorise as, categorize it as,
    categorise it as, that's, counts as, goes under, goes in, goes to, goes into`,
  /** With one of these first, any preposition leads to a category: "put it in shopping". */
  filing: `put, put it, put that, put this, put it down, file, file it, file that, file this, log, log it, log that, log this,
    mark, mark it, mark that, count, count it, count that, tag, tag it, add it, add that, save it, book it, record it, it goes,
    that goes, this goes`,
  /** After these a name is a category, whatever follows. */
  plainLeadIn: 'category, under',
  owner: 'the, my, our',
  closing: 'please, thanks',
  trailer: 'category, budget, expense',
  /** What comes after "of" is the thing bought. */
  containers: `bottle, glass, cup, mug, can, jar, jug, bag, sack, box, pack, packet, case, crate, carton, bowl, plate, piece,
    slice, pair, set, bunch, roll, tank, load, round, kilo, pound, liter, litre, gallon, lot, couple, bar, tube, tray, pot,
    bucket, basket, day, night, week, hour, half, rest, part, share, bundle, sheet, tin, scoop, stick, block`,
  /** Leads a proper name, whose other words say nothing: Hotel Colosseum. */
  titles: 'hotel, hostel, cafe, restaurant, bar, museum, camp, villa, riad, casa, pension',
  /** The seller tells the category of an unknown thing. */
  seller: 'at, from, in, into',
  venue: 'at, in',
  /** What follows is part of the same purchase. */
  sameKind: 'and, &, plus, with, of, on, so, but, then, because',
  contents: 'of',
  destination: 'to, back to',
  /** After a thing, these leave its price range as it is. */
  samePrice: 'ticket, tickets, ride, fare',
  /** With a destination, these are a fare. */
  fares: 'ticket, tickets, pass, trip, return, single, one way',
};
