import fc from 'fast-check';
import { FUND, OUTSIDE } from '@/types/people';
import { createCashTeam } from './cash';

const LETTERS = 'ABCD';

export const settleByDues = ({ trips, trip }, amount) =>
  trips.edit(trip.id, { settlesBy: 'dues', dues: { amount, currency: trip.homeCurrency } });

const member = fc.constantFrom(...LETTERS);
const hundredths = fc.integer({ min: 100, max: 90_000 });
const isForeign = fc.constantFrom(false, false, true);

const expense = fc.record({
  does: fc.constant('spend'),
  hundredths,
  isForeign,
  kind: fc.constantFrom('expense', 'expense', 'expense', 'refund'),
  payer: fc.oneof(member, fc.constant(FUND)),
  weights: fc.dictionary(member, fc.constantFrom('1', '1', '2', '0.7'), { minKeys: 1 }),
  paymentMethodId: fc.constantFrom('cash', 'card'),
  isPersonal: fc.constantFrom(false, false, true),
});

const ends = fc.oneof(
  fc.tuple(member, fc.constant(FUND)),
  fc.tuple(fc.constant(FUND), member),
  fc.constant([OUTSIDE, FUND]),
  fc.shuffledSubarray([...LETTERS], { minLength: 2, maxLength: 2 }),
);

const event = fc.oneof(
  { weight: 3, arbitrary: expense },
  { weight: 2, arbitrary: fc.record({ does: fc.constant('hand'), hundredths, isForeign, ends }) },
  fc.record({ does: fc.constantFrom('change', 'withdraw'), hundredths, owner: fc.oneof(member, fc.constant(FUND)) }),
);

/** Trips of four with a fund, under either way of settling. `late` is what turns up after they have settled. */
export const teamTrips = fc.record({
  home: fc.constantFrom('USD', 'JPY'),
  dues: fc.constantFrom(null, null, '600', '0'),
  ownDues: fc.dictionary(member, fc.constantFrom('0', '250')),
  events: fc.array(event, { maxLength: 16, size: 'max' }),
  late: fc.array(expense, { minLength: 1, maxLength: 3 }),
});

export async function playTrip({ home, dues, ownDues, events }) {
  const team = await createCashTeam(LETTERS, home);
  const amountOf = (each, currency) => String(currency === 'JPY' ? each.hundredths : each.hundredths / 100);

  async function play(some) {
    for (const each of some) {
      const currency = each.isForeign ? 'GTQ' : home;
      const [amount, quetzales] = [amountOf(each, currency), `${Math.ceil(each.hundredths / 13)} GTQ`];
      const { does, kind, paymentMethodId, isPersonal } = each;
      if (does === 'spend')
        await team.spend(amount, each.weights, each.payer, { currency, kind, paymentMethodId, isPersonal });
      if (does === 'hand') await team.hand(...each.ends, amount, currency);
      if (does === 'change') await team.change(each.owner, `${amount} ${home}`, quetzales);
      if (does === 'withdraw') await team.withdraw(each.owner, quetzales);
    }
  }

  /** Does as the plan says: evens out the fund's quetzales, then marks each line as paid. */
  async function followPlan(afterLine = async (_plan) => {}) {
    const { left = '0' } = (await team.settlement()).fund.byCurrency.find(({ currency }) => currency === 'GTQ') ?? {};
    const [quetzales, worth] = [
      `${left.replace('-', '')} GTQ`,
      `${Math.ceil(Math.abs(left) * (home === 'JPY' ? 13 : 0.13))} ${home}`,
    ];
    if (left !== '0') await team.change(FUND, ...(left.startsWith('-') ? [worth, quetzales] : [quetzales, worth]));
    const { plan } = await team.settlement();
    for (const line of plan.filter(({ handoverId }) => handoverId === null)) {
      await team.handovers.markPaid(team.trip.id, line);
      await afterLine(plan);
    }
  }

  await team.trips.edit(team.trip.id, { usualPayerId: FUND });
  if (dues) await settleByDues(team, dues);
  for (const [name, amount] of Object.entries(ownDues))
    await team.people.edit(team.idOf(name), { dues: { amount, currency: home } });
  await play(events);
  return { ...team, play, followPlan };
}
