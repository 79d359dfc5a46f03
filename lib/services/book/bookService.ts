import { piecesOf, sourceOf, type Content } from '@/lib/domain/book/markup';
import { MOST_BOOK_PHOTOS, receiptSide } from '@/lib/domain/book/pictureSize';
import { Refusal } from '@/lib/domain/errors';
import { fileNameFrom } from '@/lib/domain/fileNames';
import type { Core } from '@/lib/services/core';
import { pace, pagesOf } from '@/lib/services/pace';
import type { Id } from '@/types/basics';
import type { BookProgress } from '@/types/book';
import type { PhotoFiles } from '@/types/photoAdapters';
import type { Printer } from '@/types/printer';
import { readBook } from './readBook';

interface BookParts {
  photoFiles: Pick<PhotoFiles, 'scaledDataUri'>;
  printer: Printer;
}

export interface BookOptions {
  withReceipts: boolean;
  onProgress?: (progress: BookProgress) => void;
}

/** A few rows at a time, so that touches and saves get through. */
async function writeOut(content: Content, onProgress: BookOptions['onProgress']): Promise<string> {
  await pace();
  const runs = pagesOf(piecesOf(content));
  const written: string[] = [];
  for (const run of runs) {
    written.push(sourceOf(run));
    onProgress?.({ step: 'writing', done: written.length, count: runs.length });
    await pace();
  }
  return written.join('');
}

export function createBookService({ repository, clock }: Core, { photoFiles, printer }: BookParts) {
  async function scaledPictures(fileNames: string[], onProgress: BookOptions['onProgress']) {
    if (fileNames.length > MOST_BOOK_PHOTOS) {
      throw new Refusal(`A book holds ${MOST_BOOK_PHOTOS} photos at most. Make this one without its receipts.`);
    }
    const pictures = new Map<string, string>();
    // One at a time: a photo takes tens of megabytes while it is being scaled.
    for (const [done, fileName] of fileNames.entries()) {
      onProgress?.({ step: 'photos', done, count: fileNames.length });
      // The book says where a photo is missing, so one bad file need not stop it.
      const picture = await photoFiles.scaledDataUri(fileName, receiptSide(fileNames.length)).catch(() => null);
      if (picture) pictures.set(fileName, picture);
    }
    return pictures;
  }

  return {
    /** Resolves to the number of photos that could not be read. */
    async print(tripId: Id, { withReceipts, onProgress }: BookOptions): Promise<number> {
      const { bookHtml } = await import('@/lib/domain/book/bookHtml');
      const book = await readBook(repository, tripId, onProgress);
      await pace();
      const fileNames = book.entries.flatMap(({ photos }) => photos);
      const pictures = withReceipts ? await scaledPictures(fileNames, onProgress) : null;
      await printer.print({
        html: await writeOut(bookHtml(book, pictures, clock.now().day), onProgress),
        fileName: fileNameFrom(`${book.trip.name} settlement book`, 'pdf'),
      });
      return pictures ? fileNames.filter((name) => !pictures.has(name)).length : 0;
    },
  };
}
