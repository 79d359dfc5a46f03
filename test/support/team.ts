import { equalShares } from '@/lib/domain/presence';
import { createHandoverService } from '@/lib/services/people/handoverService';
import { createPeopleService } from '@/lib/services/people/peopleService';
import { tripSettlement } from '@/lib/storage/queries/settlement';
import { createTestCore, expenseInput, TODAY, tripInput } from './core';

/** A trip whose people are named by letters: `createTeam('ABC')`. Other parties go by their ids. */
export async function createTeam(letters, homeCurrency = 'EUR') {
  const core = await createTestCore();
  const people = createPeopleService(core);
  const handovers = createHandoverService(core);
  const trip = await core.trips.add(tripInput({ homeCurrency }));
  const members = letters ? await people.add(trip.id, [...letters]) : [];
  const idOf = (name) => members.find((person) => person.name === name)?.id ?? name;
  const nameOf = (id) => members.find((person) => person.id === id)?.name ?? id;
  const settlement = () => core.repository.read((ledger) => tripSettlement(ledger, trip.id));

  return {
    ...core,
    people,
    handovers,
    trip,
    idOf,
    settlement,
    /** `sharers` is a run of letters, or each letter's weight. */
    spend: (amount, sharers, payer = null, changes = {}) =>
      core.expenses.add(
        trip.id,
        expenseInput({
          amount,
          currency: homeCurrency,
          payerId: idOf(payer),
          ...(typeof sharers === 'string'
            ? { shares: equalShares([...sharers].map(idOf)) }
            : {
                shares: Object.fromEntries(Object.entries(sharers).map(([name, weight]) => [idOf(name), weight])),
                splitMode: 'weights',
              }),
          ...changes,
        }),
      ),
    async hand(from, to, amount, currency = homeCurrency) {
      const input = { fromId: idOf(from), toId: idOf(to), amount, currency, note: '', day: TODAY };
      return (await handovers.add(trip.id, [input]))[0];
    },
    column: async (name) => (await settlement()).accounts.map((account) => account[name]),
    plan: async () =>
      (await settlement()).plan.map(
        ({ fromId, toId, amount, handoverId }) =>
          `${nameOf(fromId)}>${nameOf(toId)} ${amount}${handoverId ? ' paid' : ''}`,
      ),
    payLine: async (index) => handovers.markPaid(trip.id, (await settlement()).plan[index]),
  };
}
