import { PEOPLE_WORDS as WORDS } from '@/lib/constants/vocabulary/people';
import type { Id } from '@/types/basics';
import { smallAt } from '../money/numerals';
import { unique } from '../reading';
import type { Sentence } from '../text/sentence';
import type { Span } from '../text/tokens';
import type { Name, Roster } from './names';

export interface Group extends Span {
  /** The sets of people that it may mean, best first. */
  options: Id[][];
  isSure: boolean;
  hasExceptions?: boolean;
}

const MOST_OPTIONS = 4;

export function groupOfNames(names: Name[]): Group | null {
  const [first] = names;
  const last = names[names.length - 1];
  if (!first || !last) return null;
  const options = names
    .filter(({ ids }) => ids.length > 0)
    .reduce<Id[][]>(
      (sets, { ids }) => sets.flatMap((set) => ids.map((id) => unique([...set, id]))).slice(0, MOST_OPTIONS),
      [[]],
    );
  const isSure = names.every(({ ids }) => ids.length === 1) && names.some(({ mayBeAThing }) => !mayBeAThing);
  return { start: first.start, end: last.end, options, isSure };
}

/** "Everyone", "all six of us" and, after a lead-in, "the team". A headcount that is not the team's is a question. */
function wholeTeamAt(sentence: Sentence, start: number, everyone: Id[], isLedIn: boolean): Group | null {
  const team = (end: number, headcount = everyone.length) => ({
    start,
    end,
    options: [everyone],
    isSure: headcount === everyone.length,
  });
  const number = smallAt(sentence, start + sentence.at(WORDS.headcountBefore, start));
  const ofUs = number ? sentence.at(WORDS.headcountAfter, number.end) : 0;
  if (number && ofUs) {
    const counted = team(number.end + ofUs, number.value.toNumber());
    return number.start > start || (isLedIn && counted.isSure) ? counted : null;
  }
  const some = sentence.at(WORDS.someOfUs, start);
  if (some) return { ...team(start + some), isSure: false };
  const plain = sentence.at(WORDS.everyone, start);
  if (plain) return team(start + plain);
  if (!isLedIn) return null;
  const pair = sentence.at(WORDS.pair, start);
  if (pair) return team(start + pair, 2);
  const end = start + sentence.at(WORDS.group, start);
  const describesAThing = sentence.continuesAt(end) && sentence.keyword(end) && !sentence.at(WORDS.except, end);
  return end > start && !describesAThing && start + sentence.at(WORDS.allOfAThing, start) <= end ? team(end) : null;
}

function withExceptions(roster: Roster, team: Group): Group {
  const { sentence } = roster;
  const except = sentence.at(WORDS.except, team.end);
  if (!except) return team;
  const next = team.end + except;
  // "But" may open a clause instead: "for everyone but I paid".
  const mayBeClause = sentence.at(WORDS.but, team.end) === except;
  const out = groupOfNames(roster.listAt(next));
  if (!out) {
    const stranger = roster.strangerAt(next) ?? roster.describedAt(next);
    return mayBeClause && !stranger ? team : { ...team, end: stranger?.end ?? next, isSure: false };
  }
  const isSubject = mayBeClause && roster.paysAt(out.end);
  if (isSubject && sentence.at(WORDS.i, next)) return team;
  const options = out.options.map((ids) => (team.options[0] ?? []).filter((id) => !ids.includes(id)));
  const isSure = team.isSure && out.isSure && !isSubject && !roster.endsInPaid(out.end);
  return { ...team, end: out.end, options, hasExceptions: true, isSure };
}

/** "Except Tom", said apart from any "everyone". "Without sugar" excepts nobody. */
export function exceptionAt(roster: Roster, start: number, everyone: Id[]): Group | null {
  const { sentence } = roster;
  const next = start + sentence.at(WORDS.exceptAlone, start);
  const namesSomeone =
    next > start && (roster.nameAt(next) || (sentence.isCapitalised(next) && roster.strangerAt(next)));
  return namesSomeone && !sentence.at(WORDS.i, next)
    ? withExceptions(roster, { start, end: start, options: [everyone], isSure: true })
    : null;
}

/** The whole team, less anyone who is excepted. */
export function teamAt(roster: Roster, start: number, everyone: Id[], isLedIn: boolean): Group | null {
  const team = wholeTeamAt(roster.sentence, start, everyone, isLedIn);
  return team && withExceptions(roster, team);
}
