import { withPhotoFiles, type PhotoFolder } from '@/lib/services/photos/photoFolder';
import { isDeleted } from '@/lib/storage/queries/syncRecords';
import { beginRestore, endRestore } from '@/lib/storage/queries/syncState';
import { KINDS } from '@/lib/storage/records';
import type { Repository } from '@/lib/storage/repository';
import type { Patch } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { PickedFile, RestoreChoice, Restored, RestoreGuide, RestoreProgress } from '@/types/sync';
import { readBackup, type Backup, type WaitingSentence } from '../backupFile';
import { mergeSnapshot } from '../merge';
import { candidatesForMe, withSuggestions } from '../sharedTrip/questions';
import { receiveSharedTrip } from '../sharedTrip/receive';
import type { Snapshot } from '../snapshot';
import { countAdditions } from './additions';
import { withLivingIds } from './copies';
import { readCounterparts, readListNames, wordingOf } from './counterparts';
import { isMet, narrowed, planSnapshot } from './plan';

interface RestoreParts extends PhotoFolder {
  reopen(sentence: WaitingSentence): Promise<boolean>;
}

type Report = (done: number) => void;

class Cancelled extends Error {}

// A photo takes about as long to check and write as this many records take to merge.
const PHOTO_WEIGHT = 50;
// The part of the check that is reading the file. The rest is comparing it with the ledger.
const READING = 0.8;

async function compare(repository: Repository, incoming: Snapshot, listNames: Map<Id, string>) {
  const { snapshot, ...deletedHere } = await repository.read((ledger) => withLivingIds(ledger, incoming));
  const counterparts = await readCounterparts(repository, snapshot);
  const words = wordingOf(snapshot, counterparts, listNames);
  const plan = await planSnapshot({ ...counterparts, ...deletedHere, snapshot, words });
  return { ...counterparts, snapshot, plan };
}

/** `original` is the snapshot as the file has it, with its photos in the same order. */
type Part = Awaited<ReturnType<typeof compare>> & { original: Snapshot };

/** What these picks come to. A photo whose record is here and whose file is not gets its file too. */
function workFor(parts: Part[], picked: Set<string>, isMissing: (from: string, to: string) => boolean) {
  const taken = parts.map(({ snapshot, plan, stored }) => ({ snapshot: narrowed(snapshot, plan, picked), stored }));
  const files = parts.flatMap(({ original, snapshot, stored, plan }) =>
    snapshot.records.photos.flatMap((photo, index) => {
      const [from = '', to] = [original.records.photos[index]?.fileName, photo.fileName];
      const isWanted = stored.photos.has(photo.id) || isMet(plan.records.get(photo), picked);
      return isWanted && isMissing(from, to) ? [{ from, to }] : [];
    }),
  );
  const counts = { ...countAdditions(taken), photos: files.length };
  return { snapshots: taken.map(({ snapshot }) => snapshot), files, counts };
}

type Work = ReturnType<typeof workFor>;

/** Asks which of a shared trip's people the user is, if that is not known. */
async function identify(guide: RestoreGuide, parts: Part[], work: Work): Promise<Patch<'trips'>[]> {
  const [part, taken] = [parts.at(-1), work.snapshots.at(-1)];
  const [trip] = part?.snapshot.records.trips ?? [];
  const people = part && taken ? candidatesForMe(part.snapshot, taken, part) : [];
  if (!trip || people.length === 0) return [];
  return [{ id: trip.id, mePersonId: await guide.identify({ tripName: trip.name, people }) }];
}

