const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[\u2018\u2019\u02bc]/g;

/** Lower-cases `text`, removes accents and straightens apostrophes. */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .toLowerCase();
}

/**
 * Returns a predicate that is true when its argument contains every word of `query`.
 * The argument must be a result of `normalizeForSearch`, so that callers can cache it.
 */
export function createSearchMatcher(query: string): (normalizedText: string) => boolean {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
