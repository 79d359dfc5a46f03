import { successorOf } from '@/lib/domain/sync/lineage';
import type { Id } from '@/types/basics';
import type { Photo } from '@/types/expense';
import { IN_LIST, type Reader } from '../reader';
import { fieldsOf, KINDS, LISTS_SCOPE, type Kind, type Stamped } from '../records';

/** The kinds that belong to a trip, parents first. */
export const CHILD_KINDS = KINDS.filter((kind) => fieldsOf(kind).includes('tripId'));

export const kindsOf = (subject: string): Kind[] =>
  KINDS.filter((kind) => (kind === 'trips' || CHILD_KINDS.includes(kind)) === (subject !== LISTS_SCOPE));

async function selectIds(ledger: Reader, source: string, params: string[] = []): Promise<Id[]> {
  return (await ledger.select<{ id: Id }>(`SELECT id FROM ${source} ORDER BY id`, params)).map(({ id }) => id);
}

export function idsInScopes(ledger: Reader, kind: Kind, scopes: string[]): Promise<Id[]> {
  if (scopes.includes(LISTS_SCOPE)) return selectIds(ledger, kind);
  return selectIds(ledger, `${kind} WHERE ${kind === 'trips' ? 'id' : 'tripId'} ${IN_LIST}`, [JSON.stringify(scopes)]);
}

export const deletedInScopes = (ledger: Reader, kind: Kind, scopes: string[]): Promise<Id[]> =>
  selectIds(ledger, `deletions WHERE kind = ? AND scope ${IN_LIST}`, [kind, JSON.stringify(scopes)]);

export const deletedAmong = async (ledger: Reader, kind: Kind, ids: Id[]): Promise<Set<Id>> =>
  new Set(await selectIds(ledger, `deletions WHERE kind = ? AND id ${IN_LIST}`, [kind, JSON.stringify(ids)]));

export const isDeleted = async (ledger: Reader, kind: Kind, id: Id): Promise<boolean> =>
  (await deletedAmong(ledger, kind, [id])).has(id);

export const storedAmong = async (ledger: Reader, kind: Kind, ids: Id[]): Promise<Set<Id>> =>
  new Set(await selectIds(ledger, `${kind} WHERE id ${IN_LIST}`, [JSON.stringify(ids)]));

/** The id itself, or else the first of its successors, that is neither deleted nor about to be. */
export async function livingId(ledger: Reader, kind: Kind, id: Id, going: Id[] = []): Promise<Id> {
  const isGone = going.includes(id) || (await isDeleted(ledger, kind, id));
  return isGone ? livingId(ledger, kind, successorOf(id), going) : id;
}

export const stampedByIds = <K extends Kind>(ledger: Reader, kind: K, ids: Id[]): Promise<Stamped<K>[]> =>
  ledger.findStamped(kind, `WHERE id ${IN_LIST} ORDER BY id`, [JSON.stringify(ids)]);

/** The expenses of a trip that any of these people paid or shared. */
export const expensesNaming = (ledger: Reader, tripId: Id, personIds: Id[], limit: number) =>
  ledger.find(
    'expenses',
    `WHERE tripId = ? AND EXISTS (
       SELECT 1 FROM json_each(?) WHERE value = payerId OR instr(shares, '"' || value || '":') > 0) LIMIT ${limit}`,
    [tripId, JSON.stringify(personIds)],
  );

export type PhotoFile = Pick<Photo, 'id' | 'fileName'>;

export const allPhotoFiles = (ledger: Reader): Promise<PhotoFile[]> =>
  ledger.select('SELECT id, fileName FROM photos ORDER BY takenAt DESC, id');
