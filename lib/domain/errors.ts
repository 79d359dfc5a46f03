/** Input that the app turns down. Its message is written for the user and names the cause. */
export class Refusal extends Error {}

// Matched by their words, because native modules and SQLite's worker pass on nothing else.
const STORAGE_FAULTS: [RegExp, string][] = [
  [
    /QuotaExceededError|QUOTA_REACHED|NO_DEVICE_SPACE|SQLITE_FULL|disk is full|ENOSPC|no space left|enough (free )?space|out of space|NSCocoaErrorDomain Code=640/i,
    'This device’s storage is full. Free some space, then try again.',
  ],
  // All that SQLite says of a write that was cut short.
  [/disk I\/O error/, 'This device’s storage may be full. Free some space, then try again.'],
];

const withCauses = (error: unknown, depth = 4): string =>
  error instanceof Error && error.cause && depth > 0 ? `${error} ${withCauses(error.cause, depth - 1)}` : String(error);

/** What to tell the user of a failure. */
export function messageOf(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const account = withCauses(error);
  const fault = STORAGE_FAULTS.find(([pattern]) => pattern.test(account));
  return fault?.[1] ?? (error instanceof Error ? error.message : account);
}
