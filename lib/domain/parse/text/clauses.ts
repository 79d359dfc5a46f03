import { ADVERBS, CLAUSE_WORDS } from '@/lib/constants/vocabulary/clauses';
import { ARTICLES, BUYING_VERBS } from '@/lib/constants/vocabulary/grammar';
import { AND } from '@/lib/constants/vocabulary/numbers';
import { groupTable, type Match } from './phrases';
import type { Sentence } from './sentence';
import type { Span } from './tokens';

type Part = keyof typeof CLAUSE_WORDS;

export interface Clause extends Span {
  opening: Part | undefined;
  /** Where it starts to tell of something other than a purchase. */
  verb: number | null;
  isUnreal: boolean;
  opinion: Span | null;
}

const parts = groupTable(CLAUSE_WORDS);

const OPENINGS: (Part | undefined)[] = ['reason', 'result', 'opener'];

function partAt(sentence: Sentence, index: number): Match<Part> | null {
  const part = sentence.isFree(index) ? sentence.match(parts(), index) : null;
  return part && !sentence.isInName(index) && !sentence.isProperName(index) && sentence.gap(part.end) !== 'hyphen'
    ? part
    : null;
}

/** "It" is a subject in "it rained", and not in "bought it". */
const isSubject = (sentence: Sentence, index: number) =>
  sentence.at(CLAUSE_WORDS.subject, index) > 0 ||
  (sentence.word(index) === 'it' && !sentence.directlyAfter(BUYING_VERBS, index) && sentence.isFree(index + 1));

function isOtherVerb(sentence: Sentence, index: number, part: Match<Part> | null): boolean {
  if (part?.value === 'unreal') return true;
  if (part?.value === 'verb')
    return (
      (!sentence.keyword(index) || part.end > index + 1) &&
      !sentence.directlyAfter(ARTICLES, index) &&
      !(index === 0 && sentence.isProperName(1))
    );
  if (part?.value === 'copula') {
    const next = sentence.skip(ADVERBS, part.end);
    return (
      sentence.isUnknown(next) && !sentence.isProperName(next) && !sentence.keyword(next + 1) && !partAt(sentence, next)
    );
  }
  if (part || !sentence.isUnknown(index) || sentence.isProperName(index)) return false;
  const before = sentence.skipBack(ADVERBS, index);
  if (sentence.runsOn(before) && sentence.isFree(before - 1) && isSubject(sentence, before - 1)) return true;
  return (
    sentence.word(index).endsWith('ed') &&
    (sentence.next(ARTICLES, index + 1) > 0 || (sentence.role(index + 1) === 'day' && sentence.isContent(index - 1)))
  );
}

function opensClause(sentence: Sentence, index: number, part: Match<Part> | null, clause: Clause): boolean {
  if (!sentence.runsOn(index)) return true;
  if (!sentence.isFree(index)) return false;
  const followsAClause = sentence.role(index - 1) === 'day' && clause.verb !== null;
  if (followsAClause && (sentence.at(BUYING_VERBS, index) || sentence.at(AND, index))) return true;
  // Not the "so" of "it was so good".
  if (part && OPENINGS.includes(part.value)) return !sentence.directlyAfter(CLAUSE_WORDS.copula, index);
  if (isSubject(sentence, index))
    return !clause.opening || sentence.hasContent({ start: clause.start + 1, end: index });
  return (
    sentence.at(AND, index) > 0 &&
    (isSubject(sentence, index + 1) || (sentence.isGlue(index + 1) && !sentence.at(ARTICLES, index + 1)))
  );
}

/** Parts a sentence at its pauses, conjunctions and subjects. Only unclaimed words count. */
export function clausesOf(sentence: Sentence): Clause[] {
  const clauses: Clause[] = [];
  for (let index = 0; index < sentence.length;) {
    const part = partAt(sentence, index);
    let clause = clauses[clauses.length - 1];
    if (!clause || opensClause(sentence, index, part, clause)) {
      const opening = OPENINGS.includes(part?.value) ? part?.value : sentence.at(AND, index) ? 'result' : undefined;
      clauses.push((clause = { start: index, end: index, opening, verb: null, isUnreal: false, opinion: null }));
    }
    if (clause.verb === null && isOtherVerb(sentence, index, part)) clause.verb = index;
    if (part?.value === 'unreal') clause.isUnreal = true;
    if (part?.value === 'opinion') clause.opinion ??= part;
    clause.end = index = part?.end ?? index + 1;
  }
  return clauses;
}
