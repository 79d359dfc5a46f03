// `refundOf` is no foreign key, since a refund outlives its expense.
export const EXPENSES = `
ALTER TABLE expenses ADD COLUMN kind TEXT NOT NULL DEFAULT 'expense';
ALTER TABLE expenses ADD COLUMN refundOf TEXT;
ALTER TABLE expenses ADD COLUMN spread TEXT;
ALTER TABLE expenses ADD COLUMN country TEXT;
ALTER TABLE expenses ADD COLUMN isPersonal INTEGER NOT NULL DEFAULT 0;
ALTER TABLE expenses ADD COLUMN categoryChosenAt TEXT;
CREATE INDEX refundsByTrip ON expenses (tripId, refundOf) WHERE kind = 'refund';
CREATE INDEX expensesSpread ON expenses (tripId) WHERE spread IS NOT NULL;
CREATE INDEX expensesTeaching ON expenses (item, categoryChosenAt, categoryId) WHERE categoryChosenAt IS NOT NULL;

-- The first format's categories by item. They wait here, unsynced, until a launch hands them to their expenses.
ALTER TABLE itemCategories RENAME TO formerLessons;
ALTER TABLE formerLessons DROP COLUMN stamps;

-- Spoken entries whose questions are open, as JSON. They are not synced.
CREATE TABLE waitingEntries (
  id TEXT PRIMARY KEY,
  tripId TEXT NOT NULL REFERENCES trips ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  entry TEXT NOT NULL
) STRICT;
`;
