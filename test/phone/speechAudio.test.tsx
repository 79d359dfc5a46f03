import { ExpoSpeechRecognitionModule as native } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speech } from '@/lib/platform/speech';

test('an iPhone hands its audio back after a hold, and the hold ends even if that is refused', async () => {
  native.setAudioSessionActiveIOS.mockImplementation(() => {
    throw new Error('Session is busy');
  });
  const onEvent = jest.fn();
  await speech.status();
  speech.listen([], { onEvent, onLevel() {} });
  native.emit('end');
  expect(native.setAudioSessionActiveIOS.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[false, { notifyOthersOnDeactivation: true }]] : [],
  );
  expect(onEvent).toHaveBeenCalledWith({ type: 'end' });
});
