import { Keyboard, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/Shared/AppText';
import { Icon } from '@/components/Shared/Icon';
import { Tappable } from '@/components/Shared/Tappable';
import { placeCaptions, uncaptionedCount } from '@/lib/domain/places/captions';
import { PIN_SIZE, pinName, pinsInView } from '@/lib/domain/places/pins';
import { fromScreen, fromWorld, scaleBar, toScreen, toWorld, type Point } from '@/lib/domain/places/viewport';
import { useMapGestures } from '@/lib/hooks/places/useMapGestures';
import { CaptionFace } from './CaptionFace';
import { Ground } from './Ground';
import { PinFace } from './PinFace';
import { useStyles } from './style';
import type { SurfaceProps } from './surfaceProps';

const SCALE_BAR_WIDTH = 110;

const placed = ({ x, y }: Point) => ({ left: x, top: y });

/** A map with no tile service behind it. */
export function DrawnMap({ layout, size, view, move, onOpenPin, chosen, onChoose }: SurfaceProps) {
  const styles = useStyles();
  function choose(at: Point) {
    Keyboard.dismiss();
    onChoose?.(fromWorld(fromScreen(at, view, size)));
  }
  const { gesture, mouse, isDragging } = useMapGestures(size, move, onChoose && choose);
  const bar = scaleBar(view, Math.min(SCALE_BAR_WIDTH, size.width / 3.3));
  const shown = onOpenPin ? pinsInView(layout.pins, view, size, PIN_SIZE / 4) : [];
  const captions = placeCaptions(shown, size);

  return (
    <GestureDetector gesture={gesture}>
      <View style={StyleSheet.absoluteFill} collapsable={false} {...mouse}>
        <Ground layout={layout} size={size} view={view} gridStep={bar.width} showsRoute={!!onOpenPin} />
        {captions.map((caption) => (
          <View
            key={caption.pin.stops[0].id}
            style={[
              styles.captionPlace,
              placed({ x: caption.x - caption.width / 2, y: caption.y - caption.height / 2 }),
            ]}
            aria-hidden
          >
            <CaptionFace caption={caption} />
          </View>
        ))}
        {shown.map(({ pin, at }) => (
          <Tappable
            key={pin.stops[0].id}
            aria-label={pinName(pin)}
            onPress={() => isDragging || onOpenPin?.(pin)}
            style={[styles.pinPlace, placed(at)]}
          >
            <PinFace number={pin.stops[0].number} count={uncaptionedCount(pin, captions)} />
          </Tappable>
        ))}
        {chosen && (
          <View style={[styles.chosen, placed(toScreen(toWorld(chosen), view, size))]}>
            <Icon name="location" size={PIN_SIZE} tone="accentText" />
          </View>
        )}
        <View style={styles.scale} accessible role="img" aria-label={`Scale: ${bar.label}`}>
          <AppText variant="badge" tone="secondary">
            {bar.label}
          </AppText>
          <View style={[styles.scaleBar, { width: bar.width }]} />
        </View>
      </View>
    </GestureDetector>
  );
}
