import { CATEGORY_GRAMMAR } from '@/lib/constants/vocabulary/categories';
import {
  ADDITIONS,
  ADVERBS,
  BEFORE_A_PART,
  CLAUSE_WORDS,
  INCLUDED,
  LEFTOVER_SIGNS,
  OCCASIONS,
  PARTS,
  RETRACTIONS,
  SIGNS_ANYWHERE,
  TOWARDS,
} from '@/lib/constants/vocabulary/clauses';
import { ARTICLES, BUYING_VERBS, CORRECTIONS, PREPOSITIONS } from '@/lib/constants/vocabulary/grammar';
import { isLeft } from './item';
import { isNumberWord } from './money/twins';
import type { Roster } from './people/names';
import { clausesOf, type Clause } from './text/clauses';
import { groupTable, numberTable, type Match } from './text/phrases';
import type { Sentence } from './text/sentence';
import { isWithin, type Span } from './text/tokens';

type Doubt = keyof typeof LEFTOVER_SIGNS | 'item';

export interface Leftovers {
  /** What the words that nothing accounts for could change. */
  doubts: Set<Doubt>;
  /** The 2 of "but I only paid half". */
  divisor: number | undefined;
}

const signs = groupTable(LEFTOVER_SIGNS);
const signsAnywhere = groupTable(SIGNS_ANYWHERE);
const ANYWHERE = [...Object.values(SIGNS_ANYWHERE), OCCASIONS.nouns].join();
const divisors = numberTable(PARTS);

function signsIn(roster: Roster, { start, end, opinion }: Clause): Doubt[] {
  const { sentence, context } = roster;
  const found: Doubt[] = [];
  for (let index = start; index < end; index++) {
    if (sentence.at(INCLUDED, index) && !sentence.before(CORRECTIONS.denial, index)) return [];
    if (
      !sentence.isFree(index) ||
      (opinion && isWithin(index, opinion)) ||
      (sentence.keyword(index)?.end ?? 0) > index + 1
    )
      continue;
    const name = context.people.length > 0 && !sentence.before(PREPOSITIONS, index) ? roster.nameAt(index) : null;
    const isOthersPaying = context.people.length > 0 && sentence.isUnknown(index) && roster.paysAt(index + 1);
    if ((name?.isExact && !name.isMe) || isOthersPaying) found.push('people');
    const sign = sentence.isProperName(index) ? undefined : sentence.match(signs(), index)?.value;
    if (sign && (sign !== 'people' || context.people.length > 0))
      found.push(sentence.role(index + 1) === 'payment' && sentence.match(divisors(), index) ? 'payment' : sign);
  }
  return found;
}

/** These count even inside the item: "a while ago", "on my birthday", "every day". */
function signAnywhereAt(sentence: Sentence, index: number): Match<Doubt> | null {
  if (sentence.isInName(index)) return null;
  const occasion = sentence.at(OCCASIONS.nouns, index);
  const isDated =
    occasion > 0 &&
    !sentence.continuesAt(index + 1) &&
    [0, 1, 2].some((back) => sentence.isFree(index - back - 1) && sentence.before(OCCASIONS.leadIn, index - back));
  return isDated ? { start: index, end: index + occasion, value: 'date' } : sentence.match(signsAnywhere(), index);
}

/** An aside also puts in doubt whatever was read from it: the card that was left at the hotel paid for nothing. */
function fieldsIn(sentence: Sentence, aside: Span): Doubt[] {
  return (['people', 'payment'] as const).filter((field) => sentence.has(field, aside));
}

/** A correction that no reader took up, as in "Ben paid, no wait, I did", is of the field said last. */
function retractedBy(sentence: Sentence, clause: Span): Doubt[] {
  const marker = sentence.findAll(RETRACTIONS).find(({ start }) => isWithin(start, clause));
  if (!marker || sentence.hasContent({ start: marker.end, end: sentence.length })) return [];
  let last = marker.start;
  while (sentence.isFree(last)) last--;
  const role = sentence.role(last);
  return [role === 'people' || role === 'payment' ? role : role === 'day' ? 'date' : 'amount'];
}

