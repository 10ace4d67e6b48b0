export const DOUBLE_TAP_WINDOW_MS = 450;
const DOUBLE_TAP_RADIUS = 24;

// Shared by all controls: the second tap can land on a different control that
// the first tap brought to the same position.
let previousTap = null;

/** Returns null for a keyboard or screen reader activation, which has no position. */
function getTap(event) {
  const { pageX, pageY, timestamp } = event?.nativeEvent ?? {};
  if (!pageX && !pageY) {
    return null;
  }
  // `timestamp` is when the finger touched. `event.timeStamp` is when JavaScript
  // got the event, which a slow render delays.
  return { pageX, pageY, timeMs: timestamp ?? event.timeStamp };
}

export function recordTap(event) {
  previousTap = getTap(event);
}

export function isSecondTap(event) {
  const tap = getTap(event);
  if (!tap || !previousTap) {
    return false;
  }
  const distance = Math.hypot(
    tap.pageX - previousTap.pageX,
    tap.pageY - previousTap.pageY,
  );
  return (
    distance <= DOUBLE_TAP_RADIUS &&
    tap.timeMs - previousTap.timeMs <= DOUBLE_TAP_WINDOW_MS
  );
}
