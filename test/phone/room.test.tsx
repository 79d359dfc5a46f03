import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExpoSpeechRecognitionModule as native } from 'expo-speech-recognition';
import { Linking } from 'react-native';
import { hasOnDeviceModel } from '@/modules/on-device-speech/onDeviceSpeech';
import { addExpense, createTrip, fill, press } from './ledger';
import { renderApp } from './renderApp';
import { emit, longEnough } from './speech';
import { openTab } from './team';

const follow = (url) =>
  act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
const expectLead = (text) => waitFor(() => expect(screen.getByTestId('lead-figure')).toHaveTextContent(text));

beforeEach(async () => {
  jest.clearAllMocks();
  native.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  native.getSupportedLocales.mockResolvedValue({ locales: ['en-US'], installedLocales: ['en-US'] });
  hasOnDeviceModel.mockReturnValue(true);
  await renderApp();
  await createTrip();
});

test('what is said on the picker is logged once, by the trip’s own screen', async () => {
  await press('Back');
  const activate = async () => {
    const { props } = await screen.findByRole('button', { name: 'Hold to talk' });
    await act(async () => props.onAccessibilityTap());
  };
  await activate();
  await emit('start');
  await emit('result', {
    isFinal: true,
    results: [{ transcript: 'lunch 15 euros card', confidence: 0, segments: [] }],
  });
  await longEnough();
  await activate();
  await emit('end');
  await expectLead('Total spent€15.00');

  await press('Settings');
  await press('Back');
  await addExpense({ item: 'Tram', amount: '3' });
  await expectLead('Total spent€18.00');
});

test('the link opens the trip without listening, and keeps a form that was being filled in', async () => {
  await press('Add expense');
  await fill('Item', 'Tram');
  await follow('voiceledger://talk?text=tea+3+euros+cash');
  await screen.findByRole('button', { name: 'Hold to talk' });
  await expectLead('Total spent€0.00');
  expect(native.start).not.toHaveBeenCalled();
  await press('Back');
  expect(await screen.findByLabelText('Item')).toHaveDisplayValue('Tram');
});

test('the link leads back to the talk button from another tab, each time', async () => {
  for (const tab of ['Budget', 'People']) {
    await openTab(tab);
    await follow('voiceledger://talk');
    await screen.findByRole('tab', { name: 'Expenses', selected: true });
  }
  await press('Back');
  await screen.findByRole('button', { name: 'New trip' });
});

test('a row is found by its amount, and a long press starts a selection that deletes it', async () => {
  await addExpense({ item: 'Café', amount: '12.5' });
  await addExpense({ item: 'Tram', amount: '3' });
  await press('Search');
  await fill('Search expenses', 'cafe 12,50');
  expect(await screen.findByTestId('found-sum')).toHaveTextContent('1 expense€12.50');
  await press('Back');

  await press('Use the keyboard');
  await fill('Type a sentence', 'tea 3');
  await userEvent.longPress(await screen.findByRole('button', { name: /^Café/ }));
  await press('Delete');
  await screen.findByText('Delete 1 expense?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await expectLead('Total spent€3.00');
  expect(await screen.findByLabelText('Type a sentence')).toHaveDisplayValue('tea 3');
});
