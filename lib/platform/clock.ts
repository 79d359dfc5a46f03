import { getCalendars } from 'expo-localization';
import { momentAt, offsetInZone } from '@/lib/domain/days';
import type { Clock } from '@/types/adapters';

// Asked each time: the engine's `Date` keeps the old zone after a flight until the app restarts.
const timeZone = () => getCalendars()[0].timeZone ?? 'UTC';

function offsetAt(date: Date): number {
  try {
    return offsetInZone(date, timeZone());
  } catch {
    // The engine's Intl refuses some zones that a phone reports, such as "GMT+05:30", and a save must not fail.
    // eslint-disable-next-line no-restricted-properties
    return -date.getTimezoneOffset();
  }
}

export const clock: Clock = {
  timeZone,
  now() {
    const date = new Date();
    return momentAt(date.toISOString(), offsetAt(date));
  },
};
