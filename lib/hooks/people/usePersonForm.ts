import { formatDay } from '@/lib/domain/days';
import { personForm, typedDues, type PersonValues } from '@/lib/domain/settlement/forms';
import { stayIfLeft } from '@/lib/domain/settlement/roster';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useDraft } from '@/lib/hooks/shared/useDraft';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { useToast } from '@/lib/hooks/shared/useToast';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { PersonChanges } from '@/lib/services/people/peopleService';
import type { Person } from '@/types/people';
import type { Trip } from '@/types/trip';

export function usePersonForm(trip: Trip, person: Person, everyone: Person[], sheet: AnySheetControl) {
  const { people } = useServices();
  const today = useToday();
  const toast = useToast();
  const removal = useSheet();
  const { id, name, joinedOn, leftOn } = person;
  const others = everyone.filter((other) => other.id !== id);
  const draft = useDraft<PersonValues, PersonChanges>(
    { name, joinedOn, leftOn, isMe: trip.mePersonId === id, dues: typedDues(person.dues, trip.homeCurrency) },
    (values) => personForm(values, person, others, trip),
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

  const stay = stayIfLeft(draft.values, trip, today);
  const markAsLeft = useAction(async () => {
    const values = draft.check();
    if (!values) return removal.close();
    await people.edit(id, { ...values, ...stay });
    removal.close(() => sheet.close());
    const when = stay.leftOn < trip.startDate ? 'That is before the trip, so' : 'After it,';
    toast({ message: `${name}’s last day is ${formatDay(stay.leftOn)}. ${when} “everyone” leaves them out.` });
  });

  const undo = useAction(people.undoRemoval, { failure: 'That could not be undone.' });
  async function remove() {
    const removed = await people.remove(id);
    toast({ message: `Removed ${name}.`, action: { label: 'Undo', onPress: () => void undo.run(removed) } });
  }

  const putBack = useAction(async () => {
    await people.edit(id, { isRemoved: false });
    sheet.close();
    toast({ message: `${name} is back on the trip, and shares nothing yet.` });
  });

  return { draft, save, removal, lastDay: stay.leftOn, markAsLeft, remove, putBack };
}

export type PersonForm = ReturnType<typeof usePersonForm>;
