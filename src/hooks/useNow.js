import { MS_PER_MINUTE } from '@dropline/domain';
import { useEffect, useReducer } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs, selectIsAppActive } from '../store/selectors';
import { useServices } from './useServices';

/**
 * Returns the server-corrected time in epoch milliseconds. The caller renders
 * again at each multiple of `intervalMs` and on returning to the foreground.
 */
export function useNow(intervalMs = MS_PER_MINUTE) {
  const { clock } = useServices();
  const offsetMs = useSelector(selectClockOffsetMs);
  const isAppActive = useSelector(selectIsAppActive);
  const [, countTick] = useReducer(count => count + 1, 0);

  useEffect(() => {
    let timer;
    function scheduleTick() {
      const delayMs = intervalMs - ((clock.now() + offsetMs) % intervalMs);
      timer = clock.setTimeout(() => {
        scheduleTick();
        countTick();
      }, delayMs);
    }
    scheduleTick();
    return () => clock.clearTimeout(timer);
  }, [clock, intervalMs, offsetMs, isAppActive]);

  return clock.now() + offsetMs;
}
