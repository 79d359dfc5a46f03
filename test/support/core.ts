import Sqlite from 'better-sqlite3';
import { momentAt, momentOn, offsetInZone } from '@/lib/domain/days';
import { createExpenseService } from '@/lib/services/expenses/expenseService';
import { createTripService } from '@/lib/services/trips/tripService';
import { openRepository } from '@/lib/storage/repository';

export const TODAY = '2026-06-10';

/** The app's `Database` on real SQLite, in memory unless given a file. */
export function openTestDatabase(file = ':memory:') {
  const connection = new Sqlite(file);
  return {
    connection,
    exec: async (sql) => void connection.exec(sql),
    async query(sql, params = []) {
      const statement = connection.prepare(sql);
      if (statement.reader) return statement.all(...params);
      statement.run(...params);
      return [];
    },
  };
}

/** Moves on a millisecond at each reading, so that entries have an order. */
export function createTestClock(start = `${TODAY}T12:00:00.000Z`, startZone = 'UTC') {
  let time = Date.parse(start);
  let zone = startZone;
  return {
    now() {
      const date = new Date(time++);
      return momentAt(date.toISOString(), zone === 'UTC' ? 0 : offsetInZone(date, zone));
    },
    timeZone: () => zone,
    set(instant, newZone = zone) {
      time = Date.parse(instant);
      zone = newZone;
    },
  };
}

export function createTestSettings() {
  const values = new Map();
  return {
    get: async (key) => JSON.parse(values.get(key) ?? 'null'),
    set: async (key, value) => void values.set(key, JSON.stringify(value)),
  };
}

let idCount = 0;

/** The services' `Core`, with the trip and expense services beside it. */
export async function createTestCore({
  database = openTestDatabase(),
  clock = createTestClock(),
  settings = createTestSettings(),
  newId = () => `id${String(++idCount).padStart(8, '0')}`,
} = {}) {
  const repository = await openRepository(database, { now: () => clock.now().occurredAt, newId });
  const core = { database, repository, clock, newId, settings };
  return { ...core, trips: createTripService(core), expenses: createExpenseService(core) };
}

export const tripInput = (changes = {}) => ({
  name: 'Lisbon',
  startDate: '2026-06-01',
  endDate: null,
  homeCurrency: 'EUR',
  ...changes,
});

export const expenseInput = ({ day = TODAY, ...changes } = {}) => ({
  item: 'Lunch',
  note: '',
  amount: '15',
  currency: 'EUR',
  categoryId: 'food',
  paymentMethodId: 'card',
  ...momentOn(day, '11:00', 0),
  lat: null,
  lng: null,
  placeName: null,
  payerId: null,
  shares: {},
  splitMode: 'equal',
  ...changes,
});
