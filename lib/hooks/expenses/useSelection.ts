import { useCallback, useState } from 'react';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { filteredIds } from '@/lib/storage/queries/expenses';
import type { Id } from '@/types/basics';
import type { ExpenseFilter } from '@/types/expense';

/** Which expenses are ticked. `ids` is null while the list is not in selection mode. */
export function useSelection(tripId: Id, filter: ExpenseFilter) {
  const { repository } = useServices();
  const [ids, setIds] = useState<ReadonlySet<Id> | null>(null);
  // What is ticked must never be out of sight behind another filter.
  const [lastFilter, setLastFilter] = useState(filter);
  if (filter !== lastFilter) {
    setLastFilter(filter);
    setIds(null);
  }

  const toggle = useCallback(
    (id: Id) =>
      setIds((current) => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    [],
  );

  const selectAll = useAction(
    async () => setIds(new Set(await repository.read((ledger) => filteredIds(ledger, tripId, filter)))),
    { failure: 'The expenses could not be read.' },
  );

  return { ids, toggle, selectAll: selectAll.run, start: () => setIds(new Set()), stop: () => setIds(null) };
}

export type Selection = ReturnType<typeof useSelection>;
