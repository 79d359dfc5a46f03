import { useState } from 'react';
import { countOf } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/useAction';
import { useLedgerQuery } from '@/lib/hooks/useLedgerQuery';
import { useServices } from '@/lib/hooks/useServices';
import { useToast } from '@/lib/hooks/useToast';
import { tripPhotoCount } from '@/lib/storage/queries/book';
import type { Id } from '@/types/basics';

export function useBook(tripId: Id) {
  const { book } = useServices();
  const toast = useToast();
  const [photosReady, setPhotosReady] = useState<number | null>(null);
  const { data: photoCount = 0 } = useLedgerQuery({
    key: ['tripPhotoCount', tripId],
    reads: ['photos'],
    read: (ledger) => tripPhotoCount(ledger, tripId),
  });

  const making = useAction(
    async (withReceipts: boolean) => {
      setPhotosReady(null);
      const unread = await book.print(tripId, { withReceipts, onProgress: setPhotosReady });
      if (unread === 0) return;
      toast({ message: `${countOf(unread, 'photo')} could not be read. The book shows where.`, isError: true });
    },
    { failure: 'The book could not be made.' },
  );

  const isScaling = photosReady !== null && photosReady < photoCount;
  const step = isScaling ? `Adding photo ${photosReady + 1} of ${photoCount}` : 'Putting the pages together…';
  return { make: making.run, progress: making.isBusy ? step : null, photoCount };
}
