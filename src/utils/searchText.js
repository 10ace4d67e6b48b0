const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʼ]/g;

/** Removes the case, accents and apostrophes that a search ignores. */
export function toSearchKey(text) {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase();
}

/** Returns a predicate on search keys that requires every word of `query`, in any order. */
export function createSearchMatcher(query) {
  const words = toSearchKey(query).split(/\s+/).filter(Boolean);
  return searchKey => words.every(word => searchKey.includes(word));
}
