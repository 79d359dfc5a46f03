import { createContext, use, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SIZE } from '@/lib/constants/theme';
import { SheetTurns } from './SheetTurns';
import { IsUnderSheet, TopToast } from './Toasts';

const CoverLayer = createContext<((update: (covers: number) => number) => void) | null>(null);

interface Props {
  children: ReactNode;
  isClosing?: boolean;
  onHidden?: (isHidden: boolean) => void;
}

/** The app, or a sheet over it. Only the top layer shows the toast or is offered to a screen reader. */
export function Layer({ children, isClosing, onHidden }: Props) {
  const coverBelow = use(CoverLayer);
  const [covers, setCovers] = useState(0);
  useLayoutEffect(() => {
    coverBelow?.((count) => count + 1);
    return () => coverBelow?.((count) => count - 1);
  }, [coverBelow]);
  // A phone's modal hides what is under it by itself.
  const isHidden = Platform.OS === 'web' && covers > 0;
  useLayoutEffect(() => onHidden?.(isHidden), [isHidden, onHidden]);
  return (
    <CoverLayer value={setCovers}>
      <View style={styles.column} aria-hidden={isHidden}>
        <IsUnderSheet value={covers > 0}>
          <SheetTurns isClosing={isClosing}>{children}</SheetTurns>
        </IsUnderSheet>
        {covers === 0 && <TopToast isOverSheet={coverBelow !== null} />}
      </View>
    </CoverLayer>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: SIZE.column, alignSelf: 'center', pointerEvents: 'box-none' },
});
