import { useState } from 'react';
import {
  describeExchangeDeletion,
  describeExpenseDeletion,
  describeHandoverDeletion,
} from '@/lib/domain/entry/recorded';
import { describeRepricing } from '@/lib/domain/rates/exchangeEffect';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { useServices } from '@/lib/hooks/shared/useServices';
import { tripExchanges } from '@/lib/storage/queries/cash';
import { cashCounts } from '@/lib/storage/queries/rates';
import { refundedExpense } from '@/lib/storage/queries/refunds';
import type { Reader } from '@/lib/storage/reader';
import type { Recorded } from '@/types/entry';
import type { Trip } from '@/types/trip';

async function questionFor(ledger: Reader, trip: Trip, recorded: Recorded) {
  const { id, homeCurrency: home } = trip;
  if ('expense' in recorded)
    return describeExpenseDeletion(recorded.expense, (await refundedExpense(ledger, recorded.id))?.refunds.length ?? 0);
  if ('handovers' in recorded)
    return describeHandoverDeletion(recorded.handovers, await ledger.list('people', id), trip);
  const before = await tripExchanges(ledger, id);
  const after = before.filter((exchange) => exchange.id !== recorded.id);
  return describeExchangeDeletion(
    recorded.exchange,
    home,
    describeRepricing({ before, after }, await cashCounts(ledger, id), home),
  );
}

/** Deleting one of the entries that a sentence may mean. */
export function useDeletion(trip: Trip, choices: Recorded[]) {
  const { expenses, handovers, rates } = useServices();
  const [chosen, choose] = useState(choices.length === 1 ? choices[0] : undefined);
  const { data: question } = useLedgerQuery({
    key: ['deletion', chosen],
    reads: ['expenses', 'exchanges', 'people'],
    read: async (ledger) => (chosen ? questionFor(ledger, trip, chosen) : null),
  });

  async function remove() {
    if (!chosen) return;
    if ('expense' in chosen) await expenses.remove(chosen.id);
    else if ('exchange' in chosen) await rates.removeExchange(trip.id, chosen.id);
    else await handovers.discard(chosen.handovers.map(({ id }) => id));
  }

  return { chosen, choose, question, remove };
}
