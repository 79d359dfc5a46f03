import { hasOwnRate } from '@/lib/domain/rates/conversion';
import { describeDifference, type Difference } from '@/lib/domain/sync/differences';
import { countOf } from '@/lib/domain/text';
import type { Kind, Stamped } from '@/lib/storage/records';
import type { RestoreChoice } from '@/types/sync';
import type { Trip } from '@/types/trip';

const isProvisional = (record: Stamped<Kind>) =>
  'rateProvisional' in record ? record.rateProvisional : 'gaveRate' in record && !!record.gaveRate?.isProvisional;

export const isFrozenBy = (here: Stamped<Kind>, merged: Stamped<Kind>) => isProvisional(here) && !isProvisional(merged);

/** Nobody edited it: its cash rate moved, or its day's rate became final. */
export const isReconversion = (versions: Stamped<Kind>[], differences: Difference[]): boolean =>
  differences.every(({ label }) => label === 'Converted') &&
  versions.every((version) => !('rateSource' in version && hasOwnRate(version)));

const EXAMPLES = 3;

export const reconversionKey = ({ id }: Trip): string => `change rates ${id}`;

/** One choice for them all, since one new exchange can move hundreds, and would bury the edits among them. */
export function reconversionChoice(trip: Trip, figures: Difference[]): RestoreChoice {
  const more = figures.length - EXAMPLES;
  const lines = [trip.name, ...figures.slice(0, EXAMPLES).map(describeDifference)];
  return {
    key: reconversionKey(trip),
    recordId: trip.id,
    action: 'change',
    title: `A newer rate for ${countOf(figures.length, 'entry', 'entries')}`,
    detail: [...lines, ...(more > 0 ? [`and ${more.toLocaleString()} more`] : [])].join('\n'),
  };
}
