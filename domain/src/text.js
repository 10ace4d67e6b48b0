/** Trims optional text. Absent or blank text becomes `null`. */
export function trimToNull(text) {
  return text?.trim() || null;
}

function isStorableCharacter(character) {
  const codePoint = character.codePointAt(0);
  const isLoneSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  return codePoint !== 0 && !isLoneSurrogate;
}

/**
 * Removes what the API rejects in any text: NUL, which a paste can contain, and
 * a lone surrogate, which remains when a length limit splits an emoji.
 */
export function toStorableText(text) {
  return Array.from(text).filter(isStorableCharacter).join('');
}
