import { withPhotoFiles } from '@/lib/services/photos/photoFolder';
import { allPhotoFiles, deletedAmong, type PhotoFile } from '@/lib/storage/queries/syncRecords';
import type { CloudFile, Round } from './round';

async function sendPhoto(round: Round, { id, fileName }: PhotoFile, copies: CloudFile[]) {
  const sound = copies.filter((copy) => !round.faultOf(copy));
  if (sound.some(({ isUploaded }) => isUploaded)) {
    for (const { name } of copies.filter((copy) => !sound.includes(copy))) await round.folder.remove(name);
    return;
  }
  round.outcome.photosWaiting++;
  sound.forEach(round.noteProblem);
  const bytes = sound.length === 0 && (await round.photoFiles.read(fileName));
  if (bytes) await round.send({ type: 'jpg', subject: id, state: '' }, bytes);
}

async function receivePhoto(round: Round, { fileName }: PhotoFile, copies: CloudFile[]) {
  let isHere = false;
  for (const copy of copies) {
    // The name on this device comes from the photo's checked record, never from iCloud.
    await round.receive(copy, async (bytes) => {
      await withPhotoFiles(round, [fileName], () => round.photoFiles.write(fileName, bytes));
      isHere = true;
    });
    if (isHere) return;
  }
  const bad = copies.flatMap((copy) => {
    const fault = round.faultOf(copy);
    return fault ? [{ name: copy.name, fault }] : [];
  });
  if (bad.length > 0 && bad.length === copies.length) round.outcome.setAside.push(...bad);
  else round.outcome.filesComing++;
}

/** A file in iCloud goes only when its photo has a marker: one with no record may be ahead of its snapshot. */
export async function syncPhotos(round: Round): Promise<void> {
  const { repository, folder, photoFiles } = round;
  const { jpg: files } = round.files;
  for (const id of await repository.read((ledger) => deletedAmong(ledger, 'photos', [...files.keys()]))) {
    for (const { name } of files.get(id) ?? []) await round.attempt(() => folder.remove(name));
  }
  const photos = await repository.read(allPhotoFiles);
  const here = new Set(await photoFiles.list());
  for (const photo of photos) {
    const move = here.has(photo.fileName) ? sendPhoto : receivePhoto;
    await round.attempt(() => move(round, photo, files.get(photo.id) ?? []));
  }
}
