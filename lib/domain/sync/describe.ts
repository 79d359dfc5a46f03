import { formatDayFrom, momentAt, timeOf } from '@/lib/domain/days';
import { countOf, joinWithAnd } from '@/lib/domain/text';
import type { Instant, Moment } from '@/types/basics';
import type { FileFault, RestoreCounts, Restored, RestoreReview, SetAsideFile, SyncStatus } from '@/types/sync';
import { megabytes, SYNC_LIMITS } from './faults';

const counted = (counts: Record<string, number>) =>
  joinWithAnd(Object.entries(counts).flatMap(([noun, count]) => (count > 0 ? countOf(count, noun) : [])));

const sentences = (...parts: (string | false | null)[]) => parts.filter(Boolean).join(' ');

function when(instant: Instant, now: Moment): string {
  const moment = momentAt(instant, now.utcOffset);
  return `${formatDayFrom(moment.day, now.day)} at ${timeOf(moment)}`;
}

const WITHOUT_A_FOLDER = {
  deviceOnly: {
    title: 'On this device only',
    detail: 'Your trips are not copied anywhere. Keep a backup file in case this device is lost or cleared.',
  },
  checking: { title: 'Checking iCloud…', detail: '' },
  signedOut: {
    title: 'Signed out of iCloud',
    detail: 'Your trips are on this device only. To sync, sign in to iCloud and turn on iCloud Drive for this app.',
  },
  accountChanged: {
    title: 'The iCloud account has changed',
    detail: 'Sync is paused. Nothing is sent to this account, or taken from it, until you agree.',
  },
};

export function describeStatus(status: SyncStatus, now: Moment): { title: string; detail: string } {
  if (!('syncedAt' in status)) return WITHOUT_A_FOLDER[status.state];
  const unsent = counted({ change: status.changesWaiting, photo: status.photosWaiting });
  const waiting = unsent && `${unsent} waiting.`;
  const last = status.syncedAt && `Last up to date: ${when(status.syncedAt, now)}.`;
  const [title = '', ...detail] = {
    upToDate: ['Up to date', status.syncedAt && when(status.syncedAt, now)],
    waiting: [`${unsent} waiting`, 'Stored on this device, and on the way to iCloud.', last],
    receiving: [
      `${countOf(status.filesComing, 'file')} still to come`,
      'From iCloud, or from your other devices.',
      last,
    ],
    searching: ['Looking for your trips in iCloud…', last],
    empty: ['Nothing in iCloud yet', 'Trips from another device can take a few minutes to appear.'],
    setAside: ['Not everything could be read', last],
    offline: ['Offline', waiting, 'Sync resumes when you are back online.', last],
    full: ['iCloud storage is full', waiting, 'Free some space in iCloud, and sync resumes.', last],
    failed: ['Sync failed', status.reason, waiting, 'It will try again.', last],
  }[status.state] as [string, ...(string | null)[]];
  return { title, detail: sentences(...detail) };
}

const CAUSES: Record<FileFault, string> = {
  damaged: 'damaged or incomplete',
  foreign: 'not made by this app',
  tooLarge: `too large (the limit is ${megabytes(SYNC_LIMITS.fileBytes)}, or ${megabytes(SYNC_LIMITS.textBytes)} unpacked)`,
  newer: 'made by a newer version of the app, so update this one',
};

/** A sentence a cause. Empty when there are none. */
export function describeSetAside(files: SetAsideFile[]): string {
  return sentences(
    ...Object.entries(CAUSES).map(([fault, cause]) => {
      const { length } = files.filter((file) => file.fault === fault);
      return length > 0 && `${countOf(length, 'iCloud file')} set aside: ${cause}.`;
    }),
  );
}

const NOUNS: Record<keyof RestoreCounts, [one: string, many?: string]> = {
  trips: ['trip'],
  expenses: ['expense'],
  photos: ['photo'],
  people: ['person', 'people'],
  budgets: ['budget'],
  exchanges: ['exchange or withdrawal', 'exchanges or withdrawals'],
  handovers: ['record of money handed over', 'records of money handed over'],
};

/** Empty when all are zero. */
export const describeCounts = (counts: Partial<RestoreCounts>): string =>
  joinWithAnd(
    (Object.keys(NOUNS) as (keyof RestoreCounts)[]).flatMap((kind) =>
      counts[kind] ? countOf(counts[kind], ...NOUNS[kind]) : [],
    ),
  );

export function describeReview({ additions, choices }: RestoreReview): string {
  const added = describeCounts(additions);
  const ticked = choices.filter(({ isSuggested }) => isSuggested).length;
  return sentences(
    added && `It adds ${added}.`,
    ticked > 0
      ? `${countOf(ticked, 'thing is', 'things are')} ticked so that both phones agree. Untick what should stay as it is here.`
      : `Pick what ${added && 'else '}to take from it. The rest stays as it is on this device.`,
  );
}

function describeAdded(restored: Restored): string {
  const { sharedTrip, trips, changed, deleted } = restored;
  const added = describeCounts({ ...restored, ...(sharedTrip && { trips: 0 }) });
  if (!sharedTrip) return added ? `Restored ${added}.` : 'The file added no trips, expenses or photos.';
  const name = `“${sharedTrip.name}”`;
  if (trips > 0) return `Added ${name}${added && `, with ${added}`}.`;
  if (added) return `Added ${added} to ${name}.`;
  return changed + deleted > 0 ? `Updated ${name}.` : `The file added nothing to ${name}.`;
}

export const describePhotosLeftOut = (count: number): string =>
  `The file lacks ${countOf(count, 'photo')} that this device has not received yet.`;

export function describeRestored(restored: Restored): string {
  const { questions, changed, deleted, declined } = restored;
  return sentences(
    describeAdded(restored),
    questions > 0 && `${countOf(questions, 'entry waits', 'entries wait')} for your answer.`,
    changed > 0 && `Made ${countOf(changed, 'change')}.`,
    deleted > 0 && `Made ${countOf(deleted, 'deletion')}.`,
    declined > 0 && `Kept ${countOf(declined, 'thing')} the way this device has ${declined === 1 ? 'it' : 'them'}.`,
  );
}
