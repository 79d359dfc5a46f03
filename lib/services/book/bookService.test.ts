import { describe, expect, it } from 'vitest';
import { MOST_BOOK_PHOTOS } from '@/lib/domain/book/pictureSize';
import { refundOf } from '@/lib/domain/expenses/refunds';
import { equalShares } from '@/lib/domain/presence';
import { createHandoverService } from '@/lib/services/people/handoverService';
import { createPeopleService } from '@/lib/services/people/peopleService';
import { rowsOf, textOf } from '@/test/support/book';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { exchangeInput } from '@/test/support/rates';
import { createBookService } from './bookService';

async function setUp({ names = ['Ana', 'Ben', 'Cy'], ...trip } = {}) {
  const core = await createTestCore();
  const { id: tripId } = await core.trips.add(tripInput(trip));
  const ids = (await createPeopleService(core).add(tripId, names)).map(({ id }) => id);
  const printed = [];
  const sides = [];
  const book = createBookService(core, {
    printer: { print: async (printout) => void printed.push(printout) },
    photoFiles: {
      async scaledDataUri(fileName, longSide) {
        sides.push(longSide);
        if (fileName === 'damaged.jpg') throw new Error('Not a picture');
        return fileName === 'absent.jpg' ? null : `data:image/jpeg;base64,${fileName.slice(0, -4)}`;
      },
    },
  });
  return {
    ...core,
    ids,
    tripId,
    sides,
    add: (changes = {}) => core.expenses.add(tripId, expenseInput({ shares: equalShares(ids), ...changes })),
    convert: ({ id }, conversion) =>
      core.repository.write((ledger) => ledger.update('expenses', [{ id, rateStatus: 'ok', ...conversion }])),
    attach: ({ id: expenseId, occurredAt: takenAt }, photoIds) =>
      core.repository.write((ledger) =>
        ledger.put(
          'photos',
          photoIds.map((id, position) => ({
            id,
            tripId,
            expenseId,
            fileName: `${id}.jpg`,
            position,
            takenAt,
            lat: null,
            lng: null,
          })),
        ),
      ),
    async print(withReceipts = true) {
      const unread = await book.print(tripId, { withReceipts });
      return { ...printed.pop(), unread };
    },
  };
}

