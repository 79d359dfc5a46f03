import Big from 'big.js';
import { budgetAtHome, budgetLines, tripBudget, type BudgetLine } from '@/lib/domain/budgets/budget';
import { sumOf } from '@/lib/domain/money/decimal';
import { figureIn } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import type { CurrencyCode, Decimal } from '@/types/basics';
import type { Book } from '@/types/book';
import { markup, remark, section, type Content } from './markup';
import { table } from './table';

const MOST_ON_FIRST_PAGE = 9;

interface Row {
  name: string;
  budget: Decimal | null;
  spent: Decimal;
}

const linesOf = ({ categories, budgets, categoryTotals, trip }: Book) =>
  budgetLines(categories, budgets, categoryTotals, trip.homeCurrency).filter(({ typed, total }) => typed ?? total);

function rowOf(name: string, lines: BudgetLine[]): Row {
  const budgets = lines.flatMap(({ status }) => status?.budget ?? []);
  return { name, budget: budgets.length > 0 ? sumOf(budgets) : null, spent: sumOf(lines.map(({ spent }) => spent)) };
}

const rowsOf = (lines: BudgetLine[]) => lines.map((line) => rowOf(line.category.name, [line]));

function difference({ budget, spent }: Row, home: CurrencyCode): Content {
  if (budget === null) return `${figureIn(home, spent)} unbudgeted`;
  const left = new Big(budget).minus(spent);
  const figure = figureIn(home, left.abs().toFixed());
  if (left.eq(0)) return 'On budget';
  return left.gt(0) ? `${figure} under` : markup`<b>${figure} over</b>`;
}

function budgetTable(book: Book, rows: Row[]): Content {
  const { categories, budgets, settlement } = book;
  const home = settlement.homeCurrency;
  const all = { name: 'Whole trip', budget: tripBudget(categories, budgets, home), spent: settlement.total.converted };
  const parts = rows.flatMap(({ budget }) => budget ?? []);
  const hasBudget = parts.length > 0 || all.budget !== null;
  const column = (head: string, cell: (row: Row) => Content) => ({
    head,
    width: 20,
    isFigure: true,
    cell,
    foot: cell(all),
  });
  const waiting = budgets.filter((budget) => budget.amount !== null && budgetAtHome(budget, home) === null).length;
  return [
    table(rows, [
      {
        head: hasBudget ? 'Budget against actual' : 'Spending by category',
        width: 40,
        cell: ({ name }) => name,
        foot: all.name,
      },
      hasBudget && column('Budget', ({ budget }) => (budget === null ? '–' : figureIn(home, budget))),
      column(hasBudget ? 'Actual' : home, ({ spent }) => figureIn(home, spent)),
      hasBudget &&
        column('Difference', (row) => (row === all ? all.budget !== null : parts.length > 0) && difference(row, home)),
    ]),
    remark(
      parts.length > 0 &&
        all.budget !== null &&
        all.budget !== sumOf(parts) &&
        'The whole trip has a budget of its own, which is not the sum of these.',
    ),
    remark(waiting > 0 && `This leaves out ${countOf(waiting, 'budget')} set in another currency, with no rate yet.`),
  ];
}

/** For the first page. Categories over budget lead, and those that do not fit are one row. */
export function budgetInBrief(book: Book): Content {
  const lines = linesOf(book);
  if (lines.length === 0 && book.budgets.every(({ amount }) => amount === null)) return null;
  const rest = lines.length > MOST_ON_FIRST_PAGE ? lines.splice(MOST_ON_FIRST_PAGE - 1) : [];
  return budgetTable(book, [
    ...rowsOf(lines),
    ...(rest.length > 0 ? [rowOf(`${rest.length} other categories`, rest)] : []),
  ]);
}

/** Only where the first page could not hold every budget. */
export function budgetSection(book: Book): Content {
  const lines = linesOf(book);
  const isNeeded = lines.length > MOST_ON_FIRST_PAGE && !!lines[MOST_ON_FIRST_PAGE - 1]?.typed;
  return isNeeded && section('Every budget', budgetTable(book, rowsOf(lines)));
}
