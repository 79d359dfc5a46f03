import { answersForHere } from '@/lib/domain/entry/defaultCurrency';
import { expenseIdOf, expensesOf, habitsOf } from '@/lib/domain/entry/expenses';
import { isAskedNext, openQuestions } from '@/lib/domain/entry/answers';
import { Refusal } from '@/lib/domain/errors';
import type { Id } from '@/types/basics';
import type { Entry } from '@/types/entry';
import type { Expense } from '@/types/expense';
import type { TripContext } from './context';
import type { Parts } from './parts';
import { createTripMemory } from './tripMemory';
import type { Understanding } from './understanding';

/** Saves the expenses and refunds that sentences make, with what each teaches its trip. */
export function createSpokenExpenses({ repository, expenses }: Parts, { whereabouts }: Understanding) {
  const memory = createTripMemory();

  async function inputsOf(entry: Entry, context: TripContext) {
    const { targetId } = entry.answers;
    const refunded = targetId ? await repository.read((ledger) => ledger.get('expenses', targetId)) : undefined;
    if (refunded === null) throw new Refusal('That expense has been deleted. Choose again.');
    return expensesOf(entry, context, refunded);
  }

  async function settleAfterForm(expense: Expense) {
    const here = await whereabouts();
    await repository.write((ledger) => memory.settleCurrency(ledger, expense, here, false));
  }

  // If this fails, the currency is asked for once more.
  expenses.onAdded((expense) => {
    if (expense.source === 'manual') settleAfterForm(expense).catch(() => undefined);
  });

  return {
    inputsOf,

    async save(entry: Entry, context: TripContext): Promise<void> {
      const { tripId, heard, answers } = entry;
      const here = await whereabouts();
      const habits = habitsOf(entry, context.trip);
      for (const [index, input] of (await inputsOf(entry, context)).entries()) {
        const own = answers.keepsAllPrices && heard.several[index];
        if (own && isAskedNext(own)) continue;
        const added = { id: entry.id, tripId, currency: input.currency };
        await expenses.add(tripId, input, {
          id: expenseIdOf(entry, index),
          transcript: heard.transcript,
          isCategoryChosen: openQuestions(entry).includes('category') && answers.item !== null,
          async alongside(ledger) {
            await memory.keepHabits(ledger, added, habits);
            if (entry.country !== here.country || context.trip.currencySettledIn === here.country) return;
            await memory.settleCurrency(ledger, added, here, answersForHere(entry, here.localCurrencies));
          },
        });
      }
    },

    /** What to ask before a refund is saved, if it would pass what was paid. */
    async excess(entry: Entry, context: TripContext): Promise<string | null> {
      if (entry.heard.intent.value !== 'refund' || !entry.answers.targetId) return null;
      const [input] = await inputsOf(entry, context);
      return input?.amount ? expenses.excessIfSaved(entry.tripId, entry.id, input) : null;
    },

    /** Takes back a save and all that it taught, so that a wrong answer is asked for again. */
    async undo(expenseIds: Id[]): Promise<void> {
      for (const id of expenseIds) {
        await repository.write((ledger) => memory.forget(ledger, id));
        await expenses.remove(id);
      }
    },
  };
}
