import { useState } from 'react';

/** About two rows beyond each edge of the list. */
const SCROLLING_DRAW_DISTANCE = 250;

/**
 * Returns the list's `drawDistance` and `onScroll`. After a change of `filters` has
 * changed `items`, the distance is 0 until the next scroll, because each keystroke
 * of a search would replace the rows beyond the edges before anyone sees them.
 */
export function useDrawDistance(items, filters) {
  const [previous, setPrevious] = useState({ items, filters });
  const [drawDistance, setDrawDistance] = useState(SCROLLING_DRAW_DISTANCE);

  const haveItemsChanged = items !== previous.items;
  const haveFiltersChanged = filters !== previous.filters;
  if (haveItemsChanged || haveFiltersChanged) {
    setPrevious({ items, filters });
  }
  if (haveItemsChanged && haveFiltersChanged) {
    setDrawDistance(0);
  }

  return {
    drawDistance,
    onScroll: () => setDrawDistance(SCROLLING_DRAW_DISTANCE),
  };
}
