import { useState } from 'react';
import type * as z from 'zod/mini';

/**
 * A form: the user's changes laid over `base`. Untouched fields keep following `base`, so a rate or an edit
 * that arrives while the form is open is neither hidden nor overwritten. Errors show from the first `check`.
 */
export function useDraft<Values extends object, Output>(
  base: Values | ((changes: Partial<Values>) => Values),
  schemaFor: (values: Values) => z.ZodMiniType<Output>,
) {
  const [changes, setChanges] = useState<Partial<Values>>({});
  const [isChecked, setIsChecked] = useState(false);
  const untouched = typeof base === 'function' ? (base(changes) as Values) : base;
  const values = { ...untouched, ...changes };
  const result = schemaFor(values).safeParse(values);

  const errors: Partial<Record<keyof Values, string>> = {};
  for (const { path, message } of (isChecked && result.error?.issues) || [])
    errors[path[0] as keyof Values] ??= message;

  const changed = (Object.keys(changes) as (keyof Values)[]).filter(
    (field) => JSON.stringify(changes[field]) !== JSON.stringify(untouched[field]),
  );

  return {
    values,
    errors,
    changed,
    isDirty: changed.length > 0,
    set: (more: Partial<Values>) => setChanges((current) => ({ ...current, ...more })),
    /** The valid result, or null with the errors showing. */
    check(): Output | null {
      setIsChecked(true);
      return result.success ? result.data : null;
    },
  };
}
