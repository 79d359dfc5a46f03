import { looseFiles, markLoose, unmarkLoose } from '@/lib/storage/queries/photos';
import type { Repository } from '@/lib/storage/repository';
import type { PhotoFiles } from '@/types/photoAdapters';

export interface PhotoFolder {
  repository: Repository;
  photoFiles: PhotoFiles;
}

const SWEEP_SIZE = 25;

// In memory, so that a crash releases them and the next launch clears what they held.
const holdsByLedger = new WeakMap<Repository, Set<string[]>>();

function holdsOn(repository: Repository) {
  const holds = holdsByLedger.get(repository) ?? new Set();
  holdsByLedger.set(repository, holds);
  return holds;
}

/** Deletes the loose files that have no row. What it cannot delete now stays marked for the next sweep. */
export async function sweepPhotoFiles({ repository, photoFiles }: PhotoFolder): Promise<void> {
  // The files go within the queue's turn, so no row or hold can appear between the check and the deletion.
  const sweepSome = () =>
    repository.write(async (ledger) => {
      const loose = await looseFiles(ledger, { except: [...holdsOn(repository)].flat(), limit: SWEEP_SIZE });
      if (loose.length === 0) return false;
      await Promise.all(loose.filter(({ hasRow }) => !hasRow).map(({ fileName }) => photoFiles.remove(fileName)));
      await unmarkLoose(
        ledger,
        loose.map(({ fileName }) => fileName),
      );
      return loose.length === SWEEP_SIZE;
    });
  while (await sweepSome().catch(() => false));
}

/**
 * The one way to write photo files. `job` writes the named files and, before or after, any rows for them.
 * However it ends, even in a crash, a file is kept exactly if it has a row. Not for use inside a transaction.
 */
export async function withPhotoFiles<Result>(
  folder: PhotoFolder,
  fileNames: string[],
  job: () => Promise<Result>,
): Promise<Result> {
  if (fileNames.length === 0) return job();
  const hold = [...fileNames];
  holdsOn(folder.repository).add(hold);
  try {
    await folder.repository.write((ledger) => markLoose(ledger, hold));
    return await job();
  } finally {
    holdsOn(folder.repository).delete(hold);
    await sweepPhotoFiles(folder);
  }
}
