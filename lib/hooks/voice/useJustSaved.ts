import { startTransition, useEffect } from 'react';
import { asCounted } from '@/lib/domain/expenses/refunds';
import { formatAmounts } from '@/lib/domain/money/format';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { useDockCard } from './useDockCard';

/** The expenses of one save: several when one sentence had several prices. */
export type Saved = [Expense, ...Expense[]];

const isSameSentence = (a: Expense, b: Expense) =>
  a.transcript !== null && a.transcript === b.transcript && a.occurredAt === b.occurredAt;

const joining = (saved: Saved | null, added: Expense): Saved => {
  if (!saved || !isSameSentence(saved[0], added)) return [added];
  return saved.some(({ id }) => id === added.id) ? saved : [...saved, added];
};

/** The trip's latest save, by voice or by the form. */
export function useJustSaved({ id: tripId, homeCurrency }: Trip) {
  const { expenses, voice, adapters } = useServices();
  const { shown: saved, show, announce, undo, keep, dismiss } = useDockCard<Saved>();

  useEffect(
    () =>
      expenses.onAdded((added) => {
        if (added.tripId !== tripId) return;
        adapters.haptics.success();
        announce(`Saved ${added.item}, ${formatAmounts([asCounted(added)], homeCurrency)}`);
        // The row comes first.
        startTransition(() => show((before) => joining(before, added)));
      }),
    [expenses, adapters, tripId, homeCurrency, show, announce],
  );
  useEffect(() => voice.onReply(() => show(null)), [voice, show]);

  return { saved, keep, dismiss, undo: () => void undo(() => voice.undo(saved?.map(({ id }) => id) ?? [])) };
}

export type JustSaved = ReturnType<typeof useJustSaved>;
