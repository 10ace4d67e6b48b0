import { useState } from 'react';

/** About two rows beyond each edge of the list. */
const SCROLLING_DRAW_DISTANCE = 250;

/**
 * Returns the list's `drawDistance` and `onScroll`. From a change of `items` until
 * the next scroll the distance is 0, because each keystroke of a search would
 * replace the rows beyond the edges before anyone sees them.
 */
export function useDrawDistance(items) {
  const [itemsAtLastScroll, setItemsAtLastScroll] = useState(items);
  return {
    drawDistance: items === itemsAtLastScroll ? SCROLLING_DRAW_DISTANCE : 0,
    onScroll: () => setItemsAtLastScroll(items),
  };
}
