import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createTrip, fill, press, save } from './ledger';
import { renderApp } from './renderApp';

const choose = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

async function tripWithPeople(names) {
  await renderApp();
  await createTrip();
  await choose('tab', 'People');
  await press('Add person');
  await fill('Name', names);
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  await screen.findByText(/^Added/);
}

async function spend(amount, payer) {
  await choose('tab', 'Expenses');
  await press('Add expense');
  await fill('Item', 'Dinner');
  await fill('Amount', amount);
  await press('Everyone');
  await press(/^Paid by,/);
  await press(payer);
  await save();
  await choose('tab', 'People');
}

test("the keyboard's return key adds a pasted list, and leaves the field ready", async () => {
  await tripWithPeople('Ana\nBen; Zoë');
  expect(await screen.findAllByRole('button', { name: /^Edit (Ana|Ben|Zoë)$/ })).toHaveLength(3);
  // With any other behaviour, a many-line field would take a line break or close the keyboard.
  expect(screen.getByLabelText('Name').props).toMatchObject({ value: '', multiline: true, submitBehavior: 'submit' });
});

test('a statement and the plan go to the share sheet, and a paid line settles the balance', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await tripWithPeople('Ana, Ben');
  await spend('30', 'Ana');
  await press(/Owes €15\.00/);
  await screen.findByRole('button', { name: /^Dinner/ });
  await press('Share this statement');
  expect(share).toHaveBeenLastCalledWith({ message: expect.stringMatching(/statement for Ben[^]*Owes €15\.00/) });

  await press('Back');
  await press(/Settle up/);
  await press(/^Mark as paid: Ben pays Ana/);
  await screen.findByText('All settled');
  await press('Share the plan');
  expect(share).toHaveBeenLastCalledWith({ message: expect.stringMatching(/Ben pays Ana €15\.00 \(paid\)/) });
});

test('everyone pays into the fund in one form, and Undo takes it all back', async () => {
  await tripWithPeople('Ana, Ben');
  await press(/Money handed over/);
  await press('Record money');
  await fill('Amount', '300');
  await choose('checkbox', 'Everyone');
  await save();
  expect(await screen.findAllByText(/to the team fund$/)).toHaveLength(2);
  await screen.findByText('Left in the team fund');
  await press('Undo');
  await screen.findByText('Nothing handed over yet');
});

test('removing a person says whose share rises, then closes both sheets', async () => {
  await tripWithPeople('Ana, Ben');
  await spend('30', 'Ana');
  await press('Edit Ben');
  await press('Remove');
  await screen.findByText(/^Ana rises to €30\.00/);
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove' })[0]);
  await waitFor(() => expect(screen.queryByText('Edit person')).not.toBeOnTheScreen());
  expect(screen.queryByRole('button', { name: 'Edit Ben' })).not.toBeOnTheScreen();
});
