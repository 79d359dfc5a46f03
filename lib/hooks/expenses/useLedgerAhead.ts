import { useCategories, usePaymentMethods } from '@/lib/hooks/lists/queries';
import { useAllPeople } from '@/lib/hooks/people/usePeople';
import { useTrip } from '@/lib/hooks/trips/queries';
import type { Trip } from '@/types/trip';
import { useExpensePages } from './queries';
import { useLedgerFigures } from './useLedgerFigures';

/** Reads what the Expenses tab opens with, so that it is drawn whole and not again as each part arrives. */
export function useLedgerAhead(trip: Trip): void {
  useTrip(trip.id);
  useCategories();
  usePaymentMethods();
  useAllPeople(trip.id);
  useExpensePages(trip.id, { by: 'all' });
  useLedgerFigures(trip);
}
