import { hasPassed } from '@/lib/domain/rates/dayRate';
import type { Core } from '@/lib/services/core';
import { cacheTable } from '@/lib/storage/queries/ratesCache';
import type { Day } from '@/types/basics';
import type { Connectivity } from '@/types/adapters';
import type { RateProblem, RateProvider } from '@/types/rates';

export interface RateAdapters {
  connectivity: Connectivity;
  rateProvider: RateProvider;
}

const PARALLEL_REQUESTS = 4;

/** Fetches and caches a day's table, a few at a time. Gives the reason for any entry that it leaves unconverted. */
export function createDayFetcher({ repository, clock }: Core, { connectivity, rateProvider }: RateAdapters) {
  const waiting: (() => void)[] = [];
  let running = 0;

  async function fetchDay(day: Day): Promise<RateProblem> {
    if (!(await connectivity.isOnline())) return 'offline';
    const isFinal = hasPassed(day, clock.now());
    const quotes = await rateProvider.fetchQuotes(day);
    if (Object.keys(quotes).length > 0) await repository.write((ledger) => cacheTable(ledger, day, quotes, isFinal));
    return 'unsupported';
  }

  return async (day: Day): Promise<RateProblem> => {
    if (running < PARALLEL_REQUESTS) running++;
    else await new Promise<void>((resolve) => waiting.push(resolve));
    const problem = await fetchDay(day).catch(() => 'failed' as const);
    // The latest goes first: it is the one that the user is looking at.
    const next = waiting.pop();
    if (next) next();
    else running--;
    return problem;
  };
}
