import Big from 'big.js';
import { useState } from 'react';
import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { formatMoney } from '@/lib/domain/money/format';
import { readAmount } from '@/lib/domain/money/readAmount';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';
import type { OwnedHolding } from '@/types/cash';
import type { Trip } from '@/types/trip';

/** Holds the real figure against the ledger's. Only a shortfall can be recorded, and only on request. */
export function useCashCount(trip: Trip, { ownerId, currency, left }: OwnedHolding, onRecorded: () => void) {
  const { cash, expenses, newId } = useServices();
  const toast = useToast();
  const [id] = useState(newId);
  const [typed, setTyped] = useState('');
  const [categoryId, setCategoryId] = useState(OTHER_CATEGORY_ID);
  const { amount: counted, problem } = readAmount(typed, currency, { allowZero: true });
  const missing = counted === undefined ? null : new Big(left).minus(counted);
  const difference = missing && formatMoney(missing.abs().toFixed(), currency, trip.homeCurrency);

  const undo = useAction(() => expenses.remove(id), { failure: 'That could not be undone.' });
  const record = useAction(
    async () => {
      if (counted === undefined || !missing?.gt(0)) return;
      await cash.recordShortfall(trip.id, { ownerId, currency, amount: missing.toFixed(), counted, categoryId }, id);
      toast({ message: `Recorded ${difference} as spent.`, action: { label: 'Undo', onPress: undo.run } });
      onRecorded();
    },
    { isInline: true },
  );

  const outcome = missing && (missing.gt(0) ? 'short' : missing.lt(0) ? 'over' : 'even');
  return { typed, setTyped, problem: typed.trim() && problem, categoryId, setCategoryId, outcome, difference, record };
}
