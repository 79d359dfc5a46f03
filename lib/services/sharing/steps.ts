import { Refusal } from '@/lib/domain/errors';
import { everyoneIds } from '@/lib/domain/sharing/everyone';
import { leftToAssign } from '@/lib/domain/sharing/split';
import { expensesById } from '@/lib/storage/queries/sharing';
import { requireTrip } from '@/lib/storage/queries/trips';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import { FUND, type Sharing } from '@/types/people';

type SharingChange = Partial<Sharing>;

/** `everyone` is the people on the trip on the expense's own day. */
export type Rule = (expense: Expense, everyone: Id[]) => SharingChange | null;

export interface Step {
  id: Id;
  before: SharingChange;
  after: SharingChange;
}

const namesOnly = (known: Set<Id>, { shares = {}, payerId }: SharingChange) =>
  Object.keys(shares).every((id) => known.has(id)) && (!payerId || payerId === FUND || known.has(payerId));

const fieldsLike = (change: SharingChange, { payerId, shares, splitMode }: Sharing): SharingChange =>
  'shares' in change ? { shares, splitMode } : { payerId };

const fingerprint = ({ payerId, shares = {}, splitMode }: SharingChange) =>
  JSON.stringify([payerId, splitMode, Object.entries(shares).sort()]);

/** Works from the stored expenses, inside the write, so that quick taps and stale screens cannot undo each other. */
export async function apply(ledger: Writer, tripId: Id, expenseIds: Id[], rule: Rule): Promise<Step[]> {
  const trip = await requireTrip(ledger, tripId);
  const people = await ledger.list('people', tripId);
  const known = new Set(people.map(({ id }) => id));
  const steps = (await expensesById(ledger, tripId, expenseIds)).flatMap((expense) => {
    const everyone = everyoneIds(trip, people, expense.day);
    const after = rule(expense, everyone);
    if (after && !namesOnly(known, after)) throw new Refusal('That person is no longer on the trip.');
    return after ? [{ id: expense.id, before: fieldsLike(after, expense), after }] : [];
  });
  await ledger.update(
    'expenses',
    steps.map(({ id, after }) => ({ id, ...after })),
  );
  return steps;
}

/** Leaves alone what was edited since, and what can no longer be true. */
export async function revert(ledger: Writer, tripId: Id, steps: Step[]) {
  const known = new Set((await ledger.list('people', tripId)).map(({ id }) => id));
  const stepsById = new Map(steps.map((step) => [step.id, step]));
  await apply(ledger, tripId, [...stepsById.keys()], (expense) => {
    const step = stepsById.get(expense.id);
    if (!step || !namesOnly(known, step.before)) return null;
    const { shares = {}, splitMode } = step.before;
    if (splitMode === 'amounts' && leftToAssign(shares, expense.amount) !== '0') return null;
    return fingerprint(fieldsLike(step.after, expense)) === fingerprint(step.after) ? step.before : null;
  });
}
