import { markup, together, type Content } from './markup';

export interface Column<Row> {
  head: string;
  /** In proportion to the other columns. */
  width: number;
  isFigure?: boolean;
  cell(row: Row): Content;
  /** Its cell in the closing row. */
  foot?: Content;
}

const MOST_ROWS_KEPT_TOGETHER = 5;
const MOST_COLUMNS = 10;

/** A table gives its widths once, as variables. On each cell they would be a third of the book's size. */
export const COLUMN_RULES = Array.from(
  { length: MOST_COLUMNS },
  (_, index) => markup`tr > :nth-child(${index + 1}) { width: var(--width${index}); }\n`,
);

/** A column given as `false` is left out. */
export function table<Row>(rows: Row[], candidates: (Column<NoInfer<Row>> | false)[]): Content {
  const columns = candidates.filter((column) => column !== false);
  const fullWidth = columns.reduce((sum, { width }) => sum + width, 0);
  const widths = columns.map(({ width }, index) => `--width${index}:${((100 * width) / fullWidth).toFixed(1)}%`);
  const classes = columns.map(({ isFigure }) => isFigure && markup` class="figure"`);
  const cells = (contentOf: (column: Column<Row>) => Content) =>
    columns.map((column, index) => markup`<td${classes[index]}>${contentOf(column)}</td>`);
  const heads = columns.map(({ head }, index) => markup`<th scope="col"${classes[index]}>${head}</th>`);
  const body = rows.map((row) => () => markup`<tr>${cells(({ cell }) => cell(row))}</tr>`);
  // Not a tfoot, which would repeat on every page.
  const closing = columns.some(({ foot }) => foot) && markup`<tr class="total">${cells(({ foot }) => foot)}</tr>`;
  const whole = markup`<table style="${widths.join(';')}"><thead><tr>${heads}</tr></thead><tbody>${body}${closing}</tbody></table>`;
  return rows.length <= MOST_ROWS_KEPT_TOGETHER ? together(whole) : whole;
}
