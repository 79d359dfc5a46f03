import { PEOPLE_WORDS as WORDS } from '@/lib/constants/vocabulary/people';
import { everyoneOn } from '@/lib/domain/presence';
import type { Day, Id } from '@/types/basics';
import type { Reading } from '@/types/parse';
import { smallAt } from '../money/numerals';
import { doubtful, sure, unique, unknown } from '../reading';
import { standing } from '../text/corrections';
import type { Span } from '../text/tokens';
import type { Name, Roster } from './names';

interface Group extends Span {
  /** The sets of people that it may mean, best first. */
  options: Id[][];
  isSure: boolean;
}

type Lead = Span & { needsPeople: boolean; includesMe: boolean };

const MOST_OPTIONS = 4;

function groupOfNames(names: Name[]): Group | null {
  const [first] = names;
  if (!first) return null;
  const options = names.reduce<Id[][]>(
    (sets, { ids }) =>
      ids.length === 0 ? sets : sets.flatMap((set) => ids.map((id) => unique([...set, id]))).slice(0, MOST_OPTIONS),
    [[]],
  );
  const end = names[names.length - 1]?.end ?? first.end;
  return { start: first.start, end, options, isSure: names.every(({ ids }) => ids.length === 1) };
}

/** "Everyone", "the team", "all six of us". A headcount that is not the team's is a question. */
function wholeTeamAt({ sentence }: Roster, start: number, everyone: Id[], isLed: boolean): Group | null {
  const team = (end: number, headcount = everyone.length) => ({
    start,
    end,
    options: [everyone],
    isSure: headcount === everyone.length,
  });
  const number = smallAt(sentence, start + sentence.at(WORDS.headcountBefore, start));
  const ofUs = number ? sentence.at(WORDS.headcountAfter, number.end) : 0;
  if (number && ofUs) {
    const group = team(number.end + ofUs, number.value.toNumber());
    return number.start > start || (isLed && group.isSure) ? group : null;
  }
  const plain = sentence.at(WORDS.everyone, start);
  if (plain) return team(start + plain);
  if (!isLed) return null;
  const pair = sentence.at(WORDS.pair, start);
  if (pair) return team(start + pair, 2);
  const end = start + sentence.at(WORDS.group, start);
  const describesAThing =
    sentence.continuesAt(end) && !smallAt(sentence, end) && !sentence.at(WORDS.except, end) && sentence.keyword(end);
  const isAllOfSomething = sentence.word(start) === 'all' && sentence.next('the, our, my, of', end) > 0;
  return end > start && !describesAThing && !isAllOfSomething ? team(end) : null;
}

function withExceptions(roster: Roster, team: Group): Group {
  const { sentence } = roster;
  const except = sentence.at(WORDS.except, team.end);
  if (!except) return team;
  const left = groupOfNames(roster.listAt(team.end + except));
  if (!left) {
    const isClause =
      sentence.word(team.end) === 'but' &&
      !sentence.isContent(team.end + except) &&
      sentence.word(team.end + 1) !== 'the';
    return isClause ? team : { ...team, end: roster.strangerAt(team.end + except)?.end ?? team.end, isSure: false };
  }
  // "For everyone but Tom paid" reads both ways.
  const isSubject =
    sentence.word(team.end) === 'but' &&
    sentence.next(WORDS.paid, left.end) > 0 &&
    !sentence.at(WORDS.paidBy, left.end);
  if (isSubject && sentence.word(left.start) === 'i') return team;
  const options = left.options.map((out) => (team.options[0] ?? []).filter((id) => !out.includes(id)));
  return { ...team, end: left.end, options, isSure: team.isSure && left.isSure && !isSubject };
}

function leadAt({ sentence }: Roster, start: number): Lead | null {
  const split = sentence.at(WORDS.split, start);
  const preposition = split ? sentence.skip(WORDS.splitManner, start + split) : start;
  const isWith = sentence.at(WORDS.with, preposition);
  const length = isWith || sentence.at(split ? WORDS.splitAmong : WORDS.for, preposition);
  const isPlace = sentence.before('to, in, from, at', start) > 0 || sentence.isInName(start);
  const leadsToPayment =
    sentence.role(preposition + length) === 'payment' ||
    (smallAt(sentence, preposition + length) && !isWith && sentence.word(preposition) === 'for');
  return length
    ? {
        start: split && isPlace ? preposition : start,
        end: preposition + length,
        needsPeople: split > 0 && !isPlace && !leadsToPayment,
        includesMe: isWith > 0,
      }
    : null;
}

