import { useEffect, useState } from 'react';
import { useServices } from '@/lib/hooks/useServices';
import type { Day } from '@/types/basics';
import type { RateProblem } from '@/types/rates';

// Long enough to pass over a choice that is corrected at once.
const PAUSE_MS = 400;

/** Fetches a day's table for something not stored yet. Null until the answer, then the reason for any rate still absent. */
export function useDayFetch(day: Day, isWanted: boolean): RateProblem | null {
  const { rates, doors } = useServices();
  const [answers, setAnswers] = useState<Record<Day, RateProblem>>({});
  const answer = answers[day] ?? null;
  const shouldAsk = isWanted && answer === null;

  useEffect(() => {
    if (!shouldAsk) return;
    const timer = setTimeout(async () => {
      const problem = await rates.fetchDay(day);
      setAnswers((earlier) => ({ ...earlier, [day]: problem }));
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [rates, day, shouldAsk]);

  useEffect(() => doors.connectivity.onChanceToRetry(() => setAnswers({})), [doors]);

  return answer;
}