/** The "was so good" of "lunch was so good 15 euros", but not the "good" of "good coffee". */
function opinionOf(sentence: Sentence, { opinion }: Clause): Span | null {
  if (!opinion || sentence.continuesAt(opinion.end)) return null;
  const start = sentence.skipBack(ADVERBS, opinion.start);
  return sentence.before(CLAUSE_WORDS.copula, start) ? { start, end: opinion.end } : null;
}

function hasThing(sentence: Sentence, { start, end }: Span): boolean {
  for (let index = start; index < end; index++) if (sentence.isFree(index) && sentence.keyword(index)) return true;
  return false;
}

function hasUnknown(sentence: Sentence, { start, end }: Span): boolean {
  for (let index = start; index < end; index++) if (sentence.isUnknown(index)) return true;
  return false;
}

/** After the item and its price, words belong to the item only as its tail, a known thing or a name. */
function isTail(sentence: Sentence, { start, end }: Span): boolean {
  for (let index = start; index < end; index++) {
    if (!sentence.isFree(index)) continue;
    // "Jo only had a drink".
    const verb = sentence.at(BUYING_VERBS, index);
    if (verb && sentence.isGlue(index) && sentence.continuesAt(sentence.skip(ARTICLES, index + verb))) return false;
    const link = sentence.at(PREPOSITIONS, index);
    if (link && sentence.isFree(index + link) && sentence.role(index + link + 1) !== 'payment') return true;
    if (link && sentence.isContent(index + link)) return true;
    if (sentence.keyword(index) || sentence.keyword(index + 1) || sentence.at(INCLUDED, index)) return true;
    if (sentence.at(ADDITIONS, index) && sentence.hasContent({ start: index, end })) return false;
    if (sentence.isUnknown(index) && !sentence.isCapitalised(index)) return false;
  }
  return true;
}

/** "Half of the 40", "one double five", "two hundred, uh, fifty euros". */
function isPartOfMore(sentence: Sentence, { start }: Span): boolean {
  if (start >= sentence.length) return false;
  const isSpelled = (index: number) => sentence.tokens[index]?.kind === 'word' && isNumberWord(sentence.word(index));
  if (sentence.isUnknown(start - 1) && isSpelled(start - 1) && isSpelled(start) && !sentence.isGlue(start - 2))
    return true;
  const lead = sentence.skipBack(ARTICLES, start);
  if (!sentence.isFree(lead - 1) || sentence.keyword(lead - 1)) return false;
  // "A payment on the 1,800 sol trek".
  if (lead < start && sentence.directlyAfter(TOWARDS, lead) && sentence.hasContent({ start: 0, end: lead }))
    return true;
  return (
    sentence.directlyAfter(BEFORE_A_PART, lead) ||
    (sentence.directlyAfter(CATEGORY_GRAMMAR.contents, lead) && sentence.isUnknown(lead - 2))
  );
}

/** Dictation puts no comma after a price, so the clause that has both the item and the price ends there. */
function cutAtPrice(sentence: Sentence, clauses: Clause[], { start, end }: Span): Clause[] {
  return clauses.flatMap((clause) => {
    if (start < clause.start || end >= clause.end || !sentence.hasContent({ start: 0, end: start })) return clause;
    const { verb, opinion } = clause;
    const [isVerbLate, isOpinionLate] = [verb !== null && verb >= end, opinion !== null && opinion.start >= end];
    return [
      { ...clause, end, verb: isVerbLate ? null : verb, opinion: isOpinionLate ? null : opinion },
      {
        ...clause,
        start: end,
        opening: undefined,
        verb: isVerbLate ? verb : null,
        opinion: isOpinionLate ? opinion : null,
      },
    ];
  });
}

