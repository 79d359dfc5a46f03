import { messageOf } from '@/lib/domain/errors';
import { useExpense } from '@/lib/hooks/expenses/queries';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';
import type { Id } from '@/types/basics';
import type { Expense } from '@/types/expense';

/** Not through `useAction`, which drops a tap while the last one is being stored. Here every tap counts. */
export function useSharerTaps(saved: Expense) {
  const { sharing } = useServices();
  const toast = useToast();
  const report = (cause: unknown) =>
    toast({ message: `That could not be changed. ${messageOf(cause)}`, isError: true });
  return {
    expense: useExpense(saved.id) ?? saved,
    toggleEveryone: () => void sharing.toggleEveryone(saved).catch(report),
    togglePersonal: () => void sharing.togglePersonal(saved).catch(report),
    toggleSharer: (personId: Id) => void sharing.toggleSharer(saved, personId).catch(report),
  };
}
