import Big from 'big.js';
import { inRealUnits, sumOf } from '@/lib/domain/money/decimal';
import type { CurrencyCode, Decimal, Id, Money } from '@/types/basics';
import type { Total } from '@/types/expense';
import type { Category } from '@/types/lists';
import type { Budget } from '@/types/trip';

/** Fixed, so that two devices that budget the same category mean the same record. Null is the whole trip. */
export const budgetIdOf = (tripId: Id, categoryId: Id | null): Id => `${tripId}.${categoryId ?? 'total'}`;

/** What was typed, at its rate if that was in another currency. Null without a budget, or while it has no rate. */
export function budgetAtHome({ amount, currency, homeRate }: Budget, home: CurrencyCode): Decimal | null {
  if (amount === null || amount === '0' || currency === home) return amount;
  return homeRate?.home === home ? inRealUnits(new Big(amount).times(homeRate.rate), home) : null;
}

export interface BudgetStatus {
  budget: Decimal;
  remaining: Decimal;
  isOver: boolean;
  /** How full the bar is, 0 to 1. */
  used: number;
}

/** Spending beside its budget. */
export interface Budgeted {
  spent: Decimal;
  total: Total | undefined;
  /** The budget as it was typed. */
  typed: Money | null;
  /** Null without a budget or its rate, and then nothing can be over it. */
  status: BudgetStatus | null;
}

export interface BudgetLine extends Budgeted {
  category: Category;
}

function statusOf(budget: Decimal, spent: Decimal): BudgetStatus {
  const remaining = new Big(budget).minus(spent);
  const used = new Big(spent).lte(0) ? 0 : remaining.gt(0) ? new Big(spent).div(budget).toNumber() : 1;
  return { budget, remaining: remaining.toFixed(), isOver: remaining.lt(0), used };
}

/** A null category is the whole trip. */
export function budgeted(
  budgets: Budget[],
  categoryId: Id | null,
  total: Total | undefined,
  home: CurrencyCode,
): Budgeted {
  const spent = total?.converted ?? '0';
  const stored = budgets.find((each) => each.categoryId === categoryId);
  const typed = stored?.amount ? { amount: stored.amount, currency: stored.currency } : null;
  const budget = stored ? budgetAtHome(stored, home) : null;
  return { spent, total, typed, status: budget === null ? null : statusOf(budget, spent) };
}

/** Over budget first, by overrun. Then those with a budget, then the rest, each in the user's order. */
export function budgetLines(
  categories: Category[],
  budgets: Budget[],
  totals: Record<Id, Total>,
  home: CurrencyCode,
): BudgetLine[] {
  const lines = categories.map((category) => ({
    category,
    ...budgeted(budgets, category.id, totals[category.id], home),
  }));
  const remaining = ({ status }: BudgetLine) => new Big(status?.remaining ?? 0);
  return [
    ...lines.filter(({ status }) => status?.isOver).sort((a, b) => remaining(a).cmp(remaining(b))),
    ...lines.filter(({ typed, status }) => typed && !status?.isOver),
    ...lines.filter(({ typed }) => !typed),
  ];
}

/** The budgeted categories together, or null when there are none. */
export function overallStatus(lines: BudgetLine[]): BudgetStatus | null {
  const budgeted = lines.flatMap(({ status, spent }) => (status ? [{ ...status, spent }] : []));
  if (budgeted.length === 0) return null;
  return statusOf(sumOf(budgeted.map(({ budget }) => budget)), sumOf(budgeted.map(({ spent }) => spent)));
}

/** The total budget, or else the sum of the categories'. Null without any, or while one that counts has no rate. */
export function tripBudget(categories: Category[], budgets: Budget[], home: CurrencyCode): Decimal | null {
  const set = budgets.filter(({ amount }) => amount !== null);
  const total = set.find(({ categoryId }) => categoryId === null);
  const counted = total ? [total] : categories.flatMap(({ id }) => set.find((each) => each.categoryId === id) ?? []);
  const amounts = counted.map((budget) => budgetAtHome(budget, home));
  return amounts.length > 0 && amounts.every((amount) => amount !== null) ? sumOf(amounts) : null;
}
