import { useState } from 'react';
import { describeBookProgress } from '@/lib/domain/book/progress';
import { countOf } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/useAction';
import { useLedgerQuery } from '@/lib/hooks/useLedgerQuery';
import { useServices } from '@/lib/hooks/useServices';
import { useToast } from '@/lib/hooks/useToast';
import { tripPhotoCount } from '@/lib/storage/queries/book';
import type { Id } from '@/types/basics';
import type { BookProgress } from '@/types/book';

export function useBook(tripId: Id) {
  const { book } = useServices();
  const toast = useToast();
  const [progress, setProgress] = useState('');
  const { data: photoCount = 0 } = useLedgerQuery({
    key: ['tripPhotoCount', tripId],
    reads: ['photos'],
    read: (ledger) => tripPhotoCount(ledger, tripId),
  });

  const making = useAction(
    async (withReceipts: boolean) => {
      const onProgress = (reached: BookProgress) => setProgress(describeBookProgress(reached));
      onProgress({ step: 'reading', done: 0, count: 1 });
      const unread = await book.print(tripId, { withReceipts, onProgress });
      if (unread === 0) return;
      toast({ message: `${countOf(unread, 'photo')} could not be read. The book shows where.`, isError: true });
    },
    { failure: 'The book could not be made.' },
  );

  return { make: making.run, progress: making.isBusy ? progress : null, photoCount };
}
