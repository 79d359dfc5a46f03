import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { DISMISSAL_MS } from '@/lib/hooks/shared/useSheet';

// iOS presents one modal over each view controller. It drops a second without a word, and a modal dismissed
// together with the one above it can stay on screen and take every touch.

const Turns = createContext<{ current?: string; setQueue?: (update: (queue: string[]) => string[]) => void }>({});

/** Lets the sheets inside it show one at a time, and none once it is closing itself. */
export function SheetTurns({ isClosing, children }: { isClosing?: boolean; children: ReactNode }) {
  const [queue, setQueue] = useState<string[]>([]);
  return <Turns value={{ current: isClosing ? undefined : queue[0], setQueue }}>{children}</Turns>;
}

export function InTurn({ children }: { children: ReactNode }) {
  const id = useId();
  const { current, setQueue } = use(Turns);
  // A sheet on a covered screen cannot show, so it must not keep the others waiting.
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    if (!isFocused) return undefined;
    setQueue?.((queue) => [...queue, id]);
    const leave = (queue: string[]) => queue.filter((_, place) => place !== queue.indexOf(id));
    return () => void setTimeout(() => setQueue?.(leave), DISMISSAL_MS);
  }, [id, isFocused, setQueue]);
  return isFocused && current === id ? children : null;
}
