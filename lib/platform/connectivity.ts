import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '@/types/doors';

// Left on, the reachability probe asks a third party's host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  onChanceToRetry(listener) {
    const stopNetwork = NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => {
      stopNetwork();
      foreground.remove();
    };
  },
};
