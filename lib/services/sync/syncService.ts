import { messageOf } from '@/lib/domain/errors';
import type { Core } from '@/lib/services/core';
import { listSubjects } from '@/lib/storage/queries/syncState';
import type { Instant } from '@/types/basics';
import type { Connectivity } from '@/types/adapters';
import type { PhotoFiles } from '@/types/photoAdapters';
import type { CloudFolder, SyncStatus } from '@/types/sync';
import type { Outcome, Verdicts } from './round';
import { createSchedule } from './schedule';

interface SyncParts {
  cloudFolder: CloudFolder;
  connectivity: Connectivity;
  photoFiles: PhotoFiles;
}

const ACCOUNT_KEY = 'sync.account';
const SYNCED_AT_KEY = 'sync.syncedAt';

const NOTHING_LEFT: Outcome = {
  subjectsWaiting: 0,
  photosWaiting: 0,
  filesComing: 0,
  setAside: [],
  problems: [],
  listing: 'partial',
};

const ON_THE_MOVE: SyncStatus['state'][] = ['waiting', 'receiving', 'searching', 'empty'];

export function createSyncService(core: Core, { cloudFolder, connectivity, photoFiles }: SyncParts) {
  const { repository, settings, clock, newId } = core;
  const verdicts: Verdicts = new Map();
  const listeners = new Set<() => void>();
  const announce = () => listeners.forEach((listener) => listener());
  let last: Outcome | 'checking' | 'signedOut' | 'accountChanged' = 'checking';
  let queue: Promise<unknown> = Promise.resolve();

  async function status(): Promise<SyncStatus> {
    if (!cloudFolder.isSupported) return { state: 'deviceOnly' };
    if (typeof last === 'string') return { state: last };
    const { subjectsWaiting, photosWaiting, filesComing, setAside, problems, listing } = last;
    const unsent = (await repository.read(listSubjects)).filter(({ isUploaded }) => !isUploaded);
    const usersChanges = unsent.reduce((sum, { changes }) => sum + changes, 0);
    const changesWaiting = usersChanges || Math.max(subjectsWaiting, unsent.length);
    const has = (kind: string) => problems.some((problem) => problem.kind === kind);
    const [reason = null] = problems.flatMap((problem) => (problem.kind === 'failed' ? problem.reason : []));
    const states = {
      full: has('full'),
      offline: has('offline') || !(await connectivity.isOnline()),
      failed: reason !== null,
      waiting: changesWaiting + photosWaiting > 0,
      setAside: setAside.length > 0,
      receiving: filesComing > 0,
      searching: listing === 'partial',
      empty: listing === 'empty',
    };
    const state = (Object.keys(states) as (keyof typeof states)[]).find((each) => states[each]) ?? 'upToDate';
    const syncedAt = await settings.get<Instant>(SYNCED_AT_KEY);
    return { state, syncedAt, changesWaiting, photosWaiting, filesComing, setAside, reason };
  }

  async function runRound({ acceptsAccount = false, removing = [] as string[] }) {
    const known = await settings.get<string>(ACCOUNT_KEY);
    const folder = await cloudFolder.open(known);
    if (!folder) return 'signedOut';
    if (folder.account !== known) {
      if (known !== null && !acceptsAccount) return 'accountChanged';
      await settings.set(SYNCED_AT_KEY, null);
      await settings.set(ACCOUNT_KEY, folder.account);
    }
    for (const name of removing) await folder.remove(name);
    const { syncRound } = await import('./engine');
    return syncRound({ repository, newId, folder, photoFiles, verdicts });
  }

  /** Rounds take turns. A failure becomes the status. */
  function sync(options: Parameters<typeof runRound>[0] = {}): Promise<SyncStatus> {
    const result = queue.then(async () => {
      if (!cloudFolder.isSupported) return status();
      last = await runRound(options).catch((error) => ({
        ...NOTHING_LEFT,
        problems: [{ kind: 'failed' as const, reason: messageOf(error) }],
      }));
      if ((await status()).state === 'upToDate') await settings.set(SYNCED_AT_KEY, clock.now().occurredAt);
      announce();
      return status();
    });
    queue = result.catch(() => undefined);
    return result;
  }

  /** Also gives the files that were set aside another look. */
  function syncNow() {
    for (const [name, verdict] of verdicts) if (verdict !== 'sound') verdicts.delete(name);
    return sync();
  }

  return {
    status,
    syncNow,
    /** The user's yes to merging this device's trips with those of the account that is now signed in. */
    acceptAccount: () => sync({ acceptsAccount: true }),
    /** Deletes files that were set aside. A device that still has their contents uploads them again. */
    removeFiles: (names: string[]) => sync({ removing: names }),

    /** Tells when the status may have changed. Returns the way to stop. */
    subscribe(listener: () => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    start(): () => void {
      if (!cloudFolder.isSupported) return () => {};
      const schedule = createSchedule(async () => ON_THE_MOVE.includes((await sync()).state));
      const stops = [
        schedule.stop,
        connectivity.onChanceToRetry(schedule.soon),
        repository.subscribe(({ scopes }) => {
          if (scopes.size === 0) return;
          schedule.soon();
          announce();
        }),
      ];
      schedule.soon();
      return () => stops.forEach((stop) => stop());
    },
  };
}
