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
`;
