import { alsoAsking, isAskedNext, newEntry, withAnswers, withoutDeleted } from '@/lib/domain/entry/answers';
import { expenseIdOf } from '@/lib/domain/entry/expenses';
import { priceOf, problemsOf } from '@/lib/domain/entry/problems';
import { describeRecorded, screenOf } from '@/lib/domain/entry/recorded';
import { messageOf, Refusal } from '@/lib/domain/errors';
import { askedFields } from '@/lib/domain/parse/askedFields';
import { doubted } from '@/lib/domain/parse/reading';
import { recordedById } from '@/lib/storage/queries/recorded';
import type { CurrencyCode } from '@/types/basics';
import type { Entry, Logged, Recorded, Reply, Unfinished } from '@/types/entry';
import type { Intent, Reference } from '@/types/parse';
import { saveChange } from './changes';
import type { TripContext } from './context';
import { saveExchange, saveHandover } from './movements';
import type { Parts } from './parts';
import { answerQuestion } from './questions';
import { createReplies } from './replies';
import { createSpokenExpenses } from './spokenExpenses';
import { findTargets, isFresh, isThat, withRefunded, withTarget } from './targets';
import type { Understanding } from './understanding';
import type { createWaitingEntries } from './waitingEntries';

/** Carries out what has been understood: writes it, answers it, or keeps it until its questions are answered. */
export function createConversation(
  parts: Parts,
  understanding: Understanding,
  waiting: ReturnType<typeof createWaitingEntries>,
) {
  const { read } = parts.repository;
  const { contextAt, reread } = understanding;
  const spoken = createSpokenExpenses(parts, understanding);
  const replies = createReplies(parts);

  async function keep(entry: Entry, problem: string | null = null): Promise<Unfinished> {
    const unkept = await waiting.add(entry).then(
      () => null,
      () => 'This device’s storage is failing, so answer before you close the app.',
    );
    return { entryId: entry.id, problem: problem ?? unkept };
  }

  async function saveExpenses(entry: Entry, context: TripContext) {
    for (const [index, each] of entry.answers.keepsAllPrices ? entry.heard.several.entries() : []) {
      const [id, heard] = [`${expenseIdOf(entry, index)}.next`, { ...entry.heard, ...each, several: [] }];
      const said = { ...entry, id, transcripts: undefined, heard: { ...heard, ask: askedFields(heard) } };
      if (isAskedNext(each) && !waiting.find(id)) await waiting.add(newEntry(said, context.homeCurrency));
    }
    await spoken.save(entry, context);
  }

  async function store(entry: Entry, context: TripContext) {
    const [problem] = Object.values(problemsOf(entry));
    if (problem) throw new Refusal(problem);
    if (withoutDeleted(entry, context) !== entry) throw new Refusal('Something that it names has been deleted.');
    const { exchange, handover } = entry.answers;
    const price = priceOf(entry.answers);
    if (entry.heard.change) replies.give(entry, await saveChange(parts, entry, context));
    else if (exchange && price) replies.give(entry, await saveExchange(parts, entry, price, context));
    else if (handover && price) replies.give(entry, await saveHandover(parts, entry, price, context));
    else await saveExpenses(entry, context);
  }

  async function readAs(entry: Entry, intent: Intent, currency?: CurrencyCode) {
    const { homeCurrency } = await contextAt(entry.tripId, entry.moment);
    return newEntry({ ...entry, heard: await reread(entry, intent, currency) }, homeCurrency);
  }

  /** "Make that eight fifty" is read in the currency of the entry that it changes. */
  async function changing(entry: Entry, { id, currency, createdAt }: Recorded): Promise<Entry> {
    const again = await readAs(entry, 'change', currency);
    const { intent, change, reference } = entry.heard;
    const mayBeNew = change?.mayBeNew && reference && !isThat(reference) && !isFresh(createdAt, entry);
    const heard = {
      ...again.heard,
      intent: mayBeNew ? { ...doubted(intent, 'expense'), value: intent.value } : intent,
    };
    const stillAsked = entry.asked.filter((question) => question === 'intent' || question === 'target');
    return alsoAsking(
      withAnswers({ ...again, heard }, { targetId: id }),
      mayBeNew ? [...stillAsked, 'intent'] : stillAsked,
    );
  }

  /** With what it is for, where the ledger says. */
  async function aimed(entry: Entry, target?: Recorded): Promise<Entry> {
    const { intent, change } = entry.heard;
    if (intent.value === 'refund') return read((ledger) => withRefunded(ledger, entry));
    if (!change) return entry;
    return target ? changing(entry, target) : withTarget(entry, change.budgetOf);
  }

  /** Writes nothing. A sentence with a sum in it can still be taken for an expense. */
  function reply(entry: Entry, given: Partial<Reply> & Pick<Reply, 'title'>): null {
    const { intent, amount, transcript } = entry.heard;
    const asExpense = async () => write(await readAs(entry, 'expense'), await contextAt(entry.tripId));
    const logAnyway = intent.value === 'none' || amount.value !== null ? asExpense : undefined;
    replies.give(entry, { kind: 'nothing', detail: `“${transcript}”`, ...given, logAnyway });
    return null;
  }

  async function write(said: Entry, context: TripContext, target?: Recorded): Promise<Logged> {
    const entry = await aimed(said, target);
    if (entry.asked.length > 0) return keep(entry);
    if (await spoken.excess(entry, context)) return keep(alsoAsking(entry, ['amount']));
    try {
      await store(entry, context);
      return null;
    } catch (error) {
      if (!entry.heard.change || !(error instanceof Refusal)) return keep(entry, `Not saved. ${messageOf(error)}`);
      return reply(said, {
        title: 'Nothing changed',
        detail: error.message,
        opens: target ? screenOf(target) : { screen: 'Budget' },
      });
    }
  }

  /** A change or a deletion. "That" is whatever was last spoken of, which may be a changed entry or a waiting one. */
  async function pointAt(said: Entry, reference: Reference, context: TripContext): Promise<Logged> {
    const found = await read((ledger) => findTargets(ledger, said));
    const [first] = found.matches;
    const changed = isThat(reference) ? replies.changeBefore(said)?.entry : undefined;
    const last = waiting
      .all()
      .filter(({ tripId }) => tripId === said.tripId)
      .pop();
    const lastAt = last?.moment.occurredAt ?? '';
    if (
      last &&
      isThat(reference) &&
      isFresh(lastAt, said) &&
      lastAt > (changed?.moment.occurredAt ?? first?.createdAt ?? '')
    ) {
      return { entryId: last.id, problem: 'This one is not saved yet. Change or discard it here.' };
    }
    if (reference.isUndo && changed && said.asked.includes('intent')) return reply(said, { title: 'Nothing changed' });
    if (reference.isUndo && (await replies.undoChange(said))) return null;
    if (!first) return reply(said, { title: 'No such entry' });
    const changedId = changed?.heard.reference?.personIds.length === 0 && changed.answers.targetId;
    const spokenOf = changedId ? await read((ledger) => recordedById(ledger, said.tripId, changedId)) : undefined;
    const target = changed && !reference.isLatest ? spokenOf : found.target;
    if (said.heard.intent.value === 'delete') return { toDelete: target ? [target] : found.matches };
    if (said.heard.spoken.length > 0) return write(said, context, target);
    const title = describeRecorded(target ?? first, context.people, context.trip);
    return reply(said, {
      kind: 'answer',
      title,
      detail: 'Say what it should be, or open it.',
      opens: screenOf(target ?? first),
    });
  }

  async function carryOut(said: Entry, context: TripContext): Promise<Logged> {
    const { intent, query, reference } = said.heard;
    if (intent.value === 'none') return reply(said, { title: 'Nothing saved' });
    if (query) return reply(said, await answerQuestion(parts, said.heard, context));
    return reference ? pointAt(said, reference, context) : write(said, context);
  }

  return { carryOut, store, keep, readAs, aimed, changing, spoken, onReply: replies.subscribe };
}
