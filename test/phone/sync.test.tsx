import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';
import { openDatabase } from '@/lib/platform/database';
import { addExpense, createTrip, press } from './ledger';
import { renderApp } from './renderApp';

/** The Swift module's side: entries as it reports them, and the account that is signed in. */
const mockCloud = { account: 'ana', files: new Map() };

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const files = () => mockCloud.files;
  const native = {
    isEntitled: true,
    account: async () => mockCloud.account,
    list: async () => [...files()].map(([name, { bytes, ...flags }]) => ({ name, size: bytes.length, ...flags })),
    read: async (_account, name) => files().get(name).bytes,
    write: async (_account, name, bytes) => void files().set(name, { bytes, isDownloaded: true, isUploaded: false }),
    remove: async (_account, name) => void files().delete(name),
    async download(_account, name) {
      const { bytes } = files().get(name) ?? files().get(`.${name}.icloud`);
      files().delete(`.${name}.icloud`);
      files().set(name, { bytes, isDownloaded: true, isUploaded: true });
    },
  };
  const isIos = require('react-native').Platform.OS === 'ios';
  const requireOptionalNativeModule = (name) =>
    name === 'ICloudFolder' ? (isIos ? native : null) : expo.requireOptionalNativeModule(name);
  return Object.create(expo, { requireOptionalNativeModule: { value: requireOptionalNativeModule } });
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const flagAll = (flags) => mockCloud.files.forEach((file) => Object.assign(file, flags));

async function syncUntil(text) {
  await press('Sync now');
  await screen.findByText(text);
}

async function withLunchInSettings() {
  await renderApp();
  await createTrip();
  await addExpense({ item: 'Lunch', amount: '15' });
  await press('Settings');
}

/** As on a new phone. */
async function reinstall() {
  screen.unmount();
  const database = await openDatabase();
  await database.exec('PRAGMA foreign_keys = ON; DELETE FROM trips; DELETE FROM deletions');
  await database.exec('DELETE FROM scopeVersions; DELETE FROM heldStates');
  await renderApp();
  await press('Settings');
}

const storedItems = async () => (await openDatabase()).query('SELECT item FROM expenses');

beforeEach(() => Object.assign(mockCloud, { account: 'ana', files: new Map() }));

test('a backup goes to the share sheet as a file, and comes back through the picker', async () => {
  mockCloud.account = null;
  await withLunchInSettings();
  await screen.findByText(Platform.OS === 'ios' ? 'Signed out of iCloud' : 'On this device only');
  await press('Back up to a file');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.calls[0];
  expect([uri, options.mimeType]).toEqual([expect.stringMatching(/backup-[\d-]+\.zip$/), 'application/zip']);

  await reinstall();
  const letter = new File(Paths.cache, 'letter.txt');
  letter.create();
  letter.write('Dear Anna');
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: letter.uri }] });
  await press('Restore from a file');
  await screen.findByText('This file is not a Voice Ledger backup.');

  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  await press('Restore from a file');
  await screen.findByText('Restored 1 trip and 1 expense.');
  expect(await storedItems()).toEqual([{ item: 'Lunch' }]);
  expect([letter.exists, new File(uri).exists]).toEqual([false, false]);
});

function describeICloud() {
  // The trip is in its home currency, so no rate is asked for.
  beforeEach(() => NativeModules.RNCNetInfo.join('wifi'));

  test("the status follows the system's flags and errors", async () => {
    await withLunchInSettings();
    await syncUntil('2 changes waiting');
    await waitFor(() => expect(mockCloud.files.size).toBe(1));
    flagAll({ errorCode: 4354, errorMessage: 'Quota exceeded' });
    await syncUntil('iCloud storage is full');
    flagAll({ errorCode: 4355, errorMessage: 'No server' });
    await syncUntil('Offline');
    flagAll({ errorCode: 512, errorMessage: 'The file could not be saved.' });
    await syncUntil(/The file could not be saved\. 2 changes waiting/);
    flagAll({ errorCode: undefined, errorMessage: undefined, isUploaded: true });
    await syncUntil('Up to date');
  });

  test.each([
    ['a placeholder', (name) => `.${name}.icloud`, true],
    ['its own name', (name) => name, false],
  ])('a new phone downloads a file that is listed under %s', async (_, listedName, isDownloaded) => {
    await withLunchInSettings();
    await press('Sync now');
    await waitFor(() => expect(mockCloud.files.size).toBe(1));
    const [[name, { bytes }]] = mockCloud.files;
    mockCloud.files = new Map([[listedName(name), { bytes, isDownloaded, isUploaded: false }]]);
    await reinstall();
    await screen.findByText('1 file still to come');
    await screen.findByText('Up to date');
    expect(await storedItems()).toEqual([{ item: 'Lunch' }]);
  });

  test('another account is asked about before anything is sent to it', async () => {
    await withLunchInSettings();
    await syncUntil('2 changes waiting');
    await waitFor(() => expect(mockCloud.files.size).toBe(1));
    Object.assign(mockCloud, { account: 'ben', files: new Map() });
    await syncUntil('The iCloud account has changed');
    await press('Sync with this account');
    expect(mockCloud.files.size).toBe(0);
    await press('Merge and sync');
    await waitFor(() => expect(mockCloud.files.size).toBe(1));
  });
}

if (Platform.OS === 'ios') describe('iCloud', describeICloud);
