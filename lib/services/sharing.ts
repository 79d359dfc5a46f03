import { Refusal } from '@/lib/domain/errors';
import { equalShares } from '@/lib/domain/presence';
import { everyoneIds } from '@/lib/domain/sharing/everyone';
import { isSharedByExactly, leftToAssign, toggled, withSharers } from '@/lib/domain/sharing/split';
import { expensesById } from '@/lib/storage/queries/sharing';
import { requireTrip } from '@/lib/storage/queries/trips';
import { writeInChunks } from '@/lib/storage/repository';
import type { Writer } from '@/lib/storage/writer';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import { FUND, type Sharing } from '@/types/people';
import type { Core } from './core';

type SharingChange = Partial<Sharing>;

/** `everyone` is the people on the trip on the expense's own day. */
type Rule = (expense: Expense, everyone: Id[]) => SharingChange | null;

interface Step {
  id: Id;
  before: SharingChange;
  after: SharingChange;
}

export interface BulkOutcome {
  /** How many expenses it applied to. */
  count: number;
  undo(): Promise<void>;
}

const namesOnly = (known: Set<Id>, { shares = {}, payerId }: SharingChange) =>
  Object.keys(shares).every((id) => known.has(id)) && (!payerId || payerId === FUND || known.has(payerId));

const fieldsLike = (change: SharingChange, { payerId, shares, splitMode }: Sharing): SharingChange =>
  'shares' in change ? { shares, splitMode } : { payerId };

const fingerprint = ({ payerId, shares = {}, splitMode }: SharingChange) =>
  JSON.stringify([payerId, splitMode, Object.entries(shares).sort()]);

/** Works from the stored expenses, inside the write, so that quick taps and stale screens cannot undo each other. */
async function apply(ledger: Writer, tripId: Id, expenseIds: Id[], rule: Rule): Promise<Step[]> {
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
async function revert(ledger: Writer, tripId: Id, steps: Step[]) {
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

export function createSharingService({ repository }: Core) {
  async function applyToMany(tripId: Id, expenseIds: Id[], rule: Rule): Promise<BulkOutcome> {
    const steps: Step[] = [];
    await writeInChunks(repository, expenseIds, async (ledger, ids) => {
      steps.push(...(await apply(ledger, tripId, ids, rule)));
    });
    return {
      count: steps.length,
      undo: () => writeInChunks(repository, steps, (ledger, chunk) => revert(ledger, tripId, chunk)),
    };
  }

  async function changeSharers(
    { id, tripId }: Pick<Expense, 'id' | 'tripId'>,
    choose: (expense: Expense, everyone: Id[]) => Id[],
  ) {
    const { count } = await applyToMany(tripId, [id], (expense, everyone) => {
      if (expense.splitMode === 'amounts') throw new Refusal('This is split by exact amounts. Open it to change them.');
      return withSharers(expense, choose(expense, everyone));
    });
    if (count === 0) throw new Refusal('This expense has been deleted.');
  }

  return {
    toggleSharer: (expense: Pick<Expense, 'id' | 'tripId'>, personId: Id) =>
      changeSharers(expense, ({ shares }) => toggled(Object.keys(shares), personId)),

    toggleEveryone: (expense: Pick<Expense, 'id' | 'tripId'>) =>
      changeSharers(expense, ({ shares }, everyone) => (isSharedByExactly(shares, everyone) ? [] : everyone)),

    /** Splits equally. "Everyone" passes over an expense on a day when nobody was on the trip. */
    setSharers: (tripId: Id, expenseIds: Id[], sharers: Id[] | 'everyone') =>
      applyToMany(tripId, expenseIds, (_, everyone) =>
        sharers === 'everyone' && everyone.length === 0
          ? null
          : { shares: equalShares(sharers === 'everyone' ? everyone : sharers), splitMode: 'equal' },
      ),

    setPayer: (tripId: Id, expenseIds: Id[], payerId: Id | null) =>
      applyToMany(tripId, expenseIds, () => ({ payerId })),
  };
}
