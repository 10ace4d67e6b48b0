import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual, useSelector } from 'react-redux';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useServices } from '../../hooks/useServices';
import {
  selectCurrentAssignmentId,
  selectDayProgress,
  selectScope,
  selectStopFilters,
} from '../../store/selectors';
import { spacing } from '../../theme';

const SCREEN_TRANSITION_MS = 300;

/** A screen gains focus while it is still detached, when its list cannot scroll. */
function useIsOnScreen() {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const [hasAppeared, setHasAppeared] = useState(isFocused);

  useEffect(() => {
    if (!isFocused) {
      setHasAppeared(false);
      return undefined;
    }
    const timer = clock.setTimeout(
      () => setHasAppeared(true),
      SCREEN_TRANSITION_MS,
    );
    return () => clock.clearTimeout(timer);
  }, [clock, isFocused]);

  return isFocused && hasAppeared;
}

/**
 * Scrolls the list to the current stop when it opens, when a stop is started or
 * finished, and when the search and filters are cleared. Narrowing the list, or a
 * new scope without a current stop, scrolls to the top.
 * Any other update keeps the position. Returns the list's ref and `onLoad`.
 */
export function useScrollToCurrentStop(items) {
  const listRef = useRef(null);
  const previousRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isOnScreen = useIsOnScreen();
  const isMotionReduced = useReducedMotion();
  // The previous stop stays in view, unless it would push the current one out.
  const precedingRowCount = useIsNarrowLayout() ? 0 : 1;
  const filters = useSelector(selectStopFilters);
  const scope = useSelector(selectScope);
  const currentId = useSelector(selectCurrentAssignmentId);
  const { doneCount, stopCount } = useSelector(selectDayProgress);

  useEffect(() => {
    const previous = previousRef.current;
    const next = { scope, filters, currentId, doneCount };
    if (!isLoaded || !isOnScreen || shallowEqual(previous, next)) {
      return;
    }
    previousRef.current = next;

    const isNewList = previous?.filters !== filters || previous.scope !== scope;
    const isNarrowed = isNewList && items.length < stopCount;
    const index = isNarrowed ? -1 : items.indexOf(currentId);
    if (index >= 0) {
      listRef.current.scrollToIndex({
        index: Math.max(index - precedingRowCount, 0),
        viewOffset: -spacing.md,
        animated: !isNewList && !isMotionReduced,
      });
    } else if (isNewList) {
      listRef.current.scrollToTop({ animated: false });
    }
  }, [
    isLoaded,
    isOnScreen,
    isMotionReduced,
    precedingRowCount,
    items,
    scope,
    filters,
    currentId,
    doneCount,
    stopCount,
  ]);

  const onLoad = useCallback(() => setIsLoaded(true), []);
  return { listRef, onLoad };
}
