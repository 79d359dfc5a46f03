import { ExpoSpeechRecognitionModule as native } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speech } from '@/lib/platform/speech';

const NO_HINTS = { currencies: [], payments: [], people: [] };

function listen(hints = NO_HINTS) {
  const onEvent = jest.fn();
  speech.listen(hints, { onEvent, onLevel() {} });
  return onEvent;
}

beforeEach(async () => {
  jest.clearAllMocks();
  native.abort.mockImplementation(() => undefined);
  await speech.status();
});

afterEach(() => {
  speech.abort();
  jest.runAllTimers();
});

test('an iPhone hands its audio back after a hold, and the hold ends even if that is refused', async () => {
  native.setAudioSessionActiveIOS.mockImplementation(() => {
    throw new Error('Session is busy');
  });
  const onEvent = listen();
  native.emit('start');
  native.emit('end');
  expect(native.setAudioSessionActiveIOS.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[false, { notifyOthersOnDeactivation: true }]] : [],
  );
  expect(onEvent).toHaveBeenCalledWith({ type: 'end' });
});

test('a quick second hold starts after the first one’s end, and hears nothing of it', () => {
  listen();
  native.emit('start');
  speech.abort();
  const second = listen();
  native.emit('error', { error: 'client', message: '' });
  expect(native.start).toHaveBeenCalledTimes(1);
  native.emit('end');
  expect(native.start).toHaveBeenCalledTimes(2);
  native.emit('start');
  expect(second.mock.calls).toEqual([[{ type: 'start' }]]);
});

test('an end that never comes is not waited for, and a late one leaves the audio alone', () => {
  listen();
  native.emit('start');
  speech.abort();
  listen();
  jest.advanceTimersByTime(1000);
  expect(native.start).toHaveBeenCalledTimes(2);
  native.emit('end');
  expect(native.setAudioSessionActiveIOS).not.toHaveBeenCalled();
});

test('a recogniser that never starts is reported as broken', () => {
  const onEvent = listen();
  jest.runAllTimers();
  expect(onEvent.mock.calls).toEqual([[{ type: 'error', fault: 'broken' }]]);
});

test('a large team does not crowd the money or the commands out of the hints', () => {
  const people = Array.from({ length: 100 }, (_, index) => `Person ${index}`);
  listen({ currencies: [{ names: ['baht'], soundalikes: ['bot'] }], payments: ['debit'], people });
  const { contextualStrings } = native.start.mock.calls[0][0];
  expect(contextualStrings).toHaveLength(100);
  expect(contextualStrings).toEqual(expect.arrayContaining(['baht', 'debit', 'undo', 'dues', 'Person 0']));
});
