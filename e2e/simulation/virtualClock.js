/** A clock that moves only when told to, shared by the server and all devices. */
export function createVirtualClock(startTimestamp) {
  const timers = new Set();
  let nowMs = Date.parse(startTimestamp);

  /** Like a phone waking from sleep, it runs each overdue timer once. */
  function advance(durationMs) {
    nowMs += durationMs;
    for (const timer of [...timers]) {
      if (timer.dueMs <= nowMs && timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  return {
    now: () => nowMs,
    setTimeout(callback, delayMs) {
      const timer = { callback, dueMs: nowMs + delayMs };
      timers.add(timer);
      return timer;
    },
    clearTimeout: timer => timers.delete(timer),
    advance,
  };
}
