import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { messageOf, Refusal } from '@/lib/domain/errors';
import { tidyText } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useSheet } from '@/lib/hooks/shared/useSheet';
import { useToast } from '@/lib/hooks/shared/useToast';
import { usePassedSpeech } from '@/lib/hooks/trips/passedSpeech';
import type { Id, Moment } from '@/types/basics';
import type { Logged, Recorded, Unfinished } from '@/types/entry';
import type { Utterance } from '@/types/speech';
import { useTalk } from './useTalk';

function useWaitingEntries(tripId: Id) {
  const { waiting } = useServices().voice;
  const toast = useToast();
  useEffect(() => {
    waiting.load().catch((error: unknown) => {
      toast({ message: `Unfinished entries could not be read. ${messageOf(error)}`, isError: true });
    });
  }, [waiting, toast]);
  return useSyncExternalStore(waiting.subscribe, waiting.all).filter((entry) => entry.tripId === tripId);
}

export function useVoiceCapture(tripId: Id) {
  const { voice, adapters } = useServices();
  const entries = useWaitingEntries(tripId);
  const [lastOpenedId, setLastOpenedId] = useState<Id | null>(null);
  const question = useSheet<Unfinished>();
  const deletion = useSheet<Recorded[]>();
  const phraseBook = useSheet();
  const [sentence, setSentence] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const [wantsKeyboard, setWantsKeyboard] = useState<boolean | null>(null);
  const isFree = useRef((): boolean => true);

  function followUp(logged: Logged) {
    if (!logged) return;
    adapters.haptics.warning();
    // The user has moved on. The dock's banner leads back to an entry that waits.
    if (!isFree.current()) return;
    if ('toDelete' in logged) deletion.open(logged.toDelete);
    else question.open(logged);
  }

  const logAnyway = useAction((job: () => Promise<Logged>) => job().then(followUp));

  async function log(said: string | Utterance, moment?: Moment) {
    try {
      followUp(await voice.log(tripId, said, moment));
    } catch (error) {
      // The words go to the field, from where they can be mended or tried again.
      const words = typeof said === 'string' ? said : said.transcripts[0]?.text;
      setSentence((typed) => [words, typed].filter(Boolean).join(' '));
      setProblem(error instanceof Refusal ? error.message : `Not saved. ${messageOf(error)}`);
      setWantsKeyboard(true);
    }
  }

  const talk = useTalk(tripId, (utterance, moment) => void log(utterance, moment));
  usePassedSpeech(tripId, (captured) => void talk.hear(captured));
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    isFree.current = () =>
      isFocused && !talk.isHolding() && [question, deletion, phraseBook].every(({ phase }) => phase !== 'open');
  });

  const submit = useAction(log, { isRepeatable: true });
  function submitSentence() {
    if (tidyText(sentence) !== '') {
      setSentence('');
      void submit.run(sentence);
    } else if (!submit.isBusy) setProblem('Type what you bought, its price and how you paid.');
  }

  // The banner takes the entries in turn, so that one put off does not hide the rest.
  const next = entries[entries.findIndex(({ id }) => id === lastOpenedId) + 1] ?? entries[0];
  const isTyping = wantsKeyboard ?? !talk.canTalk;

  return {
    talk,
    question,
    deletion,
    phraseBook,
    logAnyway: logAnyway.run,
    waiting: {
      next,
      count: entries.length,
      openNext() {
        if (!next) return;
        setLastOpenedId(next.id);
        question.open({ entryId: next.id, problem: null });
      },
    },
    typing: {
      isShown: isTyping,
      isAskedFor: wantsKeyboard === true,
      show: setWantsKeyboard,
      sentence,
      problem,
      change(text: string) {
        setSentence(text);
        setProblem(null);
      },
      submit: submitSentence,
    },
  };
}

export type Typing = ReturnType<typeof useVoiceCapture>['typing'];
