import { Refusal } from '@/lib/domain/errors';
import { datesProblem, namesProblem } from '@/lib/domain/settlement/roster';
import { tidyText } from '@/lib/domain/text';
import type { Core } from '@/lib/services/core';
import { requirePerson } from '@/lib/storage/queries/people';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Id } from '@/types/basics';
import type { Person } from '@/types/people';
import { removePerson, undoRemoval, type Removal } from './removal';

export type PersonChanges = Partial<
  Pick<Person, 'name' | 'joinedOn' | 'leftOn' | 'isRemoved' | 'dues'> & { isMe: boolean }
>;

export const createPeopleService = ({ repository, newId }: Core) => ({
  /** Adds all of the names, or none. */
  add: (tripId: Id, names: string[]): Promise<Person[]> =>
    repository.write(async (ledger) => {
      const { fundName } = await requireTrip(ledger, tripId);
      const others = await ledger.list('people', tripId);
      const problem = namesProblem(names, others, fundName);
      if (problem) throw new Refusal(problem);
      const nextOrder = (others[others.length - 1]?.sortOrder ?? -1) + 1;
      const added = names.map((name, index) => ({
        id: newId(),
        tripId,
        name: tidyText(name),
        joinedOn: null,
        leftOn: null,
        sortOrder: nextOrder + index,
      }));
      await ledger.put('people', added);
      return added;
    }),

  /** Dates decide who "everyone" is from now on. They change no expense that is already saved. */
  edit: (id: Id, { isMe, ...changes }: PersonChanges): Promise<void> =>
    repository.write(async (ledger) => {
      const person = await requirePerson(ledger, id);
      const trip = await requireTrip(ledger, person.tripId);
      const edited = { ...person, ...changes };
      const others = (await ledger.list('people', trip.id)).filter((other) => other.id !== id);
      const problem =
        (edited.name === person.name ? null : namesProblem([edited.name], others, trip.fundName)) ??
        datesProblem(edited);
      if (problem) throw new Refusal(problem);
      await ledger.update('people', [{ ...changes, id }]);
      if (isMe !== undefined && isMe !== (trip.mePersonId === id)) {
        await ledger.update('trips', [{ id: trip.id, mePersonId: isMe ? id : null }]);
      }
    }),

  /** One transaction however many expenses it touches: half a removal would leave wrong shares. */
  remove: (id: Id): Promise<Removal> => repository.write((ledger) => removePerson(ledger, id)),

  /** Gives the shares back, except on an expense whose sharers have been changed since. */
  undoRemoval: (removal: Removal): Promise<void> => repository.write((ledger) => undoRemoval(ledger, removal, newId())),
});
