import { UNNAMED } from '@/lib/domain/lists';
import { describeCounts } from '@/lib/domain/sync/describe';
import { describeDifference, differencesOf, onlyLacksRate, type Difference } from '@/lib/domain/sync/differences';
import { originOf } from '@/lib/domain/sync/lineage';
import { mergeRecord } from '@/lib/domain/sync/merge';
import { portraitOf, type Wording } from '@/lib/domain/sync/portraits';
import { repeatedTicks } from '@/lib/domain/sync/ticks';
import { pace } from '@/lib/services/pace';
import { kindsOf } from '@/lib/storage/queries/syncRecords';
import { byKind, tableOf, type Kind, type Stamped } from '@/lib/storage/records';
import type { Id } from '@/types/basics';
import type { RestoreChoice } from '@/types/sync';
import type { Snapshot } from '../snapshot';
import { RETURNING_KINDS } from './copies';
import type { Counterparts } from './counterparts';
import { isFrozenBy, isReconversion, reconversionChoice, reconversionKey } from './rateChanges';

/** A record is taken outright (true), or if the choice with this key is picked. */
export type Condition = true | string;

/** What restoring a snapshot can do. A record or a marker that has no condition is never taken. */
export interface Plan {
  choices: RestoreChoice[];
  records: Map<Stamped<Kind>, Condition>;
  markers: { kind: Kind; id: Id; condition: Condition }[];
}

interface Comparison extends Counterparts {
  snapshot: Snapshot;
  /** The ids under which records that were deleted here would come back. */
  returning: Set<Id>;
  /** Those that were deleted here and cannot come back. */
  gone: Set<Id>;
  words: Wording;
}

const parentOf = (record: Stamped<Kind>) => ('expenseId' in record ? record.expenseId : null);

/** A stand-in, or a seeded entry on a device that has no trips yet. */
const isNobodysWork = (record: Stamped<Kind>, hasTrips: boolean) =>
  'removedAs' in record &&
  !record.stamps.name &&
  (record.name === UNNAMED || (!hasTrips && Object.keys(record.stamps).length === 0));

function photoCounts(photos: Stamped<'photos'>[]) {
  const counts = new Map<Id, number>();
  for (const { expenseId } of photos) counts.set(expenseId, (counts.get(expenseId) ?? 0) + 1);
  return counts;
}

