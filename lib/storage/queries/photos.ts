import type { Id } from '@/types/basics';
import type { Photo } from '@/types/expense';
import { IN_LIST, type Reader } from '../reader';
import type { Writer } from '../writer';

/** Changes whenever a photo file has been written or deleted. */
export const LOOSE_FILES = 'loosePhotoFiles';

/** In the strip's order. A merge can leave two photos at one position, and more than five in all. */
export const photosOf = (ledger: Reader, expenseId: Id): Promise<Photo[]> =>
  ledger.find('photos', 'WHERE expenseId = ? ORDER BY position, takenAt, id', [expenseId]);

export const markLoose = (ledger: Writer, fileNames: string[]): Promise<void> =>
  ledger.execute(LOOSE_FILES, `INSERT OR IGNORE INTO ${LOOSE_FILES} SELECT value FROM json_each(?)`, [
    JSON.stringify(fileNames),
  ]);

export const unmarkLoose = (ledger: Writer, fileNames: string[]): Promise<void> =>
  ledger.execute(LOOSE_FILES, `DELETE FROM ${LOOSE_FILES} WHERE fileName ${IN_LIST}`, [JSON.stringify(fileNames)]);

export const looseFiles = (ledger: Reader, { except, limit }: { except: string[]; limit: number }) =>
  ledger.select<{ fileName: string; hasRow: number }>(
    `SELECT fileName, EXISTS (SELECT 1 FROM photos WHERE photos.fileName = loose.fileName) AS hasRow
     FROM ${LOOSE_FILES} AS loose WHERE fileName NOT ${IN_LIST} LIMIT ${limit}`,
    [JSON.stringify(except)],
  );
