import { markup, together, type Content, type Markup } from './markup';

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

/** A column given as `false` is left out. */
export function table<Row>(rows: Row[], candidates: (Column<NoInfer<Row>> | false)[]): Markup {
  const columns = candidates.filter((column) => column !== false);
  const fullWidth = columns.reduce((sum, { width }) => sum + width, 0);
  const layouts = columns.map(
    ({ width, isFigure }) =>
      markup`style="width:${((100 * width) / fullWidth).toFixed(1)}%"${isFigure && markup` class="figure"`}`,
  );
  const cells = (contentOf: (column: Column<Row>) => Content) =>
    columns.map((column, index) => markup`<td ${layouts[index]}>${contentOf(column)}</td>`);
  const heads = columns.map(({ head }, index) => markup`<th scope="col" ${layouts[index]}>${head}</th>`);
  const body = rows.map((row) => markup`<tr>${cells(({ cell }) => cell(row))}</tr>`);
  // Not a tfoot, which would repeat on every page.
  const closing = columns.some(({ foot }) => foot) && markup`<tr class="total">${cells(({ foot }) => foot)}</tr>`;
  const whole = markup`<table><thead><tr>${heads}</tr></thead><tbody>${body}${closing}</tbody></table>`;
  return rows.length <= MOST_ROWS_KEPT_TOGETHER ? together(whole) : whole;
}
