import { useAction } from '@/lib/hooks/useAction';
import { useServices } from '@/lib/hooks/useServices';
import { useToast } from '@/lib/hooks/useToast';
import { knownRates } from '@/lib/services/rates/pricing';
import { convert } from '@/lib/domain/rates/conversion';
import type { Spending } from '@/types/rates';
import type { Trip } from '@/types/trip';

export function useRetryRate(trip: Trip, entry: Spending) {
  const { rates, repository } = useServices();
  const toast = useToast();
  return useAction(async () => {
    await rates.fetchDay(entry.day);
    const known = await repository.read((ledger) => knownRates(ledger, trip, [entry]));
    if (convert(entry, known).rate === null) toast({ message: 'Still no rate. You can set your own.' });
  });
}
