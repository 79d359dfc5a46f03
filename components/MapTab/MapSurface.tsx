import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { LazyDrawnMap } from './LazyDrawnMap';
import type { SurfaceProps } from './surfaceProps';
import { SystemMap } from './SystemMap';

export function MapSurface(props: SurfaceProps) {
  // Google's map crashes Android without a key.
  const hasSystemMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return hasSystemMap ? <SystemMap {...props} /> : <LazyDrawnMap {...props} />;
}
