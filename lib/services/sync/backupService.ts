import type { Core } from '@/lib/services/core';
import type { ShareDoor } from '@/types/doors';
import type { PhotoFiles } from '@/types/photoDoors';
import type { FilePicker, Restored } from '@/types/sync';
import type { AskToBringBack } from './restore';

interface BackupParts {
  filePicker: FilePicker;
  photoFiles: PhotoFiles;
  share: ShareDoor;
}

export const createBackupService = ({ repository, clock }: Core, { filePicker, photoFiles, share }: BackupParts) => ({
  /** Every trip and photo in one zip, handed to the share sheet. */
  async save(): Promise<{ photosLeftOut: number }> {
    const { writeBackup } = await import('./engine');
    let outcome = { photosLeftOut: 0 };
    await share.shareFile({
      name: `Voice-Ledger-backup-${clock.now().day}.zip`,
      mimeType: 'application/zip',
      uti: 'public.zip-archive',
      content: async (append) => {
        outcome = await writeBackup({ repository, photoFiles }, append);
      },
    });
    return outcome;
  },

  /** Merges the file that the user picks into what is here. Null when they pick none. */
  async restore(ask: AskToBringBack): Promise<Restored | null> {
    const file = await filePicker.pick();
    if (!file) return null;
    try {
      const { restoreBackup } = await import('./engine');
      return await restoreBackup({ repository, photoFiles }, file, ask);
    } finally {
      file.close();
    }
  },
});
