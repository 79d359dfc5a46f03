import { expect, test } from 'vitest';
import { SEEDED_PAYMENT_METHODS } from '@/lib/constants/seeds';
import { contextOf } from '@/scripts/sentenceCase';
import { parse } from './parse';

const church = { id: 'church', name: 'Church card', aliases: ['church', 'team', 'mom'] };
const paymentMethods = [...SEEDED_PAYMENT_METHODS, church];

const read = (say, context = {}) =>
  parse(say, { ...contextOf({ home: 'EUR', people: ['Ana', 'Ben'] }), paymentMethods, ...context });

test.each([
  ['taxi to church 10 euros cash', 'Taxi to church', 'cash'],
  ['taxi from the church 10 euros card', 'Taxi from the church', 'card'],
  ['10 euros cash taxi to church', 'Taxi to church', 'cash'],
  ['church lunch 10 euros cash', 'Church lunch', 'cash'],
  ['lunch with mom 10 euros cash', 'Lunch with mom', 'cash'],
  ['taxi to church 10 euros church', 'Taxi to church', 'church'],
  ['taxi to church 10 euros on the church card', 'Taxi to church', 'church'],
  ['taxi 10 euros church', 'Taxi', 'church'],
  ['taxi church 10 euros', 'Taxi', 'church'],
  ['taxi 10 euros charged to church', 'Taxi', 'church'],
])('an alias that is an ordinary word: “%s” is %s by %s', (say, item, value) => {
  expect(read(say)).toMatchObject({ item, payment: { value }, ask: [] });
});

test('an alias can still name who shared', () => {
  const { sharedBy, payment } = read('lunch for the team 40 euros cash');
  expect([sharedBy.value, payment.value]).toEqual([['Ana', 'Ben'], 'cash']);
});

test('the usual method stands when the alias is part of the item, and not when it may be the account', () => {
  const usual = { usualPaymentMethodId: 'card' };
  expect(read('taxi to church 10 euros', usual)).toMatchObject({ payment: { value: 'card' }, ask: [] });
  expect(read('taxi 10 euros to church', usual).ask).toEqual(['payment']);
});
