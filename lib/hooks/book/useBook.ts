import { useState } from 'react';
import { describeBookProgress } from '@/lib/domain/book/progress';
import { countOf } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useToast } from '@/lib/hooks/shared/useToast';
import { tripPhotoCount } from '@/lib/storage/queries/book';
import type { Id } from '@/types/basics';
import type { BookProgress } from '@/types/book';

const FAILURE = { failure: 'The book could not be made.' };

export function useBook(tripId: Id) {
  const { book, repository } = useServices();
  const toast = useToast();
  const [progress, setProgress] = useState('');
  const asking = useSheet<number>();

  const making = useAction(async (withReceipts: boolean) => {
    const onProgress = (reached: BookProgress) => setProgress(describeBookProgress(reached));
    onProgress({ step: 'reading', done: 0, count: 1 });
    const unread = await book.print(tripId, { withReceipts, onProgress });
    if (unread === 0) return;
    toast({ message: `${countOf(unread, 'photo')} could not be read. The book shows where.`, isError: true });
  }, FAILURE);

  // Counted at the tap: a count still on its way would make the book without its receipts.
  const starting = useAction(async () => {
    if (making.isBusy) return;
    const photoCount = await repository.read((ledger) => tripPhotoCount(ledger, tripId));
    if (photoCount > 0) asking.open(photoCount);
    else await making.run(false);
  }, FAILURE);

  return {
    start: starting.run,
    /** About the receipts. Its subject is their number. */
    asking,
    make: making.run,
    progress: making.isBusy ? progress : null,
  };
}
