import { needsBorders } from '@/lib/domain/country';
import { fileNameFrom } from '@/lib/domain/fileNames';
import { loadCountriesNear } from '@/lib/domain/places/atlas';
import type { Core } from '@/lib/services/core';
import { bookFrame } from '@/lib/storage/queries/book';
import { csvPage, expenseIdsInOrder, tripsInOrder } from '@/lib/storage/queries/csv';
import { tripSettlement } from '@/lib/storage/queries/settlement';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Id } from '@/types/basics';
import type { ShareAdapter } from '@/types/adapters';

const PAGE_SIZE = 500;

const loadFormats = () => import('./formats');

const csvFile = (title: string, content: string) => ({
  name: fileNameFrom(title, 'csv'),
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
  content,
});

export const createCsvService = ({ repository, clock }: Core, { share }: { share: ShareAdapter }) => ({
  /** One trip, or all of them. It reads a page at a time, so that a save never waits behind it. */
  async exportTrips(tripId?: Id): Promise<void> {
    const only = tripId === undefined ? null : await repository.read((ledger) => requireTrip(ledger, tripId));
    const { CSV_HEADER, csvLines } = await loadFormats();
    const parts = [CSV_HEADER];
    for (const trip of only ? [only] : await repository.read(tripsInOrder)) {
      const ids = await repository.read((ledger) => expenseIdsInOrder(ledger, trip.id));
      for (let start = 0; start < ids.length; start += PAGE_SIZE) {
        const [expenses, context] = await repository.read((ledger) =>
          csvPage(ledger, trip, ids.slice(start, start + PAGE_SIZE)),
        );
        const isPlaced = expenses.some(({ whereabouts }) => needsBorders(whereabouts));
        // A browser may have gone offline before it kept the borders, and the export matters more than one column.
        const countriesNear = isPlaced ? await loadCountriesNear().catch(() => undefined) : undefined;
        parts.push(csvLines(expenses, { ...context, countriesNear }));
      }
    }
    await share.shareFile(csvFile(only?.name ?? `All trips ${clock.now().day}`, parts.join('')));
  },

  /** The second file: with the expenses, it gives every balance. */
  async exportHandovers(tripId: Id): Promise<void> {
    const { handoversCsv } = await loadFormats();
    const { records, fund } = await repository.read(async (ledger) => ({
      records: await bookFrame(ledger, tripId),
      fund: (await tripSettlement(ledger, tripId)).fund,
    }));
    await share.shareFile(
      csvFile(`${records.trip.name} money handed over`, handoversCsv(records, fund?.exchanges ?? [])),
    );
  },
});
