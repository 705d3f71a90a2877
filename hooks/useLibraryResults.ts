import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryItem, LibraryTopic, LibraryType } from '~/domain/library';
import { loadLibraryItems } from '~/domain/libraryContent';
import { buildLibraryIndex, filterLibrary, searchLibrary } from '~/domain/librarySearch';
import { libraryBookmarkStore } from '~/stores/library';

import { useRecords } from './useCollection';

export interface LibraryCriteria {
  query: string;
  type?: LibraryType;
  topic?: LibraryTopic;
  isBookmarkedOnly?: boolean;
}

/** Returns the items that match `criteria`, or undefined if no criterion is set. */
export function useLibraryResults({
  query,
  type,
  topic,
  isBookmarkedOnly,
}: LibraryCriteria): LibraryItem[] | undefined {
  const { t } = useTranslation();
  const bookmarks = useRecords(libraryBookmarkStore);
  const index = useMemo(
    () => buildLibraryIndex(loadLibraryItems(), (name) => t(`library.topics.${name}`)),
    [t],
  );

  if (!query.trim() && !type && !topic && !isBookmarkedOnly) return undefined;
  const itemIds = isBookmarkedOnly ? bookmarks.map(({ id }) => id) : undefined;
  return filterLibrary(searchLibrary(index, query), { type, topic, itemIds });
}
