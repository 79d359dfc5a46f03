import { useState } from 'react';
import * as z from 'zod/mini';
import { currencyField, dayField, endsAfterStart, tripNameField } from '@/lib/domain/fields';
import { regionCurrency } from '@/lib/platform/region';
import type { TripInput } from '@/lib/services/trips';
import type { Trip } from '@/types/trip';
import { useAction } from './useAction';
import { useDraft } from './useDraft';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** A trip to edit, or what a new one starts with. */
export type TripFormSubject = Trip | Partial<TripInput>;

const schema = z
  .object({ name: tripNameField, startDate: dayField, endDate: z.nullable(dayField), homeCurrency: currencyField })
  .check(endsAfterStart);

export function useTripForm(subject: TripFormSubject, onSaved: () => void) {
  const { trips } = useServices();
  const today = useToday();
  const trip = 'id' in subject ? subject : null;
  const [homeChange, setHomeChange] = useState<TripInput | null>(null);
  const draft = useDraft<TripInput, TripInput>(
    {
      name: subject.name ?? '',
      startDate: subject.startDate ?? today,
      endDate: subject.endDate ?? null,
      homeCurrency: subject.homeCurrency ?? regionCurrency() ?? 'USD',
    },
    () => schema,
  );

  const save = useAction(
    async () => {
      const input = draft.check();
      if (!input) return;
      const { homeCurrency, ...changes } = input;
      if (trip && homeCurrency !== trip.homeCurrency) return setHomeChange(input);
      await (trip ? trips.edit(trip.id, changes) : trips.add(input));
      onSaved();
    },
    { failure: 'The trip could not be saved.', isInline: true },
  );

  return { trip, draft, save, homeChange, cancelHomeChange: () => setHomeChange(null) };
}
