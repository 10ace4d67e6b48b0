import { MS_PER_MINUTE } from '@dropline/domain';
import { useEffect, useReducer } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs, selectIsAppActive } from '../store/selectors';
import { useServices } from './useServices';

/**
 * Returns the server-corrected time in epoch milliseconds. The caller renders
 * again at each multiple of `intervalMs` after the epoch time `originMs`, and on
 * returning to the foreground.
 */
export function useNow(intervalMs = MS_PER_MINUTE, originMs = 0) {
  // React Compiler would cache the result of `clock.now()`.
  'use no memo';
  const { clock } = useServices();
  const offsetMs = useSelector(selectClockOffsetMs);
  const isAppActive = useSelector(selectIsAppActive);
  const [, forceRender] = useReducer(count => count + 1, 0);

  useEffect(() => {
    let timer;
    function scheduleRender() {
      const elapsedMs = Math.max(0, clock.now() + offsetMs - originMs);
      const delayMs = intervalMs - (elapsedMs % intervalMs);
      timer = clock.setTimeout(() => {
        scheduleRender();
        forceRender();
      }, delayMs);
    }
    scheduleRender();
    return () => clock.clearTimeout(timer);
  }, [clock, intervalMs, originMs, offsetMs, isAppActive]);

  return clock.now() + offsetMs;
}
