import { AddPeople } from '@/components/PeopleTab/AddPeople';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field } from '@/components/Shared/Field';
import { Notice } from '@/components/Shared/Notice';
import { likeliestFirst, withAnswers } from '@/lib/domain/entry/answers';
import { partyName } from '@/lib/domain/settlement/parties';
import { toggled } from '@/lib/domain/sharing/split';
import type { Asking } from '@/lib/hooks/voice/useQuestion';
import type { Id } from '@/types/basics';
import type { Answers } from '@/types/entry';
import { FUND, OUTSIDE, type Person } from '@/types/people';
import type { Trip } from '@/types/trip';

interface Props extends Asking {
  trip: Trip;
  people: Person[];
  handover: NonNullable<Answers['handover']>;
}

export function HandoverQuestions({ entry, problems, revise, trip, people, handover }: Props) {
  const { giverIds, takerId } = handover;
  const { from, to } = entry.heard.handover ?? {};
  const set = (changes: Partial<Props['handover']>) =>
    revise((latest) => withAnswers(latest, { handover: { ...handover, ...changes } }));
  const takers = [...people, { id: FUND, name: partyName(FUND, people, trip) }];
  const givers = [...takers, { id: OUTSIDE, name: 'A gift from outside' }];
  const isPerson = (id: Id) => id !== FUND && id !== OUTSIDE;
  // Only money for the fund can have several givers.
  const withGiver = (id: Id) => (takerId === FUND && isPerson(id) ? toggled(giverIds.filter(isPerson), id) : [id]);
  return (
    <>
      {people.length < 2 && (
        <>
          <Notice icon="people-outline" message="Add the people between whom money goes, yourself too." />
          <AddPeople tripId={trip.id} isFirst={false} heading="People" />
        </>
      )}
      <Field label="From" error={giverIds.length === 0 ? problems.people : undefined}>
        <ChipRow>
          {likeliestFirst(givers, from?.options.flat() ?? []).map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              aria-label={`From ${name}`}
              isSelected={giverIds.includes(id)}
              onPress={() => set({ giverIds: withGiver(id) })}
            />
          ))}
        </ChipRow>
      </Field>
      <Field label="To" error={giverIds.length > 0 ? problems.people : undefined}>
        <ChipRow>
          {likeliestFirst(takers, to?.options ?? []).map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              aria-label={`To ${name}`}
              isSelected={id === takerId}
              onPress={() => set({ takerId: id })}
            />
          ))}
        </ChipRow>
      </Field>
    </>
  );
}
