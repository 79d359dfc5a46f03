import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { figureIn } from '@/lib/domain/money/format';
import { equalShares } from '@/lib/domain/presence';
import { createBudgetService } from '@/lib/services/budgets/budgetService';
import { changeHomeCurrency } from '@/lib/services/rates/homeCurrency';
import { totalsByCategory } from '@/lib/storage/queries/totals';
import { bookOf, rowsOf, sectionOf, textOf } from '@/test/support/book';
import { createCashTeam } from '@/test/support/cash';
import { playTrip, settleByDues, teamTrips } from '@/test/support/teamTrips';
import { FUND, OUTSIDE } from '@/types/people';
import { readBook } from './readBook';

async function churchTeam() {
  const team = await createCashTeam('ABC');
  await settleByDues(team, '600');
  await team.trips.edit(team.trip.id, { organisation: 'Grace <Church>', remarks: 'Cement was <dear>.' });
  for (const name of 'AB') await team.hand(name, FUND, '600');
  await team.hand(OUTSIDE, FUND, '500');
  await team.change(FUND, '400 USD', '3000 GTQ');
  await team.pay(FUND, '1500 GTQ', 'cash', { item: 'Meals' });
  await team.pay(FUND, '9600 GTQ', 'card', { item: 'Hostel', categoryId: 'lodging' });
  await team.pay('B', '100 USD', 'card', { item: 'Bus', categoryId: 'transport' });
  return team;
}

describe('the first page', () => {
  test('has money in and out, what returns, budget against actual, the remarks and the signatures', async () => {
    const team = await churchTeam();
    await createBudgetService(team).set(team.trip.id, 'food', '250');
    await createBudgetService(team).set(team.trip.id, 'lodging', '1000');
    const html = await bookOf(team);
    expect(rowsOf(html, 'Summary')).toEqual([
      ...[
        'Money in | USD',
        'Dues and payments from the team | 1,200.00',
        'Gifts from outside | 500.00',
        'Total | 1,700.00',
      ],
      ...['Money out | USD', 'Expenses paid | 1,400.00', 'Total | 1,400.00'],
      'Returned or owed | USD',
      'Left in the fund | 300.00',
      'To come from the team | 600.00',
      'To pay back to the team | −100.00',
      'To return to Grace &lt;Church&gt; | 800.00',
      'Budget against actual | Budget | Actual | Difference',
      'Lodging | 1,000.00 | 1,200.00 | 200.00 over',
      'Food | 250.00 | 200.00 | 50.00 under',
      'Transport | – | 100.00 | 100.00 unbudgeted',
      'Whole trip | 1,250.00 | 1,500.00 | 250.00 over',
    ]);
    expect(textOf(sectionOf(html, 'Summary'))).toMatch(
      /\$600\.00 is unpaid, by C\..*Cement was &lt;dear&gt;\..*Approved for the committee/,
    );
    expect(html).not.toContain('<Church>');
  });

  test('keeps its signatures under long remarks, which follow in full', async () => {
    const team = await churchTeam();
    await team.trips.edit(team.trip.id, { remarks: `${'It rained. '.repeat(150)}The end.` });
    const html = await bookOf(team);
    expect(textOf(sectionOf(html, 'Summary'))).toContain('It … The next page has them in full. Prepared by');
    expect(sectionOf(html, 'Treasurer’s remarks')).toContain('The end.');
  });

  test('folds the categories that do not fit, and the book then lists every budget', async () => {
    const team = await createCashTeam('A');
    const [food] = await team.repository.read((ledger) => ledger.list('categories'));
    const more = Array.from({ length: 12 }, (_, n) => ({ ...food, id: `c${n}`, name: `C${n}`, sortOrder: 10 + n }));
    await team.repository.write((ledger) => ledger.put('categories', more));
    for (const { id } of more) await createBudgetService(team).set(team.trip.id, id, '10');
    await createBudgetService(team).set(team.trip.id, null, '500');
    const html = await bookOf(team);
    expect(rowsOf(html, 'Summary').slice(-2)).toEqual([
      '4 other categories | 40.00 | 0.00 | 40.00 under',
      'Whole trip | 500.00 | 0.00 | 500.00 under',
    ]);
    expect(rowsOf(html, 'Every budget')).toHaveLength(14);
  });
});

