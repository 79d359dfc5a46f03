import { everyoneOn } from '@/lib/domain/presence';
import type { Day, Id } from '@/types/basics';
import type { Person } from '@/types/people';
import type { Trip } from '@/types/trip';

export const everyoneIds = (trip: Trip, people: Person[], day: Day): Id[] =>
  everyoneOn(people, day, trip.startDate).map(({ id }) => id);
