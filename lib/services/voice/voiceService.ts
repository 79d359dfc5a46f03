import { alsoAsking, newEntry, withAmount, withCurrency } from '@/lib/domain/entry/answers';
import { Refusal } from '@/lib/domain/errors';
import { PLAIN_EXPENSE } from '@/lib/domain/expenses/refunds';
import type { Core } from '@/lib/services/core';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Entry, Logged, Recorded, SpokenDraft } from '@/types/entry';
import type { Intent } from '@/types/parse';
import type { SpeechHints, Utterance } from '@/types/speech';
import type { TripContext } from './context';
import { createConversation } from './conversation';
import type { VoiceParts } from './parts';
import { createUnderstanding, loadLanguage } from './understanding';
import { createWaitingEntries } from './waitingEntries';

const TYPED = { transcripts: undefined, ending: 'whole' } as const;

export function createVoiceService(core: Core, services: VoiceParts) {
  const { clock, newId } = core;
  const understanding = createUnderstanding(core);
  const { contextAt, reread } = understanding;
  const waiting = createWaitingEntries(core);
  const conversation = createConversation({ ...core, ...services }, understanding, waiting);
  const { carryOut, store, keep, readAs, aimed, changing, spoken } = conversation;
  let revising: Promise<unknown> = Promise.resolve();

  /** Carries out a sentence that leaves no doubt, and keeps any other until its questions are answered. */
  async function log(tripId: Id, said: string | Utterance, moment = clock.now()): Promise<Logged> {
    const { country, ...context } = await contextAt(tripId, moment);
    const { parse, parseSpeech, mayGrow } = await loadLanguage();
    const { transcripts, ending } = typeof said === 'string' ? TYPED : said;
    const heard = typeof said === 'string' ? parse(said, context) : parseSpeech(said.transcripts, context);
    if (heard.problem) throw new Refusal(heard.problem);
    const isCutOff = ending === 'cutOff' || (ending === 'unsettled' && mayGrow(heard, context));
    const entryOf = (words: Pick<Entry, 'heard' | 'transcripts'>) =>
      newEntry({ id: newId(), tripId, moment, country, isCutOff, ...words }, context.homeCurrency);
    const next = heard.next
      ? await keep(alsoAsking(entryOf({ heard: parse(heard.next, context, 'expense') }), ['amount']))
      : null;
    return (await carryOut(entryOf({ heard, transcripts }), context)) ?? next;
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
    onReply: conversation.onReply,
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

    draftOf: (id: Id) =>
      withWaiting(id, async (entry, context): Promise<SpokenDraft | null> => {
        const [input] = await spoken.inputsOf(entry, context);
        return input ? { id, transcript: entry.heard.transcript, input: { ...PLAIN_EXPENSE, ...input } } : null;
      }),

    excess: (id: Id) => withWaiting(id, spoken.excess),

    /** Saves a waiting entry as answered. If that fails, it goes on waiting. */
    async save(id: Id): Promise<void> {
      await withWaiting(id, store);
      // The next launch drops an entry whose record exists.
      await waiting.drop(id).catch(() => undefined);
    },
  };
}
