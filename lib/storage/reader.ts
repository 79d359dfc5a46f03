import type { Id } from '@/types/basics';
import type { Database, SqlValue } from '@/types/database';
import { decodeRow, fieldsOf, tableOf, type Kind, type RecordOf, type Row, type Stamped } from './records';

/** Reads within one turn of the queue. SQL stays in `lib/storage`: other layers call its query functions. */
export interface Reader {
  get<K extends Kind>(kind: K, id: Id): Promise<RecordOf<K> | null>;
  /** All of a kind, or one trip's, in the user's order where there is one. Not for a screen of expenses. */
  list<K extends Kind>(kind: K, tripId?: Id): Promise<RecordOf<K>[]>;
  /** Records by the SQL that follows `FROM kind`. */
  find<K extends Kind>(kind: K, clauses: string, params?: SqlValue[]): Promise<RecordOf<K>[]>;
  findStamped<K extends Kind>(kind: K, clauses: string, params?: SqlValue[]): Promise<Stamped<K>[]>;
  select: Database['query'];
}

/** Binds a list of any length as one parameter: `WHERE id ${IN_LIST}` with `[JSON.stringify(ids)]`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

const listedOf = (kind: Kind) => `WHERE (${tableOf(kind).listed ?? 'true'})`;

export function createReader(database: Database): Reader {
  async function find<K extends Kind>(kind: K, clauses: string, params?: SqlValue[]) {
    const rows = await database.query<Row>(`SELECT ${fieldsOf(kind).join(', ')} FROM ${kind} ${clauses}`, params);
    return rows.map((row) => decodeRow<RecordOf<K>>(kind, row));
  }

  return {
    find,
    select: (sql, params) => database.query(sql, params),
    get: async (kind, id) => (await find(kind, `${listedOf(kind)} AND id = ?`, [id]))[0] ?? null,
    list(kind, tripId) {
      const order = fieldsOf(kind).includes('sortOrder') ? 'ORDER BY sortOrder, id' : 'ORDER BY id';
      if (tripId === undefined) return find(kind, `${listedOf(kind)} ${order}`);
      return find(kind, `${listedOf(kind)} AND tripId = ? ${order}`, [tripId]);
    },
    async findStamped<K extends Kind>(kind: K, clauses: string, params?: SqlValue[]) {
      const rows = await database.query<Row>(`SELECT * FROM ${kind} ${clauses}`, params);
      return rows.map(
        (row) => ({ ...decodeRow<RecordOf<K>>(kind, row), stamps: JSON.parse(String(row.stamps)) }) as Stamped<K>,
      );
    },
  };
}
