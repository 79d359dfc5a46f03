// Saves and deletes on a real file until it is killed, and prints each write before it begins and once it is done.
import { randomBytes } from 'node:crypto';
import { writeSync } from 'node:fs';
import { createTestCore, expenseInput, openTestDatabase, tripInput } from '@/test/support/core';
import { createRandom } from './random';

const [file, seed] = process.argv.slice(2);
const random = createRandom(seed);
const newId = () => randomBytes(8).toString('hex');

async function reported(action, id, write) {
  writeSync(1, `began ${action} ${id}\n`);
  await write();
  writeSync(1, `done ${action} ${id}\n`);
}

async function main() {
  const database = openTestDatabase(file);
  // Half of the runs die between two statements. The others are killed from outside, wherever they are.
  let statementsLeft = Number(seed) % 2 ? random.below(200) : Infinity;
  for (const method of ['exec', 'query']) {
    const run = database[method];
    database[method] = (...args) => (statementsLeft-- === 0 ? process.kill(process.pid, 'SIGKILL') : run(...args));
  }
  const { repository, trips, expenses } = await createTestCore({ database, newId });
  const any = async (kind) => random.pick(await repository.read((ledger) => ledger.list(kind)));

  for (;;) {
    const [trip, expense, id] = [
      (await any('trips')) ?? (await trips.add(tripInput())),
      await any('expenses'),
      newId(),
    ];
    const photo = { id, tripId: trip.id, expenseId: id, fileName: `${id}.jpg`, position: 0, lat: null, lng: null };
    const alongside = (ledger) => ledger.put('photos', [{ ...photo, takenAt: ledger.now }]);
    if (random.chance(0.03)) await reported('deleteTrip', trip.id, () => trips.remove(trip.id));
    else if (expense && random.chance(0.3)) await reported('delete', expense.id, () => expenses.remove(expense.id));
    else await reported('save', `${id} ${trip.id}`, () => expenses.add(trip.id, expenseInput(), { id, alongside }));
  }
}

void main();
