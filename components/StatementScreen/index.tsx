import { View } from 'react-native';
import { HandoverSheet } from '@/components/HandoversScreen/HandoverSheet';
import { FigureRow } from '@/components/PeopleTab/FigureRow';
import { AppText } from '@/components/Shared/AppText';
import { IconButton } from '@/components/Shared/Button';
import { EmptyState } from '@/components/Shared/EmptyState';
import { List } from '@/components/Shared/List';
import { Loading } from '@/components/Shared/Loading';
import { Screen } from '@/components/Shared/Screen';
import { SIZE } from '@/lib/constants/theme';
import { formatDay } from '@/lib/domain/days';
import { statementText } from '@/lib/domain/settlement/sharedText';
import { describeLine, describePart, peopleOf } from '@/lib/domain/settlement/wording';
import { useStatement } from '@/lib/hooks/people/queries';
import { useShareText } from '@/lib/hooks/people/useShareText';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Id } from '@/types/basics';
import type { Handover } from '@/types/people';
import type { Statement } from '@/types/settlement';
import type { Trip } from '@/types/trip';
import { StatementSummary } from './StatementSummary';
import { useStyles } from './style';

function StatementList({ trip, statement }: { trip: Trip; statement: Statement }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { header, homeBar } = usePageInsets();
  const editing = useSheet<Handover>();
  const people = peopleOf(statement.settlement);
  const home = statement.settlement.homeCurrency;
  return (
    <>
      <List
        data={statement.lines}
        keyExtractor={({ expenseId }) => expenseId}
        contentContainerStyle={{
          paddingTop: header + SIZE.gutter,
          paddingBottom: homeBar + SIZE.gutter,
          paddingHorizontal: SIZE.gutter,
        }}
        ListHeaderComponent={<StatementSummary statement={statement} onEdit={editing.open} />}
        ListEmptyComponent={
          <AppText tone="secondary" style={styles.none}>
            None yet. Open an expense and tick them to give them a share.
          </AppText>
        }
        renderItem={({ item: line }) => (
          <View style={styles.line}>
            <FigureRow
              title={line.item}
              figure={describePart(line, home)}
              tone={line.isShared ? (line.part === null ? 'warning' : 'text') : 'secondary'}
              detail={`${formatDay(line.day)} · ${describeLine(line, people, home)}`}
              onPress={() => navigation.navigate('Expense', { tripId: trip.id, expenseId: line.expenseId })}
            />
          </View>
        )}
      />
      {editing.subject && <HandoverSheet control={editing} trip={trip} people={people} subject={editing.subject} />}
    </>
  );
}

export function StatementScreen({ trip, personId }: { trip: Trip; personId: Id }) {
  const statement = useStatement(trip.id, personId);
  const share = useShareText();
  const actions = statement && (
    <IconButton
      label="Share this statement"
      icon="share-outline"
      onPress={() => share(statementText(trip.name, statement))}
    />
  );
  return (
    <Screen title={statement?.account.person.name ?? 'Statement'} actions={actions} scrolls={false}>
      {statement ? (
        <StatementList trip={trip} statement={statement} />
      ) : statement === null ? (
        <EmptyState icon="person-outline" title="No longer on this trip" message="Go back to see who is." />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
