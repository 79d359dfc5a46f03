import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Android's map crashes without a Google key, and a browser has none. */
export const usesSystemMap =
  Platform.OS === 'ios' || (Platform.OS === 'android' && Constants.expoConfig?.extra?.hasAndroidMapsKey === true);
