import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SettingsStore } from '@/types/adapters';

export const settingsStore: SettingsStore = {
  get: async <Value>(key: string) => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as Value | null,
  set: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
};
