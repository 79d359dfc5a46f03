import type { Id } from '@/types/basics';
import type { Entry } from '@/types/entry';
import { IN_LIST, type Reader } from '../reader';
import type { Writer } from '../writer';

// These are no kind of record: a question is answered on the device that asked it. They go with their trip.

export const WAITING_ENTRIES = 'waitingEntries';

/** Oldest first. */
export async function storedEntries(ledger: Reader): Promise<Entry[]> {
  const rows = await ledger.select<{ entry: string }>('SELECT entry FROM waitingEntries ORDER BY rowid');
  return rows.map(({ entry }) => JSON.parse(entry) as Entry);
}

export const storeEntry = (ledger: Writer, entry: Entry): Promise<void> =>
  ledger.execute(
    WAITING_ENTRIES,
    `INSERT INTO waitingEntries SELECT ?, id, ? FROM trips WHERE id = ?
     ON CONFLICT DO UPDATE SET entry = excluded.entry`,
    [entry.id, JSON.stringify(entry), entry.tripId],
  );

export const removeEntries = (ledger: Writer, ids: Id[]): Promise<void> =>
  ledger.execute(WAITING_ENTRIES, `DELETE FROM waitingEntries WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
