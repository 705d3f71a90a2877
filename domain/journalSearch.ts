import { createSearchMatcher, normalizeForSearch } from '~/utils/text';

import type { JournalEntry } from './journal';
import { convertHtmlToText } from './journalHtml';

/** The number of typical entries that can be indexed within a frame. */
export const INDEX_BATCH_SIZE = 50;

const EXCERPT_WORD_COUNT = 40;
/** A match in the first words is visible without moving the start of the excerpt. */
const VISIBLE_WORD_COUNT = 12;
const CONTEXT_WORD_COUNT = 4;

// A save replaces the entry object, so a cached text is never outdated.
const searchTexts = new WeakMap<JournalEntry, string>();

function getSearchText(entry: JournalEntry): string {
  let searchText = searchTexts.get(entry);
  if (searchText === undefined) {
    const { title, tags, bodyHtml } = entry;
    searchText = normalizeForSearch([title, ...tags, convertHtmlToText(bodyHtml)].join('\n'));
    searchTexts.set(entry, searchText);
  }
  return searchText;
}

/** Prepares `entries` for searching. Without it, the first search does the same work. */
export function indexJournalEntries(entries: readonly JournalEntry[]): void {
  entries.forEach(getSearchText);
}

/** Filters by `tag` and by every word of `query`, ignoring case, accents and markup. */
export function searchJournal(
  entries: readonly JournalEntry[],
  query: string,
  tag?: string,
): readonly JournalEntry[] {
  const taggedEntries = tag ? entries.filter(({ tags }) => tags.includes(tag)) : entries;
  if (query.trim() === '') return taggedEntries;
  const matchesQuery = createSearchMatcher(query);
  return taggedEntries.filter((entry) => matchesQuery(getSearchText(entry)));
}

/** Returns the index of the first word of `text` that contains `normalizedWord`, or -1. */
function findWordIndex(text: string, normalizedWord: string): number {
  const normalizedText = normalizeForSearch(text);
  const textUpToMatch = normalizedText.slice(0, normalizedText.indexOf(normalizedWord) + 1);
  return (textUpToMatch.match(/\S+/g) ?? []).length - 1;
}

/** Returns the start of the text, or the part around the first word of `query`. */
export function createExcerpt(bodyHtml: string, query: string): string {
  const text = convertHtmlToText(bodyHtml);
  // Each word keeps the space or line break that follows it.
  const words = text.match(/\S+\s?/g) ?? [];
  const [queryWord = ''] = normalizeForSearch(query).trim().split(/\s+/);
  const matchIndex = queryWord === '' ? -1 : findWordIndex(text, queryWord);
  const startIndex = matchIndex < VISIBLE_WORD_COUNT ? 0 : matchIndex - CONTEXT_WORD_COUNT;
  const excerpt = words
    .slice(startIndex, startIndex + EXCERPT_WORD_COUNT)
    .join('')
    .trimEnd();
  if (queryWord === '') return excerpt;
  // A line break could push the match below the visible lines.
  return `${startIndex > 0 ? '…' : ''}${excerpt.replaceAll('\n', ' ')}`;
}
