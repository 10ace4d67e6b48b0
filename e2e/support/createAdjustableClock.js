/** The system clock plus an offset that a test can raise. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
    reset() {
      offsetMs = 0;
    },
  };
}
