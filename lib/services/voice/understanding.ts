import { timeOf } from '@/lib/domain/days';
import type { Core } from '@/lib/services/core';
import { pace } from '@/lib/services/pace';
import { learnedCategories } from '@/lib/storage/queries/lessons';
import { WAITING_ENTRIES } from '@/lib/storage/queries/waitingEntries';
import type { CurrencyCode, Id, Moment } from '@/types/basics';
import type { Entry } from '@/types/entry';
import type { Intent, ParseContext } from '@/types/parse';
import { readContext } from './context';

// The vocabulary is large, and the trip picker has no need of it.
export const loadLanguage = async () => (await import('./language')).language;

/** What the parser is told about a trip, and reading a sentence again once the user has said more. */
export function createUnderstanding({ repository, clock }: Core) {
  let latest: { key: string; context: ReturnType<typeof readAt> } | null = null;
  let warming: Promise<void> | undefined;

  const whereabouts = async () => (await loadLanguage()).whereaboutsIn(clock.timeZone());

  async function readAt(tripId: Id, moment: Moment) {
    const here = await whereabouts();
    return repository.read(async (ledger) => ({
      ...(await readContext(ledger, tripId, moment, here)),
      learnedCategories: await learnedCategories(ledger),
      country: here.country,
    }));
  }

  /** Kept until the ledger, the place or the minute changes, so what is read during a hold serves its save. */
  function contextAt(tripId: Id, moment = clock.now()) {
    const key = [tripId, clock.timeZone(), moment.day, timeOf(moment)].join();
    if (latest?.key !== key) {
      latest = { key, context: readAt(tripId, moment) };
      latest.context.catch(() => (latest = null));
    }
    return latest.context;
  }

  /** The entry's words as `intent`, with `currency` as the one that goes without saying. */
  async function reread({ tripId, moment, transcripts, heard }: Entry, intent: Intent, currency?: CurrencyCode) {
    const [language, trip] = await Promise.all([loadLanguage(), contextAt(tripId, moment)]);
    const context = currency ? language.withDefaultCurrency(trip, currency) : trip;
    return transcripts
      ? language.parseSpeech(transcripts, context, intent)
      : language.parse(heard.transcript, context, intent);
  }

  /** A sentence at a time, so that the screen stays free. */
  async function warmUp(context: ParseContext) {
    const { parse, WARM_UP } = await loadLanguage();
    for (const sentence of WARM_UP) {
      await pace();
      parse(sentence, context);
    }
  }

  repository.subscribe(({ tables }) => {
    if (tables.size > 1 || !tables.has(WAITING_ENTRIES)) latest = null;
  });

  return { whereabouts, contextAt, reread, warmUp: (context: ParseContext) => (warming ??= warmUp(context)) };
}

export type Understanding = ReturnType<typeof createUnderstanding>;
