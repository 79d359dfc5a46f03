import { TRIP_CHILD_COLUMNS } from './columns';

// Entries with the same state need the same thing done to their rate, so one of them speaks for all.
const RATE_STATE = `json_array(homeCurrency, currency, paymentMethodId = 'cash', rateStatus, rateSource,
  rateProblem, IIF(rateSource = 'exchanges', rate, NULL), IIF(convertedAmount IS NULL OR rateProvisional, day, NULL),
  IIF(rateProblem = 'tooLarge', id, NULL))`;

export const RATES = `
CREATE TABLE exchanges (${TRIP_CHILD_COLUMNS},
  day TEXT NOT NULL,
  gaveAmount INTEGER NOT NULL,
  gaveCurrency TEXT NOT NULL,
  gotAmount INTEGER NOT NULL,
  gotCurrency TEXT NOT NULL,
  gaveRate TEXT
) STRICT;
CREATE INDEX exchangesByTrip ON exchanges (tripId);

CREATE TABLE rateDays (
  date TEXT PRIMARY KEY,
  fetchedAt TEXT NOT NULL,
  isFinal INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- "date" is the day asked for, and "published" the day of the figure that came.
CREATE TABLE rateCache (
  date TEXT NOT NULL,
  base TEXT NOT NULL,
  target TEXT NOT NULL,
  rate TEXT NOT NULL,
  published TEXT NOT NULL,
  PRIMARY KEY (date, target, base)
) STRICT, WITHOUT ROWID;

CREATE INDEX expensesUnconverted ON expenses (tripId, day, occurredAt, id) WHERE convertedAmount IS NULL;
CREATE INDEX expensesByRateState ON expenses (tripId, ${RATE_STATE});
`;
