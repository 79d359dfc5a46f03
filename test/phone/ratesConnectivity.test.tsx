import { AppState, NativeModules, Platform } from 'react-native';
import { connectivity } from '@/lib/platform/connectivity';

const network = () => NativeModules.RNCNetInfo;

async function listen() {
  const listener = jest.fn();
  const stop = connectivity.onChanceToRetry(listener);
  await connectivity.isOnline();
  return { listener, stop };
}

test('each new connection is one chance to retry, and nothing is probed', async () => {
  const probe = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No request is allowed.'));
  const { listener, stop } = await listen();
  expect(await connectivity.isOnline()).toBe(false);
  expect(listener).not.toHaveBeenCalled();

  network().join('cellular');
  expect(await connectivity.isOnline()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
  network().join('wifi');
  network().join('none');
  expect(listener).toHaveBeenCalledTimes(2);

  stop();
  network().join('wifi');
  expect(listener).toHaveBeenCalledTimes(2);
  expect(probe).not.toHaveBeenCalled();
});

test("passing a hotel's log-in page is a chance where the system reports it", async () => {
  network().join('wifi', { isReachable: false });
  const { listener, stop } = await listen();
  network().join('wifi', { isReachable: true });
  expect(listener).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  stop();
});

test('a connection made while the app was in the background is found on its return', async () => {
  const { listener, stop } = await listen();
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onAppState('background');
  network().join('wifi', { isSilent: true });
  expect(listener).not.toHaveBeenCalled();
  onAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
  expect(await connectivity.isOnline()).toBe(true);
  stop();
});
