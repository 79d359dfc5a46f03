import { convert } from '@/lib/domain/rates/conversion';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';
import { knownRates } from '@/lib/services/rates/pricing';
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
