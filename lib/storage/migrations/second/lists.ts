const OLDEST_STAMP = '0000000000-0';

// The first format kept only a marker of a deleted entry. It becomes a row again: as it was seeded, or else unnamed
// until a device or a backup that knows its name is met.
const keepDeleted = (kind: string, seeds: string, unnamed: string) => `
ALTER TABLE ${kind} ADD COLUMN removedAs TEXT;
ALTER TABLE ${kind} ADD COLUMN heirId TEXT;
DROP TRIGGER ${kind}Deleted;
DROP TRIGGER ${kind}StayDeleted;
INSERT INTO ${kind} SELECT *, 'deleted', NULL FROM (VALUES ${seeds})
  WHERE column1 IN (SELECT id FROM deletions WHERE kind = '${kind}');
INSERT OR IGNORE INTO ${kind} SELECT id, '{}', 'Unnamed', ${unnamed}, 1000000, 'deleted', NULL
  FROM deletions WHERE kind = '${kind}';
UPDATE ${kind} SET stamps = '{"removal":"${OLDEST_STAMP}"}' WHERE removedAs IS NOT NULL;
DELETE FROM deletions WHERE kind = '${kind}';`;

const CATEGORIES = `
  ('food', '{}', 'Food', 'restaurant-outline', '#22c55e', 0),
  ('transport', '{}', 'Transport', 'bus-outline', '#f97316', 1),
  ('lodging', '{}', 'Lodging', 'bed-outline', '#3b82f6', 2),
  ('shopping', '{}', 'Shopping', 'bag-handle-outline', '#ec4899', 3),
  ('activities', '{}', 'Activities', 'ticket-outline', '#14b8a6', 4)`;

const METHODS = `
  ('cash', '{}', 'Cash', '["cash"]', 0),
  ('card', '{}', 'Card', '["card","credit","debit"]', 1),
  ('transfer', '{}', 'Transfer', '[]', 2)`;

export const LISTS = `
${keepDeleted('categories', CATEGORIES, "'shapes-outline', '#64748b'")}
${keepDeleted('paymentMethods', METHODS, "'[]'")}
CREATE INDEX expensesByCategory ON expenses (categoryId, tripId, day, occurredAt, id);
CREATE INDEX expensesByMethod ON expenses (paymentMethodId);
`;
