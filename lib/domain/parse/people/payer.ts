import { ARTICLES } from '@/lib/constants/vocabulary/grammar';
import { PEOPLE_WORDS as WORDS } from '@/lib/constants/vocabulary/people';
import type { Id } from '@/types/basics';
import type { ParseResult } from '@/types/parse';
import { FUND } from '@/types/people';
import { doubtful, sure, unique, unknown } from '../reading';
import { ANY_CORRECTION, negationBefore, afterCorrections } from '../text/corrections';
import type { Span } from '../text/tokens';
import type { Roster } from './names';

interface Payer extends Span {
  /** Everyone whom it may mean. */
  ids: Id[];
  /** "I paid", which on a trip with a fund may mean the fund. */
  isIPaid?: boolean;
  isUnsure?: boolean;
}

/** "From the fund", "the kitty paid", but not "20 euros into the fund". */
function fundAt(roster: Roster, start: number): Payer | null {
  const { sentence, context } = roster;
  const misheard = context.hasFund ? start + sentence.at(WORDS.misheardFund, start) : start;
  if (misheard > start && !sentence.keyword(misheard)) return { start, end: misheard, ids: [FUND], isUnsure: true };
  const lead = sentence.at(WORDS.paidBy, start) || sentence.at(WORDS.fundLeadIn, start);
  const noun = sentence.skip(ARTICLES, start + lead);
  const end = noun + roster.fundAt(noun);
  if (end === noun) return null;
  const isAside = start > 0 && (!sentence.isContent(start - 1) || !sentence.runsOn(start) || end > noun + 1);
  const isReceiver = sentence.before(WORDS.intoFund, sentence.skipBack(ARTICLES, start)) > 0;
  const isPayer = lead > 0 || sentence.next(WORDS.paid, end) > 0 || (isAside && !isReceiver);
  return isPayer ? { start, end, ids: context.hasFund ? [FUND] : [] } : null;
}

/** "Paid by A", and the "by A" of "paid in cash by A". */
function paidByAt(roster: Roster, start: number): Payer | null {
  const { sentence } = roster;
  const paidBy = sentence.at(WORDS.paidBy, start);
  const next = start + (paidBy || sentence.at(WORDS.by, start));
  if (next === start) return null;
  const names = roster.listAt(next);
  const [first] = names;
  if (first && (paidBy || first.isExact)) {
    // A second payer makes it a question, but a name that merely follows belongs to another clause.
    const payers = sentence.at(WORDS.and, first.end) ? names : [first];
    const { end } = payers[payers.length - 1] ?? first;
    // A "tour by Tom" may be one that he leads.
    const isUnsure =
      !paidBy &&
      next === start + 1 &&
      sentence.runsOn(start) &&
      sentence.isFree(start - 1) &&
      !!sentence.keyword(start - 1);
    return { start, end, ids: payers.flatMap(({ ids }) => ids), isUnsure };
  }
  const object = sentence.skip(ARTICLES, next);
  const isMethod = sentence.role(object) === 'payment' || sentence.role(next - 1) === 'payment' || roster.ownerAt(next);
  return paidBy && !isMethod ? { start, end: sentence.isContent(object) ? object + 1 : next, ids: [] } : null;
}

/** "I've paid", "my own money". */
function meAt({ sentence, context }: Roster, start: number): Payer | null {
  const iPaid = sentence.at(WORDS.iPaid, start);
  const end = start + (iPaid || sentence.at(WORDS.ownMoney, start));
  return context.mePersonId && end > start ? { start, end, ids: [context.mePersonId], isIPaid: iPaid > 0 } : null;
}

/** "A's card", "A's treat". */
function purseAt(roster: Roster, start: number): Payer | null {
  const owner = roster.ownerAt(start);
  if (!owner || roster.sentence.directlyAfter(WORDS.venue, start)) return null;
  const purse = roster.sentence.next(WORDS.purse, owner.end);
  return purse || (owner.isExact && roster.sentence.role(owner.end) === 'payment')
    ? { ...owner, end: owner.end + purse }
    : null;
}

