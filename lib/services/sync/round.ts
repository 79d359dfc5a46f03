import { formatCloudName, lengthOf, parseCloudName, type CloudName } from '@/lib/domain/sync/cloudNames';
import { BadFile, SYNC_LIMITS } from '@/lib/domain/sync/faults';
import type { Core } from '@/lib/services/core';
import type { PhotoFiles } from '@/types/photoAdapters';
import type { AccountFolder, CloudEntry, FileFault, SetAsideFile, TransferProblem } from '@/types/sync';
import { messageOf } from '@/lib/domain/errors';
import { fingerprintOf } from './packing';

export type CloudFile = CloudEntry & CloudName;

/** What a round of sync left undone. */
export interface Outcome {
  /** Subjects whose state iCloud does not hold yet. */
  subjectsWaiting: number;
  photosWaiting: number;
  filesComing: number;
  setAside: SetAsideFile[];
  problems: TransferProblem[];
  /** What the listing showed. Only a whole one with files in it can vouch that nothing is still to come. */
  listing: 'partial' | 'empty' | 'whole';
}

/** Files never change, so what was found out about one holds for as long as the app runs. */
export type Verdicts = Map<string, FileFault | 'sound'>;

export interface RoundSetup extends Pick<Core, 'repository' | 'newId'> {
  folder: AccountFolder;
  photoFiles: PhotoFiles;
  verdicts: Verdicts;
}

/** The folder as listed once, and the ways to move files that snapshots and photos share. */
export async function beginRound(setup: RoundSetup) {
  const { folder, verdicts, newId } = setup;
  const { entries, isComplete } = await folder.list();
  const files = { snapshot: new Map<string, CloudFile[]>(), jpg: new Map<string, CloudFile[]>() };
  for (const entry of entries.sort((one, other) => (one.name < other.name ? -1 : 1))) {
    const parts = parseCloudName(entry.name);
    if (!parts) continue;
    const bySubject = files[parts.type];
    bySubject.set(parts.subject, [...(bySubject.get(parts.subject) ?? []), { ...entry, ...parts }]);
  }
  const listing = !isComplete ? 'partial' : files.snapshot.size === 0 ? 'empty' : 'whole';
  const outcome: Outcome = {
    subjectsWaiting: 0,
    photosWaiting: 0,
    filesComing: 0,
    setAside: [],
    problems: [],
    listing,
  };

  /** What is known against a file without reading it. */
  function faultOf({ name, size, check }: CloudFile): FileFault | null {
    if (Math.max(size ?? 0, lengthOf(check)) > SYNC_LIMITS.fileBytes) return 'tooLarge';
    if (size !== null && size !== lengthOf(check)) return 'damaged';
    const verdict = verdicts.get(name) ?? 'sound';
    return verdict === 'sound' ? null : verdict;
  }

  const noteProblem = ({ problem }: CloudFile) => void (problem && outcome.problems.push(problem));

  return {
    ...setup,
    outcome,
    files,
    faultOf,
    noteProblem,

    /** Hands over the checked bytes, unless the file is bad or has yet to be downloaded. */
    async receive(file: CloudFile, take: (bytes: Uint8Array) => Promise<void>): Promise<void> {
      if (faultOf(file)) return;
      if (file.size === null) {
        noteProblem(file);
        return folder.download(file.name);
      }
      const bytes = await folder.read(file.name);
      try {
        if ((await fingerprintOf(bytes)) !== file.check) throw new BadFile('damaged');
        await take(bytes);
        verdicts.set(file.name, 'sound');
      } catch (error) {
        if (!(error instanceof BadFile)) throw error;
        verdicts.set(file.name, error.fault);
      }
    },

    async send(parts: Omit<CloudName, 'check'>, bytes: Uint8Array): Promise<void> {
      await folder.write(formatCloudName({ ...parts, check: await fingerprintOf(bytes) }, newId()), bytes);
    },

    /** One file's failure is reported, and does not stop the others. */
    async attempt(step: () => Promise<void>): Promise<void> {
      try {
        await step();
      } catch (error) {
        outcome.problems.push({ kind: 'failed', reason: messageOf(error) });
      }
    },
  };
}

export type Round = Awaited<ReturnType<typeof beginRound>>;
