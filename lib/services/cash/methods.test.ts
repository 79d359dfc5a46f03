import { describe, expect, test } from 'vitest';
import { namesCash } from '@/lib/domain/cash/methods';
import { describeRate } from '@/lib/domain/rates/describe';
import { createListService } from '@/lib/services/lists/listService';
import { createCashTeam } from '@/test/support/cash';
import { exchangeInput, startRatesTrip } from '@/test/support/rates';

const setCardFee = (lists, foreignFee) => lists.savePaymentMethod({ name: 'Card', aliases: [], foreignFee }, 'card');

describe('a method', () => {
  test('is taken for cash only by a name that can mean nothing else', () => {
    const cash = ['Team cash', 'Petty Cash', 'Ben’s cash', 'Cash (USD)'];
    expect([...cash, 'Cash App', 'CASH APP', 'Apple Cash', 'GCash', 'Cash card', 'Team'].filter(namesCash)).toEqual(
      cash,
    );
  });

  test('named "Team cash" gets the cash rate, and comes off the cash left', async () => {
    const solo = await createCashTeam('');
    await solo.lists.savePaymentMethod({ name: 'Team cash', aliases: [] });
    const { id } = (await solo.repository.read((ledger) => ledger.list('paymentMethods'))).at(-1);
    await solo.change(null, '100 USD', '750 GTQ');
    expect([(await solo.pay(null, '75 GTQ', id)).convertedAmount, await solo.left(null)]).toEqual(['10', ['675 GTQ']]);
  });

  test('converts its expenses again when it is marked as cash, and when the mark is taken off', async () => {
    const app = await startRatesTrip({ home: 'USD' });
    await app.rates.addExchange(app.trip.id, exchangeInput('1000 USD', '7400 GTQ'));
    const { id } = await app.spend({ amount: '370', currency: 'GTQ', paymentMethodId: 'transfer' });
    for (const [isCash, worth] of [
      [true, '50'],
      [false, '48.51'],
    ]) {
      await createListService(app).savePaymentMethod({ name: 'Transfer', aliases: [], isCash }, 'transfer');
      expect((await app.settled(id)).convertedAmount).toBe(worth);
    }
  });
});

describe('a card’s fee of 3%', () => {
  async function setUp() {
    const solo = await createCashTeam('', 'EUR');
    const earlier = await solo.pay(null, '100 USD', 'card');
    await setCardFee(solo.lists, '3');
    const edited = async ({ id }, changes) => solo.expenses.edit(id, changes).then(() => solo.stored(id));
    return { ...solo, earlier, edited, byCard: (money, changes?) => solo.pay(null, money, 'card', changes) };
  }

  test('makes 100 USD at 0.90 into €92.70, and is on the rate’s line', async () => {
    const expense = await (await setUp()).byCard('100 USD');
    expect(expense).toMatchObject({ convertedAmount: '92.7', rate: '0.927' });
    expect(describeRate(expense, 'USD')).toBe('1 EUR = 1.1111 USD + 3% card fee');
  });

  test('leaves alone the home currency, a refund, and an earlier expense even when it is edited', async () => {
    const { byCard, earlier, edited } = await setUp();
    expect((await byCard('100 EUR')).convertedAmount).toBe('100');
    expect((await byCard('100 USD', { kind: 'refund' })).convertedAmount).toBe('90');
    expect((await edited(earlier, { amount: '200' })).convertedAmount).toBe('180');
  });

  test.each([
    [{ source: 'typed', rate: '0.8' }, '80'],
    [{ source: 'charged', charged: '91' }, '91'],
  ])('is not added to %j, and is back once that is undone', async (own, worth) => {
    const { byCard, edited, lists } = await setUp();
    const expense = await byCard('100 USD');
    const ownRate = { ...own, amount: '100', currency: 'USD', homeCurrency: 'EUR' };
    expect((await edited(expense, { ownRate })).convertedAmount).toBe(worth);
    await setCardFee(lists, '5');
    expect((await edited(expense, { ownRate: null })).convertedAmount).toBe('92.7');
  });

  test('goes and comes with the method that the user picks, but stays when the method is deleted', async () => {
    const { byCard, edited, lists, stored } = await setUp();
    const expense = await byCard('100 USD');
    expect((await edited(expense, { paymentMethodId: 'transfer' })).convertedAmount).toBe('90');
    expect((await edited(expense, { paymentMethodId: 'card' })).convertedAmount).toBe('92.7');
    await lists.removePaymentMethod('card', 'transfer');
    expect(await stored(expense.id)).toMatchObject({ paymentMethodId: 'transfer', convertedAmount: '92.7' });
  });

  test('is the one that held when the expense was saved, however late its rate comes', async () => {
    const app = await startRatesTrip({ isOnline: false });
    const before = await app.spend({ amount: '100' });
    await setCardFee(createListService(app), '3');
    const after = await app.spend({ amount: '100' });
    await setCardFee(createListService(app), null);
    app.connectivity.setOnline(true);
    expect((await app.settled(before.id)).convertedAmount).toBe('89.06');
    expect((await app.settled(after.id)).convertedAmount).toBe('91.73');
  });
});
