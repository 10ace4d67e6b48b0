import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual, useSelector } from 'react-redux';
import {
  selectCurrentAssignmentId,
  selectDayProgress,
  selectScope,
  selectStopFilters,
} from '../../store/selectors';

// A third of the way down, which leaves the previous stop in view.
const CURRENT_ROW_VIEW_POSITION = 0.33;

/**
 * Scrolls the list to the current stop when it opens, when a stop is started or
 * finished, and when the search and filters are cleared. Narrowing the list, or a
 * new scope without a current stop, scrolls to the top.
 * Any other update keeps the position. Returns props for `FlashList`.
 */
export function useScrollToCurrentStop(items) {
  const listRef = useRef(null);
  const previousRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const scope = useSelector(selectScope);
  const filters = useSelector(selectStopFilters);
  const currentId = useSelector(selectCurrentAssignmentId);
  const { doneCount, stopCount } = useSelector(selectDayProgress);

  useEffect(() => {
    const previous = previousRef.current;
    const next = { scope, filters, currentId, doneCount };
    if (!isLoaded || !isFocused || shallowEqual(previous, next)) {
      return;
    }
    previousRef.current = next;

    const isNewList = previous?.filters !== filters || previous.scope !== scope;
    const isNarrowed = isNewList && items.length < stopCount;
    const index = isNarrowed
      ? -1
      : items.findIndex(({ id }) => id === currentId);
    if (index >= 0) {
      listRef.current.scrollToIndex({
        index,
        viewPosition: CURRENT_ROW_VIEW_POSITION,
        animated: !isNewList && !isMotionReduced,
      });
    } else if (isNewList) {
      listRef.current.scrollToTop({ animated: false });
    }
  }, [
    isLoaded,
    isFocused,
    isMotionReduced,
    items,
    scope,
    filters,
    currentId,
    doneCount,
    stopCount,
  ]);

  return { ref: listRef, onLoad: () => setIsLoaded(true) };
}