/** "A paid", "A bought", "I paid". */
function subjectAt(roster: Roster, start: number): Payer | null {
  const { sentence } = roster;
  const name = roster.nameAt(start);
  if (
    !name ||
    (name.isMe
      ? !sentence.at(WORDS.i, start) || name.ids.length === 0
      : sentence.directlyAfter(WORDS.placeLeadIn, start))
  )
    return null;
  // A name that opens the sentence has no other clause to belong to: "Tom, um, paid".
  if (start > 0 && !name.isMe && !sentence.runsOn(name.end)) return null;
  const verb = roster.verbAfter(name.end);
  // In "gift from A paid by B" the payer is still to come.
  const isPassive =
    sentence.at(WORDS.paidBy, verb) > 0 && sentence.role(sentence.skip(ARTICLES, verb + 2)) !== 'payment';
  const paid = isPassive ? 0 : sentence.at(WORDS.paid, verb);
  if (paid ? sentence.next(WORDS.repaid, verb + paid) : name.isMe || !sentence.at(WORDS.bought, verb)) return null;
  const isUnsure = sentence.at(WORDS.mayBuy, verb) > 0 && sentence.isUnknown(verb + 1) && !roster.isMoneyAt(verb + 1);
  return { start, end: verb + paid, ids: name.ids, isIPaid: name.isMe, isUnsure };
}

/** "Zed paid for lunch" names a payer who is not on the trip, where "Samosas paid cash" names the item. */
function strangerPaidAt(roster: Roster, start: number): Payer | null {
  const { sentence } = roster;
  const opensClause = !sentence.runsOn(start) || (!sentence.isContent(start - 1) && !sentence.isGlue(start - 1));
  const verb = roster.verbAfter(start + 1);
  const end = verb + sentence.next(WORDS.paid, verb);
  if (!opensClause || end === verb || !sentence.isCapitalised(start) || !roster.strangerAt(start)) return null;
  const hasOtherItem = sentence.tokens.some((_, index) => sentence.isFree(index) && sentence.keyword(index));
  return hasOtherItem ? { start, end, ids: [] } : null;
}

function payerAt(roster: Roster, start: number): Payer | null {
  const { sentence, context } = roster;
  const readers = context.people.length > 0 ? [fundAt, paidByAt, meAt, purseAt, subjectAt, strangerPaidAt] : [fundAt];
  const payer = readers.reduce<Payer | null>((found, read) => found ?? read(roster, start), null);
  if (!payer) return null;
  // "Tom paid, no, Sarah".
  const next = sentence.skip(ANY_CORRECTION, payer.end);
  const other = next > payer.end && !sentence.at(WORDS.i, next) ? roster.nameAt(next) : null;
  return other ? { start, end: other.end, ids: other.ids } : payer;
}

export function readPayer(roster: Roster): Pick<ParseResult, 'payer' | 'asksWhatIPaidMeans'> {
  const { sentence, context } = roster;
  const { people, hasFund, iPaidMeans } = context;
  const found = people.length > 0 || hasFund ? sentence.scan((index) => payerAt(roster, index)) : [];
  if (found.length === 0) return { payer: sure<Id>(null), asksWhatIPaidMeans: false };
  for (const payer of found) sentence.claim(payer, 'people');
  const said = afterCorrections(sentence, found);
  // "I paid from the fund" and "I paid with Tom's card" say whose money it was.
  const explicit = said.filter(({ isIPaid }) => !isIPaid);
  const payers = explicit.length > 0 ? explicit : said;
  const ids = unique(payers.flatMap((payer) => payer.ids));
  if (payers.length > explicit.length && hasFund && iPaidMeans !== 'me') {
    return {
      payer: iPaidMeans === 'fund' ? sure(FUND) : doubtful([FUND, ...ids]),
      asksWhatIPaidMeans: iPaidMeans === null,
    };
  }
  const isClear =
    ids.length <= 1 &&
    payers.every(
      (payer) => payer.ids.length === 1 && !payer.isUnsure && negationBefore(sentence, payer.start) === null,
    );
  const anyone = [...(hasFund ? [FUND] : []), ...people.map(({ id }) => id)];
  return {
    payer: isClear ? sure(ids[0] ?? null) : ids.length > 0 ? doubtful(ids) : unknown(anyone),
    asksWhatIPaidMeans: false,
  };
}
