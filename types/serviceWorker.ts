/** What a page, or an older service worker, asks of a service worker. */
export type WorkerRequest =
  /** Serve the pages that were loaded without you. */
  | 'claim'
  /** Speech is in use, so fetch your version's files for it. */
  | 'fetch-speech'
  /** Answered with a boolean, on the port that comes with it. */
  | 'may-take-over'
  | 'take-over';
