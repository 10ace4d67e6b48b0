/** Absorbs rounding errors in sums of fractional durations. */
export const TOLERANCE = 1e-6;
const HASH_MULTIPLIER = 1_000_003;

/** Reverses the visits from `firstIndex` to `lastIndex`, inclusive, in place. */
export function reverseSegment(route, firstIndex, lastIndex) {
  for (
    let low = firstIndex, high = lastIndex;
    low < high;
    low += 1, high -= 1
  ) {
    swapVisits(route, low, high);
  }
}

/** Swaps the segments `[firstIndex, splitIndex)` and `[splitIndex, lastIndex]`. */
export function exchangeSegments(route, firstIndex, splitIndex, lastIndex) {
  reverseSegment(route, firstIndex, splitIndex - 1);
  reverseSegment(route, splitIndex, lastIndex);
  reverseSegment(route, firstIndex, lastIndex);
}

export function swapVisits(route, firstIndex, secondIndex) {
  const node = route[firstIndex];
  route[firstIndex] = route[secondIndex];
  route[secondIndex] = node;
}

export function hashRoute(route) {
  let hash = 0;
  for (let index = 0; index < route.length; index += 1) {
    hash = Math.imul(hash + route[index], HASH_MULTIPLIER);
  }
  return hash;
}
