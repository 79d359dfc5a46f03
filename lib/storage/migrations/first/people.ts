import { PRICED_COLUMNS, TRIP_CHILD_COLUMNS } from './columns';
import { SHARE_TOTALS } from './shareTotals';

export const PEOPLE = `
CREATE TABLE people (${TRIP_CHILD_COLUMNS},
  name TEXT NOT NULL,
  joinedOn TEXT,
  leftOn TEXT,
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX peopleByTrip ON people (tripId);

CREATE TABLE handovers (${TRIP_CHILD_COLUMNS}, ${PRICED_COLUMNS},
  fromId TEXT NOT NULL,
  toId TEXT NOT NULL,
  note TEXT NOT NULL,
  settles INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX handoversByTrip ON handovers (tripId);

-- Shares live on their expense, which merges them as one value and lets SQL group equal splits.
CREATE VIEW expenseShares AS
  SELECT expenses.tripId, expenses.id AS expenseId, share.key AS personId, share.value AS weight
  FROM expenses, json_each(expenses.shares) AS share;

CREATE INDEX expensesFromFund ON expenses (tripId, currency, amount, convertedAmount, paymentMethodId, payerId)
  WHERE payerId = 'fund';
${SHARE_TOTALS}`;
