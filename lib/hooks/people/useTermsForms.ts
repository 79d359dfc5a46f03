import { firstPageForm, fundForm, typedDues, type FundValues } from '@/lib/domain/settlement/forms';
import type { TripChanges } from '@/lib/services/trips';
import type { Trip } from '@/types/trip';
import { useAllPeople } from '../queries/people';
import { useAction } from '../useAction';
import { useDraft } from '../useDraft';
import { useServices } from '../useServices';
import type { AnySheetControl } from '../useSheet';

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
