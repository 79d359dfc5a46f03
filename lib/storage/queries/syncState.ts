import { originOf } from '@/lib/domain/sync/lineage';
import { IN_LIST, type Reader } from '../reader';
import { LISTS_SCOPE } from '../records';
import type { Writer } from '../writer';

/** What one snapshot is about: the shared lists, or a trip with any "Recovered" trip that followed it. */
export interface Subject {
  id: string;
  scopes: string[];
  version: number;
  isUploaded: boolean;
  /** The user's changes since it was last uploaded. */
  changes: number;
}

export interface HeldState {
  subject: string;
  state: string;
  version: number | null;
}

/** The lists come first, since trips refer to them. */
export async function listSubjects(ledger: Reader): Promise<Subject[]> {
  const rows = await ledger.select<{ scope: string; version: number; uploadedVersion: number; changes: number }>(
    'SELECT * FROM scopeVersions ORDER BY scope != ?, scope',
    [LISTS_SCOPE],
  );
  const subjects = new Map<string, Subject>();
  for (const { scope, version, uploadedVersion, changes } of rows) {
    const id = originOf(scope);
    const subject = subjects.get(id) ?? { id, scopes: [], version: 0, isUploaded: true, changes: 0 };
    subject.scopes.push(scope);
    subject.version = Math.max(subject.version, version);
    subject.isUploaded &&= uploadedVersion === version;
    subject.changes += changes;
    subjects.set(id, subject);
  }
  return [...subjects.values()];
}

export async function isUnchanged(ledger: Reader, { id, version }: Pick<Subject, 'id' | 'version'>): Promise<boolean> {
  const later = await ledger.select('SELECT 1 FROM scopeVersions WHERE (scope = ? OR scope GLOB ?) AND version > ?', [
    id,
    `${id}-r[0-9]*`,
    version,
  ]);
  return later.length === 0;
}

export const markUploaded = (ledger: Writer, { scopes, version }: Subject): Promise<void> =>
  ledger.execute(
    'scopeVersions',
    `UPDATE scopeVersions SET uploadedVersion = version, changes = 0 WHERE scope ${IN_LIST} AND version <= ?`,
    [JSON.stringify(scopes), version],
  );

export const heldStates = (ledger: Reader, subject: string): Promise<HeldState[]> =>
  ledger.select('SELECT * FROM heldStates WHERE subject = ?', [subject]);

export const holdState = (ledger: Writer, { subject, state, version }: HeldState): Promise<void> =>
  ledger.execute('heldStates', 'INSERT OR REPLACE INTO heldStates VALUES (?, ?, ?)', [subject, state, version]);

export const dropStates = (ledger: Writer, subject: string, states: string[]): Promise<void> =>
  ledger.execute('heldStates', `DELETE FROM heldStates WHERE subject = ? AND state ${IN_LIST}`, [
    subject,
    JSON.stringify(states),
  ]);

export const isRestoreUnfinished = async (ledger: Reader): Promise<boolean> =>
  (await ledger.select('SELECT 1 FROM unfinishedRestore')).length > 0;

export const beginRestore = (ledger: Writer): Promise<void> =>
  ledger.execute('unfinishedRestore', 'INSERT INTO unfinishedRestore VALUES (?)', [ledger.now]);

export const endRestore = (ledger: Writer): Promise<void> =>
  ledger.execute('unfinishedRestore', 'DELETE FROM unfinishedRestore');
