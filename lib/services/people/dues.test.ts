import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { refundOf } from '@/lib/domain/expenses/refunds';
import { sumOf } from '@/lib/domain/money/decimal';
import { describeDuesPaid, describeOutdatedDues } from '@/lib/domain/settlement/duesWording';
import { fundForm } from '@/lib/domain/settlement/forms';
import { describeRemoval, removalEffect } from '@/lib/domain/settlement/removal';
import { planText } from '@/lib/domain/settlement/sharedText';
import { balanceTerms, describeProgress, describeSum, describeUnsettled } from '@/lib/domain/settlement/wording';
import { changeHomeCurrency } from '@/lib/services/rates/homeCurrency';
import { tripMoney } from '@/lib/storage/queries/settlement';
import { createCashTeam } from '@/test/support/cash';
import { playTrip, settleByDues, teamTrips } from '@/test/support/teamTrips';
import { FUND, OUTSIDE } from '@/types/people';

async function duesTeam(paidUp = 'ABC') {
  const team = await createCashTeam('ABC');
  await settleByDues(team, '600');
  for (const name of paidUp) await team.hand(name, FUND, '600');
  return team;
}

async function rowSums({ settlement }) {
  const figures = await settlement();
  return figures.accounts.map((account) => describeSum(figures, account).replaceAll('\n', ' '));
}

describe('dues of 600 that A and B have paid, a gift of 500, 1,400 spent by the fund and 100 by B', () => {
  async function workedCase() {
    const team = await duesTeam('AB');
    await team.hand(OUTSIDE, FUND, '500');
    await team.spend('1400', 'ABC', FUND);
    await team.spend('100', 'ABC', 'B');
    return team;
  }

  test('C pays 600, B gets 100, 800 returns to the sender, and the fund ends at 0', async () => {
    const team = await workedCase();
    expect(await team.plan()).toEqual(['C>fund 600', 'fund>B 100', 'fund>outside 800']);
    for (const index of [2, 0, 1]) await team.payLine(index);
    expect(await team.plan()).toEqual(['C>fund 600 paid', 'fund>B 100 paid', 'fund>outside 800 paid']);
    const settlement = await team.settlement();
    expect(settlement.fund).toMatchObject({ left: '0', refunds: '100', returned: '800', toSender: '0' });
    expect([describeProgress(settlement), describeDuesPaid(settlement)]).toEqual(['All settled', 'Nobody owes dues.']);
  });

  test('each share is still shown, and C is named as not having paid', async () => {
    const team = await workedCase();
    expect(await team.column('share')).toEqual(['500', '500', '500']);
    expect(describeDuesPaid(await team.settlement())).toBe('Dues: 2 of 3 paid. Not yet: C.');
    expect(await rowSums(team)).toEqual([
      'Dues $600.00 − Handed over $600.00',
      'Paid $100.00 + Handed over $600.00 − Dues $600.00',
      'Dues $600.00',
    ]);
  });

  test('the plan calls the fund and the sender by their names', async () => {
    const team = await workedCase();
    expect(planText('Trip', await team.settlement())).toContain('Team fund returns to the sender $800.00');
    await team.trips.edit(team.trip.id, { fundName: 'Mission fund', organisation: 'Grace Church' });
    expect(planText('Trip', await team.settlement())).toContain(
      'C pays Mission fund $600.00\nMission fund pays B $100.00\nMission fund returns to Grace Church $800.00',
    );
  });

  test('a bill that turns up after the return comes from the sender', async () => {
    const team = await workedCase();
    for (const index of [0, 1, 2]) await team.payLine(index);
    await team.spend('90', 'ABC', 'A');
    expect((await team.plan()).slice(3)).toEqual(['outside>fund 90', 'fund>A 90']);
  });

  test('going back to shares gives the plan by shares', async () => {
    const team = await workedCase();
    await team.trips.edit(team.trip.id, { settlesBy: 'shares' });
    expect(await team.plan()).toEqual(['C>fund 333.34', 'fund>A 266.67', 'fund>B 366.67']);
  });
});

