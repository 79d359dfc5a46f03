import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { momentOn } from '@/lib/domain/days';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { createCsvService } from './csvService';

async function setUp(trip = {}) {
  const core = await createTestCore();
  const files = [];
  const csv = createCsvService(core, { share: { shareFile: async (file) => void files.push(file) } });
  const { id: tripId } = await core.trips.add(tripInput(trip));
  return {
    ...core,
    tripId,
    add: (changes) => core.expenses.add(tripId, expenseInput(changes)),
    async exported(id?) {
      await csv.exportTrips(id);
      const file = files.pop();
      return { ...file, rows: Papa.parse(file.content, { header: true, skipEmptyLines: true }).data };
    },
  };
}

describe('the CSV export', () => {
  it('has a byte-order mark and the sixteen columns before the rest, every field quoted', async () => {
    const { repository, tripId, add, exported } = await setUp();
    const person = (id, name, sortOrder) => ({ id, tripId, name, sortOrder, joinedOn: null, leftOn: null });
    await repository.write((ledger) =>
      ledger.put('people', [person('z', 'Ana', 0), person('a', 'Ben', 1), person('c', 'Cy', 2)]),
    );
    const { id: expenseId, occurredAt } = await add({
      shares: { a: '1', z: '1' },
      payerId: 'z',
      lat: 38.7,
      lng: -9.14,
      placeName: 'Alfama',
      country: 'PT',
    });
    const photo = { id: 'p', tripId, expenseId, fileName: 'p.jpg', position: 0, takenAt: occurredAt };
    await repository.write((ledger) => ledger.put('photos', [{ ...photo, lat: null, lng: null }]));
    const { name, content } = await exported(tripId);
    expect(name).toBe('Lisbon.csv');
    expect(content).toBe(
      '\ufeff"trip","date","item","category","amount","currency","rate","converted","home currency","rate status",' +
        '"payment","people","latitude","longitude","photo count","note","time","kind","payer","place","country",' +
        '"weights","personal","cash","counted"\r\n' +
        '"Lisbon","2026-06-10","Lunch","Food","15","EUR","1","15","EUR","same","Card","Ana; Ben","38.7","-9.14","1","","11:00","expense","Ana","Alfama","PT","1; 1","","no","15"\r\n',
    );
  });

  it('gives a refund below zero, as a number', async () => {
    const { tripId, add, exported } = await setUp();
    await add({ kind: 'refund', amount: '90.5', payerId: 'fund' });
    expect((await exported(tripId)).rows).toMatchObject([
      { amount: '-90.5', converted: '-90.5', kind: 'refund', payer: 'Team fund' },
    ]);
  });

  it('takes an unrecorded country from a currency that only one country uses', async () => {
    const { tripId, add, exported } = await setUp();
    for (const currency of ['GTQ', 'EUR', 'USD']) await add({ currency });
    expect((await exported(tripId)).rows.map(({ country }) => country)).toEqual(['GT', '', '']);
  });

  it('keeps Korean and Greek with quotes, commas and a line break', async () => {
    const { tripId, add, exported } = await setUp();
    const text = { item: '점심, "비빔밥"', note: 'Γεια, "σου"\nδεύτερη γραμμή' };
    await add(text);
    expect((await exported(tripId)).rows).toMatchObject([text]);
  });

  it.each(['=1+1', '+1', '-x', '-1+1', '@x', '＝1+1'])('keeps %s as text wherever the user typed it', async (text) => {
    const { tripId, add, exported } = await setUp({ name: text });
    await add({ item: text, note: `${text}\nsecond line`, lat: -33.9, lng: -9.14 });
    expect((await exported(tripId)).rows).toMatchObject([
      { trip: `'${text}`, item: `'${text}`, note: `'${text}\nsecond line`, latitude: '-33.9', longitude: '-9.14' },
    ]);
  });

  it('dates an expense by the day where it happened', async () => {
    const { tripId, add, exported, clock } = await setUp();
    await add({ item: 'Los Angeles', ...momentOn('2026-07-03', '17:31', -420) });
    await add({ item: 'Tokyo', ...momentOn('2026-07-04', '08:00', 540) });
    clock.set('2026-08-01T00:00:00.000Z', 'Pacific/Auckland');
    expect((await exported(tripId)).rows.map(({ item, date }) => [item, date])).toEqual([
      ['Los Angeles', '2026-07-03'],
      ['Tokyo', '2026-07-04'],
    ]);
  });

  it('gives the stored figures, and lists an unconverted expense with none', async () => {
    const { repository, tripId, add, exported } = await setUp({ homeCurrency: 'KRW' });
    const { id } = await add({ amount: '480', currency: 'GTQ', day: '2026-06-09' });
    const conversion = { rate: '175.608645833', convertedAmount: '84292.15', rateStatus: 'ok' };
    await repository.write((ledger) => ledger.update('expenses', [{ id, ...conversion }]));
    await add({ amount: '999999999999.999', currency: 'KWD' });
    expect((await exported(tripId)).rows).toMatchObject([
      { amount: '480', rate: '175.608645833', converted: '84292.15', 'rate status': 'ok' },
      { amount: '999999999999.999', currency: 'KWD', rate: '', converted: '' },
    ]);
  });

  it('exports one trip or all, oldest first', async () => {
    const { trips, expenses, tripId, add, exported } = await setUp();
    const earlier = await trips.add(tripInput({ name: 'Porto', startDate: '2025-01-01' }));
    expect((await exported(tripId)).rows).toEqual([]);
    await add();
    await expenses.add(earlier.id, expenseInput());
    expect((await exported(tripId)).rows.map(({ trip }) => trip)).toEqual(['Lisbon']);
    expect(await exported()).toMatchObject({
      name: 'All-trips-2026-06-10.csv',
      rows: [{ trip: 'Porto' }, { trip: 'Lisbon' }],
    });
  });

  it('lets an edit through between pages, and still lists each expense once', async () => {
    const { repository, expenses, add, exported } = await setUp();
    const first = await add({ item: 'Item 0', day: '2026-06-01' });
    const more = Array.from({ length: 5000 }, (_, n) => ({ ...first, id: `more${n}`, item: `Item ${n + 1}` }));
    await repository.write((ledger) => ledger.put('expenses', more));
    let isDone = false;
    const exporting = exported().finally(() => (isDone = true));
    for (let turn = 0; turn < 4; turn++) await repository.read(async () => null);
    await expenses.edit(first.id, momentOn('2026-06-20', '10:00', 0));
    expect(isDone).toBe(false);
    const items = (await exporting).rows.map(({ item }) => item);
    expect([items.length, new Set(items).size]).toEqual([5001, 5001]);
  });
});
