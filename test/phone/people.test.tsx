import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { renderApp } from './renderApp';

async function tripWithPeople(names) {
  const user = await renderApp();
  const press = async (name, role = 'button') => user.press(await screen.findByRole(role, { name }));
  const type = async (label, text) => user.paste(await screen.findByLabelText(label), text);
  await press('Create your first trip');
  await type('Trip name', 'Lisbon');
  await press('Save');
  await press(/^Lisbon/);
  await press('People', 'tab');
  await press('Add person');
  await type('Name', names);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await screen.findByText(/^Added/);

  async function spend(amount, payer) {
    await press('Expenses', 'tab');
    await press('Add expense');
    await type('Item', 'Dinner');
    await type('Amount', amount);
    await press('Everyone');
    await press(/^Paid by,/);
    await press(payer);
    await press('Save');
    await press('People', 'tab');
  }
  return { press, type, spend };
}

test("the keyboard's return key adds a pasted list, and leaves the field ready", async () => {
  await tripWithPeople('Ana\nBen; Zoë');
  expect(await screen.findAllByRole('button', { name: /^Edit (Ana|Ben|Zoë)$/ })).toHaveLength(3);
  // With any other behaviour, a many-line field would take a line break or close the keyboard.
  expect(screen.getByLabelText('Name').props).toMatchObject({ value: '', multiline: true, submitBehavior: 'submit' });
});

test('a statement and the plan go to the share sheet, and a paid line settles the balance', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { press, spend } = await tripWithPeople('Ana, Ben');
  await spend('30', 'Ana');
  await press(/^Ben.*Owes/);
  await screen.findByRole('button', { name: /^Dinner/ });
  await press('Share this statement');
  expect(share).toHaveBeenLastCalledWith({ message: expect.stringMatching(/statement for Ben[^]*Owes \D*15\.00/) });

  await press('Back');
  await press(/Settle up/);
  await press(/^Mark as paid: Ben pays Ana/);
  await screen.findByText('All settled');
  await press('Share the plan');
  expect(share).toHaveBeenLastCalledWith({ message: expect.stringMatching(/Ben pays Ana \D*15\.00.*\(paid\)/) });
});

test('everyone pays into the fund in one form, and Undo takes it all back', async () => {
  const { press, type } = await tripWithPeople('Ana, Ben');
  await press(/Money handed over/);
  await press('Record money');
  await type('Amount', '300');
  await press('Everyone', 'checkbox');
  await press('Save');
  expect(await screen.findAllByText(/to the team fund$/)).toHaveLength(2);
  await screen.findByText('Left in the team fund');
  await press('Undo');
  await screen.findByText('Nothing handed over yet');
});

test('removing a person says whose share rises, then closes both sheets', async () => {
  const { press, spend } = await tripWithPeople('Ana, Ben');
  await spend('30', 'Ana');
  await press('Edit Ben');
  await press('Remove');
  await screen.findByText(/^Ana rises to \D*30\.00/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove' })[0]);
  await waitFor(() => expect(screen.queryByText('Edit person')).toBeNull());
  expect(screen.queryByRole('button', { name: 'Edit Ben' })).toBeNull();
});
