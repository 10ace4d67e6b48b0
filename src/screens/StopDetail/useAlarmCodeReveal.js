import { useEffect, useState } from 'react';
import { logAlarmCodeReveal } from '../../controllers/alarmCodeController';
import { useRunController } from '../../hooks/useRunController';
import { useServices } from '../../hooks/useServices';

export const REVEAL_DURATION_SECONDS = 30;
const MS_PER_SECOND = 1000;

/**
 * Returns `{ remainingSeconds, reveal, hide }`. The code may show while
 * `remainingSeconds` is above 0, which is only after its access log is stored
 * and until `isInView` turns false.
 */
export function useAlarmCodeReveal(locationId, isInView) {
  const { clock } = useServices();
  const runController = useRunController();
  const [countdown, setCountdown] = useState(null);
  if (countdown && !isInView) {
    setCountdown(null);
  }

  useEffect(() => {
    if (!countdown) {
      return undefined;
    }
    const { startMs } = countdown;
    const timer = clock.setTimeout(
      () => setCountdown(createCountdown(startMs, clock.now())),
      MS_PER_SECOND - ((clock.now() - startMs) % MS_PER_SECOND),
    );
    return () => clock.clearTimeout(timer);
  }, [clock, countdown]);

  async function reveal() {
    const { errorCode } = await runController(logAlarmCodeReveal(locationId));
    if (!errorCode) {
      const nowMs = clock.now();
      setCountdown(createCountdown(nowMs, nowMs));
    }
  }

  return {
    remainingSeconds: countdown?.remainingSeconds ?? 0,
    reveal,
    hide: () => setCountdown(null),
  };
}

/** Returns `null` once the time is up, and if the clock was set back. */
function createCountdown(startMs, nowMs) {
  const elapsedSeconds = Math.floor((nowMs - startMs) / MS_PER_SECOND);
  const remainingSeconds = REVEAL_DURATION_SECONDS - elapsedSeconds;
  return elapsedSeconds >= 0 && remainingSeconds > 0
    ? { startMs, remainingSeconds }
    : null;
}
