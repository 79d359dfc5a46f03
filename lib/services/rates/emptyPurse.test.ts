import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from '@/lib/domain/money/decimal';
import { tripSettlement } from '@/lib/storage/queries/settlement';
import { contribute, exchangeInput, startRatesTrip } from '@/test/support/rates';

const IDS = ['a', 'b', 'c'];

async function spendItAll({ home, putIn, exchanges, cash, amounts }) {
  const app = await startRatesTrip({ home });
  const { repository, rates, trip, add } = app;
  const people = IDS.map((id) => ({ id, tripId: trip.id, name: id, joinedOn: null, leftOn: null, sortOrder: 0 }));
  await repository.write((ledger) => ledger.put('people', people));
  for (const id of IDS) await contribute(app, id, ...putIn.split(' '));
  const shares = { a: '1', b: '1', c: '1' };
  for (const amount of amounts) await add({ amount, currency: cash, paymentMethodId: 'cash', payerId: 'fund', shares });
  for (const [gave, got] of exchanges) await rates.addExchange(trip.id, exchangeInput(gave, got));
  await rates.whenIdle();
  return repository.read((ledger) => tripSettlement(ledger, trip.id));
}

test('dollars bought at 1,380 won, put into the fund and all spent in cash, leave it empty', async () => {
  const exchanges = [['4968000 KRW', '3600 USD']];
  const amounts = ['1234.56', '2000', '365.44'];
  const { fund } = await spendItAll({ home: 'KRW', putIn: '1200 USD', exchanges, cash: 'USD', amounts });
  expect(fund).toMatchObject({ moneyIn: '4968000', spent: '4968000', left: '0' });
});

test('an empty purse reads zero and nobody owes it, however its expenses round', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.integer({ min: 1, max: 150 }), { minLength: 5, maxLength: 40 }), async (parts) => {
      const amounts = [...parts, parts.reduce((left, part) => left - part, 6660)].map(String);
      const job = { home: 'USD', putIn: '300 USD', exchanges: [['900 USD', '6660 GTQ']], cash: 'GTQ', amounts };
      const { fund, accounts, total } = await spendItAll(job);
      expect(fund).toMatchObject({ spent: '900', left: '0' });
      expect(accounts.map(({ balance }) => balance)).toEqual(['0', '0', '0']);
      expect(sumOf(accounts.map(({ share }) => share))).toBe(total.converted);
    }),
    { numRuns: 10 },
  );
});
