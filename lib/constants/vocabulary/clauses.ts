import type { Phrases } from './grammar';

/** What the words that no field claims do in a sentence. A later group takes a phrase from an earlier one. */
export const CLAUSE_WORDS = {
  /** Tells of something other than a purchase. Any unknown word after a subject is taken for one too. */
  verb: `said, says, say, told, tell, tells, asked, asking, ask, asks, quoted, offered, wanted, wants, want, saw, see, seen, look,
    looked, looking, looks, lost, lose, found, stole, stolen, owe, owes, owed, forgot my, forgot the, forgot our, forget, forgotten, thought,
    think, thinks, thinking, reckon, reckons, heard, know, remember, keep, kept, saved, broke, rained, leaves, opens, closes, starts,
    walked, stayed home, stayed behind, stayed back, skipped, missed, cancelled, canceled, cancel, refused, declined, waived,
    left my, left our, left his, left her, left it, ran out, talked, haggled, bargained, knocked, rounded, chipped in, needs, lent,
    borrowed, earned, sold, sell, sells, selling, hope, wish, expect, seems, charges, won, carrying, mentioned, promised, agreed,
    delete, remove, erase, undo, edit, change the, change that, change my, update the, move the, switch the`,
  /** Says that it was not so, or not yet. */
  unreal: `didn't, did not, don't, do not, doesn't, does not, haven't, have not, hasn't, has not, hadn't, wasn't, was not, weren't,
    isn't, is not, aren't, won't, wouldn't, couldn't, can't, cannot, shouldn't, never, not yet, not sure, would, could, should, might,
    must, going to, gonna, supposed to, about to, planning, yet to, almost, nearly, unpaid, nevermind, forget it, scratch that, strike that, or was it`,
  /** Another way to say that money was spent. */
  purchase: `boarded, availed, copped, changed, waited, tipped, donated, visited, stayed, stay, slept, parked, rode, flew, drove, filled, refilled, topped, fueled, fuelled,
    mailed, posted, shipped, printed, renewed, extended, fixed, repaired, replaced, washed, toured, climbed, entered, watched,
    attended, joined, tried, shared, split, splitting, treated, settled, reserved, prepaid, recharged, reloaded, loaded, upgraded,
    checked, picked, hopped, jumped, snagged, scored, stocked, splashed, chucked, tossed, slipped, handed, shouted, dined, lunched,
    having, taking, eating, staying, renting, grabbing, booking, could you, would you, i think, i'd like to, i'd say, want to`,
  copula: `is, was, were, are, it's, that's, i'm, we're, they're, he's, she's, there's, tasted, felt`,
  subject: `i, we, he, she, they, you, i've, we've, i'd, we'd, i'll, we'll, he'll, she'll, they'll, it'll, somebody, someone, nobody`,
  /** Opens a clause that gives a cause, or sets the scene. */
  reason:
    'because, cause, cos, coz, since, while, whilst, when, after we, after i, before we, before i, as we, as i, where',
  /** Opens a clause that follows from the one before it. */
  result: 'so, and so, and then, then',
  opener:
    'but, although, though, even though, however, unless, if, otherwise, which, who, except, until, provided, assuming',
  /** Makes its clause an opinion. */
  opinion: `good, great, best, nice, lovely, delicious, delish, tasty, yum, yummy, amazing, awesome, excellent, fantastic, brilliant,
    wonderful, incredible, perfect, beautiful, gorgeous, stunning, superb, divine, heavenly, unreal, epic, fun, decent, friendly, cute,
    comfy, cozy, spicy, huge, massive, bad, worst, awful, terrible, horrible, gross, disgusting, bland, boring, meh, overrated, crowded,
    packed, expensive, pricey, steep, dear, overpriced, cheap, cheaper, dearer, bargain, steal, rip off, ripoff, robbery, ridiculous, crazy, outrageous,
    more than, more than we, more than i, less than, less than we, less than i, same price as, worth it, worth every, loved, love, enjoyed, recommend, recommended, what a, never again, can't wait, starving, hungry, thirsty, tired,
    exhausted, knackered, stuffed, freezing, boiling, it's hot, so hot, it's cold, so cold, not bad, lekker, magic, lifesaver, much needed, praise god, thank god`,
} satisfies Record<string, Phrases>;

/** May stand between a subject and its verb, or before an opinion. */
export const ADVERBS: Phrases = `just, also, actually, already, only, then, all, both, finally, really, so, very, super, pretty,
  quite, totally, absolutely, bloody, too, a bit, way, honestly, basically, definitely, still, even, literally, quickly, um, highly`;

/** Left over outside the item, each of these could change the field that it is listed under. */
export const LEFTOVER_SIGNS = {
  amount: `half, third, thirds, quarter, double, twice, triple, extra, more, less, rest, part, partly, remainder, balance, same,
    again, another, as well, without, before, excluding, charge, charges, tip, tips, tax, taxes, fee, fees, surcharge, discount, discounted, voucher, coupon, off, deposit, change, each, per,
    free, percent, %, owe, owed, later, so far, for now, upfront, up front, on top, divided, give or take, difference, wrong, pending, statement, budget`,
  date: `ago, last week, last month, weekend, earlier, previous, which day, what day, date`,
  people: `somebody, someone, else, others, the other, him, them, his, hers, theirs, mine, he, she, he'll, she'll, share, split, splitting, guys,
    girls, boys, men, women, ladies, leaders, of us, people, my own, whoever, those who, the ones`,
  payment: 'points, miles, how i paid, how we paid',
} satisfies Record<string, Phrases>;

/** Directly before the price, these leave it open what was paid. */
export const BEFORE_A_PART: Phrases = 'half, some of, divided by, double, triple, twice, close to, up to';

export const TOWARDS: Phrases = 'on, toward, towards, off, against';

/** By what a sum is divided, for the chip that offers the result. */
export const PARTS: Record<number, Phrases> = { 0.5: 'twice, double, same again', 2: 'half', 3: 'third', 4: 'quarter' };

/** After the price, these lead to something more that was bought. */
export const ADDITIONS: Phrases = 'and, plus, also, then, and then, and also, oh and';

/** These lead to another price for the same thing. */
export const ALTERNATIVES: Phrases = "or, but, yes, yeah, to, which, that is, that's, so";

/** No item's name holds one of these. */
export const TALK: Phrases = `was, were, is, it's, that's, i'm, i've, we've, i, we, they, he, she, went, came, make, gave us, gave me`;

/** With one of these, a tip or a tax adds nothing. */
export const INCLUDED: Phrases = 'including, includes, included, incl, inclusive';

export const RETRACTIONS: Phrases = 'no, not, nope, wait, sorry, oops, i mean, i meant, correction, make that';

/** These could change their field even from inside the item. */
export const SIGNS_ANYWHERE = {
  date: `ago, while back, days back, weeks back, that day, that night, that time, other week, previous day, previous night,
    previous week, previous month, past week, last time, last trip, week before, month before, this late`,
  amount:
    'every day, every night, every morning, each day, each night, each morning, to be paid, still to pay, took back, went back, paid out, wrong, withdrew, lending',
} satisfies Record<string, Phrases>;

/** A day that only the speaker knows: "on my birthday", "on our last night". */
export const OCCASIONS = {
  leadIn: 'on',
  nouns: 'day, eve, birthday, anniversary, christmas, easter, thanksgiving, halloween',
};
