import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { openDatabase } from '@/lib/platform/database';
import { addExpense, createTrip, press } from './ledger';
import { renderApp } from './renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a trip goes to the share sheet, and a phone with no trips opens it as someone else', async () => {
  await renderApp();
  await createTrip();
  await addExpense({ item: 'Lunch', amount: '15' });
  const database = await openDatabase();
  await database.exec(`
    INSERT INTO people (id, stamps, tripId, name, sortOrder) SELECT 'ana', '{}', id, 'Ana', 0 FROM trips;
    INSERT INTO people (id, stamps, tripId, name, sortOrder) SELECT 'ben', '{}', id, 'Ben', 1 FROM trips;
    INSERT INTO exchanges (id, stamps, tripId, day, gaveAmount, gaveCurrency, gotAmount, gotCurrency)
      SELECT 'booth', '{}', id, startDate, 100000, homeCurrency, 800000, 'GTQ' FROM trips;
    UPDATE trips SET mePersonId = 'ana', usualPayerId = 'ana'`);
  await press('Trip options');
  await press('Share this trip');
  await screen.findByText(/^1 cash entry does not say whose money it was/);
  // iOS drops a share sheet that is presented while a modal is on its way out.
  shareAsync.mockImplementationOnce(async () => expect(screen.queryByText('Send the file')).not.toBeOnTheScreen());
  await press('Send the file');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await shareAsync.mock.results[0].value;
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([uri, mimeType]).toEqual([expect.stringMatching(/Lisbon.*-shared-[\d-]+\.zip$/), 'application/zip']);

  screen.unmount();
  await database.exec('PRAGMA foreign_keys = ON; DELETE FROM trips; DELETE FROM deletions; DELETE FROM scopeVersions');
  await renderApp();
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri }] });
  await press('Open a shared trip');
  await screen.findByText('Which one are you?');
  await press('Ben');
  await screen.findByText(/^Added “Lisbon.*”, with 1 expense\.$/);
  expect(await database.query('SELECT mePersonId, usualPayerId FROM trips')).toEqual([
    { mePersonId: 'ben', usualPayerId: null },
  ]);
});
