import { strFromU8, strToU8 } from 'fflate';
import * as z from 'zod/mini';
import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { idField } from '@/lib/domain/fields';
import { STAMP_PATTERN } from '@/lib/domain/stamps';
import { BadFile, decodeOr, SYNC_LIMITS } from '@/lib/domain/sync/faults';
import { originOf } from '@/lib/domain/sync/lineage';
import { pace, pagesOf } from '@/lib/services/pace';
import { SCHEMA_VERSION } from '@/lib/storage/migrations/migrate';
import type { FormerLesson } from '@/lib/storage/queries/lessons';
import { LIST_KINDS } from '@/lib/storage/queries/lists';
import { deletedInScopes, idsInScopes, kindsOf, stampedByIds } from '@/lib/storage/queries/syncRecords';
import { isUnchanged, type Subject } from '@/lib/storage/queries/syncState';
import { byKind, fieldsOf, KINDS, LISTS_SCOPE, scopeOf, tableOf, type Kind, type Stamped } from '@/lib/storage/records';
import { validate } from '@/lib/storage/validate';
import type { Repository } from '@/lib/storage/repository';
import type { Id } from '@/types/basics';
import type { ListKind } from '@/types/lists';
import { unpack } from './packing';
import { deletedEntry } from './standIns';

export interface Snapshot {
  subject: string;
  records: { [K in Kind]: Stamped<K>[] };
  deleted: Record<Kind, Id[]>;
  formerLessons: FormerLesson[];
  textBytes: number;
}

/** A subject as it is to be written or merged, where that is not as it is stored. */
export interface Edition {
  subject: string;
  records<K extends Kind>(kind: K, records: Stamped<K>[]): Stamped<K>[];
  deleted(kind: Kind, ids: Id[]): Id[];
}

/** Opens a snapshot and a backup's manifest. The format rises with the schema, since records are stored whole. */
export const SIGNATURE = { app: 'voice-ledger', format: SCHEMA_VERSION };

const signature = z.looseObject({ app: z.literal(SIGNATURE.app), format: z.int().check(z.positive()) });

export function readSigned(bytes: Uint8Array): Record<string, unknown> {
  const signed = decodeOr('foreign', () => signature.parse(JSON.parse(strFromU8(bytes))));
  if (signed.format > SIGNATURE.format) throw new BadFile('newer');
  return signed;
}

const NEWLINE = 10;

const lineOf = (value: object) => strToU8(`${JSON.stringify(value)}\n`);

function inFixedOrder<K extends Kind>(kind: K, record: Stamped<K>) {
  const stamps = Object.keys(tableOf(kind).groups).map((group) => [group, record.stamps[group] || undefined]);
  return {
    ...Object.fromEntries(fieldsOf(kind).map((field) => [field, record[field as 'id']])),
    stamps: Object.fromEntries(stamps),
  };
}

/**
 * A subject as lines of JSON, the same to the byte on devices that agree. It is read a page at a time, and
 * given up (null) if the subject changes meanwhile, so it never mixes two states.
 */
export async function writeSnapshot(
  repository: Repository,
  subject: Pick<Subject, 'id' | 'scopes' | 'version'>,
  edition?: Edition,
): Promise<Uint8Array[] | null> {
  const lines = [lineOf({ ...SIGNATURE, subject: edition?.subject ?? subject.id })];
  for (const kind of kindsOf(subject.id)) {
    const [ids, deleted] = await repository.read(
      async (ledger) =>
        [await idsInScopes(ledger, kind, subject.scopes), await deletedInScopes(ledger, kind, subject.scopes)] as const,
    );
    lines.push(
      ...pagesOf(edition?.deleted(kind, deleted) ?? deleted, 5000).map((page) => lineOf({ kind, deleted: page })),
    );
    for (const page of pagesOf(ids)) {
      const records = await repository.read(
        async (ledger) => (await isUnchanged(ledger, subject)) && stampedByIds(ledger, kind, page),
      );
      if (!records) return null;
      const written = edition?.records(kind, records) ?? records;
      lines.push(lineOf({ kind, records: written.map((record) => inFixedOrder(kind, record)) }));
      await pace();
    }
  }
  return (await repository.read((ledger) => isUnchanged(ledger, subject))) ? lines : null;
}

