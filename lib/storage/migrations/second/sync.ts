export const RESTORE = `
-- Has a row from the start of a restore until the transaction that completes it.
CREATE TABLE unfinishedRestore (startedAt TEXT NOT NULL) STRICT;
`;
