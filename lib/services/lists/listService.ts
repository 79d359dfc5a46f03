import { NOT_REMOVED, OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { Refusal } from '@/lib/domain/errors';
import { foldText } from '@/lib/domain/text';
import type { Core } from '@/lib/services/core';
import { allEntries, budgetsOfCategory, countExpensesUsing } from '@/lib/storage/queries/lists';
import type { RecordOf } from '@/lib/storage/records';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Category, ListKind, PaymentMethod } from '@/types/lists';
import { passOnSome } from './heirs';

export type CategoryInput = Pick<Category, 'name' | 'icon' | 'color'>;
export type PaymentMethodInput = Pick<PaymentMethod, 'name' | 'aliases' | 'isCash' | 'foreignFee'>;

type Named = { id: Id; name: string; aliases?: string[] };

// A word that stood for two entries could not be understood by voice.
function refuseTakenWords(entry: Named, all: Named[]) {
  const wordsOf = ({ name, aliases = [] }: Named) => [name, ...aliases];
  for (const other of all.filter(({ id }) => id !== entry.id)) {
    const taken = new Set(wordsOf(other).map(foldText));
    const word = wordsOf(entry).find((each) => taken.has(foldText(each)));
    if (word) throw new Refusal(`“${word}” is already used by ${other.name}.`);
  }
}

/** The lists that every trip shares: categories and payment methods. */
export function createListService({ repository, newId }: Core) {
  /** An entry keeps its place in the list, and a new one goes last. */
  async function save(ledger: Writer, kind: ListKind, input: Omit<Named, 'id'>, editedId?: Id) {
    const [listed, all] = [await ledger.list(kind), await allEntries(ledger, kind)];
    const isListed = (id: Id) => listed.some((entry) => entry.id === id);
    // Made again, it is the one that was deleted, so that Food has its keywords and Cash its rate.
    const former = all.find(
      (each) => each.removedAs === 'deleted' && !isListed(each.id) && foldText(each.name) === foldText(input.name),
    );
    const id = editedId ?? former?.id ?? newId();
    refuseTakenWords({ ...input, id }, listed);
    const last = Math.max(-1, ...listed.map(({ sortOrder }) => sortOrder));
    const sortOrder = listed.find((entry) => entry.id === id)?.sortOrder ?? last + 1;
    const entry = { ...input, ...NOT_REMOVED, id, sortOrder } as RecordOf<ListKind>;
    await (editedId ? ledger.update(kind, [entry]) : ledger.put(kind, [entry]));
  }

  async function remove(kind: ListKind, id: Id, heirId: Id | null, alongside: (ledger: Writer) => Promise<void>) {
    await repository.write(async (ledger) => {
      await alongside(ledger);
      const heir = heirId !== null && heirId !== id && (await ledger.get(kind, heirId));
      if (!heir && (heirId !== null || (await countExpensesUsing(ledger, kind, id)) > 0)) {
        throw new Refusal('Choose where its expenses go.');
      }
      // An heir that was listed only because expenses use it is now chosen to stay.
      const staying = heir ? [{ id: heir.id, ...NOT_REMOVED }] : [];
      await ledger.update(kind, [...staying, { id, removedAs: 'deleted', heirId }]);
    });
    while (!(await repository.write(passOnSome)));
  }

  return {
    saveCategory: (input: CategoryInput, id?: Id) =>
      repository.write((ledger) => save(ledger, 'categories', input, id)),

    savePaymentMethod: (input: PaymentMethodInput, id?: Id) =>
      repository.write((ledger) => save(ledger, 'paymentMethods', input, id)),

    /** Swaps a category with the one before it (-1) or after it (1). */
    shiftCategory: (id: Id, step: -1 | 1) =>
      repository.write(async (ledger) => {
        const ids = (await ledger.list('categories')).map((category) => category.id);
        const from = ids.indexOf(id);
        if (from < 0 || !ids[from + step]) return;
        ids.splice(from + step, 0, ...ids.splice(from, 1));
        await ledger.update(
          'categories',
          ids.map((each, sortOrder) => ({ id: each, sortOrder })),
        );
      }),

    /** Its expenses and its words pass to `heirId`, which an unused one can do without. Its budgets go. */
    removeCategory: (id: Id, heirId: Id | null) =>
      remove('categories', id, heirId, async (ledger) => {
        if (id === OTHER_CATEGORY_ID) throw new Refusal('This category holds whatever fits no other, so it stays.');
        const budgets = await budgetsOfCategory(ledger, id);
        await ledger.update(
          'budgets',
          budgets.map((budget) => ({ id: budget.id, amount: null })),
        );
      }),

    /** Its expenses pass to `heirId` with the figures that they have. */
    removePaymentMethod: (id: Id, heirId: Id | null) =>
      remove('paymentMethods', id, heirId, async (ledger) => {
        if ((await ledger.list('paymentMethods')).length < 2) throw new Refusal('Keep at least one payment method.');
      }),
  };
}
