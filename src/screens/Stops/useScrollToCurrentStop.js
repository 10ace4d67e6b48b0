import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { shallowEqual, useSelector } from 'react-redux';
import { useServices } from '../../hooks/useServices';
import {
  selectCurrentAssignmentId,
  selectDayProgress,
  selectScope,
} from '../../store/selectors';
import { COMPACT_MAX_FONT_SCALE } from '../../theme';
import { isHeading } from './selectStopListItems';

// A third of the way down, which leaves the previous stop in view.
const CURRENT_ROW_VIEW_POSITION = 0.33;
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
 * Any other update keeps the position. Returns props for `FlashList`.
 */
export function useScrollToCurrentStop(items, filters) {
  const listRef = useRef(null);
  const previousRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isOnScreen = useIsOnScreen();
  const isMotionReduced = useReducedMotion();
  // With large text a row can be taller than the list, and must start at its top.
  const viewPosition =
    useWindowDimensions().fontScale > COMPACT_MAX_FONT_SCALE
      ? 0
      : CURRENT_ROW_VIEW_POSITION;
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
    const isNarrowed =
      isNewList && items.filter(item => !isHeading(item)).length < stopCount;
    const index = isNarrowed
      ? -1
      : items.findIndex(({ id }) => id === currentId);
    if (index >= 0) {
      listRef.current.scrollToIndex({
        index,
        viewPosition,
        animated: !isNewList && !isMotionReduced,
      });
    } else if (isNewList) {
      listRef.current.scrollToTop({ animated: false });
    }
  }, [
    isLoaded,
    isOnScreen,
    isMotionReduced,
    viewPosition,
    items,
    scope,
    filters,
    currentId,
    doneCount,
    stopCount,
  ]);

  return { ref: listRef, onLoad: () => setIsLoaded(true) };
}
