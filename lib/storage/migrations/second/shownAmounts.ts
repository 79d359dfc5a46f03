/** Spelled out, since the stored sums must not change with a library's data. A test holds the two together. */
const WITHOUT_DECIMALS =
  'ADP AFN ALL BIF BYR CLP COP DJF ESP GNF HUF IDR IQD IRR ISK ITL JPY KMF KPW KRW LAK LBP LUF ' +
  'MGA MGF MMK MRO PKR PYG RWF SLL SOS STD SYP TMM TRL UGX UYI VND VUV XAF XOF XPF YER ZMK ZWD';

const isRounded = (row: string) => `(${row}.convertedAmount % 1000 AND ${row}.rateStatus = 'ok'
  AND ${row}.rateSource IS NOT 'charged' AND instr('${WITHOUT_DECIMALS}', ${row}.homeCurrency))`;

/** `shownAmount` in SQL. */
export const shownAmountOf = (row: string): string =>
  `IIF(${isRounded(row)}, (${row}.convertedAmount + 500) / 1000 * 1000, ${row}.convertedAmount)`;

/** `signed` in SQL: an amount of the expense `row`, below zero for a refund. */
export const signed = (row: string, amount: string): string => `(IIF(${row}.kind = 'refund', -1, 1) * ${amount})`;

/** What an expense adds to a total: in the home currency, or in its own while it has no rate. */
export const totalledAmountOf = (row: string): string => signed(row, `COALESCE(${shownAmountOf(row)}, ${row}.amount)`);
