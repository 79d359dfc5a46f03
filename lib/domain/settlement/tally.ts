import { OUTSIDE, type Person } from '@/types/people';
import type { Trip } from '@/types/trip';
import { borneByDues } from './dues';
import { addSpending, noSpending, type ExpenseGroup } from './spending';

/** Adds up a trip's expenses, all at once or a page at a time. */
export function createTally(people: Person[], settlesBy: Trip['settlesBy']) {
  const known = new Set(people.map(({ id }) => id));
  const bearers = new Set([...known, OUTSIDE]);
  const shared = noSpending();
  const borne = settlesBy === 'dues' ? noSpending() : shared;
  return {
    /** By who shared each expense, for the table of shares. */
    shared,
    /** By who bears each, for the balances. */
    borne,
    /** `personal` is those among `groups` that are marked so. */
    add(groups: ExpenseGroup[], personal: ExpenseGroup[]) {
      addSpending(shared, groups, known);
      if (borne !== shared) addSpending(borne, borneByDues(groups, personal, known), bearers);
    },
  };
}

export type Tally = ReturnType<typeof createTally>;
