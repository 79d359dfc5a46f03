import Big from 'big.js';
import { expenseIdOf } from '@/lib/domain/entry/expenses';
import { upgraded } from '@/lib/domain/entry/formerEntries';
import type { Core } from '@/lib/services/core';
import { removeEntries, storedEntries, storeEntry } from '@/lib/storage/queries/waitingEntries';
import type { Reader } from '@/lib/storage/reader';
import type { Decimal, Id } from '@/types/basics';
import type { Entry } from '@/types/entry';

/** Where the first release kept them, among the settings. */
const FORMER_KEY = 'waitingEntries';

/** It made a refund by opening the expense to be reduced, and noted the amount that this had then. */
type FormerEntry = Entry & { reduces?: { expenseId: Id; amount: Decimal } };

async function isRefundMade(ledger: Reader, { reduces }: FormerEntry) {
  if (!reduces) return false;
  const expense = await ledger.get('expenses', reduces.expenseId);
  return expense === null || new Big(expense.amount).lt(reduces.amount);
}

// The app can be killed between an entry's save and its removal from here.
async function isStillWaiting(ledger: Reader, entry: Entry) {
  const { keepsAllPrices, prices } = entry.answers;
  const lastId = expenseIdOf(entry, keepsAllPrices ? prices.length - 1 : 0);
  const saved = await ledger.get(entry.answers.exchange ? 'exchanges' : 'expenses', lastId);
  return saved === null && (await ledger.get('trips', entry.tripId)) !== null;
}

/** The entries whose questions are open, oldest first. They change in memory at once and outlive the app. */
export function createWaitingEntries({ repository, settings }: Core) {
  const listeners = new Set<() => void>();
  let entries: Entry[] = [];
  let loading: Promise<void> | null = null;

  const find = (id: Id) => entries.find((entry) => entry.id === id);

  function show(next: Entry[]) {
    entries = next;
    listeners.forEach((listener) => listener());
  }

  async function dropFinished() {
    const finished: Id[] = [];
    await repository.read(async (ledger) => {
      for (const entry of entries) if (!(await isStillWaiting(ledger, entry))) finished.push(entry.id);
    });
    if (finished.length > 0) await drop(...finished);
  }

  function drop(...ids: Id[]): Promise<void> {
    show(entries.filter(({ id }) => !ids.includes(id)));
    return repository.write((ledger) => removeEntries(ledger, ids));
  }

  /** Stores the entry as it stands when the write's turn comes. */
  function change(id: Id, next: Entry[]): Promise<void> {
    show(next);
    return repository.write(async (ledger) => {
      const entry = find(id);
      if (entry) await storeEntry(ledger, entry);
    });
  }

  async function carryOver() {
    const former = (await settings.get<FormerEntry[]>(FORMER_KEY)) ?? [];
    if (former.length === 0) return;
    await repository.write(async (ledger) => {
      const stored = new Set((await storedEntries(ledger)).map(({ id }) => id));
      for (const entry of former) {
        if (!stored.has(entry.id) && !(await isRefundMade(ledger, entry))) await storeEntry(ledger, entry);
      }
    });
    await settings.set(FORMER_KEY, []);
  }

  async function readStored() {
    // What cannot be carried over now stays where it is until the next launch.
    await carryOver().catch(() => undefined);
    const stored = await repository.read(storedEntries);
    if (stored.length === 0) return;
    show([...stored.filter(({ id }) => !find(id)).map(upgraded), ...entries]);
    await dropFinished();
  }

  function load(): Promise<void> {
    loading ??= readStored().catch((error: unknown) => {
      loading = null;
      throw error;
    });
    return loading;
  }

  // A deleted trip takes its words with it. What fails here is done again at the next launch.
  repository.subscribe(({ tables }) => {
    if (tables.has('trips'))
      load()
        .then(dropFinished)
        .catch(() => undefined);
  });

  return {
    load,
    all: () => entries,
    find,
    add: (entry: Entry) => change(entry.id, [...entries, entry]),
    revise: (id: Id, revision: (entry: Entry) => Entry) =>
      change(
        id,
        entries.map((entry) => (entry.id === id ? revision(entry) : entry)),
      ),
    drop: (id: Id) => drop(id),
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