/** Whatever is new is added. Whatever would bring back, overwrite or delete something becomes a choice. */
export async function planSnapshot(comparison: Comparison): Promise<Plan> {
  const { snapshot, returning, stored, trip, words } = comparison;
  const plan: Plan = { choices: [], records: new Map(), markers: [] };
  const photosHere = photoCounts([...stored.photos.values()]);
  const photosThere = photoCounts(snapshot.records.photos);
  // A trip's or an expense's choice covers all that is in it.
  const [addedWith, deletedWith] = [new Map<Id | null, string>(), new Map<Id | null, string>()];
  let [tripAddedWith, tripDeletedWith]: (string | undefined)[] = [];
  const reconverted: Difference[] = [];
  // A payment that both devices marked is kept once by the merge itself, which is no deletion to ask about.
  const newPayments = snapshot.records.handovers.filter(({ id }) => !stored.handovers.has(id) && !returning.has(id));
  const repeats = new Set(repeatedTicks([...stored.handovers.values(), ...newPayments]));

  function offer(action: RestoreChoice['action'], kind: Kind, record: Stamped<Kind>, lines: string[]): string {
    const { title, summary } = portraitOf(kind, record, words);
    const key = `${action} ${kind} ${record.id}`;
    const whereabouts = [kind !== 'trips' && trip?.name, summary].filter(Boolean).join(' · ');
    const detail = [whereabouts, ...lines].filter(Boolean).join('\n');
    plan.choices.push({ key, recordId: record.id, action, title, detail });
    return key;
  }

  const holding = (counts: Parameters<typeof describeCounts>[0]) =>
    describeCounts(counts) && `With ${describeCounts(counts)}`;

  function planDeletion(kind: Kind, here: Stamped<Kind>, isBack: boolean): string {
    const covering = tripDeletedWith ?? deletedWith.get(parentOf(here));
    if (covering) return covering;
    const marked = (each: Kind) => snapshot.deleted[each].filter((id) => stored[each].has(id)).length;
    const counts =
      kind === 'trips'
        ? { expenses: marked('expenses'), photos: marked('photos') }
        : { photos: photosHere.get(here.id) };
    const key = isBack
      ? offer('change', kind, here, ['Replaced by the file’s copy, which was deleted and brought back'])
      : offer('delete', kind, here, [holding(counts)]);
    if (kind === 'trips') tripDeletedWith = key;
    else deletedWith.set(here.id, key);
    return key;
  }

  function planAddition(kind: Kind, record: Stamped<Kind>, replacing: string | undefined): Condition {
    const covering = tripAddedWith ?? addedWith.get(parentOf(record)) ?? replacing;
    if (covering) return covering;
    if (returning.has(record.id)) {
      const { expenses, photos } = snapshot.records;
      const counts =
        kind === 'trips'
          ? { expenses: expenses.length, photos: photos.length }
          : { photos: photosThere.get(record.id) };
      const key = offer('bringBack', kind, record, [holding(counts)]);
      if (kind === 'trips') tripAddedWith = key;
      return key;
    }
    return kind === 'exchanges' && comparison.hasForeignMoney ? offer('add', kind, record, []) : true;
  }

  function planChange(kind: Kind, here: Stamped<Kind>, there: Stamped<Kind>): Condition | undefined {
    const merged = mergeRecord<Stamped<Kind>>(tableOf(kind).groups, here, there);
    if (merged === here) return undefined;
    if (isNobodysWork(here, comparison.hasTrips)) return true;
    const before = portraitOf(kind, here, words);
    const differences = differencesOf(before, portraitOf(kind, merged, words));
    // A rate that was frozen there looks the same today, and would otherwise move here tomorrow.
    if (differences.length === 0) return isFrozenBy(here, merged) || undefined;
    if (onlyLacksRate(here, differences)) return true;
    if (onlyLacksRate(merged, differences)) return undefined;
    if (trip && isReconversion([here, merged], differences)) {
      reconverted.push(...differences.map((difference) => ({ ...difference, label: before.title })));
      return reconversionKey(trip);
    }
    const isDeletion =
      'removedAs' in merged && 'removedAs' in here && merged.removedAs === 'deleted' && !here.removedAs;
    return offer(isDeletion ? 'delete' : 'change', kind, here, differences.map(describeDifference));
  }

  for (const kind of kindsOf(snapshot.subject)) {
    const records: Stamped<Kind>[] = snapshot.records[kind];
    const origins = new Set(records.map(({ id }) => originOf(id)));
    // What was deleted and brought back where the backup was made must not be here twice.
    const replacing = new Map<Id, string>();
    for (const id of snapshot.deleted[kind]) {
      const here = stored[kind].get(id);
      const isFollowed = origins.has(originOf(id));
      const isBack = isFollowed && RETURNING_KINDS.includes(kind);
      // Any other marker is left out, since sync would carry it to a device that has the record.
      if ((!here && !isFollowed) || repeats.has(id)) continue;
      const condition = here
        ? planDeletion(kind, here, isBack)
        : kind === 'trips' && tripDeletedWith
          ? tripDeletedWith
          : true;
      if (condition !== true && (isBack || kind === 'trips')) replacing.set(originOf(id), condition);
      plan.markers.push({ kind, id, condition });
    }
    for (const record of records) {
      if (comparison.gone.has(record.id)) continue;
      const here = stored[kind].get(record.id);
      const condition = here
        ? planChange(kind, here, record)
        : planAddition(kind, record, replacing.get(originOf(record.id)));
      if (condition) plan.records.set(record, condition);
      if (kind === 'expenses' && !here && typeof condition === 'string') addedWith.set(record.id, condition);
      await pace();
    }
  }
  if (trip && reconverted.length > 0) plan.choices.push(reconversionChoice(trip, reconverted));
  return plan;
}

export const isMet = (condition: Condition | undefined, picked: Set<string>): boolean =>
  condition === true || (condition !== undefined && picked.has(condition));

/** The part of the snapshot to merge. */
export function narrowed(snapshot: Snapshot, plan: Plan, picked: Set<string>): Snapshot {
  const markers = plan.markers.filter(({ condition }) => isMet(condition, picked));

  return {
    ...snapshot,
    records: byKind((kind) => snapshot.records[kind].filter((record) => isMet(plan.records.get(record), picked))),
    deleted: byKind((kind) => markers.filter((marker) => marker.kind === kind).map(({ id }) => id)),
  } as Snapshot;
}
