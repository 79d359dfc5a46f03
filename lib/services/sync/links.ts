import { CASH_METHOD_ID, OTHER_CATEGORY_ID, SEEDED_CATEGORIES } from '@/lib/constants/seeds';
import { sharingWithout } from '@/lib/domain/settlement/roster';
import { successorOf } from '@/lib/domain/sync/lineage';
import { deletedAmong, livingId, storedAmong } from '@/lib/storage/queries/syncRecords';
import type { Kind, RecordOf } from '@/lib/storage/records';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Expense, Photo } from '@/types/expense';
import { FUND, OUTSIDE, type Handover, type Sharing } from '@/types/people';
import type { Budget, Trip } from '@/types/trip';

// One device can point at what another has deleted. These mend such links as background writes, which lose to
// any user's edit. `going` names what is about to be deleted, and counts as gone already.

const BACKGROUND = { background: true };
const LAST = 1_000_000;

/** Stored without stamps, so that the real record or any edit replaces it, and all devices store the same. */
const standIn = <K extends Kind>(ledger: Writer, kind: K, records: RecordOf<K>[]) =>
  ledger.store(
    kind,
    records.map((record) => ({ ...record, stamps: {} })),
  );

const storeMethods = (ledger: Writer, ids: Id[]) =>
  standIn(
    ledger,
    'paymentMethods',
    ids.map((id) => ({ id, name: 'Unnamed', aliases: [], sortOrder: LAST })),
  );

const storeCategories = (ledger: Writer, ids: Id[]) =>
  standIn(
    ledger,
    'categories',
    SEEDED_CATEGORIES.filter(({ id }) => id === OTHER_CATEGORY_ID).flatMap((other) =>
      ids.map((id) => ({ ...other, id, name: 'Unnamed', sortOrder: LAST })),
    ),
  );

/** A trip can arrive before the lists. Entries that are merely unknown get stand-ins, so that it need not wait. */
async function goneFromList(ledger: Writer, kind: 'categories' | 'paymentMethods', ids: Id[], going: Id[]) {
  const stored = await storedAmong(ledger, kind, ids);
  const absent = [...new Set(ids)].filter((id) => !stored.has(id));
  if (absent.length === 0) return new Set(going);
  const deleted = await deletedAmong(ledger, kind, absent);
  const unknown = absent.filter((id) => !deleted.has(id));
  await (kind === 'categories' ? storeCategories : storeMethods)(ledger, unknown);
  return new Set([...deleted, ...going]);
}

/** Cash is the last choice, since it can change an expense's rate. Two devices can delete every method between them. */
export async function spareMethodId(ledger: Writer, going: Id[]): Promise<Id> {
  const left = (await ledger.list('paymentMethods')).map(({ id }) => id).filter((id) => !going.includes(id));
  const spare = left.find((id) => id !== CASH_METHOD_ID) ?? left[0];
  if (spare) return spare;
  const id = await livingId(ledger, 'paymentMethods', 'unnamed', going);
  await storeMethods(ledger, [id]);
  return id;
}

async function gonePeople(ledger: Writer, named: (Id | null)[], going: Id[]) {
  const ids = [...new Set(named)].filter((id): id is Id => id !== null && id !== FUND && id !== OUTSIDE);
  const stored = await storedAmong(ledger, 'people', ids);
  return ids.filter((id) => !stored.has(id) || going.includes(id));
}

type Going = Partial<Record<Kind, Id[]>>;

async function mendExpenses(ledger: Writer, expenses: Expense[], going: Going) {
  const all = (field: 'categoryId' | 'paymentMethodId') => expenses.map((expense) => expense[field]);
  const namedIn = ({ payerId, shares }: Sharing) => [payerId, ...Object.keys(shares)];
  const categories = await goneFromList(ledger, 'categories', all('categoryId'), going.categories ?? []);
  const methods = await goneFromList(ledger, 'paymentMethods', all('paymentMethodId'), going.paymentMethods ?? []);
  const people = await gonePeople(ledger, expenses.flatMap(namedIn), going.people ?? []);
  const spare = methods.size > 0 && (await spareMethodId(ledger, [...methods]));
  const patches = expenses.flatMap((expense) => {
    const left = people.filter((id) => namedIn(expense).includes(id));
    const patch = {
      ...(categories.has(expense.categoryId) && { categoryId: OTHER_CATEGORY_ID }),
      ...(spare && methods.has(expense.paymentMethodId) && { paymentMethodId: spare }),
      ...(left.length > 0 && left.reduce<Sharing>((sharing, id) => sharingWithout(id, sharing), expense)),
    };
    return Object.keys(patch).length > 0 ? [{ ...patch, id: expense.id }] : [];
  });
  await ledger.update('expenses', patches, BACKGROUND);
}

/** Money that changed hands stays in the books, under "Removed person". */
async function mendHandovers(ledger: Writer, handovers: Handover[], { people: going = [] }: Going) {
  for (const handover of handovers) {
    for (const side of ['fromId', 'toId'] as const) {
      const [gone] = await gonePeople(ledger, [handover[side]], going);
      if (!gone) continue;
      const id = await livingId(ledger, 'people', successorOf(gone), going);
      if (!(await ledger.get('people', id))) {
        const { tripId } = handover;
        await standIn(ledger, 'people', [
          { id, tripId, name: 'Removed person', joinedOn: null, leftOn: null, sortOrder: LAST },
        ]);
      }
      await ledger.update('handovers', [{ id: handover.id, [side]: id }], BACKGROUND);
    }
  }
}

async function mendTrips(ledger: Writer, trips: Trip[], going: Going) {
  for (const { id, mePersonId, usualPayerId, usualPaymentMethodId: methodId } of trips) {
    const people = await gonePeople(ledger, [mePersonId, usualPayerId], going.people ?? []);
    const methods = await goneFromList(
      ledger,
      'paymentMethods',
      methodId ? [methodId] : [],
      going.paymentMethods ?? [],
    );
    const patch = {
      id,
      ...(mePersonId && people.includes(mePersonId) && { mePersonId: null }),
      ...(usualPayerId && people.includes(usualPayerId) && { usualPayerId: null }),
      ...(methodId && methods.has(methodId) && { usualPaymentMethodId: null }),
    };
    await ledger.update('trips', [patch], BACKGROUND);
  }
}

const MENDERS = { trips: mendTrips, handovers: mendHandovers, expenses: mendExpenses };

/** For records that are stored already. */
export async function mendLinks<K extends Kind>(ledger: Writer, kind: K, records: RecordOf<K>[], going: Going = {}) {
  if (kind in MENDERS && records.length > 0)
    await MENDERS[kind as keyof typeof MENDERS](ledger, records as never, going);
}

/** The ids of those that go with something deleted: a photo with its expense, a budget with its trip or category. */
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
  const gone = await goneFromList(
    ledger,
    'categories',
    budgets.map(({ categoryId }) => categoryId),
    [],
  );
  return budgets.filter((budget) => budget.tripId !== tripId || gone.has(budget.categoryId)).map(({ id }) => id);
}
