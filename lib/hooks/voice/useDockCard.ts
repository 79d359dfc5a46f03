import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useToast } from '@/lib/hooks/shared/useToast';

const SHOWN_MS = 7000;

// A browser cannot tell, and always says yes.
const hasScreenReader = async () => Platform.OS !== 'web' && (await AccessibilityInfo.isScreenReaderEnabled());

/** What a card above the talk button shows, for a few seconds or for as long as it is being used. */
export function useDockCard<Shown>() {
  const toast = useToast();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [shown, show] = useState<Shown | null>(null);
  const [isInUse, setIsInUse] = useState(false);

  useEffect(() => {
    if (!shown || isInUse || !isFocused) return;
    const timer = setTimeout(() => show(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown, isInUse, isFocused]);

  // Else Undo would be waiting, on the way back from an edit, to delete the whole expense.
  useEffect(() => navigation.addListener('blur', () => show(null)), [navigation]);

  const announce = useCallback((words: string, stays = false) => {
    AccessibilityInfo.announceForAccessibility(words);
    setIsInUse(stays);
    void hasScreenReader().then((isOn) => isOn && setIsInUse(true));
  }, []);

  const undo = useAction(
    async (job: () => Promise<void>) => {
      await job();
      show((latest) => (latest === shown ? null : latest));
      toast({ message: 'Undone' });
    },
    { failure: 'That could not be undone.' },
  );

  return { shown, show, announce, undo: undo.run, keep: () => setIsInUse(true), dismiss: () => show(null) };
}
