import assert from 'node:assert/strict';
import { originOf } from '@/lib/domain/sync/lineage';
import { foldText } from '@/lib/domain/text';
import { currencyFor } from './actions';
import { photoBytes } from './device';

/** Holds on any device at any moment. */
export function assertWhole(contents) {
  const has = (kind, id, tripId?) => contents[kind].some((each) => each.id === id && each.tripId === tripId);
  const isParty = (id, tripId) => id === null || id === 'fund' || has('people', id, tripId);
  for (const { id, tripId, categoryId, paymentMethodId, payerId, shares, ...money } of contents.expenses) {
    assert(has('trips', tripId), `dangling: ${id} has no trip`);
    assert(has('categories', categoryId) && has('paymentMethods', paymentMethodId), `dangling: ${id} in the lists`);
    assert(
      [payerId, ...Object.keys(shares)].every((each) => isParty(each, tripId)),
      `dangling: ${id} names someone gone`,
    );
    assert.equal(money.homeCurrency, contents.trips.find((trip) => trip.id === tripId).homeCurrency, `torn: ${id}`);
    assert.equal(money.currency, currencyFor(money.amount), `torn: ${id} has another edit's currency`);
    if (money.rate) assert.equal(+money.convertedAmount, money.amount * money.rate, `torn: ${id} has another rate`);
  }
  for (const { id, tripId, fromId } of contents.handovers) assert(isParty(fromId, tripId), `dangling: handover ${id}`);
  for (const { id, tripId, ownerId } of contents.exchanges)
    assert(isParty(ownerId, tripId), `dangling: exchange ${id}`);
  for (const { id, tripId, expenseId } of contents.photos)
    assert(has('expenses', expenseId, tripId), `dangling: ${id}`);
  for (const { id, mePersonId, usualPayerId } of contents.trips) {
    assert(isParty(mePersonId, id) && isParty(usualPayerId, id), `dangling: trip ${id}`);
  }
  assert(contents.paymentMethods.length > 0, 'no payment method is left');
}

// A "Removed person" is the person whose place they took.
const lineOf = ({ fromId, toId, amount, currency, tickNumber }) =>
  [originOf(fromId), originOf(toId), amount, currency, tickNumber].join();

/** Marks of one line, made on different devices, that were rightly made into one. */
export function unitedTicks(contents, { added, deleted }) {
  const ticks = [...added.values()].filter(({ tickNumber }) => tickNumber);
  const isAccountedFor = ({ id }) => deleted.has(id) || contents.handovers.some((each) => each.id === id);
  return ticks
    .filter(
      (tick) => !isAccountedFor(tick) && ticks.some((twin) => lineOf(twin) === lineOf(tick) && isAccountedFor(twin)),
    )
    .map(({ id }) => id);
}

/** Holds once the devices have caught up. */
export function assertKept(contents, { added, deleted, replacedAmounts, replaced, edited }) {
  const { files, ...kinds } = contents;
  const present = new Set(Object.values(kinds).flatMap((records) => records.map(({ id }) => id)));
  for (const id of deleted) assert(!present.has(id), `returned: ${id}`);
  const united = unitedTicks(contents, { added, deleted });
  const lines = contents.handovers.filter(({ tickNumber }) => tickNumber).map(lineOf);
  assert.equal(new Set(lines).size, lines.length, 'a line of the plan is paid twice');
  for (const [id, { kind, expenseId }] of added) {
    assert(
      present.has(id) || united.includes(id) || deleted.has(id) || deleted.has(expenseId),
      `lost: ${id} of ${kind}`,
    );
  }
  for (const { id, amount } of contents.expenses) assert(!replacedAmounts.has(amount), `lost: an edit of ${id}`);
  for (const { id, kind, categoryId } of added.values()) {
    const expense = kind === 'expenses' && contents.expenses.find((each) => each.id === id);
    if (!expense || edited.has(id) || expense.categoryId === categoryId) continue;
    const wasMerged = contents.categories.find((each) => each.id === categoryId).name.startsWith('List');
    assert(replaced.has(categoryId) || wasMerged, `rewritten: ${id} left a category that nobody replaced`);
  }
  for (const list of [contents.categories, contents.paymentMethods]) {
    const kept = list.filter(({ removedAs }) => !removedAs).map(({ name }) => name);
    assert.equal(new Set(kept).size, kept.length, 'two entries of a list share a name');
  }
  const pictures = contents.photos.map(({ id, fileName }) => [fileName, Buffer.from(photoBytes(id)).toString()]);
  assert.deepEqual(files, Object.fromEntries(pictures), 'lost: the photo files are not those of the photos');
  const names = contents.people.map(({ tripId, name }) => `${tripId} ${foldText(name)}`);
  assert.equal(new Set(names).size, names.length, 'two people share a name');
}

export function assertNoTrace(text, { added, deleted }) {
  for (const [id, { expenseId }] of added) {
    if (!deleted.has(id) && !deleted.has(expenseId)) continue;
    assert(!text.includes(`item-${id}`) && !text.includes(`picture ${id}`), `left in iCloud: ${id}`);
  }
}
