import { Refusal } from '@/lib/domain/errors';
import type { StorageAdapter } from '@/types/adapters';

const LOCK = 'ledger-database';

// A reloaded page's lock takes a moment to go, and that is not another tab.
const PATIENCE_MS = 500;

export const storage: StorageAdapter = {
  async claim(onWaiting) {
    try {
      await navigator.storage.getDirectory();
    } catch {
      throw new Refusal('This window cannot store data. Use a normal window, at a localhost or https address.');
    }
    const notice = setTimeout(onWaiting, PATIENCE_MS);
    // Held for as long as the page lives.
    await new Promise<void>((granted) => void navigator.locks.request(LOCK, () => new Promise(() => granted())));
    clearTimeout(notice);
  },
  isDurable: () => navigator.storage.persist(),
};
