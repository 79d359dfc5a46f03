import { backgroundStamp, countOfStamp, SEED_STAMP, stampAt, type Stamp } from '@/lib/domain/stamps';
import type { Id, Instant } from '@/types/basics';
import type { Database, SqlValue } from '@/types/database';
import { createReader, IN_LIST, type Reader } from './reader';
import { encodeRecord, fieldsOf, KINDS, scopeOf, tableOf, type Kind, type RecordOf, type Stamped } from './records';
import { validate } from './validate';

export type Patch<K extends Kind> = Partial<RecordOf<K>> & { id: Id };

/** The one write path: every record is validated and stamped, and its trip marked as changed. */
export interface Writer extends Reader {
  /** The time of this transaction. */
  now: Instant;
  /** Adds records, or replaces them whole. */
  put<K extends Kind>(kind: K, records: RecordOf<K>[]): Promise<void>;
  /**
   * Changes the given fields of the records that still exist. A `background` change, such as a fetched rate,
   * never beats a user's edit from another device.
   */
  update<K extends Kind>(kind: K, patches: Patch<K>[], options?: { background?: boolean }): Promise<void>;
  /** Final: the schema leaves a marker for each record and its children, and the ids cannot be used again. */
  remove(kind: Kind, ids: Id[]): Promise<void>;
  /** Writes records with the stamps that they came with. */
  store<K extends Kind>(kind: K, records: Stamped<K>[]): Promise<void>;
  /** Takes in deletions made elsewhere, of records that this device may never have had. */
  bury(kind: Kind, ids: Id[], scope: string): Promise<void>;
  /** Writes to a table that is not one of the kinds, such as the rate cache. */
  execute(table: string, sql: string, params?: SqlValue[]): Promise<void>;
}

export interface Change {
  tables: Set<string>;
  /** Trip ids, and `LISTS_SCOPE`. */
  scopes: Set<string>;
}

interface WriterSetup {
  now: Instant;
  /** This transaction's logical count: later than every stamp stored. */
  count: number;
  tag: string;
}

// The rows travel as one JSON parameter, so a chunk of any size is one call to the database's thread.
function upsertSql(kind: Kind): string {
  const columns = [...fieldsOf(kind), 'stamps'];
  return `INSERT INTO ${kind} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns
      .slice(1)
      .map((column) => `${column} = excluded.${column}`)
      .join(', ')}`;
}

function changedGroups<K extends Kind>(kind: K, before: RecordOf<K>, after: RecordOf<K>): string[] {
  const [oldRow, newRow] = [encodeRecord(kind, before), encodeRecord(kind, after)];
  return Object.entries(tableOf(kind).groups)
    .filter(([, fields]) => fields.some((field) => oldRow[field] !== newRow[field]))
    .map(([group]) => group);
}

const stampGroups = (groups: string[], stampOf: (group: string) => Stamp) =>
  Object.fromEntries(groups.map((group) => [group, stampOf(group)]));

export function createWriter(database: Database, { now, count, tag }: WriterSetup) {
  const reader = createReader(database);
  const stamp = stampAt(count, tag);
  const change: Change = { tables: new Set(), scopes: new Set() };
  let latestCount = count;
  let isUsersChange = false;

  async function store<K extends Kind>(kind: K, records: Stamped<K>[]) {
    if (records.length === 0) return;
    const rows = records.map(({ stamps, ...candidate }) => {
      const record = validate(kind, candidate);
      change.scopes.add(scopeOf(kind, record));
      for (const seen of Object.values(stamps).flatMap((each) => each.split('+'))) {
        latestCount = Math.max(latestCount, countOfStamp(seen));
      }
      return [...Object.values(encodeRecord(kind, record)), JSON.stringify(stamps)];
    });
    change.tables.add(kind);
    await database.query(upsertSql(kind), [JSON.stringify(rows)]);
  }

  async function erase(kind: Kind, ids: Id[]) {
    if (ids.length === 0) return;
    const params = [JSON.stringify(ids)];
    const removed = await database.query<{ id: Id; tripId?: Id }>(
      `DELETE FROM ${kind} WHERE id ${IN_LIST} RETURNING id${fieldsOf(kind).includes('tripId') ? ', tripId' : ''}`,
      params,
    );
    for (const record of removed) change.scopes.add(scopeOf(kind, record));
    // A deletion cascades.
    if (removed.length > 0) KINDS.forEach((each) => change.tables.add(each));
  }

  const writer: Writer = {
    ...reader,
    now,
    store,

    put(kind, records) {
      isUsersChange ||= records.length > 0;
      const stamps = stampGroups(Object.keys(tableOf(kind).groups), () => stamp);
      return store(
        kind,
        records.map((record) => ({ ...record, stamps })),
      );
    },

    async update(kind, patches, { background = false } = {}) {
      if (patches.length === 0) return;
      const patchesById = new Map<Id, object>(patches.map((patch) => [patch.id, patch]));
      const stored = await reader.findStamped(kind, `WHERE id ${IN_LIST}`, [JSON.stringify([...patchesById.keys()])]);
      const edited = stored.flatMap((before) => {
        const after = validate(kind, { ...before, ...patchesById.get(before.id) });
        const groups = changedGroups(kind, before, after);
        if (groups.length === 0) return [];
        const isDated = !background && 'updatedAt' in after;
        const stamps = stampGroups(isDated ? [...groups, 'updated'] : groups, (group) =>
          background ? backgroundStamp(before.stamps[group] ?? SEED_STAMP, stamp) : stamp,
        );
        return [{ ...after, ...(isDated && { updatedAt: now }), stamps: { ...before.stamps, ...stamps } }];
      });
      isUsersChange ||= !background && edited.length > 0;
      await store(kind, edited);
    },

    remove(kind, ids) {
      isUsersChange ||= ids.length > 0;
      return erase(kind, ids);
    },

    async bury(kind, ids, scope) {
      if (ids.length === 0) return;
      await erase(kind, ids);
      const marked = await database.query(
        'INSERT OR IGNORE INTO deletions SELECT ?, value, ? FROM json_each(?) RETURNING 1',
        [kind, scope, JSON.stringify(ids)],
      );
      if (marked.length === 0) return;
      change.tables.add('deletions');
      change.scopes.add(scope);
    },

    async execute(table, sql, params) {
      change.tables.add(table);
      await database.query(sql, params);
    },
  };

  /** Marks what changed, in the same transaction: the marks are the sync queue. */
  async function finish() {
    for (const [index, scope] of [...change.scopes].entries()) {
      await database.query(
        `INSERT INTO scopeVersions (scope, version, changes) VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET version = excluded.version, changes = changes + excluded.changes`,
        // A save counts as one change, however many scopes it touches.
        [scope, latestCount, Number(isUsersChange && index === 0)],
      );
    }
    return { change, latestCount };
  }

  return { writer, finish };
}
