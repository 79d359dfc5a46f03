import Constants from 'expo-constants';
import { lazy } from 'react';
import { Platform } from 'react-native';
import type { SurfaceProps } from './surfaceProps';
import { SystemMap } from './SystemMap';

const DrawnMap = lazy(() => import('./DrawnMap'));

export function MapSurface(props: SurfaceProps) {
  // Google's map crashes Android without a key.
  const hasSystemMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
  return hasSystemMap ? <SystemMap {...props} /> : <DrawnMap {...props} />;
}
