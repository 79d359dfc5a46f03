import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTrip, press } from './ledger';
import { renderApp } from './renderApp';

test('the keyboard stays for the next sentence, which is taken while the last is being saved', async () => {
  await renderApp();
  await createTrip();
  if (!screen.queryByLabelText('Type a sentence')) await press('Use the keyboard');
  const field = await screen.findByLabelText('Type a sentence');
  expect(field.props.submitBehavior).toBe('submit');
  // With no pause between them, the first cannot have been stored.
  for (const sentence of ['lunch 15 euros card', 'taxi 12 euros cash']) {
    fireEvent.changeText(field, sentence);
    fireEvent(field, 'submitEditing');
  }
  await act(async () => {});
  expect(await screen.findByText('Taxi')).toBeOnTheScreen();
  expect(await screen.findByText('Lunch')).toBeOnTheScreen();
});
