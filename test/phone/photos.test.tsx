import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as picker from 'expo-image-picker';
import { Linking } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { photoFiles } from '@/lib/platform/photoFiles';
import { addExpense, createTrip, openTrip, press } from './ledger';
import { renderApp } from './renderApp';

/** The picker's answer: files in the cache, each holding its size as the stand-in for a picture. */
function chosen(...contents) {
  const assets = contents.map((content, index) => {
    const file = new File(Paths.cache, `picked${index}.heic`);
    file.write(content);
    return { uri: file.uri, width: 0, height: 0, type: 'image', mimeType: 'image/heic', assetId: null };
  });
  return { canceled: false, assets };
}

const storedPictures = async () =>
  Promise.all((await photoFiles.list()).map(async (name) => Buffer.from(await photoFiles.read(name)).toString()));

async function openLunch(photoCount = 0) {
  await renderApp();
  await createTrip();
  await addExpense({ item: 'Lunch', amount: '15' });
  await press(/Lunch/);
  if (photoCount === 0) return;
  picker.launchImageLibraryAsync.mockResolvedValue(chosen(...Array(photoCount).fill('600x900')));
  await press('Add photo');
  await press('Choose from library');
  await screen.findByText(`${photoCount} of 5`);
}

afterEach(() => jest.restoreAllMocks());

test('the camera opens once the menu has gone, and its picture is stored scaled, with no copy left', async () => {
  await openLunch();
  let wasMenuOpen;
  picker.launchCameraAsync.mockImplementation(async () => {
    wasMenuOpen = screen.queryByText('Choose from library') !== null;
    return chosen('3024x4032');
  });
  await press('Add photo');
  await press('Take photo');
  await screen.findByRole('button', { name: 'View photo 1' });
  expect([wasMenuOpen, await storedPictures(), Paths.cache.list()]).toEqual([false, ['1732x2309'], []]);
});

test('the library is limited to the room left, and a sixth photo is blocked', async () => {
  await openLunch(3);
  picker.launchImageLibraryAsync.mockResolvedValue(chosen('1x1', '2x2'));
  await press('Menu for photo 2');
  await press('Choose from library');
  await screen.findByText('5 of 5');
  expect(picker.launchImageLibraryAsync).toHaveBeenLastCalledWith(expect.objectContaining({ selectionLimit: 2 }));
  await press('Add photo');
  await press('Take photo');
  await screen.findByText(/up to 5 photos/);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a denied camera is explained, with a way to the phone's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });
  await openLunch();
  await press('Photograph receipt');
  await screen.findByText(/camera is turned off/);
  await press('Allow');
  expect(openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a file that is no image gets a message and changes nothing', async () => {
  await openLunch();
  picker.launchCameraAsync.mockResolvedValue(chosen('%PDF-1.7'));
  await press('Photograph receipt');
  await screen.findByText(/not an image/);
  expect([await storedPictures(), Paths.cache.list()]).toEqual([[], []]);
});

test('a disk that fills while the picture is scaled is not taken for a bad file', async () => {
  await openLunch();
  picker.launchCameraAsync.mockResolvedValue(chosen('600x900'));
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await press('Photograph receipt');
  await screen.findByText(/Free some space/);
  expect(await storedPictures()).toEqual([]);
});

test('the camera button finishes its work after its screen has gone', async () => {
  await openLunch();
  let shoot;
  picker.launchCameraAsync.mockReturnValue(new Promise((resolve) => (shoot = resolve)));
  await press('Photograph receipt');
  await press('Back');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Photograph receipt' })).not.toBeOnTheScreen());
  shoot(chosen('600x900'));
  await screen.findByLabelText('1 photo');
  expect(screen.getByText('Photo added')).toBeTruthy();
});

async function relaunchBehindCamera(picture) {
  await openLunch();
  picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await press('Photograph receipt');
  await waitFor(() => expect(picker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();
  picker.getPendingResultAsync.mockResolvedValueOnce(chosen(picture));
  await renderApp();
}

test('a recovered photo, taken while Android had closed the app, is attached at the next launch', async () => {
  await relaunchBehindCamera('600x900');
  await openTrip();
  await screen.findByLabelText('1 photo');
  expect(await storedPictures()).toEqual(['600x900']);
});

test('a recovered photo that cannot be added is reported', async () => {
  await relaunchBehindCamera('not a picture');
  await screen.findByText(/^Your last photo was not added/);
  expect(await storedPictures()).toEqual([]);
});

test('the viewer swipes until it is zoomed, and deletes a photo with its file', async () => {
  const swipeLeft = () =>
    act(() => fireGestureHandler(getByGestureTestId('photo-drag'), [{ translationX: -20 }, { translationX: -200 }]));
  await openLunch(3);
  await press('View photo 1');
  await screen.findByText('Photo 1 of 3');
  swipeLeft();
  await screen.findByText('Photo 2 of 3');
  act(() => fireGestureHandler(getByGestureTestId('photo-pinch'), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]));
  await screen.findByRole('button', { name: 'Zoom out' });
  swipeLeft();
  expect(screen.getByText('Photo 2 of 3')).toBeTruthy();

  await press('Delete photo');
  await press('Delete');
  await screen.findByText('Photo 2 of 2');
  await waitFor(async () => expect(await storedPictures()).toHaveLength(2));
});
