import { describe, expect, test } from 'vitest';
import { PHRASE_BOOK } from '@/lib/constants/exampleSentences';
import { contextOf } from '@/scripts/sentenceCase';
import { parse } from '../parse';

const TEAM = { home: 'USD', used: ['EUR'], local: 'EUR', people: ['Sam', 'Ana', 'Ben'], me: 'Sam' };

const read = (say, trip = {}, intent = undefined) => parse(say, contextOf({ ...TEAM, ...trip }), intent);

const target = ({ reference: { words, amount, day } }) => [...words, amount, day].filter(Boolean).join(' ');

describe('a change', () => {
  const valueOf = (heard, field) => (field === 'item' ? heard.item : heard[field].value);

  test.each([
    ['make that 16', '', { amount: '16' }],
    ['actually that was cash', '', { payment: 'cash' }],
    ['no wait that was in pounds', '', { currency: 'GBP' }],
    ['I said fifteen not fifty', '50', { amount: '15' }],
    ['it wasn’t 15 it was 50', '15', { amount: '50' }],
    ['that was for everyone', '', { sharedBy: ['Sam', 'Ana', 'Ben'] }],
    ['sorry, it was Ana who paid for that', '', { payer: 'Ana' }],
    ['that was a taxi not a bus', '', { item: 'Taxi', category: 'transport' }],
    ['rename the last entry to school supplies', '', { item: 'School supplies' }],
    ['change the ramen to 1,080 yen', 'ramen', { amount: '1080', currency: 'JPY' }],
    ['change the taxi to the airport to 30', 'taxi airport', { amount: '30' }],
    ['change yesterday’s lunch from 15 to 18', 'lunch 15 2026-06-09', { amount: '18' }],
    ['change the 15 euro lunch to cash', 'lunch 15', { payment: 'cash' }],
    ['change the date of the museum to Monday', 'museum', { date: '2026-06-08' }],
    ['move the pharmacy one to shopping', 'pharmacy', { category: 'shopping' }],
    ['add Ben to that dinner', 'dinner', { sharedBy: ['Ben'] }],
  ])('“%s” is of “%s”, to %j', (say, words, values) => {
    const heard = read(say);
    expect([heard.intent.value, heard.ask, target(heard)]).toEqual(['change', [], words]);
    expect(Object.fromEntries(heard.spoken.map((field) => [field, valueOf(heard, field)]))).toEqual(values);
  });

  test.each([
    ['set the food budget to 300', 'food', 'to'],
    ['raise the total budget by 300', 'trip', 'up'],
    ['cut the transport budget by 300', 'transport', 'down'],
    ['set the daily budget to 300', null, 'to'],
  ])('“%s” is of a budget, in the home currency', (say, budgetOf, step) => {
    expect(read(say)).toMatchObject({
      change: { budgetOf, step },
      amount: { value: '300' },
      currency: { value: 'USD' },
    });
  });
});

test.each([
  ['scratch that', ''],
  ['delete the 500 rupees cash dinner', 'dinner 500'],
  ['erase yesterday’s laundry', 'laundry 2026-06-09'],
  ['I logged the museum twice, delete one of them', 'museum'],
])('“%s” asks to delete “%s”', (say, words) => {
  expect([read(say).intent.value, target(read(say))]).toEqual(['delete', words]);
});

test.each([
  ['how much today', { about: 'spent', categoryId: null, days: { from: '2026-06-10', to: '2026-06-10' } }],
  [
    'how much did we spend on food this week',
    { about: 'spent', categoryId: 'food', days: { from: '2026-06-08', to: '2026-06-10' } },
  ],
  ['what’s left for food', { about: 'left', categoryId: 'food', days: null }],
  ['what does Ben owe', { about: 'balance', personId: 'Ben' }],
  ['who owes what', { about: 'balance', personId: null }],
  ['how much cash do I have', { about: 'cash' }],
  ['what’s 3,000 yen in dollars', { about: 'conversion', into: 'USD' }],
  ['find the ramen', { about: 'search', text: 'ramen' }],
  ['what’s the weather like', { about: 'unknown' }],
  ['how much without the hotel', { about: 'unknown' }],
  ['what do I owe Ana', { about: 'balance', personId: null }],
  ['what does Maria owe', { about: 'balance', personId: null }],
  ['what was the most expensive thing', { about: 'unknown' }],
])('“%s” asks %j', (say, query) => {
  expect(read(say).query).toEqual(query);
});

