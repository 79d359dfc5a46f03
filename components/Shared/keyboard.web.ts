// A browser makes room for its keyboard by shortening the page. The library does nothing there, at some cost.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';

const CLOSED = { isVisible: false, height: 0 };

export const useKeyboardState = <Part>(select: (state: typeof CLOSED) => Part): Part => select(CLOSED);
