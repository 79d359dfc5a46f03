import { View } from 'react-native';
import { Button } from '@/components/Shared/Button';
import { hasOwnRate } from '@/lib/domain/rates/conversion';
import { useRateActions } from '@/lib/hooks/rates/useRateActions';
import type { Decimal } from '@/types/basics';
import type { Expense } from '@/types/expense';
import { OwnRateSheet } from './OwnRateSheet';
import { styles } from './style';

/** What can be done about a stored expense's rate. Each takes effect at once. */
export function RateActions({ expense, suggested }: { expense: Expense; suggested: Decimal | undefined }) {
  const { sheet, retry, clear, setOwnRate } = useRateActions(expense);
  const isOwn = hasOwnRate(expense);
  return (
    <View style={styles.actions}>
      {expense.rateStatus === 'missing' && expense.rateProblem !== 'tooLarge' && (
        <Button kind="quiet" label="Retry rate" isBusy={retry.isBusy} onPress={retry.run} />
      )}
      <Button kind="quiet" label={isOwn ? 'Change own rate' : 'Set own rate'} onPress={() => sheet.open(expense)} />
      {isOwn && <Button kind="quiet" label="Undo own rate" isBusy={clear.isBusy} onPress={clear.run} />}
      {sheet.subject && (
        <OwnRateSheet
          control={sheet}
          money={sheet.subject}
          home={sheet.subject.homeCurrency}
          suggested={suggested}
          onSubmit={setOwnRate}
        />
      )}
    </View>
  );
}
