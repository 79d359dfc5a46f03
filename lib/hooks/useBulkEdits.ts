import { describeRemoval } from '@/lib/domain/removal';
import { countOf } from '@/lib/domain/text';
import { removalOf } from '@/lib/storage/queries/selection';
import type { Id } from '@/types/basics';
import type { Trip } from '@/types/trip';
import { useAction } from './useAction';
import { useServices } from './useServices';
import { useSheet } from './useSheet';
import { useToast } from './useToast';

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
