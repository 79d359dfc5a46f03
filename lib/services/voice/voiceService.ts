import { timeOf } from '@/lib/domain/days';
import { alsoAsking, newEntry, withCurrency, withoutDeleted } from '@/lib/domain/entry/answers';
import { answersForHere } from '@/lib/domain/entry/defaultCurrency';
import { expenseIdOf, expensesOf, habitsOf, problemsOf } from '@/lib/domain/entry/expenses';
import { meaningProblem } from '@/lib/domain/entry/refunds';
import { messageOf, Refusal } from '@/lib/domain/errors';
import type { Core } from '@/lib/services/core';
import type { ExpenseService } from '@/lib/services/expenses';
import { learnedCategories } from '@/lib/storage/queries/lessons';
import { WAITING_ENTRIES } from '@/lib/storage/queries/waitingEntries';
import type { CurrencyCode, Id, Moment } from '@/types/basics';
import type { Entry } from '@/types/entry';
import type { Expense } from '@/types/expense';
import type { SpeechHints, Utterance } from '@/types/speech';
import { readContext, type TripContext } from './context';
import { createTripMemory } from './tripMemory';
import { createWaitingEntries } from './waitingEntries';

/** Null when the sentence is in the ledger. Otherwise it waits, with a `problem` if a write failed. */
type Logged = { entryId: Id; problem: string | null } | null;

const TYPED = { transcripts: undefined, ending: 'whole' } as const;

// The vocabulary is large, and the trip picker has no need of it.
const loadLanguage = async () => (await import('./language')).language;

