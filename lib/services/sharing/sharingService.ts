import { Refusal } from '@/lib/domain/errors';
import { equalShares } from '@/lib/domain/presence';
import { ownersRatesOf } from '@/lib/domain/rates/cashRates';
import { isSharedByExactly, toggled, withSharers } from '@/lib/domain/sharing/split';
import type { Core } from '@/lib/services/core';
import { requireTrip } from '@/lib/storage/queries/trips';
import { writeInChunks } from '@/lib/storage/repository';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';
import { apply, revert, type Rule, type Step } from './steps';

export interface BulkOutcome {
  /** How many expenses it applied to. */
  count: number;
  undo(): Promise<void>;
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

  async function applyToOne({ id, tripId }: Pick<Expense, 'id' | 'tripId'>, rule: Rule) {
    const { count } = await applyToMany(tripId, [id], rule);
    if (count === 0) throw new Refusal('This expense has been deleted.');
  }

  const changeSharers = (saved: Pick<Expense, 'id' | 'tripId'>, choose: (expense: Expense, everyone: Id[]) => Id[]) =>
    applyToOne(saved, (expense, everyone) => {
      if (expense.splitMode === 'amounts') throw new Refusal('This is split by exact amounts. Open it to change them.');
      return withSharers(expense, choose(expense, everyone));
    });

  return {
    toggleSharer: (expense: Pick<Expense, 'id' | 'tripId'>, personId: Id) =>
      changeSharers(expense, ({ shares }) => toggled(Object.keys(shares), personId)),

    toggleEveryone: (expense: Pick<Expense, 'id' | 'tripId'>) =>
      changeSharers(expense, ({ shares }, everyone) => (isSharedByExactly(shares, everyone) ? [] : everyone)),

    togglePersonal: (expense: Pick<Expense, 'id' | 'tripId'>) =>
      applyToOne(expense, ({ isPersonal }) => ({ isPersonal: !isPersonal })),

    /** Splits equally. "Everyone" passes over an expense on a day when nobody was on the trip. */
    setSharers: (tripId: Id, expenseIds: Id[], sharers: Id[] | 'everyone') =>
      applyToMany(tripId, expenseIds, (_, everyone) =>
        sharers === 'everyone' && everyone.length === 0
          ? null
          : { shares: equalShares(sharers === 'everyone' ? everyone : sharers), splitMode: 'equal' },
      ),

    /** Cash converts at its payer's rate, so `repriced` of them get another figure. */
    async setPayer(tripId: Id, expenseIds: Id[], payerId: Id | null): Promise<BulkOutcome & { repriced: number }> {
      const rateOf = await repository.read(async (ledger) =>
        ownersRatesOf(await ledger.list('exchanges', tripId), (await requireTrip(ledger, tripId)).homeCurrency),
      );
      let repriced = 0;
      const outcome = await applyToMany(tripId, expenseIds, ({ rateSource, rate, currency }) => {
        if (rateSource === 'exchanges' && rate !== rateOf(payerId, currency)) repriced++;
        return { payerId };
      });
      return { ...outcome, repriced };
    },
  };
}
