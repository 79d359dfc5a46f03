import { refundOf } from '@/lib/domain/expenses/refunds';
import { nextTickNumber } from '@/lib/domain/sync/ticks';
import { createBudgetService } from '@/lib/services/budgets/budgetService';
import { dropFormerHomeFigures } from '@/lib/storage/queries/rates';
import { tripSettlement } from '@/lib/storage/queries/settlement';
import { expenseInput, TODAY, tripInput } from '@/test/support/core';

export const currencyFor = (amount) => ['EUR', 'USD', 'JPY'][amount % 3];

/** What the users were told, kept apart from the engine's own markers and stamps. */
export const createHistory = () => ({
  added: new Map(),
  deleted: new Set(),
  replacedAmounts: new Set(),
  replaced: new Set(),
  edited: new Set(),
  amounts: 100,
});

/** Marks a line of a plan as paid. `other` marks the same line if it knows both people, whatever else it lacks. */
export async function markPaidOnBoth(device, other, random, history) {
  const debtor = random.pick(await device.list('people'));
  if (!debtor) return;
  const trip = await device.repository.read((ledger) => ledger.get('trips', debtor.tripId));
  const loan = { fromId: 'fund', toId: debtor.id, amount: '50', currency: trip.homeCurrency, day: TODAY, note: '' };
  await device.handovers.add(trip.id, [loan]);
  const { plan } = await device.repository.read((ledger) => tripSettlement(ledger, trip.id));
  const line = plan.find(({ handoverId }) => handoverId === null);
  if (!line) return;
  const tick = await device.handovers.markPaid(trip.id, line);
  history.added.set(tick.id, { ...tick, kind: 'handovers' });
  await other.repository.write(async (ledger) => {
    const known = ['fund', ...(await ledger.list('people', trip.id)).map(({ id }) => id)];
    if (!known.includes(line.fromId) || !known.includes(line.toId)) return;
    if ((await ledger.get('trips', trip.id)).homeCurrency !== trip.homeCurrency) return;
    const tickNumber = nextTickNumber(await ledger.list('handovers', trip.id), line);
    const twin = { ...tick, id: other.newId(), tickNumber, createdAt: ledger.now, updatedAt: ledger.now };
    await ledger.put('handovers', [twin]);
    history.added.set(twin.id, { ...twin, kind: 'handovers' });
  });
}

