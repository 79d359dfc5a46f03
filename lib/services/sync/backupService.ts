import { fileNameFrom } from '@/lib/domain/fileNames';
import type { Core } from '@/lib/services/core';
import type { createVoiceService } from '@/lib/services/voice/voiceService';
import { endRestore } from '@/lib/storage/queries/syncState';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Id } from '@/types/basics';
import type { ShareAdapter } from '@/types/adapters';
import type { PhotoFiles } from '@/types/photoAdapters';
import type { FilePicker, Restored, RestoreGuide } from '@/types/sync';

interface BackupParts {
  filePicker: FilePicker;
  photoFiles: PhotoFiles;
  share: ShareAdapter;
  voice: Pick<ReturnType<typeof createVoiceService>, 'waiting' | 'reopen'>;
}

type WriteZip = (append: (piece: Uint8Array) => void) => Promise<{ photosLeftOut: number }>;

async function shareZip(share: ShareAdapter, name: string, write: WriteZip) {
  let outcome = { photosLeftOut: 0 };
  await share.shareFile({
    name,
    mimeType: 'application/zip',
    uti: 'public.zip-archive',
    content: async (append) => {
      outcome = await write(append);
    },
  });
  return outcome;
}

export const createBackupService = (
  { repository, clock }: Core,
  { filePicker, photoFiles, share, voice }: BackupParts,
) => ({
  /** Every trip, photo and unanswered entry in one zip, handed to the share sheet. */
  async save(): Promise<{ photosLeftOut: number }> {
    const { writeBackup } = await import('./engine');
    await voice.waiting.load();
    const waiting = voice.waiting.all().map(({ id, tripId, heard, moment, country, isCutOff }) => ({
      id,
      tripId,
      transcript: heard.transcript,
      moment,
      country,
      isCutOff,
    }));
    const name = `Voice-Ledger-backup-${clock.now().day}.zip`;
    return shareZip(share, name, (append) => writeBackup({ repository, photoFiles }, waiting, append));
  },

  /** One trip alone, for someone else's phone. `restore` opens it. */
  async shareTrip(tripId: Id): Promise<{ photosLeftOut: number }> {
    const { writeSharedTrip } = await import('./engine');
    const trip = await repository.read((ledger) => requireTrip(ledger, tripId));
    const name = fileNameFrom(`${trip.name} shared ${clock.now().day}`, 'zip');
    return shareZip(share, name, (append) => writeSharedTrip({ repository, photoFiles }, tripId, append));
  },

  /** The user has read that a restore was interrupted. */
  forgetInterruption: () => repository.write(endRestore),

  /** Merges the file that the user picks into what is here. Null when they pick none, or cancel. */
  async restore(guide: RestoreGuide): Promise<Restored | null> {
    const file = await filePicker.pick();
    if (!file) return null;
    try {
      const { restoreBackup } = await import('./engine');
      return await restoreBackup({ repository, photoFiles, reopen: voice.reopen }, file, guide);
    } finally {
      file.close();
    }
  },
});
