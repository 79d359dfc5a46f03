import { openDatabaseAsync } from 'expo-sqlite';
import type { Database, SqlValue } from '@/types/database';

// Async calls only: the sync ones block the interface, and truncate results in a browser.
export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync('ledger.db');
  return {
    exec: (sql) => connection.execAsync(sql),
    // A failed statement fails again when it is finalised, and `getAllAsync` would report that in place of the cause.
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = await connection.prepareAsync(sql);
      try {
        const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
        await statement.finalizeAsync();
        return rows;
      } catch (error) {
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
