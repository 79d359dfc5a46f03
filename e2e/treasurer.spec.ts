import { expect, isRateRequest, test } from './support/app';
import {
  button,
  chooseCurrency,
  chooseOption,
  createTrip,
  expenseRow,
  field,
  fillExpense,
  openTab,
  saveExpense,
} from './support/ledger';
import { addPeople, editPerson, openHandovers, openPlan, personRow, recordMoney } from './support/people';
import { makeBook, recordPrinting, TWELVE } from './support/sharing';
import { openCash } from './support/cash';
import { installSpeech, say } from './support/speech';

const LATE = ['Kofi', 'Lena'];
const EARLY = TWELVE.filter((name) => !LATE.includes(name));
const GRANT = 1000;
const contributionOf = (name) => (LATE.includes(name) ? 180 : 300);

// Cash is bought at 7.5 quetzales to the dollar, and the day's rate for a card is 8.
const FLIGHTS = { dollars: 2400, sharers: TWELVE, payer: 'Ben' };
const SPOKEN = [
  { day: 1, said: 'bus 1500 quetzales cash', item: 'Bus', dollars: 1500 / 7.5, sharers: EARLY },
  { day: 2, said: 'cement 4510 quetzales cash', item: 'Cement', dollars: 601.33, sharers: EARLY },
  {
    day: 3,
    said: 'dinner 820 quetzales cash except Felix',
    item: 'Dinner',
    dollars: 109.33,
    sharers: EARLY.filter((name) => name !== 'Felix'),
  },
  { day: 4, said: 'lunch 905 quetzales cash for everyone', item: 'Lunch', dollars: 120.67, sharers: TWELVE },
  {
    day: 6,
    said: 'medicine 200 quetzales card for Grace paid by Ana',
    item: 'Medicine',
    dollars: 200 / 8,
    sharers: ['Grace'],
    payer: 'Ana',
  },
  { day: 8, said: 'hotel 12000 quetzales cash from the fund', item: 'Hotel', dollars: 12000 / 7.5, sharers: TWELVE },
  { day: 10, said: 'taxi 100 dollars cash', item: 'Taxi', dollars: 100, sharers: TWELVE },
];

// The expected figures, in plain floating point and with none of the app's code.
const EXPENSES = [FLIGHTS, ...SPOKEN];
const FROM_FUND = EXPENSES.filter(({ payer }) => !payer);
const sum = (figures) => figures.reduce((total, figure) => total + figure, 0);
const cost = (expenses) => sum(expenses.map(({ dollars }) => dollars));
const shareOf = (name, expenses = EXPENSES) =>
  sum(expenses.filter(({ sharers }) => sharers.includes(name)).map(({ dollars, sharers }) => dollars / sharers.length));
const balanceOf = (name) =>
  contributionOf(name) +
  cost(EXPENSES.filter(({ payer }) => payer === name)) +
  (GRANT * shareOf(name, FROM_FUND)) / cost(FROM_FUND) -
  shareOf(name);
const FUND_IN = GRANT + sum(TWELVE.map(contributionOf));

