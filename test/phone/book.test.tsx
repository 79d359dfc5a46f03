import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { addExpense, createTrip, press } from './ledger';
import { renderApp } from './renderApp';
import { addPeople, openTab } from './team';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(async () => {
  jest.mocked(shareAsync).mockClear();
  await renderApp();
  await createTrip();
  await addExpense({ item: 'Tram tickets', amount: '12' });
  await addPeople('Ana, Ben');
});

test('the book goes to the share sheet as a named PDF on the region’s paper, and can be made again', async () => {
  for (const times of [1, 2]) {
    await press('Make the book');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(times));
  }
  const [uri, options] = jest.mocked(shareAsync).mock.lastCall;
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(await new File(uri).text()).toContain('Tram tickets');
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['Lisbon-2025-settlement-book.pdf']);
  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 612, height: 792 }));
});

test('a PDF that cannot be written is reported, and nothing is shared', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('Error occurred while saving the PDF'));
  await press('Make the book');
  await screen.findByText('The book could not be made. Error occurred while saving the PDF');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('with a photo it asks about receipts, and the share sheet opens once that question has gone', async () => {
  const picture = new File(Paths.cache, 'picked.jpg');
  picture.write('600x900');
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [{ uri: picture.uri }] });
  await openTab('Expenses');
  await press(/^Tram tickets/);
  await press('Add photo');
  await press('Choose from library');
  await screen.findByText('1 of 5');
  await press('Back');
  await openTab('People');

  let wasAsking;
  jest.mocked(shareAsync).mockImplementationOnce(async () => {
    wasAsking = screen.queryByText('Without receipts') !== null;
  });
  await press('Make the book');
  await press('With 1 receipt photo');
  await waitFor(() => expect(wasAsking).toBe(false));
  expect(await new File(jest.mocked(shareAsync).mock.lastCall[0]).text()).toContain('Receipt for expense 1');
});
