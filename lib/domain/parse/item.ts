import { LIMITS } from '@/lib/constants/limits';
import { TALK } from '@/lib/constants/vocabulary/clauses';
import { ARTICLES, BUYING_VERBS, CORRECTIONS, LINKS, PREPOSITIONS } from '@/lib/constants/vocabulary/grammar';
import { tidyText } from '@/lib/domain/text';
import { smallAt } from './money/numerals';
import { ANY_CORRECTION } from './text/corrections';
import type { Sentence } from './text/sentence';
import type { Span } from './text/tokens';

export const isLeft = (sentence: Sentence, index: number) =>
  sentence.isFree(index) || sentence.role(index) === 'detail';

/** The runs of tokens that no other field claimed, as indexes. */
function leftoverRuns(sentence: Sentence): number[][] {
  const runs: number[][] = [];

  for (let index = 0; index < sentence.length; index++) {
    if (!isLeft(sentence, index)) continue;
    if (!isLeft(sentence, index - 1)) runs.push([]);
    runs[runs.length - 1]?.push(index);
  }
  return runs;
}

const isMeaningful = (sentence: Sentence, index: number) =>
  !sentence.isGlue(index) && (sentence.tokens[index]?.kind !== 'sign' || sentence.gap(index) === 'none');

/** A run without its filler. A later run keeps the words that tie it on: "lunch ... at the market". */
function trimmed(sentence: Sentence, run: number[], isFirst: boolean): number[] {
  const meaningful = run.filter((index) => isMeaningful(sentence, index));
  const [first] = meaningful;
  if (first === undefined) return [];
  const article = sentence.skipBack(ARTICLES, first);
  const link = sentence.before(LINKS, article);
  const correction = sentence.skipBack(ANY_CORRECTION, article);
  const start = isFirst ? first : correction < article ? correction : link ? article - link : first;
  return run.filter((index) => index >= start && index <= (meaningful[meaningful.length - 1] ?? first));
}

/** "No" corrects the item only between two things or two counts, and not in "coffee no sugar". */
function corrects(sentence: Sentence, { start, end }: Span, last: number, next: number): boolean {
  if (end > start + 1 || sentence.at(CORRECTIONS.plain, start)) return true;
  if (smallAt(sentence, next) && sentence.runsOn(start)) return smallAt(sentence, last) !== null;
  if (!sentence.runsOn(end) || smallAt(sentence, next)) return true;
  return !!sentence.keyword(last) && !!sentence.keyword(next) && !sentence.at(CORRECTIONS.leftOut, next);
}

/** How many of the words survive a correction that goes on at `next`. */
function survivors(sentence: Sentence, words: number[], next: number): number {
  const echo = words.map((word) => sentence.word(word)).lastIndexOf(sentence.word(next));
  if (echo >= 0) return echo;
  const categoryAt = (index = -1) => sentence.keyword(index)?.value.categoryId;
  const hasPlace = words.some((word) => sentence.at(PREPOSITIONS, word));
  const isNewPlace = hasPlace && categoryAt(next) !== categoryAt(words[0]);
  const isNewThing = categoryAt(next)
    ? !isNewPlace
    : smallAt(sentence, next) && !smallAt(sentence, words[words.length - 1] ?? -1);
  return isNewThing ? 0 : words.length - 1;
}

/** "Train I mean bus" is a bus, and "train to Rome, sorry, Milan" a train to Milan. */
function withoutRetracted(sentence: Sentence, words: number[]): number[] {
  const inItem = new Set(words);
  const kept: number[] = [];
  let resumeAt = 0;
  for (const start of words) {
    if (start < resumeAt) continue;
    const end = sentence.isInName(start) ? start : sentence.skip(ANY_CORRECTION, start);
    const next = sentence.skip(CORRECTIONS.restart, end);
    const last = kept[kept.length - 1];
    if (end > start && last !== undefined && inItem.has(next) && corrects(sentence, { start, end }, last, next)) {
      kept.length = survivors(sentence, kept, next);
      resumeAt = next;
    } else {
      kept.push(start);
    }
  }
  return kept;
}

/** In "lunch 15 euros, no, not lunch, taxi", the denial takes back the thing that it repeats. */
export function claimDenied(sentence: Sentence): void {
  if (!sentence.mayHave(CORRECTIONS.denial)) return;
  for (const denial of sentence.findAll(CORRECTIONS.denial)) {
    const denied = sentence.keyword(sentence.skip(ARTICLES, denial.end));
    const first = sentence.tokens.findIndex(({ word }) => word === sentence.word(denied?.start ?? -1));
    const said = first < denial.start && sentence.keyword(first);
    if (!denied || !said) continue;
    sentence.claimFree(said, 'correction');
    sentence.claimFree({ start: sentence.skipBack(ANY_CORRECTION, denial.start), end: denied.end }, 'correction');
  }
}

/** The tokens of the item, as indexes. */
export function findItemWords(sentence: Sentence): number[] {
  const words: number[] = [];
  for (const run of leftoverRuns(sentence)) words.push(...trimmed(sentence, run, words.length === 0));
  return sentence.mayHave(ANY_CORRECTION) ? withoutRetracted(sentence, words) : words;
}

/** Not in "hotel booked for Monday" or "coffee to take home". */
const hasSubject = (sentence: Sentence, verb: number) =>
  sentence.isUnknown(verb - 1) &&
  sentence.runsOn(verb) &&
  !sentence.next(PREPOSITIONS, verb + sentence.at(BUYING_VERBS, verb));

/** Nobody writes "Waiter gave us bread" in a ledger. */
export const readsAsTalk = (sentence: Sentence, words: number[]): boolean =>
  words.length > 2 &&
  words.some(
    (index) =>
      sentence.isGlue(index) &&
      !sentence.isProperName(index) &&
      (sentence.at(TALK, index) || (sentence.at(BUYING_VERBS, index) && hasSubject(sentence, index))),
  );

export function writeItem(sentence: Sentence, words: number[]): { item: string | null; note: string } {
  const written = words.map((index, place) => {
    const { lead = '', text = '' } = sentence.tokens[index] ?? {};
    return (words[place - 1] === index - 1 ? lead : ' ') + text;
  });
  const plain = tidyText(written.join(''));
  // "eSIM" and "iPad" keep their spelling.
  const text = /^\p{Ll}\p{Lu}/u.test(plain) ? plain : plain.charAt(0).toUpperCase() + plain.slice(1);
  if (text.length <= LIMITS.item) return { item: text || null, note: '' };
  const space = text.lastIndexOf(' ', LIMITS.item);
  const cut = space > 0 ? space : LIMITS.item;
  return { item: text.slice(0, cut), note: text.slice(cut).trim() };
}
