import { useCallback, useRef, useState } from 'react';
import { Platform } from 'react-native';

export const SHEET_EXIT_MS = 180;

// iOS cannot present a camera, share sheet or second modal in the frame that dismisses one.
export const DISMISSAL_MS = 100;

export interface SheetControl<Subject = void> {
  phase: 'open' | 'closing' | 'closed';
  /** What the sheet was opened for. Undefined while it is closed. */
  subject: Subject | undefined;
  open(subject: Subject): void;
  /** `after` runs once the sheet has gone: navigate, or open the camera or another sheet, only then. */
  close(after?: () => void): void;
}

export type AnySheetControl = Pick<SheetControl, 'phase' | 'close'>;

export function useSheet<Subject = void>(): SheetControl<Subject> {
  const [state, setState] = useState<{ phase: SheetControl['phase']; subject?: Subject }>({ phase: 'closed' });
  const exits = useRef<ReturnType<typeof setTimeout>[]>([]);

  const open = useCallback((subject: Subject) => {
    exits.current.splice(0).forEach((exit) => clearTimeout(exit));
    setState({ phase: 'open', subject });
  }, []);

  const close = useCallback((after?: () => void) => {
    // A browser's sheet goes at once: it holds the focus while it is there, and a file chooser needs the tap.
    if (Platform.OS === 'web') {
      setState({ phase: 'closed' });
      after?.();
      return;
    }
    setState((current) => (current.phase === 'open' ? { ...current, phase: 'closing' } : current));
    const exit = setTimeout(() => {
      setState({ phase: 'closed' });
      if (after) setTimeout(after, DISMISSAL_MS);
    }, SHEET_EXIT_MS);
    exits.current.push(exit);
  }, []);

  return { phase: state.phase, subject: state.subject, open, close };
}
