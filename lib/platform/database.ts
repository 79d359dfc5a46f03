import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Database, SqlValue } from '@/types/database';

/** Enough for a save and for every read that follows one. */
const STATEMENTS_KEPT = 100;

// A failed statement fails again when it is finalised, which would be reported in place of the cause.
const finalise = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined);

// Async calls only: the sync ones block the interface, and truncate results in a browser.
export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync('ledger.db');
  // Reuse spares each query its compiling and two turns of the interface's thread. The longest unused comes first.
  const idle = new Map<string, SQLiteStatement>();

  function take(sql: string) {
    const statement = idle.get(sql);
    idle.delete(sql);
    return statement ?? connection.prepareAsync(sql);
  }

  async function putBack(sql: string, statement: SQLiteStatement) {
    if (idle.has(sql)) return finalise(statement);
    idle.set(sql, statement);
    const [oldest = sql] = idle.keys();
    if (idle.size > STATEMENTS_KEPT) await finalise(await take(oldest));
  }

  return {
    exec: (sql) => connection.execAsync(sql),
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = await take(sql);
      try {
        const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
        await putBack(sql, statement);
        return rows;
      } catch (error) {
        await finalise(statement);
        throw error;
      }
    },
  };
}
