import { describeRemoval } from '@/lib/domain/expenses/removal';
import { countOf } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useToast } from '@/lib/hooks/shared/useToast';
import { removalOf } from '@/lib/storage/queries/selection';
import type { Id } from '@/types/basics';
import type { Trip } from '@/types/trip';

export function useBulkEdits(trip: Trip, expenseIds: Id[], onDone: () => void) {
  const { expenses, repository } = useServices();
  const toast = useToast();
  const deletion = useSheet<{ title: string; message: string; ids: Id[] }>();
  const undoing = useAction((undo: () => Promise<void>) => undo(), { failure: 'That could not be undone.' });

  return {
    setCategory: useAction(async (categoryId: Id) => {
      const { count, undo } = await expenses.setCategory(trip.id, expenseIds, categoryId);
      const action = { label: 'Undo', onPress: () => void undoing.run(undo) };
      toast({ message: `Category set for ${countOf(count, 'expense')}`, action });
      onDone();
    }),
    askToDelete: useAction(
      async () => {
        const removal = await repository.read((ledger) => removalOf(ledger, trip.id, expenseIds));
        deletion.open({ ...describeRemoval(removal, trip.homeCurrency), ids: expenseIds });
      },
      { failure: 'The expenses could not be read.' },
    ),
    deletion,
    /** Only what the question named. */
    remove: () => expenses.removeMany(deletion.subject?.ids ?? []),
  };
}
