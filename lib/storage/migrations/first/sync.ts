// A marker is for good: a record stored under its id would be deleted again by the next merge.
export const markDeletions = (kind: string, scope: string) => `
CREATE TRIGGER ${kind}Deleted AFTER DELETE ON ${kind} BEGIN
  INSERT INTO deletions VALUES ('${kind}', old.id, ${scope}) ON CONFLICT DO NOTHING;
END;
CREATE TRIGGER ${kind}StayDeleted BEFORE INSERT ON ${kind}
WHEN EXISTS (SELECT 1 FROM deletions WHERE kind = '${kind}' AND id = new.id) BEGIN
  SELECT RAISE(ABORT, 'This has been deleted.');
END;`;

export const SYNC = `
-- A row a trip, and one for the shared lists. The highest version is also the logical clock.
CREATE TABLE scopeVersions (
  scope TEXT PRIMARY KEY,
  version INTEGER NOT NULL,
  -- The version that iCloud is known to hold, and the user's changes since.
  uploadedVersion INTEGER NOT NULL DEFAULT 0,
  changes INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- Snapshots whose every fact this device has. One with a version is exactly its own state at that version.
CREATE TABLE heldStates (
  subject TEXT NOT NULL,
  state TEXT NOT NULL,
  version INTEGER,
  PRIMARY KEY (subject, state)
) STRICT, WITHOUT ROWID;

CREATE TABLE deletions (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  scope TEXT NOT NULL,
  PRIMARY KEY (kind, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX deletionsByScope ON deletions (scope, kind);
${markDeletions('trips', 'old.id')}
${['categories', 'paymentMethods'].map((kind) => markDeletions(kind, "'lists'")).join('')}
${['people', 'budgets', 'exchanges', 'handovers', 'expenses', 'photos'].map((kind) => markDeletions(kind, 'old.tripId')).join('')}
`;
