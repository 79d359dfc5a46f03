import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef, type ComponentProps, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

const indexOf = (cell: Element) => Number(cell.getAttribute('data-index'));

function sortCells(list: Element) {
  const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
  // The others move round this one, because an element that is moved loses the focus.
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const still = focused >= 0 ? focused : Math.floor(cells.length / 2);
  const settle = (outwards: Element[], side: 'previousSibling' | 'nextSibling', put: 'before' | 'after') =>
    outwards.forEach((cell, at) => {
      const inner = outwards[at - 1];
      if (inner && inner[side] !== cell) inner[put](cell);
    });
  settle(cells.slice(0, still + 1).reverse(), 'previousSibling', 'before');
  settle(cells.slice(still), 'nextSibling', 'after');
}

function Cell({ index, ref, ...props }: ViewProps & { index: number; ref?: Ref<View> }) {
  const view = useRef<View>(null);
  useImperativeHandle(ref, () => view.current as View, []);
  // At every render, because React may also move a cell whose index stays. Before FlashList measures, or the
  // browser would lay a moved cell out twice.
  useLayoutEffect(() => {
    const list = (view.current as unknown as Element).parentElement;
    if (list) sortCells(list);
  });
  return <View ref={view} {...props} {...{ dataSet: { index } }} />;
}

/**
 * FlashList reuses its cells and places them by coordinates, while a screen reader and the Tab key follow the
 * document's order. This keeps the two the same.
 */
export function List<Item>(props: ComponentProps<typeof FlashList<Item>>) {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
