import { gunzipSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { createBudgetService } from '@/lib/services/budgets/budgetService';
import { createTestClock, expenseInput, tripInput } from '@/test/support/core';
import { createDevice } from './device';

export const suggested = (choices) => choices.filter(({ isSuggested }) => isSuggested);

/** Every name and byte in a zip, unpacked. */
export const textOf = (file) =>
  Object.entries(unzipSync(file))
    .map(([name, bytes]) => name + (name.endsWith('.snapshot') ? gunzipSync(bytes) : Buffer.from(bytes)))
    .join('\n');

async function createLeader(name, clock) {
  const device = await createDevice(undefined, { clock });
  const named = async (kind, wanted) => (await device.list(kind)).find((each) => (each.name ?? each.item) === wanted);
  const trip = () => named('trips', 'Antigua');
  const leader = {
    ...device,
    named,
    trip,
    /** What the last opening offered, and each list of names that the user was asked to choose from. */
    offered: [],
    asked: [],
    share: async () => device.shareTrip((await trip()).id),
    spend: async (changes, options?) => device.expenses.add((await trip()).id, expenseInput(changes), options),
    setBudget: async (categoryId, amount) => createBudgetService(device).set((await trip()).id, categoryId, amount),
    open(file, pick = suggested) {
      leader.offered = [];
      return device.restore(file, (choices) => pick((leader.offered = choices)), {
        async identify({ people }) {
          leader.asked.push(people.map((person) => person.name));
          return people.find((person) => person.name === name)?.id ?? null;
        },
      });
    },
  };
  return leader;
}

/** Two people with a phone each. Only Ana has the trip so far. */
export async function twoLeaders() {
  const clock = createTestClock();
  const [ana, ben] = [await createLeader('Ana', clock), await createLeader('Ben', clock)];
  const trip = await ana.trips.add(tripInput({ name: 'Antigua' }));
  const [anaId, benId] = (await ana.people.add(trip.id, ['Ana', 'Ben'])).map(({ id }) => id);
  await ana.trips.edit(trip.id, { mePersonId: anaId });
  return { ana, ben, trip, anaId, benId, shares: { [anaId]: '1', [benId]: '1' } };
}
