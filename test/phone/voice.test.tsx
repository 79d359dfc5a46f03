import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { ExpoSpeechRecognitionModule as native } from 'expo-speech-recognition';
import { AccessibilityInfo, Linking } from 'react-native';
import { fill, openTrip, press, save } from './ledger';
import { renderApp } from './renderApp';
import {
  allowSpeech,
  emit,
  holdAndSpeak,
  isIos,
  launch,
  lift,
  longEnough,
  offer,
  permission,
  putDown,
  say,
  stopped,
  touch,
  words,
} from './speech';

beforeEach(allowSpeech);

test('hold, speak and let go saves on the device, with a haptic and an announcement', async () => {
  await launch();
  await say('lunch 15 euros card');
  await screen.findByText('Lunch');
  expect(notificationAsync).toHaveBeenCalledWith('success');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved Lunch, €15.00');

  await say('taxi card');
  expect(native.start).toHaveBeenLastCalledWith(
    expect.objectContaining({
      lang: 'en-US',
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      contextualStrings: expect.arrayContaining(['euros', 'debit']),
    }),
  );
  await fill('Amount', '12');
  await save();
  await screen.findByText('Taxi');
  await press('Undo');
  await waitFor(() => expect(screen.queryByText('Taxi')).not.toBeOnTheScreen());
});

test.each(['client', 'no-speech'])('the error %s in place of a final keeps the words', async (error) => {
  await launch();
  await holdAndSpeak('lunch 15 euros card');
  await lift();
  await stopped();
  await emit('result', { isFinal: true, results: [] });
  await emit('error', { error, message: '' });
  await emit('end');
  await screen.findByText('Lunch');
});

test('a recogniser that never ends is not waited for', async () => {
  await launch();
  await holdAndSpeak('lunch 15 euros card');
  await lift();
  await screen.findByText('Lunch');
  expect(native.abort).toHaveBeenCalled();
});

async function finishWith(results) {
  await holdAndSpeak('taxi');
  await lift();
  await stopped();
  await emit('result', { isFinal: true, results });
  await emit('end');
}

test('sixteen against sixty is one tap on a chip', async () => {
  await launch();
  await finishWith([
    { transcript: 'Taxi €60 card', confidence: 0.8, segments: [] },
    { transcript: 'Taxi €16 card', confidence: isIos ? 0.7 : 0, segments: [] },
  ]);
  expect(native.start).toHaveBeenCalledWith(expect.objectContaining({ maxAlternatives: 5 }));
  await press('€16.00');
  await save();
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved Taxi, €16.00'));
});

test.each([
  [0.2, 'Quick check'],
  [-1, 'Undo'],
])('a confidence of %s in the amount leads to %s', async (confidence, shown) => {
  await launch();
  await finishWith([{ transcript: 'taxi 12 euros card', confidence: 0.9, segments: [{ segment: '12', confidence }] }]);
  await screen.findByText(shown);
});

test('half a price is confirmed when the recogniser ends during the hold', async () => {
  await launch();
  await holdAndSpeak('hotel card 100');
  await emit('end');
  await lift();
  await screen.findByText(/Listening was cut off/);
});

test.each([
  ['never answers', async () => undefined],
  ['answers with an error', () => emit('error', { error: 'client', message: '' })],
])('half a price is confirmed when stopping the recogniser %s', async (_, answer) => {
  await launch();
  await holdAndSpeak('dinner card forty');
  await lift();
  await stopped();
  await answer();
  await screen.findByText(/Listening was cut off/);
});

test('growing results that are each marked final are one sentence', async () => {
  await launch();
  await holdAndSpeak('');
  for (const sofar of ['lunch', 'lunch 20', 'lunch 25 euros', 'lunch 25 euros card']) await words(sofar, true);
  await lift();
  await stopped();
  await emit('end');
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved Lunch, €25.00'));
});

if (isIos) {
  test('words from before a pause survive a transcript that starts over', async () => {
    await launch();
    await holdAndSpeak('Lunch €15');
    await words('Card');
    await lift();
    await stopped();
    await words('Card', true);
    await emit('end');
    await screen.findByText('Lunch');
  });
}

test('a recogniser that fails says so', async () => {
  await launch();
  await holdAndSpeak('');
  await emit('error', { error: 'network', message: '' });
  await lift();
  await screen.findByText('Listening stopped');
});

