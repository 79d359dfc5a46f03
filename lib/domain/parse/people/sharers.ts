import { PEOPLE_WORDS as WORDS } from '@/lib/constants/vocabulary/people';
import { everyoneOn } from '@/lib/domain/presence';
import type { Day, Id } from '@/types/basics';
import type { Reading } from '@/types/parse';
import { smallAt } from '../money/numerals';
import { doubtful, sure, unique, unknown } from '../reading';
import { afterCorrections } from '../text/corrections';
import type { Sentence } from '../text/sentence';
import type { Span } from '../text/tokens';
import { isSomeone, type Roster } from './names';
import { exceptionAt, groupOfNames, teamAt, type Group } from './team';

/** "For", "with", "split evenly between". */
interface LeadIn extends Span {
  /** It is a failure when nobody follows. */
  needsPeople: boolean;
  includesMe: boolean;
}

/** Not "ferry to Split" or "banana split". */
const splitAt = (sentence: Sentence, start: number) =>
  sentence.isInName(start) || sentence.before(WORDS.placeLeadIn, start) ? 0 : sentence.at(WORDS.split, start);

function leadInAt(sentence: Sentence, start: number): LeadIn | null {
  const split = splitAt(sentence, start);
  const preposition = split ? sentence.skip(WORDS.splitManner, start + split) : start;
  const includesMe = sentence.at(WORDS.with, preposition) > 0;
  const end = preposition + sentence.at(includesMe ? WORDS.with : split ? WORDS.splitAmong : WORDS.for, preposition);
  const leadsToMoney =
    sentence.role(end) === 'payment' ||
    (sentence.at(WORDS.priceLeadIn, preposition) > 0 && smallAt(sentence, end) !== null);
  return end > preposition ? { start, end, needsPeople: split > 0 && !leadsToMoney, includesMe } : null;
}

function ledGroupAt(roster: Roster, lead: LeadIn, everyone: Id[]): Group | null {
  const { sentence, context } = roster;
  const start = lead.end + sentence.at(WORDS.only, lead.end);
  const team = teamAt(roster, start, everyone, true);
  if (team) return { ...team, start: lead.start };
  const names = roster.listAt(start);
  const named = names.some(isSomeone) ? groupOfNames(names) : null;
  if (!named) {
    const us = sentence.at(WORDS.us, start);
    if (!lead.needsPeople) return null;
    if (us) return { start: lead.start, end: start + us, options: [everyone], isSure: everyone.length === 2 };
    return { start: lead.start, end: roster.strangerAt(start)?.end ?? lead.end, options: [], isSure: false };
  }
  const me = context.mePersonId;
  const options = lead.includesMe && me ? named.options.map((ids) => unique([me, ...ids])) : named.options;
  // "Tickets for Mark Twain House", with a Mark on the team.
  const isLongerName =
    sentence.continuesAt(named.end) &&
    sentence.isCapitalised(named.end) &&
    !sentence.keyword(named.end) &&
    sentence.gap(named.end + 1) !== 'none' &&
    !roster.nameAt(named.end) &&
    !roster.isMoneyAt(named.end);
  // "With A" needs a me, and "split between A" a second name.
  const lacksSomeone = lead.includesMe ? !me : lead.needsPeople && names.length === 1;
  const isSure = named.isSure && !isLongerName && !roster.endsInPaid(named.end) && !lacksSomeone;
  return { start: lead.start, end: named.end + sentence.next(WORDS.only, named.end), options, isSure };
}

/** With no lead-in it takes "just Tom", or two names, to be about people. */
function bareNamesAt(roster: Roster, start: number): Group | null {
  const { sentence } = roster;
  const first = start + sentence.at(WORDS.only, start);
  if (!roster.nameAt(first)?.isExact || sentence.at(WORDS.i, first) || sentence.before(WORDS.paidBy, start))
    return null;
  const names = roster.listAt(first);
  const group = names.filter(isSomeone).length >= (first > start ? 1 : 2) ? groupOfNames(names) : null;
  // "Tom and Sarah paid" has two payers, which an expense cannot.
  if (!group) return null;
  const split = leadInAt(sentence, group.end) ? 0 : splitAt(sentence, group.end);
  return { ...group, start, end: group.end + split, isSure: group.isSure && !roster.paysAt(group.end) };
}