/** Things that a user does on one device, each with its weight. One gives way when it has nothing to work on. */
export function userActions(device, random, history) {
  const { repository, newId } = device;
  const any = async (kind, tripId?) => random.pick(await device.list(kind, tripId));
  const on = (kind, act) => async () => {
    const record = await any(kind);
    if (record) await act(record);
  };
  const note = (kind, record) => history.added.set(record.id, { ...record, kind });
  const money = () => ({ amount: String(++history.amounts), currency: currencyFor(history.amounts) });

  async function choices(tripId) {
    const people = await device.list('people', tripId);
    return {
      categoryId: (await any('categories')).id,
      paymentMethodId: (await any('paymentMethods')).id,
      payerId: random.pick(people)?.id ?? null,
      shares: Object.fromEntries(people.filter(() => random.chance(0.7)).map(({ id }) => [id, '1'])),
    };
  }

  /** Notes as deleted all that the device could see go. */
  async function deleting(job) {
    const ids = async () => {
      const kinds = ['trips', 'people', 'exchanges', 'handovers', 'expenses', 'photos'];
      const sql = kinds.map((kind) => `SELECT id FROM ${kind}`).join(' UNION ALL ');
      return (await device.database.query(sql)).map(({ id }) => id);
    };
    const before = await ids();
    await job();
    const after = new Set(await ids());
    for (const id of before) if (!after.has(id)) history.deleted.add(id);
  }

  /** An unused entry mostly goes without an heir, as it does on the screen. */
  const removeFromList = (kind, field, remove) =>
    on(kind, async ({ id }) => {
      const heir = random.pick((await device.list(kind)).filter((other) => other.id !== id));
      if (id === 'other' || !heir) return;
      const isUsed = (await device.list('expenses')).some((expense) => expense[field] === id);
      const heirId = isUsed || random.chance(0.2) ? heir.id : null;
      await remove(id, heirId);
      if (heirId) history.replaced.add(id);
    });

  const put = (kind, record) => repository.write((ledger) => ledger.put(kind, [record]));

  const addTrip = async () => note('trips', await device.trips.add(tripInput()));

  const addExpense = on('trips', async ({ id: tripId }) => {
    const id = newId();
    const input = expenseInput({ item: `item-${id}`, ...money(), ...(await choices(tripId)) });
    note('expenses', await device.expenses.add(tripId, input, { id, isCategoryChosen: random.chance(0.3) }));
  });

  const addRefund = on('expenses', async (expense) => {
    const id = newId();
    const input = expenseInput({ ...refundOf(expense), item: `item-${id}`, ...money() });
    note('expenses', await device.expenses.add(expense.tripId, input, { id }));
  });

  const editMoney = on('expenses', async ({ id, amount }) => {
    await device.expenses.edit(id, { ...money(), paymentMethodId: (await any('paymentMethods')).id });
    history.replacedAmounts.add(amount);
  });

  const editRest = on('expenses', async ({ id, tripId }) => {
    const { categoryId, payerId, shares } = await choices(tripId);
    history.edited.add(id);
    await repository.write((ledger) =>
      ledger.update('expenses', [
        random.pick([
          { id, categoryId },
          { id, payerId, shares },
          { id, spread: { from: '2026-06-01', to: TODAY }, country: random.pick(['PT', 'ES']), isPersonal: true },
        ]),
      ]),
    );
  });

  const fetchRate = on('expenses', ({ id, amount }) => {
    const conversion = { rate: '2', convertedAmount: String(amount * 2), rateStatus: 'ok', rateSource: 'provider' };
    return repository.write((ledger) => ledger.update('expenses', [{ id, ...conversion }], { background: true }));
  });

  const addPerson = on('trips', async ({ id }) => {
    const names = (await device.list('people', id)).map(({ name }) => name);
    const name = random.pick(['Anna', 'Ben', 'Chidi']);
    if (!names.includes(name)) note('people', (await device.people.add(id, [name]))[0]);
  });

  const addHandover = on('people', async ({ id, tripId }) => {
    const [handover] = await device.handovers.add(tripId, [
      { fromId: id, toId: 'fund', day: TODAY, note: '', ...money() },
    ]);
    note('handovers', handover);
  });

  const addExchange = on('trips', async ({ id: tripId }) => {
    const ownerId = (await choices(tripId)).payerId ?? 'fund';
    const exchange = { day: TODAY, gaveAmount: '100', gaveCurrency: 'CHF', gotAmount: '800', gotCurrency: 'GTQ' };
    const id = newId();
    await put('exchanges', { ...exchange, id, tripId, ownerId, isWithdrawal: random.chance(0.5) });
    note('exchanges', { id });
  });

  const editExchange = on('exchanges', async ({ id, tripId }) => {
    const patch = random.pick([{ ownerId: (await choices(tripId)).payerId }, { gaveAmount: money().amount }]);
    await repository.write((ledger) => ledger.update('exchanges', [{ ...patch, id }]));
  });

  const editMethod = on('paymentMethods', ({ id }) => {
    const terms = { isCash: random.chance(0.5), foreignFee: random.pick([null, '3']) };
    return repository.write((ledger) => ledger.update('paymentMethods', [{ ...terms, id }]));
  });

  const editTrip = on('trips', async ({ id }) => {
    const { payerId, paymentMethodId } = await choices(id);
    await device.trips.edit(id, { mePersonId: payerId, usualPayerId: payerId, usualPaymentMethodId: paymentMethodId });
  });

  const changeHome = on('trips', ({ id }) =>
    repository.write(async (ledger) => {
      await ledger.update('trips', [{ id, homeCurrency: random.pick(['EUR', 'USD', 'GBP']) }]);
      await dropFormerHomeFigures(ledger, id);
    }),
  );

  const setBudget = on('trips', async ({ id }) =>
    createBudgetService(device).set(id, (await any('categories')).id, random.pick([null, '50', '80'])),
  );

  const setDues = on('people', async ({ id, tripId }) => {
    await device.trips.edit(tripId, { settlesBy: random.pick(['shares', 'dues']), dues: money() });
    await repository.write((ledger) => ledger.update('people', [{ id, dues: money() }]));
  });

  const listEntry = () => ({ id: newId(), name: `List ${random.below(4)}`, sortOrder: 9 });

  return [
    [1, addTrip],
    [12, async () => ((await any('trips')) ? addExpense() : addTrip())],
    [4, addRefund],
    [1, on('handovers', ({ id }) => deleting(() => device.handovers.remove(id)))],
    [1, setDues],
    [7, editMoney],
    [4, editRest],
    [3, fetchRate],
    [
      5,
      on('expenses', async (expense) => note('photos', { id: await device.addPhoto(expense), expenseId: expense.id })),
    ],
    [7, addPerson],
    [4, addHandover],
    [4, addExchange],
    [1, editExchange],
    [1, on('exchanges', ({ id }) => deleting(() => repository.write((ledger) => ledger.remove('exchanges', [id]))))],
    [1, editMethod],
    [2, editTrip],
    [1, changeHome],
    [2, setBudget],
    [2, () => put('categories', { ...listEntry(), icon: 'gift', color: '#123456' })],
    [1, () => put('paymentMethods', { ...listEntry(), aliases: [] })],
    [3, on('expenses', ({ id }) => deleting(() => device.expenses.remove(id)))],
    [1, on('photos', ({ id }) => deleting(() => repository.write((ledger) => ledger.remove('photos', [id]))))],
    [5, on('people', ({ id }) => deleting(() => device.people.remove(id)))],
    [1, on('trips', ({ id }) => deleting(() => device.trips.remove(id)))],
    [3, removeFromList('categories', 'categoryId', device.lists.removeCategory)],
    [3, removeFromList('paymentMethods', 'paymentMethodId', device.lists.removePaymentMethod)],
  ];
}
