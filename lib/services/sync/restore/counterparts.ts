import { UNNAMED } from '@/lib/domain/lists';
import type { Wording } from '@/lib/domain/sync/portraits';
import { pace, pagesOf } from '@/lib/services/pace';
import { allEntries } from '@/lib/storage/queries/lists';
import { idsInScopes, kindsOf, livingId, stampedByIds } from '@/lib/storage/queries/syncRecords';
import { byKind, type Kind, type Stamped } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';
import type { Id } from '@/types/basics';
import { FUND, OUTSIDE } from '@/types/people';
import type { Trip } from '@/types/trip';
import type { Snapshot } from '../snapshot';

/** What this device has of a snapshot's subject. */
export interface Counterparts {
  stored: { [K in Kind]: Map<Id, Stamped<K>> };
  trip: Trip | undefined;
  hasTrips: boolean;
  /** Whether a new exchange could convert an entry here again. */
  hasForeignMoney: boolean;
}

export async function readCounterparts(repository: Repository, { subject }: Snapshot): Promise<Counterparts> {
  const scope = await repository.read((ledger) => livingId(ledger, 'trips', subject));
  const stored = byKind(() => new Map()) as Counterparts['stored'];
  async function readKind<K extends Kind>(kind: K) {
    for (const ids of pagesOf(await repository.read((ledger) => idsInScopes(ledger, kind, [scope])))) {
      const page = await repository.read((ledger) => stampedByIds(ledger, kind, ids));
      for (const record of page) stored[kind].set(record.id, record);
      await pace();
    }
  }
  for (const kind of kindsOf(subject)) await readKind(kind);
  return {
    stored,
    trip: stored.trips.get(scope),
    hasTrips: (await repository.read((ledger) => ledger.list('trips'))).length > 0,
    hasForeignMoney: [...stored.expenses.values(), ...stored.handovers.values()].some(
      ({ rateStatus }) => rateStatus !== 'same',
    ),
  };
}

/** The names of the lists' entries: this device's, and else the backup's. */
export async function readListNames(repository: Repository, snapshots: Snapshot[]): Promise<Map<Id, string>> {
  const here = await repository.read(async (ledger) => [
    ...(await allEntries(ledger, 'categories')),
    ...(await allEntries(ledger, 'paymentMethods')),
  ]);
  const there = snapshots.flatMap(({ records }) => [...records.categories, ...records.paymentMethods]);
  return new Map([...there, ...here].filter(({ name }) => name !== UNNAMED).map(({ id, name }) => [id, name]));
}

export function wordingOf({ records }: Snapshot, { stored, trip }: Counterparts, listNames: Map<Id, string>): Wording {
  const names = new Map<Id, string>([
    [FUND, 'the fund'],
    [OUTSIDE, 'outside the team'],
    ...[...records.people, ...stored.people.values()].map(({ id, name }) => [id, name] as const),
    ...[...records.expenses, ...stored.expenses.values()].map(({ id, item }) => [id, item] as const),
  ]);
  return {
    nameOf: (id) => names.get(id) ?? listNames.get(id) ?? UNNAMED,
    home: (trip ?? records.trips[0])?.homeCurrency ?? '',
  };
}
