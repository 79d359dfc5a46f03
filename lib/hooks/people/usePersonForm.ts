import { formatDay } from '@/lib/domain/days';
import { personForm, type PersonValues } from '@/lib/domain/settlement/forms';
import { lastDayIfLeft } from '@/lib/domain/settlement/roster';
import type { Person } from '@/types/people';
import type { Trip } from '@/types/trip';
import { useAction } from '../useAction';
import { useDraft } from '../useDraft';
import { useServices } from '../useServices';
import { useSheet, type AnySheetControl } from '../useSheet';
import { useToast } from '../useToast';
import { useToday } from '../useToday';

export function usePersonForm(trip: Trip, person: Person, everyone: Person[], sheet: AnySheetControl) {
  const { people } = useServices();
  const today = useToday();
  const toast = useToast();
  const removal = useSheet();
  const { id, name, joinedOn, leftOn } = person;
  const others = everyone.filter((other) => other.id !== id);
  const draft = useDraft<PersonValues, PersonValues>(
    { name, joinedOn, leftOn, isMe: trip.mePersonId === id },
    (values) => personForm(values, person, others),
  );

  const save = useAction(
    async () => {
      const values = draft.check();
      if (!values) return;
      await people.edit(id, values);
      sheet.close();
    },
    { isInline: true },
  );

  const lastDay = lastDayIfLeft(draft.values, trip.endDate, today);
  const markAsLeft = useAction(async () => {
    await people.edit(id, { ...draft.values, leftOn: lastDay });
    removal.close(() => sheet.close());
    toast({ message: `${name}’s last day is ${formatDay(lastDay)}. After it, “everyone” leaves them out.` });
  });

  return { draft, save, removal, lastDay, markAsLeft, remove: () => people.remove(id) };
}
