import type { Page } from '@playwright/test';
import { fillWithdrawal, openCash } from './cash';
import { logTwoDays, startTenDays } from './days';
import { addTrip, button, expenseRow, field, openTab, openTrip } from './ledger';
import { chooseDues, openFund, openHandovers, openPlan, personRow } from './people';
import { addPhotos, openPlace, thumbnails } from './photos';
import { holdAndSpeak, say } from './speech';

/** Called at each screen and sheet, with its name. */
type Stop = (name: string) => Promise<void>;

/** The steps of a tour: `visit` opens something, stops there, and leaves by the buttons named. */
function guide(page: Page, stop: Stop) {
  const press = async (...names: (string | RegExp)[]) => {
    for (const name of names) await button(page, name).first().click();
  };
  const visit = async (name: string, open: string | RegExp | (() => Promise<unknown>), ...leave: string[]) => {
    await (typeof open === 'function' ? open() : press(open));
    await stop(name);
    await press(...leave);
  };
  return { press, visit };
}

async function openSample(page: Page) {
  await button(page, 'Look around a sample').click();
  await openTrip(page, 'Sample:');
}

/** Between them, these pass through the app's screens and sheets from a fresh install. */
export const TOURS: Record<string, (page: Page, stop: Stop) => Promise<void>> = {
  async 'an empty app'(page, stop) {
    const { press, visit } = guide(page, stop);
    await visit('no trips', () => button(page, 'Create your first trip').waitFor());
    await visit('range picker', /^Calendar/, 'Close');
    await visit('trip form with an error', () => press('Create your first trip', 'Save'));
    await visit('currencies', /^Home currency/, 'Close', 'Close');
    await addTrip(page, { name: 'Lisbon, Porto and the long way round the Douro valley' });
    await visit('trip menu', 'Edit or delete');
    await visit('delete trip', 'Delete trip', 'Cancel');
    await visit('no expenses', () => openTrip(page, 'Lisbon'));
    await visit('expense form with errors', () => press('Add expense', 'Save'), 'Back');
    for (const tab of ['Map', 'Budget', 'People']) await visit(`empty ${tab}`, () => openTab(page, tab));
    await visit('no cash', () => openTab(page, 'Expenses').then(() => openCash(page)));
    await visit('exchange form', 'Record an exchange', 'Close', 'Back');
    await visit('settings', 'Settings');
    await visit('categories', 'Categories');
    await visit('category form', 'Food');
    await visit('delete category', 'Delete', 'Cancel', 'Close', 'Back');
    await visit('payment methods', 'Payment methods');
    await visit('payment method form', /^Card/);
  },

  async logging(page, stop) {
    const { press, visit } = guide(page, stop);
    await openSample(page);
    await visit('ledger', () => expenseRow(page, 'Team dinner').waitFor());
    await visit('holding', () => holdAndSpeak(page, 'flights home 1,234,567 pounds 89 card for everyone'));
    await visit('a question', () => page.mouse.up().then(() => button(page, 'Save').waitFor()));
    await visit('saved card', () => press('Save').then(() => button(page, 'Dismiss').waitFor()), 'Dismiss');
    await visit(
      'every question',
      () => say(page, 'thingamajig one twenty pesos paid by Zed').then(() => button(page, 'Save').waitFor()),
      'Close',
    );
    await visit('waiting entry', () => Promise.resolve());
    await visit('own rate', 'Use own rate', 'Close');
    await visit('selecting', () => press('Select', 'Select all'));
    await visit('bulk category', 'Set category', 'Close');
    await visit('bulk delete', 'Delete', 'Cancel');
    await visit('bulk sharers', 'Set sharers', 'Close', 'Stop selecting');
    await expenseRow(page, 'Flights home').click();
    await visit('expense', () => addPhotos(page, 2));
    await visit('photo menu', 'Add photo', 'Close');
    await visit('photo viewer', () => thumbnails(page).first().click(), 'Back');
    await visit('place', () => openPlace(page), 'Close');
    await field(page, 'Note').fill('Changed');
    await visit('sharing fields', () => Promise.resolve());
    await visit('leave', 'Back', 'Keep editing');
    await visit('delete expense', 'Delete expense');
  },

  async refunds(page, stop) {
    const { press, visit } = guide(page, stop);
    await openSample(page);
    await expenseRow(page, 'Team dinner').click();
    await visit('new refund', 'Record a refund');
    await field(page, 'Amount').fill('99999');
    await visit('more than was paid', 'Save', 'Keep editing', /^Refund all/, 'Save');
    await visit('refunded expense', () => button(page, /^Refunded \d/).scrollIntoViewIfNeeded());
    await visit('refund', /^Refunded \d/, 'Back', 'Back');
    await visit('ledger with a refund', () => page.getByText('Refund', { exact: true }).scrollIntoViewIfNeeded());
    await visit('spoken refund', () =>
      say(page, 'refund 900 dollars for the taxi to the guesthouse').then(() => button(page, 'Save').waitFor()),
    );
    await visit('spoken refund, queried', () =>
      press(/^Guesthouse.* on /, 'Save').then(() => button(page, 'Save anyway').waitFor()),
    );
  },

  async talk(page, stop) {
    const { visit } = guide(page, stop);
    const after = (sentence: string, leave: string) =>
      visit(sentence, () => say(page, sentence).then(() => button(page, leave).waitFor()), leave);
    await openSample(page);
    await after('taxi 12 dollars cash and lunch 15 dollars card', 'Discard');
    await after('dinner 30 dollars card last week', 'Discard');
    await after('I changed 300 dollars', 'Discard');
    await after('she gave me back 20 dollars', 'Discard');
    await after('change the food one to 16', 'Discard');
    await after('delete the food', 'Cancel');
    await after('who owes what', 'Dismiss');
    await after('remind me to pay the hotel 200', 'Dismiss');
    await button(page, 'Trip options').click();
    await visit('what can I say', 'What can I say?');
  },

  async cash(page, stop) {
    const { press, visit } = guide(page, stop);
    await openSample(page);
    await visit('cash', () => openCash(page));
    await visit('withdrawal form', () => fillWithdrawal(page, '2000', 'GTQ', '31'), 'Save');
    await visit('a withdrawal', () => button(page, /withdrawn/).scrollIntoViewIfNeeded());
    await press('Count my cash');
    await visit('a shortfall', () => field(page, 'Counted, in GTQ').fill('3000'), 'Leave it');
    await press(/withdrawn/);
    await visit(
      'the statement’s figure',
      () => field(page, 'Cost on the statement, in USD').fill('260'),
      'Save',
      'Back',
    );
    await openTab(page, 'People');
    await visit('a plan that needs cash changed', () => openPlan(page));
    await visit('changing back', 'Change it back');
  },

  async dues(page, stop) {
    const { visit } = guide(page, stop);
    await openSample(page);
    await openTab(page, 'People');
    await visit('the fund', () => openFund(page));
    await chooseDues(page, '600');
    await visit('fund form', () => field(page, 'Sent by').fill('First Presbyterian Church of Santa Barbara'), 'Save');
    await visit('the fund with dues unpaid', () => page.getByText('Dues still to pay').waitFor(), 'Back');
    await visit('people by dues', () => personRow(page, 'Ben').scrollIntoViewIfNeeded());
    await visit('their dues', 'Edit Ben', 'Close');
    await visit('remarks', /^Remarks/, 'Close');
    await visit('plan by dues', () => openPlan(page), 'Back');
    await openTab(page, 'Expenses');
    await expenseRow(page, 'Team dinner').click();
    await visit('personal expense', () => page.getByRole('checkbox', { name: 'Personal expense' }).click());
  },

  async days(page, stop) {
    const { press, visit } = guide(page, stop);
    await startTenDays(page);
    await visit('offer of an end date', () => openTab(page, 'Budget'));
    await visit('last day', 'Set an end date', '10 Jun 2026');
    await visit('total budget', /^Total budget/, 'Close');
    await openTab(page, 'Expenses');
    await logTwoDays(page);
    await expenseRow(page, 'Hotel').click();
    await visit('a sum being typed', () => field(page, 'Amount').fill('1200+300'));
    await visit('spreading', () => field(page, 'Nights or days').scrollIntoViewIfNeeded());
    await visit('countries', /^Country,/, 'Afghanistan', 'Save');
    await openTab(page, 'Budget');
    await visit('a bar a day', () => button(page, /^Afghanistan/).scrollIntoViewIfNeeded());
    await visit('days as a list', 'Show the days as a list');
    await visit('one day’s expenses', /^Today/);
    await visit('the days of trips', () => press('Back', /^Calendar/));
  },

  async 'a team'(page, stop) {
    const { press, visit } = guide(page, stop);
    await openSample(page);
    await visit('map', () => openTab(page, 'Map').then(() => button(page, 'Zoom in').waitFor()));
    await visit('budget', () => openTab(page, 'Budget'));
    await visit('budget form', /^Food/, 'Close');
    await visit('people', () => openTab(page, 'People'));
    await visit('person form', 'Edit Ben', 'Close');
    await visit('statement', () => personRow(page, 'Ana').click(), 'Back');
    await visit('money handed over', () => openHandovers(page));
    await visit('record money', 'Record money', 'Close', 'Back');
    await visit('plan', () => openPlan(page), 'Back');
    await visit('trip options', 'Trip options', 'Close');
    await visit('trips', () => press('Back'));
    await visit('search', 'Search');
    await visit('nothing found', () => field(page, 'Search expenses').fill('zzz'));
    await visit('found', () => field(page, 'Search expenses').fill('an'), 'Back');
    await visit('holding on the picker', () => holdAndSpeak(page, 'lunch 15 dollars card'));
  },
};
