import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Picture } from '@/components/Photos/Picture';
import { AppText } from '@/components/Shared/AppText';
import { IconButton } from '@/components/Shared/Button';
import { lowered, scaled, shiftedBy } from '@/components/Shared/movingStyles';
import { SIZE } from '@/lib/constants/theme';
import { formatDay, momentAt, timeOf } from '@/lib/domain/days';
import { coordinatesOf, formatCoordinates } from '@/lib/domain/places/coordinates';
import { useZoomAndSwipe } from '@/lib/hooks/photos/useZoomAndSwipe';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { useSize } from '@/lib/hooks/shared/useSize';
import { Moving } from '@/lib/platform/motion';
import type { ShownPhoto } from '@/lib/services/photos/photoService';
import type { Expense } from '@/types/expense';
import { styles } from './style';

interface Props {
  expense: Expense;
  photos: ShownPhoto[];
  /** The one on show. */
  photo: ShownPhoto;
  onTurn: (index: number) => void;
}

export function Pages({ expense, photos, photo, onTurn }: Props) {
  const { header, homeBar } = usePageInsets();
  const [measured, onLayout] = useSize();
  const window = useWindowDimensions();
  const size = measured ?? { width: Math.min(window.width, SIZE.column), height: window.height };
  const index = photos.indexOf(photo);
  const stage = useZoomAndSwipe({ size, index, count: photos.length, id: photo.id, onTurn });
  const { page, zoom, x, y } = stage.motions;
  const taken = momentAt(photo.takenAt, expense.utcOffset);
  const place = coordinatesOf(photo);

  return (
    <View style={[styles.viewer, { paddingTop: header + SIZE.gap, paddingBottom: homeBar + SIZE.gutter }]}>
      <GestureDetector gesture={stage.gesture}>
        <View style={styles.stage} onLayout={onLayout} collapsable={false}>
          <Moving by={x} styleAt={shiftedBy(1)} style={styles.fill}>
            <Moving by={y} styleAt={lowered} style={styles.fill}>
              <Moving by={zoom} styleAt={scaled} style={styles.fill}>
                <Moving
                  by={page}
                  styleAt={shiftedBy(-size.width)}
                  style={[styles.row, { width: size.width * photos.length }]}
                >
                  {photos.map(({ id, uri }, at) => (
                    <View key={id} style={styles.fill} aria-hidden={at !== index}>
                      {Math.abs(at - index) <= 1 && <Picture uri={uri} label={`Photo ${at + 1} of ${expense.item}`} />}
                    </View>
                  ))}
                </Moving>
              </Moving>
            </Moving>
          </Moving>
        </View>
      </GestureDetector>
      <AppText variant="caption" isCentered style={styles.caption}>
        {formatDay(taken.day)}, {timeOf(taken)}
        {place && ` · ${formatCoordinates(place)}`}
      </AppText>
      <View style={styles.buttons}>
        <IconButton
          label="Previous photo"
          icon="chevron-back"
          disabled={index === 0}
          onPress={() => onTurn(index - 1)}
        />
        <IconButton
          label={stage.isZoomed ? 'Zoom out' : 'Zoom in'}
          icon={stage.isZoomed ? 'contract-outline' : 'expand-outline'}
          onPress={stage.toggleZoom}
        />
        <IconButton
          label="Next photo"
          icon="chevron-forward"
          disabled={index === photos.length - 1}
          onPress={() => onTurn(index + 1)}
        />
      </View>
    </View>
  );
}
