import { LIMITS } from '@/lib/constants/limits';
import { mergeRecord, numberNamesakes } from '@/lib/domain/sync/merge';
import { repeatedTicks } from '@/lib/domain/sync/ticks';
import { passOnSome, uniteNamesakes } from '@/lib/services/lists/heirs';
import { pace, PAGE_SIZE, pagesOf } from '@/lib/services/pace';
import { newTrip } from '@/lib/services/trips/tripService';
import { keepFormerLessons } from '@/lib/storage/queries/lessons';
import { dropFormerHomeFigures } from '@/lib/storage/queries/rates';
import {
  CHILD_KINDS,
  deletedAmong,
  expensesNaming,
  idsInScopes,
  kindsOf,
  livingId,
  stampedByIds,
} from '@/lib/storage/queries/syncRecords';
import { LISTS_SCOPE, tableOf, type Kind, type Stamped } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Trip } from '@/types/trip';
import { mendLinks, orphansAmong } from './links';
import type { Snapshot } from './snapshot';

/** Makes sure of the trip that takes what was added to `deleted` elsewhere. Having no stamps, it loses to any edit. */
async function recoverInto(ledger: Writer, id: Id, { startDate, homeCurrency }: Trip) {
  if (await ledger.get('trips', id)) return;
  const trip = newTrip(id, { name: 'Recovered', startDate, endDate: null, homeCurrency }, ledger.now);
  await ledger.store('trips', [{ ...trip, stamps: {} }]);
}

/** In the same transaction, so that no total ever adds up two home currencies. The rate service converts again. */
async function keepToOneHomeCurrency(ledger: Writer, kind: Kind, stored: object[], tripId: Id) {
  const homes = stored.flatMap((record) => ('homeCurrency' in record ? [record.homeCurrency] : []));
  if (homes.length === 0) return;
  const trip = await ledger.get('trips', tripId);
  if (kind === 'trips' || homes.some((home) => home !== trip?.homeCurrency))
    await dropFormerHomeFigures(ledger, tripId);
}

async function moveContents<K extends Kind>(ledger: Writer, kind: K, from: Trip, tripId: Id) {
  const records = await stampedByIds(ledger, kind, await idsInScopes(ledger, kind, [from.id]));
  if (records.length > 0) await recoverInto(ledger, tripId, from);
  await ledger.store(
    kind,
    records.map((record) => ({ ...record, tripId })),
  );
  await keepToOneHomeCurrency(ledger, kind, records, tripId);
}

/** The deleting device's own markers have taken all that it knew of, so what is left is new to it. */
async function rescueContents(ledger: Writer, trip: Trip, going: Id[]) {
  const tripId = await livingId(ledger, 'trips', trip.id, going);
  for (const kind of CHILD_KINDS) if (kind !== 'budgets') await moveContents(ledger, kind, trip, tripId);
}

/** One step towards deleting these records: a page of expenses let go of them, or else they go. True when done. */
async function applyDeletions(ledger: Writer, subject: string, kind: Kind, candidates: Id[]): Promise<boolean> {
  const known = await deletedAmong(ledger, kind, candidates);
  const ids = candidates.filter((id) => !known.has(id));
  if (ids.length === 0) return true;
  const tripId = await livingId(ledger, 'trips', subject);
  const going = { [kind]: ids };
  const linked = kind === 'people' ? await expensesNaming(ledger, tripId, ids, PAGE_SIZE) : [];
  await mendLinks(ledger, 'expenses', linked, going);
  if (linked.length === PAGE_SIZE) return false;

  if (kind === 'people') {
    await mendLinks(ledger, 'exchanges', await ledger.list('exchanges', tripId), going);
    await mendLinks(ledger, 'handovers', await ledger.list('handovers', tripId), going);
    await mendLinks(ledger, 'trips', await ledger.list('trips'), going);
  }
  const trip = kind === 'trips' && ids.includes(tripId) && (await ledger.get('trips', tripId));
  if (trip) await rescueContents(ledger, trip, ids);
  await ledger.bury(kind, ids, subject);
  return true;
}

