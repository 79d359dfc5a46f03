import { budgetAtHome, tripBudget } from '@/lib/domain/budgets/budget';
import { describeExchange } from '@/lib/domain/cash/wording';
import { formatDayFrom } from '@/lib/domain/days';
import { changedMoney, changesOf, describeChange, describeDifferences } from '@/lib/domain/entry/changes';
import { describeGiving } from '@/lib/domain/entry/recorded';
import { Refusal } from '@/lib/domain/errors';
import { formatAmounts, formatMoney } from '@/lib/domain/money/format';
import { putBudget } from '@/lib/services/budgets/budgetService';
import { recordedById } from '@/lib/storage/queries/recorded';
import type { Day, Id, Money } from '@/types/basics';
import type { Entry, Recorded, Reply } from '@/types/entry';
import type { Expense } from '@/types/expense';
import { WHOLE_TRIP, type SpokenField } from '@/types/parse';
import type { Handover } from '@/types/people';
import type { Exchange } from '@/types/rates';
import type { TripContext } from './context';
import type { Parts } from './parts';

type Changed = Required<Pick<Reply, 'title' | 'detail' | 'opens' | 'undo'>>;

const OF_MOVED_MONEY: SpokenField[] = ['amount', 'currency', 'date'];

const dayOf = ({ heard, answers }: Entry, old: Day) => (heard.spoken.includes('date') && answers.day) || old;

async function changeExpense(
  { expenses, repository }: Parts,
  entry: Entry,
  before: Expense,
  context: TripContext,
): Promise<Changed> {
  const changes = changesOf(entry, before, context);
  const after = { ...before, ...changes };
  const detail = describeChange(before, after, context);
  const excess = await expenses.excessIfSaved(entry.tripId, before.id, after);
  if (excess) throw new Refusal(`That would refund more than was paid. ${excess}`);
  if (detail) await expenses.edit(before.id, changes);
  // With the rate that it had. Its position may have arrived since.
  const { lat, lng, placeName, ...former } = before;
  const undo = () =>
    repository.write(async (ledger) => {
      const current = await ledger.get('expenses', before.id);
      const isAsLeft = current?.homeCurrency === before.homeCurrency && !describeChange(after, current, context);
      if (!isAsLeft) throw new Refusal('It has been changed again since.');
      await ledger.update('expenses', [{ ...former, note: current.note }]);
    });
  return { title: after.item, detail, opens: { screen: 'Expense', expenseId: before.id }, undo };
}

async function changeHandovers(
  { handovers }: Parts,
  entry: Entry,
  old: Recorded,
  all: Handover[],
  context: TripContext,
): Promise<Changed> {
  const changes = { ...changedMoney(entry, old), day: dayOf(entry, old.day) };
  const facets = (each: Money & { day: Day }) => [
    formatAmounts([each], context.homeCurrency),
    formatDayFrom(each.day, context.today),
  ];
  for (const { id } of all) await handovers.edit(id, changes);
  return {
    title: describeGiving(all, context.people, context.trip),
    detail: describeDifferences(facets(old), facets(changes)),
    opens: { screen: 'Handovers' },
    async undo() {
      for (const handover of all) await handovers.restore(handover);
    },
  };
}

async function changeExchange(
  { rates }: Parts,
  entry: Entry,
  before: Exchange,
  context: TripContext,
): Promise<Changed> {
  const { id, tripId, gaveAmount, gaveCurrency, gotAmount, gotCurrency } = before;
  const hasOneSide = gaveCurrency === gotCurrency;
  const said = entry.heard.spoken.includes('currency') ? entry.answers.currency : null;
  if (!hasOneSide && entry.heard.spoken.includes('amount') && said !== gaveCurrency && said !== gotCurrency) {
    throw new Refusal(`Say whether that is in ${gaveCurrency} or ${gotCurrency}.`);
  }
  const isGave = !hasOneSide && said === gaveCurrency;
  const { amount, currency } = changedMoney(
    entry,
    isGave ? { amount: gaveAmount, currency: gaveCurrency } : { amount: gotAmount, currency: gotCurrency },
  );
  const after = {
    ...before,
    ...((isGave || hasOneSide) && { gaveAmount: amount, gaveCurrency: currency }),
    ...(!isGave && { gotAmount: amount, gotCurrency: currency }),
    day: dayOf(entry, before.day),
  };
  const facets = (each: Exchange) => [
    describeExchange(each, context.homeCurrency),
    formatDayFrom(each.day, context.today),
  ];
  await rates.editExchange(tripId, id, after);
  return {
    title: before.isWithdrawal ? 'Withdrawal' : 'Exchange',
    detail: describeDifferences(facets(before), facets(after)),
    opens: { screen: 'Cash' },
    undo: () => rates.editExchange(tripId, id, before),
  };
}

function changeBudget(
  { repository }: Parts,
  entry: Entry,
  categoryId: Id | null,
  context: TripContext,
): Promise<Changed> {
  const { tripId } = entry;
  const { homeCurrency: home, categories, today: day } = context;
  const name = categoryId === null ? 'Total' : categories.find(({ id }) => id === categoryId)?.name;
  return repository.write(async (ledger) => {
    if (!name) throw new Refusal('That category has been deleted.');
    const budgets = await ledger.list('budgets', tripId);
    const before = budgets.find((budget) => budget.categoryId === categoryId);
    const old = categoryId === null ? tripBudget(categories, budgets, home) : before && budgetAtHome(before, home);
    const { amount, currency } = changedMoney(entry, { amount: old ?? '0', currency: home });
    if (currency !== home) throw new Refusal(`Budgets are in ${home}, this trip’s home currency. Say it in ${home}.`);
    await putBudget(ledger, { tripId, categoryId, amount, day });
    return {
      title: `${name} budget`,
      detail: describeDifferences([old ? formatMoney(old, home) : 'None'], [formatMoney(amount, home)]),
      opens: { screen: 'Budget' },
      undo: () =>
        repository.write((again) =>
          before ? again.put('budgets', [before]) : putBudget(again, { tripId, categoryId, amount: null, day }),
        ),
    };
  });
}

async function changeRecorded(parts: Parts, entry: Entry, id: Id, context: TripContext): Promise<Changed> {
  const old = await parts.repository.read((ledger) =>
    recordedById(ledger, entry.tripId, id, entry.heard.reference?.personIds),
  );
  if (!old) throw new Refusal('That entry has been deleted. Choose again.');
  if ('expense' in old) return changeExpense(parts, entry, old.expense, context);
  if (!entry.heard.spoken.every((field) => OF_MOVED_MONEY.includes(field))) {
    throw new Refusal('That entry is no expense, so only its amount and day can be changed by voice.');
  }
  return 'exchange' in old
    ? changeExchange(parts, entry, old.exchange, context)
    : changeHandovers(parts, entry, old, old.handovers, context);
}

/** Edits an entry or a budget, and tells what it was and is. */
export async function saveChange(parts: Parts, entry: Entry, context: TripContext): Promise<Reply> {
  const id = entry.answers.targetId ?? '';
  const { title, detail, opens, undo } = await (entry.heard.reference
    ? changeRecorded(parts, entry, id, context)
    : changeBudget(parts, entry, id === WHOLE_TRIP ? null : id, context));
  if (!detail) return { kind: 'nothing', title: 'Nothing changed', detail: `${title} is already so.`, opens };
  return { kind: 'done', title: detail, detail: `Changed · ${title}`, opens, undo };
}
