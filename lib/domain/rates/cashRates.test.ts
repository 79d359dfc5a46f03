import { expect, test } from 'vitest';
import { exchangeInput } from '@/test/support/rates';
import { cashRatesOf } from './cashRates';

const ratesOf = (home, pairs) =>
  Object.fromEntries(
    cashRatesOf(
      pairs.map((pair, index) => ({ ...exchangeInput(...pair.split(' > ')), id: String(index), tripId: 'trip' })),
      home,
    ),
  );

test.each([
  ['weighs each exchange by its size', 'USD', ['100 USD > 800 GTQ', '300 USD > 1200 GTQ'], { GTQ: '0.2' }],
  ['follows a chain', 'KRW', ['100 USD > 800 GTQ', '138000 KRW > 100 USD'], { USD: '1380', GTQ: '172.5' }],
  ['takes off what was changed back', 'USD', ['100 USD > 800 GTQ', '300 GTQ > 30 USD'], { GTQ: '0.14' }],
  ['lets no small rest carry the whole margin', 'USD', ['100 USD > 800 GTQ', '799 GTQ > 90 USD'], { GTQ: '0.125' }],
  ['ignores selling more than was bought', 'USD', ['100 USD > 800 GTQ', '900 GTQ > 99 USD'], { GTQ: '0.125' }],
  ['is not set by selling leftovers that were never bought', 'USD', ['5 GBP > 5 USD'], {}],
  [
    'ends where a chain turns back',
    'KRW',
    ['300 GTQ > 30 USD', '100 USD > 800 GTQ', '100000 KRW > 100 USD'],
    { USD: '1000', GTQ: '140' },
  ],
  ['has no rate while nothing ties the cash to home', 'KRW', ['100 USD > 800 GTQ', '80 GTQ > 9 USD'], {}],
])('the cash rate %s', (_, home, pairs, expected) => expect(ratesOf(home, pairs)).toEqual(expected));
