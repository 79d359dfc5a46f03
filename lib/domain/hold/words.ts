import { distance } from 'fastest-levenshtein';
import { foldText, tidyText } from '@/lib/domain/text';
import type { SpeechEvent, Transcript } from '@/types/speech';

/** To ask of a system's recogniser. */
export const MOST_TRANSCRIPTS = 5;
const MOST_JOINED = 30;
/** A rival that has no confidence of its own counts for this much of the first. */
const UNRATED = 0.5;

/** What a hold has heard so far. Each stretch of speech has its transcripts, best first. */
export interface Words {
  finals: Transcript[][];
  partial: Transcript[];
}

export const NO_WORDS: Words = { finals: [], partial: [] };

/** From what a system's recogniser reports, where a confidence of 0 or −1 means that it has none. */
export const transcriptOf = (text: string, confidence: number, words: Transcript['words'] = []): Transcript => ({
  text,
  confidence: confidence > 0 ? confidence : undefined,
  words: words.filter((word) => word.confidence > 0),
});

/** Each transcript with its weight against the first. */
export function weighed(transcripts: Transcript[]): { transcript: Transcript; weight: number }[] {
  const first = transcripts[0]?.confidence;
  return transcripts.map((transcript, index) => {
    const { confidence } = transcript;
    return { transcript, weight: index === 0 ? 1 : first && confidence ? confidence / first : UNRATED };
  });
}

/** Stretches of speech as one sentence: the best of each, then the sentences that differ from it in one stretch. */
export function joinStretches(stretches: Transcript[][]): Transcript[] {
  const bests = stretches.flatMap((stretch) => stretch.slice(0, 1));
  const isRated = bests.every(({ confidence }) => confidence !== undefined);
  const join = (parts: Transcript[], weight: number): Transcript => ({
    text: tidyText(parts.map(({ text }) => text).join(' ')),
    confidence: isRated || stretches.some((stretch) => stretch.length > 1) ? weight : undefined,
    words: parts.flatMap(({ words = [] }) => words),
  });
  const rivals = stretches.flatMap((stretch) =>
    weighed(stretch)
      .slice(1)
      .map(({ transcript, weight }) => ({
        weight,
        parts: bests.map((best) => (best === stretch[0] ? transcript : best)),
      })),
  );
  const closest = rivals.sort((a, b) => b.weight - a.weight).slice(0, MOST_JOINED);
  return bests.length === 0 ? [] : [join(bests, 1), ...closest.map(({ parts, weight }) => join(parts, weight))];
}

export const transcriptsOf = ({ finals, partial }: Words): Transcript[] => joinStretches([...finals, partial]);

const wordsIn = (stretches: Transcript[][]): string[] =>
  foldText(stretches.map(([best]) => best?.text).join(' ')).match(/[\p{L}\d]+/gu) ?? [];

const NUMBER = /^(\d|a$|one|two|three|four|five|six|seven|eight|nine|ten$|eleven|twe|thir|fort|fif|hundred|thousand)/;
const WITHIN_A_NUMBER = /^(and|point|cents?)$/;

/** "20" becomes "25" and "twenty" becomes "20" as more is said, but "3" does not become "4". */
const hasGrown = (word: string, into = '') =>
  NUMBER.test(word) && /^\d/.test(into) && (!/^\d/.test(word) || into.startsWith(word.replace(/0+$/, '')));

/** Some recognisers give all the words so far again, each time marked as final. */
function withoutRepeated(finals: Transcript[][], stretch: Transcript[]): Transcript[][] {
  const words = wordsIn([stretch]);
  const isRepeated = (word: string, at: number) => word === words[at] || (at > 0 && hasGrown(word, words[at]));
  const from = finals.findIndex((_, index) => wordsIn(finals.slice(index)).every(isRepeated));
  return from < 0 ? finals : finals.slice(0, from);
}

/** In words and currency signs. A number can be written in any count of words, so it is left out. */
const lengthOf = (stretch: Transcript[]) =>
  wordsIn([stretch]).filter((word) => !NUMBER.test(word) && !WITHIN_A_NUMBER.test(word)).length +
  (stretch[0]?.text.match(/\p{Sc}/gu)?.length ?? 0);

/** A recogniser revises its words, and writes a number anew, but it does not change or drop them all at once. */
function isRevision(before: Transcript[], after: Transcript[]): boolean {
  const [old, now] = [wordsIn([before]), wordsIn([after])];
  if (old.filter((word) => now.includes(word)).length * 2 >= old.length) return true;
  const [oldFirst = '', first = ''] = [old[0], now[0]];
  const isNumberRewritten = NUMBER.test(oldFirst) && NUMBER.test(first);
  const isRespelled =
    first.startsWith(oldFirst) || distance(oldFirst, first) * 2 < Math.max(oldFirst.length, first.length);
  return (isNumberRewritten || isRespelled) && lengthOf(after) >= lengthOf(before);
}

/** The same object if the result adds nothing. */
export function withResult(words: Words, result: Extract<SpeechEvent, { type: 'result' }>): Words {
  const stretch = result.transcripts.filter(({ text }) => text.trim() !== '');
  const { partial } = words;
  if (stretch.length === 0 || (!result.isFinal && stretch[0]?.text === partial[0]?.text)) return words;
  const hasRestarted = result.mayHaveRestarted && partial.length > 0 && !isRevision(partial, stretch);
  const finals = withoutRepeated(hasRestarted ? [...words.finals, partial] : words.finals, stretch);
  return result.isFinal ? { finals: [...finals, stretch], partial: [] } : { finals, partial: stretch };
}
