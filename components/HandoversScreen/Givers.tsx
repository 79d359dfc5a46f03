import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field } from '@/components/Shared/Field';
import { PersonChip } from '@/components/Sharing/PersonChip';
import { addDays } from '@/lib/domain/days';
import { everyoneIds } from '@/lib/domain/sharing/everyone';
import { toggled } from '@/lib/domain/sharing/split';
import type { Id } from '@/types/basics';
import type { Person } from '@/types/people';
import type { Trip } from '@/types/trip';

interface Props {
  trip: Trip;
  people: Person[];
  value: Id[];
  error?: string;
  onChange: (ids: Id[]) => void;
}

/** A team often puts in the same sum each, which then takes one form. */
export function Givers({ trip, people, value, error, onChange }: Props) {
  const allWhoGo = everyoneIds(trip, people, addDays(trip.startDate, -1));
  const isEveryone = allWhoGo.every((id) => value.includes(id));
  return (
    <Field label="From" error={error}>
      <ChipRow>
        {allWhoGo.length > 1 && (
          <Chip
            role="checkbox"
            label="Everyone"
            icon="people-outline"
            aria-checked={isEveryone}
            onPress={() => onChange(isEveryone ? [] : allWhoGo)}
          />
        )}
        {people.map(({ id, name }) => (
          <PersonChip
            key={id}
            name={name}
            isChecked={value.includes(id)}
            onPress={() => onChange(toggled(value, id))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
