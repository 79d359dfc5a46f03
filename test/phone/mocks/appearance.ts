jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {} }));

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hideAsync: jest.fn(async () => {}),
  hide: jest.fn(),
  setOptions: jest.fn(),
}));

jest.mock('expo-blur', () => {
  const { View } = require('react-native');
  return { BlurView: View, BlurTargetView: View };
});

jest.mock('expo-glass-effect', () => {
  const { Platform, View } = require('react-native');
  const isIos = jest.fn(() => Platform.OS === 'ios');
  return { GlassView: View, GlassContainer: View, isLiquidGlassAvailable: isIos, isGlassEffectAPIAvailable: isIos };
});
