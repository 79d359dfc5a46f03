import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button, ButtonRow, IconButton } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { IconTile } from '@/components/Shared/Icon';
import { OptionSheet } from '@/components/Shared/OptionField';
import { ToastSlot } from '@/components/Shared/Toasts';
import { BulkSharingBar } from '@/components/Sharing/BulkSharingBar';
import { countOf } from '@/lib/domain/text';
import { useBulkEdits } from '@/lib/hooks/expenses/useBulkEdits';
import type { Selection } from '@/lib/hooks/expenses/useSelection';
import { useCategories } from '@/lib/hooks/lists/queries';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import type { Trip } from '@/types/trip';
import { useStyles } from './style';

interface Props {
  trip: Trip;
  selection: Selection;
  onCover: (height: number) => void;
}

/** Stands in the talk button's place while rows are being ticked. */
export function SelectionBar({ trip, selection, onCover }: Props) {
  const styles = useStyles();
  const { tabBar } = usePageInsets();
  const categories = useCategories() ?? [];
  const categorySheet = useSheet();
  const ids = [...(selection.ids ?? [])];
  const { setCategory, askToDelete, deletion, remove } = useBulkEdits(trip, ids, selection.stop);
  const disabled = ids.length === 0 || setCategory.isBusy;
  return (
    <View style={styles.bulkPlace} onLayout={({ nativeEvent }) => onCover(nativeEvent.layout.height)}>
      <ToastSlot />
      <View style={[styles.bulkBar, { paddingBottom: tabBar }]}>
        <View style={styles.listTools}>
          <AppText variant="name" aria-live="polite" style={styles.listSummary}>
            {`${ids.length.toLocaleString()} selected`}
          </AppText>
          <Button kind="quiet" label="Select all" onPress={selection.selectAll} />
          <IconButton kind="quiet" label="Stop selecting" icon="close" onPress={selection.stop} />
        </View>
        {/* With large text these scroll, so that some rows still show. */}
        <ScrollView
          style={styles.bulkScroller}
          contentContainerStyle={styles.bulkActions}
          alwaysBounceVertical={false}
          tabIndex={0}
        >
          <BulkSharingBar trip={trip} expenseIds={ids} onDone={selection.stop} />
          <ButtonRow>
            <Button
              kind="plain"
              label="Set category"
              disabled={disabled}
              aria-busy={setCategory.isBusy}
              onPress={categorySheet.open}
            />
            <Button
              kind="danger"
              label="Delete"
              disabled={disabled}
              aria-busy={askToDelete.isBusy}
              onPress={askToDelete.run}
            />
          </ButtonRow>
        </ScrollView>
      </View>
      <OptionSheet
        control={categorySheet}
        title={`Category for ${countOf(ids.length, 'expense')}`}
        options={categories.map((category) => ({ ...category, leading: <IconTile {...category} /> }))}
        onChange={setCategory.run}
      />
      {deletion.subject && (
        <ConfirmSheet
          {...deletion.subject}
          control={deletion}
          confirmLabel="Delete"
          onConfirm={remove}
          onDone={selection.stop}
        />
      )}
    </View>
  );
}
