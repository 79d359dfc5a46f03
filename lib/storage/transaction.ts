import type { Database } from '@/types/database';

export async function inTransaction<Result>(database: Database, work: () => Promise<Result>): Promise<Result> {
  await database.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await database.exec('COMMIT');
    return result;
  } catch (error) {
    // After some failures, such as a full disk, SQLite has rolled back already and would hide the cause.
    await database.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
