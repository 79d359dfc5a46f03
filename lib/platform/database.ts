import { openDatabaseAsync } from 'expo-sqlite';
import type { Database } from '@/types/database';

// Async calls only: the sync ones block the interface, and truncate results in a browser.
export async function openDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync('ledger.db');
  return {
    exec: (sql) => connection.execAsync(sql),
    query: (sql, params = []) => connection.getAllAsync(sql, params),
  };
}
