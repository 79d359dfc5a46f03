import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field } from '@/components/Shared/Field';
import { PersonChip } from '@/components/Sharing/PersonChip';
import { toggled } from '@/lib/domain/sharing/split';
import type { Id } from '@/types/basics';
import type { Person } from '@/types/people';

interface Props {
  people: Person[];
  value: Id[];
  error?: string;
  onChange: (ids: Id[]) => void;
}

/** A team often puts in the same sum each, which then takes one form. */
export function Givers({ people, value, error, onChange }: Props) {
  const isEveryone = people.every(({ id }) => value.includes(id));
  return (
    <Field label="From" error={error}>
      <ChipRow>
        {people.length > 1 && (
          <Chip
            role="checkbox"
            label="Everyone"
            icon="people-outline"
            aria-checked={isEveryone}
            onPress={() => onChange(isEveryone ? [] : people.map(({ id }) => id))}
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
