import { expect, test } from 'vitest';
import { createHistory, userActions } from '@/test/sync/actions';
import { createDevice } from '@/test/sync/device';
import { assertWhole } from '@/test/sync/promises';
import { createRandom } from '@/test/sync/random';

const HISTORIES = 40;

/** What no restore may touch unasked. Two entries of a list can become one, and a missing rate can arrive. */
function factsOf({ trips, people, handovers, expenses, photos, categories, paymentMethods, files }) {
  const nameOf = (id) => [...categories, ...paymentMethods].find((entry) => entry.id === id).name;
  const facts = [
    ...trips.map(({ id, name, homeCurrency }) => [id, name, homeCurrency]),
    ...people.map(({ id }) => [id]),
    ...handovers.map(({ id, fromId, toId, amount, currency }) => [id, fromId, toId, amount, currency]),
    ...photos.map(({ id, fileName }) => [id, files[fileName]]),
    ...expenses.map(({ id, tripId, amount, currency, payerId, shares }) => [
      id,
      tripId,
      amount,
      currency,
      payerId,
      shares,
    ]),
    ...expenses.map(({ id, categoryId, paymentMethodId }) => [id, nameOf(categoryId), nameOf(paymentMethodId)]),
    ...expenses.filter((each) => each.convertedAmount).map(({ id, convertedAmount }) => [id, convertedAmount]),
  ];
  return facts.map((fact) => JSON.stringify(fact));
}

test('after any use of two devices, a restore changes nothing unpicked, and any picks leave the ledger whole', async () => {
  const offered = new Set();
  for (let seed = 1; seed <= HISTORIES; seed++) {
    const [random, history] = [createRandom(seed), createHistory()];
    const [phone, tablet] = [await createDevice(), await createDevice()];
    async function use(device) {
      for (let step = 0; step < 25; step++) await random.weighted(userActions(device, random, history))();
    }
    await use(phone);
    await tablet.restore(await phone.backUp());
    await use(phone);
    await use(tablet);
    const [file, before] = [await tablet.backUp(), factsOf(await phone.contents())];

    await phone.restore(file, () => []);
    const after = new Set(factsOf(await phone.contents()));
    expect(
      before.filter((fact) => !after.has(fact)),
      `Seed ${seed}`,
    ).toEqual([]);

    await phone.restore(file, (choices) => {
      for (const { action } of choices) offered.add(action);
      return choices.filter(() => random.chance(0.5));
    });
    const contents = await phone.contents();
    assertWhole(contents);
    expect(Object.keys(contents.files)).toEqual(contents.photos.map(({ fileName }) => fileName).sort());
  }
  expect(offered).toEqual(new Set(['add', 'bringBack', 'change', 'delete']));
}, 120_000);
