import { expect, test } from 'vitest';
import { parseSpeech } from '@/lib/domain/parse/speech';
import { contextOf } from '@/scripts/sentenceCase';
import { noise } from '@/test/clips/sounds';
import { asRecorded } from './recordingDoubt';
import { findSpeech } from './voiceActivity';

const inRoom = (level) => findSpeech(noise(2, (second) => (second > 0.5 && second < 1.5 ? 0.3 : level)));
const [QUIET, CAFE] = [inRoom(0.001), inRoom(0.03)];

const askedIn = (room, transcripts) =>
  parseSpeech(
    transcripts.map((transcript) => asRecorded(transcript, room)),
    contextOf({ home: 'EUR' }),
  ).ask;

test.each([
  [
    'a rival some way behind',
    [
      { text: 'wine thirty euros cash', confidence: 1 },
      { text: 'wine thirteen euros cash', confidence: 0.15 },
    ],
  ],
  ['a fairly sure number', [{ text: 'taxi 24 euros cash', confidence: 1, words: [{ text: '24', confidence: 0.6 }] }]],
])('%s asks for the amount in a café, and not in a quiet room', (_, transcripts) => {
  expect([askedIn(QUIET, transcripts), askedIn(CAFE, transcripts)]).toEqual([[], ['amount']]);
});
