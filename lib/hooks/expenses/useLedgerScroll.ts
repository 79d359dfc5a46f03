import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useServices } from '@/lib/hooks/shared/useServices';
import type { Id } from '@/types/basics';
import type { ListLine } from './useExpenseList';

/** The new row and those that follow it. */
const ROWS_TO_SHOW = 3;

interface Covered {
  /** By the header and the folded figure. */
  top: number;
  bottom: number;
}

/** Follows the ledger's scrolling, and keeps a new expense clear of what covers the list. */
export function useLedgerScroll(
  tripId: Id,
  lines: ListLine[] | undefined,
  covered: Covered,
  onScrolled: (offset: number) => void,
) {
  const { expenses } = useServices();
  const listRef = useRef<FlashListRef<ListLine>>(null);
  const position = useRef(0);
  const added = useRef<{ id: Id; wasShown: boolean }>(null);

  useEffect(
    () =>
      expenses.onAdded(({ id, tripId: addedTo }) => {
        if (addedTo === tripId) added.current = { id, wasShown: false };
      }),
    [expenses, tripId],
  );

  const reveal = useEffectEvent(() => {
    const [list, row] = [listRef.current, added.current];
    const index = lines?.findIndex(({ key }) => key === row?.id) ?? -1;
    if (!list || !row || !lines || index < 0) return;
    const topOf = (at: number) => list.getFirstItemOffset() + (list.getLayout(at)?.y ?? 0);
    const shown = lines.flatMap(({ type }, at) => (type === 'expense' && at >= index ? at : [])).slice(0, ROWS_TO_SHOW);
    const last = Math.max(...shown);
    const { height } = list.getWindowSize();
    const least = topOf(last) + (list.getLayout(last)?.height ?? 0) + covered.bottom - height;
    const most = topOf(index) - covered.top;
    const from = row.wasShown ? position.current : 0;
    // Once the user has scrolled it off the screen, the list is theirs.
    if (row.wasShown && (from > topOf(index) || from + height < topOf(index))) {
      added.current = null;
      return;
    }
    const offset = Math.max(0, Math.min(Math.max(from, least), most));
    if (!row.wasShown || offset > from) {
      list.scrollToOffset({ offset, animated: false });
      position.current = offset;
    }
    added.current = { ...row, wasShown: true };
  });

  // The card comes a moment after the row, so this runs again when it has been measured.
  useEffect(() => {
    if (!added.current) return;
    // After the list has measured its new lines.
    const frame = requestAnimationFrame(() => reveal());
    return () => cancelAnimationFrame(frame);
  }, [lines, covered.bottom]);

  function onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }: NativeSyntheticEvent<NativeScrollEvent>) {
    // A row dated beyond the first page must not seize the list when the user scrolls down to it.
    const isGoingFar = contentOffset.y > Math.max(position.current, layoutMeasurement.height / 2);
    if (isGoingFar && !added.current?.wasShown) added.current = null;
    position.current = contentOffset.y;
    onScrolled(contentOffset.y);
  }

  return { listRef, onScroll };
}
