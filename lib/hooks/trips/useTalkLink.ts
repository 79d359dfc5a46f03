import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';
import { Refusal } from '@/lib/domain/errors';
import { isTalkLink, tripInProgress } from '@/lib/domain/talkShortcut';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';
import { READY_TO_TALK } from '@/lib/hooks/voice/useTalk';
import { useOpenToTalk } from './useOpenToTalk';

/** For the launch screen. Any app or page can send a link, so it only opens the trip: it never listens or writes. */
export function useTalkLink() {
  const { repository, clock } = useServices();
  const toast = useToast();
  const openToTalk = useOpenToTalk();
  const open = useAction(
    async () => {
      const trip = tripInProgress(await repository.read((ledger) => ledger.list('trips')), clock.now().day);
      if (!trip) throw new Refusal('No trip is in progress today. Open or create one to talk.');
      openToTalk(trip.id);
      toast({ message: READY_TO_TALK });
    },
    { failure: 'The trip could not be opened.' },
  );
  const follow = useEffectEvent((url: string | null) => {
    if (url && isTalkLink(url)) void open.run();
  });
  useEffect(() => {
    Linking.getInitialURL().then(
      (url) => follow(url),
      () => undefined,
    );
    const links = Linking.addEventListener('url', ({ url }) => follow(url));
    return () => links.remove();
  }, []);
}
