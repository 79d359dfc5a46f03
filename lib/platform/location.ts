import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';
import type { LocationAdapter, LocationPermission } from '@/types/photoAdapters';

const USEFUL_ACCURACY_METRES = 200;

const answerOf = ({ granted, status }: LocationPermissionResponse): LocationPermission =>
  granted ? 'granted' : status === PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';

const coordinatesOf = ({ coords }: LocationObject) => ({ lat: coords.latitude, lng: coords.longitude });

export const location: LocationAdapter = {
  permission: async () => answerOf(await getForegroundPermissionsAsync()),
  ask: async () => answerOf(await requestForegroundPermissionsAsync()),
  current: async () =>
    coordinatesOf(await getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: false })),
  async lastKnown(maxAge) {
    const fix = await getLastKnownPositionAsync({ maxAge, requiredAccuracy: USEFUL_ACCURACY_METRES });
    return fix && coordinatesOf(fix);
  },
};
