import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { momentAt } from '@/lib/domain/days';
import { tripRoute } from '@/lib/storage/queries/places';
import { createTestCore, expenseInput, TODAY, tripInput } from '@/test/support/core';
import { createPlaceService } from './placeService';
import { POSITION_TIME_LIMIT_MS } from './position';

const FIX = { lat: 38.71234567, lng: -9.13999999 };
const ROUNDED = { lat: 38.712346, lng: -9.14 };
const NOWHERE = { lat: null, lng: null };
const FIX_MS = 3000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function setUp(permission = 'granted') {
  const core = await createTestCore();
  const location = {
    permission: async () => permission,
    ask: vi.fn(async () => (permission = permission === 'denied' ? 'denied' : 'granted')),
    current: vi.fn(() => new Promise((resolve) => setTimeout(resolve, FIX_MS, FIX))),
    lastKnown: async () => null,
  };
  const places = createPlaceService(core, { expenses: core.expenses, location });
  places.start();
  const trip = await core.trips.add(tripInput());
  return {
    ...core,
    location,
    places,
    trip,
    add: (changes) => core.expenses.add(trip.id, { ...expenseInput(), ...core.clock.now(), ...changes }),
    async settled({ id }, kind = 'expenses') {
      await vi.advanceTimersByTimeAsync(POSITION_TIME_LIMIT_MS);
      return core.repository.read((ledger) => ledger.get(kind, id));
    },
  };
}

test('the position follows the save, rounded, and reaches a photo added meanwhile', async () => {
  const { add, settled, repository, trip } = await setUp();
  const expense = await add();
  expect(expense).toMatchObject(NOWHERE);
  const photo = { id: 'p', tripId: trip.id, expenseId: expense.id, fileName: 'p.jpg', position: 0, ...NOWHERE };
  await repository.write((ledger) => ledger.put('photos', [{ ...photo, takenAt: ledger.now }]));
  expect(await settled(expense)).toMatchObject({ ...ROUNDED, updatedAt: expense.updatedAt });
  expect(await settled(photo, 'photos')).toMatchObject(ROUNDED);
});

test.each(['unasked', 'denied'])('a save neither asks nor locates when permission is %s', async (permission) => {
  const { add, settled, location } = await setUp(permission);
  expect(await settled(await add())).toMatchObject(NOWHERE);
  expect([location.ask.mock.calls, location.current.mock.calls]).toEqual([[], []]);
});

test.each(['2026-06-09T12:00', `${TODAY}T09:00`, '2026-06-20T12:00'])('an entry dated %s gets none', async (time) => {
  const { add, settled } = await setUp();
  expect(await settled(await add(momentAt(`${time}:00.000Z`, 0)))).toMatchObject(NOWHERE);
});

test.each([
  ['a pin set', [{ lat: 1, lng: 2 }], { lat: 1, lng: 2 }],
  ['a name typed', [{ placeName: 'Porto' }], NOWHERE],
  ['a pin set and cleared', [{ lat: 1, lng: 2 }, NOWHERE], NOWHERE],
  ['a date moved back', [momentAt('2026-06-02T12:00:00.000Z', 0)], NOWHERE],
])('%s while the position is on its way stands', async (_, edits, place) => {
  const { add, settled, expenses } = await setUp();
  const expense = await add();
  for (const edit of edits) await expenses.edit(expense.id, edit);
  expect(await settled(expense)).toMatchObject(place);
});

test('with no fix in time, a recent known position stands in', async () => {
  const { add, settled, location } = await setUp();
  location.current.mockReturnValue(new Promise(() => {}));
  expect(await settled(await add())).toMatchObject(NOWHERE);
  location.lastKnown = async (maxAge) => (maxAge >= 120_000 ? FIX : null);
  expect(await settled(await add())).toMatchObject(ROUNDED);
});

test('a fix that comes when the phone wakes much later is dropped', async () => {
  const { add, settled, clock } = await setUp();
  const expense = await add();
  clock.set(`${TODAY}T15:00:00.000Z`);
  expect(await settled(expense)).toMatchObject(NOWHERE);
});

test.each([
  ['12:01', ROUNDED],
  ['14:00', NOWHERE],
])('allowing location at %s decides whether the expense of 12:00 gets it', async (time, place) => {
  const { add, settled, places, clock } = await setUp('unasked');
  const expense = await add();
  clock.set(`${TODAY}T${time}:00.000Z`);
  await places.ask();
  expect(await settled(expense)).toMatchObject(place);
});

test('the offer is made once', async () => {
  const { places } = await setUp('unasked');
  expect(await places.access()).toEqual({ permission: 'unasked', shouldOffer: true });
  await places.declineOffer();
  expect(await places.access()).toEqual({ permission: 'unasked', shouldOffer: false });
});

test('"Use my position" says why it cannot', async () => {
  await expect((await setUp('denied')).places.here()).rejects.toThrow('not allowed');
  const { places, location } = await setUp();
  location.current.mockRejectedValue(new Error('Location services are off.'));
  await expect(places.here()).rejects.toThrow('could not be found');
});

test('the route is in true time order across the date line, and counts what it leaves out', async () => {
  const { add, repository, trip } = await setUp('denied');
  await add({ item: 'Honolulu', lat: 21.3, lng: -157.9, ...momentAt('2026-06-05T04:00:00.000Z', -600) });
  await add({ item: 'Auckland', lat: -36.8, lng: 174.8, ...momentAt('2026-06-04T19:00:00.000Z', 720) });
  await add({ item: 'Null Island', lat: 0, lng: 0 });
  await add({ placeName: 'A name alone' });
  const { stops, unlocatedCount } = await repository.read((ledger) => tripRoute(ledger, trip.id));
  expect(stops.map(({ number, item }) => `${number} ${item}`)).toEqual(['1 Auckland', '2 Honolulu', '3 Null Island']);
  expect(unlocatedCount).toBe(1);
});
