import { describe, expect, test } from 'vitest';
import { describeCashToChange, describeOverdrawn } from '@/lib/domain/settlement/fundCash';
import { fundRows } from '@/lib/domain/settlement/fundRows';
import { describeProgress } from '@/lib/domain/settlement/wording';
import { createSharingService } from '@/lib/services/sharing/sharingService';
import { createCashTeam } from '@/test/support/cash';
import { setUpVoice } from '@/test/support/voice';

describe('the fund’s cash', () => {
  test('keeps its card payments out of the quetzales, though it was given some', async () => {
    const team = await createCashTeam('A');
    await team.give('A', 'fund', '1600 USD');
    await team.give('outside', 'fund', '75 GTQ');
    await team.change('fund', '400 USD', '3000 GTQ');
    await team.pay('fund', '1500 GTQ');
    await team.pay('fund', '300 USD');
    await team.pay('fund', '1600 GTQ', 'card');
    expect(await team.left('fund')).toEqual(['1575 GTQ', '700 USD']);
  });

  test('follows its own exchange while it still has gifted quetzales', async () => {
    const team = await createCashTeam('A');
    await team.give('A', 'fund', '900 USD');
    await team.give('outside', 'fund', '1500 GTQ');
    await team.change('fund', '400 USD', '3000 GTQ');
    await team.pay('fund', '750 GTQ');
    await team.pay('fund', '100 USD');
    expect(await team.left('fund')).toEqual(['3750 GTQ', '400 USD']);
  });

  test('is untouched by a member’s own exchange', async () => {
    const team = await createCashTeam('AB');
    await team.give('A', 'fund', '1200 USD');
    await team.change('fund', '400 USD', '3000 GTQ');
    await team.pay('fund', '3000 GTQ');
    await team.change('B', '100 USD', '700 GTQ');
    await team.pay('B', '700 GTQ');
    expect([await team.left('fund'), await team.left('B')]).toEqual([['0 GTQ', '800 USD'], ['0 GTQ']]);
    expect((await team.settlement()).fund).toMatchObject({ left: '800', rateDifference: '0', unownedCount: 0 });
  });

  test('as the new payer of many expenses, says how many take its rate', async () => {
    const team = await createCashTeam('AB');
    await team.change('fund', '400 USD', '3000 GTQ');
    await team.change('B', '100 USD', '700 GTQ');
    const paid = [
      await team.pay('B', '700 GTQ'),
      await team.pay('fund', '75 GTQ'),
      await team.pay('B', '8 GTQ', 'card'),
    ];
    const outcome = await createSharingService(team).setPayer(
      team.trip.id,
      paid.map(({ id }) => id),
      'fund',
    );
    expect(outcome).toMatchObject({ count: 3, repriced: 1 });
  });

  test('has rows that add up, with the rate difference on its own', async () => {
    const team = await createCashTeam('A');
    await team.give('A', 'fund', '20 USD');
    await team.change('fund', '10 USD', '74 GTQ');
    for (const amount of [24, 24, 24, 2]) await team.pay('fund', `${amount} GTQ`);
    expect(fundRows((await team.settlement()).fund, team.trip).map(Object.values)).toEqual([
      ['Contributions from the team', 'moneyIn', '20'],
      ['Expenses paid', 'moneyOut', '9.99'],
      ['Rates and rounding', 'moneyOut', '0.01'],
    ]);
  });
});

describe('a fund that holds $200 and 1,500 GTQ and owes $400', () => {
  async function setUp() {
    const team = await createCashTeam('AB');
    for (const name of 'AB') await team.give(name, 'fund', '300 USD');
    await team.change('fund', '400 USD', '3000 GTQ');
    await team.pay('fund', '1500 GTQ');
    return team;
  }

  test('is told to change them back first, and cannot pay dollars that it lacks', async () => {
    const team = await setUp();
    expect(describeCashToChange(await team.settlement())).toBe(
      'First change 1,500.00\u00a0GTQ back, or hand it out. Without it the fund is $200.00 short.',
    );
    await team.payLine(0);
    await expect(team.payLine(1)).rejects.toThrow('First change');
  });

  test.each([
    ['changes them back', (team) => team.change('fund', '1500 GTQ', '190 USD'), ['fund>A 195', 'fund>B 195']],
    ['hands them out', (team) => team.give('fund', 'B', '1500 GTQ'), ['fund>A 200']],
  ])('ends at nothing once it %s', async (_, step, plan) => {
    const team = await setUp();
    await step(team);
    expect(await team.plan()).toEqual(plan);
    for (const index of plan.keys()) await team.payLine(index);
    expect([await team.left('fund'), describeProgress(await team.settlement())]).toEqual([
      ['0 GTQ', '0 USD'],
      'All settled',
    ]);
  });

  test('is not "All settled" when it has paid the dollars all the same', async () => {
    const team = await setUp();
    for (const name of 'AB') await team.give('fund', name, '200 USD');
    expect(describeProgress(await team.settlement())).toBe('The fund is $200.00 short');
  });
});

test('a fund that spent quetzales it never had is not "All settled"', async () => {
  const team = await createCashTeam('A');
  await team.give('A', 'fund', '100 USD');
  await team.pay('fund', '800 GTQ');
  const settlement = await team.settlement();
  expect(describeProgress(settlement)).toBe('The fund is 800.00\u00a0GTQ short');
  expect(describeOverdrawn(settlement)).toMatch('paid out 800.00\u00a0GTQ more than it had');
});

describe('what the fund pays', () => {
  test('with no sharers is Unassigned, and no figure exceeds the $200 that is left', async () => {
    const team = await createCashTeam('ABC');
    for (const name of 'ABC') await team.give(name, 'fund', '100 USD');
    await team.give('outside', 'fund', '500 USD');
    await team.pay('fund', '600 USD', 'cash', { shares: {} });
    expect(await team.settlement()).toMatchObject({
      unassigned: { amount: '600' },
      fund: { left: '200', giftsLeft: '0' },
    });
    expect([await team.column('share'), await team.column('balance')]).toEqual([
      ['0', '0', '0'],
      ['66.66', '66.67', '66.67'],
    ]);
    await team.payLine(1);
    expect(await team.plan()).toEqual(['fund>A 66.66', 'fund>B 66.67 paid', 'fund>C 66.67']);
  });

  test.each([
    ['cement 600 dollars cash from the fund', {}, 'fund', ['Ana', 'Ben']],
    ['cement 600 dollars cash', { usualPayerId: 'fund' }, 'fund', ['Ana', 'Ben']],
    ['cement 600 dollars cash from the fund for Ben', {}, 'fund', ['Ben']],
    ['cement 600 dollars cash paid by Ana', { usualPayerId: 'fund' }, 'Ana', []],
  ])('"%s" on a trip with %j is paid by %s and shared by %j', async (sentence, habits, payerId, sharers) => {
    const { say, answer, saved } = await setUpVoice({ homeCurrency: 'USD', people: ['Ana', 'Ben'], habits });
    const asked = await say(sentence);
    if (asked) await answer(asked, { categoryId: 'other', payerId });
    const [expense] = await saved();
    expect([expense.payerId, Object.keys(expense.shares)]).toEqual([payerId, sharers]);
  });
});
