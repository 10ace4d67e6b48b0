import { MS_PER_SECOND } from '@dropline/domain';
import { useEffect, useState } from 'react';
import { logAlarmCodeReveal } from '../../controllers/alarmCodeController';
import { useRunController } from '../../hooks/useRunController';
import { useServices } from '../../hooks/useServices';

export const REVEAL_DURATION_SECONDS = 30;

/** A negative `elapsedMs` means that the clock was set back, which ends the reveal. */
function getRemainingSeconds(elapsedMs) {
  const elapsedSeconds = Math.floor(elapsedMs / MS_PER_SECOND);
  return elapsedMs < 0
    ? 0
    : Math.max(REVEAL_DURATION_SECONDS - elapsedSeconds, 0);
}

/**
 * Returns `{ remainingSeconds, revealCode, hideCode }`. The code may show while
 * `remainingSeconds` is above 0, which is only after its access log is stored
 * and until `isInView` turns false.
 */
export function useAlarmCodeReveal(locationId, isInView) {
  const { clock } = useServices();
  const runController = useRunController();
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isRevealed = remainingSeconds > 0;

  // Resetting during render, not in an effect, commits no frame with the code.
  if (isRevealed && !isInView) {
    setRemainingSeconds(0);
  }

  useEffect(() => {
    if (!isRevealed) {
      return undefined;
    }
    const startMs = clock.now();
    let timer = clock.setTimeout(updateCountdown, MS_PER_SECOND);
    function updateCountdown() {
      const elapsedMs = clock.now() - startMs;
      setRemainingSeconds(getRemainingSeconds(elapsedMs));
      const delayMs = MS_PER_SECOND - (elapsedMs % MS_PER_SECOND);
      timer = clock.setTimeout(updateCountdown, delayMs);
    }
    return () => clock.clearTimeout(timer);
  }, [clock, isRevealed]);

  async function revealCode() {
    const { errorCode } = await runController(logAlarmCodeReveal(locationId));
    if (!errorCode) {
      setRemainingSeconds(REVEAL_DURATION_SECONDS);
    }
  }

  return {
    remainingSeconds,
    revealCode,
    hideCode: () => setRemainingSeconds(0),
  };
}
