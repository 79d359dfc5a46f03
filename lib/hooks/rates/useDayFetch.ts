import { useEffect, useState } from 'react';
import { retryDelay } from '@/lib/domain/rates/needs';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { Day } from '@/types/basics';
import type { RateProblem } from '@/types/rates';

// Long enough to pass over a choice that is corrected at once.
const PAUSE_MS = 400;

/**
 * Fetches a day's table for something not stored yet, and keeps trying while that fails. Null until the first
 * answer, then the reason for any rate still absent.
 */
export function useDayFetch(day: Day, isWanted: boolean): RateProblem | null {
  const { rates, adapters } = useServices();
  const [answers, setAnswers] = useState<Record<Day, { problem: RateProblem; retries: number }>>({});
  const answer = answers[day];

  useEffect(() => {
    if (!isWanted || answer?.problem === 'unsupported') return;
    async function ask() {
      const problem = await rates.fetchDay(day);
      setAnswers((earlier) => ({ ...earlier, [day]: { problem, retries: answer ? answer.retries + 1 : 0 } }));
    }
    const timer = setTimeout(ask, answer ? retryDelay(answer.retries) : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [rates, day, isWanted, answer]);

  useEffect(() => adapters.connectivity.onChanceToRetry(() => setAnswers({})), [adapters]);

  return answer?.problem ?? null;
}
