import { lazy } from 'react';

// Importing react-native-maps would blank the page.
export const MapSurface = lazy(() => import('./DrawnMap'));
