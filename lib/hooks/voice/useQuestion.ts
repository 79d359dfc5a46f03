import { useState, useSyncExternalStore } from 'react';
import { alsoAsking, withoutDeleted, type Choices } from '@/lib/domain/entry/answers';
import { problemsOf } from '@/lib/domain/entry/problems';
import { refundMatches } from '@/lib/domain/entry/refunds';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useLedgerQuery } from '@/lib/hooks/shared/useLedgerQuery';
import { useServices } from '@/lib/hooks/shared/useServices';
import { findTargets } from '@/lib/services/voice/targets';
import { expensesToRefund } from '@/lib/storage/queries/voice';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Entry, EntryProblems, Question, Recorded } from '@/types/entry';
import type { Intent } from '@/types/parse';

const SHOWN_WITH: Record<string, Question> = { item: 'category', gave: 'amount', fee: 'amount' };

type Revise = (revision: (entry: Entry) => Entry) => void;

/** What each of the sheet's questions is given. */
export interface Asking {
  entry: Entry;
  asked: Question[];
  problems: EntryProblems;
  revise: Revise;
}

/** One waiting entry's questions. Each answer is stored as it is given, so closing the sheet loses nothing. */
export function useQuestion(entryId: Id, choices: Choices, onDone: (nextId?: Id) => void) {
  const { voice } = useServices();
  const waiting = useSyncExternalStore(voice.waiting.subscribe, () => voice.waiting.find(entryId));
  const [hasTried, setHasTried] = useState(false);
  const [excess, setExcess] = useState<{ message: string; terms: string } | null>(null);
  // The sheet goes on showing a finished entry while it slides away.
  const [last, setLast] = useState(waiting);
  if (waiting && waiting !== last) setLast(waiting);

  // An answer that could not be stored is still on screen, and Save reports its own failure.
  const revise: Revise = (revision) => {
    voice.waiting.revise(entryId, (entry) => revision(withoutDeleted(entry, choices))).catch(() => undefined);
  };

  const reread = useAction((job: () => Promise<void>) => job(), {
    failure: 'That was not changed.',
    isRepeatable: true,
  });
  const choose = {
    currency: (code: CurrencyCode) => reread.run(() => voice.chooseCurrency(entryId, code)),
    intent: (intent: Intent) => reread.run(() => voice.chooseIntent(entryId, intent)),
    target: (target: Recorded) => reread.run(() => voice.chooseTarget(entryId, target)),
  };

  const entry = last && withoutDeleted(last, choices);
  const problems: EntryProblems = entry ? problemsOf(entry) : {};

  // A warning holds for the answers that it was about.
  const terms = JSON.stringify(entry?.answers);
  const warning = excess?.terms === terms ? excess.message : null;

  const save = useAction(
    async () => {
      setHasTried(true);
      const wanting = Object.keys(problems).map((field) => SHOWN_WITH[field] ?? (field as Question));
      revise((latest) => alsoAsking(latest, wanting));
      if (wanting.length > 0) return;
      const found = await voice.excess(entryId);
      if (found && found !== warning) return setExcess({ message: found, terms });
      await voice.save(entryId);
      onDone(voice.waiting.all().find(({ id }) => id.startsWith(`${entryId}.`))?.id);
    },
    { failure: 'Not saved.', isInline: true },
  );

  const discard = useAction(
    async () => {
      await voice.waiting.drop(entryId).finally(onDone);
    },
    { failure: 'It may come back when the app next starts.' },
  );

  return {
    entry,
    problems: hasTried ? problems : {},
    hasTried,
    warning,
    revise,
    choose,
    save,
    discard,
  };
}

export const useRefundMatches = ({ id, tripId, heard }: Entry) =>
  useLedgerQuery({
    key: ['refundMatches', id],
    reads: ['expenses'],
    read: async (ledger) => refundMatches(heard, await expensesToRefund(ledger, tripId)).matches,
  }).data;

export const useTargets = (entry: Entry) =>
  useLedgerQuery({
    key: ['targets', entry.id],
    reads: ['expenses', 'handovers', 'exchanges'],
    read: async (ledger) => (await findTargets(ledger, entry)).matches,
  }).data;
