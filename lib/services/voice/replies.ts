import type { Id } from '@/types/basics';
import type { Entry, Reply } from '@/types/entry';
import type { Parts } from './parts';
import { isFresh } from './targets';

/** Tells the screen of each reply, and keeps the last change, which a bare "undo" takes back. */
export function createReplies({ expenses }: Parts) {
  const listeners = new Set<(tripId: Id, reply: Reply) => void>();
  let lastChange: (Reply & { entry: Entry }) | null = null;
  expenses.onAdded(() => (lastChange = null));

  function give(entry: Entry, reply: Reply): void {
    const { undo } = reply;
    const given = { ...reply, undo: undo && (() => undo().then(() => void (lastChange = null))) };
    if (reply.kind === 'done') lastChange = entry.heard.change ? { ...given, entry } : null;
    listeners.forEach((listener) => listener(entry.tripId, given));
  }

  const changeBefore = (entry: Entry) =>
    lastChange?.entry.tripId === entry.tripId && isFresh(lastChange.entry.moment.occurredAt, entry) ? lastChange : null;

  return {
    give,

    /** The change that was the last thing done, a moment before this entry. */
    changeBefore,

    /** False when the last thing done on this trip was no change. */
    async undoChange(entry: Entry): Promise<boolean> {
      const { undo, title, opens } = changeBefore(entry) ?? {};
      if (!undo) return false;
      await undo();
      give(entry, { kind: 'done', title: 'Undone', detail: `Taken back: ${title}`, opens });
      return true;
    },

    subscribe(listener: (tripId: Id, reply: Reply) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
