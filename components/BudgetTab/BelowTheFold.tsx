import { useDeferredValue, type ReactNode } from 'react';

/** Drawn after the first screenful, so that the tab opens without waiting for it. */
export const BelowTheFold = ({ children }: { children: ReactNode }) => useDeferredValue(true, false) && children;