/** "Split three ways", "split evenly". */
function unnamedSplitAt(sentence: Sentence, start: number, everyone: Id[]): Group | null {
  if (!splitAt(sentence, start)) return null;
  const end = sentence.skip(WORDS.splitManner, start + 1);
  const number = smallAt(sentence, end);
  const ways = number ? sentence.at(WORDS.ways, number.end) : 0;
  if (number && ways)
    return { start, end: number.end + ways, options: [everyone], isSure: number.value.eq(everyone.length) };
  return end > start + 1 ? { start, end, options: [everyone], isSure: false } : null;
}

function onlyMeAt({ sentence, context }: Roster, start: number): Group | null {
  const end = start + sentence.at(WORDS.onlyMe, start);
  // Not "just me and Tom", "paid by myself" or "on my own card".
  if (
    end === start ||
    sentence.before(WORDS.paidBy, start + 1) ||
    sentence.at(WORDS.and, end) ||
    !sentence.isFree(end - 1)
  )
    return null;
  return { start, end, options: context.mePersonId ? [[context.mePersonId]] : [], isSure: context.mePersonId !== null };
}

function groupAt(roster: Roster, start: number, everyone: Id[]): Group | null {
  const { sentence } = roster;
  const lead = leadInAt(sentence, start);
  const group = onlyMeAt(roster, start) ?? (lead && ledGroupAt(roster, lead, everyone));
  if (group || (lead && !sentence.at(WORDS.someOfUs, start))) return group;
  const team = teamAt(roster, start, everyone, false);
  // "Everyone paid 10 euros" is no shared expense.
  if (team) return { ...team, isSure: team.isSure && !(start === 0 && roster.paysAt(team.end)) };
  return (
    exceptionAt(roster, start, everyone) ?? bareNamesAt(roster, start) ?? unnamedSplitAt(sentence, start, everyone)
  );
}

export function readSharers(roster: Roster, day: Day): Reading<Id[]> {
  const { sentence, context } = roster;
  if (context.people.length === 0) return sure<Id[]>(null);
  const everyone = everyoneOn(context.people, day, context.tripStart).map(({ id }) => id);
  const found = sentence.scan((index) => groupAt(roster, index, everyone));
  for (const group of found) sentence.claim(group, 'people');
  const said = afterCorrections(sentence, found);
  // In "for everyone, 200 cash, except Tom" the exception replaces the whole.
  const isExcepted = said.some(({ hasExceptions }) => hasExceptions);
  const groups = said.filter(({ options, isSure }) => !(isExcepted && isSure && options[0] === everyone));
  if (groups.length === 0) return sure<Id[]>(null);
  const sets = groups.flatMap(({ options }) => options).filter((ids) => ids.length > 0);
  const options = [...new Map(sets.map((ids) => [[...ids].sort().join(), ids])).values()];
  // "For everyone, split evenly" leaves no doubt.
  const isSettled =
    groups.some(({ isSure }) => isSure) && groups.every((group) => group.isSure || group.options[0] === everyone);
  if (options.length === 1 && isSettled) return sure(options[0] ?? null);
  return options.length > 0 ? doubtful(options) : unknown(everyone.length > 0 ? [everyone] : []);
}

/** "Souvenir for Ben 20, personal", but not "personal pizza". */
export function readPersonal({ sentence, context }: Roster): boolean {
  const said = context.settlesBy === 'dues' ? sentence.findAll(WORDS.personal) : [];
  const marks = said.filter(({ start, end }) => !sentence.continuesAt(end) && !sentence.before(WORDS.except, start));
  for (const mark of marks) sentence.claim(mark, 'people');
  return marks.length > 0;
}