/** The files go first and the records in one transaction, so a restore that is cut off leaves nothing behind. */
async function carryOut(folder: PhotoFolder, backup: Backup, work: Work, roles: Patch<'trips'>[], report: Report) {
  const { snapshots, files } = work;
  const records = snapshots.flatMap((each) => KINDS.map((kind) => each.records[kind].length));
  const total = records.reduce((sum, count) => sum + count, files.length * PHOTO_WEIGHT + 1);
  let done = 0;
  const advance = (by: number) => report((done += by) / total);

  advance(0);
  await withPhotoFiles(
    folder,
    files.map(({ to }) => to),
    async () => {
      for (const { from, to } of files) {
        await folder.photoFiles.write(to, await backup.readPhoto(from));
        advance(PHOTO_WEIGHT);
      }
      await folder.repository.write(async (ledger) => {
        for (const snapshot of snapshots) await mergeSnapshot({ write: (job) => job(ledger) }, snapshot, advance);
        await ledger.update('trips', roles);
        await endRestore(ledger);
      });
    },
  );
}

async function reopenQuestions({ repository, reopen }: RestoreParts, waiting: WaitingSentence[], parts: Part[]) {
  let count = 0;
  for (const sentence of waiting) {
    const part = parts.find(({ original }) => original.records.trips[0]?.id === sentence.tripId);
    const tripId = part?.snapshot.records.trips[0]?.id ?? sentence.tripId;
    const isOpen = await repository.read(
      async (ledger) =>
        (await ledger.get('trips', tripId)) !== null &&
        (await ledger.get('expenses', sentence.id)) === null &&
        !(await isDeleted(ledger, 'expenses', sentence.id)),
    );
    if (isOpen && (await reopen({ ...sentence, tripId }))) count++;
  }
  return count;
}

async function restore(setup: RestoreParts, file: PickedFile, guide: RestoreGuide): Promise<Restored> {
  const { repository, photoFiles } = setup;
  const report = (step: RestoreProgress['step'], done: number) => {
    if (guide.isCancelled()) throw new Cancelled();
    guide.onProgress({ step, done });
  };
  report('checking', 0);
  const backup = await readBackup(file, (done) => report('checking', done * READING));
  const listNames = await readListNames(repository, backup.snapshots);
  const parts: Part[] = [];
  const received = backup.isSharedTrip
    ? await repository.read((ledger) => receiveSharedTrip(ledger, backup.snapshots))
    : [];
  for (const [index, original] of backup.snapshots.entries()) {
    parts.push({ ...(await compare(repository, received[index] ?? original, listNames)), original });
    report('checking', READING + ((1 - READING) * parts.length) / backup.snapshots.length);
  }
  const filesHere = new Set(await photoFiles.list());
  const isMissing = (from: string, to: string) => backup.photos.has(from) && !filesHere.has(to);
  const shared = backup.isSharedTrip ? parts.at(-1)?.snapshot.records.trips[0] : undefined;
  const offered = parts.flatMap(({ plan }) => plan.choices);
  const choices = shared ? await repository.read((ledger) => withSuggestions(ledger, offered, shared.id)) : offered;
  const additions = workFor(parts, new Set(), isMissing).counts;
  const picked =
    choices.length > 0 ? await guide.choose({ additions, choices, isSharedTrip: !!shared }) : new Set<string>();
  const work = workFor(parts, picked, isMissing);
  const roles = shared && !guide.isCancelled() ? await identify(guide, parts, work) : [];

  await repository.write(beginRestore);
  try {
    await carryOut(setup, backup, work, roles, (done) => report(shared ? 'merging' : 'restoring', done));
  } catch (error) {
    // The user is told of this failure at once. If even this write fails, they are told again.
    await repository.write(endRestore).catch(() => undefined);
    throw error;
  }
  const taken = (action: RestoreChoice['action']) =>
    choices.filter((each) => each.action === action && picked.has(each.key)).length;
  return {
    ...work.counts,
    sharedTrip: shared ? await repository.read((ledger) => ledger.get('trips', shared.id)) : null,
    questions: await reopenQuestions(setup, backup.waiting, parts),
    changed: taken('change'),
    deleted: taken('delete'),
    declined: choices.filter(({ key }) => !picked.has(key)).length,
  };
}

/** Null when the user cancels, which changes nothing. */
export const restoreBackup = (setup: RestoreParts, file: PickedFile, guide: RestoreGuide): Promise<Restored | null> =>
  restore(setup, file, guide).catch((error: unknown) => (error instanceof Cancelled ? null : Promise.reject(error)));
