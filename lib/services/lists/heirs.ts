import { budgetIdOf } from '@/lib/domain/budgets/budget';
import { isCashMethod } from '@/lib/domain/cash/methods';
import { mergeNamesakes, successionsOf, type Succession } from '@/lib/domain/lists';
import { ownersRatesOf } from '@/lib/domain/rates/cashRates';
import { isCash, review } from '@/lib/domain/rates/conversion';
import { mergeRecord } from '@/lib/domain/sync/merge';
import { knownRates } from '@/lib/services/rates/pricing';
import { allEntries, budgetsOfCategory, expensesUsing, LIST_FIELDS, LIST_KINDS } from '@/lib/storage/queries/lists';
import { livingId, stampedByIds } from '@/lib/storage/queries/syncRecords';
import type { Reader } from '@/lib/storage/reader';
import { tableOf, type Stamped } from '@/lib/storage/records';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import type { ListKind, PaymentMethod } from '@/types/lists';

// What points at a removed category or payment method follows its heir, on every device and whenever it arrives.
// These are background writes, which lose to any edit by the user.

const BACKGROUND = { background: true };
const PAGE_SIZE = 100;

/** The expenses whose rate would change if they were paid with `method`, since cash has a rate of its own. */
export async function repricedAmong(ledger: Reader, expenses: Expense[], method: PaymentMethod): Promise<Expense[]> {
  const moved = (expense: Expense) => ({ ...expense, paymentMethodId: method.id });
  const methods = await allEntries(ledger, 'paymentMethods');
  const exposed = expenses.filter((each) => each.rateStatus === 'ok' && isCash(each, methods) !== isCashMethod(method));
  const repriced: Expense[][] = [];
  for (const tripId of new Set(exposed.map((expense) => expense.tripId))) {
    const trip = await ledger.get('trips', tripId);
    if (!trip) continue;
    const inTrip = exposed.filter((expense) => expense.tripId === tripId);
    const cash = ownersRatesOf(await ledger.list('exchanges', tripId), trip.homeCurrency);
    const known = { ...(await knownRates(ledger, trip, inTrip)), cash, methods: [method] };
    repriced.push(inTrip.filter((expense) => review(moved(expense), known).rate !== expense.rate));
  }
  return repriced.flat();
}

/** No figure changes: an expense that its new method would convert differently keeps its rate as its own. */
async function moveExpenses(ledger: Writer, kind: ListKind, expenses: Expense[], heirId: Id) {
  const [method] = kind === 'paymentMethods' ? await stampedByIds(ledger, kind, [heirId]) : [];
  const repriced = new Set(method && (await repricedAmong(ledger, expenses, method)));
  const patches = expenses.map((expense) => ({
    id: expense.id,
    [LIST_FIELDS[kind]]: heirId,
    ...(repriced.has(expense) && { rateSource: 'typed' as const, rateDate: expense.day, rateProvisional: false }),
  }));
  await ledger.update('expenses', patches, BACKGROUND);
}

async function passOnBudgets(ledger: Writer, id: Id, { heirId, isSame }: Succession) {
  for (const budget of await budgetsOfCategory(ledger, id)) {
    await ledger.update('budgets', [{ id: budget.id, amount: null }], BACKGROUND);
    if (!isSame) continue;
    const heirsId = await livingId(ledger, 'budgets', budgetIdOf(budget.tripId, heirId));
    const moved = { ...budget, id: heirsId, categoryId: heirId };
    const [heirs = moved] = await stampedByIds(ledger, 'budgets', [heirsId]);
    await ledger.store('budgets', [mergeRecord<Stamped<'budgets'>>(tableOf('budgets').groups, heirs, moved)]);
  }
}

/** A trip's usual method is taken without a question, so it never becomes one that the user did not choose for that. */
async function passOnHabits(ledger: Writer) {
  const successions = successionsOf(await allEntries(ledger, 'paymentMethods'));
  // One without an heir is left alone and ignored: whether it is listed changes with its expenses, between merges.
  const patches = (await ledger.list('trips')).flatMap(({ id, usualPaymentMethodId: usualId }) => {
    const succession = successions.get(usualId ?? '');
    return succession ? [{ id, usualPaymentMethodId: succession.isSame ? succession.heirId : null }] : [];
  });
  await ledger.update('trips', patches, BACKGROUND);
}

/** Passes on a page of expenses at most, so that a save never waits long. True when nothing is left. */
export async function passOnSome(ledger: Writer): Promise<boolean> {
  for (const kind of LIST_KINDS) {
    for (const [id, succession] of successionsOf(await allEntries(ledger, kind))) {
      const expenses = await expensesUsing(ledger, kind, id, PAGE_SIZE);
      await moveExpenses(ledger, kind, expenses, succession.heirId);
      if (expenses.length > 0) return false;
      if (kind === 'categories') await passOnBudgets(ledger, id, succession);
    }
  }
  await passOnHabits(ledger);
  return true;
}

/** "Gifts" made on two devices is one category. A method that stays takes the other's aliases, and its fee if it has none. */
export async function uniteNamesakes(ledger: Writer): Promise<void> {
  await ledger.update('categories', mergeNamesakes(await allEntries(ledger, 'categories')), BACKGROUND);
  for (const merged of mergeNamesakes(await allEntries(ledger, 'paymentMethods'))) {
    const pair = await stampedByIds(ledger, 'paymentMethods', [merged.id, merged.heirId]);
    const aliases = [...new Set(pair.flatMap((method) => method.aliases))];
    const feeOf = (id: Id) => pair.find((method) => method.id === id)?.foreignFee;
    const foreignFee = feeOf(merged.heirId) ?? feeOf(merged.id);
    await ledger.update('paymentMethods', [merged, { id: merged.heirId, aliases, foreignFee }], BACKGROUND);
  }
}
