export const TRIP_CHILD_COLUMNS = `
  id TEXT PRIMARY KEY,
  tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  stamps TEXT NOT NULL`;

// Money is in whole thousandths. A rate is decimal text.
export const PRICED_COLUMNS = `
  amount INTEGER NOT NULL CHECK (amount > 0),
  currency TEXT NOT NULL,
  occurredAt TEXT NOT NULL,
  utcOffset INTEGER NOT NULL,
  day TEXT NOT NULL,
  homeCurrency TEXT NOT NULL,
  rate TEXT,
  rateDate TEXT,
  convertedAmount INTEGER,
  rateStatus TEXT NOT NULL CHECK ((convertedAmount IS NULL) = (rateStatus IN ('pending', 'missing'))),
  rateSource TEXT,
  rateProvisional INTEGER NOT NULL,
  rateProblem TEXT`;
