import Big from 'big.js';
import { shownAmount, sumOf } from '@/lib/domain/money/decimal';
import { formatAmounts, formatMoney } from '@/lib/domain/money/format';
import type { Decimal, Money } from '@/types/basics';
import type { Expense, ExpenseInput, ExpenseKind, ExpenseTraits } from '@/types/expense';
import type { Conversion, Priced } from '@/types/rates';

export const PLAIN_EXPENSE: ExpenseTraits = {
  kind: 'expense',
  refundOf: null,
  spread: null,
  country: null,
  isPersonal: false,
};

type Kinded = { kind?: ExpenseKind };

export const isRefund = ({ kind }: Kinded): boolean => kind === 'refund';

/** One of an entry's amounts as it counts: below zero for a refund. */
export const signed = (entry: Kinded, amount: Decimal): Decimal =>
  isRefund(entry) ? new Big(0).minus(amount).toFixed() : amount;

/** For showing: the entry with both of its amounts as they count. */
export function asCounted<Entry extends Kinded & Money & Pick<Conversion, 'convertedAmount'>>(entry: Entry): Entry {
  if (!isRefund(entry)) return entry;
  const { amount, convertedAmount } = entry;
  return {
    ...entry,
    amount: signed(entry, amount),
    convertedAmount: convertedAmount && signed(entry, convertedAmount),
  };
}

/** What a refund takes from its expense. Exact parts become weights, since the refund is seldom the whole. */
export function refundOf(expense: Expense) {
  const { id, item, currency, categoryId, paymentMethodId, payerId, shares, splitMode, country, isPersonal } = expense;
  return {
    ...{ item, currency, categoryId, paymentMethodId, payerId, shares, country, isPersonal },
    kind: 'refund',
    refundOf: id,
    splitMode: splitMode === 'amounts' ? 'weights' : splitMode,
  } satisfies Partial<ExpenseInput>;
}

/** Below zero when more has come back than was paid. Null when the refunds cannot be put in the expense's currency. */
export function leftToRefund(expense: Priced, refunds: Priced[]): Decimal | null {
  const paidAtHome = shownAmount(expense);
  const parts = refunds.map((refund) => {
    if (refund.currency === expense.currency) return refund.amount;
    const atHome = shownAmount(refund);
    if (atHome === null || paidAtHome === null || paidAtHome === '0') return null;
    return new Big(atHome).times(expense.amount).div(paidAtHome).toFixed();
  });
  return parts.every((part) => part !== null) ? new Big(expense.amount).minus(sumOf(parts)).toFixed() : null;
}

/** What to tell the user before more is refunded than was paid, or null. */
export function describeExcess(expense: Priced & { item: string }, refunds: Priced[]): string | null {
  const { item, amount, currency, homeCurrency: home } = expense;
  const comparable = refunds.filter((refund) => leftToRefund(expense, [refund]) !== null);
  if (!leftToRefund(expense, comparable)?.startsWith('-')) return null;
  const sums = [...new Set(refunds.map((refund) => refund.currency))].map((code) => ({
    currency: code,
    amount: sumOf(refunds.filter((refund) => refund.currency === code).map((refund) => refund.amount)),
  }));
  const back = refunds.length > 1 ? 'its refunds come to' : 'its refund is';
  return `${item} cost ${formatMoney(amount, currency, home)}, and ${back} ${formatAmounts(sums, home)}.`;
}
