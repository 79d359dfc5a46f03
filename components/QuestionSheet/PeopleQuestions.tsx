import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field } from '@/components/Shared/Field';
import { likeliestFirst, withAnswers } from '@/lib/domain/entry/answers';
import { fieldsOf } from '@/lib/domain/parse/askedFields';
import { isAsked } from '@/lib/domain/parse/reading';
import { toggled } from '@/lib/domain/sharing/split';
import { useHasFund } from '@/lib/hooks/trips/queries';
import type { Asking } from '@/lib/hooks/voice/useQuestion';
import { FUND, type Person } from '@/types/people';
import type { Trip } from '@/types/trip';

interface Props extends Asking {
  trip: Trip;
  people: Person[];
}

function SharersQuestion({ entry, revise, people }: Props) {
  const sharedBy = entry.answers.sharedBy ?? [];
  return (
    <Field label="Shared by" hint={sharedBy.length === 0 ? 'With nobody chosen, it stays unassigned.' : null}>
      <ChipRow>
        {likeliestFirst(people, entry.heard.sharedBy.options.flat()).map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            aria-checked={sharedBy.includes(id)}
            onPress={() =>
              revise((latest) => withAnswers(latest, { sharedBy: toggled(latest.answers.sharedBy ?? [], id) }))
            }
          />
        ))}
      </ChipRow>
    </Field>
  );
}

function PayerQuestion({ entry, revise, trip, people }: Props) {
  const { payer, asksWhatIPaidMeans } = entry.heard;
  const fund = useHasFund(trip.id) || payer.options.includes(FUND) ? [{ id: FUND, name: 'The fund' }] : [];
  const payers =
    asksWhatIPaidMeans && trip.mePersonId
      ? [...fund, { id: trip.mePersonId, name: 'My own money' }]
      : [...likeliestFirst([...people, ...fund], payer.options), { id: null, name: 'Nobody' }];
  return (
    <Field
      label={asksWhatIPaidMeans ? '“I paid” means' : 'Paid by'}
      hint={asksWhatIPaidMeans ? 'This trip remembers your answer.' : null}
    >
      <ChipRow>
        {payers.map(({ id, name }) => (
          <Chip
            key={String(id)}
            label={name}
            isSelected={id === entry.answers.payerId}
            onPress={() => revise((latest) => withAnswers(latest, { payerId: id }))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function PeopleQuestions(props: Props) {
  const { entry } = props;
  const isOpen = (field: 'sharedBy' | 'payer') =>
    fieldsOf(entry.heard).includes(field) && [entry.heard, ...entry.heard.several].some((each) => isAsked(each[field]));
  return (
    <>
      {isOpen('sharedBy') && <SharersQuestion {...props} />}
      {isOpen('payer') && <PayerQuestion {...props} />}
    </>
  );
}
