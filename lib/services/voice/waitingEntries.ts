import Big from 'big.js';
import { expenseIdOf } from '@/lib/domain/entry/expenses';
import type { Core } from '@/lib/services/core';
import type { Reader } from '@/lib/storage/reader';
import type { Id } from '@/types/basics';
import type { Entry } from '@/types/entry';

const KEY = 'waitingEntries';

async function isRefundMade(ledger: Reader, { reduces }: Entry) {
  if (!reduces) return false;
  const expense = await ledger.get('expenses', reduces.expenseId);
  return expense === null || new Big(expense.amount).lt(reduces.amount);
}

// The app can be killed between an entry's save and its removal from here.
async function isStillWaiting(ledger: Reader, entry: Entry) {
  if (await isRefundMade(ledger, entry)) return false;
  const { keepsAllPrices, prices } = entry.answers;
  const lastId = expenseIdOf(entry, keepsAllPrices ? prices.length - 1 : 0);
  return (await ledger.get('trips', entry.tripId)) !== null && (await ledger.get('expenses', lastId)) === null;
}

/** The entries whose questions are open, oldest first. They change in memory at once and outlive the app. */
export function createWaitingEntries({ repository, settings }: Core) {
  const listeners = new Set<() => void>();
  let entries: Entry[] = [];
  let loading: Promise<void> | null = null;

  function show(next: Entry[]) {
    entries = next;
    listeners.forEach((listener) => listener());
  }

  async function change(next: Entry[]) {
    show(next);
    await load();
    await settings.set(KEY, entries);
  }

  async function dropFinished() {
    const finished = new Set<Id>();
    await repository.read(async (ledger) => {
      for (const entry of entries) if (!(await isStillWaiting(ledger, entry))) finished.add(entry.id);
    });
    if (finished.size === 0) return;
    show(entries.filter(({ id }) => !finished.has(id)));
    await settings.set(KEY, entries);
  }

  async function readStored() {
    const stored = (await settings.get<Entry[]>(KEY)) ?? [];
    if (stored.length === 0) return;
    show([...stored.filter((entry) => !entries.some(({ id }) => id === entry.id)), ...entries]);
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
    if (tables.has('trips') || (tables.has('expenses') && entries.some(({ reduces }) => reduces)))
      load()
        .then(dropFinished)
        .catch(() => undefined);
  });

  return {
    load,
    all: () => entries,
    find: (id: Id) => entries.find((entry) => entry.id === id),
    add: (entry: Entry) => change([...entries, entry]),
    revise: (id: Id, revision: (entry: Entry) => Entry) =>
      change(entries.map((entry) => (entry.id === id ? revision(entry) : entry))),
    drop: (id: Id) => change(entries.filter((entry) => entry.id !== id)),
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
