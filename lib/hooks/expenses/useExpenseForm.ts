import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { LIMITS } from '@/lib/constants/limits';
import { OTHER_CATEGORY_ID } from '@/lib/constants/seeds';
import { countryOn } from '@/lib/domain/country';
import {
  changesOf,
  draftOf,
  draftSchema,
  inputOf,
  NO_PLACE,
  refundDraftOf,
  type ExpenseDraft,
} from '@/lib/domain/expenses/draft';
import { refundOf } from '@/lib/domain/expenses/refunds';
import { readAmount } from '@/lib/domain/money/readAmount';
import { defaultSharing } from '@/lib/domain/presence';
import { rateInForce } from '@/lib/domain/rates/givenRate';
import { useCategories, usePaymentMethods } from '@/lib/hooks/lists/queries';
import { usePeople } from '@/lib/hooks/people/usePeople';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useDraft } from '@/lib/hooks/shared/useDraft';
import { useLeaveGuard } from '@/lib/hooks/shared/useLeaveGuard';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useDatedSharing } from '@/lib/hooks/sharing/useDatedSharing';
import type { SpokenDraft } from '@/types/entry';
import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { useRecentChoices } from './queries';

/** At most one of these. With none, the form is for a new expense. */
export interface FormSubject {
  expense?: Expense;
  /** The expense of a new refund. */
  refunded?: Expense;
  spoken?: SpokenDraft;
}

export function useExpenseForm(trip: Trip, { expense, refunded, spoken }: FormSubject) {
  const { expenses, clock, newId, voice } = useServices();
  const categories = useCategories() ?? [];
  const methods = usePaymentMethods() ?? [];
  const people = usePeople(trip.id) ?? [];
  const recent = useRecentChoices(trip.id).data;
  const [entry] = useState(() => ({ id: spoken?.id ?? newId(), moment: clock.now() }));
  const { data: guesses, isLoading: isGuessing } = useQuery({
    queryKey: ['guesses', entry.id],
    queryFn: () => voice.guesses(trip.id),
    enabled: !expense,
    gcTime: 0,
  });

  const blank = ({ item = '', moment = entry.moment }: Partial<ExpenseDraft>): ExpenseDraft => ({
    kind: 'expense',
    item: '',
    amount: '',
    currency: recent?.usedCurrencies[0] ?? trip.homeCurrency,
    ownRate: null,
    categoryId: guesses?.categoryOf(item.slice(0, LIMITS.item)) ?? OTHER_CATEGORY_ID,
    paymentMethodId:
      methods.find(({ id }) => id === trip.usualPaymentMethodId)?.id ??
      recent?.lastPaymentMethodId ??
      methods[0]?.id ??
      '',
    moment: entry.moment,
    spread: null,
    place: NO_PLACE,
    country: countryOn(moment.day, entry.moment, guesses?.country ?? null),
    sharing: defaultSharing(trip, people, moment.day),
    note: '',
  });

  const given = expense ?? spoken?.input;
  const base = given ? draftOf(given) : refunded ? refundDraftOf(refunded, entry.moment) : blank;
  const draft = useDraft(base, (values) => draftSchema(values, trip.homeCurrency));
  const { day } = draft.values.moment;
  const sharing = useDatedSharing(trip, {
    chosen: draft.values.sharing,
    day,
    firstDay: given?.day ?? day,
    isFixed: Boolean(refunded ?? given?.refundOf),
    isNew: !expense,
    onChange: (chosen) => draft.set({ sharing: chosen }),
  });
  const guard = useLeaveGuard(draft.isDirty);

  const excess = useSheet<string>();

  function checked() {
    const valid = draft.check();
    if (!valid) return null;
    const ownRate = rateInForce(valid.ownRate, valid, trip.homeCurrency);
    const values = { ...valid, ownRate, sharing: sharing.value };
    return { values, ownRate, input: { ...(refunded && refundOf(refunded)), ...given, ...inputOf(values) } };
  }

  async function store() {
    const valid = checked();
    if (!valid) return;
    const changed = sharing.hasFollowed ? [...draft.changed, 'sharing' as const] : draft.changed;
    if (expense) return expenses.edit(expense.id, changesOf(valid.values, changed));
    const isCategoryChosen = draft.changed.includes('categoryId');
    await expenses.add(trip.id, valid.input, {
      id: entry.id,
      ownRate: valid.ownRate,
      isCategoryChosen,
      transcript: spoken?.transcript,
    });
    // If this fails, the next launch drops it.
    if (spoken) await voice.waiting.drop(spoken.id).catch(() => undefined);
  }

  const save = useAction(
    async () => {
      const valid = checked();
      if (!valid) return;
      const linkedId = expense?.id ?? (valid.input.refundOf && entry.id);
      const warning = linkedId && (await expenses.excessIfSaved(trip.id, linkedId, valid.input, valid.ownRate));
      if (warning) return excess.open(warning);
      await store();
      guard.leave();
    },
    { failure: 'The expense could not be saved. It is still here.', isInline: true },
  );

  return {
    draft,
    sharing,
    save,
    excess,
    store,
    guard,
    categories,
    methods,
    isReady: !!recent && methods.length > 0 && !isGuessing,
    likelyCurrencies: [...(recent?.usedCurrencies ?? []), trip.homeCurrency],
    amount: readAmount(draft.values.amount, draft.values.currency).amount ?? null,
  };
}

export type ExpenseForm = ReturnType<typeof useExpenseForm>;
