import { useEffect } from 'react';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { Id } from '@/types/basics';
import type { Destination, Reply } from '@/types/entry';
import { useDockCard } from './useDockCard';

/** The reply to the last sentence, if that saved no expense. One that wrote nothing stays until it is dismissed. */
export function useReply(tripId: Id, showExamples: () => void) {
  const { expenses, voice, adapters } = useServices();
  const navigation = useAppNavigation();
  const { shown: reply, show, announce, ...card } = useDockCard<Reply>();

  useEffect(
    () =>
      voice.onReply((itsTripId, given) => {
        if (itsTripId !== tripId) return;
        adapters.haptics[given.kind === 'nothing' ? 'warning' : 'success']();
        announce(`${given.title}. ${given.detail}`, given.kind !== 'done');
        show(given);
      }),
    [voice, adapters, tripId, show, announce],
  );
  useEffect(() => expenses.onAdded(() => show(null)), [expenses, show]);

  function open(to: Destination) {
    if (to.screen === 'Examples') showExamples();
    else if (to.screen === 'Expense') navigation.navigate('Expense', { tripId, expenseId: to.expenseId });
    else if (to.screen === 'Statement') navigation.navigate('Statement', { tripId, personId: to.personId });
    else if (to.screen === 'Search') navigation.navigate('Search', { tripId, query: to.query });
    else if (to.screen === 'Expenses')
      navigation.navigate('Trip', { tripId, screen: 'Expenses', params: { filter: to.filter } });
    else if (to.screen === 'Budget' || to.screen === 'People')
      navigation.navigate('Trip', { tripId, screen: to.screen });
    else navigation.navigate(to.screen, { tripId });
  }

  return { reply, open, ...card };
}
