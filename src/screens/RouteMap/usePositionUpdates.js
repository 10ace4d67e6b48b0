import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { refreshPosition } from '../../controllers/positionController';
import { selectIsAppActive } from '../../store/selectors';

export const POSITION_INTERVAL_MS = 15 * 1000;

/**
 * Follows the permission and the position while the map is on screen. It prompts
 * only once, because closing the prompt makes the app active again.
 */
export function usePositionUpdates() {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useSelector(selectIsAppActive);
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (!isFocused || !isAppActive) {
      return undefined;
    }
    dispatch(refreshPosition({ shouldPrompt: !hasPromptedRef.current }));
    hasPromptedRef.current = true;
    const timer = setInterval(
      () => dispatch(refreshPosition()),
      POSITION_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [isFocused, isAppActive, dispatch]);
}
