import type { Id } from '@/types/basics';
import type { Entry, Reply } from '@/types/entry';
import type { Parts } from './parts';

/** Tells the screen of each reply, and keeps the last change, which a bare "undo" takes back. */
export function createReplies({ expenses }: Parts) {
  const listeners = new Set<(tripId: Id, reply: Reply) => void>();
  let lastChange: (Reply & { tripId: Id }) | null = null;
  expenses.onAdded(() => (lastChange = null));

  function give({ tripId, heard }: Entry, reply: Reply): void {
    const { undo } = reply;
    const given = { ...reply, undo: undo && (() => undo().then(() => void (lastChange = null))) };
    lastChange = heard.change ? { ...given, tripId } : null;
    listeners.forEach((listener) => listener(tripId, given));
  }

  return {
    give,

    /** False when the last thing done on this trip was no change. */
    async undoChange(entry: Entry): Promise<boolean> {
      const { undo, title, tripId, opens } = lastChange ?? {};
      if (!undo || tripId !== entry.tripId) return false;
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
