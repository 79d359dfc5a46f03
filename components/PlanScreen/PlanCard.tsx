import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Badge } from '@/components/Shared/Badge';
import { Button } from '@/components/Shared/Button';
import { Card } from '@/components/Shared/Card';
import { formatMoney } from '@/lib/domain/money/format';
import { describePayment } from '@/lib/domain/settlement/wording';
import { usePlanLine } from '@/lib/hooks/people/usePlanLine';
import type { Person } from '@/types/people';
import type { PlanLine } from '@/types/settlement';
import type { Trip } from '@/types/trip';
import { styles } from './style';

interface Props {
  trip: Trip;
  line: PlanLine;
  people: Person[];
  /** The fund holds this money only in another currency. */
  isWaiting: boolean;
}

export function PlanCard({ trip, line, people, isWaiting }: Props) {
  const toggle = usePlanLine(trip.id, line);
  const isPaid = line.handoverId !== null;
  const payment = describePayment(line, people, trip);
  const amount = formatMoney(line.amount, trip.homeCurrency);
  const action = isPaid ? 'Mark as unpaid' : 'Mark as paid';
  const tone = isPaid ? 'secondary' : 'text';
  return (
    <Card style={styles.card}>
      <View accessible style={styles.words}>
        <AppText tone={tone}>{payment}</AppText>
        <View style={styles.figure}>
          <AppText variant="amount" tone={tone}>
            {amount}
          </AppText>
          {isPaid && <Badge label="✓ Paid" tone="good" />}
        </View>
      </View>
      <Button
        kind="quiet"
        label={action}
        aria-label={`${action}: ${payment} ${amount}`}
        disabled={isWaiting && !isPaid}
        onPress={toggle.run}
        style={styles.action}
      />
    </Card>
  );
}
