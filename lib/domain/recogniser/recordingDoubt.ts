import { isNumberWord } from '@/lib/domain/parse/money/twins';
import type { Transcript } from '@/types/speech';
import type { Speech } from './voiceActivity';

/** For a word that the recording begins or ends in the middle of. */
const CLIPPED = 0.01;
/** In decibels above the room. Below this, the model is surer than it has reason to be. */
const CLEAR_VOICE = 38;
/** How much each decibel less brings a rival closer, and weakens a number. */
const DOUBT_A_DECIBEL = { rival: 0.06, number: 0.05 };

/** A transcript with the doubt that its recording adds: noise, and a word cut off at either end. */
export function asRecorded({ text, confidence = 1, words = [] }: Transcript, speech: Speech): Transcript {
  const noise = Math.max(0, CLEAR_VOICE - speech.aboveRoom);
  const isClipped = (index: number) =>
    (speech.isClippedAtStart && index === 0) || (speech.isClippedAtEnd && index === words.length - 1);
  return {
    text,
    confidence: confidence ** (1 / (1 + noise * DOUBT_A_DECIBEL.rival)),
    words: words.map((word, index) => {
      const weakening = isNumberWord(word.text) ? 1 + noise * DOUBT_A_DECIBEL.number : 1;
      return { ...word, confidence: isClipped(index) ? CLIPPED : word.confidence ** weakening };
    }),
  };
}
