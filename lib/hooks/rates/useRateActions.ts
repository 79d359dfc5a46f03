import { useAction } from '@/lib/hooks/useAction';
import { useServices } from '@/lib/hooks/useServices';
import { useSheet } from '@/lib/hooks/useSheet';
import { useToast } from '@/lib/hooks/useToast';
import type { Expense } from '@/types/expense';
import type { OwnRate } from '@/types/rates';

export function useRateActions(expense: Expense) {
  const { rates, repository } = useServices();
  const toast = useToast();
  const sheet = useSheet<Expense>();
  return {
    sheet,
    retry: useAction(async () => {
      await rates.fetchDay(expense.day);
      const after = await repository.read((ledger) => ledger.get('expenses', expense.id));
      if (after?.convertedAmount === null) toast({ message: 'Still no rate. You can set your own.' });
    }),
    clear: useAction(() => rates.clearOwnRates(expense.tripId, { expenses: [expense.id] })),
    async setOwnRate(own: OwnRate) {
      await rates.setOwnRate(sheet.subject ?? expense, own);
      sheet.close();
    },
  };
}
