import { budgetIdOf } from '@/lib/domain/budgets/budget';
import { BadFile } from '@/lib/domain/sync/faults';
import { localSuffix, sharedTripId, uncopied } from '@/lib/domain/sync/lineage';
import { lessonsIn } from '@/lib/storage/queries/sharedTrip';
import { CHILD_KINDS, deletedInScopes, idsInScopes, stampedByIds } from '@/lib/storage/queries/syncRecords';
import type { Reader } from '@/lib/storage/reader';
import { LISTS_SCOPE, type Stamped } from '@/lib/storage/records';
import type { Id } from '@/types/basics';
import type { ListKind } from '@/types/lists';
import { edited, renaming, stemOf } from '../editions';
import type { Snapshot } from '../snapshot';
import { impersonal } from './personal';
import { receiveEntries } from './receiveLists';

/** A trip that was deleted and brought back here has other ids than in the file. */
async function underLocalIds(ledger: Reader, snapshot: Snapshot, tripId: Id): Promise<Snapshot> {
  if (tripId === snapshot.subject) return snapshot;
  const ids = [(await ledger.list('photos', tripId)).map(({ fileName }) => stemOf(fileName))];
  for (const kind of CHILD_KINDS)
    ids.push(await idsInScopes(ledger, kind, [tripId]), await deletedInScopes(ledger, kind, [tripId]));
  const localIds = new Map(ids.flat().map((id) => [uncopied(id), id])).set(snapshot.subject, tripId);
  return edited(
    snapshot,
    renaming(snapshot.subject, (id) => localIds.get(id) ?? id + localSuffix(tripId)),
  );
}

/** A cleared budget matters only where there is one to clear, since its category is not in the file. */
function localBudgets(budgets: Stamped<'budgets'>[], idsHere: Id[], localId: (id: Id) => Id) {
  const byId = new Map<Id, Stamped<'budgets'>>();
  for (const budget of budgets) {
    const categoryId = budget.categoryId && localId(budget.categoryId);
    const id = categoryId && categoryId !== budget.categoryId ? budgetIdOf(budget.tripId, categoryId) : budget.id;
    if (budget.amount !== null || (idsHere.includes(id) && !byId.has(id))) byId.set(id, { ...budget, id, categoryId });
  }
  return [...byId.values()];
}

/** The two snapshots of a shared file in this phone's terms, with all that is the user's own left as it is here. */
export async function receiveSharedTrip(ledger: Reader, snapshots: Snapshot[]): Promise<Snapshot[]> {
  const [lists, shared, ...others] = snapshots.map((snapshot) => ({
    ...edited(snapshot, { records: (kind, records) => records.map((record) => impersonal(kind, record)) }),
    formerLessons: [],
  }));
  const isOneTrip = shared && shared.records.trips[0]?.id === shared.subject && shared.deleted.trips.length === 0;
  if (lists?.subject !== LISTS_SCOPE || !isOneTrip || others.length > 0) throw new BadFile('damaged');

  const kin = (await ledger.list('trips')).map(({ id }) => id).filter((id) => sharedTripId(id) === shared.subject);
  const tripId = kin.includes(shared.subject) ? shared.subject : (kin.at(-1) ?? shared.subject);
  const trip = await underLocalIds(ledger, shared, tripId);

  const receive = async (kind: ListKind) =>
    receiveEntries(
      lists.records[kind],
      await stampedByIds(ledger, kind, await idsInScopes(ledger, kind, [LISTS_SCOPE])),
      kin.length === 0,
    );
  const [categories, methods] = [await receive('categories'), await receive('paymentMethods')];
  const lessons = new Map((await lessonsIn(ledger, tripId)).map((lesson) => [lesson.id, lesson]));
  const expenses = trip.records.expenses.map((expense) => {
    const [categoryId, lesson] = [categories.localId(expense.categoryId), lessons.get(expense.id)];
    const paymentMethodId = methods.localId(expense.paymentMethodId);
    return { ...expense, categoryId, paymentMethodId, ...(lesson?.categoryId === categoryId && lesson) };
  });
  const budgets = localBudgets(
    trip.records.budgets,
    await idsInScopes(ledger, 'budgets', [tripId]),
    categories.localId,
  );
  return [
    {
      ...lists,
      records: { ...lists.records, categories: categories.records, paymentMethods: methods.records },
    } as Snapshot,
    { ...trip, records: { ...trip.records, budgets, expenses } },
  ];
}
