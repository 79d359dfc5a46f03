import { describe, expect, test } from 'vitest';
import { unplacedCash } from '@/lib/domain/cash/purses';
import { describeRepricing } from '@/lib/domain/rates/exchangeEffect';
import { cashCounts } from '@/lib/storage/queries/rates';
import { createCashTeam, withdrawalInput } from '@/test/support/cash';
import { exchangeInput } from '@/test/support/rates';

const BY_CARD = { amount: '220', paymentMethodId: 'card' };

const worthOf = async (team, { id }) => (await team.stored(id)).convertedAmount;

test('an exchange’s fee is named for it, and can be in another currency', async () => {
  const solo = await createCashTeam('');
  const fee = { amount: '5', currency: 'USD', paymentMethodId: 'card' };
  await solo.cash.withdrawWithFee(solo.trip.id, exchangeInput('100 USD', '750 GTQ'), fee, 'booth');
  expect(await solo.stored('booth.fee')).toMatchObject({ ...fee, item: 'Exchange fee' });
});

describe('a withdrawal', () => {
  test('of ¥30,000 with a fee of ¥220, and ¥4,500 spent in cash, make ¥4,720 spent and ¥25,500 left', async () => {
    const solo = await createCashTeam('', 'JPY');
    for (let taps = 0; taps < 2; taps++) {
      await solo.cash.withdrawWithFee(solo.trip.id, withdrawalInput('30000 JPY'), BY_CARD, 'machine');
    }
    await solo.pay(null, '4500 JPY');
    expect((await solo.settlement()).total).toMatchObject({ converted: '4720', count: 2 });
    expect(await solo.left(null)).toEqual(['25500 JPY']);
  });

  test('that is refused leaves no fee behind', async () => {
    const solo = await createCashTeam('');
    const saving = solo.cash.withdrawWithFee(solo.trip.id, withdrawalInput('300.5 JPY'), BY_CARD);
    await expect(saving).rejects.toThrow('no decimals');
    expect((await solo.settlement()).total.count).toBe(0);
  });

  test('counts at its day’s rate until the statement’s figure is typed', async () => {
    const team = await createCashTeam('A');
    await team.give('A', 'fund', '1000 USD');
    await team.change('fund', '100 USD', '700 GTQ');
    await team.withdraw('fund', '800 GTQ', 'machine');
    const paint = await team.pay('fund', '750 GTQ');
    expect([paint.convertedAmount, await team.left('fund')]).toEqual(['100', ['750 GTQ', '800 USD']]);
    await team.rates.editExchange(team.trip.id, 'machine', {
      ...exchangeInput('110 USD', '800 GTQ'),
      isWithdrawal: true,
    });
    expect([await worthOf(team, paint), await team.left('fund')]).toEqual(['105', ['750 GTQ', '790 USD']]);
  });

  test('by the fund is named as unconverted while its day has no rate', async () => {
    const team = await createCashTeam('A');
    await team.withdraw('fund', '800 MOP');
    expect((await team.settlement()).fund.unconvertedCount).toBe(1);
  });
});

