import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { Layer } from '@/components/Shared/Layer';
import { Sheet } from '@/components/Shared/Sheet';
import { DISMISSAL_MS, SHEET_EXIT_MS, useSheet } from '@/lib/hooks/shared/useSheet';

const isIos = Platform.OS === 'ios';
const Stack = createNativeStackNavigator();
const controls = {};
const onDismiss = jest.fn();

function Sheets() {
  const [first, second, inner] = [useSheet(), useSheet(), useSheet()];
  Object.assign(controls, { first, second, inner });
  return (
    <>
      <Sheet control={first} title="First" onDismiss={onDismiss}>
        <Sheet control={inner} title="Inner" />
      </Sheet>
      <Sheet control={second} title="Second" />
    </>
  );
}

const modals = () => screen.UNSAFE_queryAllByType(Modal);
const shown = () => modals().map(({ props }) => props['aria-label']);
const open = (name) => act(() => controls[name].open());
const close = (name) => act(() => controls[name].close());
const wait = (milliseconds) => act(() => jest.advanceTimersByTime(milliseconds));

beforeEach(() => {
  render(
    <Layer>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Sheets" component={Sheets} />
        </Stack.Navigator>
      </NavigationContainer>
    </Layer>,
  );
});

test('on iOS, a sheet that opens beside another waits until that one has gone', () => {
  open('first');
  open('second');
  expect(shown()).toEqual(isIos ? ['First'] : ['First', 'Second']);
  close('first');
  wait(SHEET_EXIT_MS);
  expect(shown()).toEqual(isIos ? [] : ['Second']);
  wait(DISMISSAL_MS);
  expect(shown()).toEqual(['Second']);
});

test('on iOS, the sheet over a closing sheet goes first', () => {
  open('first');
  open('inner');
  expect(shown()).toEqual(['First', 'Inner']);
  close('first');
  expect(shown()).toEqual(isIos ? ['First'] : ['First', 'Inner']);
  wait(SHEET_EXIT_MS);
  expect(shown()).toEqual([]);
});

test('a sheet closed twice and opened again stays open', () => {
  open('first');
  close('first');
  close('first');
  open('first');
  wait(1000);
  expect(shown()).toEqual(['First']);
});

test('the back button dismisses an open sheet, but not one that is closing', () => {
  open('first');
  modals()[0].props.onRequestClose();
  close('first');
  modals()[0].props.onRequestClose();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
