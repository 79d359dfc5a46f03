import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { refundOf } from '@/lib/domain/expenses/refunds';
import { sumOf } from '@/lib/domain/money/decimal';
import { describeLine, peopleOf } from '@/lib/domain/settlement/wording';
import { expensePage, filteredTotal } from '@/lib/storage/queries/expenses';
import { tripRoute } from '@/lib/storage/queries/places';
import { refundedExpense } from '@/lib/storage/queries/refunds';
import { personStatement } from '@/lib/storage/queries/settlementStatement';
import { totalsByCategory } from '@/lib/storage/queries/totals';
import { expenseInput, TODAY, tripInput } from '@/test/support/core';
import { startRatesTrip } from '@/test/support/rates';
import { rowsOf } from '@/test/support/rateServer';
import { createTeam } from '@/test/support/team';
import { createDevice } from '@/test/sync/device';
import { FUND, OUTSIDE } from '@/types/people';

const REFUND = { kind: 'refund' };

const refundInput = (expense, amount, changes = {}) => expenseInput({ ...refundOf(expense), amount, ...changes });

async function hotelRefunded() {
  const team = await createTeam('ABC');
  const hotel = await team.spend('300', 'ABC', 'A', { item: 'Hotel', categoryId: 'lodging' });
  const refund = await team.expenses.add(team.trip.id, refundInput(hotel, '90'));
  const read = (query, ...args) => team.repository.read((ledger) => query(ledger, team.trip.id, ...args));
  return { ...team, hotel, refund, read };
}

describe('€90 back from a €300 hotel that A paid for three', () => {
  test('leaves a total of 210 and shares of 70, and A gets back 140', async () => {
    const { settlement, column, read } = await hotelRefunded();
    expect((await settlement()).total.converted).toBe('210');
    expect(await column('share')).toEqual(['70', '70', '70']);
    expect(await column('balance')).toEqual(['140', '-70', '-70']);
    expect((await read(totalsByCategory)).lodging.converted).toBe('210');
    expect((await read(filteredTotal, { by: 'category', categoryId: 'lodging' })).converted).toBe('210');
  });

  test('is a line of each statement', async () => {
    const { read, idOf } = await hotelRefunded();
    const { lines, settlement } = await read(personStatement, idOf('B'));
    expect(lines.map((line) => [line.part, describeLine(line, peopleOf(settlement), 'EUR')])).toEqual([
      ['-30', '−€90.00 among 3 · refunded to A'],
      ['100', '€300.00 among 3 · paid by A'],
    ]);
  });

  test('needs no photo and no place', async () => {
    const { read, hotel } = await hotelRefunded();
    const { expenses } = await read(expensePage, { by: 'noPhoto' }, { after: null, size: 9 });
    expect(expenses.map(({ id }) => id)).toEqual([hotel.id]);
    expect((await read(tripRoute)).unlocatedCount).toBe(1);
  });

  test('outlives the hotel', async () => {
    const { expenses, hotel, column } = await hotelRefunded();
    await expenses.remove(hotel.id);
    expect(await column('share')).toEqual(['-30', '-30', '-30']);
  });

  test('queries whatever would make the refunds pass what was paid', async () => {
    const { expenses, trip, hotel, refund } = await hotelRefunded();
    const ask = (id, input) => expenses.excessIfSaved(trip.id, id, input);
    expect(await ask('new', refundInput(hotel, '210'))).toBeNull();
    expect(await ask('new', refundInput(hotel, '210.01'))).toBe('Hotel cost €300.00, and its refunds come to €300.01.');
    expect(await ask(refund.id, { ...refund, amount: '300' })).toBeNull();
    expect(await ask(refund.id, { ...refund, amount: '900' })).toBe('Hotel cost €300.00, and its refund is €900.00.');
    expect(await ask(hotel.id, { ...hotel, amount: '30' })).toBe('Hotel cost €30.00, and its refund is €90.00.');
  });
});

test('€1.00 refunded among three, and nothing else', async () => {
  const { spend, column } = await createTeam('ABC');
  await spend('1', 'ABC', 'A', REFUND);
  expect(await column('share')).toEqual(['-0.34', '-0.33', '-0.33']);
  expect(await column('balance')).toEqual(['-0.66', '0.33', '0.33']);
});