export function createVoiceService(core: Core, { expenses }: { expenses: ExpenseService }) {
  const { repository, clock, newId } = core;
  const waiting = createWaitingEntries(core);
  const memory = createTripMemory();
  let latest: { key: string; context: ReturnType<typeof readAt> } | null = null;
  let rereading: Promise<unknown> = Promise.resolve();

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
  function contextAt(tripId: Id, moment: Moment) {
    const key = [tripId, clock.timeZone(), moment.day, timeOf(moment)].join();
    if (latest?.key !== key) {
      latest = { key, context: readAt(tripId, moment) };
      latest.context.catch(() => (latest = null));
    }
    return latest.context;
  }

  async function inputsOf(entry: Entry, surroundings: TripContext) {
    const problem = meaningProblem(entry);
    if (problem) throw new Refusal(problem);
    const refundOf = entry.answers.meaning?.refundOf;
    const refunded = refundOf ? await repository.read((ledger) => ledger.get('expenses', refundOf)) : undefined;
    if (refunded === null) throw new Refusal('That expense has been deleted. Choose again.');
    return expensesOf(entry, surroundings, refunded);
  }

  async function store(entry: Entry, surroundings: TripContext) {
    const inputs = await inputsOf(entry, surroundings);
    if (inputs.length === 0 || withoutDeleted(entry, surroundings) !== entry) {
      throw new Refusal(Object.values(problemsOf(entry.answers))[0] ?? 'Something that it names has been deleted.');
    }
    const { tripId, heard, asked } = entry;
    const here = await whereabouts();
    const habits = habitsOf(entry, surroundings.trip);
    for (const [index, input] of inputs.entries()) {
      const added = { id: entry.id, tripId, currency: input.currency };
      await expenses.add(tripId, input, {
        id: expenseIdOf(entry, index),
        transcript: heard.transcript,
        isCategoryChosen: asked.includes('category') && heard.item !== null,
        async alongside(ledger) {
          await memory.keepHabits(ledger, added, habits);
          if (entry.country !== here.country || surroundings.trip.currencySettledIn === here.country) return;
          await memory.settleCurrency(ledger, added, here, answersForHere(entry, here.localCurrencies));
        },
      });
    }
  }

  async function keep(entry: Entry, problem: string | null): Promise<Logged> {
    const unkept = await waiting.add(entry).then(
      () => null,
      () => 'This device’s storage is failing, so answer before you close the app.',
    );
    return { entryId: entry.id, problem: problem ?? unkept };
  }

  /** Saves a sentence that leaves no doubt, and keeps any other until its questions are answered. */
  async function log(tripId: Id, said: string | Utterance, moment = clock.now()): Promise<Logged> {
    const { country, ...context } = await contextAt(tripId, moment);
    const { parse, parseSpeech, mayGrow } = await loadLanguage();
    const { transcripts, ending } = typeof said === 'string' ? TYPED : said;
    const heard = typeof said === 'string' ? parse(said, context) : parseSpeech(said.transcripts, context);
    if (heard.problem) throw new Refusal(heard.problem);
    const isCutOff = ending === 'cutOff' || (ending === 'unsettled' && mayGrow(heard, context));
    const entry = newEntry({ id: newId(), tripId, moment, country, heard, transcripts, isCutOff });
    if (entry.asked.length > 0) return keep(entry, null);
    return store(entry, context).then(
      () => null,
      (error: unknown) => keep(entry, `Not saved. ${messageOf(error)}`),
    );
  }

  async function reread(id: Id, currency: CurrencyCode) {
    const entry = waiting.find(id);
    if (!entry) return;
    const { parse, parseSpeech } = await loadLanguage();
    const context = {
      ...(await contextAt(entry.tripId, entry.moment)),
      homeCurrency: currency,
      usedCurrencies: [currency],
      currencyByDay: {},
      localCurrencies: [currency],
      moved: false,
    };
    const result = entry.transcripts ? parseSpeech(entry.transcripts, context) : parse(entry.heard.transcript, context);
    await waiting.revise(id, (current) => withCurrency(current, currency, result));
  }

  async function settleAfterForm(expense: Expense) {
    const here = await whereabouts();
    await repository.write((ledger) => memory.settleCurrency(ledger, expense, here, false));
  }

  repository.subscribe(({ tables }) => {
    if (tables.size > 1 || !tables.has(WAITING_ENTRIES)) latest = null;
  });

  // If this fails, the currency is asked for once more.
  expenses.onAdded((expense) => {
    if (expense.source === 'manual') settleAfterForm(expense).catch(() => undefined);
  });

  return {
    log,
    waiting,

    /** Puts a sentence from a backup among the waiting ones. False when it is there already. */
    async reopen({ transcript, ...said }: Omit<Entry, 'heard' | 'asked' | 'answers'> & { transcript: string }) {
      await waiting.load();
      if (waiting.find(said.id)) return false;
      const heard = (await loadLanguage()).parse(transcript, await contextAt(said.tripId, said.moment));
      // A backup holds only the best transcript, so the recogniser's doubt about the amount would be lost.
      await waiting.add(alsoAsking(newEntry({ ...said, heard }), heard.ask.length > 0 ? [] : ['amount']));
      return true;
    },

    /** Words for the recogniser to favour. Asking also readies the parser for the first sentence. */
    async hints(tripId: Id): Promise<SpeechHints> {
      const [language, context] = await Promise.all([loadLanguage(), contextAt(tripId, clock.now())]);
      language.warmUp(context);
      return language.speechHints(context);
    },

    /** What a typed entry would get if spoken: its item's category, and the country. */
    async guesses(tripId: Id) {
      const [language, context] = await Promise.all([loadLanguage(), contextAt(tripId, clock.now())]);
      return { categoryOf: (item: string) => language.categoryOfItem(item, context), country: context.country };
    },

    chooseCurrency(id: Id, currency: CurrencyCode): Promise<void> {
      const chosen = rereading.then(() => reread(id, currency));
      rereading = chosen.catch(() => undefined);
      return chosen;
    },

    /** Takes back a save and all that it taught, so that a wrong answer is asked for again. */
    async undo(expenseIds: Id[]): Promise<void> {
      for (const id of expenseIds) {
        await repository.write((ledger) => memory.forget(ledger, id));
        await expenses.remove(id);
      }
    },

    /** What to ask before a waiting refund is saved, if it would pass what was paid. */
    async excess(id: Id): Promise<string | null> {
      await rereading;
      const entry = waiting.find(id);
      if (!entry?.answers.meaning?.refundOf) return null;
      const [input] = await inputsOf(entry, await contextAt(entry.tripId, clock.now()));
      return input ? expenses.excessIfSaved(entry.tripId, id, input) : null;
    },

    /** Saves a waiting entry as answered. If that fails, it goes on waiting. */
    async save(id: Id): Promise<void> {
      await rereading;
      const entry = waiting.find(id);
      if (!entry) return;
      await store(entry, await contextAt(entry.tripId, clock.now()));
      // The next launch drops an entry whose expense exists.
      await waiting.drop(id).catch(() => undefined);
    },
  };
}
