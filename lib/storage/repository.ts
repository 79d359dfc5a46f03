import type { Instant } from '@/types/basics';
import type { Database } from '@/types/database';
import { migrate } from './migrations/migrate';
import { createReader, type Reader } from './reader';
import { inTransaction } from './transaction';
import { createWriter, type Change, type Writer } from './writer';

/** Reads and writes take turns in one queue, so a job must not wait on another job, the network or the user. */
export interface Repository {
  read<Result>(job: (ledger: Reader) => Promise<Result>): Promise<Result>;
  /** One transaction: all of it is stored, or none. */
  write<Result>(job: (ledger: Writer) => Promise<Result>): Promise<Result>;
  /** Tells of each committed change. Returns the way to stop. */
  subscribe(listener: (change: Change) => void): () => void;
}

interface RepositorySetup {
  now: () => Instant;
  newId: () => string;
}

export async function openRepository(database: Database, { now, newId }: RepositorySetup): Promise<Repository> {
  // Secure deletion overwrites what the user deletes, instead of leaving it in free pages.
  await database.exec('PRAGMA foreign_keys = ON; PRAGMA secure_delete = FAST');
  await migrate(database);
  await database.exec('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');

  const reader = createReader(database);
  const listeners = new Set<(change: Change) => void>();
  const tag = newId().slice(-6);
  const [stored] = await database.query<{ count: number | null }>('SELECT MAX(version) AS count FROM scopeVersions');
  let count = stored?.count ?? 0;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = queue.then(job);
    queue = result.catch(() => undefined);
    return result;
  }

  async function transact<Result>(job: (ledger: Writer) => Promise<Result>) {
    const time = now();
    const { writer, finish } = createWriter(database, { now: time, count: Math.max(count + 1, Date.parse(time)), tag });
    const outcome = await inTransaction(database, async () => ({ result: await job(writer), ...(await finish()) }));
    count = outcome.latestCount;
    return outcome;
  }

  return {
    read: (job) => enqueue(() => job(reader)),
    async write(job) {
      const { result, change } = await enqueue(() => transact(job));
      if (change.tables.size > 0) listeners.forEach((listener) => listener(change));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const CHUNK_SIZE = 200;

/** Bulk work as many small transactions, so that a save never waits long behind it. */
export async function writeInChunks<Item>(
  repository: Repository,
  items: Item[],
  job: (ledger: Writer, chunk: Item[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    await repository.write((ledger) => job(ledger, items.slice(start, start + CHUNK_SIZE)));
  }
}
