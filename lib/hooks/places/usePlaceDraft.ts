import { useRef, useState } from 'react';
import { placeNameField } from '@/lib/domain/fields';
import { coordinatesOf, formatCoordinates, readCoordinates, roundCoordinates } from '@/lib/domain/places/coordinates';
import { tidyText } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { Coordinates } from '@/types/basics';
import type { Place } from '@/types/expense';

const NOT_COORDINATES = 'Enter a latitude up to 90 and a longitude up to 180, such as 38.71, -9.14.';

/**
 * A place being set by hand. The pin is whatever its text reads as, so the two cannot disagree. An untouched field
 * follows `current`, so that a position which arrives meanwhile is shown, and naming the place does not erase it.
 */
export function usePlaceDraft(current: Place) {
  const { places } = useServices();
  const currentPin = coordinatesOf(current);
  const start = { name: current.placeName ?? '', pinText: currentPin ? formatCoordinates(currentPin) : '' };
  const [typedName, setName] = useState<string>();
  const [typedPin, setTypedPin] = useState<string>();
  const [name, pinText] = [typedName ?? start.name, typedPin ?? start.pinText];
  const [focus, setFocus] = useState(currentPin && [currentPin]);
  const [isChecked, setIsChecked] = useState(false);
  const pinChanges = useRef(0);

  const pin = pinText === start.pinText ? currentPin : readCoordinates(pinText);
  const nameError = placeNameField.safeParse(name).error?.issues[0]?.message;
  const isPinUnreadable = pin === null && pinText.trim() !== '';

  function setPinText(text: string) {
    pinChanges.current++;
    setTypedPin(text);
  }

  function typePin(text: string) {
    setPinText(text);
    const typed = readCoordinates(text);
    if (typed) setFocus([typed]);
  }

  async function locate() {
    const changesBefore = pinChanges.current;
    const position = await places.here();
    // A fix can take long enough for the user to give up and set the pin by hand.
    if (pinChanges.current === changesBefore) typePin(formatCoordinates(position));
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
    locate: useAction(locate, { failure: 'Your position could not be found.' }),
    isDirty: name !== start.name || pinText !== start.pinText,
    /** Null, with the errors shown, when it cannot be used. */
    finish(): Place | null {
      setIsChecked(true);
      if (nameError || isPinUnreadable) return null;
      return { lat: pin?.lat ?? null, lng: pin?.lng ?? null, placeName: tidyText(name) || null };
    },
  };
}
