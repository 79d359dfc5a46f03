import { TRIP_CHILD_COLUMNS } from './columns';

export const PHOTOS = `
CREATE TABLE photos (${TRIP_CHILD_COLUMNS},
  expenseId TEXT NOT NULL REFERENCES expenses ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  fileName TEXT NOT NULL,
  position INTEGER NOT NULL,
  takenAt TEXT NOT NULL,
  lat REAL,
  lng REAL
) STRICT;
CREATE INDEX photosByExpense ON photos (expenseId);
CREATE INDEX photosByTrip ON photos (tripId);
CREATE INDEX photosByFile ON photos (fileName);

-- Files that may have no row: those being written, and those whose row has gone by any route.
CREATE TABLE loosePhotoFiles (fileName TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
CREATE TRIGGER photoFileFreed AFTER DELETE ON photos BEGIN
  INSERT INTO loosePhotoFiles VALUES (old.fileName) ON CONFLICT DO NOTHING;
END;
`;
