import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Only the native side is replaced, so the library's own code, its probe included, runs as on a phone.
function stateOf(type: string, isReachable = type !== 'none') {
  const isConnected = type !== 'none';
  return {
    type,
    isConnected,
    details: isConnected ? { isConnectionExpensive: type === 'cellular' } : {},
    ...(Platform.OS === 'android' && { isInternetReachable: isReachable, isWifiEnabled: true }),
  };
}

let state = stateOf('none');

const nativeModule = {
  configure: jest.fn(),
  getCurrentState: async () => state,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  /** For tests: joins a network, or leaves it with 'none'. iOS tells a background app nothing. */
  join(type: string, { isReachable = undefined, isSilent = false } = {}) {
    state = stateOf(type, isReachable);
    if (!isSilent) DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  },
};

// The preset defines the property with a getter alone.
Object.defineProperty(NativeModules, 'RNCNetInfo', { value: nativeModule, configurable: true });

// Offline unless a test says otherwise, so that none can reach the real provider.
beforeEach(() => nativeModule.join('none'));
