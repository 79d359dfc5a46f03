import { useState } from 'react';
import { messageOf, Refusal } from '@/lib/domain/errors';
import { splitNames } from '@/lib/domain/settlement/roster';
import { countOf } from '@/lib/domain/text';
import type { Id } from '@/types/basics';
import { useServices } from '../useServices';

/** The field empties at once and each Enter is its own write, so fast typing loses no name. */
export function useAddPeople(tripId: Id) {
  const { people } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [outcome, setOutcome] = useState<{ added?: string; error?: string }>({});

  async function submit() {
    const names = splitNames(text);
    setText('');
    try {
      await people.add(tripId, names);
      const added = `Added ${names.length === 1 ? names[0] : countOf(names.length, 'person', 'people')}. Who else?`;
      setOutcome((earlier) => ({ ...earlier, added }));
    } catch (cause) {
      setText((next) => [text.trim(), next].filter(Boolean).join(', '));
      setOutcome({ error: cause instanceof Refusal ? cause.message : `Nobody was added. ${messageOf(cause)}` });
    }
  }

  return {
    isOpen,
    text,
    ...outcome,
    open: () => setIsOpen(true),
    close() {
      setIsOpen(false);
      setOutcome({});
    },
    type(typed: string) {
      setText(typed);
      setOutcome(({ added }) => ({ added }));
    },
    submit: () => void submit(),
  };
}