test('each currency has a journal with receipt numbers and a running balance', async () => {
  const html = await bookOf(await churchTeam());
  const journal = (currency) =>
    rowsOf(html, `Cash journal, ${currency}`).map((row) => row.replace('10 Jun 2026 | ', ''));
  expect(journal('USD').slice(1)).toEqual([
    '| From A | 600.00 | | 600.00',
    '| From B | 600.00 | | 1,200.00',
    '| Gift from outside | 500.00 | | 1,700.00',
    '| Changed into 3,000.00 GTQ | | 400.00 | 1,300.00',
    '2 | Hostel 9,600.00 GTQ | | 1,200.00 | 100.00',
    '| | Total, and left in the fund | 1,700.00 | 1,600.00 | 100.00',
  ]);
  expect(journal('GTQ').slice(1, -1)).toEqual([
    '| Changed from 400.00 USD | 3,000.00 | | 3,000.00',
    '1 | Meals | | 1,500.00 | 1,500.00',
  ]);
});

test('a settling payment is listed once, and the journal takes them as one line', async () => {
  const team = await createCashTeam('ABC');
  await team.spend('75.36', { A: '1', B: '2' }, FUND);
  for (const index of [0, 1]) await team.payLine(index);
  const html = await bookOf(team);
  expect(rowsOf(html, 'Settling up')[1]).toBe('A | Team fund | 25.12 | Paid 10 Jun 2026');
  expect(rowsOf(html, 'Cash journal, USD')[2]).toContain('2 payments listed under Settling up | 75.36 | | 0.00');
  expect(html.replace(sectionOf(html, 'Each person'), '').match(/25\.12/g)).toHaveLength(1);
});

test('on any trip the book has the screens’ figures, and each journal ends at the fund’s cash', () =>
  fc.assert(
    fc.asyncProperty(teamTrips, async (trip) => {
      const team = await playTrip(trip);
      await team.followPlan();
      await team.play(trip.late);
      for (const method of ['cash', 'card']) await team.pay(FUND, '10 MOP', method);
      const [book, settlement] = [await readBook(team.repository, team.trip.id), await team.settlement()];
      expect(book.settlement).toEqual(settlement);
      expect(book.categoryTotals).toEqual(
        await team.repository.read((ledger) => totalsByCategory(ledger, team.trip.id)),
      );
      const html = await bookOf(team);
      for (const { currency, left } of settlement.fund.byCurrency) {
        expect(rowsOf(html, `Cash journal, ${currency}`).at(-2).split('| ').pop()).toBe(figureIn(currency, left));
      }
    }),
    { numRuns: 20 },
  ));

/** Expenses of $1 from the fund, each shared by half of the team. */
async function largeTeam(size, expenses) {
  const team = await createCashTeam(Array.from({ length: size }, (_, n) => `Person ${n}`));
  const ids = (await team.column('person')).map(({ id }) => id);
  const first = await team.spend('1', '', FUND, { shares: equalShares(ids.slice(size / 2)) });
  const more = Array.from({ length: expenses - 1 }, (_, n) => ({ ...first, id: `more${n}` }));
  await team.repository.write((ledger) => ledger.put('expenses', more));
  return { ...team, first };
}

describe('a long book', () => {
  /** Starts `change` once the first page has been read, and notes how far the book was when it was stored. */
  async function bookAround(team, change) {
    let [reached, changing] = [null, null];
    const html = await bookOf(team, (progress) => {
      reached = progress;
      if (progress.done === 1) changing ??= change().then(() => reached);
    });
    return { html, storedAt: await changing };
  }

  test('lets saves through while it is read, and its figures still agree', async () => {
    const team = await largeTeam(2, 500);
    const { html, storedAt } = await bookAround(team, () =>
      Promise.all([
        team.spend('7000', '', FUND),
        team.expenses.edit(team.first.id, { amount: '9000' }),
        team.expenses.edit('more99', { amount: '21' }),
        team.expenses.remove('more98'),
      ]),
    );
    expect([storedAt.step, storedAt.done < 4]).toEqual(['reading', true]);
    expect(textOf(html)).toContain('Total spent $519.00');
    expect(rowsOf(html, 'Expenses')).toHaveLength(501);
    for (const title of ['Cash journal, USD', 'Expenses', 'Totals by category', 'Each person']) {
      expect(rowsOf(html, title).pop()).toContain('| 519.00');
    }
  });

  test('begins again when the home currency changes under it', async () => {
    const team = await largeTeam(2, 300);
    const { html } = await bookAround(team, () => changeHomeCurrency(team, team.trip.id, 'MOP'));
    expect(html).toBe(await bookOf(team));
  });

  test('grows with its entries, whatever the size of the team', async () => {
    const sizeFor = async (people) => sectionOf(await bookOf(await largeTeam(people, 100)), 'Expenses').length;
    expect(await sizeFor(100)).toBeLessThan(await sizeFor(12));
  });
});
