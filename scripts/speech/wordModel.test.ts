import { beforeAll, expect, test } from 'vitest';
import { parseSpeech } from '@/lib/domain/parse/speech';
import { speechHints } from '@/lib/domain/parse/speechHints';
import { Phrasing, spokenLengthOf } from '@/lib/domain/recogniser/phrasing';
import { rankTranscripts } from '@/lib/domain/recogniser/ranking';
import { wordModelsOf } from '@/lib/domain/recogniser/wordModel';
import { contextOf } from '../sentenceCase';
import { makeVocabulary } from './vocabulary';

let modelFor;
beforeAll(async () => void (modelFor = wordModelsOf((await makeVocabulary()).counts)), 60_000);

const tripIn = (currency) => contextOf({ home: 'USD', used: [currency] });

/** The first text is what the acoustic model would give unbiased. Each other one sounds a little worse. */
function transcriptsOf(currency, ...texts) {
  const empty = Phrasing.empty(modelFor(speechHints(tripIn(currency))));
  const [unbiased, ...biased] = texts.map((text, index) => {
    const pieces = text.split(/(?= )/);
    const phrasing = pieces.reduce((sofar, piece) => sofar.with(piece), empty);
    return { text, sound: -index, steps: pieces.map((piece) => [piece, 0]), length: spokenLengthOf(text), phrasing };
  });
  return rankTranscripts({ biased, unbiased, wordless: -Infinity });
}

test.each([
  ['GTQ', 'boat forty five could solace in cash', 'boat forty five quetzals in cash'],
  ['HUF', 'ferry six hundred four ints card', 'ferry six hundred forints card'],
  ['EUR', 'sand which seven euros cart', 'sandwich seven euros card'],
  ['KES', 'fish seven four zero shillings cash', 'fish 740 shillings cash'],
  ['EUR', 'and do', 'undo'],
])('on a trip in %s, "%s" is read as "%s"', (currency, heard, read) => {
  expect(transcriptsOf(currency, heard)[0].text).toBe(read);
});

test.each([
  ['NGN', 'tea forty lira cash'],
  ['EUR', 'petrol four two seven euros card'],
  ['JPY', 'took out thirty thousand yen fee two twenty'],
  ['EUR', 'how much today'],
])('on a trip in %s, "%s" is left as it was heard', (currency, heard) => {
  expect(transcriptsOf(currency, heard)[0].text).toBe(heard);
});

test('the bias does not explain a number away', () => {
  const texts = transcriptsOf('USD', 'get me a eight ounce coffee', 'get night coffee').map(({ text }) => text);
  expect(texts).not.toHaveLength(0);
  expect(texts.filter((text) => !text.includes('eight'))).toEqual([]);
});

test('an offensive guess is never written', () => {
  const texts = transcriptsOf('EUR', 'tram three fucks cash').map(({ text }) => text);
  expect(texts).toContain('tram three unclear cash');
  expect(texts.join()).not.toContain('fuck');
});

test('a number that has lost its first word is asked for', () => {
  const askedOf = (heard) => parseSpeech(transcriptsOf('INR', heard), tripIn('INR')).ask;
  expect(askedOf('hotel fruit thousand rupees cash')).toContain('amount');
  expect(askedOf('hotel a thousand rupees cash')).toEqual([]);
});
