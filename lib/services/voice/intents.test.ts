import { describe, expect, test } from 'vitest';
import { withDay } from '@/lib/domain/entry/expenses';
import { createBudgetService } from '@/lib/services/budgets/budgetService';
import { expenseInput, TODAY } from '@/test/support/core';
import { setUpVoice } from '@/test/support/voice';

const TEAM = { people: ['Sam', 'Ana', 'Ben'], habits: { mePersonId: 'Sam' } };

async function after(sentences, setup = {}) {
  const app = await setUpVoice(setup);
  for (const sentence of sentences) expect(await app.say(sentence), sentence).toBeNull();
  return app;
}

const spaced = (text) => text.replace(/\s/g, ' ');

describe('an expense', () => {
  test('in one breath with another keeps its own item, category and payment', async () => {
    const { say, answer, list } = await setUpVoice();
    await answer(await say('taxi 12 euros cash and lunch 15 euros card'));
    expect(await list('expenses')).toMatchObject([
      { item: 'Taxi', amount: '12', categoryId: 'transport', paymentMethodId: 'cash' },
      { item: 'Lunch', amount: '15', categoryId: 'food', paymentMethodId: 'card' },
    ]);
  });

  test('whose own currency is in doubt is asked after the other is saved', async () => {
    const { say, answer, voice, prices } = await after(['lunch 100 baht cash']);
    await answer(await say('visa 30 dollars cash and taxi 300 cash'));
    expect(await prices()).toEqual(['100 THB', '30 USD']);
    expect(voice.waiting.all()).toMatchObject([{ asked: ['currency'], heard: { transcript: 'taxi 300 cash' } }]);
  });

  test('after a late refund is still in the money last spent', async () => {
    const said = ['jacket 8,000 yen card', 'lunch 15 euros card', 'jacket refund 8,000 yen', 'taxi 20 cash'];
    expect(await (await after(said)).prices()).toContain('20 EUR');
  });

  test('after a withdrawal in the same breath is not lost', async () => {
    const { say, list } = await setUpVoice();
    expect(await say('took out 100 euros and bought lunch for 9 cash')).toMatchObject({
      answers: { item: 'Lunch', typedAmount: '9' },
    });
    expect(await list('exchanges')).toMatchObject([{ gotAmount: '100', gaveAmount: '100' }]);
  });

  test('paid by two is their two parts, and never the total as well', async () => {
    const { say, answer, list } = await setUpVoice(TEAM);
    await answer(await say('dinner 70 card, Ana paid 5 and Ben paid 65'));
    expect(await list('expenses')).toMatchObject([
      { item: 'Dinner', amount: '5', payerId: 'Ana' },
      { item: 'Dinner', amount: '65', payerId: 'Ben' },
    ]);
  });

  test.each([
    ['dinner 80 card, Ben had 30 and I had 50', { shares: { Ben: '30', Sam: '50' }, splitMode: 'amounts' }],
    ['coffee at 8 am 3 euros cash', { occurredAt: `${TODAY}T08:00:00.000Z` }],
    ['concert at 8 pm 30 euros cash', { occurredAt: expect.stringContaining('T12:00') }],
    ['hotel for five nights 300 euros card', { spread: { from: TODAY, to: '2026-06-14' } }],
    ['hotel for five nights 300 euros card on May 3rd', { day: '2026-05-03', spread: null }],
  ])('“%s” stores %j', async (sentence, fields) => {
    expect(await (await after([sentence], TEAM)).saved()).toMatchObject([fields]);
  });

  test('of a vague day waits for its day', async () => {
    const { say, voice, saved, trip } = await setUpVoice();
    const { id } = await say('dinner 30 euros card a few days ago');
    await expect(voice.save(id)).rejects.toThrow('Choose the day.');
    await voice.waiting.revise(id, (entry) => withDay(entry, '2026-06-06', { trip, people: [] }));
    await voice.save(id);
    expect(await saved()).toMatchObject([{ day: '2026-06-06' }]);
  });
});

describe('cash', () => {
  test('a withdrawal spends only its fee, and Undo takes back both', async () => {
    const { tell, list } = await setUpVoice({ homeCurrency: 'USD' });
    const reply = await tell('withdrew 30,000 yen, fee 220');
    expect(await list('exchanges')).toMatchObject([{ gotAmount: '30000', gotCurrency: 'JPY', isWithdrawal: true }]);
    expect(await list('expenses')).toMatchObject([{ amount: '220', currency: 'JPY', paymentMethodId: 'card' }]);
    await reply.undo();
    expect([await list('exchanges'), await list('expenses')]).toEqual([[], []]);
  });

  test('an exchange with one side waits for the other, across a restart', async () => {
    const { say, answer, list, relaunch } = await setUpVoice({ homeCurrency: 'USD', zone: 'America/Guatemala' });
    const entry = await say('I changed 200 dollars at the border');
    expect(await relaunch()).toMatchObject([{ id: entry.id, asked: ['amount'] }]);
    await answer(entry, { typedAmount: '1500' });
    expect(await list('exchanges')).toMatchObject([
      { gaveAmount: '200', gaveCurrency: 'USD', gotAmount: '1500', gotCurrency: 'GTQ' },
    ]);
  });

  test('the card of an exchange says which expenses it converts again', async () => {
    const { tell } = await after(['taxi 80 quetzales cash'], { homeCurrency: 'USD' });
    expect((await tell('changed 200 dollars for 1,600 quetzales')).detail).toContain('1 cash entry in GTQ');
  });
});

