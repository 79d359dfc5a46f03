import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { Refusal } from '@/lib/domain/errors';
import { foldText } from '@/lib/domain/text';
import { expenseIdsUsing, itemsOfCategory, type ListField } from '@/lib/storage/queries/lists';
import { writeInChunks } from '@/lib/storage/repository';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Category, PaymentMethod } from '@/types/lists';
import type { Core } from './core';

export type CategoryInput = Pick<Category, 'name' | 'icon' | 'color'>;
export type PaymentMethodInput = Pick<PaymentMethod, 'name' | 'aliases'>;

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

/** An entry keeps its place in the list, and a new one goes last. */
function placed<Input extends Omit<Named, 'id'>>(input: Input, id: Id, all: (Named & { sortOrder: number })[]) {
  refuseTakenWords({ ...input, id }, all);
  const last = Math.max(-1, ...all.map(({ sortOrder }) => sortOrder));
  return { ...input, id, sortOrder: all.find((entry) => entry.id === id)?.sortOrder ?? last + 1 };
}

/** The lists that every trip shares: categories and payment methods. */
export function createListService({ repository, newId }: Core) {
  async function moveExpenses(field: ListField, id: Id, heirId: Id, finish: (ledger: Writer) => Promise<void>) {
    const move = (ledger: Writer, ids: Id[]) =>
      ledger.update(
        'expenses',
        ids.map((each) => ({ id: each, [field]: heirId })),
      );
    await writeInChunks(repository, await repository.read((ledger) => expenseIdsUsing(ledger, field, id)), move);
    await repository.write(async (ledger) => {
      // Any that were logged meanwhile.
      await move(ledger, await expenseIdsUsing(ledger, field, id));
      await finish(ledger);
    });
  }

  return {
    saveCategory: (input: CategoryInput, id?: Id) =>
      repository.write(async (ledger) => {
        const entry = placed(input, id ?? newId(), await ledger.list('categories'));
        await (id ? ledger.update('categories', [entry]) : ledger.put('categories', [entry]));
      }),

    savePaymentMethod: (input: PaymentMethodInput, id?: Id) =>
      repository.write(async (ledger) => {
        const entry = placed(input, id ?? newId(), await ledger.list('paymentMethods'));
        await (id ? ledger.update('paymentMethods', [entry]) : ledger.put('paymentMethods', [entry]));
      }),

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

    /** Its expenses, and the items remembered under it, pass to `heirId`. Its budgets go. */
    async removeCategory(id: Id, heirId: Id) {
      if (id === OTHER_CATEGORY_ID) throw new Refusal('This category holds whatever fits no other, so it stays.');
      await moveExpenses('categoryId', id, heirId, async (ledger) => {
        const items = await itemsOfCategory(ledger, id);
        await ledger.update(
          'itemCategories',
          items.map((item) => ({ ...item, categoryId: heirId })),
        );
        await ledger.remove('categories', [id]);
      });
    },

    removePaymentMethod: (id: Id, heirId: Id) =>
      moveExpenses('paymentMethodId', id, heirId, async (ledger) => {
        if ((await ledger.list('paymentMethods')).length < 2) throw new Refusal('Keep at least one payment method.');
        const trips = (await ledger.list('trips')).filter((trip) => trip.usualPaymentMethodId === id);
        await ledger.update(
          'trips',
          trips.map((trip) => ({ id: trip.id, usualPaymentMethodId: null })),
        );
        await ledger.remove('paymentMethods', [id]);
      }),
  };
}
