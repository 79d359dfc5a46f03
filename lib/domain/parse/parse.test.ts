import { describe, expect, test } from 'vitest';
import { CURRENCIES } from '@/lib/constants/currencies';
import { SEEDED_CATEGORIES, SEEDED_PAYMENT_METHODS } from '@/lib/constants/seeds';
import { ROUGH_UNITS_PER_DOLLAR } from '@/lib/constants/sizes';
import { contextOf } from '@/scripts/sentenceCase';
import { parse } from './parse';
import { speechHints } from './speechHints';
import { KEYWORDS_BY_CATEGORY, stemOf } from './text/keywords';
import { listOf } from './text/phrases';
import { tokenize } from './text/tokens';

const THAILAND = { home: 'USD', used: ['THB'], local: 'THB' };
const TEAM = { home: 'EUR', people: ['Ana', 'Ben', 'David Kim', 'David Ortiz'], me: 'Ana' };

const read = (say, trip = { home: 'EUR' }, context = {}) => parse(say, { ...contextOf(trip), ...context });

describe('amount', () => {
  test.each([
    ['tea point five euros cash', '0.5'],
    ['flights a grand and a half card', '1500'],
    ['hotel 1 500 euros card', '1500'],
    ['2 beers 3 cokes 18 card', '18'],
    ['dinner for 2 45 euros card', '45'],
    ['room 204 80 euros card', '80'],
    ['2 no 3 coffees 9 euros cash', '9'],
    ['lunch 16 not 15 euros card', '16'],
    ['dinner 45 euros including 5 euros tip card', '45'],
  ])('“%s” saves %s', (say, value) => {
    expect(read(say)).toMatchObject({ amount: { value }, ask: [] });
  });

  test.each([
    ['hotel one twenty euros card', ['120', '1.2']],
    ['hotel 1.500 euros card', ['1500', '1.5']],
    ['3 museum tickets 12 euros each card', ['36', '12']],
    ['dinner 40 euros plus 5 tip card', ['45', '40', '5']],
    ['dinner 50 euros plus 10% tip card', ['55', '50']],
    ['taxi 20 and 5 tip cash', ['25', '20', '5']],
    ['coffee for euros cash', ['4']],
    ['coffee 450 euros card', ['4.5', '450']],
    ['two 20 euro museum tickets card', ['40', '2.2']],
    ['lunch 15 or 16 euros card', ['15', '16']],
    ['flights one thousand two fifty card', ['1002.5', '1250']],
    ['lunch 15 euros card scratch that', ['15']],
    ['it euros twenty five for parking card', ['25']],
    ['lunch 0 euros card', []],
  ])('“%s” offers %j', (say, options) => {
    expect(read(say)).toMatchObject({ amount: { value: options[0] ?? null, options }, ask: ['amount'] });
  });

  test('an absurd size offers the thousands, or the trip’s other currency', () => {
    expect(read('pho 50 cash', { home: 'USD', used: ['VND'], local: 'VND' }).amount.options).toEqual(['50000', '50']);
    expect(read('pho 50,000 cash', { home: 'USD', used: ['USD'], local: 'VND' }).currency).toMatchObject({
      options: ['VND', 'USD'],
      confidence: 0.5,
    });
  });

  test('two prices can both be saved, unless they are one sum', () => {
    expect(read('dinner 6 dollars and 2,000 riel cash').several).toMatchObject([
      { amount: { value: '6' }, currency: { value: 'USD' } },
      { amount: { value: '2000' }, currency: { value: 'KHR' } },
    ]);
    expect(read('dinner 40 euros plus 5 tip').several).toEqual([]);
  });
});

describe('currency', () => {
  test('a country in the item does not qualify the sign after it', () => {
    expect(read('flight to Australia $500 card')).toMatchObject({
      item: 'Flight to Australia',
      currency: { value: 'USD' },
    });
  });

  test('“came to” leads to a price, not to a place', () => {
    expect(read('dinner came to Canadian $20 card').currency.value).toBe('CAD');
  });

  test('an unexplained word after the amount is asked about', () => {
    expect(read('taxi 200 blorp cash', THAILAND).ask).toEqual(['currency']);
  });

  test('a back-dated entry takes that day’s currency', () => {
    const context = { currencyByDay: { '2026-06-09': 'CZK' } };
    expect(read('lunch 150 card yesterday', { home: 'USD', used: ['EUR', 'CZK'] }, context).currency).toMatchObject({
      value: 'CZK',
      confidence: 1,
    });
  });

  test('a back-dated question selects the currency of that day', () => {
    const trip = { localCurrencies: ['VND'], currencyByDay: { '2026-06-09': 'KRW' } };
    for (const since of [
      { usedCurrencies: ['KRW'], moved: true },
      { usedCurrencies: ['VND', 'KRW'], moved: false },
    ]) {
      expect(read('dinner last night 25000 cash', { home: 'USD' }, { ...trip, ...since })).toMatchObject({
        currency: { value: 'KRW', options: ['KRW', 'VND'] },
        ask: ['currency'],
      });
    }
  });

  test('where dollars circulate, the size decides or it asks', () => {
    const cambodia = { home: 'USD', used: ['USD'], local: 'KHR' };
    expect(read('lunch 5 cash', cambodia)).toMatchObject({ currency: { value: 'USD' }, ask: [] });
    expect(read('lunch 20,000 cash', cambodia)).toMatchObject({ currency: { value: 'KHR' }, ask: [] });
    expect(read('water 500 cash', cambodia)).toMatchObject({
      currency: { options: ['USD', 'KHR'] },
      ask: ['currency'],
    });
  });

  test('every currency has a rough size', () => {
    expect(CURRENCIES.filter(({ code }) => !ROUGH_UNITS_PER_DOLLAR[code])).toEqual([]);
  });
});

