import { expect, test } from 'vitest';
import { itemField, listNameField, personNameField, tripNameField } from './fields';
import { foldText, tidyText } from './text';

const NAME_FIELDS = [itemField, listNameField, personNameField, tripNameField];

test.each([
  '200b',
  '200c 200d',
  '2060 20 200b',
  'feff',
  'ad',
  '200e',
  '202e',
  '3164',
  'ffa0',
  '2800',
  'fe0f',
  'e0041',
  '0',
])('no name is made of only the characters %s', (codes) => {
  const text = String.fromCodePoint(...codes.split(' ').map((code) => parseInt(code, 16)));
  expect(tidyText(text)).toBe('');
  expect(NAME_FIELDS.map((field) => field.safeParse(text).success)).toEqual([false, false, false, false]);
});

test.each([
  '👨\u200d👩\u200d👧',
  '❤\ufe0f',
  'کتاب\u200cها',
  'അവന്\u200d',
  '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}',
])('%s keeps its joiners', (name) => expect(itemField.parse(` \u200b ${name}\n`)).toBe(name));

test('names that differ only by an unseen mark are the same name', () => {
  expect(foldText('\u200eAna\u200b')).toBe(foldText('Ana'));
});
