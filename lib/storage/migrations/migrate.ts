import { Refusal } from '@/lib/domain/errors';
import type { Database } from '@/types/database';
import { inTransaction } from '../transaction';
import { LEDGER } from './first/ledger';
import { PEOPLE } from './first/people';
import { PHOTOS } from './first/photos';
import { RATES } from './first/rates';
import { SYNC } from './first/sync';
import { TOTALS } from './first/totals';

// A released migration never changes: add the next one, and a stored database under test/databases.
const MIGRATIONS = [[LEDGER, TOTALS, RATES, PEOPLE, PHOTOS, SYNC].join('\n')];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function migrate(database: Database): Promise<void> {
  const [stored] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new Refusal('Your trips were saved by a newer version of this app. Update the app to open them.');
  }
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(database, () => database.exec(`${sql}\nPRAGMA user_version = ${index + 1};`));
  }
}
