import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field } from '@/components/Shared/Field';
import { RecordedChoices } from '@/components/VoiceCapture/RecordedChoices';
import { withAnswers } from '@/lib/domain/entry/answers';
import type { Surroundings } from '@/lib/domain/entry/expenses';
import { useTargets, type Asking } from '@/lib/hooks/voice/useQuestion';
import type { Recorded } from '@/types/entry';
import { WHOLE_TRIP } from '@/types/parse';

interface Props extends Asking {
  surroundings: Surroundings;
  onChoose: (recorded: Recorded) => void;
}

/** Which entry, or which budget, a change is for. */
export function TargetQuestion({ entry, problems, revise, surroundings: { trip, categories }, onChoose }: Props) {
  const choices = useTargets(entry);
  const { targetId } = entry.answers;
  if (entry.heard.reference) {
    return (
      <Field
        label="Which one?"
        error={problems.target}
        hint={choices?.length === 0 ? 'No entry in this trip fits.' : null}
      >
        <RecordedChoices trip={trip} choices={choices ?? []} chosenId={targetId} onChoose={onChoose} />
      </Field>
    );
  }
  return (
    <Field label="Which budget?" error={problems.target} hint="Each is for the whole length of the trip.">
      <ChipRow>
        {[{ id: WHOLE_TRIP, name: 'Total' }, ...categories].map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === targetId}
            onPress={() => revise((latest) => withAnswers(latest, { targetId: id }))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
