import { StyleSheet } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Card } from '@/components/Shared/Card';
import { IconTile } from '@/components/Shared/Icon';
import { CheckRow, ListRow } from '@/components/Shared/ListRow';
import { Notice } from '@/components/Shared/Notice';
import { MOST_BOOK_PHOTOS } from '@/lib/domain/book/pictureSize';
import { countOf } from '@/lib/domain/text';
import { useBook } from '@/lib/hooks/book/useBook';
import { usePeople } from '@/lib/hooks/queries/people';
import type { Trip } from '@/types/trip';

export function BookButton({ trip }: { trip: Trip }) {
  const people = usePeople(trip.id);
  const { making, progress, photoCount, hasTooManyPhotos, withReceipts, setWantsReceipts } = useBook(trip.id);
  if (!people?.length) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        title="Settlement book"
        detail="A PDF to sign and hand in, with every expense, each share and who pays whom."
        leading={<IconTile icon="document-text-outline" />}
      />
      {hasTooManyPhotos ? (
        <Notice
          tone="warning"
          message={`A book holds ${MOST_BOOK_PHOTOS} photos at most, so this trip’s ${photoCount.toLocaleString()} are left out.`}
        />
      ) : (
        photoCount > 0 && (
          <CheckRow
            title={`Include ${countOf(photoCount, 'receipt photo')}`}
            isChecked={withReceipts}
            onChange={setWantsReceipts}
            disabled={making.isBusy}
          />
        )
      )}
      <Notice tone="bad" message={making.error} />
      <Button kind="plain" label="Make the book" icon="print-outline" isBusy={making.isBusy} onPress={making.run} />
      {progress && (
        <AppText variant="caption" isCentered>
          {progress}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingTop: 10 } });
