import { readFileSync } from 'node:fs';
import { expect } from './support/app';
import { cashTile, openCash, saveSheet } from './support/cash';
import { addTrip, button, chooseCurrency, chooseDay, expenseRow, field, openTab, openTrip } from './support/ledger';
import { addPeople, chooseDues, editPerson, openFund, openPlan, personRow, recordMoney } from './support/people';
import { chooseFiles } from './support/photos';
import { picture } from './support/pictures';
import { routeRates, test } from './support/rates';
import { makeBook, recordPrinting, TWELVE } from './support/sharing';
import { holdAndSpeak, installSpeech, say } from './support/speech';

async function sayAndSee(page, sentence, text) {
  await say(page, sentence);
  await expect(page.getByTestId(/^(saved|reply)-card$/)).toContainText(text);
}

async function log(page, sentence, item, converted) {
  await say(page, sentence);
  await expect(expenseRow(page, item)).toContainText(converted);
}

async function press(page, ...names) {
  for (const name of names) await button(page, name).click();
}

test('the travellers’ guide: three countries on a budget', async ({ page, context, rateServer: _ }) => {
  const device = await context.newCDPSession(page);
  async function arrive(timezoneId, instant) {
    await device.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.clock.setSystemTime(instant);
    await page.goto('/');
  }
  await arrive('Asia/Tokyo', '2026-06-01T10:00:00Z');
  await press(page, 'Create your first trip');
  await field(page, 'Trip name').fill('East Asia');
  await chooseDay(page, 'End', '2026-06-10');
  await chooseCurrency(page, 'Home currency', 'USD');
  await field(page, 'Total budget').fill('3000');
  await press(page, 'Save');
  await openTrip(page, 'East Asia');
  await sayAndSee(page, 'flights 600 dollars card on May 3rd', '$600.00 · Flights');
  await sayAndSee(page, 'hotel 47,424 yen card for three nights', 'Over 3 days');
  await sayAndSee(page, 'took out 30,000 yen, fee 220', '¥30,000 withdrawn');
  await log(page, 'jacket 7,904 yen card', 'Jacket', '$50.00');
  await sayAndSee(page, 'ramen 980 yen cash', '¥980');
  await say(page, 'metro 420 yen');
  await picture(page, 'question');
  await press(page, 'Cash', 'Save');
  await sayAndSee(page, 'change the ramen to 1,080 yen', '¥980 → ¥1,080');
  await picture(page, 'correction');
  await holdAndSpeak(page, 'temple tickets 1,500 yen cash');
  await picture(page, 'holding');
  await page.mouse.up();
  await expect(cashTile(page)).toContainText('¥27,000');
  await sayAndSee(page, 'returned the jacket, 7,904 yen back on the card', '−¥7,904 · Jacket');

  await arrive('Asia/Seoul', '2026-06-04T10:00:00Z');
  await openTrip(page, 'East Asia');
  await sayAndSee(page, 'changed 100 dollars for 130,000 won', '₩130,000');
  await log(page, 'barbecue 39,000 won card', 'Barbecue', '$29.12');
  await sayAndSee(page, 'actually that was cash', 'Card → Cash');
  await expect(expenseRow(page, 'Barbecue')).toContainText('$30.00');

  await arrive('Asia/Ho_Chi_Minh', '2026-06-06T10:00:00Z');
  await log(page, 'cooking class 1,033,080 dong card', 'Cooking class', '$40.00');
  // Spent before today: 600 + 300 + 1.39 + 6.83 + 2.66 + 9.49 + 30 = 950.37. (3,000 − 950.37) ÷ 5 days = 409.93.
  await sayAndSee(page, 'how much can I spend today', '$369.93');
  await openCash(page);
  await picture(page, 'cash');
  await press(page, 'Back');
  await openTab(page, 'Budget');
  await picture(page, 'budget');
  await button(page, /^Vietnam/).scrollIntoViewIfNeeded();
  await picture(page, 'days');
  await expect(button(page, /^Japan/)).toContainText('$320.37');
  await expect(button(page, /^South Korea/)).toContainText('$30.00');
});

async function send(from, to, opener) {
  await press(from, 'Trip options', 'Share this trip');
  const [download] = await Promise.all([from.waitForEvent('download'), press(from, 'Send the file')]);
  const buffer = readFileSync(await download.path());
  await chooseFiles(to, opener, [{ name: 'trip.zip', mimeType: 'application/zip', buffer }]);
}

