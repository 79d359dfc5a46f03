import Database from 'better-sqlite3';

const mockDatabases = new Map<string, Database.Database>();

/** expo-sqlite takes parameters spread, as one array or as one object whose keys keep their `$`. */
function bind(parameters: unknown[]) {
  // Android binds a whole number as an integer. iOS makes every number a real, as better-sqlite3 does.
  const isAndroid = require('react-native').Platform.OS === 'android';
  const toSql = (value: unknown) =>
    typeof value === 'boolean' || (isAndroid && Number.isSafeInteger(value))
      ? BigInt(value as number)
      : (value ?? null);
  const [first] = parameters;
  if (first && typeof first === 'object' && !Array.isArray(first) && !ArrayBuffer.isView(first)) {
    return [Object.fromEntries(Object.entries(first).map(([name, value]) => [name.slice(1), toSql(value)]))];
  }
  return parameters.flat().map(toSql);
}

function mockOpen(name: string) {
  const database = mockDatabases.get(name) ?? new Database(':memory:');
  mockDatabases.set(name, database);
  // As on the phone, each connection starts with foreign keys off.
  database.pragma('foreign_keys = OFF');

  function execute(sql: string, parameters: unknown[]) {
    const statement = database.prepare(sql);
    // Copied, because the addon's objects belong to another realm than the test's.
    const rows = statement.reader ? Array.from(statement.all(...bind(parameters)), (row) => ({ ...row! })) : [];
    if (!statement.reader) statement.run(...bind(parameters));
    return rows;
  }

  return {
    execAsync: async (sql: string) => void database.exec(sql),
    prepareAsync: async (sql: string) => ({
      async executeAsync(...parameters: unknown[]) {
        const rows = execute(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
    getFirstAsync: async (sql: string, ...parameters: unknown[]) => execute(sql, parameters)[0] ?? null,
    runAsync: async (sql: string, ...parameters: unknown[]) => {
      execute(sql, parameters);
      return execute('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId', [])[0];
    },
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => {},
  };
}

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async (name: string) => mockOpen(name)) }));

// Within a test the data outlives the app, so mounting it again is a relaunch.
beforeEach(() => mockDatabases.clear());
