import { useSetting } from './useSetting';

export type Appearance = 'dark' | 'light' | 'system';

/** Undefined while it loads. */
export function useAppearance() {
  const [appearance, setAppearance] = useSetting<Appearance>('appearance');
  return [appearance === null ? 'dark' : appearance, setAppearance] as const;
}