test.each([
  'paid 30 euros cash for dinner with Ana',
  'gift from the market 20 euros cash',
  'gave the church 500 euros cash from the fund',
  'the driver charged us 20 euros cash',
  'Ana got me a coffee 3 euros cash',
  'gave Ana a birthday cake 20 euros cash',
  'fix the bike 20 euros cash',
  'the taxi was 12 euros cash',
  'lunch 15 make that 16 euros card',
  'museum entry 13 euros cash',
  'taxi to the ATM 5 euros cash',
  'took out travel insurance 80 euros card',
  'budget hotel 40 euros cash',
  'got the train back to Porto 30 euros card',
  'got a taxi back for 20 euros',
  'paid 20 euros for the taxi back',
  'the ramen was really good 11 euros',
])('“%s” only sounds like something else', (say) => {
  expect(read(say, { fund: true }).intent).toMatchObject({ value: 'expense', confidence: 1 });
});

test.each([
  'that was a great dinner',
  'that’s our bus',
  'it’s cash only',
  'the police gave us a 200 euro fine',
  'the hotel gave us a 50 euro discount',
  'Pastor Kim donated 200 dollars cash',
  'Ana paid her dues 600',
  'refunded Ben 100 dollars of his dues',
  'the museum was actually 2 euros cheaper',
  'the lunch came to 12 dollars on my statement card',
  'set the food budget to 300 and transport to 100',
])('“%s” writes nothing unasked', (say) => {
  const { intent, ask } = read(say, { fund: true });
  expect(intent.value === 'none' || ask.some((field) => field !== 'payment')).toBe(true);
});

test('an exchange far from the usual rate is asked, and so is whose it was where there is a fund', () => {
  expect(read('changed 200 dollars for 1,800 euros').ask).toEqual(['amount', 'currency']);
  expect(read('took out 200 euros', { fund: true }).ask).toEqual(['people']);
  expect(read('took out 200 euros for the fund', { fund: true })).toMatchObject({ payer: { value: 'fund' }, ask: [] });
});

test('on a trip with no people, money handed to someone is asked', () => {
  expect(read('I lent Ben 50', { people: [], me: undefined })).toMatchObject({
    intent: { value: 'handover' },
    ask: ['intent', 'people'],
  });
});

test('whatever it was taken for, a sentence can be read as an expense', () => {
  const say = 'don’t add 500 euros for dinner cash';
  expect(read(say)).toMatchObject({ intent: { value: 'none' }, amount: { value: '500' }, ask: [] });
  expect(read(say, {}, 'expense')).toMatchObject({ intent: { value: 'expense' }, amount: { value: '500' } });
});

test.each(PHRASE_BOOK.flatMap(({ sentences }) => sentences))('the example “%s” is understood', (say) => {
  const { ask, several, intent, query } = read(say);
  expect(ask.filter((field) => field !== 'category' || intent.value !== 'refund')).toEqual(
    several.length > 0 ? ['amount'] : [],
  );
  expect([intent.value, query?.about]).not.toEqual(expect.arrayContaining([expect.stringMatching(/none|unknown/)]));
});

describe('money for the fund', () => {
  test('from a church named like a member comes from outside', () => {
    const { handover } = read('Ana Community Church sent us 1,200 dollars', { fund: true });
    expect([handover.from.value, handover.to.value]).toEqual([['outside'], 'fund']);
  });

  test('with no sum is asked for in the home currency', () => {
    expect(read('Ana paid her dues', { fund: true })).toMatchObject({
      amount: { value: null },
      currency: { value: 'USD' },
    });
  });
});
