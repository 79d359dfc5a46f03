import { getCalendars } from 'expo-localization';
import { momentAt, offsetInZone } from '@/lib/domain/days';
import type { Clock } from '@/types/doors';

// Asked each time: the engine's `Date` keeps the old zone after a flight until the app restarts.
const timeZone = () => getCalendars()[0].timeZone ?? 'UTC';

export const clock: Clock = {
  timeZone,
  now() {
    const date = new Date();
    return momentAt(date.toISOString(), offsetInZone(date, timeZone()));
  },
};
