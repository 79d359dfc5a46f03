import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useSheet } from './useSheet';

/** Holds a screen with unsaved changes until the user has answered `question`. `leave` goes back regardless. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useAppNavigation();
  const question = useSheet();
  const [isLeaving, setIsLeaving] = useState(false);
  usePreventRemove(isDirty && !isLeaving, () => question.open());
  useEffect(() => {
    if (isLeaving) navigation.goBack();
  }, [isLeaving, navigation]);
  return { question, isLeaving, leave: () => setIsLeaving(true) };
}
