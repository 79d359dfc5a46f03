import { AppText } from '@/components/Shared/AppText';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { SIZE } from '@/lib/constants/theme';
import { sharersInBrief } from '@/lib/domain/sharing/describe';
import { everyoneIds } from '@/lib/domain/sharing/everyone';
import { isSharedByExactly } from '@/lib/domain/sharing/split';
import { usePeople } from '@/lib/hooks/people/usePeople';
import { useSharerTaps } from '@/lib/hooks/sharing/useSharerTaps';
import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { PersonChip } from './PersonChip';

export function SharerChips({ trip, expense: saved }: { trip: Trip; expense: Expense }) {
  const people = usePeople(trip.id);
  const { expense, toggleEveryone, togglePersonal, toggleSharer } = useSharerTaps(saved);
  if (!people?.length) return null;
  const { shares, splitMode, day } = expense;
  const isEveryone = isSharedByExactly(shares, everyoneIds(trip, people, day));
  // A tap cannot say what a person's exact part is.
  if (splitMode === 'amounts') return null;
  return (
    <ChipRow scrolls inset={SIZE.gutter}>
      <Chip label="Everyone" icon="people-outline" isSelected={isEveryone} onPress={toggleEveryone} />
      {trip.settlesBy === 'dues' && (
        <Chip
          role="checkbox"
          label="Personal"
          icon="person-outline"
          aria-checked={expense.isPersonal}
          onPress={togglePersonal}
        />
      )}
      {people.map(({ id, name }) => (
        <PersonChip key={id} name={name} isChecked={id in shares} onPress={() => toggleSharer(id)} />
      ))}
    </ChipRow>
  );
}

/** "10 of 12", since a large team's chips run off the screen. */
export function SharerCount({ trip, expense }: { trip: Trip; expense: Expense }) {
  const people = usePeople(trip.id);
  if (!people?.length) return null;
  return (
    <AppText variant="caption" aria-live="polite">
      {sharersInBrief(expense.shares, people, 0)}
    </AppText>
  );
}
