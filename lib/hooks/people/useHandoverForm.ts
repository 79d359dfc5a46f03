import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { sumOf } from '@/lib/domain/money/decimal';
import { formatMoney, toTyped } from '@/lib/domain/money/format';
import { handoverForm, handoverInputs, handoverValues, type HandoverValues } from '@/lib/domain/settlement/forms';
import type { HandoverKind } from '@/lib/domain/settlement/handovers';
import type { Handover, Person } from '@/types/people';
import type { Trip } from '@/types/trip';
import { useAction } from '../useAction';
import { useServices } from '../useServices';
import type { AnySheetControl } from '../useSheet';
import { useHandoverUndo } from './useHandoverUndo';

/** A handover to edit, or the kind to start a new one as. */
export type HandoverSubject = Handover | HandoverKind;

export function useHandoverForm(trip: Trip, people: Person[], subject: HandoverSubject, sheet: AnySheetControl) {
  const { handovers, clock } = useServices();
  const { offerToRemove, offerToRestore } = useHandoverUndo();
  const saved = typeof subject === 'string' ? null : subject;
  const blank = { giverIds: [], takerId: null, amount: '', currency: trip.homeCurrency, note: '' };
  const form = useForm<HandoverValues>({
    defaultValues:
      typeof subject === 'string'
        ? { ...blank, kind: subject, day: clock.now().day }
        : handoverValues(subject, toTyped(subject.amount)),
    resolver: zodResolver(handoverForm(people.map(({ id }) => id))),
  });

  async function store(values: HandoverValues) {
    const inputs = handoverInputs(values);
    if (saved) {
      offerToRestore('Changed.', await handovers.edit(saved.id, { ...inputs[0] }));
    } else {
      const added = await handovers.add(trip.id, inputs);
      const sum = formatMoney(sumOf(added.map(({ amount }) => amount)), values.currency, trip.homeCurrency);
      offerToRemove(
        `Recorded ${sum}${added.length > 1 ? ` from ${added.length} people` : ''}.`,
        added.map(({ id }) => id),
      );
    }
    sheet.close();
  }

  return {
    form,
    saved,
    save: useAction(() => form.handleSubmit(store)(), { isInline: true }),
    /** Only new money for the fund can have several givers. */
    chooseKind(kind: HandoverKind) {
      form.setValue('kind', kind, { shouldDirty: saved !== null });
      if (kind !== 'contribution' && form.getValues('giverIds').length > 1) form.setValue('giverIds', []);
      form.clearErrors();
    },
    async remove() {
      if (saved) offerToRestore('Deleted.', await handovers.remove(saved.id));
    },
  };
}
