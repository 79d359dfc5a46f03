import { expect, test } from 'vitest';
import config from '@/app.config';
import manifest from '@/public/manifest.json';
import { isTalkLink, tripInProgress } from './talkShortcut';

const trip = (name, startDate, endDate, rest = {}) => ({
  name,
  startDate,
  endDate,
  createdAt: '1',
  isSample: false,
  ...rest,
});
const chosen = (...trips) => tripInProgress(trips, '2026-06-10')?.name;

test('a trip is in progress from its first day to its last, or with no end', () => {
  expect(chosen(trip('first', '2026-06-10', '2026-06-20'))).toBe('first');
  expect(chosen(trip('last', '2026-06-01', '2026-06-10'))).toBe('last');
  expect(chosen(trip('open', '2025-01-01', null))).toBe('open');
  expect(chosen(trip('over', '2026-06-01', '2026-06-09'), trip('ahead', '2026-06-11', null))).toBeUndefined();
});

test('of several, it is the one begun last, and never the sample beside a real trip', () => {
  const sample = trip('sample', '2026-06-09', null, { isSample: true });
  expect(chosen(trip('side', '2026-06-08', '2026-06-12'), trip('long', '2026-01-01', null), sample)).toBe('side');
  expect(chosen(trip('old', '2026-06-08', null), trip('new', '2026-06-08', null, { createdAt: '2' }))).toBe('new');
  expect(chosen(sample, trip('over', '2026-06-01', '2026-06-09'))).toBeUndefined();
  expect(chosen(sample)).toBe('sample');
});

test('the links that the builds declare are talk links, and their neighbours are not', () => {
  const links = [
    `${config.scheme}://talk`,
    'VoiceLedger:///Talk/?x=1',
    new URL(manifest.shortcuts[0].url, 'https://example.org/ledger/').href,
  ];
  const others = ['voiceledger://', 'voiceledger://talking', 'https://example.org/talk', 'https://example.org/?talks'];
  expect([...links, ...others].filter(isTalkLink)).toEqual(links);
});
