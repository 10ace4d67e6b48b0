/** Returns a seeded generator (Mulberry32), since `Math.random` takes no seed. */
export function createRandom(seed) {
  let state = seed;
  return {
    /** Returns an integer from 0 to `limit - 1`. */
    nextInteger(limit) {
      state = (state + 0x6d2b79f5) | 0;
      let bits = Math.imul(state ^ (state >>> 15), state | 1);
      bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
      return ((bits ^ (bits >>> 14)) >>> 0) % limit;
    },
  };
}
