import { expect, test } from 'vitest';
import { sharedTripId, uncopied } from '@/lib/domain/sync/lineage';
import { passOnSome, uniteNamesakes } from '@/lib/services/lists/heirs';
import { createHistory, userActions } from '@/test/sync/actions';
import { twoLeaders } from '@/test/sync/leaders';
import { assertWhole } from '@/test/sync/promises';
import { createRandom } from '@/test/sync/random';

const HISTORIES = Number(process.env.HISTORIES ?? 10);

const AGREED = {
  trips: ['name', 'homeCurrency', 'settlesBy', 'dues'],
  people: ['name', 'isRemoved', 'dues'],
  exchanges: ['ownerId', 'gaveAmount'],
  handovers: ['fromId', 'toId', 'amount', 'currency'],
  expenses: ['item', 'kind', 'refundOf', 'amount', 'currency', 'payerId', 'shares', 'spread', 'isPersonal'],
  photos: ['expenseId'],
};

const isOf = (trip) => (record) => sharedTripId(record.tripId ?? record.id) === trip.id;

/** The trip's records as text, under the ids that both phones know. */
const booksOf = (contents, trip) =>
  Object.entries(AGREED)
    .flatMap(([kind, fields]) =>
      contents[kind].filter(isOf(trip)).map((record) => [record.id, ...fields.map((field) => record[field])]),
    )
    .map((values) => uncopied(JSON.stringify(values)))
    .sort();

/** Everything in the user's other trips. */
const privateLifeOf = (contents, trip) =>
  [...Object.keys(AGREED), 'budgets'].flatMap((kind) => contents[kind].filter((record) => !isOf(trip)(record)));

test('whatever two leaders do between swaps, they end with the same books and their other trips untouched', async () => {
  for (let seed = 1; seed <= HISTORIES; seed++) {
    const [random, history] = [createRandom(seed), createHistory()];
    const { ana, ben, trip } = await twoLeaders();
    const first = await ana.share();
    await ben.open(first);

    async function send(from, to) {
      const theirs = (await from.list('trips')).find(isOf(trip));
      // The random user can make two entries of one name, which the screens refuse.
      await to.repository.write(uniteNamesakes);
      while (!(await to.repository.write(passOnSome)));
      const before = privateLifeOf(await to.contents(), trip);
      await to.open(theirs ? await from.shareTrip(theirs.id) : first);
      assertWhole(await to.contents());
      expect(privateLifeOf(await to.contents(), trip), `Seed ${seed}`).toEqual(before);
    }

    for (let swap = 0; swap < 4; swap++) {
      for (let step = 0; step < 24; step++) await random.weighted(userActions(step % 2 ? ana : ben, random, history))();
      await (random.chance(0.5) ? send(ana, ben) : send(ben, ana));
    }
    for (let round = 0; round < 2; round++) await send(ana, ben).then(() => send(ben, ana));
    expect(booksOf(await ben.contents(), trip), `Seed ${seed}`).toEqual(booksOf(await ana.contents(), trip));
  }
}, 600_000);
