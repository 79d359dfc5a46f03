import { ARTICLES, LINKS } from '@/lib/constants/vocabulary/grammar';
import { IN_ANY_PURCHASE, TO_OR_FROM, type Pattern } from '@/lib/constants/vocabulary/intents/patterns';
import { listOf } from '../text/phrases';
import type { Sentence } from '../text/sentence';

/** As in "15 euros for lunch". */
const LATEST_THING = 3;
const EXCEPTION = /\(\?<?!(?:[^()]|\([^()]*\))*\)/g;
const WORD = /[a-z']+(\?)?/g;

/** The words without which none of the patterns can match. Of "fees?" and "cash ?point", both forms are. */
export function cuesOf(patterns: Pattern[]): Set<string> {
  const source = patterns.join(' ').replace(EXCEPTION, '');
  const words = [...`${source} ${source.replace(/ \?/g, '')}`.matchAll(WORD)];
  const cues = new Set(
    words.flatMap(([word, isOptional]) => (isOptional ? [word.slice(0, -1), word.slice(0, -2)] : word)),
  );
  for (const word of listOf([ARTICLES, LINKS, IN_ANY_PURCHASE].join())) cues.delete(word);
  return cues;
}

/** It opens with a thing and holds no cue to another intent. Most sentences are such, and are spared the patterns. */
export function isPlainPurchase(sentence: Sentence, cues: Set<string>): boolean {
  let hasThing = false;
  for (let index = 0; index < sentence.length; index++) {
    hasThing ||= sentence.keyword(index) !== undefined;
    if (cues.has(sentence.word(index))) return false;
    if (!hasThing && (index >= LATEST_THING || sentence.at(TO_OR_FROM, index))) return false;
  }
  return hasThing;
}
