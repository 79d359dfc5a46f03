import { Refusal } from '@/lib/domain/errors';
import { namesProblem, sharingWithout } from '@/lib/domain/settlement/roster';
import { revert, type Step } from '@/lib/services/sharing/steps';
import { ownsExchange } from '@/lib/storage/queries/cash';
import { handoversNaming, requirePerson, sharingsNaming } from '@/lib/storage/queries/people';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Person } from '@/types/people';

const ROLES = ['mePersonId', 'usualPayerId'] as const;

/** All that it takes to undo one. */
export interface Removal {
  person: Person;
  steps: Step[];
  roles: (typeof ROLES)[number][];
}

/** Takes a person's shares away. Money that really changed hands is no share, so with any of that they stay in the books. */
export async function removePerson(ledger: Writer, id: Id): Promise<Removal> {
  const person = await requirePerson(ledger, id);
  const trip = await requireTrip(ledger, person.tripId);
  const sharings = await sharingsNaming(ledger, person);
  const steps = sharings
    .filter(({ shares }) => id in shares)
    .map(({ id: expenseId, shares, splitMode }) => {
      const { payerId: _, ...after } = sharingWithout(id, { payerId: null, shares, splitMode });
      return { id: expenseId, before: { shares, splitMode }, after };
    });
  const roles = ROLES.filter((role) => trip[role] === id);
  await ledger.update(
    'expenses',
    steps.map((step) => ({ id: step.id, ...step.after })),
  );
  await ledger.update('trips', [{ id: trip.id, ...Object.fromEntries(roles.map((role) => [role, null])) }]);
  const staysInBooks =
    sharings.some(({ payerId }) => payerId === id) ||
    (await handoversNaming(ledger, person)).length > 0 ||
    (await ownsExchange(ledger, id));
  await (staysInBooks ? ledger.update('people', [{ id, isRemoved: true }]) : ledger.remove('people', [id]));
  return { person, steps, roles };
}

/** A deleted id is never used again, so someone who was deleted comes back under `spareId`. */
export async function undoRemoval(ledger: Writer, { person, steps, roles }: Removal, spareId: Id): Promise<void> {
  const trip = await requireTrip(ledger, person.tripId);
  const id = (await ledger.get('people', person.id))?.id ?? spareId;
  if (id === person.id) {
    await ledger.update('people', [{ id, isRemoved: person.isRemoved }]);
  } else {
    const problem = namesProblem([person.name], await ledger.list('people', trip.id));
    if (problem) throw new Refusal(problem);
    await ledger.put('people', [{ ...person, id }]);
  }
  const renamed = steps.map(({ before: { shares = {}, splitMode }, ...step }) => {
    const parts = Object.entries(shares).map(([sharerId, part]) => [sharerId === person.id ? id : sharerId, part]);
    return { ...step, before: { shares: Object.fromEntries(parts), splitMode } };
  });
  await revert(ledger, trip.id, renamed);
  const vacant = roles.filter((role) => trip[role] === null);
  await ledger.update('trips', [{ id: trip.id, ...Object.fromEntries(vacant.map((role) => [role, id])) }]);
}
