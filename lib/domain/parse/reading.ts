import type { Reading } from '@/types/parse';

const ASK_BELOW = 0.7;

export const unique = <Value>(values: Value[]): Value[] => (values.length < 2 ? values : [...new Set(values)]);

export const sure = <Value>(value: Value | null): Reading<Value> => ({
  value,
  confidence: 1,
  options: value === null ? [] : [value],
});

/** Asked for, with the first option selected. */
export const doubtful = <Value>(options: Value[]): Reading<Value> => ({
  value: options[0] ?? null,
  confidence: options.length > 0 ? 0.5 : 0,
  options: unique(options),
});

/** Asked for, with nothing selected. */
export const unknown = <Value>(options: Value[] = []): Reading<Value> => ({
  value: null,
  confidence: 0,
  options: unique(options),
});

/** Asked for after all, with its selection kept and `rivals` offered too. */
export const doubted = <Value>({ value, options }: Reading<Value>, ...rivals: Value[]): Reading<Value> => ({
  ...doubtful([...options, ...rivals]),
  value,
});

export const isAsked = ({ confidence }: Reading<unknown>): boolean => confidence < ASK_BELOW;
