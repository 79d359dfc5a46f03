import { startBook } from '@/lib/domain/book/compile';
import { pace, pagesOf } from '@/lib/services/pace';
import { bookFrame, receiptedExpenses } from '@/lib/storage/queries/book';
import { expenseIdsInOrder } from '@/lib/storage/queries/csv';
import type { Repository } from '@/lib/storage/repository';
import type { Id } from '@/types/basics';
import type { Book, BookFrame, BookProgress } from '@/types/book';

/** What the expenses name or are priced by. A change to any of it rewrites many of them at once. */
const groundsOf = ({ trip, people, categories, paymentMethods, exchanges }: BookFrame) =>
  JSON.stringify([trip.homeCurrency, people, categories, paymentMethods, exchanges]);

/**
 * Reads a page at a time, so that a save never waits behind it. The book holds the expenses that there were when it
 * began. If their grounds change meanwhile, it begins again.
 */
export async function readBook(
  repository: Repository,
  tripId: Id,
  onProgress?: (progress: BookProgress) => void,
): Promise<Book> {
  const { frame, ids } = await repository.read(async (ledger) => ({
    frame: await bookFrame(ledger, tripId),
    ids: await expenseIdsInOrder(ledger, tripId),
  }));
  const book = startBook(frame);
  const pages = pagesOf(ids);
  for (const [done, page] of pages.entries()) {
    onProgress?.({ step: 'reading', done, count: pages.length });
    book.add(await repository.read((ledger) => receiptedExpenses(ledger, tripId, page)));
    await pace();
  }
  const now = await repository.read((ledger) => bookFrame(ledger, tripId));
  return groundsOf(now) === groundsOf(frame) ? book.finish() : readBook(repository, tripId, onProgress);
}
