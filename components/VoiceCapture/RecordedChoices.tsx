import { CheckMark, ListRow } from '@/components/Shared/ListRow';
import { formatDayFrom, timeOf } from '@/lib/domain/days';
import { describeRecorded } from '@/lib/domain/entry/recorded';
import { joinDetails } from '@/lib/domain/text';
import { usePeople } from '@/lib/hooks/people/usePeople';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { Id } from '@/types/basics';
import type { Recorded } from '@/types/entry';
import type { Trip } from '@/types/trip';

interface Props {
  trip: Trip;
  choices: Recorded[];
  chosenId: Id | null | undefined;
  onChoose: (recorded: Recorded) => void;
}

/** The entries that a sentence may mean. */
export function RecordedChoices({ trip, choices, chosenId, onChoose }: Props) {
  const people = usePeople(trip.id) ?? [];
  const today = useToday();
  return choices.map((recorded) => (
    <ListRow
      key={recorded.id}
      title={describeRecorded(recorded, people, trip)}
      detail={joinDetails([formatDayFrom(recorded.day, today), 'expense' in recorded && timeOf(recorded.expense)])}
      isSelected={recorded.id === chosenId}
      trailing={<CheckMark isChecked={recorded.id === chosenId} />}
      onPress={() => onChoose(recorded)}
    />
  ));
}
