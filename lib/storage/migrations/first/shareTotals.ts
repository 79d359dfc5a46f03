// Running sums, so that the People tab costs the same with 10,000 expenses as with 100, whoever shares them.
// Money is kept as units and thousandths apart, because a sum can pass 64 bits.

const TRIP = 'tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED';
const MONEY = 'units INTEGER NOT NULL, thousandths INTEGER NOT NULL';
const ADD_MONEY = 'units = units + excluded.units, thousandths = thousandths + excluded.thousandths';

const SPLIT_KEY = 'tripId, payerId, isConverted, shares';
const PART_KEY = 'tripId, payer, wholeWeight, personId';

/** Equal splits, and weights such as 2 for a couple. Other weights seldom repeat, so their parts would not merge. */
const isSimple = (row: string) =>
  `(${row}.shares <> '{}' AND NOT EXISTS (SELECT 1 FROM json_each(${row}.shares) WHERE value NOT GLOB '[1-9]'))`;

const splitKey = (row: string) => `${row}.tripId, COALESCE(${row}.payerId, ''), ${row}.convertedAmount IS NOT NULL,
  IIF(${isSimple(row)}, 'null', ${row}.shares)`;

const partPrefix = (row: string) => `${row}.tripId,
  CASE WHEN ${row}.payerId IS NULL THEN 'nobody' WHEN ${row}.payerId = 'fund' THEN 'fund' ELSE 'person' END,
  (SELECT SUM(CAST(value AS INTEGER)) FROM json_each(${row}.shares))`;

const money = (row: string, times: string) =>
  `${times} * (COALESCE(${row}.convertedAmount, 0) / 1000), ${times} * (COALESCE(${row}.convertedAmount, 0) % 1000)`;

const add = (row: string, sign: 1 | -1) => `
  INSERT INTO splitTotals VALUES (${splitKey(row)}, ${sign}, ${money(row, `${sign}`)})
  ON CONFLICT DO UPDATE SET count = count + excluded.count, ${ADD_MONEY};
  INSERT INTO partTotals SELECT ${partPrefix(row)}, key, ${money(row, `${sign} * CAST(value AS INTEGER)`)}
  FROM json_each(${row}.shares) WHERE ${row}.convertedAmount > 0 AND ${isSimple(row)}
  ON CONFLICT DO UPDATE SET ${ADD_MONEY};`;

const TAKE_OLD = `${add('old', -1)}
  DELETE FROM splitTotals WHERE (${SPLIT_KEY}) = (${splitKey('old')}) AND count = 0;
  DELETE FROM partTotals WHERE (tripId, payer, wholeWeight) = (${partPrefix('old')}) AND units = 0 AND thousandths = 0;`;

const summed = (row: string) => `(${row}.tripId, ${row}.payerId, ${row}.shares, ${row}.convertedAmount)`;

export const SHARE_TOTALS = `
-- Expenses by payer ('' for none) and shares. Simple splits go together under 'null', and into partTotals.
CREATE TABLE splitTotals (${TRIP},
  payerId TEXT NOT NULL,
  isConverted INTEGER NOT NULL,
  shares TEXT NOT NULL,
  count INTEGER NOT NULL, ${MONEY},
  PRIMARY KEY (${SPLIT_KEY})
) STRICT, WITHOUT ROWID;

-- Amount times the person's weight. Divided by wholeWeight, it is their share.
CREATE TABLE partTotals (${TRIP},
  payer TEXT NOT NULL,
  wholeWeight INTEGER NOT NULL,
  personId TEXT NOT NULL, ${MONEY},
  PRIMARY KEY (${PART_KEY})
) STRICT, WITHOUT ROWID;

CREATE TRIGGER sharesAdded AFTER INSERT ON expenses BEGIN ${add('new', 1)} END;
CREATE TRIGGER sharesChanged AFTER UPDATE ON expenses WHEN ${summed('old')} IS NOT ${summed('new')}
BEGIN ${TAKE_OLD} ${add('new', 1)} END;
CREATE TRIGGER sharesRemoved AFTER DELETE ON expenses WHEN EXISTS (SELECT 1 FROM trips WHERE id = old.tripId)
BEGIN ${TAKE_OLD} END;
`;
