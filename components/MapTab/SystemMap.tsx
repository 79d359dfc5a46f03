import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { placeCaptions, uncaptionedCount } from '@/lib/domain/places/captions';
import { pinName, pinsInView } from '@/lib/domain/places/pins';
import { fromRegion, fromScreen, fromWorld, toRegion, type Point, type Viewport } from '@/lib/domain/places/viewport';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import type { Coordinates } from '@/types/basics';
import { CaptionFace } from './CaptionFace';
import { PinFace } from './PinFace';
import type { SurfaceProps } from './surfaceProps';

const CENTRE = { x: 0.5, y: 0.5 };

// The view is known only once the map comes to rest, so pins are kept ready beyond its edges.
const READY_MARGIN = 150;

const toLatLng = ({ lat, lng }: Coordinates) => ({ latitude: lat, longitude: lng });
const onGlobe = (point: Point) => toLatLng(fromWorld(point));

export function SystemMap({ layout, size, view, move, onOpenPin, chosen, onChoose }: SurfaceProps) {
  const colors = useTheme();
  const map = useRef<MapView>(null);
  const shown = useRef<Viewport>(view);
  const pins = onOpenPin ? pinsInView(layout.pins, view, size, READY_MARGIN) : [];
  const captions = placeCaptions(pins, size);

  useEffect(() => {
    if (view === shown.current) return;
    shown.current = view;
    map.current?.animateToRegion(toRegion(view, size), 250);
  }, [view, size]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(view, size)}
      userInterfaceStyle={colors.scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => {
        const reached = fromRegion(region, size);
        shown.current = reached;
        move(() => reached);
      }}
      onPress={({ nativeEvent: { coordinate } }) => {
        Keyboard.dismiss();
        onChoose?.({ lat: coordinate.latitude, lng: coordinate.longitude });
      }}
    >
      {onOpenPin && layout.route.length > 1 && (
        <Polyline
          coordinates={layout.route.map(onGlobe)}
          // Apple's plain line goes the long way round at the date line.
          geodesic
          strokeColor={colors.accent}
          strokeWidth={3}
        />
      )}
      {pins.map(
        ({ pin: { movedFrom, ...pin } }) =>
          movedFrom && (
            <Polyline
              key={`tether-${pin.stops[0].id}`}
              coordinates={[movedFrom, pin].map(onGlobe)}
              geodesic
              strokeColor={colors.secondary}
            />
          ),
      )}
      {/* Markers of their own, since Android cuts off whatever reaches outside a marker's box. */}
      {captions.map((caption) => (
        <Marker
          key={`caption-${caption.pin.stops[0].id}`}
          testID="system-caption"
          coordinate={onGlobe(fromScreen(caption, view, size))}
          anchor={CENTRE}
          accessibilityElementsHidden
          importantForAccessibility="no-hide-descendants"
          onPress={() => onOpenPin?.(caption.pin)}
        >
          <CaptionFace caption={caption} />
        </Marker>
      ))}
      {pins.map(({ pin }) => (
        <Marker
          key={pin.stops[0].id}
          coordinate={onGlobe(pin)}
          anchor={CENTRE}
          accessible
          accessibilityRole="button"
          accessibilityLabel={pinName(pin)}
          onPress={() => onOpenPin?.(pin)}
        >
          <PinFace number={pin.stops[0].number} count={uncaptionedCount(pin, captions)} />
        </Marker>
      ))}
      {chosen && <Marker coordinate={toLatLng(chosen)} pinColor={colors.accent} />}
    </MapView>
  );
}
