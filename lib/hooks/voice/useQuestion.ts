import { useState, useSyncExternalStore } from 'react';
import { alsoAsking, withoutDeleted, type Choices } from '@/lib/domain/entry/answers';
import { problemsOf } from '@/lib/domain/entry/expenses';
import { meaningProblem, refundMatches } from '@/lib/domain/entry/refunds';
import { Refusal } from '@/lib/domain/errors';
import { expensesToRefund } from '@/lib/storage/queries/voice';
import type { CurrencyCode, Id } from '@/types/basics';
import type { Entry, EntryProblems } from '@/types/entry';
import type { AskedField } from '@/types/parse';
import { useAction } from '../useAction';
import { useLedgerQuery } from '../useLedgerQuery';
import { useServices } from '../useServices';

type Revise = (revision: (entry: Entry) => Entry) => void;

/** What each of the sheet's questions is given. */
export interface Asking {
  entry: Entry;
  problems: EntryProblems;
  revise: Revise;
}

/** One waiting entry's questions. Each answer is stored as it is given, so closing the sheet loses nothing. */
export function useQuestion(entryId: Id, choices: Choices, onDone: () => void) {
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

  const currency = useAction((code: CurrencyCode) => voice.chooseCurrency(entryId, code), {
    failure: 'The currency was not changed.',
  });

  const entry = last && withoutDeleted(last, choices);
  const problems: EntryProblems = entry ? problemsOf(entry.answers) : {};

  // A warning holds for the answers that it was about.
  const terms = JSON.stringify(entry?.answers);
  const warning = excess?.terms === terms ? excess.message : null;

  const save = useAction(
    async () => {
      setHasTried(true);
      const unclear = entry && meaningProblem(entry);
      if (unclear) throw new Refusal(unclear);
      const wanting = Object.keys(problems) as AskedField[];
      revise((latest) => alsoAsking(latest, wanting));
      if (wanting.length > 0) return;
      const found = await voice.excess(entryId);
      if (found && found !== warning) return setExcess({ message: found, terms });
      await voice.save(entryId);
      onDone();
    },
    { failure: 'Not saved.', isInline: true },
  );

  const discard = useAction(
    async () => {
      onDone();
      await voice.waiting.drop(entryId);
    },
    { failure: 'It may come back when the app next starts.' },
  );

  return {
    entry,
    problems: hasTried ? problems : {},
    hasTried,
    warning,
    revise,
    chooseCurrency: currency.run,
    save,
    discard,
  };
}

export const useRefundMatches = ({ id, tripId, heard }: Entry) =>
  useLedgerQuery({
    key: ['refundMatches', id],
    reads: ['expenses'],
    read: async (ledger) => refundMatches(heard, await expensesToRefund(ledger, tripId)),
  }).data;
