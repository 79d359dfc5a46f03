import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Estimate } from '@/components/Rates/Estimate';
import { AppText } from '@/components/Shared/AppText';
import { Badge } from '@/components/Shared/Badge';
import { TappableCard } from '@/components/Shared/Card';
import { Icon, IconTile } from '@/components/Shared/Icon';
import { CheckMark } from '@/components/Shared/ListRow';
import { describeSpread } from '@/lib/domain/days';
import { asCounted, isRefund } from '@/lib/domain/expenses/refunds';
import { formatConverted, formatMoney } from '@/lib/domain/money/format';
import { sharingInBrief } from '@/lib/domain/sharing/describe';
import { countOf, joinDetails } from '@/lib/domain/text';
import type { Id } from '@/types/basics';
import type { ListedExpense } from '@/types/expense';
import type { Category } from '@/types/lists';
import type { Person } from '@/types/people';
import type { Trip } from '@/types/trip';
import { useStyles } from './style';

/** From this width, in text of the usual size, who shared and who paid fit beside the payment. */
const TWO_LINE_WIDTH = 360;

interface Props {
  trip: Trip;
  expense: ListedExpense;
  people: Person[] | undefined;
  category: Category | undefined;
  methodName: string | undefined;
  /** Undefined outside selection mode. */
  isChecked?: boolean;
  onPress: (id: Id) => void;
  onLongPress?: (id: Id) => void;
}

const PhotoMark = memo(function PhotoMark({ count }: { count: number }) {
  const styles = useStyles();
  return (
    <View role="img" aria-label={count === 0 ? 'Missing photo' : countOf(count, 'photo')} style={styles.photos}>
      <Icon
        name={count === 0 ? 'camera-outline' : 'camera'}
        size={15}
        tone={count === 0 ? 'secondary' : 'accentText'}
      />
      {count === 0 ? (
        <View style={styles.slash} />
      ) : (
        <AppText variant="caption" tone="accentText">
          {count}
        </AppText>
      )}
    </View>
  );
});

function ConvertedFigure({ expense }: { expense: ListedExpense }) {
  const styles = useStyles();
  const { convertedAmount, rateStatus } = expense;
  if (rateStatus === 'same') return null;
  if (convertedAmount !== null) {
    return (
      <AppText variant="caption" style={styles.figure}>
        {formatConverted(expense)}
      </AppText>
    );
  }
  return (
    <View style={styles.unconverted}>
      <Estimate expense={expense} />
      {rateStatus === 'pending' ? <Badge label="Getting rate" /> : <Badge label="Rate missing" tone="warning" />}
    </View>
  );
}

export const LedgerRow = memo(function LedgerRow(props: Props) {
  const expense = asCounted(props.expense);
  const { trip, people, category, methodName, isChecked, onPress, onLongPress } = props;
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= TWO_LINE_WIDTH;
  const isSelecting = isChecked !== undefined;
  const sharing = !!people?.length && (
    <AppText
      variant="caption"
      tone={Object.keys(expense.shares).length === 0 ? 'warning' : undefined}
      numberOfLines={isWide ? 1 : 2}
      style={isWide && styles.sharing}
    >
      {sharingInBrief(expense, people, trip)}
    </AppText>
  );
  return (
    <TappableCard
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={() => onPress(expense.id)}
      onLongPress={onLongPress && (() => onLongPress(expense.id))}
      style={[styles.row, isChecked && styles.checkedRow]}
    >
      {isSelecting ? (
        <CheckMark isChecked={isChecked} />
      ) : (
        <IconTile
          label={category?.name ?? 'Category'}
          icon={category?.icon ?? 'ellipse-outline'}
          color={category?.color}
          isSmall
        />
      )}
      <View style={styles.rowLines}>
        <View style={styles.rowLine}>
          <AppText variant="name" numberOfLines={2} style={styles.item}>
            {expense.item}
          </AppText>
          <AppText variant="amount" tone={isRefund(expense) ? 'good' : undefined} style={styles.figure}>
            {formatMoney(expense.amount, expense.currency, trip.homeCurrency)}
          </AppText>
        </View>
        <View style={styles.rowLine}>
          <View style={styles.details}>
            {isRefund(expense) && <Badge label="Refund" tone="good" />}
            <AppText variant="caption" style={styles.method}>
              {joinDetails([methodName, expense.spread && describeSpread(expense.spread)])}
            </AppText>
            {(expense.photoCount > 0 || !isRefund(expense)) && <PhotoMark count={expense.photoCount} />}
            {isWide && sharing}
          </View>
          <ConvertedFigure expense={expense} />
        </View>
        {!isWide && sharing}
      </View>
    </TappableCard>
  );
});
