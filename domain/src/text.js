/** Trims optional text. Absent or blank text becomes `null`. */
export function trimToNull(text) {
  return text?.trim() || null;
}