/** The clause that names what was bought: the plainest one, and of those the first. */
function itemClause(sentence: Sentence, clauses: Clause[], price: Span): Clause | undefined {
  const named = clauses.filter((clause) => sentence.hasContent(clause));
  if (named.length < 2) return named[0];
  const rankOf = (clause: Clause) =>
    (clause.verb === null ? 4 : 0) +
    (hasThing(sentence, clause) ? 2 : clause.opinion ? -3 : 0) +
    (clause.start <= price.start ? (clause.end > price.start ? 4 : 3) : 0);
  return named.reduce((best, clause) => (rankOf(clause) > rankOf(best) ? clause : best));
}

/**
 * Accounts for every word that no field has claimed. It is filler, the item, or a remark or a reason that can change
 * nothing. Anything else puts in doubt the field that it points to, or else the amount. Asides are kept out of the item.
 */
export function findLeftovers(roster: Roster, price: Span = { start: Infinity, end: Infinity }): Leftovers {
  const { sentence } = roster;
  const clauses = cutAtPrice(sentence, clausesOf(sentence), price);
  const own = itemClause(sentence, clauses, price);
  const doubts = new Set<Doubt>();
  const asides: Span[] = [];
  const doubt = (fields: Doubt[]) => fields.forEach((field) => doubts.add(field));

  clauses.forEach((clause, place) => {
    const { verb, opinion, opening } = clause;
    const isLate = clause.start >= price.end && clause !== own;
    if (clause === own) {
      const hasSubject = verb !== null && hasThing(sentence, { start: clause.start, end: verb });
      const remark = hasSubject ? { start: verb, end: clause.end } : opinionOf(sentence, clause);
      if (remark) asides.push(remark);
      if (verb === null) return;
      doubt(['amount', ...fieldsIn(sentence, { start: verb, end: Math.min(price.start, clause.end) })]);
      if (!hasSubject) doubts.add('item');
    } else if (
      verb !== null ||
      (opinion && (isLate || !hasThing(sentence, clause))) ||
      (isLate && !isTail(sentence, clause))
    ) {
      const isReason = opening === 'reason' || (!isLate && clauses[place + 1]?.opening === 'result');
      const fields = [
        ...signsIn(roster, clause),
        ...(verb === null ? [] : fieldsIn(sentence, { start: verb, end: clause.end })),
      ];
      const isBooking = !clause.isUnreal && sentence.has('detail', clause);
      const isOfField = sentence.has('people', clause) || (verb !== null && sentence.role(verb - 1) === 'payment');
      if (verb !== null && sentence.role(verb - 1) === 'people') fields.push('people');
      const isExplained =
        fields.length > 0 ||
        (opinion && !(opening === 'opener' && hasThing(sentence, clause))) ||
        isReason ||
        (isOfField && clause.start !== price.end) ||
        (verb !== null && (sentence.has('day', clause) || isBooking));
      doubt(isExplained && !sentence.has('price', clause) ? fields : [...fields, 'amount']);
      asides.push(clause);
    } else if (!isLate) {
      if (hasUnknown(sentence, clause) && clause.end <= price.start)
        doubt(fieldsIn(sentence, clause).filter((field) => field === 'payment'));
    } else {
      const fields = signsIn(roster, clause);
      const isContrast = (opening === 'opener' || opening === 'result') && sentence.hasContent(clause);
      doubt(fields.length === 0 && isContrast ? ['amount'] : [...fields, ...retractedBy(sentence, clause)]);
      if (opening && (isContrast || fields.length > 0 || opening === 'reason')) asides.push(clause);
    }
  });
  if (sentence.mayHave(ANYWHERE))
    doubt(sentence.scan((index) => signAnywhereAt(sentence, index)).map(({ value }) => value));
  if (isPartOfMore(sentence, price)) doubts.add('amount');
  const [part] = doubts.has('amount') ? sentence.scan((index) => sentence.match(divisors(), index)) : [];
  // People who are named amid such talk may have been misread too.
  if (doubts.has('amount') && !part && sentence.has('people', { start: price.end, end: sentence.length }))
    doubts.add('people');
  for (const { start, end } of asides) {
    for (let index = start; index < end; index++) {
      if (isLeft(sentence, index)) sentence.claim({ start: index, end: index + 1 }, 'aside');
    }
  }
  return { doubts, divisor: part?.value };
}
