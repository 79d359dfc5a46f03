import { Platform, View } from 'react-native';
import { CameraButton } from '@/components/Photos/CameraButton';
import { AppText } from '@/components/Shared/AppText';
import { Button, IconButton } from '@/components/Shared/Button';
import { Icon } from '@/components/Shared/Icon';
import { SharerChips } from '@/components/Sharing/SharerChips';
import { formatAmounts } from '@/lib/domain/money/format';
import { useExpense } from '@/lib/hooks/queries/expenses';
import { useAppNavigation } from '@/lib/hooks/useAppNavigation';
import { useDetails } from '@/lib/hooks/voice/useDetails';
import { useJustSaved, type JustSaved, type Saved } from '@/lib/hooks/voice/useJustSaved';
import type { Trip } from '@/types/trip';
import { useStyles } from './style';

function CardContents({ trip, saved, undo, keep, dismiss }: Omit<JustSaved, 'saved'> & { trip: Trip; saved: Saved }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [first, ...others] = saved;
  const stored = useExpense(first.id);
  const expense = stored ?? first;
  const details = useDetails(trip.id, expense);
  if (stored === null) return null;

  return (
    <View
      testID="saved-card"
      style={[styles.float, styles.card]}
      onFocus={keep}
      onStartShouldSetResponderCapture={() => {
        keep();
        return false;
      }}
    >
      <View style={styles.row}>
        <Icon name="checkmark-circle" size={28} tone="good" />
        <View style={styles.grow}>
          <AppText variant="name" numberOfLines={3}>
            {`${formatAmounts([expense, ...others], trip.homeCurrency)} · ${expense.item}`}
          </AppText>
          <AppText variant="caption">{`Saved · ${details}`}</AppText>
        </View>
        <IconButton kind="quiet" label="Dismiss" icon="close" onPress={dismiss} />
      </View>
      {others.length === 0 && <SharerChips trip={trip} expense={expense} />}
      <View style={styles.cardActions}>
        <CameraButton expense={expense} />
        <View style={styles.grow} />
        <Button kind="quiet" label="Undo" icon="arrow-undo-outline" onPress={undo} />
        <Button
          kind="quiet"
          label="Edit"
          icon="create-outline"
          onPress={() => {
            dismiss();
            navigation.navigate('Expense', { tripId: trip.id, expenseId: expense.id });
          }}
        />
      </View>
    </View>
  );
}

export function SavedCard({ trip }: { trip: Trip }) {
  const { saved, ...actions } = useJustSaved(trip);
  // A browser announces only what appears inside a region that was already there. A phone is told directly.
  return (
    <View aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
      {saved && <CardContents key={saved[0].id} trip={trip} saved={saved} {...actions} />}
    </View>
  );
}
