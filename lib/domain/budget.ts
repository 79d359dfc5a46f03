import Big from 'big.js';
import type { Decimal, Id } from '@/types/basics';
import type { Total } from '@/types/expense';
import type { Category } from '@/types/lists';
import type { Budget } from '@/types/trip';
import { sumOf } from './money/decimal';

/** Fixed, so that two devices that budget the same category mean the same record. */
export const budgetIdOf = (tripId: Id, categoryId: Id): Id => `${tripId}.${categoryId}`;

export interface Standing {
  budget: Decimal;
  remaining: Decimal;
  isOver: boolean;
  /** How full the bar is, 0 to 1. */
  used: number;
}

export interface BudgetLine {
  category: Category;
  spent: Decimal;
  total: Total | undefined;
  /** Null without a budget, and then the category cannot be over it. */
  standing: Standing | null;
}

function standingOf(budget: Decimal, spent: Decimal): Standing {
  const remaining = new Big(budget).minus(spent);
  const used = remaining.gt(0) ? new Big(spent).div(budget).toNumber() : Number(spent !== '0');
  return { budget, remaining: remaining.toFixed(), isOver: remaining.lt(0), used };
}

/** Over budget first, by overrun. Then those with a budget, then the rest, each in the user's order. */
export function budgetLines(categories: Category[], budgets: Budget[], totals: Record<Id, Total>): BudgetLine[] {
  const lines = categories.map((category): BudgetLine => {
    const total = totals[category.id];
    const spent = total?.converted ?? '0';
    const budget = budgets.find(({ categoryId }) => categoryId === category.id)?.amount ?? null;
    return { category, spent, total, standing: budget === null ? null : standingOf(budget, spent) };
  });
  const remaining = ({ standing }: BudgetLine) => new Big(standing?.remaining ?? 0);
  return [
    ...lines.filter(({ standing }) => standing?.isOver).sort((a, b) => remaining(a).cmp(remaining(b))),
    ...lines.filter(({ standing }) => standing && !standing.isOver),
    ...lines.filter(({ standing }) => !standing),
  ];
}

/** The budgeted categories together, or null when there are none. */
export function overallStanding(lines: BudgetLine[]): Standing | null {
  const budgeted = lines.flatMap(({ standing, spent }) => (standing ? [{ ...standing, spent }] : []));
  if (budgeted.length === 0) return null;
  return standingOf(sumOf(budgeted.map(({ budget }) => budget)), sumOf(budgeted.map(({ spent }) => spent)));
}
