import { PickerField } from '@/components/Shared/Field';
import { Icon } from '@/components/Shared/Icon';
import { coordinatesOf, formatCoordinates } from '@/lib/domain/places/coordinates';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Place } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { PlaceSheet } from './PlaceSheet';

export function PlaceField({ trip, value, onChange }: { trip: Trip; value: Place; onChange: (value: Place) => void }) {
  const sheet = useSheet<Place>();
  const pin = coordinatesOf(value);
  return (
    <>
      <PickerField
        label="Location"
        value={value.placeName || (pin && formatCoordinates(pin))}
        placeholder="None"
        hint={value.placeName && !pin ? 'It has no pin, so it is not on the map.' : null}
        leading={pin && <Icon name="location" tone="accentText" />}
        onPress={() => sheet.open(value)}
      />
      {sheet.subject && <PlaceSheet control={sheet} tripId={trip.id} value={value} onChange={onChange} />}
    </>
  );
}
