import { View } from 'react-native';
import { OutdatedDuesNote } from '@/components/FundScreen/FundTerms';
import { UnconvertedNote } from '@/components/Rates/UnconvertedNote';
import { EmptyState } from '@/components/Shared/EmptyState';
import { Headline } from '@/components/Shared/Headline';
import { Loading } from '@/components/Shared/Loading';
import { TabPage } from '@/components/Shared/Screen';
import { formatMoney } from '@/lib/domain/money/format';
import { peopleOf } from '@/lib/domain/settlement/wording';
import { useSettlement } from '@/lib/hooks/people/queries';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Person } from '@/types/people';
import type { Trip } from '@/types/trip';
import { AddPeople } from './AddPeople';
import { PersonSheet } from './PersonSheet';
import { SettlingTiles } from './SettlingTiles';
import { SharesTable } from './SharesTable';
import { useStyles } from './style';
import { UnsettledNote } from './UnsettledNote';

export function PeopleTab({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const settlement = useSettlement(trip.id);
  const editing = useSheet<Person>();
  if (!settlement) return <Loading />;
  const people = peopleOf(settlement);
  const isSolo = people.length === 0;

  // The name field keeps its place in the tree, and so the keyboard, when the first person brings the table.
  return (
    <TabPage>
      <View style={isSolo ? styles.invitation : styles.stack}>
        {isSolo ? (
          <EmptyState
            icon="people-outline"
            title="Travelling with others?"
            message="Add them to share expenses and see who owes what. On your own, there is nothing to set up."
          />
        ) : (
          <>
            <Headline label="Trip total" value={formatMoney(settlement.total.converted, settlement.homeCurrency)} />
            <UnconvertedNote trip={trip} total={settlement.total} />
            <OutdatedDuesNote trip={trip} settlement={settlement} />
            <SettlingTiles trip={trip} settlement={settlement} />
          </>
        )}
      </View>
      <AddPeople tripId={trip.id} isFirst={isSolo} heading={settlement.hasBalances ? 'Balances' : 'Shares'} />
      {!isSolo && (
        <>
          <SharesTable trip={trip} settlement={settlement} onEdit={editing.open} />
          {settlement.hasBalances && <UnsettledNote tripId={trip.id} settlement={settlement} />}
        </>
      )}
      {editing.subject && <PersonSheet control={editing} trip={trip} person={editing.subject} people={people} />}
    </TabPage>
  );
}
