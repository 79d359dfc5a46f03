import type { Spelling } from './beamSearch';
import { CLASS, lettersOf, NUMBER_CLASSES, SCALE_CLASSES } from './lexicon';
import type { Word } from './phrasing';

// In natural logarithms. docs/recogniser.md says how these constants were chosen.
/** The shares of other sound that count as a word's own. A number may have lost its end to the next word. */
const SHARE = { sentence: 0.1, afterNumber: 0.35 };
/** A teen is heard as its ten far more often than the reverse, so a ten's sound counts more and a teen's less. */
const TWIN_SOUND = { ten: 1, teen: -0.5 };
const STRANGENESS = { unknown: 10.5, beforeUnknown: 8, numberAfterUnknown: 2, headless: 8 };
const RESPELLING = { letter: 2.2, most: 7 };
const SCALE = 9;

type SoundedWord = Word & { sound: number };

export const isNumber = (word?: Word) => NUMBER_CLASSES.includes(word?.wordClass ?? '');
const isUnknown = (word?: Word) => word?.wordClass === CLASS.unknown;

/** The words, each with the acoustic model's log probability for its pieces. */
export function withSounds(words: Word[], { steps }: Spelling): SoundedWord[] {
  const sounded = words.map((word) => ({ ...word, sound: 0 }));
  const owners = sounded.flatMap((word) => Array<SoundedWord>(word.letters).fill(word));
  let offset = 0;
  for (const [piece, logChance] of steps) {
    const owner = owners[offset];
    if (!owner || !/[\p{L}\p{Sc}\d]/u.test(piece)) continue;
    owner.sound += logChance;
    offset += lettersOf(piece.trim()).length;
  }
  return sounded;
}

function doubtOfNumber(last: SoundedWord | undefined, { wordClass, sound }: SoundedWord, next?: SoundedWord): number {
  // "Fruit thousand" was "three thousand".
  const isHeadless = SCALE_CLASSES.includes(wordClass) && !isNumber(last) && last?.text !== 'a';
  const mayBeTeen = wordClass === CLASS.tens && next?.wordClass !== CLASS.ones;
  const twinSound = mayBeTeen ? TWIN_SOUND.ten : wordClass === CLASS.teens ? TWIN_SOUND.teen : 0;
  return (
    (isHeadless ? STRANGENESS.headless : 0) +
    (isUnknown(last) ? STRANGENESS.numberAfterUnknown : 0) -
    twinSound * sound -
    SHARE.afterNumber * (next?.sound ?? 0)
  );
}

/** Each word's confidence, on the scale of a phone's recogniser. */
export const withConfidences = (words: SoundedWord[], sentence: Spelling) =>
  words.map((word, index) => {
    const next = words[index + 1];
    const doubt =
      Math.min(RESPELLING.most, RESPELLING.letter * (word.respelled ?? 0)) +
      (isUnknown(word) ? STRANGENESS.unknown : 0) +
      (isUnknown(next) ? STRANGENESS.beforeUnknown : 0) +
      (isNumber(word) ? doubtOfNumber(words[index - 1], word, next) : 0);
    return { text: word.text, confidence: Math.exp((word.sound + SHARE.sentence * sentence.sound - doubt) / SCALE) };
  });
