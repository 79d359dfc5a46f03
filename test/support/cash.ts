import { createCashService } from '@/lib/services/cash/cashService';
import { createListService } from '@/lib/services/lists/listService';
import { createExchanges } from '@/lib/services/rates/exchanges';
import { tripCash } from '@/lib/storage/queries/cash';
import { cacheTable } from '@/lib/storage/queries/ratesCache';
import { TODAY } from './core';
import { exchangeInput } from './rates';
import { createTeam } from './team';

const DAY_RATES = { GTQ: '8', EUR: '0.9', GBP: '0.8', JPY: '150' };

export const withdrawalInput = (got) => ({ ...exchangeInput(got, got), isWithdrawal: true });

/** A team with today's rates cached. Money is written "75 GTQ". */
export async function createCashTeam(letters, home = 'USD') {
  const team = await createTeam(letters, home);
  const { repository, trip, idOf } = team;
  const quotes = Object.fromEntries(Object.entries(DAY_RATES).map(([code, rate]) => [code, { rate, date: TODAY }]));
  await repository.write((ledger) => cacheTable(ledger, TODAY, quotes, true));
  const rates = createExchanges(team);
  const readCash = () => repository.read(async (ledger) => tripCash(ledger, await ledger.get('trips', trip.id)));
  return {
    ...team,
    rates,
    readCash,
    lists: createListService(team),
    cash: createCashService(team, team),
    stored: (id) => repository.read((ledger) => ledger.get('expenses', id)),
    give: (from, to, money) => team.hand(from, to, ...money.split(' ')),
    change: (owner, gave, got, id?) =>
      rates.addExchange(trip.id, { ...exchangeInput(gave, got), ownerId: idOf(owner) }, id),
    withdraw: (owner, got, id?) => rates.addExchange(trip.id, { ...withdrawalInput(got), ownerId: idOf(owner) }, id),
    pay(payer, money, paymentMethodId = 'cash', changes = {}) {
      const [amount, currency] = money.split(' ');
      return team.spend(amount, letters, payer, { currency, paymentMethodId, ...changes });
    },
    left: async (owner) =>
      (await readCash()).holdings
        .filter(({ ownerId }) => ownerId === idOf(owner))
        .map(({ left, currency }) => `${left} ${currency}`),
  };
}