test('the treasurers’ guide: twelve people, dues, a gift, a second phone and the book', async ({
  page,
  browser,
  rateServer,
}) => {
  await recordPrinting(page);
  await page.goto('/');
  await addTrip(page, { name: 'Guatemala', home: 'USD' });
  await openTrip(page, 'Guatemala');
  await addPeople(page, TWELVE);
  await editPerson(page, 'Grace', { isMe: true });
  await press(page, 'Trip options');
  await press(page, /^Usual payer/, /^Team fund/);
  await chooseDues(page, '600');
  await field(page, 'Sent by').fill('Hope Church');
  await press(page, 'Save');
  await page.getByRole('checkbox', { name: 'Share new expenses with everyone' }).click();
  await press(page, 'Close');
  await openTab(page, 'Budget');
  for (const [category, amount] of Object.entries({ Food: '900', Lodging: '2400', Transport: '500' })) {
    await press(page, new RegExp(`^${category}`));
    await page.getByRole('textbox').fill(amount);
    await saveSheet(page);
  }
  await openTab(page, 'People');
  await openFund(page);
  await recordMoney(page, { kind: 'Into the fund', amount: '600', from: TWELVE.slice(0, 10) });
  await picture(page, 'dues');
  await press(page, 'Back');
  await openTab(page, 'Expenses');
  await sayAndSee(page, 'Kofi paid his dues, 600 dollars', '$600.00');
  await sayAndSee(page, 'the church gave us 1,500 quetzales', '1,500.00');
  await sayAndSee(page, 'changed 2,000 dollars for 15,000 quetzales from the fund', '15,000.00');
  await sayAndSee(page, 'guesthouse 2,520 dollars card', '$2,520.00');
  await log(page, 'bus 750 quetzales cash, Ben paid', 'Bus', '$100.00');
  await log(page, 'hammock 225 quetzales cash for Ana, personal', 'Hammock', '$30.00');
  await log(page, 'groceries 6,000 quetzales cash', 'Groceries', '$800.00');
  await log(page, 'cement 3,000 quetzales cash', 'Cement', '$400.00');
  await picture(page, 'team');
  // 15,000 + 1,500 − 225 − 6,000 − 3,000
  await expect(cashTile(page)).toContainText('7,275.00');

  const context = await browser.newContext();
  await installSpeech(context);
  await routeRates(context, rateServer);
  const chloe = await context.newPage();
  await chloe.goto('/');
  await send(page, chloe, 'Open a shared trip');
  await press(chloe, 'Chloe', 'Done');
  await openTrip(chloe, 'Guatemala');
  await log(chloe, 'water 75 quetzales cash with my own money', 'Water', '$10.00');
  await press(page, 'Trip options', 'Share this trip');
  await send(chloe, page, 'Open their file');
  await press(page, 'Done');
  await context.close();

  await openTab(page, 'People');
  for (const [name, balance] of Object.entries({
    Ana: 'Owes $30.00',
    Ben: 'Gets back $100.00',
    Chloe: 'Gets back $10.00',
    Grace: 'Settled',
    Lena: 'Owes $600.00',
  })) {
    await expect(personRow(page, name)).toContainText(balance);
  }
  await picture(page, 'people');
  await openPlan(page);
  await press(page, 'Change it back');
  await field(page, 'I got').fill('970');
  await saveSheet(page);
  await picture(page, 'plan');
  // Dues of 7,200 and a gift worth 200, less 2,520 + 100 + 800 + 400 + 10.
  for (const line of ['Ana', 'Lena', '.* Ben', '.* Chloe', '.* Hope Church \\$3,570\\.00']) {
    await press(page, new RegExp(`^Mark as paid: ${line}`));
  }
  await expect(page.getByRole('heading', { name: 'All settled' })).toBeVisible();
  await press(page, 'Back', /^Remarks/);
  await field(page, 'Treasurer’s remarks').fill('The guesthouse raised its price. The cement was for the school.');
  await saveSheet(page);
  const { book, rows } = await makeBook(page);
  await picture(book, 'book');
  expect(await rows('Summary')).toContainEqual(['Returned to Hope Church', '3,570.00']);
  expect((await rows('Cash journal, GTQ')).pop().slice(-3)).toEqual(['16,500.00', '16,500.00', '0.00']);
});
