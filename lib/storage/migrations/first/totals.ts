const KEY = 'tripId, day, categoryId, currency, isConverted';

const keyOf = (row: string) =>
  `${row}.tripId, ${row}.day, ${row}.categoryId, ${row}.currency, ${row}.convertedAmount IS NOT NULL`;

const ADD_NEW = `
  INSERT INTO expenseTotals VALUES (${keyOf('new')}, 1, COALESCE(new.convertedAmount, new.amount))
  ON CONFLICT DO UPDATE SET count = count + 1, amount = amount + excluded.amount;`;

const TAKE_OLD = `
  UPDATE expenseTotals SET count = count - 1, amount = amount - COALESCE(old.convertedAmount, old.amount)
  WHERE (${KEY}) = (${keyOf('old')});
  DELETE FROM expenseTotals WHERE (${KEY}) = (${keyOf('old')}) AND count = 0;`;

// Running sums, so that a total costs the same with 10,000 expenses as with 100.
// `amount` is in the home currency where `isConverted`, and in `currency` otherwise.
export const TOTALS = `
CREATE TABLE expenseTotals (
  tripId TEXT NOT NULL,
  day TEXT NOT NULL,
  categoryId TEXT NOT NULL,
  currency TEXT NOT NULL,
  isConverted INTEGER NOT NULL,
  count INTEGER NOT NULL,
  amount INTEGER NOT NULL,
  PRIMARY KEY (${KEY})
) STRICT, WITHOUT ROWID;

CREATE TRIGGER totalAdded AFTER INSERT ON expenses BEGIN ${ADD_NEW} END;
CREATE TRIGGER totalChanged AFTER UPDATE ON expenses BEGIN ${TAKE_OLD} ${ADD_NEW} END;
CREATE TRIGGER totalRemoved AFTER DELETE ON expenses BEGIN ${TAKE_OLD} END;
`;
