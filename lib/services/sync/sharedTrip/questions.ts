import { currentPeople } from '@/lib/domain/presence';
import { entriesUsedOutside } from '@/lib/storage/queries/sharedTrip';
import type { Reader } from '@/lib/storage/reader';
import type { Id } from '@/types/basics';
import type { Person } from '@/types/people';
import type { RestoreChoice } from '@/types/sync';
import type { Counterparts } from '../restore/counterparts';
import type { Snapshot } from '../snapshot';

/** What sync would do is ticked to begin with, so that both phones end alike, unless it reaches into another trip. */
export async function withSuggestions(ledger: Reader, choices: RestoreChoice[], tripId: Id): Promise<RestoreChoice[]> {
  const usedOutside = await entriesUsedOutside(ledger, tripId);
  return choices.map((choice) =>
    usedOutside.has(choice.recordId)
      ? { ...choice, detail: `${choice.detail}\nThis would change your other trips too` }
      : { ...choice, isSuggested: choice.action !== 'bringBack' || choice.recordId === tripId },
  );
}

/** Those whom the user could be, when this is the first that the phone sees of the team. Otherwise nobody. */
export function candidatesForMe(whole: Snapshot, taken: Snapshot, { trip, stored }: Counterparts): Person[] {
  if (trip?.mePersonId || whole.records.people.some(({ id }) => stored.people.has(id))) return [];
  if (currentPeople(taken.records.people).length === 0) return [];
  const inOrder = (people: Person[]) => currentPeople(people).sort((one, other) => one.sortOrder - other.sortOrder);
  const staying = [...stored.people.values()].filter(({ id }) => !taken.deleted.people.includes(id));
  return [...inOrder(staying), ...inOrder(taken.records.people)];
}
