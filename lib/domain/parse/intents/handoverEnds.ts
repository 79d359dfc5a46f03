import { HANDOVER } from '@/lib/constants/vocabulary/intents/handover';
import type { Pattern } from '@/lib/constants/vocabulary/intents/patterns';
import type { Id } from '@/types/basics';
import { FUND, OUTSIDE } from '@/types/people';
import type { Span } from '../text/tokens';
import { matches } from './expressions';
import type { Outline } from './outline';

/** Who stands at some places of the outline. A stranger is a pronoun, or a name that is not the trip's. */
interface Party extends Span {
  kind: 'people' | 'fund' | 'me' | 'team' | 'stranger' | 'outside';
  ids: Id[];
  isUnsure?: boolean;
}

export interface Ends {
  from?: Party;
  to?: Party;
  /** A thing was given, and not money: "gave Ana a cake, 20 euros". */
  isPurchase: boolean;
  /** Between the verb, the sum and the receiver stands a word that nothing explains. */
  hasLeftover: boolean;
}

const NO_NAMES = [HANDOVER.giving, HANDOVER.taking, HANDOVER.toFund, HANDOVER.gift, HANDOVER.donor].join(', ');
const NOWHERE = { start: 0, end: 0 };
const THE_FUND: Party = { ...NOWHERE, kind: 'fund', ids: [FUND] };

const meOf = ({ context: { mePersonId } }: Outline, span = NOWHERE): Party => ({
  ...span,
  kind: 'me',
  ids: mePersonId ? [mePersonId] : [],
});

function oneAt(outline: Outline, start: number): Party | null {
  const { sentence, slots, everyone } = outline;
  const slot = slots[start];
  if (!slot) return null;
  const span = { start, end: start + 1 };
  const opens = (pattern: Pattern) => outline.find(`^(${pattern})`, start);
  const isPossessive = slot.word.endsWith("'s") && !opens(`NAME's ${HANDOVER.possessed}`);
  if (slot.ids)
    return isPossessive || opens(HANDOVER.namedDonor)
      ? null
      : { ...span, kind: slot.word === 'FUND' ? 'fund' : 'people', ids: slot.ids, isUnsure: slot.isUnsure };
  const all = opens(HANDOVER.everyone);
  if (all) return { ...all, kind: 'people', ids: everyone };
  if (outline.is(start, HANDOVER.me)) return meOf(outline, span);
  const team = opens(HANDOVER.team);
  if (team) return { ...team, kind: 'team', ids: [] };
  const isName =
    sentence.isUnknown(slot.start) &&
    sentence.isCapitalised(slot.start) &&
    !outline.is(start - 1, 'the, a') &&
    !(outline.is(start + 1, 'NAME') && sentence.runsOn(slot.end)) &&
    !outline.is(start, NO_NAMES);
  return isName || opens(HANDOVER.unnamed) ? { ...span, kind: 'stranger', ids: [] } : null;
}

/** "Ana, Ben and I". */
function partyAt(outline: Outline, start: number): Party | null {
  let party = oneAt(outline, start);
  while (party && party.kind !== 'fund') {
    const isJoined = outline.is(party.end, 'and, &');
    const next = oneAt(outline, party.end + (isJoined ? 1 : 0));
    if (!next || next.kind === 'fund' || (!isJoined && (next.kind !== 'people' || party.kind === 'me'))) break;
    const isUnsure = party.isUnsure || next.isUnsure || party.ids.length === 0 || next.ids.length === 0;
    party = { start, end: next.end, kind: 'people', ids: [...party.ids, ...next.ids], isUnsure };
  }
  return party;
}

function partiesOf(outline: Outline): Party[] {
  const parties: Party[] = [];
  for (let place = 0; place < outline.slots.length;) {
    const party = partyAt(outline, place);
    if (party) parties.push(party);
    place = party?.end ?? place + 1;
  }
  return parties;
}

export const isMember = (party?: Party) => party !== undefined && ['people', 'fund', 'me'].includes(party.kind);

