import { View } from 'react-native';
import { AppText, type Tone } from '@/components/Shared/AppText';
import { Badge } from '@/components/Shared/Badge';
import { IconButton } from '@/components/Shared/Button';
import { Card } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import { Tappable } from '@/components/Shared/Tappable';
import { formatMoney } from '@/lib/domain/money/format';
import { duesBadge } from '@/lib/domain/settlement/duesWording';
import { describeStay } from '@/lib/domain/settlement/roster';
import { describeBalance, describeSum } from '@/lib/domain/settlement/wording';
import { countOf } from '@/lib/domain/text';
import { useOpenExpenses } from '@/lib/hooks/people/useOpenExpenses';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import type { Person } from '@/types/people';
import type { PersonAccount, Settlement } from '@/types/settlement';
import type { Trip } from '@/types/trip';
import { balanceTone } from './balanceTone';
import { useStyles } from './style';

interface Props {
  trip: Trip;
  settlement: Settlement;
  onEdit: (person: Person) => void;
}

function FigureLine({ name, figure, tone, isMe }: { name: string; figure: string; tone?: Tone; isMe?: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={[styles.words, styles.named]}>
        <AppText variant="name" style={styles.shrinks}>
          {name}
        </AppText>
        {isMe && <Badge label="Me" />}
      </View>
      <AppText variant="amount" tone={tone} style={styles.figure}>
        {figure}
      </AppText>
    </View>
  );
}

function PersonRow({ trip, settlement, onEdit, account }: Props & { account: PersonAccount }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { person, share, balance } = account;
  const home = settlement.homeCurrency;
  const stay = describeStay(person);
  const unpaid = duesBadge(account);
  const whose = { name: person.name, isMe: trip.mePersonId === person.id };
  return (
    <View style={[styles.row, styles.ruled]}>
      <Tappable
        accessibilityHint="Opens their statement"
        onPress={() => navigation.navigate('Statement', { tripId: trip.id, personId: person.id })}
        style={styles.cells}
      >
        {settlement.hasBalances ? (
          <>
            <FigureLine {...whose} figure={describeBalance(balance, home)} tone={balanceTone(balance)} />
            <View style={[styles.line, styles.topAligned]}>
              <AppText variant="caption" style={styles.shrinks}>
                {describeSum(settlement, account)}
              </AppText>
              <View style={[styles.figure, styles.aside]}>
                <AppText variant="caption" tone="text">
                  Share {formatMoney(share, home)}
                </AppText>
                {unpaid && <Badge label={unpaid} tone="warning" />}
              </View>
            </View>
          </>
        ) : (
          <FigureLine {...whose} figure={formatMoney(share, home)} />
        )}
        {stay && <AppText variant="caption">{stay}</AppText>}
      </Tappable>
      <IconButton kind="quiet" label={`Edit ${person.name}`} icon="ellipsis-vertical" onPress={() => onEdit(person)} />
    </View>
  );
}

export function SharesTable(props: Props) {
  const styles = useStyles();
  const openExpenses = useOpenExpenses(props.trip.id);
  const { accounts, unassigned, total, homeCurrency, hasBalances } = props.settlement;
  return (
    <Card style={styles.table}>
      {accounts.map((account) => (
        <PersonRow key={account.person.id} {...props} account={account} />
      ))}
      {unassigned.count > 0 && (
        <Tappable onPress={() => openExpenses('unassigned')} style={[styles.row, styles.ruled]}>
          <View style={styles.cells}>
            <FigureLine name="Unassigned" figure={formatMoney(unassigned.amount, homeCurrency)} />
            <AppText variant="caption">{countOf(unassigned.count, 'expense')} that nobody shares yet</AppText>
          </View>
          <View style={styles.rowEnd}>
            <Icon name="chevron-forward" size={16} tone="secondary" />
          </View>
        </Tappable>
      )}
      <View accessible style={styles.row}>
        <View style={styles.cells}>
          <FigureLine
            name={hasBalances ? 'Total of the shares' : 'Total'}
            figure={formatMoney(total.converted, homeCurrency)}
          />
        </View>
        <View style={styles.rowEnd} />
      </View>
    </Card>
  );
}
