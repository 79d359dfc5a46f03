import { NOT, SECOND_THOUGHT, START, upTo, WE } from './patterns';

const THAT = `(that, it, this, those, (the , that , my )?(very )?(last, previous, latest, most recent) (one, entry, expense, thing, item, purchase, payment, amount, transaction))`;
const THE = `(the, that, this, those, my, our, DAY, last, it, NAME's)`;
const PERSON = '(NAME, me, myself)';
const PEOPLE = `${PERSON}( (and )?${PERSON})*`;
const FIELD = `(amount, price, total, cost, date, day, category, currency, payment( method)?, method, name, payer, description, split)`;
const LOGGED = `${WE} (just )?(logged, entered, added, recorded, saved, put in(?! SUM), said, gave you, told you)`;
const WAS = `(was, were, is, are, wasn't, weren't, isn't, should, should've, needs to, ought to, belongs, goes, went, came, cost, happened, counts)`;

export const CHANGE = {
  /** These buy nothing, whatever follows. */
  editing: `${START}(edit, update, correct, amend, adjust, alter, modify, revise, rename, relabel, re ?categorise, re ?categorize, reclassify, backdate, redate, reassign, spread(?= ${THE}))`,
  /** "Fix the bike, 20 euros" is an expense, so these need a `newValue` or no sum. */
  verb: `${START}(change, fix, move, switch, swap, flip, shift, make, mark, set, put, file, call, split, share, divide, tag, bump, round, knock, bring, lower, raise, reduce, increase, charge, assign, count, date, stick, pop, bung, chuck, log, record)(?= ${THE}),
    ${START}(change, switch, move)(?! SUM), (change, fix, update, correct, switch, move, make) (it, that), change to SUM`,
  newValue: `(to, got, was, were, it's, is, be, been, say, read, as) (actually , only , really )?SUM, (make, call) ${upTo(4)}SUM, ${THE} SUM`,
  /** The amount goes up or down by a sum. */
  step: `${START}(add, tack) (a , an , another , on )?SUM (tip , more , extra )?(to, onto, on to)(?= (that, it, this, the last)), ${START}(take, knock, subtract) SUM (off, from)(?= ${THE}),
    ${START}(reduce, lower, cut, drop, raise, increase, bump)(?= ${THE} ${upTo(5)}by SUM)`,
  /** May as well report what was done: "put the hotel on my card". */
  mayBePast: `${START}(put, split, log, record, charge) (the, my, our)`,
  aboutThat: `${START}(${THAT}( one)? (actually , really )?${WAS}, that's, it's, that one's)`,
  aboutOne: `${START}${upTo(7)}${WAS}`,
  definite: `${START}${THE}`,
  /** Speaks of what is in the ledger. */
  logged: `${LOGGED}, (last, previous, latest) (one, entry, expense), that (entry, expense), wrong ${FIELD}, ${FIELD} (is , was )?wrong, (i, we) meant, i got ${upTo(3)}wrong, i (misread, mistyped), same entry, went in as, ${START}correction,
    should (actually , really )?(have been, of been, say, read, go), should've been, (was|were) (meant|supposed) to (be|say)`,
  secondThought: `^${upTo(1)}(${SECOND_THOUGHT}), (was, were, is) (actually, really(?= SUM), in fact), actually ${WAS}, should (actually , really )?be, (sorry, oops, actually, my bad)$, is wrong, not, wasn't, instead, rather than`,
  wasActually: `(was, were, is) (actually, really(?= SUM), in fact), actually ${WAS}`,
  opensWithSecondThought: `^${upTo(1)}(${SECOND_THOUGHT}), ${START}not`,
  joins: `(add, include, put, count, tag) ${PEOPLE} (back , also , too )?(to, on, onto, in on, in, into), ${PEOPLE} ((was, were) (also )?(at, in on, in, on, part of), (also )?(shared, joined), should (also )?be (in, on))(?= ${THE})`,
  leaves: `(take, remove, drop, leave, exclude, cut, delete, knock, untag) ${PEOPLE} (off of, off, out of, from),
    ${PEOPLE} (was , were , did , should )?(${NOT}, shouldn't) (actually , even )?(at, in on, in, on, part of, there for, share, have any of, join, come to, eat, be (in, on))(?= ${THE})`,
  paidForThat: `(NAME, FUND, i, we) ${upTo(2)}(paid ${upTo(3)}for, covered)(?= (that, it, this)( one)?( not ${upTo(1)}[^ ]+)?$), (${SECOND_THOUGHT}) ${upTo(4)}(paid ${upTo(3)}for, covered, paid)(?= ${THE}),
    (paid ${upTo(3)}for, covered)(?= ${THE} .*not)`,
  fieldOf: `${FIELD} (of, on, for)(?= ${THE}), the (split, payer, category) (of, on, for)`,
  /** Where the words for the entry end, by priority. */
  ends: [
    `(it , that , they )?(actually , really )?${WAS}, it's, that's, ${LOGGED}`,
    `from SUM, (to, into, under, as)(?!.* (to, into))`,
  ],
  afterTarget: 'not, instead, (up , down )?by SUM',
  /** More often a remark: "it's cash only". */
  present: `${START}${upTo(4)}(is, are, it's, that's)(?! wrong)`,
  that: "that (one, with, in, by, was, wasn't), ^that's, that$",
  contrast: `wasn't .*was, (supposed, meant) to be, actually`,
  too: 'too, also, as well',
  me: 'me, myself',
  beforeValue: 'over, across, with, between, among, i, we, not',
  /** These are no part of a new value. */
  filler: `${SECOND_THOUGHT}, ${FIELD}, ${LOGGED}, ${THAT}, entry, (should, should've, needs to, ought to)( actually)?( (have, of))?( (be, been, say, read, go))?, meant, supposed,
    belongs, goes, happened, instead, rather, who, change, fix, update, correct, switch, move, make, category, budget, came out, said, say, either, spread, (to, into, as)(?! the [a-z]+$)`,
  /** The old value. */
  old: `from (SUM, [^ ]+)(?= to), (${LOGGED}, ${WE} put) ${upTo(4)}(?=but), (wasn't, was not, isn't) ${upTo(3)}(?=(it, that) (was, is), it's)`,
  denied: `(not, instead of, rather than) (a , an , the , in , on , for )?[a-z']+$, (not, instead of) NAME`,
  renaming: 'rename, relabel, call, name, description, (should|to) (say|read)',
};

