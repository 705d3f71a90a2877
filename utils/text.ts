const COMBINING_MARKS = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHES = /[\u2018\u2019\u02bc]/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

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

/** Joins the parts of a subtitle, leaving out the absent ones. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Ends a truncated text. Half of a surrogate pair at the cut is removed. */
export function appendEllipsis(prefix: string): string {
  return `${prefix.replace(TRAILING_HIGH_SURROGATE, '')}…`;
}
