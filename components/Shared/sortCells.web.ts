const indexOf = (cell: Element) => Number(cell.getAttribute('data-index'));

/**
 * FlashList reuses its cells and places them by coordinates, while a screen reader and the Tab key follow the
 * document's order. This makes the two the same.
 */
export function sortCells(list: Element) {
  const cells = [...list.querySelectorAll('[data-index]')].sort((a, b) => indexOf(a) - indexOf(b));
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