test('a list of locales that fails for a while does not turn talking off', async () => {
  native.getSupportedLocales.mockRejectedValue(new Error('error_11'));
  await launch();
  offer(['en-US']);
  await say('lunch 15 euros card');
  await screen.findByText('Lunch');
});

test('after a call the price is confirmed, and the entry outlives the app', async () => {
  await launch();
  await holdAndSpeak('card lunch 15 euros');
  await emit('error', { error: 'interrupted', message: '' });
  await lift(false);
  await screen.findByText(/Listening was cut off/);

  screen.unmount();
  await renderApp();
  if (!screen.queryByRole('tab', { name: 'Expenses' })) await openTrip();
  await press('1 entry to finish');
  await save();
  await screen.findByText('Lunch');
});

test('a quick tap catches nothing, and its late start is aborted', async () => {
  await launch();
  await putDown();
  await lift();
  await screen.findByText("Didn't catch that");
  native.abort.mockClear();
  await emit('start');
  expect(native.abort).toHaveBeenCalledTimes(1);
});

test('sliding off cancels', async () => {
  await launch();
  await holdAndSpeak('lunch 15 euros card');
  await touch('onTouchesMove', { allTouches: [{ x: 40, y: -120 }] });
  await screen.findByText('Let go to cancel');
  await lift();
  await screen.findByText('Cancelled');
  expect(screen.queryByText('Lunch')).not.toBeOnTheScreen();
});

test('a screen reader taps to start and taps to stop', async () => {
  await launch();
  const talk = () => screen.getByRole('button', { name: 'Hold to talk' });
  const activate = () => act(async () => fireEvent(talk(), isIos ? 'accessibilityTap' : 'press', { nativeEvent: {} }));
  await activate();
  await emit('start');
  await words('lunch 15 euros card', true);
  await longEnough();
  await activate();
  await stopped();
  await emit('end');
  await screen.findByText('Lunch');
});

test('permission is asked for outside a hold, and a denial leads to Settings', async () => {
  native.getPermissionsAsync.mockResolvedValue(permission('undetermined', true));
  await launch();
  await putDown();
  expect(native.requestPermissionsAsync).not.toHaveBeenCalled();
  native.requestPermissionsAsync.mockImplementationOnce(async () => {
    native.getPermissionsAsync.mockResolvedValue(permission('denied', false));
  });
  await lift();
  await press('Open Settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  expect(native.start).not.toHaveBeenCalled();

  await fill('Type a sentence', 'lunch 15 euros card');
  await press('Log it');
  await screen.findByText('Lunch');
});

test('the English that has a model is the one used', async () => {
  offer(['de-DE', 'en-GB']);
  await launch();
  await putDown();
  await waitFor(() => expect(native.start).toHaveBeenCalledWith(expect.objectContaining({ lang: 'en-GB' })));
  await lift();
});

test('without an English model nothing listens, and the way to get one is shown', async () => {
  offer(['de-DE']);
  await launch();
  await putDown();
  await lift();
  await screen.findByText(isIos ? 'Turn on English dictation' : 'Download the speech model');
  expect(native.start).not.toHaveBeenCalled();
  if (isIos) return;
  offer(['en-US']);
  await press('Download');
  await screen.findByText('Speech now works offline.');
  expect(native.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: 'en-US' });
});

test('a phone with no recogniser of its own says so', async () => {
  offer([], []);
  await launch();
  await putDown();
  await lift();
  await screen.findByText('Talking is not available here');
  expect(native.start).not.toHaveBeenCalled();
});

if (isIos) {
  test('a model that has gone since the last check stops the hold before any audio', async () => {
    await launch();
    await say('lunch 15 euros card');
    offer([]);
    await putDown();
    await lift();
    await screen.findByText('Turn on English dictation');
    expect(native.start).toHaveBeenCalledTimes(1);
  });
}

test.each([[['onStart']], [['onBegin', 'onStart']]])('a press reported by %s listens once', async (callbacks) => {
  await launch();
  for (const callback of callbacks) await touch(callback, { pointerType: 0 });
  await waitFor(() => expect(native.start).toHaveBeenCalledTimes(1));
  await lift();
  await screen.findByText("Didn't catch that");
  expect(native.start).toHaveBeenCalledTimes(1);
});
