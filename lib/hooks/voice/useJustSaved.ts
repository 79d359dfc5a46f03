import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { formatAmounts } from '@/lib/domain/money/format';
import { asCounted } from '@/lib/domain/refunds';
import type { Expense } from '@/types/expense';
import type { Trip } from '@/types/trip';
import { useAction } from '../useAction';
import { useAppNavigation } from '../useAppNavigation';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

const SHOWN_MS = 7000;

/** The expenses of one save: several when one sentence had several prices. */
export type Saved = [Expense, ...Expense[]];

const isSameSentence = (a: Expense, b: Expense) =>
  a.transcript !== null && a.transcript === b.transcript && a.occurredAt === b.occurredAt;

const joining = (saved: Saved | null, added: Expense): Saved => {
  if (!saved || !isSameSentence(saved[0], added)) return [added];
  return saved.some(({ id }) => id === added.id) ? saved : [...saved, added];
};

// A browser cannot tell, and always says yes.
const hasScreenReader = async () => Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());

/** The trip's latest save, by voice or by the form, for a few seconds or for as long as it is being used. */
export function useJustSaved({ id: tripId, homeCurrency }: Trip) {
  const { expenses, voice, doors } = useServices();
  const toast = useToast();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [saved, setSaved] = useState<Saved | null>(null);
  const [isInUse, setIsInUse] = useState(false);

  useEffect(
    () =>
      expenses.onAdded((added) => {
        if (added.tripId !== tripId) return;
        doors.haptics.success();
        AccessibilityInfo.announceForAccessibility(
          `Saved ${added.item}, ${formatAmounts([asCounted(added)], homeCurrency)}`,
        );
        // The row comes first.
        startTransition(() => setSaved((before) => joining(before, added)));
        setIsInUse(false);
        void hasScreenReader().then((isOn) => isOn && setIsInUse(true));
      }),
    [expenses, doors, tripId, homeCurrency],
  );

  useEffect(() => {
    if (!saved || isInUse || !isFocused) return;
    const timer = setTimeout(() => setSaved(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [saved, isInUse, isFocused]);

  // Else Undo would be waiting, on the way back from an edit, to delete the whole expense.
  useEffect(() => navigation.addListener('blur', () => setSaved(null)), [navigation]);

  const undo = useAction(
    async () => {
      await voice.undo(saved?.map(({ id }) => id) ?? []);
      setSaved((latest) => (latest === saved ? null : latest));
      toast({ message: 'Undone' });
    },
    { failure: 'That could not be undone.' },
  );

  return { saved, undo: () => void undo.run(), keep: () => setIsInUse(true), dismiss: () => setSaved(null) };
}

export type JustSaved = ReturnType<typeof useJustSaved>;
