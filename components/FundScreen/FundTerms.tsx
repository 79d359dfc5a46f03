import { PersonSheet } from '@/components/PeopleTab/PersonSheet';
import { Button } from '@/components/Shared/Button';
import { ListRow } from '@/components/Shared/ListRow';
import { Notice } from '@/components/Shared/Notice';
import { duesOf, isOutdated } from '@/lib/domain/settlement/dues';
import { describeOutdatedDues, describeTerms } from '@/lib/domain/settlement/duesWording';
import { peopleOf } from '@/lib/domain/settlement/wording';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Person } from '@/types/people';
import type { Settlement } from '@/types/settlement';
import type { Trip } from '@/types/trip';
import { FundSheet } from './FundSheet';

export function FundTermsRow({ trip }: { trip: Trip }) {
  const editing = useSheet();
  return (
    <>
      <ListRow
        icon="business-outline"
        title="Fund, dues and sender"
        detail={describeTerms(trip)}
        onPress={editing.open}
      />
      {editing.phase !== 'closed' && <FundSheet control={editing} trip={trip} />}
    </>
  );
}

/** Leads to each of the dues that a change of home currency has left behind: the trip's, then each person's own. */
export function OutdatedDuesNote({ trip, settlement }: { trip: Trip; settlement: Settlement }) {
  const terms = useSheet();
  const editing = useSheet<Person>();
  const home = trip.homeCurrency;
  const people = peopleOf(settlement);
  const person = !isOutdated(trip.dues, home) && people.find((each) => isOutdated(duesOf(each, null), home));
  return (
    <>
      <Notice tone="warning" message={describeOutdatedDues(settlement)}>
        <Button kind="quiet" label="Set the dues" onPress={() => (person ? editing.open(person) : terms.open())} />
      </Notice>
      {terms.phase !== 'closed' && <FundSheet control={terms} trip={trip} />}
      {editing.subject && <PersonSheet control={editing} trip={trip} person={editing.subject} people={people} />}
    </>
  );
}
