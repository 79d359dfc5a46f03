import { useRef, useState } from 'react';
import { messageOf, Refusal } from '@/lib/domain/errors';
import { useToast } from './useToast';

interface ActionOptions {
  /** Opens the message for a fault that is not the user's, such as a full disk. */
  failure?: string;
  /** The caller shows `error` itself, so no toast appears. */
  isInline?: boolean;
  /** Every call counts, as for a choice that may be changed again at once. */
  isRepeatable?: boolean;
}

/** Something that the user starts. It runs once however fast they tap, and a failure is always shown. */
export function useAction<Args extends unknown[]>(
  job: (...args: Args) => Promise<unknown>,
  { failure = 'That could not be saved.', isInline = false, isRepeatable = false }: ActionOptions = {},
) {
  const toast = useToast();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  /** Resolves to whether the job ran and succeeded. Never rejects. */
  async function run(...args: Args): Promise<boolean> {
    if (isRunning.current && !isRepeatable) return false;
    isRunning.current = true;
    setIsBusy(true);
    setError(null);
    try {
      await job(...args);
      return true;
    } catch (cause) {
      const message = cause instanceof Refusal ? cause.message : `${failure} ${messageOf(cause)}`;
      setError(message);
      if (!isInline) toast({ message, isError: true });
      return false;
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy, error };
}
