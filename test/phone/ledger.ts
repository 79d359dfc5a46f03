import { screen, userEvent, waitFor } from '@testing-library/react-native';

export const press = async (name: string | RegExp) => userEvent.press(await screen.findByRole('button', { name }));

export const fill = async (label: string, text: string) => userEvent.paste(await screen.findByLabelText(label), text);

/** Saves the open form, and waits for it to close. */
export async function save() {
  await press('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen());
}

export async function openTrip(name = 'Lisbon 2025') {
  await press(new RegExp(name));
  await screen.findByRole('tab', { name: 'Expenses' });
}

/** From the trip picker to a new trip's Expenses tab. */
export async function createTrip({ name = 'Lisbon 2025', home = 'EUR' } = {}) {
  await press(/^(Create your first trip|New trip)$/);
  await fill('Trip name', name);
  await press(/^Home currency,/);
  await fill('Search currencies', home);
  await press(new RegExp(`^${home} `));
  await save();
  await openTrip(name);
}

export async function addExpense({ item, amount }: { item: string; amount: string }) {
  await press('Add expense');
  await fill('Item', item);
  await fill('Amount', amount);
  await save();
}

/** Sets a date field to the 15th of the month before the one that its calendar opens on. */
export async function moveBackAMonth(label: string) {
  await press(new RegExp(`^${label},`));
  await press('Previous month');
  await press(/^15 \w+ \d{4}$/);
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Previous month' })).not.toBeOnTheScreen());
}