describe('payment', () => {
  const own = {
    paymentMethods: [
      ...SEEDED_PAYMENT_METHODS,
      { id: 'wise', name: 'Wise', aliases: ['green card'] },
      { id: 'visa', name: 'Visa', aliases: [] },
    ],
  };

  test.each([
    ['lunch 15 euros Wise', 'wise'],
    ['lunch 15 euros with my Wise card', 'wise'],
    ['lunch 15 euros on the green card', 'wise'],
    ['lunch 15 euros Visa card', 'visa'],
    ['lunch 15 euros Mastercard', 'card'],
  ])('the user’s own methods come first: “%s”', (say, value) => {
    expect(read(say, undefined, own)).toMatchObject({ item: 'Lunch', payment: { value }, ask: [] });
  });

  test('unspoken, it is the usual method, or asked with the last one selected', () => {
    expect(read('lunch 15 euros', undefined, { lastPaymentMethodId: 'card' })).toMatchObject({
      payment: { value: 'card' },
      ask: ['payment'],
    });
    expect(read('SIM card 15 euros', undefined, { usualPaymentMethodId: 'cash' })).toMatchObject({
      payment: { value: 'cash' },
      ask: [],
    });
  });

  test.each(['lunch 15 euros PayPal', 'lunch 15 euros half cash half card', 'lunch 15 euros, card was declined'])(
    'the usual method does not hide the doubt in “%s”',
    (say) => {
      expect(read(say, undefined, { usualPaymentMethodId: 'cash' }).ask).toEqual(['payment']);
    },
  );

  test('a deleted method is never offered', () => {
    const context = {
      paymentMethods: SEEDED_PAYMENT_METHODS.filter(({ id }) => id !== 'card'),
      lastPaymentMethodId: 'card',
      usualPaymentMethodId: 'cash',
    };
    expect(read('lunch 15 euros Visa', undefined, context)).toMatchObject({
      item: 'Lunch',
      payment: { options: ['cash', 'transfer'] },
      ask: ['payment'],
    });
  });
});

describe('item and category', () => {
  const categories = [
    ...SEEDED_CATEGORIES.map((category) => (category.id === 'food' ? { ...category, name: 'Meals' } : category)),
    { id: 'gifts', name: 'Gifts' },
  ];

  test.each([
    ['pizza 9 euros cash', 'food'],
    ['wine 9 euros cash, put it under gifts', 'gifts'],
    ['gift for the host 9 euros cash', 'gifts'],
    ['candle 9 euros cash, meals', 'food'],
  ])('the user’s own and renamed categories work: “%s”', (say, value) => {
    expect(read(say, undefined, { categories })).toMatchObject({ category: { value }, ask: [] });
  });

  test('the last choice for an item outranks the map, but not a category that is said', () => {
    const context = { learnedCategories: new Map([['cafe creme', 'other']]) };
    expect(read('Café crème 4 euros cash', undefined, context)).toMatchObject({
      category: { value: 'other' },
      ask: [],
    });
    expect(read('Café crème 4 euros cash, shopping', undefined, context).category.value).toBe('shopping');
  });

  test('a deleted category is never offered', () => {
    const context = {
      categories: SEEDED_CATEGORIES.filter(({ id }) => id !== 'food'),
      learnedCategories: new Map([['lunch', 'food']]),
    };
    const { category, ask } = read('lunch 15 euros card, food', undefined, context);
    expect([category.value, ask]).toEqual(['other', ['category']]);
    expect(category.options).not.toContain('food');
  });

  test('a long item is cut between words, and the rest is the note', () => {
    const words = `Lunch ${'beside the river '.repeat(8)}`.trim();
    const { item, note } = read(`${words} 15 euros card`);
    expect(item.length).toBeGreaterThan(70);
    expect(`${item} ${note}`).toBe(words);
  });

  test('the keyword map is broad, and lists no word twice', () => {
    const phrases = Object.values(KEYWORDS_BY_CATEGORY).flatMap((groups) =>
      groups.flatMap(({ words }) => listOf(words)),
    );
    const keys = phrases.map((phrase) =>
      tokenize(phrase)
        .map(({ word }) => stemOf(word))
        .join(' '),
    );
    expect(keys.length).toBeGreaterThan(2500);
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });
});

