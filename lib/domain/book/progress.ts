import type { BookProgress } from '@/types/book';

export function describeBookProgress({ step, done, count }: BookProgress): string {
  if (step === 'photos') return `Adding photo ${done + 1} of ${count}`;
  if (done === count) return 'Making the PDF…';
  return `${step === 'reading' ? 'Reading' : 'Writing'}, ${Math.floor((100 * done) / count)}%`;
}
