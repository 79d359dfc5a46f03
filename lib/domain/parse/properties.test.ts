import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCIES } from '@/lib/constants/currencies';
import { LIMITS } from '@/lib/constants/limits';
import { readAmount } from '@/lib/domain/money/readAmount';
import { contextOf } from '@/scripts/sentenceCase';
import { spellNumber } from '@/scripts/speech/spellNumber';
import { parse } from './parse';

const RUNS = { numRuns: Number(process.env.PARSE_RUNS ?? 3000) };

const wholes = fc.oneof(
  fc.integer({ min: 1, max: 999 }),
  fc.integer({ min: 1, max: 99_999 }),
  fc.integer({ min: 1, max: 999_999_999 }),
);
const openings = fc.constantFrom(
  'lunch',
  'um so we were walking around the old town and ended up getting lunch which was',
  'okay so after the long meeting this morning I bought some supplies for',
  'right, before I forget, the hotel by the river, that came to',
);
const closings = fc.constantFrom(
  'card',
  'and I paid by card, thanks',
  'on my card which was a bit more than we wanted to spend',
);

function say(whole, fraction, style) {
  if (style === 'digits') return fraction ? `${whole}.${fraction}` : String(whole);
  if (style.startsWith('en-')) return whole.toLocaleString(style) + (fraction ? `.${fraction}` : '');
  const decimals = [...fraction].map((digit) => spellNumber(Number(digit), style));
  return [spellNumber(whole, style), ...(fraction ? ['point', ...decimals] : [])].join(' ');
}

test('any amount below a billion reads back exactly, with its currency before or after it', () => {
  const prices = fc.record({
    whole: wholes,
    minor: fc.option(fc.integer({ min: 1, max: 999 })),
    style: fc.constantFrom('digits', 'en-US', 'en-IN', 'british', 'american', 'indian'),
    currency: fc.constantFrom(...CURRENCIES),
    label: fc.constantFrom('code', 'singular', 'plural', 'symbol'),
    isBefore: fc.boolean(),
    isOnTrip: fc.boolean(),
  });
  fc.assert(
    fc.property(
      prices,
      openings,
      closings,
      ({ whole, minor, style, currency, label, isBefore, isOnTrip }, opening, closing) => {
        const fraction = minor === null ? '' : String(minor).padStart(3, '0').slice(0, currency.digits);
        const [number, name] = [say(whole, fraction, style), currency[label] ?? currency.code];
        const price = isBefore ? `${name} ${number}` : `${number} ${name}`;
        const result = parse(`${opening} ${price} ${closing}`, contextOf({ home: isOnTrip ? currency.code : 'EUR' }));
        const amount = new Big(`${whole}.${fraction}0`).toFixed();
        expect(result.ask.includes('amount') ? result.amount.options : [result.amount.value], price).toContain(amount);
        expect(result.currency, price).toMatchObject({ value: currency.code, confidence: 1 });
      },
    ),
    RUNS,
  );
});

test('an everyday amount is not asked for', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 5, max: 999 }),
      fc.constantFrom('digits', 'british', 'american', 'indian'),
      openings,
      closings,
      (whole, style, opening, closing) => {
        const { amount } = parse(`${opening} ${say(whole, '', style)} euros ${closing}`, contextOf({ home: 'EUR' }));
        expect(amount).toMatchObject({ value: String(whole), confidence: 1 });
      },
    ),
    RUNS,
  );
});

const WORDS =
  `lunch taxi a and half point oh hundred thousand k million 0 1 12 50 500 1.500 1,500 12:50 9/11 1.2.3 .5 euros $ ¥ cents
  bot one for to no not wait I mean plus each x % minus card cash visa paid by with split between everyone except me Tom
  refund back withdrew fee changed gave lent that was make delete how much budget but so Tom's fund yesterday Monday June days ago category food , . - constructor __proto__ 99999999999999999999`.split(
    /\s+/,
  );

test('no string makes it throw, and whatever it offers can be stored', () => {
  const context = contextOf({
    home: 'USD',
    used: ['KWD', 'KRW'],
    local: 'KHR',
    people: ['Tom', 'Tom Lee', '🙂'],
    me: 'Tom',
    fund: true,
  });
  const babble = fc.array(fc.constantFrom(...WORDS), { maxLength: 40, size: 'max' }).map((words) => words.join(' '));
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary', maxLength: 1200, size: 'max' }), fc.string(), babble),
      (transcript) => {
        const { amount, currency, item, note } = parse(transcript, context);
        expect((item ?? '').length).toBeLessThanOrEqual(LIMITS.item);
        expect(note.length).toBeLessThanOrEqual(LIMITS.note);
        expect(currency.value).not.toBeNull();
        for (const option of amount.options)
          expect(readAmount(option, currency.value, { mark: '.' }).problem).toBeUndefined();
      },
    ),
    RUNS,
  );
});

test('a transcript over the limit is refused with a message', () => {
  const context = contextOf({ home: 'EUR' });
  const longest = 'lunch 15 euros card'.padEnd(LIMITS.transcript);
  expect(parse(longest, context)).toMatchObject({ problem: null, ask: [] });
  expect(parse(`${longest} `, context)).toMatchObject({
    problem: expect.stringContaining('1,000 characters'),
    amount: { value: null },
  });
});
