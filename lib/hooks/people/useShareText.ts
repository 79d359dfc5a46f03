import { useAction } from '@/lib/hooks/shared/useAction';
import { useServices } from '@/lib/hooks/shared/useServices';
import { useToast } from '@/lib/hooks/shared/useToast';

export function useShareText() {
  const { adapters } = useServices();
  const toast = useToast();
  return useAction(
    async (text: string) => {
      if ((await adapters.share.shareText(text)) === 'copied') toast({ message: 'Copied. Paste it into a message.' });
    },
    { failure: 'That could not be shared.' },
  ).run;
}
