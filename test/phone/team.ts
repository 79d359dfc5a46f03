import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { fill, press } from './ledger';

export const openTab = async (name: string) => userEvent.press(await screen.findByRole('tab', { name }));

/** Ends on the People tab. */
export async function addPeople(names: string) {
  await openTab('People');
  await press('Add person');
  await fill('Name', names);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await screen.findByText(/^Added/);
}