/** The giver and the receiver, by the verb's direction and each party's preposition. */
function findEnds(outline: Outline): Ends {
  const [sum = outline.slots.length] = outline.sums;
  const [giving, taking] = [outline.find(HANDOVER.giving), outline.find(HANDOVER.taking)];
  const isTaken = taking !== null && taking.start <= (giving?.start ?? Infinity);
  const verb = isTaken ? taking : giving;
  const parties = partiesOf(outline).filter(({ start }) => start !== verb?.start);
  const ledBy = (pattern: Pattern) => {
    const led = parties.filter(({ start }) => matches(outline.textOf(0, start), `(${pattern})$`));
    return led.find(isMember) ?? led[0];
  };
  const isBridged = (start: number, end: number) =>
    start <= end && matches(`${outline.textOf(start, end)} `.trimStart(), `^((${HANDOVER.between}) )*$`);
  const [source, goal] = [ledBy(HANDOVER.from), ledBy(HANDOVER.to)];
  const before = parties.filter((party) => party.end <= (verb?.start ?? sum) && party !== source && party !== goal);
  const subject = before.filter(isMember).pop() ?? before.pop();
  const object =
    verb &&
    parties.find(
      (party) =>
        party !== source && (isBridged(verb.end, party.start) || (party.start === sum + 1 && party.kind === 'fund')),
    );
  const hasOtherSubject =
    verb !== null &&
    !subject &&
    (object?.kind === 'me' || outline.sentence.hasContent(outline.tokensOf({ start: 0, end: verb.start })));
  const actor = subject ?? (hasOtherSubject || !verb ? undefined : meOf(outline));
  // "Put in 18 for the tram" asks for an entry.
  const isPaidIn =
    outline.says(HANDOVER.paidIn) && !outline.hasThing() && (outline.context.hasFund || subject?.kind === 'people');
  const implied = isPaidIn || outline.says(HANDOVER.toFund) ? THE_FUND : undefined;
  const receiver = object ?? goal;
  const bought = {
    start: verb && verb.start < sum ? verb.end : 0,
    end: Math.min(sum, outline.find(HANDOVER.purpose, receiver?.end ?? sum)?.start ?? sum),
  };
  const hasLeftover =
    outline.sums.length > 0 &&
    outline.slots
      .slice(verb?.end ?? 0, !object && goal?.kind === 'people' ? Math.max(goal.start, bought.end) : bought.end)
      .some(
        ({ start, word }) =>
          outline.sentence.isContent(start) &&
          !outline.sentence.isCapitalised(start) &&
          !matches(word, `${NO_NAMES}, ${HANDOVER.between}, ${HANDOVER.from}, ${HANDOVER.to}, out`),
      );
  const isPurchase =
    (hasLeftover || bought.start === 0 || outline.sums.length === 0) &&
    outline.hasThing(bought) &&
    !outline.says(HANDOVER.gift);
  const owner = parties.find(({ start }) => outline.is(start, "NAME's"));
  if (isTaken)
    return { from: source ?? owner, to: (goal?.kind === 'fund' ? goal : implied) ?? actor, isPurchase, hasLeftover };
  const to = isMember(receiver)
    ? receiver
    : (implied ?? receiver ?? (outline.says(HANDOVER.back) && subject?.kind === 'people' ? meOf(outline) : undefined));
  return {
    from: source?.kind === 'fund' || (isMember(source) && !subject) || !actor ? source : actor,
    to,
    isPurchase,
    hasLeftover,
  };
}

/** A gift from outside can only go to the fund, and "us" is the fund where there is one. */
export function readEnds(outline: Outline): Ends {
  const { hasFund } = outline.context;
  const ends = findEnds(outline);
  const { from, to, isPurchase } = ends;
  const isGift = outline.says(HANDOVER.giftReceived) || outline.says(HANDOVER.donor) || outline.says(HANDOVER.gift);
  const isToTeam = to?.kind === 'team' || to?.kind === 'fund';
  const isFromOutside =
    !isMember(from) &&
    from?.kind !== 'team' &&
    !outline.says(HANDOVER.returned) &&
    (outline.says(HANDOVER.giftReceived) ||
      outline.says(HANDOVER.mayBeGift) ||
      (isToTeam && (isGift || (hasFund && to.kind === 'team' && !isPurchase && !outline.says(HANDOVER.taking)))));
  if (isFromOutside) return { ...ends, from: { ...NOWHERE, kind: 'outside', ids: [OUTSIDE] }, to: THE_FUND };
  const asTeam = (party?: Party) =>
    party?.kind === 'team' ? { ...(hasFund ? THE_FUND : meOf(outline)), isUnsure: true } : party;
  // A treasurer takes dues in for the fund.
  const isForFund =
    to?.kind === 'me' && from?.kind === 'people' && outline.findAny([HANDOVER.toFund, HANDOVER.forFund]);
  return {
    ...ends,
    from: asTeam(from),
    to: isForFund ? { ...THE_FUND, isUnsure: outline.says(HANDOVER.returned) } : asTeam(to),
  };
}
