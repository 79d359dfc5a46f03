import { totalledAmountOf } from './shownAmounts';

const KEY = 'tripId, day, categoryId, currency, isConverted';

const keyOf = (row: string) =>
  `${row}.tripId, ${row}.day, ${row}.categoryId, ${row}.currency, ${row}.convertedAmount IS NOT NULL`;

const ADD_NEW = `
  INSERT INTO expenseTotals VALUES (${keyOf('new')}, 1, ${totalledAmountOf('new')})
  ON CONFLICT DO UPDATE SET count = count + 1, amount = amount + excluded.amount;`;

const TAKE_OLD = `
  UPDATE expenseTotals SET count = count - 1, amount = amount - ${totalledAmountOf('old')}
  WHERE (${KEY}) = (${keyOf('old')});
  DELETE FROM expenseTotals WHERE (${KEY}) = (${keyOf('old')}) AND count = 0;`;

// The running sums now add the figures shown, and take refunds off.
export const SIGNED_TOTALS = `
DROP TRIGGER totalAdded;
DROP TRIGGER totalChanged;
DROP TRIGGER totalRemoved;
DELETE FROM expenseTotals;
INSERT INTO expenseTotals SELECT ${keyOf('expenses')}, COUNT(*), SUM(${totalledAmountOf('expenses')})
  FROM expenses GROUP BY 1, 2, 3, 4, 5;
CREATE TRIGGER totalAdded AFTER INSERT ON expenses BEGIN ${ADD_NEW} END;
CREATE TRIGGER totalChanged AFTER UPDATE ON expenses BEGIN ${TAKE_OLD} ${ADD_NEW} END;
CREATE TRIGGER totalRemoved AFTER DELETE ON expenses BEGIN ${TAKE_OLD} END;
`;
