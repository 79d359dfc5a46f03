import { useState } from 'react';
import { messageOf, Refusal } from '@/lib/domain/errors';
import { readNames } from '@/lib/domain/settlement/nameList';
import { countOf } from '@/lib/domain/text';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { Id } from '@/types/basics';

/** The field empties at once and each Enter is its own write, so fast typing loses no name. */
export function useAddPeople(tripId: Id) {
  const { people } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText] = useState('');
  const [outcome, setOutcome] = useState<{ added?: string; error?: string }>({});
  const [isReadOtherwise, setIsReadOtherwise] = useState(false);
  const { likely, other } = readNames(text);
  const [names, otherNames] = other && isReadOtherwise ? [other, likely] : [likely, other];

  async function submit() {
    setText('');
    setIsReadOtherwise(false);
    try {
      await people.add(tripId, names);
      const added = `Added ${names.length === 1 ? names[0] : countOf(names.length, 'person', 'people')}. Who else?`;
      setOutcome((earlier) => ({ ...earlier, added }));
    } catch (cause) {
      setText((next) => [text.trim(), next].filter(Boolean).join('\n'));
      setIsReadOtherwise(isReadOtherwise);
      setOutcome({ error: cause instanceof Refusal ? cause.message : `Nobody was added. ${messageOf(cause)}` });
    }
  }

  return {
    isOpen,
    text,
    ...outcome,
    /** How the commas were read, where they could be read two ways. */
    reading: otherNames && {
      message: `Adds ${countOf(names.length, 'person', 'people')}: ${names.join(' · ')}`,
      label: otherNames.length > names.length ? 'Split at the commas' : 'Keep commas in names',
      onPress: () => setIsReadOtherwise(!isReadOtherwise),
    },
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
