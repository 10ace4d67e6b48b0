/** Wraps `listener` so that it never receives the same value twice in a row. */
export function skipRepeats(listener) {
  let previousValue;
  return value => {
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  };
}