describe('the settlement book', () => {
  it('shows what the user typed as text, wherever it appears', async () => {
    const typed = '<b>x</b>"';
    const { ids, add, attach, print } = await setUp({ name: typed, names: [typed, 'Ben'] });
    const expense = { item: typed, note: typed, placeName: typed, payerId: ids[0], shares: { [ids[0]]: '1' } };
    await attach(await add(expense), ['front']);
    await add(expense);
    const { html, fileName } = await print();
    expect(html).not.toContain('<b>x');
    expect(rowsOf(html, 'Expenses')[1]).toContain('1 | &lt;b&gt;x&lt;/b&gt;&quot;');
    expect(fileName).toBe('b-x-b-settlement-book.pdf');
  });

  it('takes a refund off, names its expense, and asks no receipt for it', async () => {
    const { ids, add, print } = await setUp();
    const hotel = await add({ item: 'Hotel', amount: '300', payerId: ids[0], day: '2026-06-07' });
    await add({ ...refundOf(hotel), amount: '90' });
    const { html } = await print();
    expect(rowsOf(html, 'Expenses').pop()).toBe(
      '2 | Hotel Refund of no. 1 Food · Card | Back to Ana | Everyone | −90.00',
    );
    expect(rowsOf(html, 'Each person')[1]).toBe('Ana | 70.00 | 210.00 | 140.00');
    expect(rowsOf(html, 'Expenses without a receipt')).toHaveLength(2);
    expect(textOf(html)).toContain('Total spent €210.00 after 1 refund Still owed €140.00 Expenses 1 ');
  });

  it('numbers the expenses in time order, with the figure shown and the rate used', async () => {
    const { ids, add, convert, print } = await setUp({ homeCurrency: 'KRW' });
    await add({
      item: 'Room',
      amount: '90000',
      currency: 'KRW',
      shares: { [ids[0]]: '2', [ids[1]]: '1' },
      splitMode: 'weights',
    });
    await add({ item: 'Ferry', amount: '100', currency: 'MOP', shares: {} });
    const lunch = await add({ amount: '480', currency: 'GTQ', day: '2026-06-07' });
    await convert(lunch, {
      rate: '175.608645833',
      rateDate: '2026-06-05',
      rateSource: 'provider',
      convertedAmount: '84292.15',
    });
    const { html } = await print();
    expect(rowsOf(html, 'Expenses')).toEqual([
      'No. | 7 Jun 2026 | Shared by | Amount | Rate | KRW',
      '1 | Lunch Food · Card | Everyone | 480.00 GTQ | 1 GTQ = 175.61 KRW 5 Jun 2026 | 84,292',
      'No. | 10 Jun 2026 | Shared by | Amount | Rate | KRW',
      '2 | Room Food · Card | Ana, Ben Ana ×2 | 90,000 KRW | – | 90,000',
      '3 | Ferry Food · Card | Unassigned | 100.00 MOP | No rate yet | Unconverted',
      '| Day’s total | | | | 90,000 +1 unconverted',
    ]);
    expect(rowsOf(html, 'Totals by category').pop()).toBe('Total | | 3 | 174,292 +1 unconverted');
    expect(rowsOf(html, 'Each person').pop()).toBe('Total | 174,292');
    expect(textOf(html)).toContain('No rate yet for 1 expense, left out of every KRW figure: 100.00 MOP.');
  });

  it('has balances and a plan once there is a payer, and says what they leave out', async () => {
    const { ids, add, print } = await setUp();
    await add({ amount: '30', payerId: ids[0] });
    await add({ amount: '6' });
    await add({ amount: '5', shares: {} });
    const { html } = await print();
    expect(rowsOf(html, 'Each person')).toEqual([
      'In EUR | Share | Share to settle | Paid | Balance',
      'Ana | 12.00 | 10.00 | 30.00 | 20.00',
      'Ben | 12.00 | 10.00 | 0.00 | −10.00',
      'Cy | 12.00 | 10.00 | 0.00 | −10.00',
      'Unassigned | 5.00 | | |',
      'Total | 41.00 | 30.00 | 30.00 | 0.00',
    ]);
    expect(rowsOf(html, 'Settling up').slice(1)).toEqual(['Ben | Ana | 10.00 | To pay', 'Cy | Ana | 10.00 | To pay']);
    expect(textOf(html)).toContain('This leaves out 2 expenses with no payer, sharers or rate (€11.00).');
    expect(textOf(html)).toContain('The share to settle leaves out the expenses that have no payer.');
    expect(html).not.toMatch(/fund|dues/i);
  });

  it('accounts for the fund’s money in, out and left', async () => {
    const setup = await setUp();
    const handovers = createHandoverService(setup);
    const give = (fromId, amount, note = '') =>
      handovers.add(setup.tripId, [{ fromId, toId: 'fund', amount, currency: 'EUR', note, day: '2026-06-01' }]);
    await give(setup.ids[0], '300');
    await give('outside', '200', 'Grant');
    await setup.add({ amount: '150', payerId: 'fund' });
    const { html } = await setup.print();
    expect(rowsOf(html, 'Cash journal, EUR').pop()).toContain('| 500.00 | 150.00 | 350.00');
    expect(rowsOf(html, 'Cash journal, EUR')).toContain('1 Jun 2026 | | Gift from outside Grant | 200.00 | | 500.00');
    expect(rowsOf(html, 'Settling up').pop()).toBe('Team fund | Sender | 50.00 | To pay');
  });

  it('names what rates and rounding add to the fund’s spending, and prints whole won as such', async () => {
    const setup = await setUp({ homeCurrency: 'KRW' });
    const { tripId, ids, repository, newId, add, print } = setup;
    const putIn = { fromId: ids[0], toId: 'fund', amount: '90000', currency: 'KRW', note: '', day: '2026-06-01' };
    await createHandoverService(setup).add(tripId, [putIn]);
    const exchange = { id: newId(), tripId, ownerId: 'fund', ...exchangeInput('90000 KRW', '490 GTQ') };
    await repository.write((ledger) => ledger.put('exchanges', [exchange]));
    const cash = { currency: 'GTQ', paymentMethodId: 'cash', payerId: 'fund' };
    await add({ ...cash, amount: '390' });
    await setup.convert(await add({ ...cash, amount: '100' }), { rate: '180', convertedAmount: '18000' });
    const { html } = await print();
    expect(rowsOf(html, 'Summary').slice(4, 7)).toEqual([
      'Expenses paid | 89,633',
      'Rates and rounding | 367',
      'Total | 90,000',
    ]);
    expect(textOf(html)).toContain('The share to settle takes in their part of the fund’s rates and rounding.');
    expect(rowsOf(html, 'Cash exchanged')).toEqual([
      'Date | Whose | Gave | Got | Rate',
      '10 Jun 2026 | Team fund | 90,000 KRW | 490.00 GTQ | 1 GTQ = 183.67 KRW',
    ]);
  });

  it('puts receipts under their numbers, lists expenses with none, and marks a photo that it cannot read', async () => {
    const { add, attach, print } = await setUp();
    await add({ item: 'Tip' });
    await attach(await add({ item: 'Hotel' }), ['front', 'back']);
    await attach(await add({ item: 'Taxi' }), ['absent', 'damaged']);
    const { html, unread } = await print();
    const figures = html.match(/<figure>.*?<\/figure>/gs);
    expect(
      figures.map((figure) => [figure.match(/No\. (\d)/)[1], figure.match(/base64,(\w+)|could not/).pop()]),
    ).toEqual([
      ['2', 'front'],
      ['2', 'back'],
      ['3', undefined],
      ['3', undefined],
    ]);
    expect(unread).toBe(2);
    expect(rowsOf(html, 'Expenses without a receipt').slice(1)).toEqual(['1 | 10 Jun 2026 | Tip | 15.00 EUR']);
  });

  it('refuses more photos than a book holds before scaling any, and is still made without them', async () => {
    const { add, attach, print, sides } = await setUp();
    await attach(
      await add(),
      Array.from({ length: MOST_BOOK_PHOTOS + 1 }, (_, n) => `photo${n}`),
    );
    await expect(print()).rejects.toThrow('600 photos at most');
    expect((await print(false)).html).toContain('This copy leaves out 601 receipt photos.');
    expect(sides).toEqual([]);
  });

  it('is made for a trip with no expenses', async () => {
    expect((await (await setUp()).print()).html).toContain('No expenses have been recorded.');
  });
});
