import { LazyDrawnMap } from './LazyDrawnMap';

// Importing react-native-maps would blank the page.
export const MapSurface = LazyDrawnMap;
