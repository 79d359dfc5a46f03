import { act, waitFor } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule as native } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { hasOnDeviceModel } from '@/modules/on-device-speech/onDeviceSpeech';
import { createTrip } from './ledger';
import { renderApp } from './renderApp';

export const isIos = Platform.OS === 'ios';
export const permission = (status, canAskAgain) => ({
  status,
  granted: status === 'granted',
  canAskAgain,
  expires: 'never',
});
export const offer = (installedLocales, locales = ['de-DE', 'en-GB', 'en-US']) => {
  native.getSupportedLocales.mockResolvedValue({ locales, installedLocales: isIos ? locales : installedLocales });
  hasOnDeviceModel.mockImplementation((locale) => isIos && installedLocales.includes(locale));
};

export const emit = (name, event) => act(async () => native.emit(name, event));
export const words = (transcript, isFinal = false) =>
  emit('result', { isFinal, results: [{ transcript, confidence: 0, segments: [] }] });
export const touch = (callback, ...args) =>
  act(async () => void getByGestureTestId('talk').handlers[callback](...args));
export const putDown = () => touch('onBegin', { pointerType: 0 });
export const lift = (isByUser = true) => touch('onFinalize', { pointerType: 0 }, isByUser);
export const longEnough = () => act(() => jest.advanceTimersByTimeAsync(520));
export const stopped = () => waitFor(() => expect(native.stop).toHaveBeenCalled());

export async function holdAndSpeak(sentence) {
  native.stop.mockClear();
  await putDown();
  await emit('start');
  await emit('volumechange', { value: 6 });
  await words(sentence);
  await longEnough();
}

export async function say(sentence) {
  await holdAndSpeak(sentence);
  await lift();
  await stopped();
  await words(sentence, true);
  await emit('end');
}

export async function launch() {
  await renderApp();
  await createTrip();
  await waitFor(() => expect(native.getSupportedLocales).toHaveBeenCalled());
}

export function allowSpeech() {
  jest.clearAllMocks();
  native.getPermissionsAsync.mockResolvedValue(permission('granted', true));
  offer(['en-US']);
}
