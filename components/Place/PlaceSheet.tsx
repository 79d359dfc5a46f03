import { TripMap } from '@/components/MapTab/TripMap';
import { Button, ButtonRow, IconButton } from '@/components/Shared/Button';
import { TextField } from '@/components/Shared/Field';
import { FormSheet } from '@/components/Shared/FormSheet';
import { Loading } from '@/components/Shared/Loading';
import { NO_PLACE } from '@/lib/domain/expenses/draft';
import { usePlaceDraft } from '@/lib/hooks/places/usePlaceDraft';
import { useTripRoute } from '@/lib/hooks/places/useTripRoute';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import type { Id } from '@/types/basics';
import type { Place } from '@/types/expense';

interface Props {
  control: AnySheetControl;
  tripId: Id;
  value: Place;
  onChange: (value: Place) => void;
}

export function PlaceSheet({ control, tripId, value, onChange }: Props) {
  const draft = usePlaceDraft(value);
  const stops = useTripRoute(tripId)?.stops;

  function choose(place: Place | null) {
    if (!place) return;
    onChange(place);
    control.close();
  }

  const done = () => (draft.isDirty ? choose(draft.finish()) : control.close());

  const footer = (
    <ButtonRow>
      <Button kind="plain" label="Clear" onPress={() => choose(NO_PLACE)} />
      <Button label="Done" onPress={done} />
    </ButtonRow>
  );
  return (
    <FormSheet control={control} title="Location" isTall isDirty={draft.isDirty} footer={footer}>
      <TextField
        label="Place name"
        placeholder="Optional"
        value={draft.name}
        onChangeText={draft.setName}
        error={draft.nameError}
        returnKeyType="done"
      />
      <TextField
        label="Coordinates"
        placeholder="Tap the map, or type them"
        value={draft.pinText}
        onChangeText={draft.typePin}
        error={draft.pinError}
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        trailing={
          <IconButton
            label="Use my position"
            icon={draft.locate.isBusy ? 'hourglass-outline' : 'navigate-outline'}
            aria-busy={draft.locate.isBusy}
            onPress={draft.locate.run}
          />
        }
      />
      {stops ? (
        <TripMap stops={stops} fitTo={draft.focus ?? stops} chosen={draft.pin} onChoose={draft.tapPin} />
      ) : (
        <Loading />
      )}
    </FormSheet>
  );
}
