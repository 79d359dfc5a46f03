import { describe, expect, it } from 'vitest';
import { createTestCore, expenseInput, tripInput } from '@/test/support/core';
import { createSharingService } from './sharingService';

async function setUp(dates = { cy: { joinedOn: '2026-06-04' } }) {
  const core = await createTestCore();
  const { id: tripId } = await core.trips.add(tripInput());
  const people = ['ana', 'ben', 'cy'].map((id, sortOrder) => ({
    ...{ id, tripId, name: id, sortOrder, joinedOn: null, leftOn: null },
    ...dates[id],
  }));
  await core.repository.write((ledger) => ledger.put('people', people));
  return {
    ...core,
    tripId,
    sharing: createSharingService(core),
    add: (changes?) => core.expenses.add(tripId, expenseInput(changes)),
    stored: ({ id }) => core.repository.read((ledger) => ledger.get('expenses', id)),
  };
}

describe('one-tap sharers', () => {
  it('counts every tap, however quick and however stale the expense on screen', async () => {
    const { sharing, add, stored } = await setUp();
    const lunch = await add();
    await Promise.all([
      sharing.toggleEveryone(lunch),
      sharing.toggleSharer(lunch, 'ana'),
      sharing.toggleSharer(lunch, 'ben'),
      sharing.toggleSharer(lunch, 'ana'),
    ]);
    expect((await stored(lunch)).shares).toEqual({ ana: '1', cy: '1' });
  });

  it('leaves a late joiner out of everyone, who can still be ticked by hand', async () => {
    const { sharing, add, stored } = await setUp();
    const lunch = await add({ day: '2026-06-03' });
    await sharing.toggleEveryone(lunch);
    expect((await stored(lunch)).shares).toEqual({ ana: '1', ben: '1' });
    await sharing.toggleSharer(lunch, 'cy');
    expect((await stored(lunch)).shares).toEqual({ ana: '1', ben: '1', cy: '1' });
  });

  it('keeps the others’ weights, and refuses to break exact amounts', async () => {
    const { sharing, add, stored } = await setUp();
    const room = await add({ shares: { ana: '2' }, splitMode: 'weights' });
    await sharing.toggleSharer(room, 'ben');
    expect(await stored(room)).toMatchObject({ shares: { ana: '2', ben: '1' }, splitMode: 'weights' });
    const dinner = await add({ shares: { ana: '10', ben: '5' }, splitMode: 'amounts' });
    await expect(sharing.toggleSharer(dinner, 'ben')).rejects.toThrow('exact amounts');
  });

  it('refuses a person or an expense that is gone', async () => {
    const { sharing, add, expenses } = await setUp();
    const lunch = await add();
    await expect(sharing.toggleSharer(lunch, 'dee')).rejects.toThrow('no longer on the trip');
    await expenses.remove(lunch.id);
    await expect(sharing.toggleSharer(lunch, 'ana')).rejects.toThrow('has been deleted');
  });
});

describe('many expenses at once', () => {
  it('takes everyone from each expense’s own day, and all of them before the trip', async () => {
    const { sharing, tripId, add, stored } = await setUp();
    const all = await Promise.all(['2026-05-01', '2026-06-03', '2026-06-04'].map((day) => add({ day })));
    await sharing.setSharers(
      tripId,
      all.map(({ id }) => id),
      'everyone',
    );
    const sharers = (await Promise.all(all.map(stored))).map(({ shares }) => Object.keys(shares).join());
    expect(sharers).toEqual(['ana,ben,cy', 'ana,ben', 'ana,ben,cy']);
  });

  it('passes over a day when nobody was there', async () => {
    const gone = { leftOn: '2026-06-05' };
    const { sharing, tripId, add, stored } = await setUp({ ana: gone, ben: gone, cy: gone });
    const lunch = await add({ shares: { ana: '1' } });
    expect(await sharing.setSharers(tripId, [lunch.id], 'everyone')).toMatchObject({ count: 0 });
    expect((await stored(lunch)).shares).toEqual({ ana: '1' });
  });

  it('undoes to the exact split, but not over a later edit', async () => {
    const { sharing, tripId, add, stored, expenses } = await setUp();
    const split = { shares: { ana: '10', ben: '5' }, splitMode: 'amounts' };
    const [dinner, taxi, repriced] = [await add(split), await add(), await add(split)];
    const { undo } = await sharing.setSharers(tripId, [dinner.id, taxi.id, repriced.id], ['cy', 'ben']);
    expect(await stored(dinner)).toMatchObject({ shares: { ben: '1', cy: '1' }, splitMode: 'equal' });
    await expenses.edit(taxi.id, { shares: { ana: '1' } });
    await expenses.edit(dinner.id, { payerId: 'ben' });
    await expenses.edit(repriced.id, { amount: '40' });
    await undo();
    expect(await stored(dinner)).toMatchObject({ ...split, payerId: 'ben' });
    expect((await stored(taxi)).shares).toEqual({ ana: '1' });
    expect((await stored(repriced)).splitMode).toBe('equal');
  });

  it('sets the payer in chunks, with room for a save between them', async () => {
    const { sharing, tripId, add, repository } = await setUp();
    const first = await add({ payerId: 'ana' });
    const many = Array.from({ length: 450 }, (_, n) => ({ ...first, id: `many${n}` }));
    await repository.write((ledger) => ledger.put('expenses', many));
    const paidByFund = async () =>
      (await repository.read((ledger) => ledger.list('expenses'))).filter(({ payerId }) => payerId === 'fund').length;
    const setting = sharing.setPayer(
      tripId,
      many.map(({ id }) => id),
      'fund',
    );
    expect(await paidByFund()).toBeLessThan(450);
    const { count, undo } = await setting;
    expect([count, await paidByFund()]).toEqual([450, 450]);
    await undo();
    expect(await paidByFund()).toBe(0);
  });
});
