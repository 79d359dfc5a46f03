import NativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { getCalendars } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { clock } from '@/lib/platform/clock';
import { addExpense, createTrip, fill, press, save } from './ledger';
import { renderApp } from './renderApp';
import { openTab } from './team';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const gone = (name) => waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());

async function launchWithExpense() {
  await renderApp();
  await createTrip();
  await addExpense({ item: 'Tram tickets', amount: '12,50' });
}

beforeEach(() => jest.mocked(shareAsync).mockReset());

test('a budget shows what is left of it', async () => {
  await launchWithExpense();
  await openTab('Budget');
  await press('Transport');
  await fill('Amount', '100');
  await save();
  expect(await screen.findByRole('button', { name: 'remaining' })).toHaveTextContent(/Transport.*€87\.50/);
});

test('a category is added, and another deleted with its expenses moved there', async () => {
  await launchWithExpense();
  await press('Settings');
  await press('Categories');
  await press('Add category');
  await fill('Name', 'Tours');
  await save();

  await press('Transport');
  await press('Delete');
  await press(/^Move them to,/);
  await screen.findByRole('heading', { name: 'Move them to' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Tours' }).at(-1));
  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Move them to' })).not.toBeOnTheScreen());
  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).find(({ parent }) => isInQuestion(parent)));
  await gone('Save');
  expect(screen.queryByRole('button', { name: 'Transport' })).not.toBeOnTheScreen();

  await press('Back');
  await press('Back');
  await press(/Tram tickets/);
  await screen.findByRole('button', { name: 'Category, Tours' });
});

const isInQuestion = (node) => !!node && (node.props.confirmLabel === 'Delete' || isInQuestion(node.parent));

test('a payment method is added with its aliases', async () => {
  await renderApp();
  await press('Settings');
  await press('Payment methods');
  await press('Add payment method');
  await fill('Name', 'Wise');
  await fill('Aliases', 'wise, green card');
  await save();
  await screen.findByText('“wise”, “green card”');
});

test('the CSV goes to the share sheet as a file, and a failure is shown', async () => {
  await launchWithExpense();
  await press('Settings');
  await press('Export this trip');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(uri).toMatch(/Lisbon-2025.*\.csv$/);
  expect(options).toMatchObject({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  expect(await new File(uri).text()).toMatch(/"Lisbon 2025","[\d-]{10}","Tram tickets","Transport","12\.50?","EUR"/);

  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No app can open it.'));
  await press('Export all trips');
  await screen.findByText('The file could not be made. No app can open it.');
});

test("the system's picker sets the time on the clock where the money was spent", async () => {
  const timestamp = Date.UTC(2000, 0, 1, 0, 5);
  await launchWithExpense();
  await press(/Tram tickets/);
  if (Platform.OS === 'android') {
    NativeTimePicker.open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp, utcOffset: 0 });
    await press(/^Time,/);
    expect(NativeTimePicker.open).toHaveBeenCalledWith(expect.objectContaining({ timeZoneName: 'UTC' }));
  } else {
    await press(/^Time,/);
    await screen.findByRole('button', { name: 'Done' });
    const wheel = screen.UNSAFE_root.find(({ type }) => type === 'RNDateTimePicker');
    expect(wheel.props.timeZoneName).toBe('UTC');
    fireEvent(wheel, 'change', { nativeEvent: { timestamp, utcOffset: 0 } });
    await press('Done');
    await gone('Done');
  }
  await screen.findByRole('button', { name: 'Time, 00:05' });
  await save();
  await press(/Tram tickets/);
  await screen.findByRole('button', { name: 'Time, 00:05' });
});

test("a zone that the engine's Intl refuses still gives the local time", () => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ timeZone: 'GMT+05:30' }]);
  const engineOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-330);
  expect(clock.now().utcOffset).toBe(330);
  engineOffset.mockRestore();
});