export const BUDGET = {
  setting: `${START}(set, change, make, update, adjust, raise, bump, increase, up, lower, reduce, decrease, cut, drop, trim, put, add, take, knock, give, bring, move, cap, limit, top) ${upTo(7)}budget(?! (hotel, hostel, airline, flight, room, car, rental)),
    ${START}${upTo(4)}budget (for ${upTo(3)})?(is, should be, will be, needs to be, to, of, at, now, goes, up, down) ${upTo(2)}SUM, ${START}${upTo(3)}[^ ]+ budget (for ${upTo(3)})?SUM$,
    ${START}budget (SUM (for, on), for ${upTo(3)}SUM$, SUM$), ${START}cap ${upTo(3)}at SUM`,
  /** An expense is filed there. */
  filing: `SUM .*(under, from, out of, against, in) ${upTo(2)}budget`,
  fromTo: 'from SUM (up , down )?to SUM$',
  step: 'by SUM, (add, take, knock, cut, trim, another, extra) SUM, SUM (more, less)',
  down: 'lower, reduce, decrease, cut, drop, trim, take, knock, down, less',
  whole: `(total, overall, trip, whole, entire) budget, budget for (the, this) (whole )?trip, (^, the , my , our , a , set )budget(?!.* (for, on))`,
  perDay: 'daily, (a, per, each) day, weekly',
};

export const REFERENCE = {
  vague:
    '(one, entry, expense) before, (second, next, third) (to )?last, first, other, earlier, older, before (that, last)',
  latest: 'last, latest, previous, most recent, just',
  filler: `one, ones, entry, expense, thing, item, line, row, purchase, transaction, record, last, latest, previous, most, recent, very, list, ledger,
    logged, entered, added, recorded, saved, said, twice, duplicate, second, extra, them, those, what, off, out, back, away, mistake, accident,
    wrong, error, never, happened, shouldn't, should, needs, deleted, removed, deleting, removing, can, delete, remove, whole, completely, entirely, earlier, first, other, older, next, third`,
};
