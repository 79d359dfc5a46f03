import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '@/types/adapters';

// Left on, the reachability probe asks a third party's host every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Another network, or on Android the same one once its log-in page has been passed. */
const isBetter = (now: NetInfoState, before: NetInfoState) =>
  now.isConnected === true &&
  (!before.isConnected ||
    now.type !== before.type ||
    (now.isInternetReachable === true && !before.isInternetReachable));

export const connectivity: Connectivity = {
  // Refreshed, because the last state can be from before the app went to the background.
  isOnline: async () => (await NetInfo.refresh()).isConnected !== false,

  onChanceToRetry(listener) {
    // The library also calls back at once, and at every refresh, with nothing new.
    let last: NetInfoState | undefined;
    const stopNetwork = NetInfo.addEventListener((state) => {
      const before = last;
      last = state;
      if (before && isBetter(state, before)) listener();
    });
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => {
      stopNetwork();
      foreground.remove();
    };
  },
};
