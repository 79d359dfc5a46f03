import { expect, test } from 'vitest';
import { tripSettlement } from '@/lib/storage/queries/settlement';
import { expenseInput } from '@/test/support/core';
import { twoDevices } from '@/test/sync/device';

async function benOwesTen() {
  const { phone, tablet, trip, meet } = await twoDevices();
  const [ana, ben] = await phone.people.add(trip.id, ['Ana', 'Ben']);
  const lend = () =>
    phone.expenses.add(trip.id, expenseInput({ amount: '10', payerId: ana.id, shares: { [ben.id]: '1' } }));
  await lend();
  await meet();
  return {
    ...{ phone, tablet, lend },
    tick: (device) => device.handovers.markPaid(trip.id, { fromId: ben.id, toId: ana.id, amount: '10' }),
    async outcome() {
      const { handovers } = await meet();
      const { accounts } = await phone.repository.read((ledger) => tripSettlement(ledger, trip.id));
      return { payments: handovers.length, bensBalance: accounts[1].balance };
    },
  };
}

test('a line marked as paid on two devices is one payment', async () => {
  const { phone, tablet, tick, outcome } = await benOwesTen();
  await tick(phone);
  await tick(tablet);
  expect(await outcome()).toEqual({ payments: 1, bensBalance: '0' });
});

test('a mark taken back on one device leaves the other’s standing', async () => {
  const { phone, tablet, tick, outcome } = await benOwesTen();
  await phone.handovers.remove((await tick(phone)).id);
  await tick(tablet);
  expect(await outcome()).toEqual({ payments: 1, bensBalance: '0' });
});

test('the same sum owed and paid a second time is a second payment', async () => {
  const { phone, lend, tablet, tick, outcome } = await benOwesTen();
  await tick(phone);
  await lend();
  await outcome();
  await tick(tablet);
  expect(await outcome()).toEqual({ payments: 2, bensBalance: '0' });
});
