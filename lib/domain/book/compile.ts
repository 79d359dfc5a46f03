import { asCounted, isRefund } from '@/lib/domain/expenses/refunds';
import { shownAmount, sumOf } from '@/lib/domain/money/decimal';
import { settleTally, termsOf } from '@/lib/domain/settlement/settle';
import type { ExpenseGroup } from '@/lib/domain/settlement/spending';
import { createTally } from '@/lib/domain/settlement/tally';
import { toExact } from '@/lib/domain/settlement/units';
import { originOf } from '@/lib/domain/sync/lineage';
import type { Book, BookEntry, BookFrame, ReceiptedExpense } from '@/types/book';
import type { Outlay } from '@/types/cash';
import type { Expense, Total } from '@/types/expense';
import { FUND } from '@/types/people';
import { inTimeOrder } from './order';

const noTotal = (): Total => ({ converted: '0', count: 0, unconvertedCount: 0, unconverted: [] });

function addToTotal(total: Total, entry: BookEntry) {
  const atHome = shownAmount(entry);
  total.count++;
  if (atHome !== null) {
    total.converted = sumOf([total.converted, atHome]);
    return;
  }
  total.unconvertedCount++;
  const sum = total.unconverted.find(({ currency }) => currency === entry.currency);
  if (sum) sum.amount = sumOf([sum.amount, entry.amount]);
  else total.unconverted.push({ currency: entry.currency, amount: entry.amount });
}

function addToOutlays(outlays: Map<string, Outlay>, expense: Expense, isCash: boolean) {
  const { payerId, amount, currency, kind } = expense;
  const atHome = shownAmount(expense);
  const key = [payerId, currency, kind, isCash, atHome === null].join();
  const before = outlays.get(key);
  outlays.set(key, {
    payerId,
    currency,
    isCash,
    isRefund: isRefund(expense),
    count: (before?.count ?? 0) + 1,
    amount: sumOf([before?.amount ?? '0', amount]),
    atHome: atHome && sumOf([before?.atHome ?? '0', atHome]),
  });
}

function groupOf(entry: BookEntry): ExpenseGroup {
  const atHome = shownAmount(entry);
  return { payerId: entry.payerId, shares: entry.shares, count: 1, amount: atHome === null ? null : toExact(atHome) };
}

/**
 * Takes a trip's expenses a page at a time, and adds them up itself. The stored sums would not do: they go on changing
 * with each save while the pages are read.
 */
export function startBook(frame: BookFrame) {
  const { trip, people, handovers, exchanges } = frame;
  const entries: BookEntry[] = [];
  const total = noTotal();
  const [dayTotals, categoryTotals]: [Book['dayTotals'], Book['categoryTotals']] = [{}, {}];
  const fundsOutlays = new Map<string, Outlay>();
  const tally = createTally(people, trip.settlesBy);

  function enter(expense: ReceiptedExpense): BookEntry {
    const isCash = frame.cashMethodIds.includes(expense.paymentMethodId);
    const entry = { ...asCounted(expense), isCash, number: 0, refundsNumber: null };
    addToTotal(total, entry);
    addToTotal((dayTotals[entry.day] ??= noTotal()), entry);
    addToTotal((categoryTotals[entry.categoryId] ??= noTotal()), entry);
    if (entry.payerId === FUND) addToOutlays(fundsOutlays, expense, isCash);
    return entry;
  }

  return {
    add(expenses: ReceiptedExpense[]) {
      const page = expenses.map(enter);
      tally.add(page.map(groupOf), page.filter(({ isPersonal }) => isPersonal).map(groupOf));
      entries.push(...page.sort(inTimeOrder));
    },

    finish(): Book {
      entries.sort(inTimeOrder).forEach((entry, index) => (entry.number = index + 1));
      const numbers = new Map(entries.map(({ id, number }) => [originOf(id), number]));
      for (const entry of entries)
        entry.refundsNumber = (entry.refundOf && numbers.get(originOf(entry.refundOf))) || null;
      const fund = frame.hasFund || fundsOutlays.size > 0 ? { outlays: [...fundsOutlays.values()], exchanges } : null;
      const settlement = settleTally({ ...termsOf(trip), people, total, handovers, fund }, tally);
      return { ...frame, entries, dayTotals, categoryTotals, settlement };
    },
  };
}
