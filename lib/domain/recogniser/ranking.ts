import type { Transcript } from '@/types/speech';
import type { Found, Spelling } from './beamSearch';
import { CLASS, lettersOf } from './lexicon';
import type { Word } from './phrasing';

// Scores are in natural logarithms. docs/recogniser.md says how these constants were chosen.
const MOST_TRANSCRIPTS = 16;
/** The search leans on the word model to find a reading. The final order trusts the sound more. */
const BIAS_KEPT = 0.85;
const REWARD_A_LETTER = 0.16;
/** The unbiased spelling loses no more than this, so that talk unlike an expense is not bent into one. */
const WORST_BIAS = -16;
/** A spelling much shorter or longer than the unbiased one has skipped or made up some speech. */
const SLACK_LETTERS = 3;
const COST_A_LETTER = 0.2;
const LEAST_LENGTH = 0.55;
/** If the bias overrules the sound by this much, what was heard without it stays a close rival. */
const OVERRULED = 4;
const OVERRULED_CONFIDENCE = 0.6;
/** Made to spell a noise, the model gives stock phrases, though never a price. */
const MAY_BE_NOISE = -2;
/** A difference in score says less, the worse the best score is. */
const SPREAD = { least: 2, growth: 0.14 };
/** What counts against a word besides its own sound: the sentence's, and it or the next being no known word. */
const DOUBT = { sentence: 0.2, unknown: 9, beforeUnknown: 8, scale: 9 };

const NUMBER_CLASSES: string[] = [CLASS.ones, CLASS.teens, CLASS.tens, CLASS.figure, 'hundred', 'thousand', 'million'];

/** The words, each with the acoustic model's log probability for its pieces. */
function withSounds(words: Word[], { steps }: Spelling) {
  const sounded = words.map((word) => ({ ...word, sound: 0 }));
  const owners = sounded.flatMap((word) => Array<typeof word>(word.letters).fill(word));
  let offset = 0;
  for (const [piece, logChance] of steps) {
    const owner = owners[offset];
    if (!owner || !/[\p{L}\p{Sc}\d]/u.test(piece)) continue;
    owner.sound += logChance;
    offset += lettersOf(piece.trim()).length;
  }
  return sounded;
}

function readingsOf(spelling: Spelling, unbiased: Spelling) {
  const astray = Math.max(0, Math.abs(spelling.length - unbiased.length) - SLACK_LETTERS);
  return spelling.phrasing.readings().map((reading) => {
    const words = withSounds(reading.words, spelling);
    const bias = BIAS_KEPT * reading.score + REWARD_A_LETTER * spelling.length;
    // Numbers fit anywhere, so the word model would make them up. Their sound counts twice.
    const numbers = words.reduce((sum, word) => sum + (NUMBER_CLASSES.includes(word.wordClass) ? word.sound : 0), 0);
    const isUnknown = (index: number) => Number(words[index]?.wordClass === CLASS.unknown);
    return {
      spelling,
      score:
        spelling.sound + numbers + (spelling === unbiased ? Math.max(bias, WORST_BIAS) : bias) - COST_A_LETTER * astray,
      text: words.map(({ text }) => text).join(' '),
      words: words.map(({ text, sound }, index) => {
        const strangeness = DOUBT.unknown * isUnknown(index) + DOUBT.beforeUnknown * isUnknown(index + 1);
        return { text, confidence: Math.exp((sound + DOUBT.sentence * spelling.sound - strangeness) / DOUBT.scale) };
      }),
    };
  });
}

/** The search's spellings as transcripts, best first, with confidences on the scale of a phone's recogniser. */
export function rankTranscripts({ biased, unbiased, wordless }: Found): Transcript[] {
  const hasNumber = unbiased.phrasing.readings()[0]?.words.some(({ wordClass }) => NUMBER_CLASSES.includes(wordClass));
  if (wordless > MAY_BE_NOISE && !hasNumber) return [];

  const readings = [...biased, unbiased]
    .filter(({ length }) => length >= LEAST_LENGTH * unbiased.length)
    .flatMap((spelling) => readingsOf(spelling, unbiased));
  const [best] = readings.sort((a, b) => b.score - a.score);
  if (!best) return [];
  const spread = SPREAD.least - SPREAD.growth * Math.min(0, best.score);
  const overruled =
    unbiased.sound - best.spelling.sound > OVERRULED && readings.find(({ spelling }) => spelling === unbiased);

  const transcripts = readings
    .map((reading) => {
      const confidence = Math.max(
        Math.exp((reading.score - best.score) / spread),
        reading === overruled ? OVERRULED_CONFIDENCE : 0,
      );
      return { text: reading.text, words: reading.words, confidence };
    })
    .sort((a, b) => b.confidence - a.confidence);
  const texts = transcripts.map(({ text }) => text.toLowerCase());
  return transcripts
    .filter(({ text }, index) => text !== '' && texts.indexOf(text.toLowerCase()) === index)
    .slice(0, MOST_TRANSCRIPTS);
}
