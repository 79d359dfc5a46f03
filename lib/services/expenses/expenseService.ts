import { Refusal } from '@/lib/domain/errors';
import { describeExcess, isRefund, PLAIN_EXPENSE } from '@/lib/domain/expenses/refunds';
import { decimalsProblem } from '@/lib/domain/money/readAmount';
import { isRepriced } from '@/lib/domain/rates/conversion';
import type { Core } from '@/lib/services/core';
import { movePhotosWith } from '@/lib/services/places/photoPlaces';
import { priceEntry } from '@/lib/services/rates/pricing';
import type { BulkOutcome } from '@/lib/services/sharing/sharingService';
import { refundedExpense } from '@/lib/storage/queries/refunds';
import { expensesById } from '@/lib/storage/queries/sharing';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Reader } from '@/lib/storage/reader';
import { writeInChunks } from '@/lib/storage/repository';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Expense, ExpenseChanges, ExpenseInput } from '@/types/expense';
import { FUND } from '@/types/people';
import type { GivenRate } from '@/types/rates';

export interface AddOptions {
  /** Given by an entry that may be submitted twice, which then makes one expense. */
  id?: Id;
  /** The sentence, for an expense that was spoken or typed as one. */
  transcript?: string;
  /** The user picked the category, so it is remembered for this item. */
  isCategoryChosen?: boolean;
  ownRate?: GivenRate | null;
  /** Further writes that stand or fall with the expense. */
  alongside?: (ledger: Writer) => Promise<void>;
}

async function checkCategory(ledger: Reader, id: Id) {
  if (!(await ledger.get('categories', id))) throw new Refusal('That category has been deleted.');
}

// What an open form or question refers to can be deleted meanwhile, here or by sync.
async function checkInput(ledger: Reader, tripId: Id, input: ExpenseInput) {
  const problem = decimalsProblem(input.amount, input.currency);
  if (problem) throw new Refusal(problem);
  await checkCategory(ledger, input.categoryId);
  if (!(await ledger.get('paymentMethods', input.paymentMethodId))) {
    throw new Refusal('That payment method has been deleted.');
  }
  const named = Object.keys(input.shares).concat(input.payerId === null || input.payerId === FUND ? [] : input.payerId);
  if (named.length === 0) return;
  const people = new Set((await ledger.list('people', tripId)).map(({ id }) => id));
  if (!named.every((id) => people.has(id))) throw new Refusal('Someone on this expense is no longer on the trip.');
}

export function createExpenseService({ repository, newId }: Core) {
  const listeners = new Set<(expense: Expense) => void>();

  async function add(tripId: Id, input: ExpenseInput, options: AddOptions = {}): Promise<Expense> {
    const { id = newId(), transcript = null } = options;
    const expense = await repository.write(async (ledger) => {
      const already = await ledger.get('expenses', id);
      if (already) return already;
      const trip = await requireTrip(ledger, tripId);
      await checkInput(ledger, tripId, input);
      const added: Expense = {
        ...PLAIN_EXPENSE,
        ...input,
        ...(await priceEntry(ledger, { trip, entry: input, ownRate: options.ownRate })),
        id,
        tripId,
        source: transcript === null ? 'manual' : 'voice',
        transcript,
        categoryChosenAt: options.isCategoryChosen ? ledger.now : null,
        createdAt: ledger.now,
        updatedAt: ledger.now,
      };
      await ledger.put('expenses', [added]);
      await options.alongside?.(ledger);
      return added;
    });
    listeners.forEach((listener) => listener(expense));
    return expense;
  }

  /** Takes only what changed, so that a rate or position that arrived meanwhile is kept. */
  const edit = (id: Id, { ownRate, ...changes }: ExpenseChanges): Promise<void> =>
    repository.write(async (ledger) => {
      const previous = await ledger.get('expenses', id);
      if (!previous) throw new Refusal('This expense has been deleted.');
      const entry = { ...previous, ...changes };
      const trip = await requireTrip(ledger, previous.tripId);
      await checkInput(ledger, trip.id, entry);
      const isPricedAgain = ownRate !== undefined || isRepriced(entry, previous);
      const conversion = isPricedAgain && (await priceEntry(ledger, { trip, entry, previous, ownRate }));
      const lesson = entry.categoryId !== previous.categoryId && { categoryChosenAt: ledger.now };
      await ledger.update('expenses', [{ ...changes, ...conversion, ...lesson, id }]);
      await movePhotosWith(ledger, previous, entry);
    });

  /** What to ask before `input` is saved under `id`, if an expense would then have more refunded than was paid. */
  const excessIfSaved = (tripId: Id, id: Id, input: ExpenseInput, ownRate: GivenRate | null = null) =>
    repository.read(async (ledger) => {
      const linked = await refundedExpense(ledger, input.refundOf ?? id);
      if (!linked || (!isRefund(input) && linked.refunds.length === 0)) return null;
      const previous = (await ledger.get('expenses', id)) ?? undefined;
      if (previous?.amount === input.amount && previous.currency === input.currency) return null;
      const trip = await requireTrip(ledger, tripId);
      const entry = { ...input, ...(await priceEntry(ledger, { trip, entry: input, previous, ownRate })) };
      if (!isRefund(input)) return describeExcess(entry, linked.refunds);
      return describeExcess(linked.expense, [...linked.refunds.filter((other) => other.id !== id), entry]);
    });

  async function setCategory(tripId: Id, ids: Id[], categoryId: Id): Promise<BulkOutcome> {
    const former = new Map<Id, Pick<Expense, 'id' | 'categoryId' | 'categoryChosenAt'>>();
    await writeInChunks(repository, ids, async (ledger, chunk) => {
      await checkCategory(ledger, categoryId);
      const found = await expensesById(ledger, tripId, chunk);
      await ledger.update(
        'expenses',
        found.map(({ id }) => ({ id, categoryId, categoryChosenAt: ledger.now })),
      );
      for (const { id, categoryId: was, categoryChosenAt } of found)
        former.set(id, { id, categoryId: was, categoryChosenAt });
    });
    // Leaves alone what was changed again since, and what had a category that is now deleted.
    const undo = () =>
      writeInChunks(repository, ids, async (ledger, chunk) => {
        const known = new Set((await ledger.list('categories')).map(({ id }) => id));
        const patches = (await expensesById(ledger, tripId, chunk))
          .flatMap((expense) => (expense.categoryId === categoryId && former.get(expense.id)) || [])
          .filter((patch) => known.has(patch.categoryId));
        await ledger.update('expenses', patches);
      });
    return { count: former.size, undo };
  }

  /** One transaction, so that a failure deletes none. Their photos go with them. */
  const removeMany = (ids: Id[]) => repository.write((ledger) => ledger.remove('expenses', ids));

  return {
    excessIfSaved,
    add,
    edit,
    setCategory,
    remove: (id: Id) => removeMany([id]),
    removeMany,
    /** For what follows a save and must never delay it. Returns the way to stop. */
    onAdded(listener: (expense: Expense) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export type ExpenseService = ReturnType<typeof createExpenseService>;
