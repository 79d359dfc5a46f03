import { ARTICLES } from '@/lib/constants/vocabulary/grammar';
import { PEOPLE_WORDS as WORDS } from '@/lib/constants/vocabulary/people';
import type { Id } from '@/types/basics';
import type { ParseResult } from '@/types/parse';
import { FUND } from '@/types/people';
import { doubtful, sure, unique, unknown } from '../reading';
import { ANY_CORRECTION, standing } from '../text/corrections';
import type { Span } from '../text/tokens';
import type { Roster } from './names';

interface Payer extends Span {
  /** Everyone whom it may mean. */
  ids: Id[];
  /** "I paid", which on a trip with a fund may mean the fund. */
  isIPaid?: boolean;
}

function fundAt({ sentence, context }: Roster, start: number): Payer | null {
  const lead = sentence.at(WORDS.fundLeadIn, start) || sentence.at(WORDS.paidBy, start);
  const noun = start + lead + sentence.at('the, our', start + lead);
  const length = sentence.at(WORDS.fund, noun);
  if (!length || sentence.isInName(noun)) return null;
  const end = noun + length;
  const paid = sentence.next(WORDS.paid, end);
  const standsAlone =
    !sentence.isFree(start - 1) ||
    sentence.gap(start) === 'pause' ||
    length > 1 ||
    sentence.tokens[start - 1]?.kind === 'figure';
  const isPayer =
    lead > 0 ||
    paid > 0 ||
    (standsAlone && start > 0 && !sentence.before('to, into, for, to the, into the, for the', start));
  return isPayer ? { start, end, ids: context.hasFund ? [FUND] : [] } : null;
}

/** "Paid by A", and the "by A" of "paid in cash by A". */
function paidByAt(roster: Roster, start: number): Payer | null {
  const { sentence } = roster;
  const lead = sentence.at(WORDS.paidBy, start);
  const index = start + (lead || sentence.at(WORDS.by, start));
  if (index === start) return null;
  const names = roster.listAt(index);
  const [first] = names;
  if (first && (lead || first.isExact)) {
    // A second payer makes it a question, but a name that merely follows belongs to another clause.
    const payers = names.length > 1 && sentence.at(WORDS.and, first.end) ? names : [first];
    return { start, end: payers[payers.length - 1]?.end ?? first.end, ids: payers.flatMap(({ ids }) => ids) };
  }
  const object = sentence.skip(ARTICLES, index);
  if (
    !lead ||
    sentence.role(object) === 'payment' ||
    sentence.role(index - 1) === 'payment' ||
    roster.nameAt(index, "'s")
  )
    return null;
  return { start, end: sentence.isContent(object) ? object + 1 : index, ids: [] };
}

/** "A paid", "A's card". */
function subjectAt(roster: Roster, start: number): Payer | null {
  const { sentence, context } = roster;
  const me = context.mePersonId ? [context.mePersonId] : [];
  const ownMoney = sentence.at(WORDS.ownMoney, start);
  const iPaid = sentence.at(WORDS.iPaid, start);
  if (ownMoney || iPaid)
    return me.length > 0 ? { start, end: start + (ownMoney || iPaid), ids: me, isIPaid: iPaid > 0 } : null;
  const owner = roster.nameAt(start, "'s");
  if (owner) {
    const purse = sentence.next(WORDS.purse, owner.end);
    return purse || (sentence.role(owner.end) === 'payment' && owner.isExact)
      ? { ...owner, end: owner.end + purse }
      : null;
  }
  const name = roster.nameAt(start);
  if (!name) {
    // "Zed paid for lunch" names a payer, where "samosas paid cash" names the item.
    const stranger = sentence.isCapitalised(start) && !sentence.isContent(start - 1) ? roster.strangerAt(start) : null;
    const next = start + 1 + sentence.next(WORDS.paid, start + 1);
    const isPayer =
      stranger &&
      next > start + 1 &&
      !sentence.before('at, to, in, from, the, for', start) &&
      (sentence.word(next) === 'for' || start > 0 || sentence.hasContent({ start: next + 2, end: sentence.length })) &&
      !sentence.at('by, with, in', next);
    return isPayer ? { start, end: next, ids: [] } : null;
  }
  const paid =
    sentence.at(WORDS.paidBy, name.end) && sentence.role(name.end + 2) !== 'payment'
      ? 0
      : sentence.next(WORDS.paid, name.end);
  const verb = paid || (name.isMe ? 0 : sentence.next(WORDS.bought, name.end));
  const isObject = sentence.before('to, at, from, in, the', start) > 0 && sentence.gap(start) !== 'pause' && !name.isMe;
  if (!verb || isObject || (name.isMe && (me.length === 0 || sentence.word(start) === 'me'))) return null;
  return {
    start,
    end: name.end + (paid && sentence.isFree(name.end + verb - 1) ? verb : 0),
    ids: name.ids,
    isIPaid: name.isMe,
  };
}

/** The "no, Sarah" of "Tom paid, no, Sarah". */
function withCorrection(roster: Roster, payer: Payer): Payer {
  const next = roster.sentence.skip(ANY_CORRECTION, payer.end);
  const name = next > payer.end && roster.sentence.word(next) !== 'i' ? roster.nameAt(next) : null;
  return name ? { start: payer.start, end: name.end, ids: name.ids } : payer;
}

export function readPayer(roster: Roster): Pick<ParseResult, 'payer' | 'asksWhatIPaidMeans'> {
  const { sentence, context } = roster;
  const { people, hasFund, iPaidMeans } = context;
  const found =
    people.length === 0 && !hasFund
      ? []
      : sentence.scan((index) => {
          const payer =
            fundAt(roster, index) ?? (people.length > 0 ? (paidByAt(roster, index) ?? subjectAt(roster, index)) : null);
          return payer && withCorrection(roster, payer);
        });
  for (const payer of found) sentence.claim(payer, 'people');
  const all = standing(sentence, found);
  // "I paid from the fund" and "I paid with Tom's card" say whose money it was.
  const explicit = all.filter(({ isIPaid, ids }) => !isIPaid || ids.length === 0);
  const payers = explicit.length > 0 ? explicit : all;
  const ids = unique(payers.flatMap((payer) => payer.ids));
  if (payers.length > 0 && explicit.length === 0 && hasFund && iPaidMeans !== 'me') {
    return {
      payer: iPaidMeans === 'fund' ? sure(FUND) : doubtful([FUND, ...ids]),
      asksWhatIPaidMeans: iPaidMeans === null,
    };
  }
  const isClear = ids.length <= 1 && payers.every((payer) => payer.ids.length === 1);
  const anyone = [...(hasFund ? [FUND] : []), ...people.map(({ id }) => id)];
  return {
    payer: isClear ? sure(ids[0] ?? null) : ids.length > 0 ? doubtful(ids) : unknown(anyone),
    asksWhatIPaidMeans: false,
  };
}
