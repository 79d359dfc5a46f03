import { CSV_HEADER, csvLines } from '@/lib/domain/csv';
import { fileNameFrom } from '@/lib/domain/fileNames';
import { csvPage, expenseIdsInOrder, tripsInOrder } from '@/lib/storage/queries/csv';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Id } from '@/types/basics';
import type { ShareDoor } from '@/types/doors';
import type { Core } from './core';

const PAGE_SIZE = 500;

export const createCsvService = ({ repository, clock }: Core, { share }: { share: ShareDoor }) => ({
  /** One trip, or all of them. It reads a page at a time, so that a save never waits behind it. */
  async exportTrips(tripId?: Id): Promise<void> {
    const only = tripId === undefined ? null : await repository.read((ledger) => requireTrip(ledger, tripId));
    const parts = [CSV_HEADER];
    for (const trip of only ? [only] : await repository.read(tripsInOrder)) {
      const ids = await repository.read((ledger) => expenseIdsInOrder(ledger, trip.id));
      for (let start = 0; start < ids.length; start += PAGE_SIZE) {
        const page = await repository.read((ledger) => csvPage(ledger, trip, ids.slice(start, start + PAGE_SIZE)));
        parts.push(csvLines(...page));
      }
    }
    await share.shareFile({
      name: fileNameFrom(only?.name ?? `All trips ${clock.now().day}`, 'csv'),
      mimeType: 'text/csv',
      uti: 'public.comma-separated-values-text',
      content: parts.join(''),
    });
  },
});
