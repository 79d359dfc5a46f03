import { expect, test } from 'vitest';
import { joined, noise, silence } from '@/test/clips/sounds';
import { Dictation } from './dictation';
import { wordModelsOf } from './wordModel';

const END = 2;
const PIECES = ['', '', '', ' taxi', ' forty', ' five'];
const words = wordModelsOf({ trigrams: {}, members: {} })({ currencies: [], payments: [], people: [] });

/** Hears one of its words for each half second of sound that it is given, margins aside. */
function standIn() {
  const seconds = [];
  async function encode(samples) {
    seconds.push(samples.length / 16_000);
    const said = [3, 4, 5].slice(0, Math.round(samples.filter((sample) => sample !== 0).length / 8000));
    return async (rows) => {
      const piece = said.shift() ?? END;
      return rows.map(() => Float32Array.from(PIECES, (_, index) => (index === piece ? 0 : -30)));
    };
  }
  return { seconds, recogniser: { model: { pieces: PIECES, encode }, words } };
}

const word = noise(0.5, (second) => (second < 0.1 ? 0.004 : 0.3));
const texts = ({ transcripts }) => transcripts?.map(({ text }) => text);

function dictationOf(...sounds) {
  const dictation = new Dictation();
  dictation.add(joined(silence(0.2), ...sounds));
  return dictation;
}

test('a pause is decoded ahead of the release, which then needs nothing more', async () => {
  const dictation = dictationOf(word, word, silence(0.12));
  expect(dictation.isDue).toBe(true);
  await dictation.decode(standIn().recogniser);
  dictation.add(silence(0.5));
  dictation.isFinished = true;
  expect([dictation.isDue, texts(dictation)]).toEqual([false, ['taxi forty']]);
});

test('a word after the pause is never left out', async () => {
  const { recogniser } = standIn();
  const dictation = dictationOf(word, word, silence(0.12));
  await dictation.decode(recogniser);
  dictation.add(joined(word, silence(0.05)));
  dictation.isFinished = true;
  expect([dictation.isDue, texts(dictation)]).toEqual([true, undefined]);
  await dictation.decode(recogniser);
  expect(texts(dictation)).toEqual(['taxi forty five']);
});

test('a preview is only for show, and gives way to a pause', async () => {
  const { recogniser } = standIn();
  const dictation = dictationOf(word, word);
  expect([await dictation.decode(recogniser), texts(dictation)]).toEqual(['taxi forty', undefined]);
  expect(await dictation.decode(recogniser, async () => dictation.add(silence(0.2)))).toBeNull();
  expect(dictation.isDue).toBe(true);
});

test('a word that the recording ends in is not trusted', async () => {
  const dictation = dictationOf(word, word);
  dictation.isFinished = true;
  await dictation.decode(standIn().recogniser);
  expect(dictation.transcripts[0].words.map(({ confidence }) => confidence < 0.05)).toEqual([false, true]);
});

test('a long hold reaches the model whole, in stretches that it can take', async () => {
  const { recogniser, seconds } = standIn();
  await dictationOf(...Array(80).fill(word), silence(0.2)).decode(recogniser);
  expect(Math.max(...seconds)).toBeLessThanOrEqual(15);
  expect(seconds.reduce((sum, each) => sum + each)).toBeGreaterThan(40);
});