function ledGroupAt(roster: Roster, lead: Lead, everyone: Id[]): Group | null {
  const { sentence, context } = roster;
  const start = lead.end + sentence.at(WORDS.only, lead.end);
  const team = wholeTeamAt(roster, start, everyone, true);
  if (team) return { ...withExceptions(roster, team), start: lead.start };
  const names = roster.listAt(start);
  const named = names.some(({ ids, isMe }) => ids.length > 0 || isMe) ? groupOfNames(names) : null;
  if (!named) {
    if (lead.needsPeople && sentence.at(WORDS.us, start))
      return { start: lead.start, end: start + 1, options: [everyone], isSure: everyone.length === 2 };
    const end = roster.strangerAt(start)?.end ?? lead.end;
    return lead.needsPeople ? { start: lead.start, end, options: [], isSure: false } : null;
  }
  const me = context.mePersonId;
  const options = lead.includesMe && me ? named.options.map((ids) => unique([me, ...ids])) : named.options;
  // "Tickets for Victoria Falls" with a Victoria on the team.
  const isLongerName =
    sentence.continuesAt(named.end) &&
    sentence.isCapitalised(named.end) &&
    !roster.nameAt(named.end) &&
    currencyIsNot(roster, named.end);
  return {
    start: lead.start,
    end: named.end + sentence.next('only', named.end),
    options,
    isSure: named.isSure && !isLongerName && !(lead.includesMe && !me),
  };
}

const currencyIsNot = (roster: Roster, index: number) =>
  roster.strangerAt(index) !== null && roster.sentence.tokens[index + 1]?.gap !== 'none';

/** "Split three ways", "split evenly". */
function unnamedSplitAt({ sentence }: Roster, start: number, everyone: Id[]): Group | null {
  if (!sentence.at('split, divided', start) || sentence.isInName(start) || sentence.before('to, in, from, at', start))
    return null;
  const manner = sentence.skip(WORDS.splitManner, start + 1);
  const number = smallAt(sentence, manner);
  const ways = number ? sentence.at(WORDS.ways, number.end) : 0;
  if (number && ways)
    return { start, end: number.end + ways, options: [everyone], isSure: number.value.eq(everyone.length) };
  return manner > start + 1 ? { start, end: manner, options: [everyone], isSure: false } : null;
}

function groupAt(roster: Roster, start: number, everyone: Id[]): Group | null {
  const { sentence, context } = roster;
  const onlyMe = sentence.at(WORDS.onlyMe, start);
  if (
    (onlyMe && !sentence.at(WORDS.and, start + onlyMe) && sentence.role(start + onlyMe) !== 'payment') ||
    (onlyMe && !sentence.at(WORDS.and, start + onlyMe) && sentence.word(start + onlyMe - 1) !== 'own')
  ) {
    return {
      start,
      end: start + onlyMe,
      options: context.mePersonId ? [[context.mePersonId]] : [],
      isSure: context.mePersonId !== null,
    };
  }
  const lead = leadAt(roster, start);
  if (lead) return ledGroupAt(roster, lead, everyone);
  const team = wholeTeamAt(roster, start, everyone, false);
  if (team)
    return withExceptions(roster, {
      ...team,
      isSure:
        team.isSure && !(sentence.next(WORDS.paid, team.end) && sentence.before('and', start) + Number(start === 0)),
    });
  // With no lead-in it takes "just Tom", or two names, to be about people: "me and Tom".
  const only = sentence.at(WORDS.only, start);
  const first = roster.nameAt(start + only);
  const names = first?.isExact && sentence.word(start + only) !== 'i' ? roster.listAt(start + only) : [];
  const isAboutPeople = names.filter(({ ids, isMe }) => ids.length > 0 || isMe).length >= (only ? 1 : 2);
  const bare = isAboutPeople && !sentence.before(WORDS.paidBy, start) ? groupOfNames(names) : null;
  if (bare)
    return sentence.next(WORDS.paid, bare.end) && !sentence.at(WORDS.paidBy, bare.end)
      ? { ...bare, start, isSure: false }
      : { ...bare, start };
  return unnamedSplitAt(roster, start, everyone);
}

export function readSharers(roster: Roster, day: Day): Reading<Id[]> {
  const { sentence, context } = roster;
  if (context.people.length === 0) return sure<Id[]>(null);
  const everyone = everyoneOn(context.people, day, context.tripStart).map(({ id }) => id);
  const found = sentence.scan((index) => groupAt(roster, index, everyone));
  for (const group of found) sentence.claim(group, 'people');
  const groups = standing(sentence, found);
  if (groups.length === 0) return sure<Id[]>(null);
  const byMembers = new Map(
    groups
      .flatMap(({ options }) => options)
      .filter((ids) => ids.length > 0)
      .map((ids) => [[...ids].sort().join(), ids]),
  );
  const options = [...byMembers.values()];
  const isSettled =
    groups.some(({ isSure }) => isSure) && groups.every(({ isSure, options: own }) => isSure || own[0] === everyone);
  if (options.length === 1 && isSettled) return sure(options[0] ?? null);
  return options.length > 0 ? doubtful(options) : unknown(everyone.length > 0 ? [everyone] : []);
}
