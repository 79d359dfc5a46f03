import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { CURRENCIES } from '@/lib/constants/currencies';
import { budgetLines } from '@/lib/domain/budgets/budget';
import { shownAmount, sumOf } from '@/lib/domain/money/decimal';
import { settle } from '@/lib/domain/settlement/settle';
import { shownAmountOf } from '@/lib/storage/migrations/second/shownAmounts';
import { filteredTotal } from '@/lib/storage/queries/expenses';
import { cacheTable } from '@/lib/storage/queries/ratesCache';
import { tripMoney, tripSettlement } from '@/lib/storage/queries/settlement';
import { personStatement } from '@/lib/storage/queries/settlementStatement';
import { totalsByCategory } from '@/lib/storage/queries/totals';
import { bookOf } from '@/test/support/book';
import { createTestCore, openTestDatabase, TODAY } from '@/test/support/core';
import { createTeam } from '@/test/support/team';

const DOLLARS = { currency: 'USD' };

async function teamAt(home, rate) {
  const team = await createTeam('AB', home);
  await team.repository.write((ledger) => cacheTable(ledger, TODAY, { [home]: { rate, date: TODAY } }, true));
  return { ...team, read: (query, ...more) => team.repository.read((ledger) => query(ledger, team.trip.id, ...more)) };
}

test('three rows of ¥1,994 make ¥5,982 everywhere, while two decimals are stored', async () => {
  const team = await teamAt('JPY', '199.433');
  for (let row = 0; row < 3; row++)
    expect((await team.spend('10', 'AB', 'A', DOLLARS)).convertedAmount).toBe('1994.33');
  expect((await team.settlement()).total.converted).toBe('5982');
  expect((await team.read(filteredTotal, { by: 'noPhoto' })).converted).toBe('5982');
  expect(await team.column('share')).toEqual(['2991', '2991']);
  expect(await team.column('paid')).toEqual(['5982', '0']);
  const { lines } = await team.read(personStatement, team.idOf('A'));
  expect(lines.map(({ part }) => part)).toEqual(['997', '997', '997']);
  for (let row = 0; row < 3; row++) await team.hand('B', 'A', '5', 'USD');
  expect(await team.column('balance')).toEqual(['0', '0']);
});

test('a budget of exactly the figure shown is not exceeded', async () => {
  const team = await teamAt('JPY', '199.433');
  await team.spend('10', '', null, DOLLARS);
  const budgets = [{ categoryId: 'food', amount: '1994' }];
  const [{ status }] = budgetLines([{ id: 'food' }], budgets, await team.read(totalsByCategory));
  expect(status).toMatchObject({ remaining: '0', isOver: false });
});

test('an expense of ₩13,282.50 has one figure in the statement, the fund and the book', async () => {
  const team = await teamAt('KRW', '1328.25');
  await team.hand('A', 'fund', '20000');
  await team.spend('10', 'A', 'fund', DOLLARS);
  const { lines, settlement } = await team.read(personStatement, team.idOf('A'));
  expect(lines).toMatchObject([{ part: '13283', convertedAmount: '13283' }]);
  expect(settlement.fund).toMatchObject({ spent: '13283', left: '6717', byCurrency: [{ left: '6717' }] });
  const figures = (await bookOf(team)).match(/13,28[\d.]+\b/g);
  expect(new Set(figures)).toEqual(new Set(['13,283']));
});

test('cents typed in a home currency that seldom has any are kept, and the shares still add up', async () => {
  const team = await teamAt('COP', '4000.07');
  await team.spend('10', 'AB', 'A', DOLLARS);
  expect(await team.column('share')).toEqual(['20001', '20000']);
  await team.spend('1234.56', 'AB', 'A');
  expect((await team.settlement()).total.converted).toBe('41235.56');
  expect(await team.column('share')).toEqual(['20617.78', '20617.78']);
  await team.payLine(0);
  expect(await team.column('balance')).toEqual(['0', '0']);
});

test('SQL shows the same figure as the screens, in every currency', async () => {
  const database = openTestDatabase();
  const sql = `SELECT ${shownAmountOf('entry')} AS shown FROM (
    SELECT CAST(? AS INTEGER) AS convertedAmount, ? AS homeCurrency, ? AS rateStatus, ? AS rateSource) AS entry`;
  for (const { code: homeCurrency } of CURRENCIES) {
    for (const [convertedAmount, rateStatus, rateSource] of [
      ['7.5', 'ok', 'provider'],
      ['7.49', 'ok', 'typed'],
      ['7.5', 'ok', 'charged'],
      ['7.5', 'same', null],
    ]) {
      const [{ shown }] = await database.query(sql, [convertedAmount * 1000, homeCurrency, rateStatus, rateSource]);
      expect(`${shown / 1000}`, homeCurrency).toBe(
        shownAmount({ convertedAmount, homeCurrency, rateStatus, rateSource }),
      );
    }
  }
});

test('the sums of a yen trip in the first format are made again from the figures shown', async () => {
  const database = openTestDatabase(gunzipSync(readFileSync('test/released/1/ledger.db.gz')));
  await database.exec(`UPDATE trips SET homeCurrency = 'JPY';
    UPDATE handovers SET homeCurrency = 'JPY', convertedAmount = convertedAmount / 1000 * 1000;
    UPDATE expenses SET homeCurrency = 'JPY', convertedAmount = 1994330, rateStatus = 'ok', rateSource = 'provider'`);
  const { repository, expenses } = await createTestCore({ database });
  const all = await repository.read((ledger) => ledger.list('expenses'));
  const { id, tripId } = all[0];
  const count = all.filter((expense) => expense.tripId === tripId).length;
  async function expectSums(rows) {
    const settlement = await repository.read((ledger) => tripSettlement(ledger, tripId));
    expect(settlement.total.converted).toBe(`${1994 * rows}`);
    const shares = [...settlement.accounts.map(({ share }) => share), settlement.unassigned.amount];
    expect(sumOf(shares)).toBe(`${1994 * rows}`);
    expect(settlement).toEqual(settle(await repository.read((ledger) => tripMoney(ledger, tripId))));
  }
  expect(count).toBeGreaterThan(2);
  await expectSums(count);
  await expenses.remove(id);
  await expectSums(count - 1);
});
