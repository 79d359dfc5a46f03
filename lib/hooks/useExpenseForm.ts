import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { LIMITS } from '@/lib/constants/limits';
import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { changesOf, draftOf, draftSchema, inputOf, NO_PLACE, type ExpenseDraft } from '@/lib/domain/expenseDraft';
import { readAmount } from '@/lib/domain/money/readAmount';
import { defaultSharing } from '@/lib/domain/presence';
import { rateInForce } from '@/lib/domain/rates/givenRate';
import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { useRecentChoices } from './queries/expenses';
import { useCategories, usePaymentMethods } from './queries/lists';
import { usePeople } from './queries/people';
import { useDatedSharing } from './sharing/useDatedSharing';
import { useAction } from './useAction';
import { useDraft } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';
import { useServices } from './useServices';

/** The form for a new expense, or for `expense`. */
export function useExpenseForm(trip: Trip, expense: Expense | undefined) {
  const { expenses, clock, newId, voice } = useServices();
  const categories = useCategories() ?? [];
  const methods = usePaymentMethods() ?? [];
  const people = usePeople(trip.id) ?? [];
  const recent = useRecentChoices(trip.id).data;
  const [entry] = useState(() => ({ id: newId(), moment: clock.now() }));
  const { data: categoryOf } = useQuery({
    queryKey: ['categorizer', entry.id],
    queryFn: () => voice.categorizer(trip.id),
    enabled: !expense,
    gcTime: 0,
  });

  const blank = ({ item = '', moment = entry.moment }: Partial<ExpenseDraft>): ExpenseDraft => ({
    item: '',
    amount: '',
    currency: recent?.usedCurrencies[0] ?? trip.homeCurrency,
    ownRate: null,
    categoryId: categoryOf?.(item.slice(0, LIMITS.item)) ?? OTHER_CATEGORY_ID,
    paymentMethodId:
      methods.find(({ id }) => id === trip.usualPaymentMethodId)?.id ??
      recent?.lastPaymentMethodId ??
      methods[0]?.id ??
      '',
    moment: entry.moment,
    place: NO_PLACE,
    sharing: defaultSharing(trip, people, moment.day),
    note: '',
  });

  const draft = useDraft(expense ? draftOf(expense) : blank, (values) => draftSchema(values, trip.homeCurrency));
  const { day } = draft.values.moment;
  const sharing = useDatedSharing(trip, {
    chosen: draft.values.sharing,
    day,
    firstDay: expense?.day ?? day,
    onChange: (chosen) => draft.set({ sharing: chosen }),
  });
  const guard = useLeaveGuard(draft.isDirty);

  const save = useAction(
    async () => {
      const checked = draft.check();
      if (!checked) return;
      const ownRate = rateInForce(checked.ownRate, checked, trip.homeCurrency);
      const valid = { ...checked, ownRate, sharing: sharing.value };
      const changed = sharing.hasFollowed ? [...draft.changed, 'sharing' as const] : draft.changed;
      if (expense) await expenses.edit(expense.id, changesOf(valid, changed));
      else
        await expenses.add(trip.id, inputOf(valid), {
          id: entry.id,
          ownRate,
          isCategoryChosen: draft.changed.includes('categoryId'),
        });
      guard.leave();
    },
    { failure: 'The expense could not be saved. It is still here.', isInline: true },
  );

  return {
    draft,
    sharing,
    save,
    guard,
    categories,
    methods,
    isReady: !!recent && methods.length > 0,
    likelyCurrencies: [...(recent?.usedCurrencies ?? []), trip.homeCurrency],
    amount: readAmount(draft.values.amount, draft.values.currency).amount ?? null,
  };
}

export type ExpenseForm = ReturnType<typeof useExpenseForm>;
