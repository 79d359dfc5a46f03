import { useState } from 'react';
import { placeNameField } from '@/lib/domain/fields';
import { coordinatesOf, formatCoordinates, readCoordinates, roundCoordinates } from '@/lib/domain/map/coordinates';
import { tidyText } from '@/lib/domain/text';
import type { Coordinates } from '@/types/basics';
import type { Place } from '@/types/expense';
import { useAction } from '../useAction';
import { useServices } from '../useServices';

const NOT_COORDINATES = 'Enter a latitude up to 90 and a longitude up to 180, such as 38.71, -9.14.';

/** A place being set by hand. The pin is whatever its text reads as, so the two cannot disagree. */
export function usePlaceDraft(initial: Place) {
  const { places } = useServices();
  const initialPin = coordinatesOf(initial);
  const [start] = useState({ name: initial.placeName ?? '', pinText: initialPin ? formatCoordinates(initialPin) : '' });
  const [name, setName] = useState(start.name);
  const [pinText, setPinText] = useState(start.pinText);
  const [focus, setFocus] = useState(initialPin && [initialPin]);
  const [isChecked, setIsChecked] = useState(false);

  const pin = pinText === start.pinText ? initialPin : readCoordinates(pinText);
  const nameError = placeNameField.safeParse(name).error?.issues[0]?.message;
  const isPinUnreadable = pin === null && pinText.trim() !== '';

  function typePin(text: string) {
    setPinText(text);
    const typed = readCoordinates(text);
    if (typed) setFocus([typed]);
  }

  return {
    name,
    setName,
    nameError,
    pin,
    pinText,
    typePin,
    pinError: isChecked && isPinUnreadable ? NOT_COORDINATES : undefined,
    /** What the map should show. A tap leaves the map where it is. */
    focus,
    tapPin: (place: Coordinates) => setPinText(formatCoordinates(roundCoordinates(place))),
    locate: useAction(async () => typePin(formatCoordinates(await places.here())), {
      failure: 'Your position could not be found.',
    }),
    isDirty: name !== start.name || pinText !== start.pinText,
    /** Null, with the errors shown, when it cannot be used. */
    finish(): Place | null {
      setIsChecked(true);
      if (nameError || isPinUnreadable) return null;
      return { lat: pin?.lat ?? null, lng: pin?.lng ?? null, placeName: tidyText(name) || null };
    },
  };
}