async function mergePage<K extends Kind>(ledger: Writer, snapshot: Snapshot, kind: K, page: Stamped<K>[]) {
  const { subject } = snapshot;
  const deleted = await deletedAmong(
    ledger,
    kind,
    page.map(({ id }) => id),
  );
  const undeleted = page.filter(({ id }) => !deleted.has(id));
  if (undeleted.length === 0) return [];
  const tripId = await livingId(ledger, 'trips', subject);
  const orphans = await orphansAmong(ledger, kind, undeleted, tripId);
  await ledger.bury(kind, orphans, subject);

  const incoming = undeleted
    .filter(({ id }) => !orphans.includes(id))
    .map((record) => ('tripId' in record ? { ...record, tripId } : record));
  const stored = await stampedByIds(
    ledger,
    kind,
    incoming.map(({ id }) => id),
  );
  const storedById = new Map(stored.map((record) => [record.id, record]));
  const changed = incoming.flatMap((record) => {
    const local = storedById.get(record.id);
    const merged = local ? mergeRecord<Stamped<K>>(tableOf(kind).groups, local, record) : record;
    return merged === local ? [] : [merged];
  });
  const [trip] = snapshot.records.trips;
  if (trip && trip.id !== tripId && changed.length > 0) await recoverInto(ledger, tripId, trip);
  await ledger.store(kind, changed);
  await keepToOneHomeCurrency(ledger, kind, changed, tripId);
  return changed;
}

/**
 * A line of the plan that two devices marked as paid is one payment. But two people added as "Anna" both stay, since
 * only the user knows whether they are one.
 */
async function settleDoubles(ledger: Writer, subject: string) {
  const tripId = await livingId(ledger, 'trips', subject);
  await ledger.bury('handovers', repeatedTicks(await ledger.list('handovers', tripId)), subject);
  const people = await ledger.list('people', tripId);
  await ledger.update('people', numberNamesakes(people, LIMITS.personName), { background: true });
}

/**
 * Merges in many small transactions. Each leaves the ledger whole, so the user can save, or the app be killed,
 * between any two, and merging again finishes the job.
 */
export async function mergeSnapshot(
  repository: Pick<Repository, 'write'>,
  snapshot: Snapshot,
  onMerged?: (records: number) => void,
): Promise<void> {
  const { subject, records, deleted } = snapshot;
  const kinds = kindsOf(subject);

  async function applyAllDeletions() {
    for (const kind of [...kinds].reverse()) {
      for (const ids of pagesOf(deleted[kind])) {
        do await pace();
        while (!(await repository.write((ledger) => applyDeletions(ledger, subject, kind, ids))));
      }
    }
  }

  async function mergeKind<K extends Kind>(kind: K) {
    for (const page of pagesOf(records[kind])) {
      await repository.write(async (ledger) => mendLinks(ledger, kind, await mergePage(ledger, snapshot, kind, page)));
      onMerged?.(page.length);
      await pace();
    }
  }

  // Deletions go last, when the edits that led up to them leave little to mend. But a deleted trip has to go
  // before the trip that follows it comes.
  const isTripDeleted = deleted.trips.length > 0;
  if (isTripDeleted) await applyAllDeletions();
  // A trip names its people and they name it, so they come together.
  await repository.write(async (ledger) => {
    const trips = await mergePage(ledger, snapshot, 'trips', records.trips);
    await mergePage(ledger, snapshot, 'people', records.people);
    await mendLinks(ledger, 'trips', trips);
  });
  for (const kind of kinds) if (kind !== 'trips' && kind !== 'people') await mergeKind(kind);
  if (!isTripDeleted) await applyAllDeletions();
  await repository.write(async (ledger) => {
    await keepFormerLessons(ledger, snapshot.formerLessons);
    await (subject === LISTS_SCOPE ? uniteNamesakes(ledger) : settleDoubles(ledger, subject));
  });
  while (!(await repository.write(passOnSome))) await pace();
}
