import fc from 'fast-check';
import { expect, test } from 'vitest';
import { rankEnglishLocales } from './englishLocales';
import { stepHold } from './hold';

const press = { type: 'press', at: 0 };
const release = { type: 'release', at: 900 };
const [start, end, timeout, interrupt] = ['start', 'end', 'timeout', 'interrupt'].map((type) => ({ type }));
const partial = (text) => ({ type: 'result', transcripts: [{ text }], isFinal: false });
const final = (text) => ({ type: 'result', transcripts: [{ text }], isFinal: true });
const error = (fault) => ({ type: 'error', fault });
const slide = (isOff) => ({ type: 'slide', isOff });
const toggle = (at) => ({ type: 'toggle', at });
const onOldIos = (text) => ({ ...partial(text), mayHaveRestarted: true });
const heard = (text, ending = 'whole') => ({ type: 'heard', transcripts: [{ text }], ending });
const unsettled = (text) => heard(text, 'unsettled');
const cutOff = (text) => heard(text, 'cutOff');
const missed = { type: 'missed' };
const broken = { type: 'blocked', obstacle: 'broken' };
const cancelled = { type: 'cancelled' };

const COMMANDS = ['listen', 'stop', 'abort'];

function run(events) {
  let hold = null;
  const effects = events.flatMap((event) => {
    const [next, ...caused] = stepHold(hold, event);
    hold = next;
    return caused;
  });
  return {
    hold,
    commands: effects.map(({ type }) => type).filter((type) => COMMANDS.includes(type)),
    outcomes: effects.filter(({ type }) => type !== 'wait' && !COMMANDS.includes(type)),
  };
}

const tea = partial('tea 3 euros');
const sequences = {
  'a final replaces its partials': [[start, partial('tee'), release, timeout, final('tea 3'), end], heard('tea 3')],
  'several finals are joined': [
    [start, final('tea'), final(' 3 euros'), partial('cash'), release, timeout, end],
    unsettled('tea 3 euros cash'),
  ],
  'an empty final leaves a good partial': [[start, tea, release, timeout, final(' '), end], unsettled('tea 3 euros')],
  'a client error and no final after release': [
    [start, tea, release, timeout, error('broken'), end],
    unsettled('tea 3 euros'),
  ],
  'no-speech after good partials': [[start, tea, release, timeout, error('silence'), end], unsettled('tea 3 euros')],
  'no-speech while still held': [[start, tea, error('silence'), end, release, timeout], unsettled('tea 3 euros')],
  'end never arrives': [[start, tea, release, timeout, timeout], unsettled('tea 3 euros')],
  'end arrives after the watchdog': [
    [start, tea, release, timeout, timeout, final('tea 3 euros'), end],
    unsettled('tea 3 euros'),
  ],
  'the last word comes after release': [
    [start, tea, release, partial('tea 3 euros 50'), timeout, end],
    unsettled('tea 3 euros 50'),
  ],
  'late events of the hold before, ahead of start': [
    [final('taxi 9'), end, start, tea, release, timeout, end],
    unsettled('tea 3 euros'),
  ],
  'a late end of the hold before, after start': [
    [start, end, tea, release, timeout, final('tea 3 euros cash'), end],
    heard('tea 3 euros cash'),
  ],
  'a call stops the recogniser': [[start, tea, error('broken'), end, release], cutOff('tea 3 euros')],
  'a call takes the touch': [[start, tea, interrupt, end], cutOff('tea 3 euros')],
  'the recogniser fails before any word': [[start, error('broken'), end, release], broken],
  'the recogniser fails to start': [[error('broken'), end, release], broken],
  'Android refuses to stop a silent hold': [[start, release, timeout, error('broken'), end], missed],
  'the recogniser ends during the hold': [
    [start, final('hotel card 100'), end, release, timeout],
    unsettled('hotel card 100'),
  ],
  'growing results are each marked final': [
    [start, final('lunch'), final('Lunch 15'), final('lunch 15 euros'), final('lunch 15 euros.'), release, end],
    heard('lunch 15 euros.'),
  ],
  'a number grows from one final to the next': [
    [start, final('hotel 100'), final('hotel 120'), final('hotel 125 euros'), release, end],
    heard('hotel 125 euros'),
  ],
  'another price for the same item is no repeat': [
    [start, final('coffee 3'), final('coffee 4 euros'), release, end],
    heard('coffee 3 coffee 4 euros'),
  ],
  'a partial repeats the finals before it': [
    [start, final('lunch'), final('15'), partial('lunch 15 euros'), release, end],
    unsettled('lunch 15 euros'),
  ],
  'iOS starts over after a pause': [
    [start, ...['lunch', 'lunch 15 euros', 'by', 'by card'].map(onOldIos), release, final('by card'), end],
    heard('lunch 15 euros by card'),
  ],
  'iOS starts over with a word like the first': [
    [start, ...['Car rental €80', 'Card'].map(onOldIos), release, final('Card'), end],
    heard('Car rental €80 Card'),
  ],
  'iOS starts over with a number after a count': [
    [start, ...['2 coffees', '7', '€7 cash'].map(onOldIos), release, final('€7 cash'), end],
    heard('2 coffees €7 cash'),
  ],
  'iOS writes a long price in figures': [
    [start, ...['Tea four dollars and five cents', 'Tea $4.05'].map(onOldIos), release, end],
    unsettled('Tea $4.05'),
  ],
  'iOS revises its words': [
    [start, ...['launch', 'lunch fifteen', 'Lunch €15'].map(onOldIos), release, end],
    unsettled('Lunch €15'),
  ],
  'iOS rewrites a number': [[start, ...['twenty five euros', '€25'].map(onOldIos), release, end], unsettled('€25')],
  'the app is left after release': [[start, tea, release, interrupt, timeout, end], unsettled('tea 3 euros')],
  'the hold reaches its limit': [[start, tea, timeout, release], cutOff('tea 3 euros')],
  'nothing is said': [[start, release, timeout, error('silence'), end], missed],
  'under half a second': [[start, tea, { type: 'release', at: 499 }, end], missed],
  'exactly half a second': [[start, tea, { type: 'release', at: 500 }, end], unsettled('tea 3 euros')],
  'sliding off': [[start, tea, slide(true), release, final('tea 3 euros'), end], cancelled],
  'sliding off and back': [[start, tea, slide(true), slide(false), release, end], unsettled('tea 3 euros')],
  'permission is gone': [[error('denied'), end, release], { type: 'blocked', obstacle: 'denied' }],
};

