// By default the phone has an English model and permission. `emit` sends an event as the native side would.
jest.mock('expo-speech-recognition', () => {
  const listeners = new Set<{ name: string; listener: (event: unknown) => void }>();
  const emit = (name: string, event: unknown = null) =>
    [...listeners].forEach((entry) => entry.name === name && entry.listener(event));
  const granted = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };
  return {
    ExpoSpeechRecognitionModule: {
      start: jest.fn(),
      stop: jest.fn(),
      abort: jest.fn(() => void Promise.resolve().then(() => emit('end'))),
      setAudioSessionActiveIOS: jest.fn(),
      getPermissionsAsync: jest.fn(async () => granted),
      requestPermissionsAsync: jest.fn(async () => granted),
      getSupportedLocales: jest.fn(async () => ({ locales: ['de-DE', 'en-GB', 'en-US'], installedLocales: ['en-US'] })),
      androidTriggerOfflineModelDownload: jest.fn(async () => ({ status: 'download_success', message: '' })),
      addListener(name: string, listener: (event: unknown) => void) {
        const entry = { name, listener };
        listeners.add(entry);
        return { remove: () => listeners.delete(entry) };
      },
      emit,
    },
  };
});

jest.mock('@/modules/on-device-speech/onDeviceSpeech', () => ({ hasOnDeviceModel: jest.fn(() => true) }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
