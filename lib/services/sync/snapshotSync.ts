import { Refusal } from '@/lib/domain/errors';
import { BadFile, megabytes, SYNC_LIMITS } from '@/lib/domain/sync/faults';
import {
  dropStates,
  heldStates,
  holdState,
  listSubjects,
  markUploaded,
  type Subject,
} from '@/lib/storage/queries/syncState';
import { LISTS_SCOPE } from '@/lib/storage/records';
import { mergeSnapshot } from './merge';
import { fingerprintOf, gzip, lengthOfAll } from './packing';
import type { CloudFile, Round } from './round';
import { readSnapshot, writeSnapshot } from './snapshot';

async function isHeld({ repository }: Round, { subject, state }: CloudFile) {
  return (await repository.read((ledger) => heldStates(ledger, subject))).some((held) => held.state === state);
}

async function receiveSnapshot(round: Round, file: CloudFile) {
  const { repository, verdicts, outcome } = round;
  const { name, subject, state } = file;
  let hasAll = await isHeld(round, file);
  // A file that holds nothing new is checked too, because other files are deleted on the strength of it.
  if (!hasAll || !verdicts.has(name)) {
    await round.receive(file, async (bytes) => {
      if (hasAll) return;
      const snapshot = await readSnapshot(bytes);
      if (snapshot.subject !== subject) throw new BadFile('damaged');
      await mergeSnapshot(repository, snapshot);
      await repository.write((ledger) => holdState(ledger, { subject, state, version: null }));
      hasAll = true;
    });
  }
  if (hasAll) return;
  const fault = round.faultOf(file);
  if (fault) outcome.setAside.push({ name, fault });
  else outcome.filesComing++;
}

async function packSnapshot(lines: Uint8Array[]) {
  const bytes = lengthOfAll(lines) <= SYNC_LIMITS.textBytes && (await gzip(lines));
  if (bytes && bytes.length <= SYNC_LIMITS.fileBytes) return bytes;
  throw new Refusal(`A trip is too large to sync: ${megabytes(SYNC_LIMITS.textBytes)} of records at most.`);
}

/**
 * Sees to it that a file holds this device's state, then deletes every file that this one makes needless, whoever
 * wrote it. So deleted contents leave iCloud even if the device that wrote them never comes back.
 * True when iCloud has the state.
 */
async function publish(round: Round, subject: Subject): Promise<boolean> {
  const { repository, folder, verdicts } = round;
  const { id, version } = subject;
  const files = round.files.snapshot.get(id) ?? [];
  const held = await repository.read((ledger) => heldStates(ledger, id));
  const isAmongHeld = (file: CloudFile) => held.some(({ state }) => state === file.state);

  let lines: Uint8Array[] | null = null;
  let state = held.find((each) => each.version === version)?.state;
  if (state === undefined) {
    lines = await writeSnapshot(repository, subject);
    if (!lines) return false;
    const own = { subject: id, state: await fingerprintOf(...lines), version };
    await repository.write((ledger) => holdState(ledger, own));
    state = own.state;
  }
  const unlisted = held
    .map((each) => each.state)
    .filter((each) => each !== state && !files.some((file) => file.state === each));
  if (unlisted.length > 0) await repository.write((ledger) => dropStates(ledger, id, unlisted));

  // Devices keep the first by name of equal files, so that two never delete each other's.
  const equal = files.filter((file) => file.state === state && !round.faultOf(file));
  const [kept] = equal;
  if (!kept) {
    const isUnread = (file: CloudFile) => !isAmongHeld(file) && [null, 'newer'].includes(round.faultOf(file));
    // Another device has replaced the last upload with a file that this one cannot read yet.
    if (subject.isUploaded && files.some(isUnread)) return true;
    lines ??= await writeSnapshot(repository, subject);
    if (!lines) return false;
    await round.send({ type: 'snapshot', subject: id, state }, await packSnapshot(lines));
  }

  const isKeptSafe = kept?.isUploaded && verdicts.get(kept.name) === 'sound';
  for (const file of files.filter((each) => each !== kept && isAmongHeld(each))) {
    // An older state that never left this device is no use to anyone.
    if (isKeptSafe || (!file.isUploaded && file.state !== state)) await folder.remove(file.name);
  }
  if (!equal.some(({ isUploaded }) => isUploaded)) {
    // A full account may have refused the state before this one, and not yet have been asked for this.
    files.filter(({ isUploaded }) => !isUploaded).forEach(round.noteProblem);
    return false;
  }
  if (!subject.isUploaded) await repository.write((ledger) => markUploaded(ledger, subject));
  return true;
}

export async function syncSnapshots(round: Round): Promise<void> {
  const { snapshot: files } = round.files;
  for (const subject of new Set([LISTS_SCOPE, ...files.keys()])) {
    for (const file of files.get(subject) ?? []) await round.attempt(() => receiveSnapshot(round, file));
  }
  for (const subject of await round.repository.read(listSubjects)) {
    await round.attempt(async () => {
      if (!(await publish(round, subject))) round.outcome.subjectsWaiting++;
    });
  }
}
