import Sqlite from 'better-sqlite3';
import { momentAt, momentOn, offsetInZone } from '@/lib/domain/days';
import { createExpenseService } from '@/lib/services/expenses/expenseService';
import { createTripService } from '@/lib/services/trips/tripService';
import { migrate } from '@/lib/storage/migrations/migrate';
import { openRepository } from '@/lib/storage/repository';
import type { SqlValue } from '@/types/database';
import type { ExpenseInput } from '@/types/expense';

export const TODAY = '2026-06-10';

/** The app's `Database` on real SQLite, in a file or else in memory, where it may start from a file's bytes. */
export function openTestDatabase(file: string | Buffer = ':memory:') {
  const connection = new Sqlite(file);
  // As in the app. Compiling a statement with its triggers takes longer than running it.
  const statements = new Map<string, Sqlite.Statement>();
  return {
    connection,
    exec: async (sql: string) => void connection.exec(sql),
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = statements.get(sql) ?? connection.prepare(sql);
      statements.set(sql, statement);
      if (statement.reader) return statement.all(...params) as Row[];
      statement.run(...params);
      return [];
    },
  };
}

export type TestDatabase = ReturnType<typeof openTestDatabase>;

let migrated: Buffer | undefined;

/** The bytes of a new ledger. Migrating one for each would take half of the time of tests that open hundreds. */
export async function emptyLedger() {
  if (migrated) return migrated;
  const database = openTestDatabase();
  await migrate(database);
  return (migrated = database.connection.serialize());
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
    set(instant: string, newZone = zone) {
      time = Date.parse(instant);
      zone = newZone;
    },
  };
}

export function createTestSettings() {
  const values = new Map();
  return {
    get: async (key: string) => JSON.parse(values.get(key) ?? 'null'),
    set: async (key: string, value: unknown) => void values.set(key, JSON.stringify(value)),
  };
}

let idCount = 0;

export interface TestSetup {
  database?: TestDatabase;
  clock?: ReturnType<typeof createTestClock>;
  settings?: ReturnType<typeof createTestSettings>;
  newId?: () => string;
}

/** The services' `Core`, with the trip and expense services beside it. */
export async function createTestCore({
  database,
  clock = createTestClock(),
  settings = createTestSettings(),
  newId = () => `id${String(++idCount).padStart(8, '0')}`,
}: TestSetup = {}) {
  database ??= openTestDatabase(await emptyLedger());
  const repository = await openRepository(database, { now: () => clock.now().occurredAt, newId });
  const core = { database, repository, clock, newId, settings };
  return { ...core, trips: createTripService(core), expenses: createExpenseService(core) };
}

export type TestCore = Awaited<ReturnType<typeof createTestCore>>;

export const tripInput = (changes = {}) => ({
  name: 'Lisbon',
  startDate: '2026-06-01',
  endDate: null,
  homeCurrency: 'EUR',
  ...changes,
});

export const expenseInput = ({ day = TODAY, ...changes }: Partial<ExpenseInput> = {}): ExpenseInput => ({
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
