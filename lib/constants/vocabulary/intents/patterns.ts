/**
 * A regular expression over a sentence's outline, with commas for its alternatives. The outline is the sentence's words
 * in lower case, with SUM for money, NAME for one of the trip's people, and FUND, EVERYONE and DAY.
 */
export type Pattern = string;

/** Up to this many words of any kind, each with the space after it. */
export const upTo = (words: number): Pattern => `([^ ]+ ){0,${words}}?`;

export const SECOND_THOUGHT: Pattern = `actually, oops, whoops, sorry, correction, no, nope, nah, wait, hang on, hold on, my bad,
  my mistake, scratch that, in fact, turns out, it turns out, on second thoughts?, that's wrong, that's not right, wrong, i was wrong,
  i made a mistake, i got (that, it) wrong, (you, you've) got (that, it) wrong, you misheard( me)?, you heard (me, that, it) wrong, i misspoke, i messed up`;

/** The start of the sentence, with whatever is said to get going. */
export const START: Pattern = `^((${SECOND_THOUGHT}, ok, okay, so, hey, hi, oh, ugh, oof, please, right, alright, all right, well, and,
  also, yeah, yes, ja, ag, eish, aiya, just, now, then, kindly, quick, quickly, quick question, question, small, app, dear, shoot, damn,
  darn, dang, crap, bugger, man, mate, yaar, roughly, about, (can, could, would, will) you, (can, could) (we, i), let's, let me,
  (i, we) (want, need, have, would like) to, i'd like to, i need you to, go ahead and, go back and, you can, better, help me, do one thing) )*`;

export const WE: Pattern = "(i, we, i've, we've)";

const MONEY_VERBS: Pattern = `pay, paying, spend, spending, buy, buying, cost, charge, book, booking, give, giving, send, sending, lend,
  refund, refunding, reimburse, repay, return, donate, withdraw, exchange, change, changing, take out, put, chip in, settle, transfer,
  venmo, owe, tip, bring, contribute, hand, borrow`;

const MONEY_VERBS_DONE: Pattern = `paid, spent, bought, cost, charged, booked, given, gave, sent, lent, refunded, reimbursed, repaid,
  returned, donated, withdrew, withdrawn, exchanged, changed, put, received, settled`;

export const NOT: Pattern = `(didn't, don't, doesn't, haven't, hasn't, hadn't, won't, wouldn't, couldn't, can't, cannot, wasn't, weren't, never,
  not, (refuses?, refused) to, not to, yet to, no need to)`;

/** The money has not moved: it will, it might, or it was only a price. */
export const UNREAL: Pattern = `(will, (?!that'll)[a-z]+'ll, (going, plan, plans, planning, hope, hoping, expect, expecting, need, needs, have, has, got, wants, about,
    supposed, promised, offered, agreed, tried, trying, ought) to, gonna, gotta, might, may, (he, she, they, NAME) can, must, would, [a-z]+'d, could, should,
    thinking (of, about), considering) (probably , likely , only , still , just , also , maybe , all , each )*(${MONEY_VERBS}, be, get,
    getting, need, run, come to, take, taking, do, doing, have (been, ${MONEY_VERBS_DONE})),
  (would've, could've) [a-z]+, ${NOT} (even , actually , really , yet , been , have to , let us , let me , end up , going to )*(${MONEY_VERBS},
    ${MONEY_VERBS_DONE}), (almost, nearly) (${MONEY_VERBS_DONE}, got, took), (want, wants, wanted, asking, asked, quoted, quote of,
    quote is, quote was, offered, demanded, demanding) ${upTo(2)}SUM, (?<!what [a-z]+ )(owes?, owed, owing) ${upTo(3)}SUM, (have, has, got, there's, there is) ${upTo(2)}SUM ${upTo(2)}left, whether ${upTo(4)}SUM, ${START}(if, what if, suppose, imagine)`;

/** Beside a sum, these say that it is not the whole story. */
export const HEDGE: Pattern = `although, though, unless, except, half, third, quarter, double, (?<!(charged, billed) (me , us )?)twice, times, percent, %, minus, either, SUM or, or SUM,
  maybe, not sure, (part, some, most, rest) of ${upTo(1)}SUM, short, but ${upTo(3)}(only, kept, keeps?, less, ate, nothing, lost, back),
  (can't, don't) remember, i forget, a bit more, and (some )?more`;

/** After a number, these make it a part of the sum. */
export const PART_OF = 'of, back';

/** Alone, these point to no other intent. */
export const IN_ANY_PURCHASE = `cash, card, credit, debit, visa, amex, mastercard, transfer, bank, payment, pay, paid, spent, bought, buy, used,
  booked, grabbed, split, shared, team, trip, school, entry, category, day, one, two, three, won, i, we, just, so, ok, okay, alright, please, about`;

/** Before any thing is named, these may lead to whom money went. */
export const TO_OR_FROM = 'to, into, in, from, out of, off';

/** After money that bought nothing, this opens a purchase. */
export const THEN_BOUGHT: Pattern = `(and, then) (then )?(i , we )?(bought, spent, paid, had, grabbed, took a, got a) ${upTo(6)}SUM`;