describe('money handed over', () => {
  test('is no spending, and Undo takes back each giver’s', async () => {
    const { tell, list } = await setUpVoice(TEAM);
    const reply = await tell('everyone put 100 in the fund');
    expect(reply.title).toBe('€100.00 each · 3 people to the team fund');
    expect((await list('handovers')).map(({ fromId, toId }) => `${fromId}>${toId}`)).toEqual([
      'Sam>fund',
      'Ana>fund',
      'Ben>fund',
    ]);
    expect(await list('expenses')).toEqual([]);
    await reply.undo();
    expect(await list('handovers')).toEqual([]);
  });

  test('by someone unnamed waits for the giver', async () => {
    const { say, voice, answer, list, relaunch } = await setUpVoice(TEAM);
    const entry = await say('she paid me back 20');
    await expect(voice.save(entry.id)).rejects.toThrow('Choose who gave it.');
    await answer(entry, { handover: { giverIds: ['Ana'], takerId: 'Sam' } });
    expect([await list('handovers'), await relaunch()]).toMatchObject([[{ fromId: 'Ana', toId: 'Sam' }], []]);
  });
});

describe('a change', () => {
  test.each([
    ['make that 16', '€15.00 → €16.00', { amount: '16', convertedAmount: '16' }],
    ['add a 2 euro tip to that', '€15.00 → €17.00', { amount: '17' }],
    ['actually that was cash', 'Card → Cash', { paymentMethodId: 'cash' }],
    ['that was yesterday', 'Today → Yesterday', { day: '2026-06-09' }],
    ['that was for everyone', 'Ana → Everyone', { shares: { Sam: '1', Ana: '1', Ben: '1' } }],
    ['that was for Ben too', 'Ana → Ana, Ben', { shares: { Ana: '1', Ben: '1' } }],
    ['that was for Ben instead of Ana', 'Ana → Ben', { shares: { Ben: '1' } }],
    ['take Ana off that', 'Ana → Unassigned', { splitMode: 'equal' }],
    ['reduce the lunch by 5', '€15.00 → €10.00', { amount: '10' }],
    ['spread the lunch over four nights', 'One day → Over 4 days', { item: 'Lunch', spread: { to: '2026-06-13' } }],
    ['add Ben to that', 'Ana → Ana, Ben', { shares: { Ana: '1', Ben: '1' } }],
  ])('“%s” shows %s, and is undone whole', async (sentence, title, fields) => {
    const { tell, list } = await after(['taxi 9 euros cash', 'lunch for Ana 15 euros card'], TEAM);
    const [taxi, { updatedAt, ...lunch }] = await list('expenses');
    const reply = await tell(sentence);
    expect(reply.title).toBe(title);
    expect(await list('expenses')).toMatchObject([taxi, fields]);
    await reply.undo();
    expect(await list('expenses')).toEqual([taxi, { ...lunch, updatedAt: expect.any(String) }]);
  });

  test('reads its number in the currency of the entry that it changes', async () => {
    const { tell } = await after(['ramen 900 yen cash', 'taxi 9 euros cash']);
    expect((await tell('change the ramen to eight fifty')).title).toBe('¥900 → ¥850');
  });

  test('asks which when several fit, or when “that” is over ten minutes old', async () => {
    const { say, voice, clock, prices, list } = await after(['taxi 9 euros cash', 'taxi to the port 12 euros cash']);
    expect((await say('change the taxi to 10')).asked).toEqual(['target']);
    clock.set(`${TODAY}T12:11:00.000Z`);
    const entry = await say('make that 14');
    expect([entry.asked, await prices()]).toEqual([['target'], ['12 EUR', '9 EUR']]);
    await voice.chooseTarget(entry.id, (await list('expenses'))[0]);
    await voice.save(entry.id);
    expect(await prices()).toEqual(['12 EUR', '14 EUR']);
  });

  test.each([
    ['took out 200 euros, fee 3', 'exchanges', { gotAmount: '250', gaveAmount: '250' }],
    ['Ben paid me back 200', 'handovers', { amount: '250' }],
  ])('after “%s” is of that, and not of the last expense', async (sentence, kind, fields) => {
    const { tell, list, prices } = await after(['lunch 15 euros card', sentence], TEAM);
    const before = await prices();
    await tell('make that 250');
    expect([await list(kind), await prices()]).toMatchObject([[fields], before]);
  });

  test.each(['change Ben’s payment to 10', 'change the card one to 10', 'change the one before that to 10'])(
    '“%s” asks which',
    async (sentence) => {
      const { say } = await after(['Ben paid me back 5', 'lunch 15 euros card', 'dinner 30 euros cash'], TEAM);
      expect((await say(sentence)).asked).toEqual(['target']);
    },
  );

  test('finds its entry by the old amount, and one giver among several by name', async () => {
    const said = [
      'everyone put 600 in the fund',
      'coffee 5 euros cash',
      'museum 12 euros card',
      'that was 6 not 5',
      'change Ben’s dues to 300',
    ];
    const { prices, list } = await after(said, TEAM);
    expect([await prices(), (await list('handovers')).map(({ amount }) => amount)]).toEqual([
      ['12 EUR', '6 EUR'],
      ['600', '600', '300'],
    ]);
  });

  test('of “that” is of whatever was last spoken of', async () => {
    const { say, prices } = await after([
      'ramen 9 euros cash',
      'museum 15 euros card',
      'change the ramen to 10',
      'no make that 11',
    ]);
    const taxi = await say('taxi 20 euros');
    expect([await say('make that 22'), await prices()]).toEqual([taxi, ['11 EUR', '15 EUR']]);
  });

  test('cannot make a refund more than was paid', async () => {
    const { tell } = await after(['hotel 200 euros card', 'hotel refund 50 euros']);
    expect((await tell('make that 500')).detail).toContain('more than was paid');
  });

  test('leaves an amount that the card’s charge or exact parts depend on to the form', async () => {
    const { tell, expenses, trip, prices } = await after(['dinner 80 card, Ben had 30 and I had 50'], TEAM);
    expect(await tell('make that 90')).toMatchObject({ title: 'Nothing changed', opens: { screen: 'Expense' } });
    const money = { amount: '20', currency: 'USD' };
    await expenses.add(trip.id, expenseInput(money), {
      ownRate: { source: 'charged', charged: '18', homeCurrency: 'EUR', ...money },
    });
    expect((await tell('make that 30')).detail).toContain('The card charged €18.00');
    expect(await prices()).toEqual(['20 USD', '80 EUR']);
  });

  test('of a budget is taken back by saying “undo”', async () => {
    const { tell, list } = await after(['lunch 15 euros card', 'set the food budget to 300']);
    expect((await tell('raise the food budget by 50')).title).toBe('€300.00 → €350.00');
    expect((await tell('undo')).title).toBe('Undone');
    expect((await tell('set the food budget to 9,000 yen')).title).toBe('Nothing changed');
    expect(await list('budgets')).toMatchObject([{ categoryId: 'food', amount: '300', currency: 'EUR' }]);
  });
});

