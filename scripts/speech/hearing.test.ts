import { beforeAll, expect, test } from 'vitest';
import { clatter, clip, joined, noise, silence } from '@/test/clips/sounds';
import { loadHearing } from './hearing';

const LISBON = { home: 'EUR' };
const LUNCH = { item: 'Lunch', amount: '15', currency: 'EUR', payment: 'Card', ask: [] };

const lunch = clip('lunch');

let hear;
beforeAll(async () => void (hear = await loadHearing()), 300_000);

test.each([
  ['as it is', lunch],
  ['from far away', lunch.map((sample) => sample / 20)],
  ['between long silences', joined(silence(5), lunch, silence(20))],
  ['over a hiss', noise(3, () => 0.005).map((hiss, index) => hiss + (lunch[index] ?? 0))],
])('a plain sentence is saved, %s', async (_, sound) => {
  expect(await hear(sound, LISBON)).toMatchObject(LUNCH);
});

test('the trip’s currency and people are heard', async () => {
  expect(await hear(clip('dinner'), { home: 'USD', used: ['THB'], people: ['Tom', 'Maria', 'Chidi'] })).toMatchObject({
    amount: '450',
    currency: 'THB',
    sharedBy: ['Tom', 'Maria'],
  });
});

test.each([
  ['change', 'make that sixteen'],
  ['handover', 'Ben paid me back twenty'],
])('a %s is heard in its own words', async (name, heard) => {
  expect(await hear(clip(name), { ...LISBON, people: ['Sam', 'Ben'], me: 'Sam' })).toMatchObject({ heard });
});

test('no amount is made up', async () => {
  expect(await hear(clip('taxi'), LISBON)).toMatchObject({ item: 'Taxi', amount: null, ask: ['amount'] });
});

test('a number that the recording ends in the middle of is asked for', async () => {
  expect((await hear(lunch.subarray(0, 16_000), LISBON)).ask).toContain('amount');
});

test.each([
  ['nothing', silence(0)],
  ['silence', silence(2)],
  ['noise', noise(2)],
  ['noise from a microphone that opens late', joined(silence(0.5), noise(2))],
  ['clatter', clatter(3)],
])('%s has no words', async (_, sound) => {
  expect((await hear(sound, LISBON)).heard).toBe('');
});