describe('cash converts', () => {
  test('at its owner’s average, or at the trip’s where the owner has none', async () => {
    const team = await createCashTeam('ABC');
    const paid = [await team.pay('A', '300 GTQ'), await team.pay('B', '300 GTQ'), await team.pay('C', '300 GTQ')];
    await team.change('A', '100 USD', '1000 GTQ');
    await team.change('B', '100 USD', '500 GTQ');
    expect(await Promise.all(paid.map((each) => worthOf(team, each)))).toEqual(['30', '60', '40']);
    await team.expenses.edit(paid[0].id, { payerId: team.idOf('B') });
    expect(await worthOf(team, paid[0])).toBe('60');
    expect((await team.give('A', 'C', '300 GTQ')).convertedAmount).toBe('30');
  });

  test('as before when leftovers that were never bought are sold', async () => {
    const solo = await createCashTeam('');
    const dinner = await solo.pay(null, '100 GBP');
    await solo.change(null, '5 GBP', '5 USD');
    expect(await solo.stored(dinner.id)).toMatchObject({ convertedAmount: '125', rateSource: 'provider' });
  });

  test('as before when someone else sells theirs', async () => {
    const team = await createCashTeam('ABC');
    await team.change('A', '100 USD', '800 GTQ');
    await team.change('B', '100 GTQ', '5 USD');
    expect((await team.pay('C', '80 GTQ')).convertedAmount).toBe('10');
  });

  test('again only for those whom a new exchange concerns, and the form says how many', async () => {
    const team = await createCashTeam('AB');
    await team.change('A', '100 USD', '800 GTQ');
    for (const payer of 'AAB') await team.pay(payer, '80 GTQ');
    const before = (await team.readCash()).books.exchanges;
    const after = [...before, { ...exchangeInput('100 USD', '700 GTQ'), id: 'new', ownerId: team.idOf('B') }];
    const counts = await team.repository.read((ledger) => cashCounts(ledger, team.trip.id));
    expect(describeRepricing({ before, after }, counts, 'USD')).toBe(
      '1 cash entry in GTQ will be converted again: at 1 USD = 7 GTQ, in place of 1 USD = 8 GTQ.',
    );
  });
});

describe('cash left', () => {
  test('is what was got, refunded and received, less what was sold, spent and handed over', async () => {
    const team = await createCashTeam('AB');
    await team.change('A', '200 USD', '1600 GTQ');
    await team.change('A', '80 GTQ', '9 USD');
    await team.pay('A', '400 GTQ');
    await team.pay('A', '20 GTQ', 'cash', { kind: 'refund' });
    await team.give('A', 'B', '100 GTQ');
    await team.give('B', 'A', '3 GTQ');
    await team.pay('A', '500 GTQ', 'card');
    await team.pay('B', '60 GTQ');
    expect([await team.left('A'), await team.left('B')]).toEqual([['1043 GTQ'], []]);
  });

  test('takes what names no payer from the user, and says so when it cannot', async () => {
    const team = await createCashTeam('AB');
    await team.change('A', '100 USD', '800 GTQ');
    await team.pay(null, '50 GTQ');
    const { books, holdings } = await team.readCash();
    expect([await team.left('A'), unplacedCash(books, holdings, null)]).toEqual([['800 GTQ'], 1]);
    await team.people.edit(team.idOf('A'), { isMe: true });
    expect(await team.left('A')).toEqual(['750 GTQ']);
  });

  test('stays with someone who is removed from the trip', async () => {
    const team = await createCashTeam('AB');
    await team.change('B', '100 USD', '800 GTQ');
    await team.people.remove(team.idOf('B'));
    expect(await team.left('B')).toEqual(['800 GTQ']);
  });
});

describe('a count', () => {
  const shortfall = { ownerId: 'fund', currency: 'GTQ', amount: '80', counted: '720', categoryId: 'other' };

  test('records the fund’s shortfall once, as everyone’s expense', async () => {
    const team = await createCashTeam('AB');
    await team.change('fund', '100 USD', '800 GTQ');
    for (let taps = 0; taps < 2; taps++) await team.cash.recordShortfall(team.trip.id, shortfall, 'count');
    expect([(await team.left('fund'))[0], await team.column('share')]).toEqual(['720 GTQ', ['5', '5']]);
  });

  test('records nothing of the fund’s dollars while a withdrawal has yet to come off them', async () => {
    const team = await createCashTeam('A');
    await team.give('A', 'fund', '800 USD');
    await team.withdraw('fund', '640 MOP');
    await expect(team.cash.recordShortfall(team.trip.id, { ...shortfall, currency: 'USD' })).rejects.toThrow(
      'too high',
    );
  });

  test('records nothing when the cash has changed since', async () => {
    const team = await createCashTeam('AB');
    await team.change('fund', '100 USD', '800 GTQ');
    await team.pay('fund', '80 GTQ');
    await expect(team.cash.recordShortfall(team.trip.id, shortfall)).rejects.toThrow('changed meanwhile');
    expect((await team.left('fund'))[0]).toBe('720 GTQ');
  });
});
