import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import {
  selectCurrentAssignmentId,
  selectDayProgress,
  selectStopFilters,
} from '../../store/selectors';

// A third of the way down, which leaves the previous stop in view.
const CURRENT_ROW_VIEW_POSITION = 0.33;

/**
 * Scrolls the list to the current stop when it opens and when a stop is started
 * or finished, and to the first match when the search or filters change. Any
 * other update keeps the user's position. Returns props for `FlashList`.
 */
export function useScrollToCurrentStop(items) {
  const listRef = useRef(null);
  const previousRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const filters = useSelector(selectStopFilters);
  const currentId = useSelector(selectCurrentAssignmentId);
  const doneCount = useSelector(state => selectDayProgress(state).doneCount);

  useEffect(() => {
    if (!isLoaded || !isFocused) {
      return;
    }
    const previous = previousRef.current;
    previousRef.current = { filters, currentId, doneCount };

    if (previous && previous.filters !== filters) {
      listRef.current.scrollToTop({ animated: false });
      return;
    }
    if (
      previous?.currentId === currentId &&
      previous?.doneCount === doneCount
    ) {
      return;
    }
    const index = items.findIndex(item => item.id === currentId);
    if (index >= 0) {
      listRef.current.scrollToIndex({
        index,
        viewPosition: CURRENT_ROW_VIEW_POSITION,
        animated: previous !== null && !isMotionReduced,
      });
    }
  }, [
    isLoaded,
    isFocused,
    isMotionReduced,
    items,
    filters,
    currentId,
    doneCount,
  ]);

  return { ref: listRef, onLoad: () => setIsLoaded(true) };
}
