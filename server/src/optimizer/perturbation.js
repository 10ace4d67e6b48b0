import { exchangeSegments, reverseSegment, swapVisits } from './route.js';

const MIN_MOVE_COUNT = 2;
const MAX_MOVE_COUNT = 5;

function pickInteger(random, min, max) {
  return min + random.nextInteger(max - min + 1);
}

/** Returns a copy of `route` with a few random segments moved or reversed. */
export function perturbRoute(route, random) {
  const result = route.slice();
  const lastStopIndex = route.length - 2;
  const moveCount = pickInteger(random, MIN_MOVE_COUNT, MAX_MOVE_COUNT);
  for (let move = 0; move < moveCount; move += 1) {
    const oneEnd = pickInteger(random, 1, lastStopIndex);
    const otherEnd = pickInteger(random, 1, lastStopIndex);
    const firstIndex = Math.min(oneEnd, otherEnd);
    const lastIndex = Math.max(oneEnd, otherEnd);
    const splitIndex = pickInteger(random, firstIndex, lastIndex);
    if (random.nextInteger(2) === 0) {
      reverseSegment(result, splitIndex, lastIndex);
    }
    exchangeSegments(result, firstIndex, splitIndex, lastIndex);
  }
  return result;
}

/** Returns a copy of `route` with its stops in random order. */
export function shuffleRoute(route, random) {
  const result = route.slice();
  for (let index = route.length - 2; index > 1; index -= 1) {
    swapVisits(result, index, pickInteger(random, 1, index));
  }
  return result;
}
