import { TRIP_CHILD_COLUMNS } from './columns';

export const RATES = `
CREATE TABLE exchanges (${TRIP_CHILD_COLUMNS},
  day TEXT NOT NULL,
  gaveAmount INTEGER NOT NULL,
  gaveCurrency TEXT NOT NULL,
  gotAmount INTEGER NOT NULL,
  gotCurrency TEXT NOT NULL
) STRICT;

CREATE INDEX expensesUnconverted ON expenses (tripId, day, occurredAt, id) WHERE convertedAmount IS NULL;
`;
