import { SHARE_TOTALS } from '../first/shareTotals';
import { TOTALS } from '../first/totals';

/** Spelled out, since the stored sums must not change with a library's data. A test holds the two together. */
const WITHOUT_DECIMALS =
  'ADP AFN ALL BIF BYR CLP COP DJF ESP GNF HUF IDR IQD IRR ISK ITL JPY KMF KPW KRW LAK LBP LUF ' +
  'MGA MGF MMK MRO PKR PYG RWF SLL SOS STD SYP TMM TRL UGX UYI VND VUV XAF XOF XPF YER ZMK ZWD';

const isRounded = (row: string) => `(${row}.convertedAmount % 1000 AND ${row}.rateStatus = 'ok'
  AND ${row}.rateSource IS NOT 'charged' AND instr('${WITHOUT_DECIMALS}', ${row}.homeCurrency))`;

/** `shownAmount` in SQL. */
export const shownAmountOf = (row: string): string =>
  `IIF(${isRounded(row)}, (${row}.convertedAmount + 500) / 1000 * 1000, ${row}.convertedAmount)`;

const TRIGGERS = ['totalAdded', 'totalChanged', 'totalRemoved', 'sharesAdded', 'sharesChanged', 'sharesRemoved'];

/** The first format's triggers, adding up the figures shown in place of those stored. */
const triggersOn = (table: string) =>
  [TOTALS, SHARE_TOTALS]
    .map((sql) => sql.slice(sql.indexOf('CREATE TRIGGER')))
    .join('')
    .replace(/ ON expenses /g, ` ON ${table} `)
    .replace(/(old|new)\.convertedAmount(?! IS NOT NULL)/g, (_, row: string) => shownAmountOf(row));

const OF_ROUNDED_TRIPS = `WHERE tripId IN (SELECT tripId FROM expenses WHERE ${isRounded('expenses')})`;

// The sums are made again by passing the expenses through a scratch table that has the new triggers.
export const SHOWN_AMOUNTS = `
${TRIGGERS.map((name) => `DROP TRIGGER ${name};`).join('\n')}
${['expenseTotals', 'splitTotals', 'partTotals'].map((sums) => `DELETE FROM ${sums} ${OF_ROUNDED_TRIPS};`).join('\n')}
CREATE TABLE recounted AS SELECT * FROM expenses WHERE false;
${triggersOn('recounted')}
INSERT INTO recounted SELECT * FROM expenses ${OF_ROUNDED_TRIPS};
DROP TABLE recounted;
${triggersOn('expenses')}

DROP INDEX expensesFromFund;
CREATE INDEX expensesFromFund ON expenses
  (tripId, currency, amount, convertedAmount, homeCurrency, rateStatus, rateSource, paymentMethodId, payerId)
  WHERE payerId = 'fund';
`;
