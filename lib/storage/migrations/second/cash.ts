import { shownAmountOf } from './shownAmounts';

// Entries with the same state need the same thing done to their rate, so one of them speaks for all.
const rateState = (paidBy: string) => `json_array(homeCurrency, currency, IIF(rateStatus = 'same', NULL, ${paidBy}),
  rateStatus, rateSource, rateProblem, IIF(rateSource = 'exchanges', rate, NULL),
  IIF(convertedAmount IS NULL OR rateProvisional, day, NULL), IIF(rateProblem = 'tooLarge', id, NULL))`;

/** A query must spell the expression exactly so to use its index. */
export const RATE_STATE = {
  expenses: rateState("paymentMethodId || ' ' || COALESCE(payerId, '')"),
  handovers: rateState('fromId'),
};

const KEY = 'tripId, payerId, paymentMethodId, currency, kind, isConverted';

const keyOf = (row: string) => `${row}.tripId, COALESCE(${row}.payerId, ''), ${row}.paymentMethodId, ${row}.currency,
  ${row}.kind, ${row}.convertedAmount IS NOT NULL`;

const SUMS = ['count', 'units', 'thousandths', 'homeUnits', 'homeThousandths'];

// Units are kept apart from thousandths, since a whole trip's sum can pass 64 bits.
const termsOf = (row: string) => [
  '1',
  ...[`${row}.amount`, `COALESCE(${shownAmountOf(row)}, 0)`].flatMap((sum) => [`${sum} / 1000`, `${sum} % 1000`]),
];

const ADD_NEW = `
  INSERT INTO paidTotals VALUES (${keyOf('new')}, ${termsOf('new').join(', ')})
  ON CONFLICT DO UPDATE SET ${SUMS.map((sum) => `${sum} = ${sum} + excluded.${sum}`).join(', ')};`;

const TAKE_OLD = `
  UPDATE paidTotals SET ${SUMS.map((sum, index) => `${sum} = ${sum} - ${termsOf('old')[index]}`).join(', ')}
  WHERE (${KEY}) = (${keyOf('old')});
  DELETE FROM paidTotals WHERE (${KEY}) = (${keyOf('old')}) AND count = 0;`;

export const CASH = `
ALTER TABLE exchanges ADD COLUMN ownerId TEXT;
ALTER TABLE exchanges ADD COLUMN isWithdrawal INTEGER NOT NULL DEFAULT 0;
ALTER TABLE paymentMethods ADD COLUMN isCash INTEGER;
ALTER TABLE paymentMethods ADD COLUMN foreignFee TEXT;
ALTER TABLE expenses ADD COLUMN cardFee TEXT;
ALTER TABLE handovers ADD COLUMN cardFee TEXT;

DROP INDEX expensesByRateState;
CREATE INDEX expensesByRateState ON expenses (tripId, ${RATE_STATE.expenses});

-- Running sums by payer and method, so that a purse costs the same with 10,000 expenses as with 100.
DROP INDEX expensesFromFund;
CREATE TABLE paidTotals (
  tripId TEXT NOT NULL,
  payerId TEXT NOT NULL,
  paymentMethodId TEXT NOT NULL,
  currency TEXT NOT NULL,
  kind TEXT NOT NULL,
  isConverted INTEGER NOT NULL,
  ${SUMS.map((sum) => `${sum} INTEGER NOT NULL`).join(',\n  ')},
  PRIMARY KEY (${KEY})
) STRICT, WITHOUT ROWID;
INSERT INTO paidTotals SELECT ${keyOf('expenses')}, ${termsOf('expenses')
  .map((term) => `SUM(${term})`)
  .join(', ')}
  FROM expenses GROUP BY 1, 2, 3, 4, 5, 6;
CREATE TRIGGER paidAdded AFTER INSERT ON expenses BEGIN ${ADD_NEW} END;
CREATE TRIGGER paidChanged AFTER UPDATE ON expenses BEGIN ${TAKE_OLD} ${ADD_NEW} END;
CREATE TRIGGER paidRemoved AFTER DELETE ON expenses BEGIN ${TAKE_OLD} END;
`;
