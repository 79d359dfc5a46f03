import { useAction } from '../useAction';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

export function useShareText() {
  const { doors } = useServices();
  const toast = useToast();
  return useAction(
    async (text: string) => {
      if ((await doors.share.shareText(text)) === 'copied') toast({ message: 'Copied. Paste it into a message.' });
    },
    { failure: 'That could not be shared.' },
  ).run;
}
