import type { Day } from '@/types/basics';
import type { Trip } from '@/types/trip';

/** The phone's own link, or the installed web app's shortcut. Whatever follows is ignored. */
export const isTalkLink = (url: string): boolean =>
  /^(voiceledger:\/*talk\/?([?#]|$)|https?:[^?#]*\?talk([=&#]|$))/i.test(url.trim());

type Dated = Pick<Trip, 'startDate' | 'endDate' | 'createdAt' | 'isSample'>;

/** Of the trips that include today, the one begun last. The sample serves only someone with no trip of their own. */
export function tripInProgress<Candidate extends Dated>(trips: Candidate[], today: Day): Candidate | undefined {
  const own = trips.filter(({ isSample }) => !isSample);
  const begun = ({ startDate, createdAt }: Dated) => startDate + createdAt;
  return (own.length > 0 ? own : trips)
    .filter(({ startDate, endDate }) => startDate <= today && today <= (endDate ?? today))
    .sort((a, b) => (begun(a) < begun(b) ? 1 : -1))[0];
}
