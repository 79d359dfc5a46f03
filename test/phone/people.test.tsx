import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { createTrip, fill, moveBackAMonth, press, save } from './ledger';
import { renderApp } from './renderApp';
import { addPeople } from './team';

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
  await press('Undo');
  await screen.findByText('Nothing handed over yet');
});

test('removing a person says whose share rises, closes both sheets, and can be undone', async () => {
  await tripWithPeople('Ana, Ben');
  await spend('30', 'Ana');
  await press('Edit Ben');
  await press('Remove');
  await screen.findByText(/^Ana rises to €30\.00/);
  await screen.findByText('Gets back €15.00 → Settled');
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove' })[0]);
  await waitFor(() => expect(screen.queryByText('Edit person')).not.toBeOnTheScreen());
  expect(screen.queryByRole('button', { name: 'Edit Ben' })).not.toBeOnTheScreen();
  await press('Undo');
  await screen.findByText('Owes €15.00');
});

test('a comma is shown as it will be read, and can be read the other way', async () => {
  await tripWithPeople('Smith, John\nTom Lee, Jr.');
  await fill('Name', 'Park, Mina');
  await screen.findByText('Adds 2 people: Park · Mina');
  await press('Keep commas in names');
  await press('Add to the trip');
  await screen.findByText('Added Park, Mina. Who else?');
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Edit / })).toHaveLength(3));
});

test('"everyone" follows the date of a saved expense, and the form says so', async () => {
  await renderApp();
  await createTrip();
  await press('Trip options');
  await press(/Name, dates and currency/);
  await moveBackAMonth('Start');
  await save();
  await addPeople('Ana, Ben, Cy');
  await press('Edit Cy');
  await press(/^First day,/);
  await press(/^20 \w+ \d{4}$/);
  await save();
  await spend('30', 'Ana');
  await screen.findByText('Gets back €20.00');

  await choose('tab', 'Expenses');
  await press(/^Dinner/);
  await moveBackAMonth('Date');
  await screen.findByText(/: Cy comes off\.$/);
  await press('Keep the same people');
  await screen.findByText(/^Cy shares this but is not on the trip on 15/);
  await press('Back');
  await press('Discard');
  await press(/^Dinner/);
  await moveBackAMonth('Date');
  await save();
  await choose('tab', 'People');
  await screen.findByText('Gets back €15.00');
});
