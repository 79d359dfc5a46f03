import type { Stamp } from '@/lib/domain/stamps';
import type { SqlValue } from '@/types/database';
import { expenses } from './tables/expenses';
import { categories, paymentMethods } from './tables/lists';
import { handovers, people } from './tables/people';
import { photos } from './tables/photos';
import { exchanges } from './tables/rates';
import type { Codec, Table } from './tables/table';
import { budgets, trips } from './tables/trips';

// Parents come before their children.
const DEFINITIONS = {
  categories,
  paymentMethods,
  trips,
  people,
  budgets,
  exchanges,
  handovers,
  expenses,
  photos,
};

/** A kind of record, which is also its table's name. */
export type Kind = keyof typeof DEFINITIONS;

type Records = { [K in Kind]: (typeof DEFINITIONS)[K] extends Table<infer Item> ? Item : never };

export type RecordOf<K extends Kind> = Records[K] & { id: string };

export type Stamped<K extends Kind> = RecordOf<K> & { stamps: Record<string, Stamp> };

export type Row = Record<string, SqlValue>;

export const KINDS = Object.keys(DEFINITIONS) as Kind[];

export const byKind = <Value>(valueOf: (kind: Kind) => Value) =>
  Object.fromEntries(KINDS.map((kind) => [kind, valueOf(kind)])) as Record<Kind, Value>;

/** The scope of the records that belong to no trip. */
export const LISTS_SCOPE = 'lists';

export const tableOf = <K extends Kind>(kind: K) => DEFINITIONS[kind] as unknown as Table<RecordOf<K>>;

const FIELDS = byKind((kind) => ['id', ...Object.values(DEFINITIONS[kind].groups).flat()]);

export const fieldsOf = (kind: Kind): readonly string[] => FIELDS[kind];

const codecsOf = (kind: Kind) => (DEFINITIONS[kind].codecs ?? {}) as Record<string, Codec<unknown>>;

/** The trip that a record belongs to, or `LISTS_SCOPE`. */
export const scopeOf = (kind: Kind, record: { id: string; tripId?: string }): string =>
  kind === 'trips' ? record.id : (record.tripId ?? LISTS_SCOPE);

export function encodeRecord<K extends Kind>(kind: K, record: RecordOf<K>): Row {
  const codecs = codecsOf(kind);
  const row: Row = {};
  for (const field of fieldsOf(kind)) {
    const value = record[field as keyof RecordOf<K>];
    row[field] = value === null ? null : (codecs[field]?.encode(value) ?? (value as SqlValue));
  }
  return row;
}

/** Decodes the kind's own columns and passes any other through, so a query may select fewer or more. */
export function decodeRow<Item>(kind: Kind, row: Row): Item {
  const record: Record<string, unknown> = { ...row };
  for (const [field, codec] of Object.entries(codecsOf(kind))) {
    if (row[field] !== null && row[field] !== undefined) record[field] = codec.decode(row[field] as never);
  }
  return record as Item;
}
