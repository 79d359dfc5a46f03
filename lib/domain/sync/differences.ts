import type { Portrait } from './portraits';

export interface Difference {
  label: string;
  before: string;
  after: string;
}

export const differencesOf = (before: Portrait, after: Portrait): Difference[] =>
  Object.entries(before.aspects)
    .map(([label, value]) => ({ label, before: value, after: after.aspects[label] ?? '' }))
    .filter((each) => each.before !== each.after);

const RATE_FIELDS = ['convertedAmount', 'gaveRate', 'homeRate'];

/** Whether all that sets this version of a record apart is that it has no rate yet. */
export const onlyLacksRate = (version: object, differences: Difference[]): boolean =>
  Object.entries(version).some(([field, value]) => RATE_FIELDS.includes(field) && value === null) &&
  differences.every(({ label }) => label === 'Converted');

export const describeDifference = ({ label, before, after }: Difference): string =>
  `${label}: ${before || 'none'} → ${after || 'none'}`;
