import { MOST_BOOK_PHOTOS, receiptSide } from '@/lib/domain/book/pictureSize';
import { Refusal } from '@/lib/domain/errors';
import { fileNameFrom } from '@/lib/domain/fileNames';
import type { Core } from '@/lib/services/core';
import { readBook } from '@/lib/storage/queries/book';
import type { Id } from '@/types/basics';
import type { PhotoFiles } from '@/types/photoDoors';
import type { Printer } from '@/types/printer';

interface BookParts {
  photoFiles: Pick<PhotoFiles, 'scaledDataUri'>;
  printer: Printer;
}

export interface BookOptions {
  withReceipts: boolean;
  /** Told how many of the photos are ready. */
  onProgress?: (done: number) => void;
}

export function createBookService({ repository, clock }: Core, { photoFiles, printer }: BookParts) {
  async function scaledPictures(fileNames: string[], onProgress: BookOptions['onProgress']) {
    if (fileNames.length > MOST_BOOK_PHOTOS) {
      throw new Refusal(`A book holds ${MOST_BOOK_PHOTOS} photos at most. Make this one without its receipts.`);
    }
    const pictures = new Map<string, string>();
    // One at a time: a photo takes tens of megabytes while it is being scaled.
    for (const [index, fileName] of fileNames.entries()) {
      // The book says where a photo is missing, so one bad file need not stop it.
      const picture = await photoFiles.scaledDataUri(fileName, receiptSide(fileNames.length)).catch(() => null);
      if (picture) pictures.set(fileName, picture);
      onProgress?.(index + 1);
    }
    return pictures;
  }

  return {
    /** Resolves to the number of photos that could not be read. */
    async print(tripId: Id, { withReceipts, onProgress }: BookOptions): Promise<number> {
      const { bookHtml } = await import('@/lib/domain/book/bookHtml');
      const book = await repository.read((ledger) => readBook(ledger, tripId));
      const fileNames = book.entries.flatMap(({ photos }) => photos);
      const pictures = withReceipts ? await scaledPictures(fileNames, onProgress) : null;
      await printer.print({
        html: bookHtml(book, pictures, clock.now().day),
        fileName: fileNameFrom(`${book.trip.name} settlement book`, 'pdf'),
      });
      return pictures ? fileNames.filter((name) => !pictures.has(name)).length : 0;
    },
  };
}
