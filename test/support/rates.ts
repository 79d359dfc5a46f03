import { onTestFinished } from 'vitest';
import { createRateProvider } from '@/lib/platform/rateProvider';
import { priceEntry } from '@/lib/services/rates/pricing';
import { createRateService } from '@/lib/services/rates/rateService';
import { tripTotal } from '@/lib/storage/queries/totals';
import { createTestClock, createTestCore, expenseInput, TODAY, tripInput } from './core';
import { startRateServer } from './rateServer';

export function createTestConnectivity(isOnline = true) {
  const listeners = new Set();
  return {
    isOnline: async () => isOnline,
    onChanceToRetry(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      if (isOnline) listeners.forEach((listener) => listener());
    },
  };
}

/** A trip with the rate service running against the stand-in, all of it stopped when the test ends. */
export async function startRatesTrip({ home = 'EUR', isOnline = true, now = `${TODAY}T12:00:00.000Z`, ...setup } = {}) {
  const server = await startRateServer();
  const core = await createTestCore({ clock: createTestClock(now), ...setup });
  const connectivity = createTestConnectivity(isOnline);
  const rates = createRateService(core, { connectivity, rateProvider: createRateProvider(server.address) });
  const trip = await core.trips.add(tripInput({ homeCurrency: home }));
  const stop = rates.start();
  onTestFinished(async () => {
    stop();
    await server.close();
  });

  const stored = (id, kind = 'expenses') => core.repository.read((ledger) => ledger.get(kind, id));
  const settled = (id, kind) => rates.whenIdle().then(() => stored(id, kind));
  const add = (changes) => core.expenses.add(trip.id, expenseInput({ amount: '20', currency: 'USD', ...changes }));
  return {
    ...core,
    ...{ server, connectivity, rates, trip, stop, stored, settled, add },
    /** Saves an expense and gives it as it stands once the service has done what it can. */
    spend: async (changes) => settled((await add(changes)).id),
    total: () => core.repository.read((ledger) => tripTotal(ledger, trip.id)),
  };
}

export const exchangeInput = (gave, got, day = TODAY) => {
  const [[gaveAmount, gaveCurrency], [gotAmount, gotCurrency]] = [gave.split(' '), got.split(' ')];
  return { day, gaveAmount, gaveCurrency, gotAmount, gotCurrency };
};

/** Stores money put into the fund, priced as the handover service prices it. */
export const contribute = ({ repository, clock, newId, trip }, fromId, amount, currency) =>
  repository.write(async (ledger) => {
    const entry = { amount, currency, ...clock.now() };
    const id = newId();
    const rest = { id, tripId: trip.id, fromId, toId: 'fund', note: '', settles: false };
    const dates = { createdAt: ledger.now, updatedAt: ledger.now };
    await ledger.put('handovers', [{ ...entry, ...rest, ...dates, ...(await priceEntry(ledger, { trip, entry })) }]);
    return id;
  });
