import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { NativeModules, Platform } from 'react-native';
import { cloudFolder } from '@/lib/platform/cloudFolder';
import { openDatabase } from '@/lib/platform/database';
import { addExpense, createTrip, press } from './ledger';
import { renderApp } from './renderApp';

/** The Swift module's side: who is signed in, each account's files, and how every file is listed. */
const mockCloud = {};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const native = {
    isEntitled: true,
    account: async () => mockCloud.account,
    list: async (account) =>
      [...mockCloud[account]]
        .filter(([name]) => !mockCloud.unlisted.has(name))
        .map(([name, { length }]) => ({
          ...{ name, size: length, isDownloaded: true, isUploaded: false },
          ...mockCloud.listing(name),
        })),
    discover: async (account) => mockCloud.discover([...mockCloud[account].keys()]),
    read: async (account, name) => mockCloud[account].get(name),
    write: async (account, name, bytes) => void mockCloud[account].set(name, bytes),
    remove: async (account, name) => void mockCloud[account].delete(name),
    download: async (_account, name) => void mockCloud.downloads.add(name),
  };
  const isIos = require('react-native').Platform.OS === 'ios';
  const requireOptionalNativeModule = (name) =>
    name === 'ICloudFolder' ? (isIos ? native : null) : expo.requireOptionalNativeModule(name);
  return Object.create(expo, { requireOptionalNativeModule: { value: requireOptionalNativeModule } });
});
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const flagAll = (flags) => (mockCloud.listing = () => flags);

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

beforeEach(() => {
  Object.assign(mockCloud, { account: 'ana', ana: new Map(), ben: new Map(), downloads: new Set() });
  Object.assign(mockCloud, { unlisted: new Set(), discover: (names) => names });
  flagAll({});
});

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
  await screen.findByText('This file is not a Voice Ledger backup or shared trip.');

  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  await press('Restore from a file');
  await screen.findByText('Restored 1 trip and 1 expense.');
  expect(await storedItems()).toEqual([{ item: 'Lunch' }]);
  expect([letter.exists, new File(uri).exists]).toEqual([false, false]);
});

test('a restore offers an expense that was deleted since, and can be cancelled', async () => {
  mockCloud.account = null;
  shareAsync.mockClear();
  await withLunchInSettings();
  await press('Back up to a file');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const bytes = await new File(shareAsync.mock.lastCall[0]).bytes();
  await (await openDatabase()).exec('DELETE FROM expenses');

  async function pickLunch() {
    const copy = new File(Paths.cache, 'picked.zip');
    copy.create();
    copy.write(bytes);
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri }] });
    await press('Restore from a file');
    fireEvent.press(await screen.findByRole('checkbox', { name: /Lunch/, checked: false }));
  }
  await pickLunch();
  await press('Cancel');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Cancel' })).not.toBeOnTheScreen());
  expect(await storedItems()).toEqual([]);

  await pickLunch();
  await press('Restore');
  await screen.findByText('Restored 1 expense.');
  expect(await storedItems()).toEqual([{ item: 'Lunch' }]);
});

test('a restore that the app did not live to finish is told of at the next launch', async () => {
  await renderApp();
  await (await openDatabase()).exec("INSERT INTO unfinishedRestore VALUES ('2026-06-10T12:00:00.000Z')");
  await press('Settings');
  await screen.findByText(/The last restore was interrupted/);
  await press('Dismiss');
  await waitFor(() => expect(screen.queryByText(/was interrupted/)).not.toBeOnTheScreen());
});

function describeICloud() {
  // The trip is in its home currency, so no rate is asked for.
  beforeEach(() => NativeModules.RNCNetInfo.join('wifi'));

  test("the status follows the system's flags and errors", async () => {
    await withLunchInSettings();
    await syncUntil('2 changes waiting');
    flagAll({ errorCode: 4354, errorMessage: 'Quota exceeded' });
    await syncUntil('iCloud storage is full');
    flagAll({ errorCode: 4355, errorMessage: 'No server' });
    await syncUntil('Offline');
    flagAll({ errorCode: 512, errorMessage: 'The file could not be saved.' });
    await syncUntil(/The file could not be saved\. 2 changes waiting/);
    flagAll({ isUploaded: true });
    await syncUntil('Up to date');
  });

  test.each([
    ['a placeholder', (name) => ({ name: `.${name}.icloud` })],
    ['its own name', () => ({ isDownloaded: false })],
  ])('a new phone downloads a file that is listed under %s', async (_, listing) => {
    flagAll({ isUploaded: true });
    await withLunchInSettings();
    await syncUntil('Up to date');
    mockCloud.listing = listing;
    await reinstall();
    await syncUntil('1 file still to come');
    expect([...mockCloud.downloads]).toEqual([...mockCloud.ana.keys()]);
    flagAll({ isUploaded: true });
    await syncUntil('Up to date');
    expect(await storedItems()).toEqual([{ item: 'Lunch' }]);
  });

  test('a new phone is not up to date before it has the files that only the metadata query knows of', async () => {
    flagAll({ isUploaded: true });
    await withLunchInSettings();
    await syncUntil('Up to date');
    Object.assign(mockCloud, { unlisted: new Set(mockCloud.ana.keys()), discover: () => null });
    await reinstall();
    await syncUntil('Looking for your trips in iCloud…');
    mockCloud.discover = () => [];
    await syncUntil('Nothing in iCloud yet');
    mockCloud.discover = (names) => names;
    await syncUntil('1 file still to come');
    expect(mockCloud.downloads).toEqual(mockCloud.unlisted);
    mockCloud.unlisted.clear();
    await syncUntil('Up to date');
    expect(await storedItems()).toEqual([{ item: 'Lunch' }]);
  });

  test('a removed file that the query still reports is not taken for one in iCloud', async () => {
    const folder = await cloudFolder.open(null);
    await folder.write('old', new Uint8Array(1));
    mockCloud.discover = () => ['old', 'new'];
    await folder.remove('old');
    await folder.list();
    expect((await folder.list()).entries).toMatchObject([{ name: 'new', size: null }]);
  });

  test('another account is asked about before anything is sent to it', async () => {
    await withLunchInSettings();
    await syncUntil('2 changes waiting');
    mockCloud.account = 'ben';
    await press('Sync with this account');
    expect(mockCloud.ben.size).toBe(0);
    await press('Merge and sync');
    await waitFor(() => expect(mockCloud.ben.size).toBe(1));
  });
}

if (Platform.OS === 'ios') describe('iCloud', describeICloud);
