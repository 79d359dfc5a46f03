import { CONJUNCTIONS, CORRECTIONS } from '@/lib/constants/vocabulary/grammar';
import type { Sentence } from './sentence';
import type { Span } from './tokens';

export const ANY_CORRECTION = `${CORRECTIONS.plain},${CORRECTIONS.possible}`;

/** The "no wait, it was" that leads up to here. */
export function correctionBefore(sentence: Sentence, end: number): Span | null {
  for (let index = end; ;) {
    if (sentence.before(ANY_CORRECTION, index)) return { start: sentence.skipBack(ANY_CORRECTION, index), end };
    const leadIn = sentence.before(CORRECTIONS.leadIn, index);
    if (!leadIn) return null;
    index -= leadIn;
  }
}

/** The "not" of "card, not cash". */
function denialBefore(sentence: Sentence, end: number): Span | null {
  const index = sentence.skipBack(CORRECTIONS.leadIn, end);
  const length = sentence.before(CORRECTIONS.denial, index);
  return length ? { start: index - length, end } : null;
}

const LONGEST_NEGATION = 4;

/** Where the "didn't take" of "they didn't take card" starts, or null. */
export function negationBefore(sentence: Sentence, end: number): number | null {
  for (let index = end; index >= end - LONGEST_NEGATION && sentence.runsOn(index); index--) {
    const length = sentence.before(CORRECTIONS.negation, index);
    if (length) return index - length;
    const isBridge = sentence.isGlue(index - 1) || sentence.at(CORRECTIONS.negated, index - 1) > 0;
    if (!isBridge || !sentence.isFree(index - 1) || sentence.at(CONJUNCTIONS, index - 1)) break;
  }
  return null;
}

/** Drops the mentions of one field that the speaker took back. `replace` may keep part of the old one. */
export function afterCorrections<Mention extends Span>(
  sentence: Sentence,
  mentions: Mention[],
  replace: (old: Mention, corrected: Mention) => Mention = (_, corrected) => corrected,
): Mention[] {
  const kept: Mention[] = [];
  let denied: Mention | undefined;
  for (const mention of mentions) {
    const last = kept[kept.length - 1];
    const denial = denialBefore(sentence, mention.start);
    const correction = last && correctionBefore(sentence, mention.start);
    if (denial) {
      sentence.claim(denial, 'correction');
      if (last) kept[kept.length - 1] = replace(mention, last);
      else denied = mention;
    } else if (last && correction) {
      sentence.claim({ start: Math.max(correction.start, last.end), end: correction.end }, 'correction');
      kept[kept.length - 1] = replace(last, mention);
    } else {
      kept.push(denied && !last ? replace(denied, mention) : mention);
    }
  }
  return kept;
}
