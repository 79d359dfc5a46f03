import {
  alsoAsking,
  newEntry,
  withAmount,
  withAnswers,
  withCurrency,
  withoutDeleted,
} from '@/lib/domain/entry/answers';
import { priceOf, problemsOf } from '@/lib/domain/entry/problems';
import { describeRecorded, screenOf } from '@/lib/domain/entry/recorded';
import { messageOf, Refusal } from '@/lib/domain/errors';
import type { Core } from '@/lib/services/core';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Entry, Logged, Recorded, Reply } from '@/types/entry';
import type { Intent } from '@/types/parse';
import type { SpeechHints, Utterance } from '@/types/speech';
import { saveChange } from './changes';
import type { TripContext } from './context';
import { saveExchange, saveHandover } from './movements';
import type { VoiceParts } from './parts';
import { answerQuestion } from './questions';
import { createReplies } from './replies';
import { createSpokenExpenses } from './spokenExpenses';
import { findTargets, withRefunded, withTarget } from './targets';
import { createUnderstanding, loadLanguage } from './understanding';
import { createWaitingEntries } from './waitingEntries';

const TYPED = { transcripts: undefined, ending: 'whole' } as const;

export function createVoiceService(core: Core, services: VoiceParts) {
  const { repository, clock, newId } = core;
  const parts = { ...core, ...services };
  const understanding = createUnderstanding(core);
  const { contextAt, reread } = understanding;
  const waiting = createWaitingEntries(core);
  const spoken = createSpokenExpenses(parts, understanding);
  const replies = createReplies(parts);
  let revising: Promise<unknown> = Promise.resolve();

  async function store(entry: Entry, context: TripContext) {
    const [problem] = Object.values(problemsOf(entry));
    if (problem || withoutDeleted(entry, context) !== entry)
      throw new Refusal(problem ?? 'Something that it names has been deleted.');
    const { exchange, handover } = entry.answers;
    const price = priceOf(entry.answers);
    if (entry.heard.change) replies.give(entry, await saveChange(parts, entry, context));
    else if (exchange && price) replies.give(entry, await saveExchange(parts, entry, price, context));
    else if (handover && price) replies.give(entry, await saveHandover(parts, entry, price, context));
    else await spoken.save(entry, context);
  }

  async function keep(entry: Entry, problem: string | null): Promise<Logged> {
    const unkept = await waiting.add(entry).then(
      () => null,
      () => 'This device’s storage is failing, so answer before you close the app.',
    );
    return { entryId: entry.id, problem: problem ?? unkept };
  }

  const readAs = async (entry: Entry, intent: Intent, currency?: CurrencyCode) =>
    newEntry(
      { ...entry, heard: await reread(entry, intent, currency) },
      (await contextAt(entry.tripId, entry.moment)).homeCurrency,
    );

  /** "Make that eight fifty" is read in the currency of the entry that it changes. */
  async function changing(entry: Entry, { id, currency }: Recorded): Promise<Entry> {
    const read = await readAs(entry, 'change', currency);
    const stillAsked = entry.asked.filter((question) => question === 'intent' || question === 'target');
    return alsoAsking(
      withAnswers({ ...read, heard: { ...read.heard, intent: entry.heard.intent } }, { targetId: id }),
      stillAsked,
    );
  }

  /** With what it is for, where the ledger says. */
  async function aimed(entry: Entry): Promise<Entry> {
    const { intent, change, reference } = entry.heard;
    if (intent.value === 'refund') return repository.read((ledger) => withRefunded(ledger, entry));
    if (!change) return entry;
    const { target } = await repository.read((ledger) => findTargets(ledger, entry));
    return target ? changing(entry, target) : withTarget(entry, reference ? null : change.budgetOf);
  }

  /** Writes nothing. A sentence with a sum in it can still be taken for an expense. */
  function reply(entry: Entry, given: Reply): null {
    const logAnyway = async () => carryOut(await readAs(entry, 'expense'), await contextAt(entry.tripId));
    const mayBeExpense = entry.heard.intent.value === 'none' || entry.heard.amount.value !== null;
    replies.give(entry, { ...given, logAnyway: mayBeExpense ? logAnyway : undefined });
    return null;
  }

  async function carryOut(said: Entry, context: TripContext): Promise<Logged> {
    const { heard } = said;
    const quoted = `“${heard.transcript}”`;
    if (heard.intent.value === 'none') return reply(said, { kind: 'nothing', title: 'Nothing saved', detail: quoted });
    if (heard.query) return reply(said, await answerQuestion(parts, heard, context));
    if (heard.reference?.isUndo && (await replies.undoChange(said))) return null;
    const { matches = [], target = undefined } = heard.reference
      ? await repository.read((ledger) => findTargets(ledger, said))
      : {};
    const [first] = matches;
    if (heard.reference && !first) return reply(said, { kind: 'nothing', title: 'No such entry', detail: quoted });
    if (heard.intent.value === 'delete') return { toDelete: target ? [target] : matches };
    if (first && heard.spoken.length === 0) {
      const title = describeRecorded(first, context.people, context.trip);
      return reply(said, {
        kind: 'answer',
        title,
        detail: 'Say what it should be, or open it.',
        opens: screenOf(first),
      });
    }
    const entry = await aimed(said);
    if (entry.asked.length > 0) return keep(entry, null);
    if (await spoken.excess(entry, context)) return keep(alsoAsking(entry, ['amount']), null);
    try {
      await store(entry, context);
      return null;
    } catch (error) {
      if (!heard.change || !(error instanceof Refusal)) return keep(entry, `Not saved. ${messageOf(error)}`);
      return reply(said, {
        kind: 'nothing',
        title: 'Nothing changed',
        detail: error.message,
        opens: target ? screenOf(target) : { screen: 'Budget' },
      });
    }
  }

  /** Carries out a sentence that leaves no doubt, and keeps any other until its questions are answered. */
  async function log(tripId: Id, said: string | Utterance, moment = clock.now()): Promise<Logged> {
    const { country, ...context } = await contextAt(tripId, moment);
    const { parse, parseSpeech, mayGrow } = await loadLanguage();
    const { transcripts, ending } = typeof said === 'string' ? TYPED : said;
    const heard = typeof said === 'string' ? parse(said, context) : parseSpeech(said.transcripts, context);
    if (heard.problem) throw new Refusal(heard.problem);
    const isCutOff = ending === 'cutOff' || (ending === 'unsettled' && mayGrow(heard, context));
    return carryOut(
      newEntry({ id: newId(), tripId, moment, country, heard, transcripts, isCutOff }, context.homeCurrency),
      context,
    );
  }

  /** Answers that read the sentence again take turns, and a save waits for them. */
  function revise(id: Id, prepare: (entry: Entry) => Promise<(current: Entry) => Entry>): Promise<void> {
    const revised = revising.then(async () => {
      const entry = waiting.find(id);
      if (entry) await waiting.revise(id, await prepare(entry));
    });
    revising = revised.catch(() => undefined);
    return revised;
  }

  async function withWaiting<Result>(id: Id, job: (entry: Entry, context: TripContext) => Promise<Result>) {
    await revising;
    const entry = waiting.find(id);
    return entry ? job(entry, await contextAt(entry.tripId)) : null;
  }

  return {
    log,
    waiting,
    onReply: replies.subscribe,
    undo: spoken.undo,

    /** Puts a sentence from a backup among the waiting ones. False when it is there already. */
    async reopen({ transcript, ...said }: Omit<Entry, 'heard' | 'asked' | 'answers'> & { transcript: string }) {
      await waiting.load();
      if (waiting.find(said.id)) return false;
      const [{ parse }, context] = await Promise.all([loadLanguage(), contextAt(said.tripId, said.moment)]);
      const read = parse(transcript, context);
      // It was waiting, so it was to be written.
      const heard = ['none', 'question', 'delete'].includes(read.intent.value)
        ? parse(transcript, context, 'expense')
        : read;
      const entry = newEntry({ ...said, heard }, context.homeCurrency);
      // A backup holds only the best transcript, so the recogniser's doubt about the amount would be lost.
      const doubts = heard.change ? (['target'] as const) : heard.ask.length > 0 ? [] : (['amount'] as const);
      await waiting.add(alsoAsking(heard.change ? entry : await aimed(entry), [...doubts]));
      return true;
    },

    /** Words for the recogniser to favour. Asking also readies the parser for the first sentence. */
    async hints(tripId: Id): Promise<SpeechHints> {
      const [language, context] = await Promise.all([loadLanguage(), contextAt(tripId)]);
      void understanding.warmUp(context);
      return language.speechHints(context);
    },

    /** What a typed entry would get if spoken: its item's category, and the country. */
    async guesses(tripId: Id) {
      const [language, context] = await Promise.all([loadLanguage(), contextAt(tripId)]);
      return { categoryOf: (item: string) => language.categoryOfItem(item, context), country: context.country };
    },

    chooseCurrency: (id: Id, currency: CurrencyCode) =>
      revise(id, async (entry) => {
        const result = await reread(entry, entry.heard.intent.value, currency);
        return (current) => withCurrency(current, currency, result);
      }),

    chooseIntent: (id: Id, intent: Intent) =>
      revise(id, async (entry) => {
        const read = await aimed(await readAs(entry, intent));
        const options = [...new Set([...entry.heard.intent.options, intent])];
        return () =>
          alsoAsking({ ...read, heard: { ...read.heard, intent: { ...read.heard.intent, options } } }, ['intent']);
      }),

    chooseTarget: (id: Id, target: Recorded) =>
      revise(id, async (entry) => {
        const read = await changing(entry, target);
        return (current) => (current.answers.isAmountGiven ? withAmount(read, current.answers.typedAmount) : read);
      }),

    /** The expenses that a waiting entry would make. */
    expensesOf: (id: Id) => withWaiting(id, spoken.inputsOf),

    excess: (id: Id) => withWaiting(id, spoken.excess),

    /** Saves a waiting entry as answered. If that fails, it goes on waiting. */
    async save(id: Id): Promise<void> {
      await withWaiting(id, store);
      // The next launch drops an entry whose record exists.
      await waiting.drop(id).catch(() => undefined);
    },
  };
}
