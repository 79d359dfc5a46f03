import { sharingWithout } from '@/lib/domain/settlement/roster';
import { successorOf } from '@/lib/domain/sync/lineage';
import { LIST_FIELDS, LIST_KINDS } from '@/lib/storage/queries/lists';
import { livingId, storedAmong } from '@/lib/storage/queries/syncRecords';
import type { Kind, RecordOf } from '@/lib/storage/records';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Expense, Photo } from '@/types/expense';
import type { ListKind } from '@/types/lists';
import { FUND, OUTSIDE, type Handover, type Sharing } from '@/types/people';
import type { Exchange } from '@/types/rates';
import type { Budget, Trip } from '@/types/trip';
import { LAST_IN_ORDER, standInEntry } from './standIns';

// One device can point at what another has deleted. These mend such links as background writes, which lose to
// any user's edit. `going` names what is about to be deleted, and counts as gone already.

const BACKGROUND = { background: true };

/** A trip can arrive before the lists. The entries that it names get stand-ins, so that it need not wait. */
async function standInForUnknown(ledger: Writer, kind: ListKind, ids: Id[]) {
  const stored = await storedAmong(ledger, kind, ids);
  const unknown = [...new Set(ids)].filter((id) => !stored.has(id));
  await ledger.store(
    kind,
    unknown.map((id) => standInEntry(kind, id)),
  );
}

async function gonePeople(ledger: Writer, named: (Id | null)[], going: Id[]) {
  const ids = [...new Set(named)].filter((id): id is Id => id !== null && id !== FUND && id !== OUTSIDE);
  const stored = await storedAmong(ledger, 'people', ids);
  return ids.filter((id) => !stored.has(id) || going.includes(id));
}

type Going = Partial<Record<Kind, Id[]>>;

async function mendExpenses(ledger: Writer, expenses: Expense[], going: Going) {
  for (const kind of LIST_KINDS)
    await standInForUnknown(
      ledger,
      kind,
      expenses.map((each) => each[LIST_FIELDS[kind]]),
    );
  const namedIn = ({ payerId, shares }: Sharing) => [payerId, ...Object.keys(shares)];
  const people = await gonePeople(ledger, expenses.flatMap(namedIn), going.people ?? []);
  const patches = expenses.flatMap((expense) => {
    const left = people.filter((id) => namedIn(expense).includes(id));
    if (left.length === 0) return [];
    return [{ ...left.reduce<Sharing>((sharing, id) => sharingWithout(id, sharing), expense), id: expense.id }];
  });
  await ledger.update('expenses', patches, BACKGROUND);
}

/** Money that changed hands stays in the books, under "Removed person". Null when the one named is still there. */
async function standInForGone(ledger: Writer, tripId: Id, named: Id | null, going: Id[] = []) {
  const [gone] = await gonePeople(ledger, [named], going);
  if (!gone) return null;
  const id = await livingId(ledger, 'people', successorOf(gone), going);
  if (!(await ledger.get('people', id))) {
    // Without stamps, so that any edit replaces it, and all devices store the same.
    await ledger.store('people', [
      { id, tripId, name: 'Removed person', joinedOn: null, leftOn: null, sortOrder: LAST_IN_ORDER, stamps: {} },
    ]);
  }
  return id;
}

async function mendHandovers(ledger: Writer, handovers: Handover[], going: Going) {
  for (const handover of handovers) {
    for (const side of ['fromId', 'toId'] as const) {
      const id = await standInForGone(ledger, handover.tripId, handover[side], going.people);
      if (id) await ledger.update('handovers', [{ id: handover.id, [side]: id }], BACKGROUND);
    }
  }
}

async function mendExchanges(ledger: Writer, exchanges: Exchange[], going: Going) {
  for (const { id, tripId, ownerId: named = null } of exchanges) {
    const ownerId = await standInForGone(ledger, tripId, named, going.people);
    if (ownerId) await ledger.update('exchanges', [{ id, ownerId }], BACKGROUND);
  }
}

async function mendTrips(ledger: Writer, trips: Trip[], going: Going) {
  for (const { id, mePersonId, usualPayerId, usualPaymentMethodId: methodId } of trips) {
    const people = await gonePeople(ledger, [mePersonId, usualPayerId], going.people ?? []);
    if (methodId) await standInForUnknown(ledger, 'paymentMethods', [methodId]);
    const patch = {
      id,
      ...(mePersonId && people.includes(mePersonId) && { mePersonId: null }),
      ...(usualPayerId && people.includes(usualPayerId) && { usualPayerId: null }),
    };
    await ledger.update('trips', [patch], BACKGROUND);
  }
}

const MENDERS = { trips: mendTrips, exchanges: mendExchanges, handovers: mendHandovers, expenses: mendExpenses };

/** For records that are stored already. */
export async function mendLinks<K extends Kind>(ledger: Writer, kind: K, records: RecordOf<K>[], going: Going = {}) {
  if (kind in MENDERS && records.length > 0)
    await MENDERS[kind as keyof typeof MENDERS](ledger, records as never, going);
}

/** The ids of those that go with something deleted: a photo with its expense, a budget with its trip. */
export async function orphansAmong(ledger: Writer, kind: Kind, records: { id: Id }[], tripId: Id) {
  if (kind === 'photos') {
    const photos = records as Photo[];
    const stored = await storedAmong(
      ledger,
      'expenses',
      photos.map(({ expenseId }) => expenseId),
    );
    return photos.filter(({ expenseId }) => !stored.has(expenseId)).map(({ id }) => id);
  }
  if (kind !== 'budgets') return [];
  const budgets = records as Budget[];
  await standInForUnknown(
    ledger,
    'categories',
    budgets.flatMap(({ categoryId }) => categoryId ?? []),
  );
  return budgets.filter((budget) => budget.tripId !== tripId).map(({ id }) => id);
}
