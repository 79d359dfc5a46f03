import { sumOf } from '@/lib/domain/money/decimal';
import { formatMoney } from '@/lib/domain/money/format';
import { handoverForm, handoverValues, type HandoverValues } from '@/lib/domain/settlement/forms';
import type { HandoverKind } from '@/lib/domain/settlement/handovers';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useDraft } from '@/lib/hooks/shared/useDraft';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { Handover, HandoverInput, Person } from '@/types/people';
import type { Trip } from '@/types/trip';
import { useHandoverUndo } from './useHandoverUndo';

/** A handover to edit, or what a new one starts with. */
export type HandoverSubject = Handover | (Pick<HandoverValues, 'kind'> & Partial<HandoverValues>);

export function useHandoverForm(trip: Trip, people: Person[], subject: HandoverSubject, sheet: AnySheetControl) {
  const { handovers } = useServices();
  const { offerToRemove, offerToRestore } = useHandoverUndo();
  const today = useToday();
  const saved = 'id' in subject ? subject : null;
  const personIds = people.map(({ id }) => id);
  const draft = useDraft<HandoverValues, HandoverInput[]>(
    'id' in subject
      ? handoverValues(subject)
      : { giverIds: [], takerId: null, amount: '', currency: trip.homeCurrency, day: today, note: '', ...subject },
    (values) => handoverForm(values, personIds),
  );

  async function record(inputs: HandoverInput[]) {
    const ids = (await handovers.add(trip.id, inputs)).map(({ id }) => id);
    const sum = formatMoney(sumOf(inputs.map(({ amount }) => amount)), draft.values.currency, trip.homeCurrency);
    offerToRemove(`Recorded ${sum}${ids.length > 1 ? ` from ${ids.length} people` : ''}.`, ids);
  }

  const save = useAction(
    async () => {
      const inputs = draft.check();
      if (!inputs) return;
      if (!saved) await record(inputs);
      else if (draft.isDirty) offerToRestore('Changed.', await handovers.edit(saved.id, { ...inputs[0] }));
      sheet.close();
    },
    { isInline: true },
  );

  return {
    draft,
    saved,
    save,
    /** Only money for the fund can have several givers. */
    chooseKind: (kind: HandoverKind) =>
      draft.set(kind === 'repayment' && draft.values.giverIds.length > 1 ? { kind, giverIds: [] } : { kind }),
    async remove() {
      if (saved) offerToRestore('Deleted.', await handovers.remove(saved.id));
    },
  };
}

export type HandoverForm = ReturnType<typeof useHandoverForm>;
