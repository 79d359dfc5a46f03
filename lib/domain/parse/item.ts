import { LIMITS } from '@/lib/constants/limits';
import { ARTICLES, CONJUNCTIONS, CORRECTIONS, PREPOSITIONS } from '@/lib/constants/vocabulary/grammar';
import { tidyText } from '@/lib/domain/text';
import { smallAt } from './money/numerals';
import { ANY_CORRECTION } from './text/corrections';
import type { Sentence } from './text/sentence';

const LINKS = `${PREPOSITIONS},${CONJUNCTIONS}`;

/** The runs of tokens that no other field claimed, as indexes. */
export function leftoverRuns(sentence: Sentence): number[][] {
  const runs: number[][] = [];
  const isLeft = (index: number) => sentence.isFree(index) || sentence.role(index) === 'detail';
  for (let index = 0; index < sentence.length; index++) {
    if (!isLeft(index)) continue;
    if (!isLeft(index - 1)) runs.push([]);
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

/** "Train I mean bus" is a bus, and "train to Rome, sorry, Milan" a train to Milan. */
function withoutRetracted(sentence: Sentence, words: number[]): number[] {
  let kept: number[] = [];
  let resumeAt = 0;
  for (const index of words) {
    if (index < resumeAt) continue;
    const end = sentence.isInName(index) ? index : sentence.skip(ANY_CORRECTION, index);
    const next = sentence.skip(`${ARTICLES}, it was, it's`, end);
    const last = kept[kept.length - 1];
    if (end === index || last === undefined || !words.includes(next)) {
      kept.push(index);
      continue;
    }
    const isPlain = end > index + 1 || sentence.at(CORRECTIONS.plain, index) > 0 || sentence.gap(end) === 'pause';
    const isRecount = smallAt(sentence, last) && smallAt(sentence, next);
    const isThing = sentence.keyword(next) && !sentence.at(CORRECTIONS.leftOut, next);
    if (!isPlain && !isRecount && !(isThing && sentence.keyword(last))) {
      kept.push(index);
      continue;
    }
    const echo = kept.map((word) => sentence.word(word)).lastIndexOf(sentence.word(next));
    const restarts = !isRecount && (sentence.keyword(next) || smallAt(sentence, next));
    const place = kept.map((word) => sentence.at(PREPOSITIONS, word) > 0).lastIndexOf(true);
    const isNewPlace =
      place >= 0 &&
      sentence.keyword(last) &&
      sentence.keyword(next)?.value.categoryId !== sentence.keyword(kept[0] ?? 0)?.value.categoryId;
    kept = kept.slice(0, echo >= 0 ? echo : restarts && !isNewPlace ? 0 : -1);
    resumeAt = next;
  }
  return kept;
}

/** The tokens of the item, as indexes. */
export function findItemWords(sentence: Sentence): number[] {
  const words: number[] = [];
  for (const run of leftoverRuns(sentence)) words.push(...trimmed(sentence, run, words.length === 0));
  return withoutRetracted(sentence, words);
}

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