const pageSchema = z.object({
  kind: z.enum(KINDS),
  deleted: z._default(z.array(idField), []),
  records: z._default(
    z.array(z.looseObject({ stamps: z.record(z.string(), z.string().check(z.regex(STAMP_PATTERN))) })),
    [],
  ),
});

const formerLessonsSchema = z.array(z.object({ id: z.string().check(z.maxLength(500)), categoryId: idField }));

function addPage({ subject, records, deleted, formerLessons }: Snapshot, line: Uint8Array) {
  const read = JSON.parse(strFromU8(line)) as { kind: unknown; records: unknown };
  if (read.kind === 'itemCategories') return void formerLessons.push(...formerLessonsSchema.parse(read.records));
  const page = pageSchema.parse(read);
  // The first format's budgets have neither a currency nor a day. The migration gives them the same.
  const [trip] = records.trips;
  const implied = page.kind === 'budgets' && { currency: trip?.homeCurrency, day: trip?.createdAt.slice(0, 10) };
  if (!kindsOf(subject).includes(page.kind)) throw new BadFile('damaged');
  for (const id of page.deleted) deleted[page.kind].push(id);
  const addRecords = <K extends Kind>(kind: K) =>
    page.records.forEach((record) =>
      records[kind].push({ ...validate(kind, { ...implied, ...record }), stamps: record.stamps }),
    );
  addRecords(page.kind);
}

/** What the store would otherwise refuse halfway through the merge. */
function isCoherent({ subject, records, deleted }: Snapshot): boolean {
  const [trip] = records.trips;
  const scope = subject === LISTS_SCOPE ? subject : trip?.id;
  const expenseIds = new Set(records.expenses.map(({ id }) => id));
  return (
    KINDS.every((kind) => records[kind].every((record) => scopeOf(kind, record) === scope)) &&
    [scope ?? subject, ...deleted.trips].every((id) => originOf(id) === subject) &&
    !records.categories.some(({ id, removedAs }) => id === OTHER_CATEGORY_ID && removedAs) &&
    [...records.categories, ...records.paymentMethods].every(({ removedAs, heirId }) => removedAs || !heirId) &&
    records.photos.every(({ expenseId }) => expenseIds.has(expenseId)) &&
    [...records.expenses, ...records.handovers].every(
      ({ convertedAmount, rateStatus }) => (convertedAmount === null) === ['pending', 'missing'].includes(rateStatus),
    )
  );
}

/** The first format has a marker for a deleted category or payment method, where later ones keep its record. */
function upgradeLists<K extends ListKind>({ records, deleted }: Snapshot, kind: K) {
  for (const id of deleted[kind].splice(0)) records[kind].push(deletedEntry(kind, id));
}

const emptyByKind = () => byKind((): never[] => []);

/** Checks all of it, so that a bad file is refused before it has changed anything. */
export async function readSnapshot(
  packed: Uint8Array,
  maxTextBytes: number = SYNC_LIMITS.textBytes,
): Promise<Snapshot> {
  const text = await unpack(packed, 'gzip', maxTextBytes);
  let start = 0;
  function nextLine() {
    const end = text.indexOf(NEWLINE, start);
    if (end < 0) throw new BadFile('damaged');
    if (end - start > SYNC_LIMITS.fileBytes) throw new BadFile('tooLarge');
    const line = text.subarray(start, end);
    start = end + 1;
    return line;
  }
  const subject = decodeOr('damaged', () => idField.parse(readSigned(nextLine()).subject));
  const snapshot: Snapshot = {
    subject,
    records: emptyByKind(),
    deleted: emptyByKind(),
    formerLessons: [],
    textBytes: text.length,
  };
  while (start < text.length) {
    decodeOr('damaged', () => addPage(snapshot, nextLine()));
    await pace();
  }
  for (const kind of LIST_KINDS) upgradeLists(snapshot, kind);
  if (!isCoherent(snapshot)) throw new BadFile('damaged');
  return snapshot;
}
