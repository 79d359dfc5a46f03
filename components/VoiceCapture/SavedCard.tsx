import { View } from 'react-native';
import { CameraButton } from '@/components/Photos/CameraButton';
import { Button } from '@/components/Shared/Button';
import { SharerChips, SharerCount } from '@/components/Sharing/SharerChips';
import { asCounted } from '@/lib/domain/expenses/refunds';
import { formatAmounts } from '@/lib/domain/money/format';
import { countOf } from '@/lib/domain/text';
import { useExpense } from '@/lib/hooks/expenses/queries';
import { usePhotos } from '@/lib/hooks/photos/usePhotos';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useDetails } from '@/lib/hooks/voice/useDetails';
import { useJustSaved, type JustSaved, type Saved } from '@/lib/hooks/voice/useJustSaved';
import type { Trip } from '@/types/trip';
import { DockCard } from './DockCard';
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

  const all = [expense, ...others];
  const isOne = others.length === 0;
  const actions = (
    <>
      <CameraButton expense={expense} kind="quiet" />
      {isOne && <SharerCount trip={trip} expense={expense} />}
      <View style={styles.grow} />
      {!hasPhoto && <Button kind="quiet" label="Undo" onPress={undo} style={styles.cardAction} />}
      <Button kind="quiet" label="Edit" onPress={edit} style={styles.cardAction} />
    </>
  );
  return (
    <DockCard
      testID="saved-card"
      kind="done"
      title={`${formatAmounts(all.map(asCounted), trip.homeCurrency)} · ${[...new Set(all.map(({ item }) => item))].join(', ')}`}
      detail={`Saved · ${isOne ? details : countOf(all.length, 'expense')}`}
      actions={actions}
      onUse={keep}
      onDismiss={dismiss}
    >
      {isOne && <SharerChips trip={trip} expense={expense} />}
    </DockCard>
  );
}

export function SavedCard({ trip }: { trip: Trip }) {
  const { saved, ...actions } = useJustSaved(trip);
  return saved && <CardContents key={saved[0].id} trip={trip} saved={saved} {...actions} />;
}
