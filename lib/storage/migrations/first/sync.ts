const markDeletions = (kind: string, scope: string) => `
CREATE TRIGGER ${kind}Deleted AFTER DELETE ON ${kind} BEGIN
  INSERT INTO deletions VALUES ('${kind}', old.id, ${scope}) ON CONFLICT DO NOTHING;
END;`;

export const SYNC = `
-- A row a trip, and one for the shared lists. The highest version is also the logical clock.
CREATE TABLE scopeVersions (
  scope TEXT PRIMARY KEY,
  version INTEGER NOT NULL,
  changes INTEGER NOT NULL DEFAULT 1
) STRICT;

CREATE TABLE deletions (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  scope TEXT NOT NULL,
  PRIMARY KEY (kind, id)
) STRICT, WITHOUT ROWID;
${markDeletions('trips', 'old.id')}
${['categories', 'paymentMethods'].map((kind) => markDeletions(kind, "'lists'")).join('')}
${['people', 'budgets', 'exchanges', 'handovers', 'expenses', 'photos'].map((kind) => markDeletions(kind, 'old.tripId')).join('')}
`;
