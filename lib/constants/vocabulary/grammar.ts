/** Words and phrases with commas between them. Letter case, accents and hyphens do not matter. */
export type Phrases = string;

export const HESITATIONS: Phrases = `um, umm, ummm, uh, uhh, uhm, er, erm, eh, ah, ahh, hmm, hm, mm, mmm, you know,
  before i forget, let me see, let me think, let's see, one sec, just a sec, oh my god, oh my gosh, ish`;

/** A full stop after these ends no sentence. */
export const ABBREVIATIONS = ['st', 'mt', 'mr', 'mrs', 'dr'];

export const ARTICLES: Phrases = 'a, an, the, some, my, our, this, that, his, her, their, your';

/** What follows one of these describes the item, so the head of the phrase is before it. */
export const PREPOSITIONS: Phrases = `for, to, at, from, in, on, near, with, without, by, of, into, around, through, via,
  after, before, during, outside, inside, behind, next to, across, along, up, down, over, between, under, including,
  back to, back from, out to, until, till`;

export const CONJUNCTIONS: Phrases = 'and, &, plus, +, or, but, then, also, because, so';

export const LINKS: Phrases = `${PREPOSITIONS},${CONJUNCTIONS}`;

/** After one of these, "for" leads to the price: "got a coffee for three fifty". */
export const BUYING_VERBS: Phrases = `paid, pay, paying, payed, spent, spend, bought, buy, got, get, had, have, took, take,
  grabbed, purchased, picked up, ordered, booked, rented, hired, caught, ate, drank, gave, give, sent, left, covered, given, stuck`;

/** Dropped from either end of the item. */
export const FILLER: Phrases = `i, we, i will, we will, i'll, we'll, i've, we've, i'm, we're, i'd, it, it's, its, that's, thats, they, me, us, he, she,
  you, there, here, was, were, is, are, be, been, will be, has, did, do, just, only, already, also, again, another,
  about, around, roughly, approximately, exactly, like, maybe, probably, i think, i guess, i believe, or so, ish, approx, grand total, own, even, what was it, remind me, note to self, comma, full stop,
  basically, actually, really, so, well, ok, okay, alright, all right, right, yeah, yes, yep, oh, hey, hi, hello, anyway, anyways, ja, wow, sure, gosh, ugh, oof, ouch, yikes, cool, great, man, dude, guys, honestly, literally, apparently, finally, yup, aye, yaar, few, a few, a couple of, kind of, sort of, something like, somewhere around, have done, quickly, a quick,
  now, please, thanks, thank you, cheers, done, that's it, that's all, which, cost, costs, costed, costing, came, comes,
  came out, came to, comes to, price, total, in total, totalling, totaling, altogether, all together, all in, in all,
  overall, amount, worth, set me back, set us back, charged, charge it, charged it, put, use, used, using, made, went,
  log, add, record, note, enter, save, track, new expense, expense, entry for, can you, could you, need to, had to,
  want to, let's, ended up, spending, buying, getting, dropped, blew, forked out, shelled out, splurged, handed over,
  stopped, payment, method, payment method, as usual, as always, of course, this time, today's, lah, la, mate, na, po,
  pick up, a sum of, make an entry for, settled, dated, by the way, pura vida, ta, ag, sometime, either, chucked, too easy, no worries, blimey, crikey, geez, jeez, phew, that'll be, treated myself to, treated ourselves to, topped up the, put in, put down, jot down,
  no, not, sorry, wait, oops, forgot, forgot to, i mean, scratch that, all, both, quick one, one more, for that, each, too, as well`;

export const CORRECTIONS = {
  /** Always takes back what was said. */
  plain: `i mean, i meant, no wait, wait no, no sorry, sorry no, no no, no actually, actually no, oh no, oh wait, sorry,
    make that, make it, scratch that, strike that, correction, or rather, rather, oops, whoops, my bad, my mistake,
    change that to, change it to, should be, that's wrong, hang on, hold on`,
  /** Only when the same kind of thing is said again: "coffee no sugar" corrects nothing. */
  possible: 'no, nope, nah, wait, actually, well',
  /** May stand between a correction and the new value. */
  leadIn: `it, that, was, is, it's, its, that's, were, i, we, paid, pay, used, use, by, with, in, on, the, my, a, about,
    like, oh, only, just, cost, came to, put, say, said, more like, to, think, via, using`,
  /** May open the corrected item. */
  restart: `a, an, the, some, it was, it's, that was`,
  denial: `not, instead of, rather than, wasn't, isn't`,
  /** What follows did not happen. */
  negation: `didn't, did not, don't, do not, doesn't, does not, wouldn't, won't, couldn't, can't, cannot, never, should have,
    should've, would have, would've, could have, was going to, wanted to, tried, need, needed`,
  /** May stand between a negation and what it denies. */
  negated: 'accept, accepted, allow, want, more, any, enough, bring, carry, come',
  /** What an order can come without. */
  leftOut: `sugar, milk, ice, tip, breakfast, cheese, meat, onion, onions, sauce, cream, egg, rice, drink, drinks, alcohol,
    receipt, change, luggage, bag, bags, guide, meter, fries, dessert, insurance, tax, fee, spice, chili`,
};