describe('people', () => {
  test('everyone is whoever was there on the day', () => {
    const people = [
      { id: 'ana', name: 'Ana', joinedOn: null, leftOn: null },
      { id: 'ben', name: 'Ben', joinedOn: '2026-06-10', leftOn: null },
    ];
    const context = { people, tripStart: '2026-06-01' };
    expect(read('dinner for everyone 40 card', undefined, context).sharedBy.value).toEqual(['ana', 'ben']);
    expect(read('dinner for everyone 40 card yesterday', undefined, context).sharedBy.value).toEqual(['ana']);
  });

  test.each(['dinner 80 cash except Ben', 'dinner for everyone 80 cash, except Ben', 'dinner without Ben 80 cash'])(
    '“%s” is shared by the others',
    (say) => {
      expect(read(say, TEAM)).toMatchObject({
        item: 'Dinner',
        sharedBy: { value: ['Ana', 'David Kim', 'David Ortiz'] },
        ask: [],
      });
    },
  );

  test('the fund goes by its own name too, and by dues an expense can be personal', () => {
    const say = (words, fundName = 'Guatemala Fund') =>
      read(words, { ...TEAM, fund: true }, { fundName, settlesBy: 'dues' });
    expect(say('hat for Ben 20 cash from the Guatemala fund, personal')).toMatchObject({
      item: 'Hat',
      payer: { value: 'fund' },
      isPersonal: true,
      ask: [],
    });
    expect(say('hat 20 cash personal').ask).toEqual(['people']);
    expect(say('personal pizza 9 cash').isPersonal).toBe(false);
    expect(say('taxi from Grace Church 20 cash', 'Grace Church').payer.value).toBeNull();
  });

  test('a name that fits two people offers both', () => {
    expect(read('lunch with David 20 cash', TEAM).sharedBy.options).toEqual([
      ['Ana', 'David Kim'],
      ['Ana', 'David Ortiz'],
    ]);
    expect(read('David paid 20 cash for lunch', TEAM).payer.options).toEqual(['David Kim', 'David Ortiz']);
  });

  test.each([
    'taxi for Ben and the translator 10 cash',
    'Zed paid 20 cash for lunch',
    "dinner 80 cash, Ben didn't eat",
    'Ana and Ben paid 20 cash for lunch',
    'lunch 20 cash split three ways',
  ])('“%s” asks', (say) => {
    expect(read(say, TEAM).ask).toEqual(['people']);
  });

  test('on a trip with a fund, “I paid” is asked once', () => {
    const say = (iPaidMeans, words = 'I paid 20 cash for lunch') =>
      read(words, { ...TEAM, fund: true }, { iPaidMeans });
    expect(say(null)).toMatchObject({ payer: { options: ['fund', 'Ana'] }, asksWhatIPaidMeans: true, ask: ['people'] });
    expect(say('fund')).toMatchObject({ payer: { value: 'fund' }, ask: [] });
    expect(say('me')).toMatchObject({ payer: { value: 'Ana' }, ask: [] });
    expect(say('fund', 'I paid 20 cash for lunch with my own money')).toMatchObject({
      item: 'Lunch',
      payer: { value: 'Ana' },
      ask: [],
    });
    expect(say(null, 'I paid 20 cash for lunch from the fund')).toMatchObject({ payer: { value: 'fund' }, ask: [] });
  });
});

test.each([
  ['lunch on Wednesday', '2026-06-10'],
  ['lunch last Wednesday', '2026-06-03'],
  ['lunch on Monday no Tuesday', '2026-06-09'],
  ['lunch on June 8th', '2026-06-08'],
  ['tickets for the show on Friday', '2026-06-10'],
  ['hotel from Friday', '2026-06-10'],
  ['Saturday market fruit', '2026-06-10'],
])('on Wednesday 10 June, “%s” was paid on %s', (say, day) => {
  expect(read(`${say} 40 euros card`).day).toBe(day);
});

test('speech hints hold the trip’s words', () => {
  const { currencies, payments, people } = speechHints(contextOf({ ...THAILAND, people: ['Ngozi'] }));
  expect(currencies[0]).toEqual({
    names: ['baht', 'Thai baht', 'bahts', 'bhat'],
    soundalikes: expect.arrayContaining(['bot']),
  });
  expect([payments, people]).toEqual([expect.arrayContaining(['debit']), ['Ngozi']]);
});