test.each(Object.entries(sequences))('%s', (_, [events, outcome]) => {
  expect(run([press, ...events])).toMatchObject({ hold: null, outcomes: [outcome] });
});

test('the microphone stays open for a moment after release', () => {
  expect(run([press, start, release]).commands).toEqual(['listen']);
  expect(run([press, start, release, timeout]).commands).toEqual(['listen', 'stop']);
});

test('words that are still coming put off the stop, but not for ever', () => {
  let [hold] = [press, start, tea, release].reduce(([last], event) => stepHold(last, event), [null]);
  const waits = Array.from({ length: 6 }, (_, index) => {
    const [next, ...effects] = stepHold(hold, partial(`tea ${index}`));
    hold = next;
    return effects.length;
  });
  expect(waits).toEqual([1, 1, 1, 1, 0, 0]);
});

test('the rivals of each stretch become rival sentences', () => {
  const rivals = (...pairs) => ({
    ...final(''),
    transcripts: pairs.map(([text, confidence]) => ({ text, confidence })),
  });
  const events = [rivals(['taxi', 0.8], ['tax', 0.2]), rivals(['60 euros', 0.6], ['16 euros', 0.3])];
  expect(run([press, start, ...events, release, end]).outcomes[0].transcripts).toMatchObject([
    { text: 'taxi 60 euros', confidence: 1 },
    { text: 'taxi 16 euros', confidence: 0.5 },
    { text: 'tax 60 euros', confidence: 0.25 },
  ]);
});

test.each([
  ['let go', [release, timeout], 'whole'],
  ['followed by another', [release, { type: 'press', at: 1000 }], 'whole'],
  ['interrupted', [interrupt], 'cutOff'],
  ['left without a microphone', [error('noMicrophone')], 'cutOff'],
])('a recording that is %s is handed over and never aborted', (_, events, ending) => {
  const finish = async () => [];
  const { commands, outcomes } = run([press, { ...start, finish }, ...events]);
  expect(outcomes).toEqual([{ type: 'recorded', finish, ending }]);
  expect(commands).not.toContain('abort');
});

test('a start that arrives after release is aborted', () => {
  expect(run([press, release, start, tea, end])).toEqual({
    hold: null,
    commands: ['listen', 'abort', 'abort'],
    outcomes: [missed],
  });
});

test('a tap starts it and a second tap stops it', () => {
  expect(run([toggle(0), start, tea, toggle(3000), timeout, end]).outcomes).toMatchObject([unsettled('tea 3 euros')]);
});

test('a second tap that comes as press, release and click stops it once', () => {
  const events = [toggle(0), start, tea, { type: 'press', at: 899 }, release, toggle(901), timeout, end];
  expect(run(events)).toMatchObject({ hold: null, outcomes: [unsettled('tea 3 euros')] });
});

test('the next hold starts at once, and unfinished words of the last are confirmed', () => {
  const next = [{ type: 'press', at: 1000 }, end, start, final('bus 2'), { type: 'release', at: 2000 }, end];
  expect(run([press, start, tea, release, ...next]).outcomes).toMatchObject([cutOff('tea 3 euros'), heard('bus 2')]);
});

test('whatever happens, each hold has one outcome and timeouts end it', () => {
  const anyEvent = fc.oneof(
    fc.record({ type: fc.constantFrom('press', 'release', 'toggle'), at: fc.nat(3000) }),
    fc.constantFrom(start, end, timeout, interrupt, tea, final('cash'), final(''), slide(true), slide(false)),
    fc.constantFrom('silence', 'broken', 'denied').map(error),
  );
  fc.assert(
    fc.property(fc.array(anyEvent, { maxLength: 40, size: 'max' }), (events) => {
      const { hold, commands, outcomes } = run([...events, timeout, timeout]);
      expect(hold).toBeNull();
      expect(outcomes).toHaveLength(commands.filter((command) => command === 'listen').length);
    }),
  );
});

test('the user’s own English comes first, and other languages are left out', () => {
  const offered = ['de-DE', 'en-AU', 'en-GB', 'en-IN', 'en-US'];
  expect(rankEnglishLocales(offered, ['hi-IN', 'en-IN'])).toEqual(['en-IN', 'en-US', 'en-GB', 'en-AU']);
});
