import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';
import { zip } from 'es-toolkit/array/zip';

import { createSearchMatcher, normalizeForSearch } from '~/utils/text';

import {
  getByline,
  LIBRARY_TYPES,
  listSummaryParagraphs,
  type LibraryItem,
  type LibraryTopic,
  type LibraryType,
} from './library';

interface LibraryIndexEntry {
  item: LibraryItem;
  /** Normalised title, byline and topic labels. */
  headingText: string;
  /** `headingText` followed by the normalised subtitle and summary. */
  fullText: string;
}

/** An undefined field matches every item. */
interface LibraryFilter {
  type?: LibraryType;
  topic?: LibraryTopic;
  itemIds?: readonly string[];
}

export function buildLibraryIndex(
  items: readonly LibraryItem[],
  getTopicLabel: (topic: LibraryTopic) => string,
): LibraryIndexEntry[] {
  return items.map((item) => {
    const headings = [item.title, getByline(item), ...item.topics.map(getTopicLabel)];
    const subtitle = item.type === 'book' ? item.subtitle : undefined;
    const paragraphs = compact([...headings, subtitle, ...listSummaryParagraphs(item)]);
    return {
      item,
      headingText: normalizeForSearch(headings.join(' ')),
      fullText: normalizeForSearch(paragraphs.join(' ')),
    };
  });
}

/** Returns the items that contain every word of `query`. Matches in `headingText` come first. */
export function searchLibrary(index: readonly LibraryIndexEntry[], query: string): LibraryItem[] {
  const matchesQuery = createSearchMatcher(query);
  const matches = index.filter((entry) => matchesQuery(entry.fullText));
  return partition(matches, (entry) => matchesQuery(entry.headingText))
    .flat()
    .map((entry) => entry.item);
}

export function filterLibrary(
  items: readonly LibraryItem[],
  { type, topic, itemIds }: LibraryFilter,
): LibraryItem[] {
  return items.filter(
    (item) =>
      (!type || item.type === type) &&
      (!topic || item.topics.includes(topic)) &&
      (!itemIds || itemIds.includes(item.id)),
  );
}

/** Returns up to `itemCount` items whose primary topic is `topic`, alternating between types. */
export function listTopicPreview(
  items: readonly LibraryItem[],
  topic: LibraryTopic,
  itemCount: number,
): LibraryItem[] {
  const topicItems = items.filter((item) => item.topics[0] === topic);
  const itemsByType = LIBRARY_TYPES.map((type) => filterLibrary(topicItems, { type }));
  return compact(zip(...itemsByType).flat()).slice(0, itemCount);
}
