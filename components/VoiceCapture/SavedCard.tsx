import { Platform, ScrollView, View } from 'react-native';
import { CameraButton } from '@/components/Photos/CameraButton';
import { AppText } from '@/components/Shared/AppText';
import { Button, IconButton } from '@/components/Shared/Button';
import { Icon } from '@/components/Shared/Icon';
import { SharerChips, SharerCount } from '@/components/Sharing/SharerChips';
import { formatAmounts } from '@/lib/domain/money/format';
import { asCounted } from '@/lib/domain/refunds';
import { usePhotos } from '@/lib/hooks/photos/usePhotos';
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
  // Undo asks nothing, so it must not take a receipt with it.
  const hasPhoto = !!usePhotos(first.id)?.length;
  if (stored === null) return null;
  const edit = () => navigation.navigate('Expense', { tripId: trip.id, expenseId: expense.id });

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
      {/* With large text on a small screen this part scrolls, and the buttons stay. */}
      <ScrollView
        style={styles.cardText}
        contentContainerStyle={styles.cardLines}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        tabIndex={0}
      >
        <View style={styles.row}>
          <Icon name="checkmark-circle" size={28} tone="good" />
          <View style={styles.grow}>
            <AppText variant="name" numberOfLines={2}>
              {`${formatAmounts([expense, ...others].map(asCounted), trip.homeCurrency)} · ${expense.item}`}
            </AppText>
            <AppText variant="caption">{`Saved · ${details}`}</AppText>
          </View>
        </View>
        {others.length === 0 && <SharerChips trip={trip} expense={expense} />}
      </ScrollView>
      <View style={styles.cardActions}>
        <CameraButton expense={expense} kind="quiet" />
        {others.length === 0 && <SharerCount trip={trip} expense={expense} />}
        <View style={styles.grow} />
        {!hasPhoto && <Button kind="quiet" label="Undo" onPress={undo} style={styles.cardAction} />}
        <Button kind="quiet" label="Edit" onPress={edit} style={styles.cardAction} />
        <IconButton kind="quiet" label="Dismiss" icon="close" onPress={dismiss} />
      </View>
    </View>
  );
}

export function SavedCard({ trip }: { trip: Trip }) {
  const styles = useStyles();
  const { saved, ...actions } = useJustSaved(trip);
  // A browser announces only what appears inside a region that was already there. A phone is told directly.
  return (
    <View style={styles.shrink} aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
      {saved && <CardContents key={saved[0].id} trip={trip} saved={saved} {...actions} />}
    </View>
  );
}
