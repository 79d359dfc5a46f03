export type SqlValue = string | number | null;

/** One open SQLite connection. Only the repository uses it, one call at a time. */
export interface Database {
  /** Runs statements that take no parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and gives its rows, if it has any. */
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}
