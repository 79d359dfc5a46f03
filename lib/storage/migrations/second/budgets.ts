import { TRIP_CHILD_COLUMNS } from '../first/columns';
import { markDeletions } from '../first/sync';

// Made anew, because the trip's total budget has no category. Dropping a table leaves no markers of deletion.
export const BUDGETS = `
CREATE TABLE formerBudgets AS SELECT * FROM budgets;
DROP TABLE budgets;
CREATE TABLE budgets (${TRIP_CHILD_COLUMNS},
  categoryId TEXT REFERENCES categories ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  amount INTEGER,
  currency TEXT NOT NULL,
  day TEXT NOT NULL,
  homeRate TEXT
) STRICT;
INSERT INTO budgets SELECT formerBudgets.*, homeCurrency, substr(createdAt, 1, 10), NULL
  FROM formerBudgets JOIN trips ON trips.id = tripId;
DROP TABLE formerBudgets;
${markDeletions('budgets', 'old.tripId')}
`;
