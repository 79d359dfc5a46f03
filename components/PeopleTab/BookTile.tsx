import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { Notice } from '@/components/Shared/Notice';
import { Sheet } from '@/components/Shared/Sheet';
import { MOST_BOOK_PHOTOS } from '@/lib/domain/book/pictureSize';
import { countOf } from '@/lib/domain/text';
import { useBook } from '@/lib/hooks/book/useBook';
import type { Id } from '@/types/basics';
import { useStyles } from './style';
import { Tile } from './Tile';

/** Makes the book at once, or asks first about its receipts if the trip has any. */
export function BookTile({ tripId }: { tripId: Id }) {
  const { start, asking, make, progress } = useBook(tripId);
  const photoCount = asking.subject ?? 0;
  const fitsPhotos = photoCount <= MOST_BOOK_PHOTOS;
  const choose = (withReceipts: boolean) => () => asking.close(() => void make(withReceipts));
  const footer = (
    <>
      {fitsPhotos && <Button label={`With ${countOf(photoCount, 'receipt photo')}`} onPress={choose(true)} />}
      <Button kind={fitsPhotos ? 'plain' : 'primary'} label="Without receipts" onPress={choose(false)} />
    </>
  );
  return (
    <>
      <Tile
        aria-label="Make the book"
        aria-busy={progress !== null}
        title="Make the book"
        detail={progress ?? 'A PDF to hand in'}
        onPress={start}
        style={useStyles().wideTile}
      />
      <Sheet control={asking} title="Settlement book" footer={footer}>
        <AppText tone="secondary">It lists every expense, each share and who pays whom.</AppText>
        {!fitsPhotos && (
          <Notice
            tone="warning"
            message={`A book holds ${MOST_BOOK_PHOTOS} photos at most, so this trip’s ${photoCount.toLocaleString()} are left out.`}
          />
        )}
      </Sheet>
    </>
  );
}
