import { expect, test } from 'vitest';
import { contextOf } from '@/scripts/sentenceCase';
import { twinsOf } from './money/twins';
import { parse } from './parse';
import { mayGrow, parseSpeech } from './speech';

const LISBON = contextOf({ home: 'EUR', used: ['EUR'] });
const BANGKOK = contextOf({ home: 'EUR', used: ['THB'], local: 'THB' });
const TEAM = contextOf({ home: 'EUR', people: ['Ana', 'Dana', 'Tom'] });

const read = (rivals, context = LISBON) =>
  parseSpeech(
    rivals.map(([text, confidence]) => ({ text, confidence })),
    context,
  );

const withUnsure = (text, word, confidence, context = LISBON) =>
  parseSpeech([{ text, confidence: 0.9, words: [{ text: word, confidence }] }], context);

test('sixteen against sixty is asked, with both as chips', () => {
  const { ask, amount } = read([
    ['taxi 60 euros card', 0.6],
    ['taxi 16 euros card', 0.4],
  ]);
  expect([ask, amount.value, amount.options]).toEqual([['amount'], '60', ['60', '16']]);
});

test('rivals with no confidence count as close', () => {
  expect(read([['taxi 60 euros card'], ['taxi 16 euros card']]).ask).toEqual(['amount']);
});

test.each([
  ['is far behind', 'taxi 50 euros card', 0.1],
  ['spells the number', 'Taxi, fifteen euro, card.', 0.8],
  ['garbles the item', 'tacksy 15 euros card', 0.8],
  ['garbles the payment', 'taxi 15 euros cod', 0.8],
])('a rival that %s raises no question', (_, text, confidence) => {
  expect(
    read([
      ['taxi 15 euros card', 0.9],
      [text, confidence],
    ]),
  ).toMatchObject({ ask: [], item: 'Taxi' });
});

test.each([
  ['currency', 'lunch 15 euros card', 'lunch 15 dollars card', LISBON],
  ['payment', 'lunch 15 euros card', 'lunch 15 euros cash', LISBON],
  ['people', 'lunch 15 euros card for Ana', 'lunch 15 euros card for Dana', TEAM],
  ['people', 'lunch 15 euros card', 'lunch 15 euros card Tom paid', TEAM],
  ['date', 'lunch 15 euros card', 'lunch 15 euros card yesterday', LISBON],
])('only %s is asked for “%s” against “%s”', (field, first, second, context) => {
  expect(
    read(
      [
        [first, 0.5],
        [second, 0.45],
      ],
      context,
    ).ask,
  ).toEqual([field]);
});

test('a rival that fits the trip beats the first, which stays on offer', () => {
  const { currency, ask } = read(
    [
      ['taxi 200 dollars cash', 0.5],
      ['taxi 200 baht cash', 0.4],
    ],
    BANGKOK,
  );
  expect([currency.value, currency.options, ask]).toEqual(['THB', ['THB', 'USD'], ['currency']]);
});

test('a better item never changes the recogniser’s amount in silence', () => {
  const { ask, amount } = read([
    ['lonch 60 euros card', 0.5],
    ['lunch 16 euros card', 0.5],
  ]);
  expect([ask, amount.options]).toEqual([['amount'], ['16', '60']]);
});

test('a distant rival does not turn talk into a command', () => {
  const { intent } = read([
    ['catch that', 0.9],
    ['cancel that', 0.1],
  ]);
  expect([intent.value, ...intent.options]).not.toContain('delete');
});

test('a change is confirmed if it sounds much like other talk, or has an unsure word', () => {
  const against = (confidence) =>
    read([
      ['actually it was card', 0.6],
      ['actually it was hard', confidence],
    ]);
  expect(against(0.5)).toMatchObject({ ask: ['intent'], intent: { value: 'change', options: ['change', 'none'] } });
  expect(against(0.1)).toMatchObject({ ask: [], intent: { value: 'change' } });
  expect(withUnsure('actually it was card', 'card', 0.4).ask).toContain('intent');
});

test('an unsure word of the amount asks for it, with its twin', () => {
  expect(withUnsure('taxi €50 card', '€50', 0.3).amount).toMatchObject({ confidence: 0.5, options: ['50', '15'] });
  expect(withUnsure('taxi 12 euros card', '12', 0.3).ask).toEqual(['amount']);
  expect(withUnsure('taxi 12 euros card', '12', 0.9).ask).toEqual([]);
});

test('another unsure word is asked about only if it decides a field', () => {
  expect(withUnsure('taxi 200 dollars cash', 'dollars', 0.1, BANGKOK).ask).toEqual(['currency']);
  expect(withUnsure('taxi 200 baht cash', 'baht', 0.1, BANGKOK).ask).toEqual([]);
});

test.each([
  ['coffee 50 euros card', ['50', '15']],
  ['hotel fifteen euros card', ['15', '50']],
])('with nothing else to go by, “%s” is asked', (text, options) => {
  expect(read([[text]])).toMatchObject({ ask: ['amount'], amount: { options } });
  expect(read([[text, 0.9]]).ask).toEqual([]);
});

test.each([
  'lunch 15 euros card',
  'dinner 50 euros card',
  'hotel 90 euros card',
  '12 coffees 50 euros card',
  'taxi card',
])('with nothing else to go by, “%s” reads as if typed', (text) => expect(read([[text]])).toEqual(parse(text, LISBON)));

test.each([
  ['115', ['150']],
  ['4.50', ['4.15']],
  ['15,000', ['50,000']],
  ['60000', ['16000']],
  ['Sixty thousand', ['sixteen thousand']],
  ['sixty-five', []],
  ['1512', []],
])('the twins of %s are %j', (text, twins) => expect(twinsOf(text)).toEqual(twins));

test.each([
  ['dinner card forty', true],
  ['hotel card 100', true],
  ['card lunch 15 euros', true],
  ['card lunch 15 euros and', true],
  ['lunch 15 euros card', false],
  ['15 euros card for lunch', false],
])('“%s” could grow into another price: %s', (text, grows) => {
  expect(mayGrow(parse(text, LISBON), LISBON)).toBe(grows);
});

test.each([
  ['socks 950 cash', ['950', '9.5']],
  ['noodles 1740 euros card', ['1740', '17.4']],
  ['museum 1520 card', ['1520', '15.2']],
])('“%s” may have lost its point', (text, options) => {
  const { ask, amount } = read([[text, 0.9]]);
  expect([ask, amount.options.slice(0, 2)]).toEqual([['amount'], options]);
});

test.each([
  ['hotel 450 euros card', LISBON],
  ['flight 1250 euros card', LISBON],
  ['dinner 125 euros card', LISBON],
  ['noodles 150 baht cash', BANGKOK],
])('“%s” is a usual price as it stands', (text, context) => {
  expect(read([[text, 0.9]], context).ask).toEqual([]);
});

test('a ten that goes on has no teen to be taken for', () => {
  const askedFor = (text) =>
    parseSpeech([{ text, words: text.split(' ').map((word) => ({ text: word, confidence: 0.6 })) }], LISBON).ask;
  expect([askedFor('taxi thirty euros card'), askedFor('taxi thirty two euros card')]).toEqual([['amount'], []]);
});