const figure = (text) => Number(text.replace('−', '-').replace(/[^\d.-]/g, ''));
const printed = (dollars) => dollars.toLocaleString('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });
const expectWithinACent = (text, exact) => expect(Math.abs(figure(text) - exact)).toBeLessThan(0.01);

async function setUpTeam(page) {
  await addPeople(page, TWELVE);
  for (const name of LATE) await editPerson(page, name, { first: '2026-06-04' });
  await button(page, 'Trip options').click();
  await page.getByRole('checkbox', { name: 'Share new expenses with everyone' }).click();
  await button(page, /^Usual payer/).click();
  await button(page, /^Team fund/).click();
  await expect(button(page, /^Usual payer/)).toContainText('Team fund');
  await button(page, 'Close').click();
  await openTab(page, 'Expenses');
  await openCash(page);
  await button(page, 'Record an exchange').click();
  await field(page, 'I gave').fill('3000');
  await chooseCurrency(page, 'To currency', 'GTQ');
  await field(page, 'I got').fill('22,500');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
}

async function fillFund(page) {
  await openTab(page, 'People');
  await openHandovers(page);
  for (const from of [EARLY, LATE]) {
    await recordMoney(page, { kind: 'Into the fund', amount: String(contributionOf(from[0])), from });
  }
  await recordMoney(page, { kind: 'Gift to the fund', amount: String(GRANT) });
  await button(page, 'Back').click();
}

test.use({ timezoneId: 'America/Guatemala' });

test('twelve people, ten days and a fund with a grant, from an empty app to the book', async ({ page }) => {
  test.slow();
  await installSpeech(page);
  await recordPrinting(page);
  await page.route(isRateRequest, (route) => {
    const date = new URL(route.request().url()).searchParams.get('date');
    return route.fulfill({ json: [{ date, base: 'USD', quote: 'GTQ', rate: 8 }] });
  });
  await page.clock.setSystemTime('2026-05-28T18:00:00Z');
  await createTrip(page, { name: 'Guatemala 2026', home: 'USD', start: '2026-06-01', end: '2026-06-10' });
  await setUpTeam(page);
  await fillFund(page);

  await openTab(page, 'Expenses');
  await fillExpense(page, { item: 'Flights', amount: '2400', currency: 'USD', category: 'Transport', payment: 'Card' });
  await chooseOption(page, 'Paid by', 'Ben');
  await saveExpense(page);
  for (const { day, said, item } of SPOKEN) {
    await page.clock.setSystemTime(Date.UTC(2026, 5, day, 18));
    await say(page, said);
    await expect(expenseRow(page, item)).toContainText('$');
  }

  await openTab(page, 'People');
  await expect(personRow(page, 'Ben')).toContainText('Paid $2,400.00 + Handed over $300.00');
  await expect(button(page, 'Make the book')).toBeInViewport();
  await openPlan(page);
  await button(page, /^Mark as paid: .*Kofi/).click();
  await expect(button(page, /^Mark as unpaid: .*Kofi/)).toBeVisible();
  await button(page, 'Back').click();

  const { section, rows } = await makeBook(page);
  const expenses = (await rows('Expenses')).filter(([number]) => number);
  expect(expenses.map((row) => [row[0], row[2], row.at(-1)])).toEqual(
    EXPENSES.map(({ dollars, payer }, index) => [String(index + 1), payer ?? 'Team fund', printed(dollars)]),
  );
  expect(expenses[3].slice(3, 6)).toEqual([
    'All but Felix, Kofi, Lena',
    '820.00 GTQ',
    '1 USD = 7.5 GTQ cash exchanges',
  ]);
  expect(expenses[5][5]).toBe('1 USD = 8 GTQ 6 Jun 2026');
  await expect(section('Summary')).toContainText(`$${printed(cost(EXPENSES))}`);
  await expect(section('Summary')).not.toContainText('Still open');

  const people = await rows('Each person');
  const plan = await rows('Settling up');
  for (const [index, name] of TWELVE.entries()) {
    const share = people[index][1];
    expectWithinACent(share, shareOf(name));
    await expect(personRow(page, name)).toContainText(`$${share}`);
    const [from, to, amount, status] = plan.find((line) => line.includes(name));
    expect([from, to]).toEqual(balanceOf(name) < 0 ? [name, 'Team fund'] : ['Team fund', name]);
    expectWithinACent(amount, Math.abs(balanceOf(name)));
    expect(status).toBe(name === 'Kofi' ? 'Paid 10 Jun 2026' : 'To pay');
    expectWithinACent(people[index].at(-1), name === 'Kofi' ? 0 : balanceOf(name));
  }
  expect(printed(sum(TWELVE.map((_, index) => figure(people[index][1]))))).toBe(printed(cost(EXPENSES)));

  // Once every line of the plan is paid, the fund is empty.
  const paidOut = plan.map(([from, , amount]) => figure(amount) * (from === 'Team fund' ? 1 : -1));
  expect(printed(sum(paidOut))).toBe(printed(FUND_IN - cost(FROM_FUND)));
  const fund = await rows('Summary');
  expect(fund).toContainEqual(['Gifts from outside', printed(GRANT)]);
  expect(fund).toContainEqual(['Expenses paid', printed(cost(FROM_FUND))]);
  expect((await rows('Cash journal, GTQ')).pop().slice(-3)).toEqual(['22,500.00', '19,735.00', '2,765.00']);
});
