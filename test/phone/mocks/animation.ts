import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// The library's mock finishes each animation at once. It lacks a hook, and forgets shared values between renders.
jest.mock('react-native-reanimated', () => {
  const { useState } = require('react');
  const reanimated = require('react-native-reanimated/mock');
  const createSharedValue = reanimated.useSharedValue;
  return {
    ...reanimated,
    useReducedMotion: () => false,
    // On a phone, a style that calls an ordinary function throws on the drawing thread.
    useAnimatedStyle(updater) {
      const called = Object.values(updater.__closure).filter((value) => typeof value === 'function');
      expect(called.filter((each) => !each.__workletHash)).toEqual([]);
      return updater();
    },
    useSharedValue: (initial: unknown) => useState(() => createSharedValue(initial))[0],
  };
});
