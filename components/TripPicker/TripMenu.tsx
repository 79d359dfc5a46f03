import { View } from 'react-native';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { ListRow } from '@/components/Shared/ListRow';
import { Sheet } from '@/components/Shared/Sheet';
import { countOf, joinWithAnd } from '@/lib/domain/text';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet, type AnySheetControl, type SheetControl } from '@/lib/hooks/shared/useSheet';
import { useTripContents } from '@/lib/hooks/trips/queries';
import type { Trip } from '@/types/trip';

function DeleteTripSheet({ control, trip }: { control: AnySheetControl; trip: Trip }) {
  const { trips } = useServices();
  const contents = useTripContents(trip.id);
  if (!contents) return null;
  const counts = [
    countOf(contents.expenses, 'expense'),
    countOf(contents.photos, 'photo'),
    countOf(contents.people, 'person', 'people'),
    countOf(contents.budgets, 'budget'),
    ...(contents.handovers > 0
      ? [countOf(contents.handovers, 'record of money handed over', 'records of money handed over')]
      : []),
    ...(contents.exchanges > 0 ? [countOf(contents.exchanges, 'cash exchange')] : []),
  ];
  return (
    <ConfirmSheet
      control={control}
      title={`Delete “${trip.name}”?`}
      message={`This deletes its ${joinWithAnd(counts)}. It cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={() => trips.remove(trip.id)}
    />
  );
}

export function TripMenu({ control, onEdit }: { control: SheetControl<Trip>; onEdit: (trip: Trip) => void }) {
  const deleting = useSheet<Trip>();
  const trip = control.subject;
  return (
    <>
      {trip && (
        <Sheet control={control} title={trip.name}>
          <View>
            <ListRow title="Edit trip" icon="create-outline" onPress={() => control.close(() => onEdit(trip))} />
            <ListRow
              title="Delete trip"
              icon="trash-outline"
              tone="bad"
              onPress={() => control.close(() => deleting.open(trip))}
            />
          </View>
        </Sheet>
      )}
      {deleting.subject && <DeleteTripSheet control={deleting} trip={deleting.subject} />}
    </>
  );
}