test('100 USD at 0.90, all refunded at 0.92, leaves −€2.00 and both rows', async () => {
  const { server, spend, total, expenses, trip } = await startRatesTrip();
  server.rowsFor = (day) => rowsOf(day, { EUR: day === TODAY ? 0.92 : 0.9 });
  const jacket = await spend({ amount: '100', day: '2026-06-02' });
  const inEuros = (amount) => expenses.excessIfSaved(trip.id, 'new', refundInput(jacket, amount, { currency: 'EUR' }));
  expect([await inEuros('90'), await inEuros('91')]).toEqual([null, expect.stringContaining('its refund is €91.00')]);
  await spend({ ...refundOf(jacket), amount: '100' });
  expect(await total()).toMatchObject({ converted: '-2', count: 2 });
});

test('a refund without a rate is listed below zero', async () => {
  const { spend, settlement } = await createTeam('');
  await spend('20', '', null, { ...REFUND, currency: 'USD' });
  expect((await settlement()).total.unconverted).toEqual([{ amount: '-20', currency: 'USD' }]);
});

test('a refund of exact parts is shared in their proportions', async () => {
  const { spend, expenses, trip, column } = await createTeam('AB');
  const dinner = await spend('40', { A: '30', B: '10' }, 'A', { splitMode: 'amounts' });
  expect(await expenses.add(trip.id, refundInput(dinner, '8'))).toMatchObject({ splitMode: 'weights' });
  expect(await column('share')).toEqual(['24', '8']);
});

test('gifts cover nothing once the fund has had more back than it paid', async () => {
  const { spend, hand, column, settlement } = await createTeam('AB');
  await hand(OUTSIDE, FUND, '50');
  await spend('20', 'AB', FUND, REFUND);
  expect(await column('covered')).toEqual(['0', '0']);
  expect(await column('balance')).toEqual(['10', '10']);
  expect((await settlement()).fund).toMatchObject({ left: '70', giftsLeft: '50' });
});

test.each(['expenses', 'trips'])('a backup that brings back deleted %s keeps the link', async (kind) => {
  const phone = await createDevice();
  const trip = await phone.trips.add(tripInput());
  const jacket = await phone.expenses.add(trip.id, expenseInput());
  await phone.expenses.add(trip.id, refundInput(jacket, '5'));
  const file = await phone.backUp();
  await (kind === 'trips' ? phone.trips.remove(trip.id) : phone.expenses.remove(jacket.id));
  await phone.restore(file, (choices) => choices);
  const refund = (await phone.list('expenses')).find((each) => each.kind === 'refund');
  const linked = await phone.repository.read((ledger) => refundedExpense(ledger, refund.refundOf));
  expect(linked).toMatchObject({ expense: { amount: '15' }, refunds: [{ amount: '5' }] });
});

test('after any adds, edits and deletes, shares and statements add up to the total, and balances cancel', async () => {
  const entry = fc.record({
    kind: fc.constantFrom('expense', 'refund'),
    amount: fc.integer({ min: 1, max: 1e5 }).map((cents) => String(cents / 100)),
    payer: fc.constantFrom('A', 'B', null),
    weights: fc.dictionary(fc.constantFrom(...'ABCD'), fc.constantFrom('1', '1', '1', '2', '0.5')),
  });
  const step = fc.tuple(fc.constantFrom('add', 'add', 'add', 'edit', 'remove'), fc.nat(), entry);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 20, size: 'max' }), async (steps) => {
      const team = await createTeam('ABCD');
      const kept = [];
      for (const [action, index, { kind, amount, payer, weights }] of steps) {
        if (action === 'add' || kept.length === 0) kept.push(await team.spend(amount, weights, payer, { kind }));
        else if (action === 'remove') await team.expenses.remove(kept.splice(index % kept.length, 1)[0].id);
        else await team.expenses.edit(Object.assign(kept[index % kept.length], { amount }).id, { amount });
      }
      const { total, accounts, unassigned } = await team.settlement();
      const expected = kept.reduce(
        (sum, { kind, amount }) => sum[kind === 'refund' ? 'minus' : 'plus'](amount),
        Big(0),
      );
      expect(total.converted).toBe(expected.toFixed());
      expect(sumOf([...accounts.map(({ share }) => share), unassigned.amount])).toBe(total.converted);
      expect(sumOf(accounts.map(({ balance }) => balance))).toBe('0');
      for (const { person, share } of accounts) {
        const { lines } = await team.repository.read((ledger) => personStatement(ledger, team.trip.id, person.id));
        expect(sumOf(lines.map(({ part }) => part))).toBe(share);
      }
    }),
    { numRuns: 60 },
  );
});
