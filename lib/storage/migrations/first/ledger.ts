import { PRICED_COLUMNS, TRIP_CHILD_COLUMNS } from './columns';

// References are checked at commit, so that a merge can store records first and mend their links after.
export const LEDGER = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  stamps TEXT NOT NULL,
  name TEXT NOT NULL,
  icon TEXT NOT NULL,
  color TEXT NOT NULL,
  sortOrder INTEGER NOT NULL
) STRICT;

CREATE TABLE paymentMethods (
  id TEXT PRIMARY KEY,
  stamps TEXT NOT NULL,
  name TEXT NOT NULL,
  aliases TEXT NOT NULL,
  sortOrder INTEGER NOT NULL
) STRICT;

CREATE TABLE itemCategories (
  id TEXT PRIMARY KEY,
  stamps TEXT NOT NULL,
  categoryId TEXT NOT NULL
) STRICT;

CREATE TABLE trips (
  id TEXT PRIMARY KEY,
  stamps TEXT NOT NULL,
  name TEXT NOT NULL,
  startDate TEXT NOT NULL,
  endDate TEXT,
  homeCurrency TEXT NOT NULL,
  isSample INTEGER NOT NULL,
  mePersonId TEXT,
  shareWithEveryone INTEGER NOT NULL,
  usualPayerId TEXT,
  usualPaymentMethodId TEXT,
  iPaidMeans TEXT,
  currencySettledIn TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE budgets (${TRIP_CHILD_COLUMNS},
  categoryId TEXT NOT NULL REFERENCES categories ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  amount INTEGER
) STRICT;

CREATE TABLE expenses (${TRIP_CHILD_COLUMNS}, ${PRICED_COLUMNS},
  item TEXT NOT NULL,
  categoryId TEXT NOT NULL REFERENCES categories DEFERRABLE INITIALLY DEFERRED,
  paymentMethodId TEXT NOT NULL REFERENCES paymentMethods DEFERRABLE INITIALLY DEFERRED,
  lat REAL,
  lng REAL,
  placeName TEXT,
  payerId TEXT,
  shares TEXT NOT NULL,
  splitMode TEXT NOT NULL,
  source TEXT NOT NULL,
  transcript TEXT,
  note TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;
CREATE INDEX expensesInOrder ON expenses (tripId, day, occurredAt, id);
CREATE INDEX expensesByCurrency ON expenses (tripId, currency, occurredAt);

INSERT INTO categories VALUES
  ('food', '{}', 'Food', 'restaurant-outline', '#22c55e', 0),
  ('transport', '{}', 'Transport', 'bus-outline', '#f97316', 1),
  ('lodging', '{}', 'Lodging', 'bed-outline', '#3b82f6', 2),
  ('shopping', '{}', 'Shopping', 'bag-handle-outline', '#ec4899', 3),
  ('activities', '{}', 'Activities', 'ticket-outline', '#14b8a6', 4),
  ('other', '{}', 'Other', 'shapes-outline', '#64748b', 5);

INSERT INTO paymentMethods VALUES
  ('cash', '{}', 'Cash', '["cash"]', 0),
  ('card', '{}', 'Card', '["card","credit","debit"]', 1),
  ('transfer', '{}', 'Transfer', '[]', 2);
`;
