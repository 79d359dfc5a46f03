import { useMemo } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Shared/Button';
import { layOutPins } from '@/lib/domain/places/pins';
import type { Stop } from '@/lib/domain/places/stops';
import { zoomView } from '@/lib/domain/places/viewport';
import { useViewport } from '@/lib/hooks/places/useViewport';
import { useSize } from '@/lib/hooks/shared/useSize';
import type { Coordinates } from '@/types/basics';
import type { Size } from '@/types/geometry';
import { MapSurface } from './MapSurface';
import { useStyles } from './style';
import type { MapPurpose } from './surfaceProps';

interface Props extends MapPurpose {
  stops: Stop[];
  fitTo: Coordinates[];
}

const ZOOM_STEP = 2.5;

/** Fills the space that it is given. */
export function TripMap(props: Props) {
  const [size, onLayout] = useSize();
  return (
    <View style={useStyles().frame} onLayout={onLayout} testID="map">
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap({ stops, fitTo, size, ...purpose }: Props & { size: Size }) {
  const styles = useStyles();
  const { view, move, fit } = useViewport(fitTo, size);
  const layout = useMemo(() => layOutPins(stops, view.scale), [stops, view.scale]);
  const zoom = (factor: number) =>
    move((from) => zoomView(from, factor, { x: size.width / 2, y: size.height / 2 }, size));
  return (
    <>
      <MapSurface {...purpose} layout={layout} size={size} view={view} move={move} />
      <View style={styles.controls}>
        <IconButton label="Zoom out" icon="remove" style={styles.control} onPress={() => zoom(1 / ZOOM_STEP)} />
        <IconButton label="Zoom in" icon="add" style={styles.control} onPress={() => zoom(ZOOM_STEP)} />
        <IconButton label="Fit to view" icon="scan-outline" style={styles.control} onPress={fit} />
      </View>
    </>
  );
}
