import { Refusal } from '@/lib/domain/errors';
import type * as Phone from './storageClaim';

const LOCK = 'ledger-database';

// A reloaded page's lock takes a moment to go, and that is not another tab.
const PATIENCE_MS = 500;

/** A second tab waits here, before it touches the database, and carries on when the first closes. */
export const claimStorage: typeof Phone.claimStorage = async (onWaiting) => {
  await Promise.resolve()
    .then(() => navigator.storage.getDirectory())
    .catch(() => {
      throw new Refusal('This window cannot store data. Use a normal window, at a localhost or https address.');
    });
  const notice = setTimeout(onWaiting, PATIENCE_MS);
  await new Promise<void>((granted) => {
    void navigator.locks.request(LOCK, () => new Promise(() => granted()));
  });
  clearTimeout(notice);
  return { isDurable: navigator.storage.persist() };
};
