import { FlashList } from '@shopify/flash-list';
import { startTransition, useRef, type ComponentProps } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { sortCells } from './sortCells.web';

/** In pixels. Rows are drawn as far ahead as on phones, and a few at once, since each round has a cost of its own. */
const DRAW_DISTANCE = 250;
const DRAW_STEP = 110;
const REST_MS = 60;

type OnScroll = NonNullable<ScrollViewProps['onScroll']>;
type ScrollRelay = (event: Parameters<OnScroll>[0], drawRows?: OnScroll) => void;

const Cell = ({ index, ...props }: ViewProps & { index: number }) => <View {...props} {...{ dataSet: { index } }} />;

const Scroller = ({ onScroll, relay, ...props }: ScrollViewProps & { relay?: ScrollRelay }) => (
  <ScrollView {...props} scrollEventThrottle={1} onScroll={(event) => relay?.(event, onScroll)} />
);

/** FlashList, kept in the document's order and out of the way of scrolling, which shares its thread here. */
export function List<Item>({ onScroll, ...props }: ComponentProps<typeof FlashList<Item>>) {
  const frame = useRef<View & Element>(null);
  const drawnAt = useRef(0);
  const untilRest = useRef<ReturnType<typeof setTimeout>>(undefined);
  const sort = () => frame.current && sortCells(frame.current);

  const relay: ScrollRelay = (event, drawRows) => {
    const { y } = event.nativeEvent.contentOffset;
    function draw() {
      drawnAt.current = y;
      startTransition(() => drawRows?.(event));
    }
    onScroll?.(event);
    if (Math.abs(y - drawnAt.current) >= DRAW_STEP) draw();
    clearTimeout(untilRest.current);
    untilRest.current = setTimeout(() => {
      untilRest.current = undefined;
      draw();
      sort();
    }, REST_MS);
  };

  return (
    <View ref={frame} style={styles.fill} {...{ onKeyDownCapture: sort }}>
      <FlashList
        CellRendererComponent={Cell}
        renderScrollComponent={Scroller}
        overrideProps={{ relay }}
        drawDistance={DRAW_DISTANCE}
        // Not in mid-scroll, because a cell that is moved is styled and laid out anew.
        onCommitLayoutEffect={() => untilRest.current ?? sort()}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
