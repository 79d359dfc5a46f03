import { shownAmountOf, signed } from './shownAmounts';

const KEY = 'tripId, payerId, isConverted, shares';

const keyOf = (row: string) =>
  `${row}.tripId, COALESCE(${row}.payerId, ''), ${row}.convertedAmount IS NOT NULL, ${row}.shares`;

const amountOf = (row: string) => signed(row, `COALESCE(${shownAmountOf(row)}, 0)`);

const add = (row: string, sign: 1 | -1) => `
  INSERT INTO splitTotals
  VALUES (${keyOf(row)}, ${sign}, ${sign} * (${amountOf(row)} / 1000), ${sign} * (${amountOf(row)} % 1000))
  ON CONFLICT DO UPDATE
  SET count = count + excluded.count, units = units + excluded.units, thousandths = thousandths + excluded.thousandths;`;

const TAKE_OLD = `${add('old', -1)}
  DELETE FROM splitTotals WHERE (${KEY}) = (${keyOf('old')}) AND count = 0;`;

const summed = (row: string) => `(${keyOf(row)}, ${amountOf(row)})`;

// SQL no longer divides anything: it only adds up the expenses that have the same payer ('' for none) and shares.
// Money is kept as units and thousandths apart, because a sum can pass 64 bits.
export const SPLIT_TOTALS = `
DROP TRIGGER sharesAdded;
DROP TRIGGER sharesChanged;
DROP TRIGGER sharesRemoved;
DROP TABLE partTotals;
DROP VIEW expenseShares;
DELETE FROM splitTotals;
INSERT INTO splitTotals
  SELECT ${keyOf('expenses')}, COUNT(*), SUM(${amountOf('expenses')} / 1000), SUM(${amountOf('expenses')} % 1000)
  FROM expenses GROUP BY 1, 2, 3, 4;
CREATE TRIGGER splitAdded AFTER INSERT ON expenses BEGIN ${add('new', 1)} END;
CREATE TRIGGER splitChanged AFTER UPDATE ON expenses WHEN ${summed('old')} IS NOT ${summed('new')}
BEGIN ${TAKE_OLD} ${add('new', 1)} END;
CREATE TRIGGER splitRemoved AFTER DELETE ON expenses WHEN EXISTS (SELECT 1 FROM trips WHERE id = old.tripId)
BEGIN ${TAKE_OLD} END;
`;
