import { budgetAtHome } from '@/lib/domain/budgets/budget';
import { dayRate } from '@/lib/domain/rates/dayRate';
import type { Need } from '@/lib/domain/rates/needs';
import { cachedTables } from '@/lib/storage/queries/ratesCache';
import type { Reader } from '@/lib/storage/reader';
import type { Repository } from '@/lib/storage/repository';
import type { Id } from '@/types/basics';

async function survey(ledger: Reader, tripId: Id) {
  const home = (await ledger.get('trips', tripId))?.homeCurrency;
  if (!home) return { patches: [], needs: [] };
  const budgets = await ledger.list('budgets', tripId);
  const waiting = budgets.filter((budget) => budget.amount !== null && budgetAtHome(budget, home) === null);
  const days = waiting.map(({ day }) => day);
  const tables = await cachedTables(ledger, days, [home, ...waiting.map(({ currency }) => currency)]);
  const found = waiting.map(({ id, day, currency }) => ({
    id,
    day,
    rate: dayRate(tables.get(day)?.quotes, currency, home)?.rate,
  }));
  return {
    patches: found.flatMap(({ id, rate }) => (rate ? [{ id, homeRate: { home, rate } }] : [])),
    needs: found.flatMap(({ day, rate }): Need[] => (rate ? [] : [{ day, reason: 'missing', table: tables.get(day) }])),
  };
}

/** Gives a rate to the budgets that were typed in a former home currency, and says which days it still needs. */
export async function rateBudgets(repository: Repository, tripId: Id): Promise<Need[]> {
  const { patches, needs } = await repository.read((ledger) => survey(ledger, tripId));
  if (patches.length === 0) return needs;
  await repository.write(async (ledger) =>
    ledger.update('budgets', (await survey(ledger, tripId)).patches, { background: true }),
  );
  return needs;
}
