import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';
import type { SpeechAdapter, SpeechStatus } from '@/types/speech';

const PATIENCE_MS = 4000;

/** A recogniser that fails or does not answer cannot be trusted to stay on the device. The next press asks again. */
const statusOf = (speech: SpeechAdapter) =>
  new Promise<SpeechStatus>((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS, 'broken');
    speech
      .status()
      .then(resolve, () => resolve('broken'))
      .finally(() => clearTimeout(timer));
  });

/** Whether the user can talk. `status` is undefined until the device has answered. */
export function useSpeechStatus() {
  const { speech } = useServices().adapters;
  const toast = useToast();
  const { data: status, refetch } = useQuery({
    queryKey: ['speechStatus'],
    queryFn: () => statusOf(speech),
    refetchOnMount: 'always',
  });
  const recheck = async () => (await refetch()).data ?? 'broken';

  // The user comes back from the system's settings.
  useEffect(() => {
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && void refetch());
    return () => foreground.remove();
  }, [refetch]);

  const download = useAction(
    async () => {
      await speech.downloadModel();
      const isThere = ['ready', 'needsPermission'].includes(await recheck());
      toast({ message: isThere ? 'Speech now works offline.' : 'The download will finish in the background.' });
      // Asked now, so that no question comes up during the first hold.
      if (isThere) speech.requestPermission().then(recheck, recheck);
    },
    { failure: 'The speech model was not downloaded.' },
  );

  const canTalk = status === undefined || ['ready', 'needsPermission', 'broken'].includes(status);
  return { status, canTalk, recheck, download };
}
