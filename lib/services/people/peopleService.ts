import { Refusal } from '@/lib/domain/errors';
import { datesProblem, namesProblem, sharingWithout } from '@/lib/domain/settlement/roster';
import { tidyText } from '@/lib/domain/text';
import type { Core } from '@/lib/services/core';
import { handoversNaming, requirePerson, sharingsNaming } from '@/lib/storage/queries/people';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Id } from '@/types/basics';
import type { Person } from '@/types/people';

export type PersonChanges = Partial<Pick<Person, 'name' | 'joinedOn' | 'leftOn'> & { isMe: boolean }>;

export const createPeopleService = ({ repository, newId }: Core) => ({
  /** Adds all of the names, or none. */
  add: (tripId: Id, names: string[]): Promise<Person[]> =>
    repository.write(async (ledger) => {
      await requireTrip(ledger, tripId);
      const others = await ledger.list('people', tripId);
      const problem = namesProblem(names, others);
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
        (edited.name === person.name ? null : namesProblem([edited.name], others)) ?? datesProblem(edited);
      if (problem) throw new Refusal(problem);
      await ledger.update('people', [{ ...changes, id }]);
      if (isMe !== undefined && isMe !== (trip.mePersonId === id)) {
        await ledger.update('trips', [{ id: trip.id, mePersonId: isMe ? id : null }]);
      }
    }),

  /** One transaction however many expenses it touches: half a removal would leave wrong shares. */
  remove: (id: Id): Promise<void> =>
    repository.write(async (ledger) => {
      const person = await ledger.get('people', id);
      if (!person) return;
      const trip = await requireTrip(ledger, person.tripId);
      const sharings = await sharingsNaming(ledger, person);
      await ledger.update(
        'expenses',
        sharings.map((sharing) => ({ id: sharing.id, ...sharingWithout(id, sharing) })),
      );
      await ledger.remove(
        'handovers',
        (await handoversNaming(ledger, person)).map((handover) => handover.id),
      );
      await ledger.update('trips', [
        {
          id: trip.id,
          ...(trip.mePersonId === id && { mePersonId: null }),
          ...(trip.usualPayerId === id && { usualPayerId: null }),
        },
      ]);
      await ledger.remove('people', [id]);
    }),
});
