/** Long enough to gather a save with its rate and position, short enough to pass before the phone is pocketed. */
const QUIET_MS = 2000;
const IDLE_MS = 60_000;

/**
 * Runs `round` once things have been quiet for a moment, and then again by itself: soon while it answers that files
 * are on the move, at growing intervals up to a minute, since iCloud does not call back.
 */
export function createSchedule(round: () => Promise<boolean>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let busyWait = QUIET_MS;
  let isRunning = false;
  let isWanted = false;
  let isStopped = false;

  function runAfter(delay: number) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(run, delay);
  }

  async function run() {
    isRunning = true;
    isWanted = false;
    const isBusy = await round().catch(() => false);
    isRunning = false;
    busyWait = isBusy && !isWanted ? Math.min(busyWait * 1.5, IDLE_MS) : QUIET_MS;
    runAfter(isBusy || isWanted ? busyWait : IDLE_MS);
  }

  return {
    soon() {
      isWanted = true;
      busyWait = QUIET_MS;
      if (!isRunning) runAfter(QUIET_MS);
    },
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
