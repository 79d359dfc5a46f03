import { isWorthAsking, retryDelay, type Need } from '@/lib/domain/rates/needs';
import type { Core } from '@/lib/services/core';
import { LISTS_SCOPE } from '@/lib/storage/records';
import type { Change } from '@/lib/storage/writer';
import type { Day, Id } from '@/types/basics';
import type { RateProblem } from '@/types/rates';
import { rateBudgets } from './budgetRates';
import { createDayFetcher, type RateAdapters } from './fetchDay';
import { breathe, repriceTrip, type Outcomes } from './reprice';

const WATCHED_TABLES = ['trips', 'expenses', 'handovers', 'exchanges', 'budgets'];

/**
 * Keeps every trip's conversions up to date. Sweeps run one at a time and never wait for the network:
 * a sweep starts the requests that it finds a need for, and each answer calls for another sweep.
 */
export function createResolver(core: Core, adapters: RateAdapters) {
  const { repository, clock } = core;
  const fetchDay = createDayFetcher(core, adapters);
  const changedTrips = new Set<Id>();
  const needsByTrip = new Map<Id, Need[]>();
  /** A day stays here until its answer has reached the entries, so that it is not asked for twice. */
  const requests = new Map<Day, Promise<RateProblem>>();
  const askedThisAttempt = new Set<Day>();
  let outcomes: Outcomes = new Map();
  let hasSeenAllTrips = false;
  let isRunning = false;
  let lastSweep = Promise.resolve();
  let isSweepQueued = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retries = 0;

  async function sweep() {
    const answered = outcomes;
    outcomes = new Map();
    const tripIds = new Set([...changedTrips, ...needsByTrip.keys()]);
    changedTrips.clear();
    if (!hasSeenAllTrips) {
      hasSeenAllTrips = true;
      for (const { id } of await repository.read((ledger) => ledger.list('trips'))) tripIds.add(id);
    }
    for (const tripId of tripIds) {
      const needs = [...(await repriceTrip(repository, tripId, answered)), ...(await rateBudgets(repository, tripId))];
      if (needs.length > 0) needsByTrip.set(tripId, needs);
      else needsByTrip.delete(tripId);
    }
    if (!isRunning) return;
    const now = clock.now();
    for (const need of [...needsByTrip.values()].flat().sort((a, b) => (a.day < b.day ? -1 : 1))) {
      if (need.reason === 'pending') restartBackOff();
      if (isWorthAsking(need, now) && (need.reason === 'pending' || !askedThisAttempt.has(need.day)))
        void ask(need.day);
    }
  }

  /** Resolves once a sweep that starts after this call has ended. */
  function sweepSoon(): Promise<void> {
    if (isSweepQueued) return lastSweep;
    isSweepQueued = true;
    lastSweep = lastSweep.then(breathe).then(async () => {
      isSweepQueued = false;
      // If storage fails, the entries stay flagged as they are, and the timer starts over with every trip.
      await sweep().catch(() => (hasSeenAllTrips = false));
      armTimer();
    });
    return lastSweep;
  }

  function ask(day: Day): Promise<RateProblem> {
    askedThisAttempt.add(day);
    const request =
      requests.get(day) ??
      fetchDay(day).then(async (problem) => {
        outcomes.set(day, problem);
        await sweepSoon();
        requests.delete(day);
        armTimer();
        return problem;
      });
    requests.set(day, request);
    return request;
  }

  function attempt() {
    askedThisAttempt.clear();
    void sweepSoon();
  }

  function restartBackOff() {
    clearTimeout(timer);
    timer = undefined;
    retries = 0;
  }

  // A hotel's log-in page looks like a connection, and no event tells when the real one begins.
  function armTimer() {
    if (needsByTrip.size === 0 && hasSeenAllTrips) return restartBackOff();
    if (!isRunning || timer !== undefined || requests.size > 0) return;
    timer = setTimeout(() => {
      timer = undefined;
      retries++;
      attempt();
    }, retryDelay(retries));
  }

  function onChange({ tables, scopes }: Change) {
    // Whether a method is cash matters to every trip. A deletion names all tables, but only its own scope.
    if (tables.has('paymentMethods') && scopes.has(LISTS_SCOPE)) hasSeenAllTrips = false;
    else if (!WATCHED_TABLES.some((table) => tables.has(table))) return;
    for (const scope of scopes) if (scope !== LISTS_SCOPE) changedTrips.add(scope);
    void sweepSoon();
  }

  return {
    /** Asks for a day now, unless that is under way, and resolves when its entries have the answer. */
    ask,

    start(): () => void {
      isRunning = true;
      hasSeenAllTrips = false;
      const stops = [
        repository.subscribe(onChange),
        adapters.connectivity.onChanceToRetry(() => {
          restartBackOff();
          attempt();
        }),
      ];
      attempt();
      return () => {
        isRunning = false;
        restartBackOff();
        stops.forEach((stop) => stop());
      };
    },

    /** Resolves when no sweep or request is under way. */
    async whenIdle(): Promise<void> {
      for (let seen; seen !== lastSweep || requests.size > 0;) {
        seen = lastSweep;
        await Promise.all([seen, ...requests.values()]);
      }
    },
  };
}
