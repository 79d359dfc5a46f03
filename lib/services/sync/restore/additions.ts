import { repeatedTicks } from '@/lib/domain/sync/ticks';
import type { Kind, Stamped } from '@/lib/storage/records';
import type { RestoreCounts } from '@/types/sync';
import type { Snapshot } from '../snapshot';
import type { Counterparts } from './counterparts';

/** What merging these snapshots adds to what is stored. */
export function countAdditions(taken: { snapshot: Snapshot; stored: Counterparts['stored'] }[]) {
  const counts: Omit<RestoreCounts, 'photos'> = {
    trips: 0,
    expenses: 0,
    people: 0,
    budgets: 0,
    exchanges: 0,
    handovers: 0,
  };
  for (const { snapshot, stored } of taken) {
    const added = <K extends Kind>(kind: K): Stamped<K>[] =>
      snapshot.records[kind].filter(({ id }) => !stored[kind].has(id));
    counts.trips += added('trips').length;
    counts.expenses += added('expenses').length;
    if (stored.trips.size === 0) continue;
    counts.people += added('people').length;
    counts.budgets += added('budgets').filter(({ amount }) => amount !== null).length;
    counts.exchanges += added('exchanges').length;
    const payments = added('handovers');
    counts.handovers += payments.length - repeatedTicks([...stored.handovers.values(), ...payments]).length;
  }
  return counts;
}
