import { describe, expect, test } from 'vitest';
import { contextOf } from '@/scripts/sentenceCase';
import { parse } from './parse';

const TEAM = { home: 'EUR', people: ['Sam', 'Ana', 'Ben'], me: 'Sam' };

const read = (say, trip = TEAM, context = {}) => parse(say, { ...contextOf(trip), ...context });

describe('a word that nothing accounts for', () => {
  test.each([
    ['dinner 60 euros card but I only paid half', 'Dinner', ['amount']],
    ['dinner 60 euros card notwithstanding', 'Dinner', ['amount']],
    ['hotel 200 euros card before the resort fee', 'Hotel before the resort fee', ['amount']],
    ['lunch 15 euros card scratch that', 'Lunch', ['amount']],
    ['left my card at the hotel, lunch 15 euros', 'Lunch', ['payment']],
    ['pizza 40 card for everyone although Ben stayed home', 'Pizza', ['people']],
    ['fuel 50 euros cash one of the lads paid', 'Fuel', ['people']],
    ['it rained yesterday so I just bought an umbrella 10 euros cash', 'Umbrella', ['date']],
  ])('in “%s” stays out of %s and asks %j', (say, item, ask) => {
    expect(read(say)).toMatchObject({ item, ask });
  });

  test.each([
    ['lunch 15 euros card so good', 'Lunch'],
    ['lunch was delicious 15 euros card', 'Lunch'],
    ['taxi 12 euros cash because it was raining', 'Taxi'],
    ['we missed the bus so we took a taxi 12 euros cash', 'Taxi'],
    ['bus to Half Moon Bay 12 euros cash', 'Bus to Half Moon Bay'],
    ['half chicken 9 euros cash', 'Half chicken'],
    ['lunch 15 euros card, no not lunch, taxi', 'Taxi'],
  ])('is not in “%s”', (say, item) => {
    expect(read(say)).toMatchObject({ item, ask: [] });
  });

  test('offers the part that it names', () => {
    expect(read('dinner 60 euros card but I only paid half').amount.options).toEqual(['60', '30']);
  });

  test('asks for a name that reads as talk', () => {
    expect(read('the waiter gave us free bread dinner 30 euros card')).toMatchObject({
      isItemUnclear: true,
      ask: ['category'],
    });
  });
});

describe('on Wednesday 10 June', () => {
  test.each([
    ['flight 300 euros card on May 3rd', '2026-05-03'],
    ['flight 300 euros card on the 12th of December', '2025-12-12'],
    ['flight on Saturday, booked today, 140 euros card', '2026-06-10'],
    ['flight on June 20th 140 euros card', '2026-06-10'],
    ['Thursday Island ferry 65 euros card', '2026-06-10'],
    ['it rained yesterday so today I bought an umbrella 10 euros cash', '2026-06-10'],
  ])('“%s” was paid on %s', (say, day) => {
    expect(read(say)).toMatchObject({ day, ask: [] });
  });

  test.each([
    ['dinner 30 euros card a few days ago', '2026-06-07', []],
    ['insurance 90 euros card in August', '2025-08-01', []],
    ['lunch Monday or Tuesday 12 euros cash', '2026-06-08', ['2026-06-08', '2026-06-09']],
    ['train on July 14th 40 euros card', '2026-06-10', ['2026-06-10', '2025-07-14']],
  ])('“%s” asks for the day, near %s', (say, day, options) => {
    expect(read(say)).toMatchObject({ day, date: { options }, ask: ['date'] });
  });

  test('an unspoken currency is no surer than the day', () => {
    const context = { currencyByDay: { '2026-06-05': 'CZK', '2026-06-09': 'EUR' } };
    expect(read('dinner 300 card last week', TEAM, context).ask).toEqual(['currency', 'date']);
  });

  test.each([
    ['coffee at 8 am 3 euros cash', { time: '08:00' }],
    ['dinner at 7:30 pm 30 euros cash', { time: '19:30' }],
    ['coffee at 8, 3 euros cash', { time: null }],
    [
      'hotel for five nights 300 euros card',
      { item: 'Hotel for five nights', spread: { from: '2026-06-10', to: '2026-06-14' } },
    ],
    [
      'hostel booked for Monday for 3 nights 90 euros card',
      { day: '2026-06-10', spread: { from: '2026-06-15', to: '2026-06-17' } },
    ],
  ])('“%s” gives %j', (say, fields) => {
    expect(read(say)).toMatchObject(fields);
  });
});

describe('several prices', () => {
  const each = (say) =>
    read(say).several.map(({ item, amount, category, payment, payer }) =>
      [item, amount.value, category.value, payment.value, payer.value].join(' ').trim(),
    );

  test.each([
    ['taxi 12 euros cash and lunch 15 euros card', ['Taxi 12 transport cash', 'Lunch 15 food card']],
    ['12 euros for the taxi and 15 for lunch cash', ['Taxi 12 transport cash', 'Lunch 15 food cash']],
    ['pizza 14 salad 9 card', ['Pizza 14 food card', 'Salad 9 food card']],
    ['taxi 12 cash, bread and cheese 5 card', ['Taxi 12 transport cash', 'Bread and cheese 5 food card']],
    ['lunch was 15 euros card and then I got a coffee for 3', ['Lunch 15 food card', 'Coffee 3 food card']],
    ['dinner 70 card, Ana paid 5 and Ben paid 65', ['Dinner 5 food card Ana', 'Dinner 65 food card Ben']],
    ['lunch 15 or 16 euros card', []],
    ['the rug was 900 euros but I talked him down to 550, cash', []],
  ])('“%s” makes %j', (say, expenses) => {
    expect(each(say)).toEqual(expenses);
    expect(read(say).ask).toContain('amount');
  });

  test('that add up to the first are what each person had', () => {
    expect(read('dinner 80 card, Ben had 30 and I had 50')).toMatchObject({
      amount: { value: '80' },
      parts: { Ben: '30', Sam: '50' },
      ask: [],
    });
  });
});
