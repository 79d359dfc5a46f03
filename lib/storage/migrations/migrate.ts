import { Refusal } from '@/lib/domain/errors';
import type { Database } from '@/types/database';
import { inTransaction } from '../transaction';
import { LEDGER } from './first/ledger';
import { PEOPLE } from './first/people';
import { PHOTOS } from './first/photos';
import { RATES } from './first/rates';
import { SYNC } from './first/sync';
import { TOTALS } from './first/totals';
import { BUDGETS } from './second/budgets';
import { CASH } from './second/cash';
import { EXPENSES } from './second/expenses';
import { LISTS } from './second/lists';
import { TEAM } from './second/people';
import { SPLIT_TOTALS } from './second/splitTotals';
import { RESTORE } from './second/sync';
import { SIGNED_TOTALS } from './second/totals';

// A released migration never changes: add the next one, and a stored database under test/released.
export const MIGRATIONS = [
  [LEDGER, TOTALS, RATES, PEOPLE, PHOTOS, SYNC].join('\n'),
  [LISTS, RESTORE, EXPENSES, SIGNED_TOTALS, SPLIT_TOTALS, BUDGETS, TEAM, CASH].join('\n'),
];

// A new format gives the same records another fingerprint. Two devices that each held on to their old one would
// delete each other's snapshots for ever.
const FORGET_OWN_STATES = 'UPDATE heldStates SET version = NULL;';

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function migrate(database: Database): Promise<void> {
  const [stored] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const version = stored?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new Refusal('Your trips were saved by a newer version of this app. Update the app to open them.');
  }
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await inTransaction(database, () =>
      database.exec(`${sql}\n${FORGET_OWN_STATES}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}
