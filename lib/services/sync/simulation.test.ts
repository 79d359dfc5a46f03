import { expect, test } from 'vitest';
import { simulateMany } from '@/test/sync/simulation';

test('over 200 histories, three devices converge and nothing is lost, brought back or left dangling', async () => {
  const counts = await simulateMany(200);
  // Otherwise the histories would be too tame to prove anything.
  for (const [event, count] of Object.entries(counts)) expect(count, event).toBeGreaterThan(5);
}, 600_000);
