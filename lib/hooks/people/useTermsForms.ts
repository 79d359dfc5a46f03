import { firstPageForm, fundForm, typedDues, type FundValues } from '@/lib/domain/settlement/forms';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useDraft } from '@/lib/hooks/shared/useDraft';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { TripChanges } from '@/lib/services/trips/tripService';
import type { Trip } from '@/types/trip';
import { useAllPeople } from './usePeople';

function useSave(trip: Trip, draft: { check(): TripChanges | null }, sheet: AnySheetControl) {
  const { trips } = useServices();
  return useAction(
    async () => {
      const changes = draft.check();
      if (!changes) return;
      await trips.edit(trip.id, changes);
      sheet.close();
    },
    { isInline: true },
  );
}

export function useFundForm(trip: Trip, sheet: AnySheetControl) {
  const people = useAllPeople(trip.id) ?? [];
  const { fundName, organisation, settlesBy, dues, homeCurrency } = trip;
  const draft = useDraft<FundValues, TripChanges>(
    { fundName, organisation, settlesBy, dues: typedDues(dues, homeCurrency) },
    (values) => fundForm(values, people, trip),
  );
  return { draft, save: useSave(trip, draft, sheet) };
}

/** What the treasurer writes for the book's first page. */
export function useFirstPageForm(trip: Trip, sheet: AnySheetControl) {
  const draft = useDraft({ organisation: trip.organisation, remarks: trip.remarks }, () => firstPageForm);
  return { draft, save: useSave(trip, draft, sheet) };
}
