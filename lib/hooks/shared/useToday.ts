import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Day } from '@/types/basics';
import { useServices } from './useServices';

const CHECK_EVERY_MS = 60_000;

/** For headings. Whatever is saved asks the clock itself. */
export function useToday(): Day {
  const { clock } = useServices();
  const [today, setToday] = useState(() => clock.now().day);
  useEffect(() => {
    const check = () => setToday(clock.now().day);
    const timer = setInterval(check, CHECK_EVERY_MS);
    const foreground = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [clock]);
  return today;
}
