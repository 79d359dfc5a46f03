import type { Transcript } from '@/types/speech';
import type { Found, Spelling } from './beamSearch';
import { CLASS } from './lexicon';
import type { Word } from './phrasing';
import { isNumber, withConfidences, withSounds } from './wordConfidence';

// Scores are in natural logarithms. docs/recogniser.md says how these constants were chosen.
const MOST_TRANSCRIPTS = 16;
/** The search leans on the word model to find a reading. The final order trusts the sound more. */
const BIAS_KEPT = 0.85;
const REWARD_A_LETTER = 0.16;
/** The unbiased spelling loses no more than this, so that talk unlike an expense is not bent into one. */
const WORST_BIAS = { sentence: -8, letter: -0.5 };
/** A spelling much shorter or longer than the unbiased one has skipped or made up some speech. */
const SLACK_LETTERS = 3;
const COST_A_LETTER = 0.5;
const LEAST_LENGTH = 0.55;
/** If the bias overrules the sound by this much, what was heard without it stays a close rival. */
const OVERRULED = { sentence: 2, letter: 0.15 };
const OVERRULED_CONFIDENCE = 0.6;
/** Made to spell a noise, the model gives stock phrases, though never a price. */
const MAY_BE_NOISE = -2.5;
/** A difference in score says less, the worse the best score is. */
const SPREAD = { least: 2, growth: 0.14 };

/** The acoustic model's guesses for "beach" or "ten euros", which nobody should find in their ledger. */
const OFFENSIVE = /^(negroe?s$|nigg|bitch|fuck|shit(s|ty)?$|cunt|whore|slut|fags?$|faggot)/i;

const masked = (word: Word): Word =>
  word.wordClass === CLASS.unknown && OFFENSIVE.test(word.text) ? { ...word, text: 'unclear' } : word;

const forLength = ({ sentence, letter }: typeof OVERRULED, { length }: Spelling) => sentence + letter * length;

function readingsOf(spelling: Spelling, unbiased: Spelling) {
  const readings = spelling.phrasing.readings();
  const biasOf = (score = 0) => BIAS_KEPT * score + REWARD_A_LETTER * spelling.length;
  const relief = spelling === unbiased ? Math.max(0, forLength(WORST_BIAS, spelling) - biasOf(readings[0]?.score)) : 0;
  const astray = COST_A_LETTER * Math.max(0, Math.abs(spelling.length - unbiased.length) - SLACK_LETTERS);
  return readings.map((reading) => {
    const words = withSounds(reading.words.map(masked), spelling);
    // Numbers fit anywhere, so the word model would make them up. Their sound counts twice.
    const numbers = words.filter(isNumber).reduce((sum, { sound }) => sum + sound, 0);
    return { spelling, words, score: spelling.sound + numbers + biasOf(reading.score) + relief - astray };
  });
}

/** The search's spellings as transcripts, best first, with confidences on the scale of a phone's recogniser. */
export function rankTranscripts({ biased, unbiased, wordless }: Found): Transcript[] {
  const hasNumber = unbiased.phrasing.readings()[0]?.words.some(isNumber);
  if (wordless > MAY_BE_NOISE && !hasNumber) return [];

  const readings = [...biased, unbiased]
    .filter(({ length }) => length >= LEAST_LENGTH * unbiased.length)
    .flatMap((spelling) => readingsOf(spelling, unbiased))
    // The bias may change a number that was heard, and not explain it away.
    .filter(({ words }) => !hasNumber || words.some(isNumber));
  const [best] = readings.sort((a, b) => b.score - a.score);
  if (!best) return [];
  const spread = SPREAD.least - SPREAD.growth * Math.min(0, best.score);
  const overruled =
    unbiased.sound - best.spelling.sound > forLength(OVERRULED, unbiased) &&
    readings.find(({ spelling }) => spelling === unbiased);

  const transcripts = readings
    .map((reading) => ({
      text: reading.words.map(({ text }) => text).join(' '),
      words: withConfidences(reading.words, reading.spelling),
      confidence: Math.max(
        Math.exp((reading.score - best.score) / spread),
        reading === overruled ? OVERRULED_CONFIDENCE : 0,
      ),
    }))
    .sort((a, b) => b.confidence - a.confidence);
  const texts = transcripts.map(({ text }) => text.toLowerCase());
  return transcripts
    .filter(({ text }, index) => text !== '' && texts.indexOf(text.toLowerCase()) === index)
    .slice(0, MOST_TRANSCRIPTS);
}
