import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// The first screen of a run waits for Babel, and a busy machine is slow.
configure({ asyncUtilTimeout: 20_000 });

// React Query forgets unused data after five minutes, and Jest would wait for that before it exits.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});