describe('by dues', () => {
  test('a shortfall comes from the sender', async () => {
    const team = await duesTeam();
    await team.spend('2000', 'ABC', 'A');
    expect(await team.plan()).toEqual(['outside>fund 200', 'fund>A 2000']);
  });

  test('what the fund paid for one person, or for nobody, is the fund’s until it is marked personal', async () => {
    const team = await duesTeam();
    const { id } = await team.spend('40', 'C', FUND);
    await team.spend('60', '', FUND);
    expect(await team.plan()).toEqual(['fund>outside 1700']);
    expect(describeUnsettled(await team.settlement())).toBeNull();
    await team.expenses.edit(id, { isPersonal: true });
    expect(await team.plan()).toEqual(['C>fund 40', 'fund>outside 1740']);
    expect(await team.column('duesUnpaid')).toEqual(['0', '0', '0']);
  });

  test('a personal expense and its refund are settled by shares, beside a team expense just like it', async () => {
    const team = await duesTeam();
    await team.spend('90', 'AB', 'A');
    const outing = await team.spend('90', 'AB', 'A', { isPersonal: true });
    await team.spend('30', '', null, refundOf(outing));
    expect(await team.plan()).toEqual(['B>fund 30', 'fund>A 120', 'fund>outside 1710']);
  });

  test('the fund does not repay what someone bought for themselves alone', async () => {
    const team = await duesTeam();
    await team.spend('25', 'A', 'A');
    expect(await team.plan()).toEqual(['fund>outside 1800']);
  });

  test('what has no payer, or is personal or a member’s and has no sharers, is named as left out', async () => {
    const team = await duesTeam();
    await team.spend('1', 'ABC');
    await team.spend('20', '', 'A');
    await team.spend('300', '', FUND, { isPersonal: true });
    expect(describeUnsettled(await team.settlement())).toBe('The balances leave out 3 expenses ($321.00).');
    expect(await team.plan()).toEqual(['fund>outside 1500']);
  });

  test('a person can have other dues or none, and pays them in parts and in any currency', async () => {
    const team = await duesTeam('');
    await team.people.edit(team.idOf('A'), { dues: { amount: '0', currency: 'USD' } });
    await team.people.edit(team.idOf('B'), { dues: { amount: '300', currency: 'USD' } });
    await team.give('B', FUND, '350 USD');
    await team.give('C', FUND, '200 USD');
    await team.give('C', FUND, '800 GTQ');
    expect(await team.column('duesUnpaid')).toEqual(['0', '0', '300']);
    expect(await team.plan()).toEqual(['C>fund 300', 'fund>B 50', 'fund>outside 900']);
  });

  test('the fund bears its rates and rounding, so a personal expense costs what is listed', async () => {
    const team = await duesTeam();
    await team.change(FUND, '10 USD', '75 GTQ');
    for (const isPersonal of [true, false, false])
      await team.spend('25', 'A', FUND, { currency: 'GTQ', paymentMethodId: 'cash', isPersonal });
    expect(await team.plan()).toEqual(['A>fund 3.33', 'fund>outside 1793.33']);
    expect((await team.settlement()).fund).toMatchObject({ left: '1790', rateDifference: '0.01' });
  });

  test('someone removed owes no dues and gets back what they paid, and is told so first', async () => {
    const team = await duesTeam('AB');
    const effect = removalEffect(
      await team.repository.read((ledger) => tripMoney(ledger, team.trip.id)),
      team.idOf('B'),
    );
    expect(describeRemoval(effect, 'B', 'USD').slice(0, 2)).toEqual([
      'B shares no expense.',
      'Their dues of $600.00 are no longer asked for.',
    ]);
    expect(effect.balances).toMatchObject([{ from: '0', to: '600' }]);
    await team.people.remove(team.idOf('B'));
    expect(await team.plan()).toEqual(['C>fund 600', 'fund>B 600', 'fund>outside 1200']);
  });

  test('dues from a former home currency are asked for again, and nothing is planned until then', async () => {
    const team = await duesTeam('');
    await team.people.edit(team.idOf('B'), { dues: { amount: '300', currency: 'USD' } });
    await changeHomeCurrency(team, team.trip.id, 'JPY');
    expect(await team.settlement()).toMatchObject({ hasBalances: false, plan: [] });
    await team.trips.edit(team.trip.id, { dues: { amount: '90000', currency: 'JPY' } });
    expect(describeOutdatedDues(await team.settlement())).toMatch(/^The dues of B were set in another currency/);
    await team.people.edit(team.idOf('B'), { dues: null });
    expect(await team.column('balance')).toEqual(['-90000', '-90000', '-90000']);
  });
});

test('by shares, a row shows the part that gifts cover, and an unused gift goes back', async () => {
  const team = await createCashTeam('AB');
  await team.hand(OUTSIDE, FUND, '100');
  await team.spend('60', 'AB', FUND);
  await team.spend('10', 'AB', 'A');
  expect(await rowSums(team)).toEqual(['Paid $10.00 + Gifts $30.00', 'Gifts $30.00']);
  expect(await team.column('share')).toEqual(['35', '35']);
  await team.payLine(2);
  expect(await team.plan()).toEqual(['B>fund 5', 'fund>A 5', 'fund>outside 40 paid']);
});

test('the fund and a person cannot have the same name', async () => {
  const team = await duesTeam();
  const values = { fundName: ' zoë ', organisation: '', settlesBy: 'dues', dues: '1.200,50' };
  const check = (people) => fundForm(values, people, team.trip).safeParse(values);
  expect(check([{ name: 'Zoe' }]).error.issues).toMatchObject([
    { message: expect.stringMatching(/^Zoe is on the trip/) },
  ]);
  expect(check([]).data).toMatchObject({ fundName: 'zoë', dues: { amount: '1200.5', currency: 'USD' } });
  await team.trips.edit(team.trip.id, check([]).data);
  await expect(team.people.add(team.trip.id, ['Zoe'])).rejects.toThrow('is the name of the common fund');
});

test('under either way of settling, following the plan brings every person and the fund to zero', () =>
  fc.assert(
    fc.asyncProperty(teamTrips, async (trip) => {
      const team = await playTrip(trip);
      const payments = (plan) => plan.map(({ fromId, toId, amount }) => [fromId, toId, amount]);
      for (const more of [[], trip.late]) {
        await team.play(more);
        const before = await team.settlement();
        for (const account of before.accounts) {
          expect(sumOf(balanceTerms({ settlement: before, account }).map(({ amount }) => amount))).toBe(
            account.balance,
          );
        }
        expect(sumOf([...before.accounts.map(({ balance }) => balance), before.fund.toSender])).toBe(before.fund.left);
        await team.followPlan(async (plan) => expect(payments((await team.settlement()).plan)).toEqual(payments(plan)));
        const { accounts, fund } = await team.settlement();
        const figures = [
          ...accounts.flatMap(({ balance, duesUnpaid }) => [balance, duesUnpaid]),
          ...fund.byCurrency.map(({ left }) => left),
          fund.left,
          fund.toSender,
        ];
        expect(new Set(figures)).toEqual(new Set(['0']));
      }
    }),
    { numRuns: 30 },
  ));
