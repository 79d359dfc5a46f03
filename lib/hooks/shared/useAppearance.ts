import { useSetting } from './useSetting';

export type Appearance = 'dark' | 'light' | 'system';

export const APPEARANCE = 'appearance';

/** Undefined while it loads. */
export function useAppearance() {
  const [appearance, setAppearance] = useSetting<Appearance>(APPEARANCE);
  return [appearance === null ? 'dark' : appearance, setAppearance] as const;
}