describe('nothing is written', () => {
  async function watched() {
    const app = await after(
      ['ramen 12 euros cash for everyone, Ana paid', 'taxi 30 euros card yesterday', 'took out 200 euros'],
      { ...TEAM, endDate: '2026-06-19' },
    );
    await createBudgetService(app).set(app.trip.id, 'food', '130');
    const writes = [];
    app.repository.subscribe((change) => writes.push(change));
    return { ...app, writes };
  }

  test.each([
    ['how much today', '€12.00 spent'],
    ['how much have we spent', '€42.00 spent'],
    ['what’s left for food', '€118.00 left for Food'],
    ['how much can I spend today', '€2.00 over today'],
    ['what does Ben owe', 'Ben · Owes €4.00'],
    ['who owes what', '2 payments to settle up'],
    ['how much cash do I have', 'My cash: €200.00'],
    ['find the taxis', '€30.00 for “taxis”'],
    ['what’s 3,000 yen in dollars', 'No rate for ¥3,000'],
    ['what’s the weather like', 'No answer to that'],
    ['don’t add 500 rupees for dinner cash', 'Nothing saved'],
    ['delete the 500 rupees cash dinner', 'No such entry'],
  ])('by “%s”, which shows “%s”', async (sentence, title) => {
    const { tell, writes } = await watched();
    expect([spaced((await tell(sentence)).title), writes]).toEqual([title, []]);
  });

  test('by asking to delete, which only names the entry', async () => {
    const { voice, trip, writes } = await watched();
    expect(await voice.log(trip.id, 'delete the taxi')).toMatchObject({ toDelete: [{ expense: { item: 'Taxi' } }] });
    expect(await voice.log(trip.id, 'scratch that')).toMatchObject({ toDelete: [{ exchange: { gotAmount: '200' } }] });
    expect(writes).toEqual([]);
  });

  test('until Log it anyway', async () => {
    const { tell, prices, answer, voice } = await setUpVoice();
    const { logAnyway } = await tell('almost bought a jacket for 80 euros card');
    expect(await prices()).toEqual([]);
    await answer(voice.waiting.find((await logAnyway()).entryId));
    expect(await prices()).toEqual(['80 EUR']);
  });
});
