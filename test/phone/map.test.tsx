import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import * as location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { animateToRegion } from 'react-native-maps';
import * as mapSupport from '@/lib/platform/mapSupport';
import { addExpense, createTrip, fill, press, save } from './ledger';
import { renderApp } from './renderApp';

const isIos = Platform.OS === 'ios';

function setPermission(status) {
  const answer = { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
  location.getForegroundPermissionsAsync.mockResolvedValue(answer);
  return answer;
}

const standAt = (latitude, longitude) =>
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude, longitude, altitude: 12, accuracy: 9, altitudeAccuracy: 3, heading: -1, speed: -1 },
    timestamp: Date.now(),
  });

const measureMap = async () =>
  fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout: { width: 360, height: 500 } } });

const openMapTab = async () => userEvent.press(await screen.findByRole('tab', { name: 'Map' }));

async function startTrip(permission) {
  setPermission(permission);
  await renderApp();
  await createTrip();
}

async function showPacificRoute() {
  await startTrip('granted');
  standAt(-18.1, 178.4);
  await addExpense({ item: 'Suva', amount: '10' });
  standAt(-13.8, -171.8);
  await addExpense({ item: 'Apia', amount: '10' });
  await openMapTab();
  await measureMap();
  await screen.findByRole('button', { name: 'Pin 2: Apia' });
}

afterEach(() => jest.restoreAllMocks());

test("iOS has the system's map and Android without a key the drawn one, and on each a pin opens", async () => {
  await showPacificRoute();
  expect(screen.queryByTestId('system-map') !== null).toBe(isIos);
  expect(screen.queryByLabelText('Scale: 500 km') !== null).toBe(!isIos);
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
  const captions = within(screen.getByTestId('map')).getAllByText(/Suva|Apia|€/, { includeHiddenElements: true });
  expect(captions.map(({ props }) => props.children)).toEqual(['Suva', '€10.00', 'Apia', '€10.00']);
  fireEvent.press(screen.getByRole('button', { name: 'Pin 1: Suva' }));
  expect(await screen.findByLabelText('Item')).toHaveDisplayValue('Suva');
});

test("the system's map is fitted across the date line, and the buttons go on from where it was left", async () => {
  jest.replaceProperty(mapSupport, 'usesSystemMap', true);
  await showPacificRoute();
  const map = screen.getByTestId('system-map');
  const near = (latitude, longitude) => ({ latitude: expect.closeTo(latitude), longitude: expect.closeTo(longitude) });
  expect(map.props.initialRegion).toMatchObject({
    longitude: expect.closeTo(-176.7),
    longitudeDelta: expect.closeTo(16.96),
  });
  expect(screen.getByTestId('system-line').props).toMatchObject({
    geodesic: true,
    coordinates: [near(-18.1, 178.4), near(-13.8, -171.8)],
  });

  animateToRegion.mockClear();
  fireEvent(map, 'regionChangeComplete', { latitude: -18, longitude: 178, latitudeDelta: 6.6, longitudeDelta: 5 });
  expect(screen.queryByRole('button', { name: 'Pin 2: Apia' })).not.toBeOnTheScreen();
  await press('Zoom in');
  expect(animateToRegion.mock.calls).toMatchObject([[{ ...near(-18, 178), longitudeDelta: expect.closeTo(2) }, 250]]);
});

test('the drawn map zooms by pinch', async () => {
  jest.replaceProperty(mapSupport, 'usesSystemMap', false);
  await showPacificRoute();
  const pinch = [1, 1, 10].map((scale) => ({ scale, focalX: 180, focalY: 250 }));
  act(() => fireGestureHandler(getByGestureTestId('map-pinch'), pinch));
  expect(await screen.findByLabelText('Scale: 50 km')).toBeTruthy();
});

test('a save does not wait for a position that never comes', async () => {
  const afterSave = [];
  location.getCurrentPositionAsync.mockImplementation(() => new Promise((_, fail) => afterSave.push(fail)));
  await startTrip('granted');
  await addExpense({ item: 'Lunch', amount: '15' });
  await openMapTab();
  await screen.findByText('1 expense without location');
  expect(afterSave).toHaveLength(1);
  afterSave[0](new Error('Current location is unavailable.'));
});

describe('a fix that comes while the place is being set', () => {
  /** Opens the place of a new expense whose fix is still awaited, and gives the way to deliver it. */
  async function openPlaceBeforeFix() {
    await startTrip('granted');
    let deliver;
    location.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (deliver = resolve)));
    await addExpense({ item: 'Lunch', amount: '10' });
    await press('Edit');
    await press(/^Location,/);
    return async () => {
      await act(async () => deliver({ coords: { latitude: 38.71, longitude: -9.14 }, timestamp: Date.now() }));
      await screen.findByLabelText('Location, 38.71, -9.14', { includeHiddenElements: true });
    };
  }

  test('is shown, and is not erased by naming the place', async () => {
    const deliverFix = await openPlaceBeforeFix();
    await fill('Place name', 'Alfama');
    await deliverFix();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('38.71, -9.14');
    await press('Done');
    await screen.findByRole('button', { name: 'Location, Alfama' });
    expect(screen.queryByText(/It has no pin/)).not.toBeOnTheScreen();
  });

  test('does not replace a pin typed after “Use my position”', async () => {
    const deliverFix = await openPlaceBeforeFix();
    await press('Use my position');
    await fill('Coordinates', '41.15, -8.61');
    await deliverFix();
    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('41.15, -8.61');
  });
});

test('the banner asks once, after the first expense, which then gets its pin', async () => {
  await startTrip('undetermined');
  await addExpense({ item: 'Lunch', amount: '15' });
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  location.requestForegroundPermissionsAsync.mockImplementation(async () => setPermission('granted'));
  standAt(38.71234567, -9.14);
  await press('Allow location');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Allow location' })).not.toBeOnTheScreen());
  await press(/Lunch/);
  await screen.findByRole('button', { name: 'Location, 38.712346, -9.14' });
});

test("denied, the map's notice leads to the phone's settings, and a pin can be set by hand", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await startTrip('denied');
  await addExpense({ item: 'Lunch', amount: '15' });
  await press(/Lunch/);
  await press('Location, None');
  await measureMap();
  await fill('Place name', 'Tasca');
  if (isIos) {
    const coordinate = { latitude: 38.71, longitude: -9.14 };
    fireEvent(screen.getByTestId('system-map'), 'press', { nativeEvent: { coordinate, position: { x: 1, y: 1 } } });
  } else {
    await screen.findByLabelText(/^Scale/);
    act(() => fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, x: 167.3, y: 216.6 }]));
  }
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(/^38\.7\d*, -9\.1/);
  await press('Done');
  await save();

  await openMapTab();
  await screen.findByText(/Location permission is off/);
  await measureMap();
  await screen.findByRole('button', { name: 'Pin 1: Lunch' });
  await press('Turn on location');
  expect(openSettings).toHaveBeenCalled();
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});
